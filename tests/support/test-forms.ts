import { randomUUID } from 'node:crypto';
import { requireSuccess } from './api-client';
import { createTestTask, fetchTaskDetail } from './test-tasks';

export const TEST_SIGNATURE = 'M80 240L140 90L170 230L230 110L260 235M290 200L360 170L420 215L520 150';

/** One field of each type. `work`, `temperature` and `photos` are required. */
export const SERVICE_REPORT_FIELDS = [
  {
    key: 'work',
    label: 'Work done',
    type: 'select',
    required: true,
    options: ['Inspected', 'Repaired', 'Part replaced'],
  },
  { key: 'temperature', label: 'Temperature after repair, °F', type: 'number', required: true },
  { key: 'photos', label: 'Photos of the unit', type: 'image', required: true },
  { key: 'clean', label: 'Area left clean', type: 'checkbox', required: false },
  { key: 'invoice', label: 'Parts invoice', type: 'file', required: false, maxItems: 2 },
  { key: 'notes', label: 'Notes', type: 'text', required: false },
  { key: 'signature', label: 'Client signature', type: 'signature', required: false },
];

export const LONG_TEXT_TEMPLATE = {
  name: 'Ежеквартальный акт технического обслуживания холодильных камер',
  fields: SERVICE_REPORT_FIELDS.map((field) => ({
    ...field,
    label: `${field.label}: состояние оборудования после завершения всех работ`,
  })),
};

export function postTemplate(admin, content = {}) {
  return admin.api.post('/templates', { name: 'Service report', fields: SERVICE_REPORT_FIELDS, ...content });
}

export function putTemplate(admin, { id, name, fields }, content = {}) {
  return admin.api.put(`/templates/${id}`, { name, fields, ...content });
}

export async function createTestTemplate(admin, content = {}) {
  const { template } = await requireSuccess(postTemplate(admin, content));
  return template;
}

export function putFormResponse(user, task, values, fields = {}) {
  return user.api.put(`/tasks/${task.id}/form-response`, { clientId: randomUUID(), values, ...fields });
}

/** Creates a template with `fields`, and a task in progress that uses it. */
export async function createTestTaskWithForm(team, { fields = SERVICE_REPORT_FIELDS, ...taskFields } = {}) {
  const template = await createTestTemplate(team.admin, { fields });
  const task = await createTestTask(team, { status: 'in_progress', templateId: template.id, ...taskFields });
  return { task, template };
}

export async function fetchFormValues(team, task) {
  const { formResponses } = await fetchTaskDetail(team.dispatcher, task);
  return formResponses.map((response) => response.values);
}

export async function fetchTemplates(user) {
  const { templates } = await requireSuccess(user.api.get('/templates'));
  return templates;
}
