import { z } from 'zod';
import type { ValidationIssue } from './errors';
import { getMaxItems, type FieldDefinition } from './form-template';
import { MAX_FIELD_ITEM_COUNT } from './limits';
import { createTextSchema, idSchema, longTextSchema, nameSchema, timestampSchema } from './primitives';
import { isSignaturePath, MAX_SIGNATURE_LENGTH } from './signature';

const formValueSchema = z.union([
  createTextSchema(MAX_SIGNATURE_LENGTH),
  z.number(),
  z.boolean(),
  z.array(idSchema).max(MAX_FIELD_ITEM_COUNT),
]);
export type FormValue = z.infer<typeof formValueSchema>;

/** Checks only the shape. listFormValueIssues checks the values against a template. */
const formValuesSchema = z.record(nameSchema, formValueSchema);
export type FormValues = z.infer<typeof formValuesSchema>;

export const formResponseSchema = z.object({
  id: idSchema,
  taskId: idSchema,
  userId: idSchema,
  /** The author's displayName at the time of the response. */
  userName: z.string(),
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

export const formResponseResultSchema = z.object({ formResponse: formResponseSchema });
export type FormResponseResult = z.infer<typeof formResponseResultSchema>;

/** Ignores inherited members, because a field's key can be "constructor". */
export function getFormValue(values: FormValues, key: string): FormValue | undefined {
  return Object.hasOwn(values, key) ? values[key] : undefined;
}

/** 0 is a value, blank text is not, and a checkbox must be ticked. */
export function isValueFilled(value: FormValue | undefined): boolean {
  if (typeof value === 'string') return value.trim() !== '';
  if (Array.isArray(value)) return value.length > 0;
  return typeof value === 'number' || value === true;
}

export function listMissingFields(fields: FieldDefinition[], values: FormValues): FieldDefinition[] {
  return fields.filter((field) => field.required && !isValueFilled(getFormValue(values, field.key)));
}

export function listFormMediaIds(values: FormValues): string[] {
  return Object.values(values).flatMap((value) => (Array.isArray(value) ? value : []));
}

function createFieldValueSchema(field: FieldDefinition): z.ZodType<FormValue> {
  switch (field.type) {
    case 'text':
      return longTextSchema;
    case 'number':
      return z.number('must be a number');
    case 'checkbox':
      return z.boolean('must be a boolean');
    case 'select':
      return z.literal(['', ...(field.options ?? [])], "must be one of the field's options");
    case 'signature':
      return z
        .string('must be a string')
        .refine(isSignaturePath, 'must be SVG path data of M and L commands');
    case 'image':
    case 'file':
      return z
        .array(idSchema, 'must be an array of media ids')
        .max(getMaxItems(field), `must have at most ${getMaxItems(field)} items`);
  }
}

/** Lists the values that do not fit their field. A partial response has no issues: see listMissingFields. */
export function listFormValueIssues(fields: FieldDefinition[], values: FormValues): ValidationIssue[] {
  return Object.entries(values).flatMap(([key, value]) => {
    const field = fields.find((candidate) => candidate.key === key);
    if (!field) return { path: key, message: 'is not a field of the template' };
    const issue = createFieldValueSchema(field).safeParse(value).error?.issues[0];
    return issue ? { path: key, message: issue.message } : [];
  });
}

/** The response that completion is validated against. `responses` belong to one task, oldest first. */
export function findLatestResponse<Response extends Pick<FormResponse, 'userId' | 'templateVersionId'>>(
  responses: readonly Response[],
  userId: string,
  templateVersionId: string,
): Response | undefined {
  return responses.findLast(
    (response) => response.userId === userId && response.templateVersionId === templateVersionId,
  );
}
