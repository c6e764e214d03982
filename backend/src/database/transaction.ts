import type { Pool } from 'pg';
import type { Database } from './database';

/** Passes `operation` a copy of `context` whose `database` is the transaction, and resolves after COMMIT. */
export async function runInTransaction<Context extends { pool: Pool }, Result>(
  context: Context,
  operation: (transaction: Context & { database: Database }) => Promise<Result>,
): Promise<Result> {
  const client = await context.pool.connect();
  try {
    await client.query('BEGIN');
    const result = await operation({ ...context, database: client });
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // A client that cannot roll back is destroyed instead of being returned to the pool.
    await client.query('ROLLBACK').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}
