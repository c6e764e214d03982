import type { GeocodeResult } from './geocoding';
import { MAX_JSON_BODY_BYTES } from './limits';
import {
  IMPORT_FIELD_LABELS,
  MAX_IMPORT_BATCH_SIZE,
  type ImportField,
  type ImportPreview,
  type ImportRow,
  type RowError,
} from './task-import';

/** The value is null for an address without a geocoder match. */
export type LocationsByAddress = ReadonlyMap<string, GeocodeResult | null>;

export type RowState = 'ready' | 'pin_required' | 'invalid' | 'imported';

export function getRowState({ errors, existingTaskNumber }: ImportRow): RowState {
  if (existingTaskNumber !== null) return 'imported';
  if (errors.length === 0) return 'ready';
  return errors.every(({ code }) => code === 'pin_required') ? 'pin_required' : 'invalid';
}

/** Coordinates can replace the address, and From can hold the date. */
export function listMissingImportFields(fields: (ImportField | null)[]): ImportField[] {
  const availableFields = new Set(fields);
  if (availableFields.has('latitude') && availableFields.has('longitude')) availableFields.add('address');
  if (availableFields.has('from')) availableFields.add('date');
  return (['title', 'address', 'date'] as const).filter((field) => !availableFields.has(field));
}

/** `reason` continues the sentence that the value starts: "“soon”" + "is not a date." */
export function buildRowError(rowNumber: number, error: Omit<RowError, 'message'>, reason: string): RowError {
  const subject = error.value ? `“${error.value}”` : 'the cell';
  return { ...error, message: `Row ${rowNumber}, ${error.column}: ${subject} ${reason}` };
}

function needsGeocoding(row: ImportRow): boolean {
  return row.task.lat === null && getRowState(row) === 'ready';
}

export function listAddressesToGeocode(rows: ImportRow[]): string[] {
  return [...new Set(rows.filter(needsGeocoding).map(({ task }) => task.address))];
}

/** Gives each valid row without coordinates the point of its address, or a pin_required error if that is uncertain. */
export function applyLocations({ rows, columns }: ImportPreview, locations: LocationsByAddress): ImportRow[] {
  const column = columns.find(({ field }) => field === 'address')?.name ?? IMPORT_FIELD_LABELS.address;
  return rows.map((row) => {
    if (!needsGeocoding(row)) return row;
    const location = locations.get(row.task.address);
    if (location?.isHighConfidence)
      return { ...row, task: { ...row.task, lat: location.lat, lng: location.lng } };
    const reason = location ? 'has no exact match. Check its pin.' : 'was not found. Set its pin.';
    const error = buildRowError(
      row.rowNumber,
      { code: 'pin_required', column, value: row.task.address },
      reason,
    );
    return { ...row, errors: [...row.errors, error] };
  });
}

// A UTF-16 code unit takes at most 3 bytes in UTF-8. The fourth quarter covers the JSON around the rows.
const MAX_BATCH_JSON_LENGTH = MAX_JSON_BODY_BYTES / 4;

/** Each batch is within MAX_IMPORT_BATCH_SIZE and, as a request body, within MAX_JSON_BODY_BYTES. */
export function splitIntoBatches<Row>(rows: Row[]): Row[][] {
  const batches: { rows: Row[]; jsonLength: number }[] = [];
  for (const row of rows) {
    const jsonLength = JSON.stringify(row).length;
    const batch = batches.at(-1);
    if (
      batch &&
      batch.rows.length < MAX_IMPORT_BATCH_SIZE &&
      batch.jsonLength + jsonLength <= MAX_BATCH_JSON_LENGTH
    ) {
      batch.rows.push(row);
      batch.jsonLength += jsonLength;
    } else {
      batches.push({ rows: [row], jsonLength });
    }
  }
  return batches.map((batch) => batch.rows);
}
