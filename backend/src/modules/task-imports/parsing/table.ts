import { MAX_IMPORT_ROW_COUNT } from '@waypost/domain/limits';
import { MAX_IMPORT_COLUMN_COUNT, type ImportColumn, type ImportOptions } from '@waypost/domain/task-import';
import { createFileError, createRowLimitError } from '../file-errors';
import { isDateCell } from './dates';
import { matchHeaders } from './header-matching';
import { buildExcerpt, cleanCell } from './text';

/** The header is among this many rows with content at the start of a sheet. */
export const HEADER_SEARCH_ROW_COUNT = 30;
/** A single match can be a title such as "Delivery date", or a value such as "Service". */
const MIN_HEADER_MATCH_COUNT = 2;
/** A task needs a title, an address and a date, so a narrower row above the table is a title row. */
const MIN_HEADER_CELL_COUNT = 3;

export interface SheetRow {
  rowNumber: number;
  /** Ends at the last cell with content. */
  cells: string[];
}

export interface Table {
  columns: ImportColumn[];
  rows: SheetRow[];
  /** The width of the header, until the user has reviewed the columns. */
  expectedCellCount: number;
}

/** Returns null for a row without content. */
export function buildSheetRow(rowNumber: number, rawCells: string[]): SheetRow | null {
  const cells = rawCells.slice(0, MAX_IMPORT_COLUMN_COUNT).map(cleanCell);
  const cellCount = cells.findLastIndex(Boolean) + 1;
  return cellCount > 0 ? { rowNumber, cells: cells.slice(0, cellCount) } : null;
}

/** The count of known headers; without those, 1 for a row that is wide enough and otherwise 0. */
function scoreHeader({ cells }: SheetRow): number {
  const matchCount = matchHeaders(cells).filter(Boolean).length;
  if (matchCount >= MIN_HEADER_MATCH_COUNT) return matchCount;
  return cells.filter(Boolean).length >= MIN_HEADER_CELL_COUNT ? 1 : 0;
}

/** Finds the row that is most like a header among all `sheets`. Of equal rows, the highest on its sheet wins. */
export function findHeader<Sheet extends { rows: SheetRow[] }>(
  sheets: Sheet[],
): { sheet: Sheet; header: SheetRow } {
  const [best] = sheets
    .flatMap((sheet) =>
      sheet.rows
        .slice(0, HEADER_SEARCH_ROW_COUNT)
        .map((header) => ({ sheet, header, score: scoreHeader(header) })),
    )
    .sort((first, second) => second.score - first.score || first.header.rowNumber - second.header.rowNumber);
  if (!best) throw createFileError('The file is empty.');
  return best;
}

/** Drops title rows and the header, also where the header repeats on each page of an export. */
export function buildTable(sheetRows: SheetRow[], selectedFields: ImportOptions['columns']): Table {
  const { header } = findHeader([{ rows: sheetRows }]);
  const isHeaderMissing = scoreHeader(header) < MIN_HEADER_MATCH_COUNT && header.cells.some(isDateCell);
  const names = isHeaderMissing ? [] : header.cells;
  const headerText = names.join();
  const rows = sheetRows.slice(sheetRows.indexOf(header)).filter(({ cells }) => cells.join() !== headerText);
  if (rows.length === 0) throw createFileError('The file has no tasks below its column names.');
  if (rows.length > MAX_IMPORT_ROW_COUNT) throw createRowLimitError();

  const fields = selectedFields ?? matchHeaders(names);
  const columnCount = Math.max(names.length, ...rows.map(({ cells }) => cells.length));
  const columns = Array.from({ length: columnCount }, (_, index) => ({
    name: buildExcerpt(names[index] ?? '') || `Column ${index + 1}`,
    example: buildExcerpt(rows.find(({ cells }) => cells[index])?.cells[index] ?? ''),
    field: fields[index] ?? null,
  }));
  return { columns, rows, expectedCellCount: selectedFields || isHeaderMissing ? columnCount : names.length };
}
