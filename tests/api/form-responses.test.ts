import { randomUUID } from 'node:crypto';
import { addMilliseconds, HOUR_MS } from '@waypost/domain/time';
import { describe, expect } from 'vitest';
import { buildErrorResponse, requireSuccess } from '../support/api-client';
import { test } from '../support/api-test';
import { createTestCompany } from '../support/test-company';
import {
  createTestTaskWithForm,
  createTestTemplate,
  fetchFormValues,
  putFormResponse,
  putTemplate,
  TEST_SIGNATURE,
} from '../support/test-forms';
import { uploadTestFile, uploadTestPhoto } from '../support/test-media';
import { createTestTask, fetchTaskDetail, patchTask, postCheckIn, postStatus } from '../support/test-tasks';

const READING_FIELD = { key: 'reading', label: 'Meter reading', type: 'number', required: true };
const PHOTOS_FIELD = { key: 'photos', label: 'Photos', type: 'image', required: true };

describe('storing', () => {
  test('shows the dispatcher a value of every field type', async ({ team }) => {
    const { task } = await createTestTaskWithForm(team);
    const values = {
      work: 'Repaired',
      temperature: -3.5,
      photos: [(await uploadTestPhoto(team.employee)).id],
      clean: true,
      invoice: [(await uploadTestFile(team.employee)).id],
      notes: 'Replaced the fan motor.',
      signature: TEST_SIGNATURE,
    };
    await putFormResponse(team.employee, task, values);
    expect(await fetchFormValues(team, task)).toEqual([values]);
  });

  test('appends each response', async ({ team }) => {
    const { task } = await createTestTaskWithForm(team);
    await putFormResponse(team.employee, task, { notes: 'First' });
    await putFormResponse(team.employee, task, { notes: 'Second' });
    expect(await fetchFormValues(team, task)).toEqual([{ notes: 'First' }, { notes: 'Second' }]);
  });

  test('stores one response when clientId is repeated', async ({ team }) => {
    const { task } = await createTestTaskWithForm(team);
    const clientId = randomUUID();
    await putFormResponse(team.employee, task, { notes: 'First' }, { clientId });
    await putFormResponse(team.employee, task, { notes: 'Second' }, { clientId });
    expect(await fetchFormValues(team, task)).toEqual([{ notes: 'First' }]);
  });

  test("does not raise the task's version", async ({ team }) => {
    const { task } = await createTestTaskWithForm(team);
    await requireSuccess(putFormResponse(team.employee, task, { notes: 'Done' }));
    expect((await fetchTaskDetail(team.dispatcher, task)).task.version).toBe(task.version);
  });

  test('keeps the time at which the form was filled in offline', async ({ server, team }) => {
    const { task } = await createTestTaskWithForm(team);
    const at = addMilliseconds(server.clock.getNow(), HOUR_MS);
    server.clock.advanceTime(3 * HOUR_MS);
    const { body } = await putFormResponse(team.employee, task, { notes: 'Done' }, { at });
    expect(body.formResponse.submittedAt).toBe(at);
  });

  test('accepts a photo that an earlier response has too', async ({ team }) => {
    const { task } = await createTestTaskWithForm(team);
    const photos = [(await uploadTestPhoto(team.employee)).id];
    await putFormResponse(team.employee, task, { photos });
    expect(await putFormResponse(team.employee, task, { photos, clean: true })).toMatchObject({
      status: 200,
    });
  });

  test.for(['constructor', 'unit.serial', 'items[0]', 'toJSON'])(
    'keeps a value under the key %s',
    async (key, { team }) => {
      const { task } = await createTestTaskWithForm(team, { fields: [{ ...READING_FIELD, key }] });
      await putFormResponse(team.employee, task, { [key]: 7 });
      expect((await fetchFormValues(team, task)).map(Object.entries)).toEqual([[[key, 7]]]);
    },
  );
});

describe('refusing', () => {
  test('returns 400 with the key of a value that does not fit its field', async ({ team }) => {
    const { task } = await createTestTaskWithForm(team);
    expect(await putFormResponse(team.employee, task, { temperature: 'cold' })).toMatchObject({
      status: 400,
      body: { error: { message: 'values.temperature must be a number' } },
    });
  });

  test('returns 400 for a file in an image field', async ({ team }) => {
    const { task } = await createTestTaskWithForm(team);
    const file = await uploadTestFile(team.employee);
    expect(await putFormResponse(team.employee, task, { photos: [file.id] })).toMatchObject(
      buildErrorResponse(400, 'validation_failed'),
    );
  });

  test("returns 404 for another user's photo", async ({ team }) => {
    const { task } = await createTestTaskWithForm(team);
    const photo = await uploadTestPhoto(team.otherEmployee);
    expect(await putFormResponse(team.employee, task, { photos: [photo.id] })).toMatchObject(
      buildErrorResponse(404, 'not_found'),
    );
  });

  test('returns 400 for a task without a form', async ({ team }) => {
    const response = await putFormResponse(team.employee, await createTestTask(team), {});
    expect(response).toMatchObject(buildErrorResponse(400, 'validation_failed'));
  });

  test("returns 404 for another company's template version", async ({ server, team }) => {
    const { task } = await createTestTaskWithForm(team);
    const { versionId } = await createTestTemplate((await createTestCompany(server)).admin);
    const response = await putFormResponse(team.employee, task, {}, { templateVersionId: versionId });
    expect(response).toMatchObject(buildErrorResponse(404, 'not_found'));
  });

  test.for([
    ['otherEmployee', 404],
    ['dispatcher', 403],
  ])('answers the %s, who was never assigned, with %i', async ([role, status], { team }) => {
    const { task } = await createTestTaskWithForm(team);
    expect(await putFormResponse(team[role], task, { notes: 'Done' })).toMatchObject({ status });
  });
});

