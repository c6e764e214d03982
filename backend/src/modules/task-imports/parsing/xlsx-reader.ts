import { finished } from 'node:stream/promises';
import { ApiError } from '@waypost/domain/errors';
import { SECOND_MS } from '@waypost/domain/time';
import moment from 'moment-timezone';
// Unlike the Node entry point, this one unpacks by the central directory, which assertUnpackedSize checks.
import readExcelFile, { type CellValue } from 'read-excel-file/universal';
import yauzl from 'yauzl';
import { createContentSizeError, createUnreadableFileError } from '../file-errors';
import { buildSheetRow, type SheetRow } from './table';

const ZIP_SIGNATURE = Buffer.from('504b0304', 'hex');
const MAX_UNPACKED_SIZE_BYTES = 50 * 1024 * 1024;
const MAX_ENTRY_COUNT = 2000;
const EXCEL_SIGNIFICANT_DIGITS = 15;
/** A time without a date falls on the first day of the workbook's epoch, which is in 1899 or 1904. */
const LATEST_EPOCH_YEAR = 1904;

export function isZipArchive(content: Buffer): boolean {
  return content.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

/** Reads each entry too, because yauzl then rejects one that is larger than its declared size. */
async function assertUnpackedSize(content: Buffer): Promise<void> {
  const archive = await yauzl.fromBufferPromise(content);
  if (archive.entryCount > MAX_ENTRY_COUNT) throw createContentSizeError();
  let unpackedSizeBytes = 0;
  for await (const entry of archive.eachEntry()) {
    unpackedSizeBytes += entry.uncompressedSize;
    if (unpackedSizeBytes > MAX_UNPACKED_SIZE_BYTES) throw createContentSizeError();
    const stream = await archive.openReadStreamPromise(entry);
    await finished(stream.resume());
  }
}

/** Spells a typed cell as a CSV file would, so that both formats share one parser. */
function formatCell(value: CellValue | null): string {
  if (typeof value === 'number') return String(Number(value.toPrecision(EXCEL_SIGNIFICANT_DIGITS)));
  if (!(value instanceof Date)) return String(value ?? '');
  // Excel stores a fraction of a day, in which 10:00 can be 09:59:59.999.
  const wallClockTime = moment.utc(Math.round(value.getTime() / SECOND_MS) * SECOND_MS);
  return wallClockTime.format(wallClockTime.year() <= LATEST_EPOCH_YEAR ? 'HH:mm' : 'YYYY-MM-DD HH:mm');
}

/** Returns the sheets that have content. */
export async function readXlsx(content: Buffer): Promise<{ name: string; rows: SheetRow[] }[]> {
  try {
    await assertUnpackedSize(content);
    const sheets = await readExcelFile(new Blob([new Uint8Array(content)]));
    return sheets
      .map(({ sheet, data }) => ({
        name: sheet.trim(),
        rows: data.flatMap((values, index) => buildSheetRow(index + 1, values.map(formatCell)) ?? []),
      }))
      .filter(({ rows }) => rows.length > 0);
  } catch (error) {
    throw error instanceof ApiError ? error : createUnreadableFileError();
  }
}
