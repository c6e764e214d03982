import { buildRowError } from '@waypost/domain/import-rows';
import { IMPORT_FIELD_LABELS, type ImportField, type RowError } from '@waypost/domain/task-import';
import type { SheetRow, Table } from './table';
import { buildExcerpt } from './text';

/** What people and exports write in a cell that has no value. */
const PLACEHOLDER_PATTERN = /^(?:\p{Dash}+|[Nn]\/[Aa]|NA|NULL|null|NaN|nan|None|\\N)$/u;
/** What a spreadsheet saves for a formula that failed, or for a value that does not fit its column. */
const SPREADSHEET_ERROR_PATTERN =
  /^#(?:N\/A|REF!|VALUE!|DIV\/0!|NUM!|NULL!|SPILL!|CALC!|ERROR!|NAME\?|#{3,})$/;
/** Exports write ="0123" so that a spreadsheet keeps the value as text. */
const TEXT_FORMULA_PATTERN = /^="(.*)"$/;

/** Reads the cells of one row by field, and collects what is wrong with them. */
export class RowReader {
  readonly errors: RowError[] = [];
  private readonly table: Table;
  private readonly row: SheetRow;

  constructor(table: Table, row: SheetRow) {
    this.table = table;
    this.row = row;
  }

  /** Empty for a field without a column. */
  getText(field: ImportField): string {
    const text = this.row.cells[this.getColumnIndex(field)] ?? '';
    return PLACEHOLDER_PATTERN.test(text) ? '' : text.replace(TEXT_FORMULA_PATTERN, '$1');
  }

  /** `reason` continues the sentence that the value starts. Returns null, the result of an unreadable cell. */
  rejectValue(field: ImportField, reason: string): null {
    const columnIndex = this.getColumnIndex(field);
    const column = this.table.columns[columnIndex]?.name ?? IMPORT_FIELD_LABELS[field];
    this.addError(column, this.row.cells[columnIndex] ?? '', reason);
    return null;
  }

  /** A delimiter inside an unquoted value moves every later value into the wrong column. */
  rejectExtraCells(): void {
    const { cells } = this.row;
    if (cells.length <= this.table.expectedCellCount) return;
    const reason = "is beyond the last named column. Check that the row's values are under the right names.";
    this.addError(`Column ${cells.length}`, cells.at(-1) ?? '', reason);
  }

  rejectSpreadsheetErrors(): void {
    for (const { field } of this.table.columns) {
      if (field && SPREADSHEET_ERROR_PATTERN.test(this.getText(field)))
        this.rejectValue(field, 'is a spreadsheet error. Correct the cell and save the file again.');
    }
  }

  private getColumnIndex(field: ImportField): number {
    return this.table.columns.findIndex((column) => column.field === field);
  }

  /** Keeps only the first error of a cell. */
  private addError(column: string, text: string, reason: string): void {
    if (this.errors.some((error) => error.column === column)) return;
    this.errors.push(
      buildRowError(this.row.rowNumber, { code: 'value_invalid', column, value: buildExcerpt(text) }, reason),
    );
  }
}
