import { ApiError, type ValidationIssue } from '@waypost/domain/errors';
import type { z } from 'zod';

const MAX_REPORTED_ISSUE_COUNT = 10;

function describeIssue(issue: z.core.$ZodIssue, inputName: string): ValidationIssue {
  // Only numbers are echoed: a string can be a secret, or as large as the request.
  const receivedSuffix = typeof issue.input === 'number' ? `, received ${issue.input}` : '';
  return { path: issue.path.join('.') || inputName, message: issue.message + receivedSuffix };
}

/** Throws a validation_failed error that names each invalid member of `input`. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown, inputName: string): Output {
  const result = schema.safeParse(input, {
    reportInput: true,
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;

  const issues = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => describeIssue(issue, inputName));
  const message = issues.map((issue) => `${issue.path} ${issue.message}`).join('; ');
  throw new ApiError('validation_failed', message, { issues });
}
