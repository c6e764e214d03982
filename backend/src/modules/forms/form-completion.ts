import { ApiError } from '@waypost/domain/errors';
import { listMissingFields } from '@waypost/domain/form-response';
import type { Task } from '@waypost/domain/task';
import type { UserContext } from '../../context';
import { listFormResponses } from './form-responses.queries';
import { listTemplateVersions } from './templates.queries';

/** Checks the user's latest response to the task's form, and returns its id if there is one. */
export async function validateFormCompletion(context: UserContext, task: Task): Promise<string | undefined> {
  if (task.templateVersionId === null) return undefined;

  const [template] = await listTemplateVersions(context, [task.templateVersionId]);
  const responses = await listFormResponses(context, [task.id]);
  const latestResponse = responses.findLast(
    ({ userId, templateVersionId }) =>
      userId === context.user.id && templateVersionId === task.templateVersionId,
  );

  const missingFieldKeys = listMissingFields(template?.fields ?? [], latestResponse?.values ?? {}).map(
    (field) => field.key,
  );
  if (missingFieldKeys.length > 0) {
    throw new ApiError(
      'form_incomplete',
      `Required form fields have no value: ${missingFieldKeys.join(', ')}`,
      { missingFieldKeys },
    );
  }
  return latestResponse?.id;
}
