import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';

/** The message for each invalid input. A valid input is missing or false. */
export type InputErrors<Inputs> = Partial<Record<keyof Inputs, string | false>>;

export function createResolver<Inputs extends FieldValues>(
  findErrors: (inputs: Inputs) => InputErrors<Inputs>,
): Resolver<Inputs> {
  return (inputs) => {
    const errors = Object.entries(findErrors(inputs))
      .filter(([, message]) => message)
      .map(([name, message]) => [name, { type: 'validate', message }]);
    if (errors.length === 0) return { values: inputs, errors: {} };
    return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Inputs> };
  };
}
