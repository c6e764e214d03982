import type { AddressRecord } from './address-record';
import { readCsvAddresses } from './csv-reader';
import { readOsmAddresses } from './osm-reader';

export function readAddressFile(filePath: string): AsyncIterable<AddressRecord> {
  if (/\.csv$/i.test(filePath)) return readCsvAddresses(filePath);
  if (/\.pbf$/i.test(filePath)) return readOsmAddresses(filePath);
  throw new Error(
    `file must be an unpacked OpenAddresses .csv or an OpenStreetMap .osm.pbf, received ${filePath}`,
  );
}
