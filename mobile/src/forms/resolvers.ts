import type { FieldErrors, FieldValues, Resolver, ResolverError, ResolverResult } from 'react-hook-form';
import type { z } from 'zod';

/** The message for each invalid input. A valid input is missing or false. */
export type InputErrors<Inputs> = Partial<Record<keyof Inputs, string | false>>;

function buildResolverError<Inputs extends FieldValues>(
  entries: [name: string, message: unknown][],
): ResolverError<Inputs> {
  const errors = entries.map(([name, message]) => [name, { type: 'validate', message }]);
  return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Inputs> };
}

export function createResolver<Inputs extends FieldValues>(
  findErrors: (inputs: Inputs) => InputErrors<Inputs>,
): Resolver<Inputs> {
  return (inputs) => {
    const entries = Object.entries(findErrors(inputs)).filter(([, message]) => message);
    return entries.length === 0 ? { values: inputs, errors: {} } : buildResolverError<Inputs>(entries);
  };
}

/** Returns a schema's output, or the message in `messagesByName` for each input that the schema rejected. */
export function convertToResolverResult<Inputs extends FieldValues, Output>(
  result: z.ZodSafeParseResult<Output>,
  messagesByName: Record<string, string>,
): ResolverResult<Inputs, Output> {
  if (result.success) return { values: result.data, errors: {} };
  const invalidNames = result.error.issues.map((issue) => String(issue.path[0]));
  return buildResolverError<Inputs>(invalidNames.map((name) => [name, messagesByName[name]]));
}
