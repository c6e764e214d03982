import { describe, expect, test } from 'vitest';
import { listMissingImportFields, splitIntoBatches } from './import-rows';
import { MAX_JSON_BODY_BYTES, MAX_TEXT_LENGTH } from './limits';
import { MAX_IMPORT_BATCH_SIZE } from './task-import';

describe('splitIntoBatches', () => {
  test('starts a new batch at the row limit', () => {
    const batches = splitIntoBatches(Array.from({ length: MAX_IMPORT_BATCH_SIZE + 1 }, () => ({})));
    expect(batches.map((batch) => batch.length)).toEqual([MAX_IMPORT_BATCH_SIZE, 1]);
  });

  test('keeps a batch of three-byte characters within the request limit', () => {
    const rows = Array.from({ length: MAX_IMPORT_BATCH_SIZE }, () => ({
      comments: '界'.repeat(MAX_TEXT_LENGTH),
    }));
    const bodySizes = splitIntoBatches(rows).map(
      (batch) => new TextEncoder().encode(JSON.stringify({ rows: batch })).length,
    );
    expect(Math.max(...bodySizes)).toBeLessThan(MAX_JSON_BODY_BYTES);
  });
});

describe('listMissingImportFields', () => {
  test('requires a title, an address and a date', () => {
    expect(listMissingImportFields(['client', null])).toEqual(['title', 'address', 'date']);
  });

  test('accepts coordinates for the address and From for the date', () => {
    expect(listMissingImportFields(['title', 'latitude', 'longitude', 'from'])).toEqual([]);
  });
});
