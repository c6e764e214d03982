import { importAddresses } from '@waypost/backend/modules/geocoding/import/address-import.service';
import { calculateDistanceM, type Point } from '@waypost/domain/geo';
import type { Pool } from 'pg';
import rrad from 'rrad/addresses-us-all.min.json' with { type: 'json' };

type SeedAddress = (typeof rrad.addresses)[number];

/** Taller than wide, like the map on a phone. */
const SERVICE_AREA = { south: 38.867, north: 38.9522, west: -77.0704, east: -77.0068 };
/** About the width of a marker when the map shows the whole area. */
const MIN_TASK_SPACING_M = 750;

function isInServiceArea({ lat, lng }: Point): boolean {
  const { south, north, west, east } = SERVICE_AREA;
  return lat > south && lat < north && lng > west && lng < east;
}

/** Addresses that are far enough apart for their pins not to hide each other. */
export function selectTaskAddresses(): SeedAddress[] {
  const selectedAddresses: SeedAddress[] = [];
  for (const address of rrad.addresses.filter(({ coordinates }) => isInServiceArea(coordinates))) {
    const hasCloseNeighbor = selectedAddresses.some(
      ({ coordinates }) => calculateDistanceM(coordinates, address.coordinates) < MIN_TASK_SPACING_M,
    );
    if (!hasCloseNeighbor) selectedAddresses.push(address);
  }
  return selectedAddresses;
}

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
