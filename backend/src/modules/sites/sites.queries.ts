import {
  siteSchema,
  type Site,
  type SiteListQuery,
  type SiteListResponse,
  type SiteSummary,
} from '@waypost/domain/site';
import { mapColumns } from '../../database/columns';
import { queryOptionalRow, queryRows, type CompanyScope } from '../../database/database';

const siteColumns = mapColumns<Site>('sites', siteSchema.keyof().options);

const SELECT_SITES = `SELECT ${siteColumns.selectList} FROM sites WHERE company_id = $1`;

/** Includes archived sites, which existing tasks and series still refer to. */
export function listSitesByIds({ database, company }: CompanyScope, siteIds: string[]): Promise<Site[]> {
  return queryRows(database, `${SELECT_SITES} AND id = ANY($2)`, [company.id, siteIds]);
}

export function lockSite({ database, company }: CompanyScope, siteId: string): Promise<Site | null> {
  return queryOptionalRow(database, `${SELECT_SITES} AND id = $2 FOR NO KEY UPDATE`, [company.id, siteId]);
}

export async function searchSites(
  { database, company }: CompanyScope,
  { search, limit }: SiteListQuery,
): Promise<SiteListResponse> {
  const rows = await queryRows<SiteSummary & { matchCount: number }>(
    database,
    `SELECT ${siteColumns.selectList}, match_count AS "matchCount", visits.*
     FROM (
       SELECT *, count(*) OVER ()::int AS match_count FROM sites
       WHERE company_id = $1 AND archived_at IS NULL AND NOT EXISTS (
         SELECT 1 FROM unnest($2::text[]) AS word WHERE strpos(search_text, normalize_search_text(word)) = 0
       )
       ORDER BY search_text, id LIMIT $3
     ) AS sites
     CROSS JOIN LATERAL (
       SELECT count(*)::int AS "completedVisitCount", max(completed_at) AS "lastCompletedAt"
       FROM tasks WHERE tasks.company_id = $1 AND site_id = sites.id AND status = 'completed'
     ) AS visits
     ORDER BY search_text, id`,
    [company.id, search.match(/\S+/g) ?? [], limit],
  );
  return { sites: rows.map(({ matchCount, ...site }) => site), matchCount: rows[0]?.matchCount ?? 0 };
}

export async function upsertSite({ database, company }: CompanyScope, site: Site): Promise<void> {
  await database.query(
    `INSERT INTO sites (${siteColumns.nameList})
     SELECT ${siteColumns.nameList} FROM json_populate_recordset(NULL::sites, $2) WHERE company_id = $1
     ON CONFLICT (id) DO UPDATE SET ${siteColumns.upsertList} WHERE sites.company_id = $1`,
    [company.id, siteColumns.serializeRows([site])],
  );
}
