import type { FieldErrors, FieldValues, ResolverResult } from 'react-hook-form';
import type { z } from 'zod';

/** Gives each input that a domain schema refused its message in the user's words. */
export function convertToResolverResult<Inputs extends FieldValues, Output>(
  result: z.ZodSafeParseResult<Output>,
  messagesByName: Record<string, string>,
): ResolverResult<Inputs, Output> {
  if (result.success) return { values: result.data, errors: {} };
  const invalidNames = result.error.issues.map((issue) => String(issue.path[0]));
  const errors = invalidNames.map((name) => [name, { type: 'validate', message: messagesByName[name] }]);
  return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Inputs> };
}
