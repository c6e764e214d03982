import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { type Info, parse } from 'csv-parse';
import type { AddressRecord } from './address-record';

const REQUIRED_COLUMNS = ['LON', 'LAT', 'NUMBER', 'STREET'];
const REPLACEMENT_CHARACTER = '\uFFFD';

interface CsvRow {
  record: Record<string, string>;
  info: Info;
}

function parseHeader(header: string[]): string[] {
  const columns = header.map((name) => name.trim().toUpperCase());
  const invalidColumns = REQUIRED_COLUMNS.filter(
    (name) => columns.filter((column) => column === name).length !== 1,
  );
  if (invalidColumns.length > 0) {
    throw new Error(
      `The first row must be a comma-separated OpenAddresses header with one column each for ${invalidColumns.join(', ')}, received ${JSON.stringify(header.join().slice(0, 100))}`,
    );
  }
  return columns;
}

function parseDegrees(text = ''): number {
  return text.trim() === '' ? NaN : Number(text);
}

/** Streams an OpenAddresses CSV file. */
export async function* readCsvAddresses(filePath: string): AsyncGenerator<AddressRecord> {
  const parser = parse({
    bom: true,
    columns: parseHeader,
    info: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
  });
  // An error destroys the parser and is thrown by the loop, so the callback has nothing to handle.
  const rows: AsyncIterable<CsvRow> = pipeline(createReadStream(filePath), parser, () => undefined);
  for await (const { record, info } of rows) {
    const undecodedValue = Object.values(record).find((value) => value.includes(REPLACEMENT_CHARACTER));
    if (undecodedValue) {
      throw new Error(`Line ${info.lines} is not valid UTF-8: "${undecodedValue}". Save the file as UTF-8.`);
    }
    yield {
      origin: `line ${info.lines}`,
      lat: parseDegrees(record.LAT),
      lng: parseDegrees(record.LON),
      number: record.NUMBER,
      street: record.STREET,
      city: record.CITY,
      district: record.DISTRICT,
      region: record.REGION,
      postcode: record.POSTCODE,
    };
  }
}
