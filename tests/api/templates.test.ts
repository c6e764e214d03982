import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { buildErrorResponse, requireSuccess } from '../support/api-client';
import { test } from '../support/api-test';
import { createTestCompany } from '../support/test-company';
import {
  createTestTaskWithForm,
  createTestTemplate,
  fetchTemplates,
  postTemplate,
  putTemplate,
  SERVICE_REPORT_FIELDS,
} from '../support/test-forms';
import { buildTaskRequest, createTestTask, fetchTaskDetail } from '../support/test-tasks';

const NOTES_FIELD = { key: 'notes', label: 'Notes', type: 'text', required: false };

describe('creating', () => {
  test('stores the fields in their order', async ({ team }) => {
    await createTestTemplate(team.admin);
    expect(await fetchTemplates(team.dispatcher)).toMatchObject([
      { name: 'Service report', fields: SERVICE_REPORT_FIELDS },
    ]);
  });

  test('creates one template when clientId is repeated', async ({ team }) => {
    const clientId = randomUUID();
    await Promise.all([postTemplate(team.admin, { clientId }), postTemplate(team.admin, { clientId })]);
    expect(await fetchTemplates(team.admin)).toHaveLength(1);
  });

  test('returns 403 to a dispatcher who is not an admin', async ({ team }) => {
    expect(await postTemplate(team.dispatcher)).toMatchObject(buildErrorResponse(403, 'role_forbidden'));
  });

  test('returns 400 with the path of an invalid field', async ({ team }) => {
    const response = await postTemplate(team.admin, { fields: [{ ...NOTES_FIELD, type: 'select' }] });
    expect(response).toMatchObject({
      status: 400,
      body: { error: { message: 'fields.0.options must have at least 1 item when type is select' } },
    });
  });
});

describe('listing', () => {
  test('sorts by name, ignoring case', async ({ team }) => {
    for (const name of ['Survey', 'delivery', 'Audit']) await createTestTemplate(team.admin, { name });
    expect((await fetchTemplates(team.admin)).map(({ name }) => name)).toEqual([
      'Audit',
      'delivery',
      'Survey',
    ]);
  });

  test("omits other companies' templates", async ({ server, team }) => {
    await createTestTemplate((await createTestCompany(server)).admin);
    expect(await fetchTemplates(team.admin)).toEqual([]);
  });
});

describe('editing', () => {
  test('replaces the listed version', async ({ team }) => {
    const template = await createTestTemplate(team.admin);
    await putTemplate(team.admin, template, { name: 'Visit notes', fields: [NOTES_FIELD] });
    expect(await fetchTemplates(team.admin)).toMatchObject([
      { id: template.id, name: 'Visit notes', fields: [NOTES_FIELD] },
    ]);
  });

  test('returns 409 when versionId is stale', async ({ team }) => {
    const template = await createTestTemplate(team.admin);
    await requireSuccess(putTemplate(team.admin, template, { name: 'Visit notes' }));
    expect(await putTemplate(team.admin, template, { versionId: template.versionId })).toMatchObject(
      buildErrorResponse(409, 'version_conflict'),
    );
  });

  test('accepts one of several concurrent edits of a version', async ({ team }) => {
    const template = await createTestTemplate(team.admin);
    const responses = await Promise.all(
      Array.from({ length: 4 }, () => putTemplate(team.admin, template, { versionId: template.versionId })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  });

  test('leaves an existing task its version', async ({ team }) => {
    const { task, template } = await createTestTaskWithForm(team);
    await requireSuccess(putTemplate(team.admin, template, { fields: [NOTES_FIELD] }));
    expect((await fetchTaskDetail(team.employee, task)).template).toEqual(template);
  });

  test('gives a later task the new version', async ({ team }) => {
    const template = await createTestTemplate(team.admin);
    await putTemplate(team.admin, template, { fields: [NOTES_FIELD] });
    const task = await createTestTask(team, { templateId: template.id });
    expect((await fetchTaskDetail(team.employee, task)).template.fields).toEqual([NOTES_FIELD]);
  });
});

describe('archiving', () => {
  async function createArchivedTemplate(admin) {
    const template = await createTestTemplate(admin);
    await requireSuccess(admin.api.delete(`/templates/${template.id}`));
    return template;
  }

  test('removes the template from the list', async ({ team }) => {
    await createArchivedTemplate(team.admin);
    expect(await fetchTemplates(team.admin)).toEqual([]);
  });

  test('can be repeated', async ({ team }) => {
    const template = await createArchivedTemplate(team.admin);
    expect(await team.admin.api.delete(`/templates/${template.id}`)).toMatchObject({
      status: 200,
      body: { template },
    });
  });

  test('leaves an existing task its form', async ({ team }) => {
    const { task, template } = await createTestTaskWithForm(team);
    await requireSuccess(team.admin.api.delete(`/templates/${template.id}`));
    expect((await fetchTaskDetail(team.employee, task)).template).toEqual(template);
  });

  test('makes the template unavailable to new tasks', async ({ team }) => {
    const template = await createArchivedTemplate(team.admin);
    const response = await team.admin.api.post('/tasks', buildTaskRequest({ templateId: template.id }));
    expect(response).toMatchObject(buildErrorResponse(404, 'not_found'));
  });

  test('prevents further edits', async ({ team }) => {
    const template = await createArchivedTemplate(team.admin);
    expect(await putTemplate(team.admin, template)).toMatchObject(buildErrorResponse(404, 'not_found'));
  });
});
