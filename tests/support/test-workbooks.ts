import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/node';
import { buildImportRecord } from './test-imports';

export function buildWorkbook(rowsBySheetName) {
  return writeExcelFile(Object.entries(rowsBySheetName).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
}

/** Edits the XML at `path`, for content that write-excel-file cannot produce. */
export function replaceWorkbookXml(workbook: Buffer, path: string, pattern: RegExp, replacement: string) {
  const entries = unzipSync(workbook);
  const xml = strFromU8(entries[path]);
  if (!pattern.test(xml)) throw new Error(`${path} does not match pattern ${pattern}`);
  return Buffer.from(zipSync({ ...entries, [path]: strToU8(xml.replace(pattern, replacement)) }));
}

/** The header and row of buildImportCsv, with the cell types that Excel gives them. */
export function buildTypedSheet(cells = {}) {
  const record = buildImportRecord({
    Date: { value: new Date('2031-03-25T00:00:00Z'), type: Date, format: 'dd/mm/yyyy' },
    From: { value: 9 / 24, type: Number, format: 'h:mm' },
    To: { value: 14.5 / 24, type: Number, format: 'h:mm AM/PM' },
    Phone: 2025550143,
    ...cells,
  });
  return [Object.keys(record), Object.values(record)];
}
