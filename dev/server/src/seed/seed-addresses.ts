import { importAddresses } from '@waypost/backend/modules/geocoding/import/address-import.service';
import type { Pool } from 'pg';
import rrad from 'rrad/addresses-us-all.min.json' with { type: 'json' };

/** Imports the Washington, DC addresses of the rrad package (OpenAddresses, public domain). */
export async function seedAddresses(pool: Pool): Promise<void> {
  const records = rrad.addresses
    .filter(({ state }) => state === 'DC')
    .map(({ address1, city, state, postalCode, coordinates }) => {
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
