import {
  buildRowError,
  IMPORT_FIELD_LABELS,
  type ImportField,
  type RowError,
} from '@waypost/domain/task-import';
import type { SheetRow, Table } from './table';
import { buildExcerpt } from './text';

/** What people and exports write in a cell that has no value. */
const PLACEHOLDER_PATTERN = /^(?:\p{Dash}+|#?[Nn]\/[Aa]|NA|NULL|null|NaN|nan|None|\\N)$/u;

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
    return PLACEHOLDER_PATTERN.test(text) ? '' : text;
  }

  /** `reason` continues the sentence that the value starts. Returns null, the result of an unreadable cell. */
  rejectValue(field: ImportField, reason: string): null {
    const columnIndex = this.getColumnIndex(field);
    const column = this.table.columns[columnIndex]?.name ?? IMPORT_FIELD_LABELS[field];
    this.addError(column, this.row.cells[columnIndex] ?? '', reason);
    return null;
  }

  /** A delimiter inside an unquoted value moves every later value into the wrong column. */
  rejectSurplusCells(): void {
    const { cells } = this.row;
    if (cells.length <= this.table.expectedCellCount) return;
    const reason = 'is beyond the last named column. Check that the row’s values are under the right names.';
    this.addError(`Column ${cells.length}`, cells.at(-1) ?? '', reason);
  }

  private getColumnIndex(field: ImportField): number {
    return this.table.columns.findIndex((column) => column.field === field);
  }

  private addError(column: string, text: string, reason: string): void {
    this.errors.push(
      buildRowError(this.row.rowNumber, { code: 'value_invalid', column, value: buildExcerpt(text) }, reason),
    );
  }
}
