import type { FormTemplate } from '@waypost/domain/form-template';
import { queryRows, type CompanyScope } from '../../database/database';

const TEMPLATE_SELECT_LIST = `versions.template_id AS id, versions.company_id AS "companyId",
  versions.id AS "versionId", versions.name, versions.fields`;

/** The current version of each template that is not archived. */
export function listCurrentTemplates(
  { database, company }: CompanyScope,
  templateIds: string[],
): Promise<FormTemplate[]> {
  return queryRows(
    database,
    `SELECT DISTINCT ON (versions.template_id) ${TEMPLATE_SELECT_LIST}
     FROM form_template_versions AS versions
     JOIN form_templates ON form_templates.id = versions.template_id
     WHERE versions.company_id = $1 AND versions.template_id = ANY($2) AND form_templates.archived_at IS NULL
     ORDER BY versions.template_id, versions.sequence_number DESC`,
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
