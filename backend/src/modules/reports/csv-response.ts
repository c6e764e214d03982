import { Readable } from 'node:stream';
import type { ReportExportQuery } from '@waypost/domain/report';
import { stringify, type Options } from 'csv-stringify';
import type { Response } from 'express';
import { sendStream } from '../../http/send-stream';

type CsvValue = string | number | boolean | null;

/** Maps each column's header to the function that reads its value from a row. */
export type CsvColumns<Row> = Record<string, (row: Row) => CsvValue>;

interface CsvFile<Row> {
  /** The start of the file name, which ends with the range. */
  name: string;
  columns: CsvColumns<Row>;
  rows: Iterable<Row> | AsyncIterable<Row>;
}

function buildExcelOptions({ decimalSeparator }: ReportExportQuery): Options {
  const [delimiter, decimalMark] = decimalSeparator === 'comma' ? [';', ','] : [',', '.'];
  return {
    // Without a byte order mark, Excel does not read the file as UTF-8.
    bom: true,
    delimiter,
    record_delimiter: 'windows',
    quoted_match: /[\r\n,;]/,
    escape_formulas: true,
    cast: {
      boolean: (value) => (value ? 'Yes' : 'No'),
      number: (value) => String(Math.round(value * 10) / 10).replace('.', decimalMark),
    },
  };
}

async function* generateRecords<Row>({ columns, rows }: CsvFile<Row>): AsyncGenerator<CsvValue[]> {
  yield Object.keys(columns);
  const valueReaders = Object.values(columns);
  for await (const row of rows) yield valueReaders.map((readValue) => readValue(row));
}

export function sendCsv<Row>(
  response: Response,
  query: ReportExportQuery,
  file: CsvFile<Row>,
): Promise<void> {
  response.attachment(`${file.name}-${query.startDate}-to-${query.endDate}.csv`);
  const records = Readable.from(generateRecords(file));
  return sendStream(response, records.compose(stringify(buildExcelOptions(query))) as Readable);
}
