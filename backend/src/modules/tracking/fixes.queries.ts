import type { EmployeePoint, LocationFix } from '@waypost/domain/tracking';
import { queryRows, type CompanyScope, type Database } from '../../database/database';

/**
 * $1 company id, $2 user id, $3 time received; $4 to $8 the arrays at, lat, lng, accuracyM and battery.
 * last_fix_at is capped at $3, so that a fix from a fast clock does not block the updates after it.
 */
export const STORE_FIXES_SQL = `
  WITH stored_fixes AS (
    INSERT INTO location_fixes (company_id, user_id, at, lat, lng, accuracy_m, battery)
    SELECT $1::uuid, $2::uuid, fix.*
    FROM unnest($4::timestamptz[], $5::float8[], $6::float8[], $7::float8[], $8::float8[]) AS fix (at)
    WHERE fix.at <@ (
      SELECT range_agg(tstzrange(started_at, ends_at, '[]')) FROM shifts
      WHERE company_id = $1 AND user_id = $2 AND ends_at >= (SELECT min(at) FROM unnest($4) AS at)
    )
    ON CONFLICT DO NOTHING
    RETURNING at, lat, lng, battery
  ), moved_user AS (
    UPDATE users
    SET last_fix_at = latest.at, last_lat = latest.lat, last_lng = latest.lng, last_battery = latest.battery
    FROM (
      SELECT least(at, $3) AS at, lat, lng, battery FROM stored_fixes ORDER BY stored_fixes.at DESC LIMIT 1
    ) AS latest
    WHERE company_id = $1 AND id = $2 AND (last_fix_at IS NULL OR last_fix_at <= latest.at)
    RETURNING id
  )
  SELECT count(*)::int AS "storedCount", EXISTS (SELECT FROM moved_user) AS "isPositionUpdated"
  FROM stored_fixes`;

const FIX_FIELDS = ['at', 'lat', 'lng', 'accuracyM', 'battery'] as const;

interface StoredBatch {
  storedCount: number;
  isPositionUpdated: boolean;
}

/** JSON's numbers, nulls and quoted timestamps are valid array elements. pg's own encoding takes twice as long. */
function serializeFieldArray(fixes: LocationFix[], field: keyof LocationFix): string {
  return `{${JSON.stringify(fixes.map((fix) => fix[field])).slice(1, -1)}}`;
}

/** Skips duplicates and fixes captured off shift, and updates the user's last position. */
export async function storeFixes(
  { database, company }: CompanyScope,
  userId: string,
  fixes: LocationFix[],
  now: string,
): Promise<StoredBatch> {
  const { rows } = await database.query<StoredBatch>({
    name: 'store_fixes',
    text: STORE_FIXES_SQL,
    values: [company.id, userId, now, ...FIX_FIELDS.map((field) => serializeFieldArray(fixes, field))],
  });
  // An aggregate without GROUP BY returns exactly one row.
  return rows[0] as StoredBatch;
}

export function listFixes(
  { database, company }: CompanyScope,
  userId: string,
  startTime: string,
  endTime: string,
): Promise<LocationFix[]> {
  return queryRows(
    database,
    `SELECT at, lat, lng, accuracy_m AS "accuracyM", battery FROM location_fixes
     WHERE company_id = $1 AND user_id = $2 AND at BETWEEN $3 AND $4 ORDER BY at`,
    [company.id, userId, startTime, endTime],
  );
}

/** The last position of each active employee, unless it is older than `earliestTime`. */
export function listEmployeePoints(
  { database, company }: CompanyScope,
  earliestTime: string,
): Promise<EmployeePoint[]> {
  return queryRows(
    database,
    `SELECT id AS "userId", last_lat AS lat, last_lng AS lng FROM users
     WHERE company_id = $1 AND role = 'employee' AND active AND last_fix_at >= $2`,
    [company.id, earliestTime],
  );
}

export async function clearPositionsBefore(database: Database, cutoff: string): Promise<void> {
  await database.query(
    `UPDATE users SET last_fix_at = NULL, last_lat = NULL, last_lng = NULL, last_battery = NULL
     WHERE last_fix_at < $1`,
    [cutoff],
  );
}
