import { type Database, queryRow } from '../../../database/database';
import type { SearchTerms } from '../text/search-terms';
import type { Address } from './address-record';

const LOCALITY_SEARCH_DEGREES = 0.3;

export interface StagedAddress extends Address {
  name_key: string;
  area_key: string;
  area_words: string[];
  number_key: string;
  number_value: number;
}

/** Also makes a concurrent import wait for the end of the transaction. Searches are not blocked. */
export async function createStagingTable(database: Database): Promise<void> {
  await database.query(
    `LOCK TABLE street_segments IN EXCLUSIVE MODE;
     CREATE TEMPORARY TABLE staged_addresses (
       name_key text COLLATE "C", area_key text COLLATE "C", area_words text[], number_key text COLLATE "C",
       number_value integer, number text, street text, city text, district text, region text, postcode text,
       lat float8, lng float8
     ) ON COMMIT DROP`,
  );
}

export async function insertStagedAddresses(database: Database, addresses: StagedAddress[]): Promise<void> {
  await database.query(
    'INSERT INTO staged_addresses SELECT * FROM json_populate_recordset(NULL::staged_addresses, $1)',
    [JSON.stringify(addresses)],
  );
}

export async function insertStreetTerms(
  database: Database,
  streets: (SearchTerms & { key: string })[],
): Promise<void> {
  await database.query(
    `INSERT INTO street_terms (term, name_key, is_typo_variant)
     SELECT term, key, term <> ALL(phrases)
     FROM json_to_recordset($1) AS street (key text, phrases text[], "typoVariants" text[]),
       unnest(phrases || "typoVariants") AS term
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(streets)],
  );
}

/** A segment takes the position of its most central address, since the centroid of a bend is off the street. */
async function insertStagedSegments(database: Database): Promise<void> {
  await database.query(
    `INSERT INTO street_segments (name_key, area_key, area_words, name, city, district, region, postcode,
       locality_name, region_name, region_code, country_code, lat, lng)
     SELECT segment.name_key, area_key, array_remove(area_words || locality.name_key, NULL), street, city,
       district, region, postcode, coalesce(locality.name, ''), coalesce(region_name, ''),
       coalesce(region_code, ''), coalesce(country_code, ''), segment.lat, segment.lng
     FROM (
       SELECT DISTINCT ON (name_key, area_key) * FROM staged_addresses
       WINDOW same_segment AS (PARTITION BY name_key, area_key)
       ORDER BY name_key, area_key, point(lng, lat) <-> point(avg(lng) OVER same_segment, avg(lat) OVER same_segment)
     ) AS segment
     LEFT JOIN LATERAL (
       SELECT * FROM localities
       WHERE lat BETWEEN segment.lat - $1 AND segment.lat + $1 AND lng BETWEEN segment.lng - $1 AND segment.lng + $1
       ORDER BY (lat - segment.lat) ^ 2 + ((lng - segment.lng) * cosd(segment.lat)) ^ 2 LIMIT 1
     ) AS locality ON true
     ON CONFLICT (name_key, area_key) DO NOTHING`,
    [LOCALITY_SEARCH_DEGREES],
  );
}

/**
 * Replaces the earlier points of each staged address, and returns how many it stored.
 * Points of one address in one 0.001° cell, such as the units of a building, are stored once.
 */
export async function mergeStagedAddresses(database: Database): Promise<number> {
  await insertStagedSegments(database);
  await database.query(
    `ANALYZE staged_addresses, street_segments, street_terms;
     DELETE FROM address_points AS stored
     USING staged_addresses AS staged JOIN street_segments AS segment USING (name_key, area_key)
     WHERE (stored.segment_id, stored.number_value, stored.number_key) = (segment.id, staged.number_value, staged.number_key)`,
  );
  const { count } = await queryRow<{ count: number }>(
    database,
    `WITH inserted AS (
       INSERT INTO address_points (segment_id, number_value, number_key, number, lat, lng)
       SELECT segment.id, number_value, number_key, min(number), avg(staged.lat), avg(staged.lng)
       FROM staged_addresses AS staged JOIN street_segments AS segment USING (name_key, area_key)
       GROUP BY segment.id, number_value, number_key, round(staged.lat * 1000), round(staged.lng * 1000)
       ORDER BY segment.id, number_value
       RETURNING 1
     )
     SELECT count(*)::integer FROM inserted`,
  );
  await database.query('ANALYZE address_points');
  return count;
}
