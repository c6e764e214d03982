import { ApiError } from '@waypost/domain/errors';
import { findLatestResponse, listMissingFields } from '@waypost/domain/form-response';
import type { Task } from '@waypost/domain/task';
import type { UserContext } from '../../context';
import { listFormResponses } from './form-responses.queries';
import { listTemplateVersions } from './templates.queries';

/** Checks the user's latest response to the task's form, and returns its id if there is one. */
export async function validateFormCompletion(context: UserContext, task: Task): Promise<string | undefined> {
  if (task.templateVersionId === null) return undefined;

  const [template] = await listTemplateVersions(context, [task.templateVersionId]);
  const responses = await listFormResponses(context, [task.id]);
  const latestResponse = findLatestResponse(responses, context.user.id, task.templateVersionId);

  const missingFields = listMissingFields(template?.fields ?? [], latestResponse?.values ?? {});
  if (missingFields.length > 0) {
    const fieldNames = missingFields.map(({ key, label }) => `${key} (${label})`);
    throw new ApiError('form_incomplete', `Required form fields have no value: ${fieldNames.join(', ')}`, {
      missingFieldKeys: missingFields.map((field) => field.key),
    });
  }
  return latestResponse?.id;
}
