import { buffer } from 'node:stream/consumers';
import { read, type CellObject, type WorkSheet } from '@e965/xlsx';
import { ApiError } from '@waypost/domain/errors';
import { SECOND_MS } from '@waypost/domain/time';
import { zipSync } from 'fflate';
import moment from 'moment-timezone';
import yauzl from 'yauzl';
import { createContentSizeError, createUnreadableFileError } from '../file-errors';
import { buildSheetRow, type SheetRow } from './table';

const ZIP_SIGNATURE = Buffer.from('504b0304', 'hex');
const MAX_UNPACKED_SIZE_BYTES = 50 * 1024 * 1024;
const MAX_ENTRY_COUNT = 2000;
const READ_OPTIONS = { dense: true, cellDates: true, UTC: true, cellFormula: false, cellHTML: false };
const ERROR_CELL_TYPE = 'e';
const EXCEL_SIGNIFICANT_DIGITS = 15;
/** A time without a date falls on the first day of the workbook's epoch, which is in 1899 or 1904. */
const LATEST_EPOCH_YEAR = 1904;

export function isZipArchive(content: Buffer): boolean {
  return content.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

/**
 * Returns the archive without compression, since SheetJS inflates without a limit.
 * yauzl rejects an entry that is larger than its declared size.
 */
async function decompressArchive(content: Buffer): Promise<Uint8Array> {
  const archive = await yauzl.fromBufferPromise(content);
  if (archive.entryCount > MAX_ENTRY_COUNT) throw createContentSizeError();
  const entries: Record<string, Buffer> = {};
  let unpackedSizeBytes = 0;
  for await (const entry of archive.eachEntry()) {
    unpackedSizeBytes += entry.uncompressedSize;
    if (unpackedSizeBytes > MAX_UNPACKED_SIZE_BYTES) throw createContentSizeError();
    entries[entry.fileName] = await buffer(await archive.openReadStreamPromise(entry));
  }
  return zipSync(entries, { level: 0 });
}

/** Spells a typed cell as a CSV file would, so that both formats share one parser. */
function formatCell(cell: CellObject | undefined): string {
  const { t: type, v: value, w: displayedText = '' } = cell ?? {};
  if (type === ERROR_CELL_TYPE) return displayedText;
  if (typeof value === 'number') return String(Number(value.toPrecision(EXCEL_SIGNIFICANT_DIGITS)));
  if (!(value instanceof Date)) return String(value ?? '');
  // Excel stores a fraction of a day, in which 10:00 can be 09:59:59.999.
  const wallClockTime = moment.utc(Math.round(value.getTime() / SECOND_MS) * SECOND_MS);
  return wallClockTime.format(wallClockTime.year() <= LATEST_EPOCH_YEAR ? 'HH:mm' : 'YYYY-MM-DD HH:mm');
}

function readRows(sheet: WorkSheet | undefined): SheetRow[] {
  // SheetJS omits a sheet that it cannot parse.
  if (!sheet) throw createUnreadableFileError();
  const rows: CellObject[][] = sheet['!data'] ?? [];
  return rows.flatMap((cells, index) => buildSheetRow(index + 1, Array.from(cells, formatCell)) ?? []);
}

/** Returns the visible sheets that have content. */
export async function readXlsx(content: Buffer): Promise<{ name: string; rows: SheetRow[] }[]> {
  try {
    const workbook = read(await decompressArchive(content), READ_OPTIONS);
    if (workbook.bookType !== 'xlsx') throw createUnreadableFileError();
    return workbook.SheetNames.filter((_, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden)
      .map((name) => ({ name: name.trim(), rows: readRows(workbook.Sheets[name]) }))
      .filter(({ rows }) => rows.length > 0);
  } catch (error) {
    throw error instanceof ApiError ? error : createUnreadableFileError();
  }
}
