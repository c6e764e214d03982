import { randomUUID } from 'node:crypto';
import { ApiError, createNotFoundError, createValidationError } from '@waypost/domain/errors';
import {
  getFormValue,
  listFormMediaIds,
  listFormValueIssues,
  type FormResponse,
  type FormResponseRequest,
  type FormResponseResult,
  type FormValues,
} from '@waypost/domain/form-response';
import type { FieldDefinition, FormTemplate } from '@waypost/domain/form-template';
import type { Media } from '@waypost/domain/media';
import type { UserContext } from '../../context';
import { attachMedia } from '../media/media-attachment';
import { lockVisibleTask } from '../tasks/task-access';
import { resolveActionTime } from '../tasks/task-actions.service';
import { saveTaskChanges } from '../tasks/task-changes';
import { wasEverAssigned } from '../tasks/tasks.queries';
import { insertFormResponse } from './form-responses.queries';
import { listTemplateVersions } from './templates.queries';

async function getTemplateVersion(context: UserContext, versionId: string | null): Promise<FormTemplate> {
  if (versionId === null)
    throw createValidationError('templateVersionId', 'is required for a task without a form');
  const [template] = await listTemplateVersions(context, [versionId]);
  if (!template) throw createNotFoundError('Template version', versionId);
  return template;
}

function assertImageFieldsContainPhotos(fields: FieldDefinition[], values: FormValues, media: Media[]): void {
  const fileIds = new Set(media.filter(({ kind }) => kind === 'file').map(({ id }) => id));
  for (const { key, type } of fields) {
    const value = getFormValue(values, key);
    if (type === 'image' && Array.isArray(value) && value.some((id) => fileIds.has(id))) {
      throw createValidationError(`values.${key}`, 'must refer only to media of kind photo');
    }
  }
}

/**
 * Appends a response, which may be partial. The task's status, assignee and template may all have changed
 * while the phone was offline, so the values are checked only against the version that was filled in.
 */
export async function addFormResponse(
  transaction: UserContext,
  taskId: string,
  request: FormResponseRequest,
): Promise<FormResponseResult> {
  const { user, now } = transaction;
  const task = await lockVisibleTask(transaction, taskId);
  if (!(await wasEverAssigned(transaction, taskId, user.id))) {
    throw new ApiError(
      'role_forbidden',
      `Only a current or former assignee can fill in the form of task ${taskId}`,
    );
  }

  const template = await getTemplateVersion(transaction, request.templateVersionId ?? task.templateVersionId);
  const [issue] = listFormValueIssues(template.fields, request.values);
  if (issue) throw createValidationError(`values.${issue.path}`, issue.message);
  const media = await attachMedia(transaction, listFormMediaIds(request.values), { taskId });
  assertImageFieldsContainPhotos(template.fields, request.values, media);

  const formResponse: FormResponse = {
    id: randomUUID(),
    taskId,
    userId: user.id,
    userName: user.displayName,
    templateVersionId: template.versionId,
    values: request.values,
    submittedAt: await resolveActionTime(transaction, taskId, request),
  };
  await insertFormResponse(transaction, formResponse);
  await saveTaskChanges(transaction, [
    { previousTask: task, task: { ...task, updatedAt: now }, event: null },
  ]);
  return { formResponse };
}
