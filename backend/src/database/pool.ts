import pg from 'pg';
import type { Logger } from 'winston';
import { logError } from '../logger';

const CONNECTION_TIMEOUT_MS = 30_000;
/** With the system's default of 2 hours, queries to a host that has vanished would hold the pool that long. */
const KEEP_ALIVE_DELAY_MS = 10_000;

/** Timestamps arrive as ISO 8601 strings and dates as YYYY-MM-DD, as the domain types declare them. */
function createTypeParsers(): pg.TypeOverrides {
  const { DATE, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
  const typeParsers = new pg.TypeOverrides();
  typeParsers.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  typeParsers.setTypeParser(DATE, (text) => text);
  return typeParsers;
}

/** Rejects with a message that names DATABASE_URL when the database does not answer. */
export async function connectPool(databaseUrl: string, logger: Logger): Promise<pg.Pool> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    types: createTypeParsers(),
  });
  // An unhandled error event ends the process, and the pool's listener covers only idle clients.
  const logConnectionError = (error: Error): void => logError(logger, 'PostgreSQL connection failed', error);
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  try {
    await pool.query('SELECT 1');
    return pool;
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL (${message || String(code)}). Start the server, or set DATABASE_URL to its address.`,
      { cause: error },
    );
  }
}