describe('answers filled in offline', () => {
  async function replaceTaskTemplate(team, task) {
    const otherTemplate = await createTestTemplate(team.admin, { fields: [READING_FIELD] });
    return patchTask(team.dispatcher, task, { templateId: otherTemplate.id });
  }

  test.for([
    [
      'the template was edited',
      (team, _task, template) => putTemplate(team.admin, template, { fields: [READING_FIELD] }),
    ],
    [
      'the template was archived',
      (team, _task, template) => team.admin.api.delete(`/templates/${template.id}`),
    ],
    ['the task got another template', replaceTaskTemplate],
    ['the task lost its template', (team, task) => patchTask(team.dispatcher, task, { templateId: null })],
    ['the task was cancelled', (team, task) => postStatus(team.dispatcher, task, 'cancelled')],
    [
      'the task was reassigned',
      (team, task) => patchTask(team.dispatcher, task, { assigneeId: team.otherEmployee.id }),
    ],
  ])('reach the dispatcher with their template version after %s', async ([, applyChange], { team }) => {
    const { task, template } = await createTestTaskWithForm(team, { status: 'assigned' });
    await requireSuccess(applyChange(team, task, template));

    const photo = await uploadTestPhoto(team.employee, { taskId: task.id });
    const values = { work: 'Repaired', photos: [photo.id] };
    await putFormResponse(team.employee, task, values, { templateVersionId: template.versionId });

    expect(await fetchTaskDetail(team.dispatcher, task)).toMatchObject({
      formResponses: [{ userName: 'Maya Okafor', templateVersionId: template.versionId, values }],
      templates: expect.arrayContaining([template]),
    });
  });
});

describe('completion', () => {
  test('returns 422 with the missing fields', async ({ team }) => {
    const { task } = await createTestTaskWithForm(team);
    await putFormResponse(team.employee, task, { temperature: 0 });
    expect(await postStatus(team.employee, task, 'completed')).toMatchObject({
      status: 422,
      body: {
        error: {
          code: 'form_incomplete',
          message: 'Required form fields have no value: work (Work done), photos (Photos of the unit)',
          details: { missingFieldKeys: ['work', 'photos'] },
        },
      },
    });
  });

  test('succeeds with three photos in a required image field', async ({ team }) => {
    const { task } = await createTestTaskWithForm(team, { fields: [PHOTOS_FIELD] });
    const photos = await Promise.all([1, 2, 3].map(() => uploadTestPhoto(team.employee)));
    await putFormResponse(team.employee, task, { photos: photos.map(({ id }) => id) });
    expect(await postStatus(team.employee, task, 'completed')).toMatchObject({
      body: { task: { status: 'completed' } },
    });
  });

  test('refers to the response that it validated', async ({ team }) => {
    const { task } = await createTestTaskWithForm(team, { fields: [READING_FIELD] });
    await putFormResponse(team.employee, task, { reading: 1 });
    const { formResponse } = await requireSuccess(putFormResponse(team.employee, task, { reading: 2 }));
    const { event } = await requireSuccess(postStatus(team.employee, task, 'completed'));
    expect(event.details.formResponseId).toBe(formResponse.id);
  });

  test('ignores a required field that the template gained later', async ({ team }) => {
    const { task, template } = await createTestTaskWithForm(team, { fields: [READING_FIELD] });
    await requireSuccess(putTemplate(team.admin, template, { fields: [READING_FIELD, PHOTOS_FIELD] }));
    await putFormResponse(team.employee, task, { reading: 1 });
    expect(await postStatus(team.employee, task, 'completed')).toMatchObject({ status: 200 });
  });

  test("does not count a former assignee's response", async ({ team }) => {
    let { task } = await createTestTaskWithForm(team, { fields: [READING_FIELD], status: 'assigned' });
    await requireSuccess(putFormResponse(team.employee, task, { reading: 1 }));
    ({ task } = await requireSuccess(
      patchTask(team.dispatcher, task, { assigneeId: team.otherEmployee.id }),
    ));
    ({ task } = await requireSuccess(postStatus(team.otherEmployee, task, 'accepted')));
    ({ task } = await requireSuccess(postCheckIn(team.otherEmployee, task)));
    expect(await postStatus(team.otherEmployee, task, 'completed')).toMatchObject(
      buildErrorResponse(422, 'form_incomplete'),
    );
  });

  test('leaves the task open to further responses', async ({ team }) => {
    const { task } = await createTestTaskWithForm(team, { fields: [READING_FIELD] });
    await putFormResponse(team.employee, task, { reading: 1 });
    await requireSuccess(postStatus(team.employee, task, 'completed'));
    expect(await putFormResponse(team.employee, task, { reading: 2 })).toMatchObject({ status: 200 });
  });
});
