import { createNotFoundError } from '@waypost/domain/errors';
import type { TemplateContent, TemplateResponse } from '@waypost/domain/form-template';
import type { UserContext } from '../../context';
import type { CompanyScope } from '../../database/database';
import {
  insertTemplate,
  insertTemplateVersion,
  listCurrentTemplates,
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
  content: TemplateContent,
): Promise<TemplateResponse> {
  const [template] = await listCurrentTemplates(transaction, [templateId]);
  if (!template) throw createNotFoundError('Template', templateId);
  return { template: await insertTemplateVersion(transaction, templateId, content) };
}

export async function archiveTemplate(context: UserContext, templateId: string): Promise<TemplateResponse> {
  const template = await markTemplateArchived(context, templateId, context.now);
  if (!template) throw createNotFoundError('Template', templateId);
  return { template };
}
