import { ApiError, createValidationError, type ValidationIssue } from '@waypost/domain/errors';
import type { z } from 'zod';

const MAX_REPORTED_ISSUE_COUNT = 10;
/** The largest valid input, a template of 100 fields with 200 options each, has about 21,000. */
const MAX_INPUT_VALUE_COUNT = 25_000;

function describeIssue(issue: z.core.$ZodIssue, inputName: string): ValidationIssue {
  // Only numbers are echoed: a string can be a secret, or as large as the request.
  const receivedSuffix = typeof issue.input === 'number' ? `, received ${issue.input}` : '';
  return { path: issue.path.join('.') || inputName, message: issue.message + receivedSuffix };
}

/** zod builds an issue for every missing member, and 1 MB of `{}` in nested arrays has a million of them. */
function assertValueCountWithinLimit(input: unknown, inputName: string): void {
  const values = [input];
  for (const value of values) {
    if (typeof value !== 'object' || value === null) continue;
    const members: unknown[] = Object.values(value);
    if (values.length + members.length > MAX_INPUT_VALUE_COUNT) {
      throw createValidationError(inputName, `must have at most ${MAX_INPUT_VALUE_COUNT} values`);
    }
    values.push(...members);
  }
}

/** Throws a validation_failed error that names each invalid member of `input`. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown, inputName: string): Output {
  assertValueCountWithinLimit(input, inputName);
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
