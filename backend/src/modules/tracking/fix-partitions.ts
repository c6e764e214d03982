// location_fixes has one partition per UTC day, named location_fixes_YYYYMMDD.
import { addDays, getStartOfDate } from '@waypost/domain/time';
import pg, { type Pool } from 'pg';
import { queryRows, type Database } from '../../database/database';
import { runInTransaction } from '../../database/transaction';

function getPartitionName(date: string): string {
  return pg.escapeIdentifier(`location_fixes_${date.replaceAll('-', '')}`);
}

async function listPartitionDates(database: Database): Promise<string[]> {
  const partitions = await queryRows<{ date: string }>(
    database,
    `SELECT right(relname, 8)::date AS date
     FROM pg_inherits JOIN pg_class ON pg_class.oid = inhrelid
     WHERE inhparent = 'location_fixes'::regclass AND relname <> 'location_fixes_default'`,
  );
  return partitions.map((partition) => partition.date);
}

/** Uploads queue behind a waiting lock request, so it times out while a backup holds the table. */
function runWithTableLock(pool: Pool, statements: string): Promise<void> {
  return runInTransaction({ pool }, async ({ database }) => {
    await database.query("SET LOCAL lock_timeout = '2s'");
    await database.query('LOCK TABLE ONLY location_fixes');
    await database.query(statements);
  });
}

/** PostgreSQL refuses a new partition while the default partition holds rows of its range. */
function createPartition(pool: Pool, date: string): Promise<void> {
  const name = getPartitionName(date);
  const startTime = pg.escapeLiteral(getStartOfDate(date, 'UTC'));
  const endTime = pg.escapeLiteral(getStartOfDate(addDays(date, 1), 'UTC'));
  return runWithTableLock(
    pool,
    `CREATE TABLE ${name} (LIKE location_fixes);
     WITH moved_fixes AS (
       DELETE FROM location_fixes_default WHERE at >= ${startTime} AND at < ${endTime} RETURNING *
     )
     INSERT INTO ${name} SELECT * FROM moved_fixes;
     ALTER TABLE location_fixes ATTACH PARTITION ${name} FOR VALUES FROM (${startTime}) TO (${endTime})`,
  );
}

export async function createMissingPartitions(
  pool: Pool,
  firstDate: string,
  dayCount: number,
): Promise<void> {
  const existingDates = await listPartitionDates(pool);
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    const date = addDays(firstDate, dayIndex);
    if (!existingDates.includes(date)) await createPartition(pool, date);
  }
}

export async function deleteFixesBeforeDate(pool: Pool, cutoffDate: string): Promise<void> {
  await pool.query('DELETE FROM location_fixes_default WHERE at < $1', [getStartOfDate(cutoffDate, 'UTC')]);
  for (const date of await listPartitionDates(pool)) {
    if (date < cutoffDate) await runWithTableLock(pool, `DROP TABLE ${getPartitionName(date)}`);
  }
}
