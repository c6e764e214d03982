import { randomUUID } from 'node:crypto';
import { TASK_STATUSES } from '@waypost/domain/task-status';
import { addMilliseconds, HOUR_MS } from '@waypost/domain/time';
import { describe, expect } from 'vitest';
import { buildErrorResponse } from '../support/api-client';
import { test } from '../support/api-test';
import { createTestTask, fetchTaskDetail, patchTask, postStatus } from '../support/test-tasks';

const ALLOWED_REQUESTS = [
  'employee: assigned → accepted',
  'employee: assigned → declined',
  'employee: in_progress → completed',
  'dispatcher: declined → assigned',
  'dispatcher: draft → cancelled',
  'dispatcher: assigned → cancelled',
  'dispatcher: accepted → cancelled',
  'dispatcher: declined → cancelled',
  'dispatcher: in_progress → cancelled',
];

function getExpectedResponse(role, from, to) {
  if (ALLOWED_REQUESTS.includes(`${role}: ${from} → ${to}`))
    return { status: 200, body: { task: { status: to } } };
  // A draft has no assignee, so no employee can see it.
  if (role === 'employee' && from === 'draft') return buildErrorResponse(404, 'not_found');
  return buildErrorResponse(422, 'transition_invalid');
}

describe.for(['employee', 'dispatcher'])('status request by %s', (role) => {
  const cases = TASK_STATUSES.flatMap((from) =>
    TASK_STATUSES.map((to) => ({ from, to, expected: getExpectedResponse(role, from, to) })),
  );

  test.for(cases)('returns $expected.status from $from to $to', async ({ from, to, expected }, { team }) => {
    const task = await createTestTask(team, { status: from });
    expect(await postStatus(team[role], task, to, { text: 'Reason' })).toMatchObject(expected);
  });
});

describe('declining', () => {
  test.for([undefined, '', '   '])('returns 400 when the reason is %j', async (text, { team }) => {
    const task = await createTestTask(team);
    expect(await postStatus(team.employee, task, 'declined', { text })).toMatchObject(
      buildErrorResponse(400, 'validation_failed'),
    );
  });

  test('stores the reason', async ({ team }) => {
    const task = await createTestTask(team);
    const { body } = await postStatus(team.employee, task, 'declined', { text: 'Too far' });
    expect(body.task.declineReason).toBe('Too far');
  });
});

describe('version', () => {
  test('rises by 1 with a status change', async ({ team }) => {
    const task = await createTestTask(team);
    const { body } = await postStatus(team.employee, task, 'accepted');
    expect(body.task.version).toBe(task.version + 1);
  });

  test('returns 409 when version is stale', async ({ team }) => {
    const task = await createTestTask(team);
    await patchTask(team.dispatcher, task, { title: 'Replace door seal' });
    expect(await postStatus(team.employee, task, 'accepted')).toMatchObject(
      buildErrorResponse(409, 'version_conflict'),
    );
  });

  test('returns 409 to a former assignee who sends the current version', async ({ team }) => {
    const task = await createTestTask(team);
    const { body } = await patchTask(team.dispatcher, task, { assigneeId: team.otherEmployee.id });
    expect(await postStatus(team.employee, body.task, 'accepted')).toMatchObject(
      buildErrorResponse(409, 'version_conflict'),
    );
  });

  test('accepts exactly one of two concurrent changes', async ({ team }) => {
    const task = await createTestTask(team);
    const responses = await Promise.all([
      postStatus(team.employee, task, 'accepted'),
      postStatus(team.dispatcher, task, 'cancelled'),
    ]);
    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });
});

describe('idempotency', () => {
  test('returns the first response for a repeated clientId', async ({ team }) => {
    const task = await createTestTask(team);
    const clientId = randomUUID();
    const firstResponse = await postStatus(team.employee, task, 'accepted', { clientId });
    const secondResponse = await postStatus(team.employee, task, 'accepted', { clientId });
    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  test('stores one event for concurrent duplicates', async ({ team }) => {
    const task = await createTestTask(team);
    const clientId = randomUUID();
    await Promise.all(
      Array.from({ length: 8 }, () => postStatus(team.employee, task, 'accepted', { clientId })),
    );
    const { events } = await fetchTaskDetail(team.dispatcher, task);
    expect(events.map((event) => event.toStatus)).toEqual(['assigned', 'accepted']);
  });

  test('accepts the clientId of a refused write again', async ({ team }) => {
    const task = await createTestTask(team);
    const clientId = randomUUID();
    await postStatus(team.employee, task, 'completed', { clientId });
    expect((await postStatus(team.employee, task, 'accepted', { clientId })).status).toBe(200);
  });
});

describe('action time', () => {
  test('keeps the time of an action that is sent late', async ({ server, team }) => {
    const task = await createTestTask(team);
    const at = addMilliseconds(task.createdAt, HOUR_MS);
    server.clock.advanceTime(3 * HOUR_MS);
    const { body } = await postStatus(team.employee, task, 'accepted', { at });
    expect(body.event).toMatchObject({ at, receivedAt: server.clock.getNow().toISOString() });
  });

  test('clamps a future time to the time received', async ({ team }) => {
    const task = await createTestTask(team);
    const { body } = await postStatus(team.employee, task, 'accepted', {
      at: addMilliseconds(new Date(), HOUR_MS),
    });
    expect(body.event.at).toBe(body.event.receivedAt);
  });

  test("clamps an early time to the employee's previous status change", async ({ team }) => {
    const task = await createTestTask(team, { status: 'in_progress' });
    const { body } = await postStatus(team.employee, task, 'completed', { at: '2020-01-01T00:00:00Z' });
    expect(body.event.at).toBe(task.checkedInAt);
  });
});
