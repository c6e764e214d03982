import type { Pool } from 'pg';
import type { Database } from '../../../database/database';
import { runInTransaction } from '../../../database/transaction';
import { parseHouseNumber } from '../text/house-numbers';
import { buildStreetTerms } from '../text/search-terms';
import { buildKey, tokenizeText } from '../text/tokens';
import {
  createStagingTable,
  insertStagedAddresses,
  insertStreetTerms,
  mergeStagedAddresses,
  type StagedAddress,
} from './address-import.queries';
import { type Address, type AddressRecord, addressSchema } from './address-record';

const BATCH_SIZE = 10_000;
const MAX_SKIPPED_EXAMPLE_COUNT = 5;

interface ImportSummary {
  readCount: number;
  importedCount: number;
  skippedCount: number;
  skippedExamples: string[];
}

/** Separates towns of one name. Without a city, the cell is small enough to have one nearest locality. */
function buildGridCell({ lat, lng, city }: Address): string {
  const cellsPerDegree = city ? 2 : 100;
  return `${Math.round(lat * cellsPerDegree)} ${Math.round(lng * cellsPerDegree)}`;
}

function parseRecord(record: AddressRecord): StagedAddress | { problem: string } {
  const { data: address, error } = addressSchema.safeParse(record);
  if (error)
    return { problem: error.issues.map(({ path, message }) => `${path.join()} ${message}`).join('; ') };
  const houseNumber = parseHouseNumber(tokenizeText(address.number));
  if (!houseNumber) return { problem: `number must begin with a digit, received "${address.number}"` };
  const nameKey = buildKey(tokenizeText(address.street));
  if (!nameKey) return { problem: `street must have a letter or digit, received "${address.street}"` };
  const areaTokens = tokenizeText(`${address.city}, ${address.postcode}`);
  return {
    ...address,
    name_key: nameKey,
    area_key: `${buildKey(areaTokens)} ${buildGridCell(address)}`,
    area_words: areaTokens.map((token) => buildKey([token])),
    number_key: houseNumber.key,
    number_value: houseNumber.value,
  };
}

async function stageBatch(database: Database, addresses: StagedAddress[]): Promise<void> {
  const streetNames = [...new Set(addresses.map((address) => address.street))];
  const streets = streetNames
    .map(tokenizeText)
    .map((tokens) => ({ key: buildKey(tokens), ...buildStreetTerms(tokens) }));
  await insertStagedAddresses(database, addresses);
  await insertStreetTerms(database, streets);
}

/** Imports in one transaction, holding one batch in memory. Invalid records are skipped and counted. */
export function importAddresses(
  pool: Pool,
  records: AsyncIterable<AddressRecord> | Iterable<AddressRecord>,
  onProgress?: (readCount: number) => void,
): Promise<ImportSummary> {
  return runInTransaction({ pool }, async ({ database }) => {
    await createStagingTable(database);
    const summary: ImportSummary = { readCount: 0, importedCount: 0, skippedCount: 0, skippedExamples: [] };
    const batch: StagedAddress[] = [];
    for await (const record of records) {
      summary.readCount += 1;
      const parsed = parseRecord(record);
      if ('problem' in parsed) {
        summary.skippedCount += 1;
        if (summary.skippedCount <= MAX_SKIPPED_EXAMPLE_COUNT) {
          summary.skippedExamples.push(`${record.origin}: ${parsed.problem}`);
        }
        continue;
      }
      batch.push(parsed);
      if (batch.length === BATCH_SIZE) {
        await stageBatch(database, batch.splice(0));
        onProgress?.(summary.readCount);
      }
    }
    if (summary.skippedCount === summary.readCount) {
      throw new Error(
        ['The file has no address with a number, a street and a position.', ...summary.skippedExamples].join(
          '\n',
        ),
      );
    }
    await stageBatch(database, batch);
    return { ...summary, importedCount: await mergeStagedAddresses(database) };
  });
}
