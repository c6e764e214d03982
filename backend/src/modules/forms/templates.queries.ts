import type { FormTemplate, TemplateContent } from '@waypost/domain/form-template';
import { queryOptionalRow, queryRow, queryRows, type CompanyScope } from '../../database/database';

const TEMPLATE_SELECT_LIST = `versions.template_id AS id, versions.company_id AS "companyId",
  versions.id AS "versionId", versions.name, versions.fields`;

const CURRENT_VERSION_JOIN = `CROSS JOIN LATERAL (
  SELECT * FROM form_template_versions WHERE template_id = form_templates.id ORDER BY sequence_number DESC LIMIT 1
) AS versions`;

/** The current version of each template that is not archived, by name. `templateIds` narrows the list. */
export function listCurrentTemplates(
  { database, company }: CompanyScope,
  templateIds?: string[],
): Promise<FormTemplate[]> {
  return queryRows(
    database,
    `SELECT ${TEMPLATE_SELECT_LIST} FROM form_templates ${CURRENT_VERSION_JOIN}
     WHERE form_templates.company_id = $1 AND archived_at IS NULL
       AND ($2::uuid[] IS NULL OR form_templates.id = ANY($2))
     ORDER BY lower(versions.name), versions.sequence_number`,
    [company.id, templateIds],
  );
}

export function listTemplateVersions(
  { database, company }: CompanyScope,
  versionIds: string[],
): Promise<FormTemplate[]> {
  return queryRows(
    database,
    `SELECT ${TEMPLATE_SELECT_LIST} FROM form_template_versions AS versions
     WHERE versions.company_id = $1 AND versions.id = ANY($2)
     ORDER BY versions.sequence_number`,
    [company.id, versionIds],
  );
}

export async function lockTemplate({ database, company }: CompanyScope, templateId: string): Promise<void> {
  await database.query('SELECT FROM form_templates WHERE company_id = $1 AND id = $2 FOR NO KEY UPDATE', [
    company.id,
    templateId,
  ]);
}

export function insertTemplate({ database, company }: CompanyScope): Promise<{ id: string }> {
  return queryRow(database, 'INSERT INTO form_templates (company_id) VALUES ($1) RETURNING id', [company.id]);
}

export function insertTemplateVersion(
  { database, company }: CompanyScope,
  templateId: string,
  { name, fields }: TemplateContent,
): Promise<FormTemplate> {
  return queryRow(
    database,
    `INSERT INTO form_template_versions AS versions (company_id, template_id, name, fields)
     VALUES ($1, $2, $3, $4) RETURNING ${TEMPLATE_SELECT_LIST}`,
    [company.id, templateId, name, JSON.stringify(fields)],
  );
}

export function markTemplateArchived(
  { database, company }: CompanyScope,
  templateId: string,
  archivedAt: string,
): Promise<FormTemplate | null> {
  return queryOptionalRow(
    database,
    `WITH archived_templates AS (
       UPDATE form_templates SET archived_at = coalesce(archived_at, $3)
       WHERE company_id = $1 AND id = $2 RETURNING id
     )
     SELECT ${TEMPLATE_SELECT_LIST} FROM archived_templates AS form_templates ${CURRENT_VERSION_JOIN}`,
    [company.id, templateId, archivedAt],
  );
}
