import type { Account } from '@waypost/domain/auth';
import type { User } from '@waypost/domain/user';
import { queryRow, type Database } from '../../database/database';
import { userColumns } from '../users/users.queries';

export interface Session extends Account {
  sessionId: string;
  lastUsedAt: string;
}

export async function insertSession(
  database: Database,
  userId: string,
  tokenHash: Buffer,
  now: string,
): Promise<string> {
  const session = await queryRow<{ id: string }>(
    database,
    'INSERT INTO sessions (user_id, token_hash, last_used_at) VALUES ($1, $2, $3) RETURNING id',
    [userId, tokenHash, now],
  );
  return session.id;
}

export async function findSessionByTokenHash(database: Database, tokenHash: Buffer): Promise<Session | null> {
  // Every request runs this query, so it is a named prepared statement.
  const { rows } = await database.query<User & Omit<Session, 'user'>>({
    name: 'find_session_by_token_hash',
    text: `SELECT ${userColumns.selectList}, sessions.id AS "sessionId", sessions.last_used_at AS "lastUsedAt",
             json_build_object(
               'id', companies.id, 'name', companies.name,
               'subscriptionActive', companies.subscription_active, 'timezone', companies.timezone
             ) AS company
           FROM sessions
           JOIN users ON users.id = sessions.user_id
           JOIN companies ON companies.id = users.company_id
           WHERE sessions.token_hash = $1`,
    values: [tokenHash],
  });
  if (!rows[0]) return null;
  const { sessionId, lastUsedAt, company, ...user } = rows[0];
  return { sessionId, lastUsedAt, company, user };
}

export async function recordSessionUse(database: Database, sessionId: string, now: string): Promise<void> {
  await database.query(
    `WITH used_session AS (UPDATE sessions SET last_used_at = $2 WHERE id = $1 RETURNING user_id)
     UPDATE users SET last_seen_at = $2 FROM used_session WHERE users.id = used_session.user_id`,
    [sessionId, now],
  );
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function deleteSessionsUnusedSince(database: Database, cutoff: string): Promise<void> {
  await database.query('DELETE FROM sessions WHERE last_used_at < $1', [cutoff]);
}
