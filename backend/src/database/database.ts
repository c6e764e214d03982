import type { Pool, QueryResultRow } from 'pg';

/** A pool or a checked-out client. */
export type Database = Pick<Pool, 'query'>;

/** The first parameter of every query on company-owned rows. A UserContext satisfies it. */
export interface CompanyScope {
  database: Database;
  company: { id: string };
}

export async function queryRows<Row extends QueryResultRow>(
  database: Database,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const result = await database.query<Row>(text, values);
  return result.rows;
}

export async function queryOptionalRow<Row extends QueryResultRow>(
  database: Database,
  text: string,
  values: unknown[] = [],
): Promise<Row | null> {
  const [row] = await queryRows<Row>(database, text, values);
  return row ?? null;
}

export async function queryRow<Row extends QueryResultRow>(
  database: Database,
  text: string,
  values: unknown[] = [],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, text, values);
  if (!row) throw new Error(`Expected 1 row, received 0: ${text}`);
  return row;
}
