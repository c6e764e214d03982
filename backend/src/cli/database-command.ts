import type { Pool } from 'pg';
import winston from 'winston';
import { parseDatabaseUrl } from '../config';
import { applyMigrations } from '../database/migrations';
import { connectPool } from '../database/pool';
import { createLogger } from '../logger';

/** Runs `command` on the migrated database of DATABASE_URL, and prints its result as one JSON line. */
export async function runDatabaseCommand(
  command: (pool: Pool, logger: winston.Logger) => Promise<object>,
): Promise<void> {
  const logger = createLogger(new winston.transports.Stream({ stream: process.stderr }));
  const pool = await connectPool(parseDatabaseUrl(process.env), logger);
  try {
    await applyMigrations(pool, logger);
    console.log(JSON.stringify(await command(pool, logger)));
  } finally {
    await pool.end();
  }
}
