import type { Point } from '@waypost/domain/geo';
import { mapColumns } from '../../database/columns';
import { type Database, queryOptionalRow, queryRows } from '../../database/database';

const MAX_LOCALITY_COUNT = 200;

export interface Locality extends Point {
  nameKey: string;
  name: string;
  regionName: string;
  regionCode: string;
  countryCode: string;
  /** The localities in its grid cell. The data has no population, but a large city has many suburbs. */
  neighborCount: number;
}

const columns = mapColumns<Locality>('localities', [
  'nameKey',
  'name',
  'regionName',
  'regionCode',
  'countryCode',
  'neighborCount',
  'lat',
  'lng',
]);

export async function hasLocalities(database: Database): Promise<boolean> {
  return (await queryOptionalRow(database, 'SELECT 1 FROM localities LIMIT 1')) !== null;
}

export async function insertLocalities(database: Database, localities: Locality[]): Promise<void> {
  await database.query(
    `INSERT INTO localities (${columns.nameList})
     SELECT * FROM json_to_recordset($1) AS locality (
       "nameKey" text, name text, "regionName" text, "regionCode" text, "countryCode" text,
       "neighborCount" integer, lat float8, lng float8
     )`,
    [JSON.stringify(localities)],
  );
}

export function findLocalities(
  database: Database,
  search: { keys: string[]; prefix: string | null },
  center: Point | null,
): Promise<Locality[]> {
  return queryRows(
    database,
    `SELECT ${columns.selectList} FROM localities
     WHERE name_key = ANY($1) OR (name_key > $2 AND name_key < $2 || '~')
     ORDER BY name_key = ANY($1) DESC, point(lng, lat) <-> point($3, $4), neighbor_count DESC
     LIMIT ${MAX_LOCALITY_COUNT}`,
    [search.keys, search.prefix, center?.lng, center?.lat],
  );
}
