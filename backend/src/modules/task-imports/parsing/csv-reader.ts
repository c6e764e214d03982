import { MAX_IMPORT_ROW_COUNT, MAX_IMPORT_SIZE_BYTES } from '@waypost/domain/limits';
import { importEncodingSchema, type EncodingSample, type ImportEncoding } from '@waypost/domain/task-import';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { createFileError, createRowLimitError, createUnreadableFileError } from '../file-errors';
import { buildEncodingSamples } from './encoding-samples';
import { buildSheetRow, findHeader, HEADER_SEARCH_ROW_COUNT, type SheetRow } from './table';

const DELIMITERS = ['\t', ';', ',', '|'];
/** The same bytes are valid in several of these, so their detection is only a guess. */
const CODE_PAGES = importEncodingSchema.exclude(['utf-8']).options;
const DETECTION_OPTIONS = {
  // The first accented letter can be in the last row.
  maxBytes: MAX_IMPORT_SIZE_BYTES,
  includeEncodings: [...importEncodingSchema.options, 'utf-16', 'utf-16-le', 'utf-16-be'],
};
/** A line in UTF-16 does not match, since it has a zero byte. */
const ASCII_LINE_PATTERN = /\n[^\n\0\x80-\xff]*(?=\n)/g;
/** With fewer bytes of context, jschardet reads some Spanish names as windows-1250. */
const UNFILTERED_BYTE_COUNT = 400;

/** Leaves out ASCII lines, which are equal in every encoding and would fill the 16 KB that jschardet scores. */
function buildDetectionSample(content: Buffer): Buffer {
  const laterLines = content.toString('latin1', UNFILTERED_BYTE_COUNT).replace(ASCII_LINE_PATTERN, '');
  return Buffer.concat([content.subarray(0, UNFILTERED_BYTE_COUNT), Buffer.from(laterLines, 'latin1')]);
}

function parseRows(text: string, options: Options): SheetRow[] {
  const rows: SheetRow[] = [];
  parse(text, {
    ...options,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    trim: true,
    on_record(cells, { records, empty_lines }) {
      const row = buildSheetRow(records + empty_lines, cells);
      if (row) rows.push(row);
      if (rows.length > MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) throw createRowLimitError();
      return null;
    },
  });
  return rows;
}

/**
 * The delimiter is the one that separates the task headers. Frequency does not tell, since addresses and
 * decimal numbers are full of commas. Excel's "sep=;" line is then skipped like any title row.
 */
function findDelimiter(text: string): string {
  const samples = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: parseRows(text, { delimiter, to: HEADER_SEARCH_ROW_COUNT, skip_records_with_error: true }),
  }));
  return findHeader(samples).sheet.delimiter;
}

export function readCsv(
  content: Buffer,
  selectedEncoding?: ImportEncoding,
): { rows: SheetRow[]; encodingSamples: EncodingSample[] | null } {
  const encoding =
    selectedEncoding ?? chardet.detect(buildDetectionSample(content), DETECTION_OPTIONS).encoding;
  if (encoding === null) throw createUnreadableFileError();
  const text = iconv.decode(content, encoding);

  const codePage = CODE_PAGES.find((name) => name === encoding.toLowerCase());
  const encodingSamples = codePage && !selectedEncoding ? buildEncodingSamples(content, codePage) : null;
  try {
    return { rows: parseRows(text, { delimiter: findDelimiter(text) }), encodingSamples };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const rowNumber = Number(error.records) + Number(error.empty_lines) + 1;
    throw createFileError(`Row ${rowNumber} has a missing or misplaced quotation mark (").`);
  }
}
