import { importAddresses } from '@waypost/backend/modules/geocoding/import/address-import.service';
import type { Pool } from 'pg';
import rrad from 'rrad/addresses-us-all.min.json' with { type: 'json' };

type SeedAddress = (typeof rrad.addresses)[number];

const WASHINGTON_ADDRESSES = rrad.addresses.filter(({ state }) => state === 'DC');

function getAddress(addressLine: string): SeedAddress {
  const address = WASHINGTON_ADDRESSES.find(({ address1 }) => address1 === addressLine);
  if (!address) throw new Error(`rrad has no address with address1 "${addressLine}"`);
  return address;
}

/** At least 750 m apart, so that their pins do not hide each other on the Live Map. */
export const TASK_ADDRESSES = [
  '1309 Columbia Road Northwest',
  '4709 Blagden Terrace Northwest',
  '1010 M Street Northwest',
  '3517 S Street Northwest',
  '1157 1st Street Northwest',
  '904 Shepherd Street Northwest',
  '643 Farragut Street Northwest',
  '1600 20th Street Northwest',
  '3138 P Street Northwest',
  '1318 4th Street Southwest',
  '3553 Brandywine Street Northwest',
  '1310 Riggs Street Northwest',
  '1333 Farragut Street Northwest',
  '2201 Ontario Road Northwest',
  '2850 Davenport Street Northwest',
  '2829 31st Street Northwest',
  '106 Varnum Street Northwest',
  '81 Seaton Place Northwest',
  '615 Q Street Northwest',
  '817 25th Street Northwest',
  '2552 Massachusetts Avenue Northwest',
  '3179 18th Street Northwest',
].map(getAddress);

/** Imports the Washington, DC addresses of the rrad package (OpenAddresses, public domain). */
export async function seedAddresses(pool: Pool): Promise<void> {
  const records = WASHINGTON_ADDRESSES.map(({ address1, city, state, postalCode, coordinates }) => {
    const [number, ...streetWords] = address1.split(' ');
    return {
      origin: address1,
      number,
      street: streetWords.join(' '),
      city,
      region: state,
      postcode: postalCode,
      ...coordinates,
    };
  });
  await importAddresses(pool, records);
}
