import { z } from 'zod';
import { MAX_FIELD_ITEM_COUNT, MAX_FIELD_OPTION_COUNT, MAX_TEMPLATE_FIELD_COUNT } from './limits';
import { createRangeSchema, idSchema, nameSchema } from './primitives';

export const FIELD_TYPES = ['text', 'number', 'checkbox', 'select', 'image', 'file'] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

export const fieldDefinitionSchema = z.object({
  key: nameSchema,
  label: nameSchema,
  type: z.enum(FIELD_TYPES),
  required: z.boolean().default(false),
  options: z.array(nameSchema).max(MAX_FIELD_OPTION_COUNT).optional(),
  maxItems: createRangeSchema(1, MAX_FIELD_ITEM_COUNT).int().optional(),
});
export type FieldDefinition = z.infer<typeof fieldDefinitionSchema>;

export const formTemplateSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  /** Each edit creates an immutable version, so a task keeps the fields that it was given. */
  versionId: idSchema,
  name: nameSchema,
  fields: z.array(fieldDefinitionSchema).max(MAX_TEMPLATE_FIELD_COUNT),
});
export type FormTemplate = z.infer<typeof formTemplateSchema>;
