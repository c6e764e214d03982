import { z } from 'zod';
import { hasUniqueItems } from './collections';
import { MAX_FIELD_ITEM_COUNT, MAX_FIELD_OPTION_COUNT, MAX_TEMPLATE_FIELD_COUNT } from './limits';
import { createRangeSchema, idSchema, nameSchema } from './primitives';

export const FIELD_TYPES = ['text', 'number', 'checkbox', 'select', 'image', 'file', 'signature'] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

const DEFAULT_MAX_ITEMS = 10;

const fieldOptionsSchema = z
  .array(nameSchema)
  .max(MAX_FIELD_OPTION_COUNT, `must have at most ${MAX_FIELD_OPTION_COUNT} items`)
  .refine(hasUniqueItems, 'must not have duplicates');

export const fieldDefinitionSchema = z
  .object({
    // Parsers drop a __proto__ member, so the field's value would be lost.
    key: nameSchema.refine((key) => key !== '__proto__', 'must not be __proto__'),
    label: nameSchema,
    type: z.enum(FIELD_TYPES),
    required: z.boolean().default(false),
    /** The choices of a select field. */
    options: fieldOptionsSchema.optional(),
    /** The limit of an image or file field. Defaults to DEFAULT_MAX_ITEMS. */
    maxItems: createRangeSchema(1, MAX_FIELD_ITEM_COUNT).int().optional(),
  })
  .refine((field) => field.type !== 'select' || Boolean(field.options?.length), {
    path: ['options'],
    error: 'must have at least 1 item when type is select',
  });
export type FieldDefinition = z.infer<typeof fieldDefinitionSchema>;

export const templateContentSchema = z.object({
  name: nameSchema,
  fields: z
    .array(fieldDefinitionSchema)
    .min(1, 'must have at least 1 item')
    .max(MAX_TEMPLATE_FIELD_COUNT, `must have at most ${MAX_TEMPLATE_FIELD_COUNT} items`)
    .refine((fields) => hasUniqueItems(fields.map((field) => field.key)), 'must have unique keys'),
});
export type TemplateContent = z.infer<typeof templateContentSchema>;

export const formTemplateSchema = templateContentSchema.extend({
  id: idSchema,
  companyId: idSchema,
  /** Each edit creates an immutable version, so a task keeps the fields that it was given. */
  versionId: idSchema,
});
export type FormTemplate = z.infer<typeof formTemplateSchema>;

export const templateRequestSchema = templateContentSchema.extend({ clientId: idSchema.optional() });

export const templateUpdateRequestSchema = templateRequestSchema.extend({
  /** The version that was edited. Without it, the request replaces whichever version is current. */
  versionId: idSchema.optional(),
});
export type TemplateUpdateRequest = z.infer<typeof templateUpdateRequestSchema>;

export const templateResponseSchema = z.object({ template: formTemplateSchema });
export type TemplateResponse = z.infer<typeof templateResponseSchema>;

export const templateListResponseSchema = z.object({ templates: z.array(formTemplateSchema) });
export type TemplateListResponse = z.infer<typeof templateListResponseSchema>;

export function getMaxItems(field: FieldDefinition): number {
  return field.maxItems ?? DEFAULT_MAX_ITEMS;
}

/** The value of such a field is a list of media ids. */
export function isMediaFieldType(type: FieldType): boolean {
  return type === 'image' || type === 'file';
}
