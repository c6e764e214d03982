import { createNotFoundError, createValidationError } from '@waypost/domain/errors';
import type { TaskFields } from '@waypost/domain/task';
import { isAssignable, type User } from '@waypost/domain/user';
import type { CompanyScope } from '../../database/database';
import { listCurrentTemplates } from '../forms/templates.queries';
import { listSitesByIds } from '../sites/sites.queries';
import { listUsersByIds } from '../users/users.queries';

/** The records that task fields refer to. Each method throws for an id that the company cannot use. */
export interface TaskReferences {
  getAssignee(assigneeId: string): User;
  getTemplateVersionId(templateId: string): string;
}

async function assertSitesExist(scope: CompanyScope, siteIds: string[]): Promise<void> {
  const sites = siteIds.length > 0 ? await listSitesByIds(scope, siteIds) : [];
  const unknownSiteId = siteIds.find((siteId) => !sites.some(({ id }) => id === siteId));
  if (unknownSiteId) throw createNotFoundError('Site', unknownSiteId);
}

/** Loads the references of any number of tasks with one query per kind. Throws for an unknown siteId. */
export async function loadTaskReferences(
  scope: CompanyScope,
  fieldSets: Partial<TaskFields>[],
): Promise<TaskReferences> {
  const assigneeIds = fieldSets.flatMap((fields) => fields.assigneeId ?? []);
  const templateIds = fieldSets.flatMap((fields) => fields.templateId ?? []);
  const siteIds = fieldSets.flatMap((fields) => fields.siteId ?? []);
  await assertSitesExist(scope, siteIds);
  const users = assigneeIds.length > 0 ? await listUsersByIds(scope, assigneeIds) : [];
  const templates = templateIds.length > 0 ? await listCurrentTemplates(scope, templateIds) : [];

  return {
    getAssignee(assigneeId) {
      const user = users.find(({ id }) => id === assigneeId);
      if (!user) throw createNotFoundError('User', assigneeId);
      if (!isAssignable(user)) {
        throw createValidationError('assigneeId', `must be an active employee, received ${assigneeId}`);
      }
      return user;
    },
    getTemplateVersionId(templateId) {
      const template = templates.find(({ id }) => id === templateId);
      if (!template) throw createNotFoundError('Template', templateId);
      return template.versionId;
    },
  };
}
