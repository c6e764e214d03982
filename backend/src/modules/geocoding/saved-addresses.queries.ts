import type { Point } from '@waypost/domain/geo';
import { type CompanyScope, queryOptionalRow, queryRows } from '../../database/database';
import { isNumberToken } from './text/house-numbers';
import { buildKey, tokenizeText, tokenizeWithoutUnits } from './text/tokens';

const MAX_MATCHES_PER_KEY = 10;
const CENTER_SAMPLE_SIZE = 25;

export interface SavedAddress extends Point {
  addressKey: string;
  label: string;
}

/** Equal for spellings that differ only in case, accents, punctuation and abbreviations. */
export function buildAddressKey(address: string): string {
  return buildKey(tokenizeText(address), ' ');
}

/** The first distinctive word and the first number: "shepherd 946", wherever the number is written. */
function buildLookupKey(address: string): string {
  const tokens = tokenizeWithoutUnits(address);
  const words = tokens.filter((token) => !isNumberToken(token));
  const firstPartWords = words.filter((token) => token.partIndex === words[0]?.partIndex);
  const word = firstPartWords.find((token) => !token.isGeneric) ?? words[0];
  return buildKey(
    [word, tokens.find(isNumberToken)].filter((token) => token !== undefined),
    ' ',
  );
}

/** Makes addresses findable by the company with their pins. The latest pin of an address replaces earlier ones. */
export async function saveAddresses(
  { database, company, now }: CompanyScope & { now: string },
  addresses: (Point & { address: string })[],
): Promise<void> {
  const rows = addresses
    .map(({ address, lat, lng }) => ({
      key: buildAddressKey(address),
      lookup: buildLookupKey(address),
      address,
      lat,
      lng,
    }))
    .filter(({ key }) => key !== '');
  if (rows.length === 0) return;
  const latestRows = [...new Map(rows.map((row) => [row.key, row])).values()];
  // Concurrent transactions lock rows in key order, so they cannot deadlock.
  await database.query(
    `INSERT INTO saved_addresses (company_id, address_key, lookup_key, label, lat, lng, saved_at)
     SELECT $1, key, lookup, address, lat, lng, $2
     FROM json_to_recordset($3) AS saved (key text, lookup text, address text, lat float8, lng float8)
     ORDER BY key
     ON CONFLICT (company_id, address_key) DO UPDATE
     SET label = excluded.label, lat = excluded.lat, lng = excluded.lng, saved_at = excluded.saved_at`,
    [company.id, now, JSON.stringify(latestRows)],
  );
}

/** Addresses that begin like one of `spellings`, or share its street word and number. */
export function findSavedAddresses(
  { database, company }: CompanyScope,
  spellings: string[],
): Promise<SavedAddress[]> {
  return queryRows(
    database,
    `SELECT address_key AS "addressKey", label, lat, lng
     FROM unnest($2::text[], $3::text[]) AS prefix (address, lookup), LATERAL (
       (SELECT * FROM saved_addresses
        WHERE company_id = $1 AND address_key >= prefix.address AND address_key < prefix.address || '~'
        ORDER BY address_key LIMIT ${MAX_MATCHES_PER_KEY})
       UNION ALL
       (SELECT * FROM saved_addresses
        WHERE company_id = $1 AND lookup_key >= prefix.lookup AND lookup_key < prefix.lookup || '~'
        ORDER BY lookup_key LIMIT ${MAX_MATCHES_PER_KEY})
     ) AS matches
     GROUP BY address_key, label, lat, lng, saved_at
     ORDER BY saved_at DESC, address_key`,
    [company.id, spellings.map(buildAddressKey), spellings.map(buildLookupKey)],
  );
}

/** The median position of the latest addresses, which one distant job does not move. */
export function findSavedAddressCenter({ database, company }: CompanyScope): Promise<Point | null> {
  return queryOptionalRow(
    database,
    `SELECT percentile_disc(0.5) WITHIN GROUP (ORDER BY lat) AS lat,
       percentile_disc(0.5) WITHIN GROUP (ORDER BY lng) AS lng
     FROM (
       SELECT lat, lng FROM saved_addresses WHERE company_id = $1 ORDER BY saved_at DESC LIMIT ${CENTER_SAMPLE_SIZE}
     ) AS latest
     HAVING count(*) > 0`,
    [company.id],
  );
}
