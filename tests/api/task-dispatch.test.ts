import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { buildErrorResponse } from '../support/api-client';
import { test } from '../support/api-test';
import { createTestCompany, createTestUser } from '../support/test-company';
import {
  buildTaskRequest,
  createTestTask,
  fetchTaskDetail,
  patchTask,
  postReplacement,
} from '../support/test-tasks';

const INVALID_TRANSITION_RESPONSE = buildErrorResponse(422, 'transition_invalid');
const INVALID_INPUT_RESPONSE = buildErrorResponse(400, 'validation_failed');

const postTask = (user, fields) => user.api.post('/tasks', buildTaskRequest(fields));

describe('creating a task', () => {
  test('starts as draft without an assignee', async ({ team }) => {
    expect((await postTask(team.dispatcher)).body.task.status).toBe('draft');
  });

  test('starts as assigned with an assignee', async ({ team }) => {
    const { body } = await postTask(team.dispatcher, { assigneeId: team.employee.id });
    expect(body.task.status).toBe('assigned');
  });

  test('defaults checkInRadiusM to 150', async ({ team }) => {
    expect((await postTask(team.dispatcher)).body.task.checkInRadiusM).toBe(150);
  });

  test('stores the task that it returns', async ({ team }) => {
    const { body } = await postTask(team.dispatcher, {
      title: `Café "O'Neil" \\ 修理 🔧`,
      reference: 'PO-7',
    });
    expect((await fetchTaskDetail(team.dispatcher, body.task)).task).toEqual(body.task);
  });

  test('converts a window with an offset to UTC', async ({ team }) => {
    const { body } = await postTask(team.dispatcher, {
      windowStart: '2030-03-01T09:00:00+05:30',
      windowEnd: '2030-03-01T10:00:00+05:30',
    });
    expect(body.task.windowStart).toBe('2030-03-01T03:30:00.000Z');
  });

  test('gives concurrent tasks consecutive numbers', async ({ team }) => {
    const responses = await Promise.all([1, 2, 3, 4].map(() => postTask(team.dispatcher)));
    expect(responses.map(({ body }) => body.task.number).sort()).toEqual([1001, 1002, 1003, 1004]);
  });

  test('stores one task for a repeated clientId', async ({ team }) => {
    const request = buildTaskRequest();
    await Promise.all([1, 2, 3].map(() => team.dispatcher.api.post('/tasks', request)));
    expect((await team.dispatcher.api.get('/tasks')).body.tasks).toHaveLength(1);
  });

  test('returns 403 to an employee', async ({ team }) => {
    expect(await postTask(team.employee)).toMatchObject(buildErrorResponse(403, 'role_forbidden'));
  });

  test.for([
    ['title', 'is blank', '  '],
    ['title', 'has 201 characters', 'x'.repeat(201)],
    ['comments', 'contains NUL', 'a\0b'],
    ['lat', 'is out of range', 91],
    ['priority', 'is unknown', 'critical'],
    ['windowEnd', 'precedes windowStart', '2020-01-01T00:00:00Z'],
  ])('names %s when it %s', async ([path, , value], { team }) => {
    const { body } = await postTask(team.dispatcher, { [path]: value });
    expect(body.error).toMatchObject({ code: 'validation_failed', details: { issues: [{ path }] } });
  });

  test('states the range and the received value of an invalid number', async ({ team }) => {
    const { body } = await postTask(team.dispatcher, { checkInRadiusM: 0 });
    expect(body.error.message).toBe('checkInRadiusM must be between 25 and 5000, received 0');
  });

  test.for([{ role: 'dispatcher' }, { active: false }])(
    'refuses an assignee with %j',
    async (fields, { server, team }) => {
      const user = await createTestUser(server, team.company, fields);
      expect(await postTask(team.dispatcher, { assigneeId: user.id })).toMatchObject(INVALID_INPUT_RESPONSE);
    },
  );

  test('returns 404 for an unknown siteId', async ({ team }) => {
    const response = await postTask(team.dispatcher, { siteId: randomUUID() });
    expect(response).toMatchObject(buildErrorResponse(404, 'not_found'));
  });

  test('returns 404 for an assignee of another company', async ({ server, team }) => {
    const otherTeam = await createTestCompany(server);
    const response = await postTask(team.dispatcher, { assigneeId: otherTeam.employee.id });
    expect(response).toMatchObject(buildErrorResponse(404, 'not_found'));
  });
});

