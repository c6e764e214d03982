import { ApiError, createValidationError, type ErrorBody } from '@waypost/domain/errors';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@waypost/domain/limits';
import { DEFAULT_TASK_FIELDS } from '@waypost/domain/task';
import type { ImportOptions, ImportPreview, ImportRow } from '@waypost/domain/task-import';
import type { User } from '@waypost/domain/user';
import { readCsv } from './csv-reader';
import { inferDateOrder } from './dates';
import { addImportKeys } from './import-keys';
import { RowReader } from './row-reader';
import {
  indexAssignableUsers,
  readAddress,
  readAssignee,
  readIdentifier,
  readPhone,
  readPoint,
  readPriority,
  readText,
  type UsersByKey,
} from './row-values';
import { readWindow, WINDOW_FIELDS, type WindowSettings } from './row-window';
import { buildTable, findHeader, type SheetRow, type Table } from './table';
import { isZipArchive, readXlsx } from './xlsx-reader';

export interface ParseInput {
  content: Uint8Array;
  options: ImportOptions;
  timezone: string;
  users: User[];
}

export type ParseResult = { preview: ImportPreview } | { error: ErrorBody };

type FileSheet = { rows: SheetRow[] } & Pick<ImportPreview, 'encodingSamples' | 'sheetName' | 'sheetNames'>;

/** Goes by the content, since phones report unreliable names and types. */
async function readSheet(content: Buffer, { encoding, sheetName }: ImportOptions): Promise<FileSheet> {
  if (!isZipArchive(content)) return { ...readCsv(content, encoding), sheetName: null, sheetNames: [] };
  const sheets = await readXlsx(content);
  const sheet = sheetName ? sheets.find(({ name }) => name === sheetName) : findHeader(sheets).sheet;
  if (!sheet) throw createValidationError('sheetName', 'must name a sheet with content');
  return {
    rows: sheet.rows,
    encodingSamples: null,
    sheetName: sheet.name,
    sheetNames: sheets.map(({ name }) => name),
  };
}

function listWindowCells(table: Table): string[] {
  return table.rows.flatMap((row) => {
    const reader = new RowReader(table, row);
    return WINDOW_FIELDS.map((field) => reader.getText(field));
  });
}

function parseRow(
  table: Table,
  row: SheetRow,
  settings: WindowSettings,
  usersByKey: UsersByKey,
): Omit<ImportRow, 'importKey'> {
  const reader = new RowReader(table, row);
  reader.rejectExtraCells();
  reader.rejectSpreadsheetErrors();
  if (!reader.getText('title')) reader.rejectValue('title', 'has no title. Every task needs one.');
  const window = readWindow(reader, settings) ?? { windowStart: null, windowEnd: null };
  const point = readPoint(reader);
  const assignee = readAssignee(reader, usersByKey);
  const task = {
    title: readText(reader, 'title', MAX_NAME_LENGTH) ?? '',
    address: readAddress(reader, point) ?? '',
    lat: point?.lat ?? null,
    lng: point?.lng ?? null,
    ...window,
    priority: readPriority(reader) ?? DEFAULT_TASK_FIELDS.priority,
    clientName: readText(reader, 'client', MAX_NAME_LENGTH) ?? '',
    clientPhone: readPhone(reader),
    comments: readText(reader, 'comments', MAX_TEXT_LENGTH) ?? '',
    assigneeId: assignee?.id ?? null,
    reference: readIdentifier(reader, 'reference', MAX_NAME_LENGTH),
  };
  return {
    rowNumber: row.rowNumber,
    task,
    errors: reader.errors,
    assigneeName: assignee?.displayName ?? null,
    existingTaskNumber: null,
  };
}

async function buildPreview({ content, options, timezone, users }: ParseInput): Promise<ImportPreview> {
  const sheet = await readSheet(Buffer.from(content), options);
  const table = buildTable(sheet.rows, options.columns);
  const { dateOrder, ambiguousDate } = options.dateOrder
    ? { dateOrder: options.dateOrder, ambiguousDate: null }
    : inferDateOrder(listWindowCells(table));
  const usersByKey = indexAssignableUsers(users);
  const rows = table.rows.map((row) => parseRow(table, row, { timezone, dateOrder }, usersByKey));
  return { ...sheet, rows: addImportKeys(rows, timezone), columns: table.columns, ambiguousDate };
}

/** Reads a file without the database. A refusal is returned, since an ApiError loses its fields between threads. */
export async function parseFile(input: ParseInput): Promise<ParseResult> {
  try {
    return { preview: await buildPreview(input) };
  } catch (error) {
    if (error instanceof ApiError) return { error: error.toJSON() };
    throw error;
  }
}
