import writeExcelFile from 'write-excel-file/node';
import { buildImportRecord } from './test-imports';

export function buildWorkbook(rowsBySheetName) {
  return writeExcelFile(Object.entries(rowsBySheetName).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
}

/** The header and row of buildImportCsv, with the cell types that Excel gives them. */
export function buildTypedSheet() {
  const record = buildImportRecord({
    Date: { value: new Date('2031-03-25T00:00:00Z'), type: Date, format: 'dd/mm/yyyy' },
    From: { value: 9 / 24, type: Number, format: 'h:mm' },
    To: { value: 14.5 / 24, type: Number, format: 'h:mm AM/PM' },
    Phone: 2025550143,
  });
  return [Object.keys(record), Object.values(record)];
}