describe('editing a task', () => {
  test('keeps the fields that the request omits', async ({ team }) => {
    const fields = { priority: 'urgent', comments: 'Ring twice', checkInRadiusM: 300 };
    const task = await createTestTask(team, fields);
    const { body } = await patchTask(team.dispatcher, task, { title: 'Replace door seal' });
    expect(body.task).toMatchObject({ ...fields, title: 'Replace door seal' });
  });

  test('records the previous and the new value in history', async ({ team }) => {
    const task = await createTestTask(team);
    await patchTask(team.dispatcher, task, { priority: 'high' });
    const { events } = await fetchTaskDetail(team.dispatcher, task);
    expect(events.at(-1)).toMatchObject({
      type: 'edit',
      details: { changes: [{ field: 'priority', from: 'normal', to: 'high' }] },
    });
  });

  test('keeps the version when nothing changes', async ({ team }) => {
    const task = await createTestTask(team);
    const { body } = await patchTask(team.dispatcher, task, { title: task.title });
    expect(body.task.version).toBe(task.version);
  });

  test('returns 409 with the current version to the second of two dispatchers', async ({ team }) => {
    const task = await createTestTask(team);
    await patchTask(team.admin, task, { priority: 'high' });
    const { body } = await patchTask(team.dispatcher, task, { priority: 'low' });
    expect(body.error).toMatchObject({
      code: 'version_conflict',
      details: { currentVersion: task.version + 1 },
    });
  });

  test('refuses a windowStart at the stored windowEnd', async ({ team }) => {
    const task = await createTestTask(team);
    const response = await patchTask(team.dispatcher, task, { windowStart: task.windowEnd });
    expect(response).toMatchObject(INVALID_INPUT_RESPONSE);
  });

  test.for(['completed', 'cancelled'])('returns 422 in status %s', async (status, { team }) => {
    const task = await createTestTask(team, { status });
    const response = await patchTask(team.dispatcher, task, { priority: 'high' });
    expect(response).toMatchObject(INVALID_TRANSITION_RESPONSE);
  });
});

describe('changing the assignee', () => {
  test.for(['draft', 'assigned', 'declined'])('assigns a task in status %s', async (status, { team }) => {
    const task = await createTestTask(team, { status });
    const assigneeId = team.otherEmployee.id;
    const { body } = await patchTask(team.dispatcher, task, { assigneeId });
    expect(body.task).toMatchObject({ status: 'assigned', assigneeId, declineReason: null });
  });

  test('keeps the decline reason in history', async ({ team }) => {
    const task = await createTestTask(team, { status: 'declined' });
    await patchTask(team.dispatcher, task, { assigneeId: team.otherEmployee.id });
    const { events } = await fetchTaskDetail(team.dispatcher, task);
    expect(events.map((event) => event.text)).toContain(task.declineReason);
  });

  test.for(['accepted', 'in_progress'])('returns 422 in status %s', async (status, { team }) => {
    const task = await createTestTask(team, { status });
    const response = await patchTask(team.dispatcher, task, { assigneeId: team.otherEmployee.id });
    expect(response).toMatchObject(INVALID_TRANSITION_RESPONSE);
  });

  test('does not return an assigned task to draft', async ({ team }) => {
    const task = await createTestTask(team);
    const response = await patchTask(team.dispatcher, task, { assigneeId: null });
    expect(response).toMatchObject(INVALID_TRANSITION_RESPONSE);
  });
});

describe('replacing a task', () => {
  test('creates a linked copy for the new assignee', async ({ team }) => {
    const task = await createTestTask(team, { status: 'in_progress', comments: 'Ring twice' });
    const { body } = await postReplacement(team.dispatcher, task, { assigneeId: team.otherEmployee.id });
    expect(body.task).toMatchObject({
      replacesTaskId: task.id,
      number: task.number + 1,
      status: 'assigned',
      assigneeId: team.otherEmployee.id,
      comments: 'Ring twice',
      checkInState: null,
    });
  });

  test('cancels the original and links it to the replacement', async ({ team }) => {
    const task = await createTestTask(team, { status: 'accepted' });
    const { body } = await postReplacement(team.dispatcher, task);
    const detail = await fetchTaskDetail(team.dispatcher, task);
    expect(detail.task).toMatchObject({ status: 'cancelled', replacedByTaskId: body.task.id });
  });

  test('keeps the original when the replacement is invalid', async ({ team }) => {
    const task = await createTestTask(team, { status: 'accepted' });
    await postReplacement(team.dispatcher, task, { assigneeId: team.admin.id });
    expect((await fetchTaskDetail(team.dispatcher, task)).task).toEqual(task);
  });

  test.for(['completed', 'cancelled'])('returns 422 in status %s', async (status, { team }) => {
    const task = await createTestTask(team, { status });
    expect(await postReplacement(team.dispatcher, task)).toMatchObject(INVALID_TRANSITION_RESPONSE);
  });
});
