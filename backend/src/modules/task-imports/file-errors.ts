import { ApiError, type ErrorCode } from '@waypost/domain/errors';
import { MAX_IMPORT_ROW_COUNT } from '@waypost/domain/limits';
import { FILE_CONTENT_ISSUE_PATH } from '@waypost/domain/task-import';

/** Refuses a whole file. The app shows `userMessage`. */
export function createFileError(userMessage: string, code: ErrorCode = 'validation_failed'): ApiError {
  return new ApiError(code, `file cannot be imported: ${userMessage}`, {
    issues: [{ path: FILE_CONTENT_ISSUE_PATH, message: userMessage }],
  });
}

export function createUnreadableFileError(): ApiError {
  return createFileError(
    'The file is damaged, has a password or is in another format. Save it as Excel Workbook (.xlsx) or CSV UTF-8.',
  );
}

export function createRowLimitError(): ApiError {
  return createFileError(
    `The file has more than ${MAX_IMPORT_ROW_COUNT.toLocaleString('en')} rows. Split it and import each part.`,
    'payload_too_large',
  );
}

export function createContentSizeError(): ApiError {
  return createFileError(
    'The file holds too much data to read. Copy only the tasks into a new file.',
    'payload_too_large',
  );
}
