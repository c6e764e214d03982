import { getShiftExpiry } from '@waypost/domain/tracking';
import { queryRow, queryRows, type CompanyScope, type Database } from '../../database/database';

interface ShiftOwner {
  companyId: string;
  userId: string;
}

/** Locks the user's row, and returns the start of their open shift. */
export async function lockOpenShiftStart(
  { database, company }: CompanyScope,
  userId: string,
): Promise<string | null> {
  const { startedAt } = await queryRow<{ startedAt: string | null }>(
    database,
    'SELECT shift_started_at AS "startedAt" FROM users WHERE company_id = $1 AND id = $2 FOR NO KEY UPDATE',
    [company.id, userId],
  );
  return startedAt;
}

export async function updateOpenShiftStart(
  { database, company }: CompanyScope,
  userId: string,
  startedAt: string | null,
): Promise<void> {
  await database.query('UPDATE users SET shift_started_at = $3 WHERE company_id = $1 AND id = $2', [
    company.id,
    userId,
    startedAt,
  ]);
}

export async function upsertShift(
  { database, company }: CompanyScope,
  userId: string,
  startedAt: string,
): Promise<void> {
  await database.query(
    `INSERT INTO shifts (company_id, user_id, started_at, ends_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, started_at) DO UPDATE SET ends_at = excluded.ends_at`,
    [company.id, userId, startedAt, getShiftExpiry(startedAt)],
  );
}

/** Ends the shifts that contain `endedAt`, and the open shift even if it started later. */
export async function truncateShifts(
  { database, company }: CompanyScope,
  userId: string,
  endedAt: string,
): Promise<void> {
  await database.query(
    `UPDATE shifts SET ends_at = greatest(started_at, $3)
     WHERE company_id = $1 AND user_id = $2 AND ends_at > $3
       AND (started_at <= $3 OR started_at = (SELECT shift_started_at FROM users WHERE id = $2))`,
    [company.id, userId, endedAt],
  );
}

export async function findLastShiftStart(
  { database, company }: CompanyScope,
  userId: string,
  latestTime: string,
): Promise<string | null> {
  const { startedAt } = await queryRow<{ startedAt: string | null }>(
    database,
    `SELECT max(started_at) AS "startedAt" FROM shifts
     WHERE company_id = $1 AND user_id = $2 AND started_at <= $3`,
    [company.id, userId, latestTime],
  );
  return startedAt;
}

export function closeShiftsStartedBy(database: Database, cutoff: string): Promise<ShiftOwner[]> {
  return queryRows(
    database,
    `UPDATE users SET shift_started_at = NULL WHERE shift_started_at <= $1
     RETURNING company_id AS "companyId", id AS "userId"`,
    [cutoff],
  );
}

/** Marks the open shifts without a fix since `cutoff`. A shift is marked again only after a newer fix. */
export function markStaleShiftsReminded(
  database: Database,
  cutoff: string,
  now: string,
): Promise<ShiftOwner[]> {
  return queryRows(
    database,
    `UPDATE shifts SET reminded_at = $2
     FROM users
     WHERE shifts.user_id = users.id AND shifts.started_at = users.shift_started_at AND shifts.ends_at > $2
       AND greatest(shifts.started_at, users.last_fix_at) < $1
       AND (shifts.reminded_at IS NULL OR shifts.reminded_at < users.last_fix_at)
     RETURNING shifts.company_id AS "companyId", shifts.user_id AS "userId"`,
    [cutoff, now],
  );
}

export async function deleteShiftsEndedBefore(database: Database, cutoff: string): Promise<void> {
  await database.query('DELETE FROM shifts WHERE ends_at < $1', [cutoff]);
}
