import { ApiError } from '@waypost/domain/errors';
import type { UserContext } from '../context';
import { queryRow } from '../database/database';
import { runInTransaction } from '../database/transaction';

/**
 * Runs `write` in a transaction at most once per user and clientId, and returns the first result to
 * every repetition. A write that throws rolls the key back too, so the clientId stays usable.
 */
export function runIdempotently<Context extends UserContext, Result extends object>(
  context: Context,
  clientId: string,
  write: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async (transaction) => {
    const { database, user, now } = transaction;
    // Insert the key first: a concurrent duplicate waits on this row and never meets the version check.
    const insertion = await database.query(
      'INSERT INTO idempotency_keys (user_id, client_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
      [user.id, clientId, now],
    );
    if (insertion.rowCount === 0) {
      const stored = await queryRow<{ response: Result | null }>(
        database,
        'SELECT response FROM idempotency_keys WHERE user_id = $1 AND client_id = $2',
        [user.id, clientId],
      );
      if (stored.response) return stored.response;
      throw new ApiError('already_applied', `clientId ${clientId} was applied, and its response has expired`);
    }

    const response = await write(transaction);
    await database.query('UPDATE idempotency_keys SET response = $3 WHERE user_id = $1 AND client_id = $2', [
      user.id,
      clientId,
      JSON.stringify(response),
    ]);
    return response;
  });
}
