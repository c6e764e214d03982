import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import type { Pool } from 'pg';
import type { Logger } from 'winston';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function applyMigrations(pool: Pool, logger: Logger): Promise<void> {
  const client = await pool.connect();
  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      // Processes that start together migrate one after another.
      advisoryLockMode: 'wait',
      log: (message) => logger.debug(message),
    });
  } finally {
    client.release();
  }
}
