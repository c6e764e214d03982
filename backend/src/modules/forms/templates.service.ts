import { ApiError, createNotFoundError } from '@waypost/domain/errors';
import type { TemplateContent, TemplateResponse, TemplateUpdateRequest } from '@waypost/domain/form-template';
import type { UserContext } from '../../context';
import type { CompanyScope } from '../../database/database';
import {
  insertTemplate,
  insertTemplateVersion,
  listCurrentTemplates,
  lockTemplate,
  markTemplateArchived,
} from './templates.queries';

export async function createTemplate(
  transaction: CompanyScope,
  content: TemplateContent,
): Promise<TemplateResponse> {
  const { id } = await insertTemplate(transaction);
  return { template: await insertTemplateVersion(transaction, id, content) };
}

/** Adds a version. Tasks keep the version that they were given. */
export async function updateTemplate(
  transaction: CompanyScope,
  templateId: string,
  { versionId, ...content }: TemplateUpdateRequest,
): Promise<TemplateResponse> {
  await lockTemplate(transaction, templateId);
  const [template] = await listCurrentTemplates(transaction, [templateId]);
  if (!template) throw createNotFoundError('Template', templateId);
  if (versionId !== undefined && versionId !== template.versionId)
    throw new ApiError('version_conflict', `versionId must be ${template.versionId}, received ${versionId}`);
  return { template: await insertTemplateVersion(transaction, templateId, content) };
}

export async function archiveTemplate(context: UserContext, templateId: string): Promise<TemplateResponse> {
  const template = await markTemplateArchived(context, templateId, context.now);
  if (!template) throw createNotFoundError('Template', templateId);
  return { template };
}
