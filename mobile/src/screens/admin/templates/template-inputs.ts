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
import type { Resolver } from 'react-hook-form';
import { convertToResolverResult } from '../../../forms/resolvers';

interface FieldInputs extends Pick<FieldDefinition, 'key' | 'label' | 'type' | 'required'> {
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
