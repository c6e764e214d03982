import { MAX_IMPORT_SIZE_BYTES } from '@waypost/domain/limits';
import { FILE_CONTENT_ISSUE_PATH } from '@waypost/domain/task-import';
import { describeError } from '../../../api/describe-error';
import { convertToFailure } from '../../../api/request-errors';

export const MAX_IMPORT_SIZE_TEXT = `${MAX_IMPORT_SIZE_BYTES / 1024 / 1024} MB`;

/** Why the file itself was refused, in the user's words. Null for a failure that a retry can fix. */
export function describeFileError(error: unknown): string | null {
  const { code, details } = convertToFailure(error);
  const issue = details?.issues?.find(({ path }) => path === FILE_CONTENT_ISSUE_PATH);
  if (issue) return issue.message;
  return code === 'payload_too_large'
    ? `The file is larger than ${MAX_IMPORT_SIZE_TEXT}. Split it and import each part.`
    : null;
}

export function describeCommitError(error: unknown): string {
  const isAssigneeRefused = convertToFailure(error).details?.issues?.some(
    ({ path }) => path === 'assigneeId',
  );
  return isAssigneeRefused
    ? 'An employee in this file can no longer take tasks. Choose the file again to see which rows name them.'
    : describeError(error);
}
