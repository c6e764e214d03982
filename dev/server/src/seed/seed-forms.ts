import { randomUUID } from 'node:crypto';
import type { UserContext } from '@waypost/backend/context';
import type { CompanyScope } from '@waypost/backend/database/database';
import { addFormResponse } from '@waypost/backend/modules/forms/form-responses.service';
import { listCurrentTemplates, listTemplateVersions } from '@waypost/backend/modules/forms/templates.queries';
import { createTemplate } from '@waypost/backend/modules/forms/templates.service';
import type { FormValue, FormValues } from '@waypost/domain/form-response';
import { getMaxItems, type FieldDefinition } from '@waypost/domain/form-template';
import { extendStroke, startStroke } from '@waypost/domain/signature';
import type { Task } from '@waypost/domain/task';
import { seedPhotos } from './seed-photos';
import { PHOTO_NAMES } from './site-photos';

const FIELDS_BY_TEMPLATE_NAME = {
  'Service report': [
    {
      key: 'work',
      label: 'Work done',
      type: 'select',
      required: true,
      options: ['Part replaced', 'Repaired', 'Cleaned', 'Inspected only'],
    },
    { key: 'temperature', label: 'Temperature after repair, °F', type: 'number', required: true },
    { key: 'photos', label: 'Photos of the unit', type: 'image', required: true },
    { key: 'clean', label: 'Area left clean', type: 'checkbox', required: false },
    { key: 'invoice', label: 'Parts invoice', type: 'file', required: false, maxItems: 3 },
    { key: 'notes', label: 'Notes', type: 'text', required: false },
    { key: 'signature', label: 'Client signature', type: 'signature', required: false },
  ],
  'Proof of delivery': [
    { key: 'photos', label: 'Photo of the delivery', type: 'image', required: true, maxItems: 3 },
    { key: 'signature', label: 'Recipient signature', type: 'signature', required: true },
    { key: 'notes', label: 'Notes', type: 'text', required: false },
  ],
  'Boiler inspection': [
    { key: 'pressure', label: 'System pressure, psi', type: 'number', required: true },
    { key: 'valve', label: 'Safety valve tested', type: 'checkbox', required: true },
    { key: 'flue', label: 'Flue is clear', type: 'checkbox', required: false },
    {
      key: 'condition',
      label: 'Overall condition',
      type: 'select',
      required: true,
      options: ['Good', 'Needs a follow-up', 'Unsafe, shut down'],
    },
    { key: 'certificate', label: 'Test certificate', type: 'file', required: false, maxItems: 1 },
  ],
} satisfies Record<string, FieldDefinition[]>;

export type SeedTemplateName = keyof typeof FIELDS_BY_TEMPLATE_NAME;

export async function seedTemplates(scope: CompanyScope): Promise<void> {
  for (const [name, fields] of Object.entries(FIELDS_BY_TEMPLATE_NAME))
    await createTemplate(scope, { name, fields });
}

/** Returns null when someone has since renamed or archived the template. */
export async function findTemplateId(
  scope: CompanyScope,
  templateName: SeedTemplateName | undefined,
): Promise<string | null> {
  if (!templateName) return null;
  const templates = await listCurrentTemplates(scope);
  return templates.find(({ name }) => name === templateName)?.id ?? null;
}

/** Slanted loops that shrink from left to right, and an underline. */
function drawSignature(): string {
  const points = Array.from({ length: 240 }, (_, index) => {
    const angle = index * 0.2;
    const height = 22 + 95 * Math.exp(-angle / 9) + 14 * Math.sin(angle * 0.37);
    const rise = height * (1 - Math.cos(angle)) * 0.8;
    return { x: 70 + angle * 9 + 20 * Math.sin(angle) + rise * 0.3, y: 245 - rise - angle * 0.6 };
  });
  const loops = points.reduce(extendStroke, startStroke('', { x: 60, y: 248 }));
  return extendStroke(startStroke(loops, { x: 150, y: 292 }), { x: 520, y: 248 });
}

async function createAnswer(context: UserContext, field: FieldDefinition): Promise<FormValue> {
  switch (field.type) {
    case 'text':
      return 'Ran the unit for 15 minutes with the client present.';
    case 'number':
      return 37.5;
    case 'checkbox':
      return true;
    case 'select':
      return field.options?.[0] ?? '';
    case 'signature':
      return drawSignature();
    case 'image':
    case 'file':
      return field.required ? seedPhotos(context, PHOTO_NAMES.slice(0, Math.min(2, getMaxItems(field)))) : [];
  }
}

/** Fills in the task's form, if it has one, as the context's user. */
export async function seedFormResponse(context: UserContext, task: Task): Promise<void> {
  if (task.templateVersionId === null) return;
  const [template] = await listTemplateVersions(context, [task.templateVersionId]);
  const values: FormValues = {};
  for (const field of template?.fields ?? []) values[field.key] = await createAnswer(context, field);
  await addFormResponse(context, task.id, { clientId: randomUUID(), values });
}
