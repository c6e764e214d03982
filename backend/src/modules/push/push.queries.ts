import type { DeviceToken } from '@waypost/domain/push';
import type { PushToken } from '../../adapters/push-sender';
import { queryRows, type Database } from '../../database/database';

export async function canReceivePushes(database: Database, userId: string): Promise<boolean> {
  const { rowCount } = await database.query(
    `SELECT 1 FROM users JOIN companies ON companies.id = users.company_id
     WHERE users.id = $1 AND users.active AND companies.subscription_active`,
    [userId],
  );
  return rowCount === 1;
}

/** Replaces the session's previous token, and takes `token` from the session that had it. */
export async function upsertPushToken(
  database: Database,
  { token, sessionId, platform }: PushToken,
): Promise<void> {
  await database.query(
    `WITH replaced_tokens AS (DELETE FROM push_tokens WHERE session_id = $2 AND token <> $1)
     INSERT INTO push_tokens (token, session_id, platform) VALUES ($1, $2, $3)
     ON CONFLICT (token) DO UPDATE SET session_id = excluded.session_id, platform = excluded.platform`,
    [token, sessionId, platform],
  );
}

export function listDeviceTokens(database: Database, userId: string): Promise<DeviceToken[]> {
  return queryRows(
    database,
    `SELECT token, platform FROM push_tokens JOIN sessions ON sessions.id = push_tokens.session_id
     WHERE sessions.user_id = $1`,
    [userId],
  );
}
