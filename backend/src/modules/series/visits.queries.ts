import { mapColumns } from '../../database/columns';
import { queryRows, type CompanyScope } from '../../database/database';

/** Links a task to the date of the schedule that it was generated for. */
export interface VisitLink {
  seriesId: string;
  occurrenceDate: string;
  taskId: string;
}

const linkColumns = mapColumns<VisitLink>('series_visits', ['seriesId', 'occurrenceDate', 'taskId']);

export function listVisitLinks(
  { database, company }: CompanyScope,
  seriesIds: string[],
  firstDate: string,
): Promise<VisitLink[]> {
  return queryRows(
    database,
    `SELECT ${linkColumns.selectList} FROM series_visits
     WHERE company_id = $1 AND series_id = ANY($2) AND occurrence_date >= $3`,
    [company.id, seriesIds, firstDate],
  );
}

/** Every link of the series, and one for each replacement task, with the date of the task that it replaces. */
export function listVisitLinksWithReplacements(
  { database, company }: CompanyScope,
  seriesId: string,
): Promise<VisitLink[]> {
  return queryRows(
    database,
    `WITH RECURSIVE links AS (
       SELECT ${linkColumns.nameList} FROM series_visits WHERE company_id = $1 AND series_id = $2
       UNION ALL
       SELECT links.series_id, occurrence_date, replaced_by_task_id FROM links JOIN tasks ON tasks.id = task_id
       WHERE tasks.company_id = $1 AND replaced_by_task_id IS NOT NULL
     )
     SELECT ${linkColumns.selectList} FROM links AS series_visits`,
    [company.id, seriesId],
  );
}

export async function insertVisitLinks(
  { database, company }: CompanyScope,
  links: VisitLink[],
): Promise<void> {
  await database.query(
    `INSERT INTO series_visits (company_id, ${linkColumns.nameList})
     SELECT $1, ${linkColumns.nameList} FROM json_populate_recordset(NULL::series_visits, $2)`,
    [company.id, linkColumns.serializeRows(links)],
  );
}

export async function deleteVisitLinks(
  { database, company }: CompanyScope,
  seriesId: string,
  occurrenceDates: string[],
): Promise<void> {
  await database.query(
    'DELETE FROM series_visits WHERE company_id = $1 AND series_id = $2 AND occurrence_date = ANY($3)',
    [company.id, seriesId, occurrenceDates],
  );
}
