import type { Point } from '@waypost/domain/geo';
import { type Database, queryRows } from '../../database/database';
import type { HouseNumber } from './text/house-numbers';
import { buildQueryPrefixes, buildQueryTerms } from './text/search-terms';
import { buildKey, type Token } from './text/tokens';

const MAX_SEGMENT_COUNT = 150;
const MAX_NAMES_PER_PREFIX = 100;
const MAX_POINTS_PER_NUMBER = 10;
const NEIGHBOR_COUNT = 4;

export interface StreetSegment extends Point {
  id: number;
  nameKey: string;
  name: string;
  city: string;
  district: string;
  region: string;
  postcode: string;
  localityName: string;
  regionName: string;
  regionCode: string;
  countryCode: string;
}

export interface AddressPoint extends Point, HouseNumber {
  segmentId: number;
  number: string;
}

/** Of a common name, keeps the segments in a city or postcode of the query, then those nearest `center`. */
export function findStreetSegments(
  database: Database,
  tokens: Token[],
  center: Point | null,
): Promise<StreetSegment[]> {
  const { phrases, typoVariants } = buildQueryTerms(tokens);
  const words = tokens.filter((token) => !token.isGeneric).map((token) => buildKey([token]));
  return queryRows(
    database,
    `WITH matches AS (
       SELECT name_key, NOT is_typo_variant AND term = ANY($1) AS is_exact
       FROM street_terms WHERE term = ANY($1::text[] || $2::text[])
       UNION ALL
       SELECT name_key, false FROM unnest($3::text[]) AS prefix, LATERAL (
         SELECT name_key FROM street_terms
         WHERE term > prefix AND term < prefix || '~' AND NOT is_typo_variant
         ORDER BY term LIMIT ${MAX_NAMES_PER_PREFIX}
       ) AS completions
     )
     SELECT id, name_key AS "nameKey", name, city, district, region, postcode, lat, lng,
       locality_name AS "localityName", region_name AS "regionName", region_code AS "regionCode",
       country_code AS "countryCode"
     FROM (SELECT name_key AS key, bool_or(is_exact) AS is_exact FROM matches GROUP BY name_key) AS names,
     LATERAL (
       SELECT *, area_words && $4 AS is_in_named_area, point(lng, lat) <-> point($5, $6) AS distance
       FROM street_segments WHERE name_key = names.key
       ORDER BY is_in_named_area DESC, distance, id LIMIT ${MAX_SEGMENT_COUNT}
     ) AS segments
     ORDER BY is_in_named_area DESC, is_exact DESC, distance, id LIMIT ${MAX_SEGMENT_COUNT}`,
    [phrases, typoVariants, buildQueryPrefixes(tokens), words, center?.lng, center?.lat],
  );
}

/** The points of each segment at the requested number, and at the nearest numbers below and above it. */
export function findAddressPoints(
  database: Database,
  requests: (HouseNumber & { segmentId: number })[],
): Promise<AddressPoint[]> {
  return queryRows(
    database,
    `SELECT segment_id AS "segmentId", number, number_key AS key, number_value AS value, lat, lng
     FROM unnest($1::integer[], $2::integer[], $3::text[]) AS request (id, value, key), LATERAL (
       (SELECT * FROM address_points WHERE segment_id = request.id AND number_value = request.value
        ORDER BY number_key = request.key DESC, number_key LIMIT ${MAX_POINTS_PER_NUMBER})
       UNION ALL
       (SELECT * FROM address_points WHERE segment_id = request.id AND number_value < request.value
        ORDER BY number_value DESC LIMIT ${NEIGHBOR_COUNT})
       UNION ALL
       (SELECT * FROM address_points WHERE segment_id = request.id AND number_value > request.value
        ORDER BY number_value LIMIT ${NEIGHBOR_COUNT})
     ) AS points`,
    [
      requests.map(({ segmentId }) => segmentId),
      requests.map(({ value }) => value),
      requests.map(({ key }) => key),
    ],
  );
}
