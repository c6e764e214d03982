import { z } from 'zod';
import type { FieldDefinition } from './form-template';
import { MAX_FIELD_ITEM_COUNT } from './limits';
import { idSchema, longTextSchema, nameSchema, timestampSchema } from './primitives';

const formValueSchema = z.union([
  longTextSchema,
  z.number(),
  z.boolean(),
  z.array(idSchema).max(MAX_FIELD_ITEM_COUNT),
]);
export type FormValue = z.infer<typeof formValueSchema>;

export const formValuesSchema = z.record(nameSchema, formValueSchema);
export type FormValues = z.infer<typeof formValuesSchema>;

export const formResponseSchema = z.object({
  id: idSchema,
  taskId: idSchema,
  userId: idSchema,
  templateVersionId: idSchema,
  values: formValuesSchema,
  submittedAt: timestampSchema,
});
export type FormResponse = z.infer<typeof formResponseSchema>;

export const formResponseRequestSchema = z.object({
  clientId: idSchema,
  values: formValuesSchema,
  /** The template version that the employee filled in. Defaults to the task's. */
  templateVersionId: idSchema.optional(),
  at: timestampSchema.optional(),
});
export type FormResponseRequest = z.infer<typeof formResponseRequestSchema>;

/** 0 is a value, blank text is not, and a checkbox must be ticked. */
export function isValueFilled(value: FormValue | undefined): boolean {
  if (typeof value === 'string') return value.trim() !== '';
  if (Array.isArray(value)) return value.length > 0;
  return typeof value === 'number' || value === true;
}

export function listMissingFields(fields: FieldDefinition[], values: FormValues): FieldDefinition[] {
  return fields.filter((field) => field.required && !isValueFilled(values[field.key]));
}

export function listFormMediaIds(values: FormValues): string[] {
  return Object.values(values).flatMap((value) => (Array.isArray(value) ? value : []));
}
