import type { Position } from '@waypost/domain/tracking';
import { queryRows, type CompanyScope } from '../database/database';

/** The last positions of `userIds`, or of everyone on shift when that is null. */
export function listPositions(
  { database, company }: CompanyScope,
  userIds: string[] | null,
): Promise<Position[]> {
  return queryRows(
    database,
    `SELECT id AS "userId", last_lat AS lat, last_lng AS lng, last_fix_at AS at, last_battery AS battery
     FROM users
     WHERE company_id = $1 AND last_fix_at IS NOT NULL AND coalesce(id = ANY($2), shift_on)`,
    [company.id, userIds],
  );
}
