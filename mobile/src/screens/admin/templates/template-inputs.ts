// The domain schemas hold the rules. This file converts the editor's inputs, and words the schemas' issues.
import {
  fieldDefinitionSchema,
  getMaxItems,
  isMediaFieldType,
  templateContentSchema,
  type FieldDefinition,
  type TemplateContent,
} from '@waypost/domain/form-template';
import { MAX_FIELD_ITEM_COUNT, MAX_FIELD_OPTION_COUNT, MAX_NAME_LENGTH } from '@waypost/domain/limits';
import type { FieldErrors, FieldValues, Resolver, ResolverResult } from 'react-hook-form';
import type { z } from 'zod';

export interface FieldInputs extends Pick<FieldDefinition, 'key' | 'label' | 'type' | 'required'> {
  /** One option per line. */
  options: string;
  maxItems: string;
}

export function convertToFieldInputs(field: FieldDefinition): FieldInputs {
  return { ...field, options: field.options?.join('\n') ?? '', maxItems: String(getMaxItems(field)) };
}

/** Drops blank and repeated lines. */
function parseOptions(text: string): string[] {
  return [...new Set(text.split('\n').map((line) => line.trim()))].filter((line) => line !== '');
}

function convertToResolverResult<Inputs extends FieldValues, Output>(
  result: z.ZodSafeParseResult<Output>,
  messagesByName: Record<string, string>,
): ResolverResult<Inputs, Output> {
  if (result.success) return { values: result.data, errors: {} };
  const invalidNames = result.error.issues.map((issue) => String(issue.path[0]));
  const errors = invalidNames.map((name) => [name, { type: 'validate', message: messagesByName[name] }]);
  return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Inputs> };
}

export const resolveFieldInputs: Resolver<FieldInputs, unknown, FieldDefinition> = ({
  options,
  maxItems,
  ...field
}) => {
  const result = fieldDefinitionSchema.safeParse({
    ...field,
    ...(field.type === 'select' && { options: parseOptions(options) }),
    ...(isMediaFieldType(field.type) && { maxItems: Number(maxItems) }),
  });
  return convertToResolverResult(result, {
    label: 'Enter a label',
    options: options.trim()
      ? `Use at most ${MAX_FIELD_OPTION_COUNT} options of up to ${MAX_NAME_LENGTH} characters`
      : 'Add at least one option',
    maxItems: `Enter a whole number from 1 to ${MAX_FIELD_ITEM_COUNT}`,
  });
};

export const resolveTemplateInputs: Resolver<TemplateContent> = (content) =>
  convertToResolverResult(templateContentSchema.safeParse(content), {
    name: 'Enter a name',
    fields: 'Add at least one field',
  });
