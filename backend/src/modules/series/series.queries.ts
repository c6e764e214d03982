import { seriesSchema, type Series } from '@waypost/domain/series';
import { mapColumns } from '../../database/columns';
import { queryOptionalRow, queryRows, type CompanyScope } from '../../database/database';

const seriesColumns = mapColumns<Series>('series', seriesSchema.keyof().options);

const SELECT_SERIES = `SELECT ${seriesColumns.selectList} FROM series WHERE company_id = $1`;

export function listCurrentSeries({ database, company }: CompanyScope, today: string): Promise<Series[]> {
  return queryRows(
    database,
    `${SELECT_SERIES} AND (end_date IS NULL OR end_date >= $2) ORDER BY lower(title), id`,
    [company.id, today],
  );
}

export function findSeriesById(
  { database, company }: CompanyScope,
  seriesId: string,
): Promise<Series | null> {
  return queryOptionalRow(database, `${SELECT_SERIES} AND id = $2`, [company.id, seriesId]);
}

export function lockSeries({ database, company }: CompanyScope, seriesId: string): Promise<Series | null> {
  return queryOptionalRow(database, `${SELECT_SERIES} AND id = $2 FOR NO KEY UPDATE`, [company.id, seriesId]);
}

/** A transaction that waited for the lock reads the advanced next_generation_date, and so skips the row. */
export function lockDueSeries({ database, company }: CompanyScope, horizonDate: string): Promise<Series[]> {
  return queryRows(
    database,
    `${SELECT_SERIES} AND next_generation_date <= least($2::date, end_date) ORDER BY id FOR NO KEY UPDATE`,
    [company.id, horizonDate],
  );
}

export async function upsertSeries({ database, company }: CompanyScope, seriesList: Series[]): Promise<void> {
  await database.query(
    `INSERT INTO series (${seriesColumns.nameList})
     SELECT ${seriesColumns.nameList} FROM json_populate_recordset(NULL::series, $2) WHERE company_id = $1
     ON CONFLICT (id) DO UPDATE SET ${seriesColumns.upsertList} WHERE series.company_id = $1`,
    [company.id, seriesColumns.serializeRows(seriesList)],
  );
}
