import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { buildErrorResponse, requireSuccess } from '../support/api-client';
import { test } from '../support/api-test';
import { createTestCompany } from '../support/test-company';
import { createTestTask, fetchTaskDetail, patchTask, postComment } from '../support/test-tasks';

function postBulkAction({ dispatcher }, action, tasks, fields = {}) {
  return dispatcher.api.post(`/bulk-actions/${action}`, {
    clientId: randomUUID(),
    tasks: tasks.map(({ id, version }) => ({ id, version })),
    ...fields,
  });
}

function postAssignment(team, tasks, fields = {}) {
  return postBulkAction(team, 'assign', tasks, { assigneeId: team.otherEmployee.id, ...fields });
}

function postTransfer({ dispatcher, employee, otherEmployee }, fields = {}) {
  return dispatcher.api.post('/bulk-actions/transfer', {
    clientId: randomUUID(),
    previousAssigneeId: employee.id,
    assigneeId: otherEmployee.id,
    ...fields,
  });
}

async function createTasks(team, statuses) {
  const tasks = [];
  for (const status of statuses) tasks.push(await createTestTask(team, { status, title: status }));
  return tasks;
}

async function fetchTasks({ dispatcher }, query = {}) {
  const { tasks } = await requireSuccess(dispatcher.api.get(`/tasks?${new URLSearchParams(query)}`));
  return tasks;
}

describe('assign', () => {
  test('reassigns unaccepted tasks in place', async ({ team }) => {
    const tasks = await createTasks(team, ['draft', 'assigned', 'declined']);
    await postAssignment(team, tasks);
    expect(await fetchTasks(team)).toMatchObject(
      tasks.map(({ id }) => ({ id, status: 'assigned', assigneeId: team.otherEmployee.id })),
    );
  });

  test.for(['accepted', 'in_progress'])('replaces a task in status %s', async (status, { team }) => {
    const task = await createTestTask(team, { status });
    await postAssignment(team, [task]);
    expect(await fetchTasks(team)).toMatchObject([
      { id: task.id, status: 'cancelled' },
      { replacesTaskId: task.id, status: 'assigned', assigneeId: team.otherEmployee.id },
    ]);
  });

  test('counts applied and replaced tasks', async ({ team }) => {
    const { body } = await postAssignment(
      team,
      await createTasks(team, ['draft', 'accepted', 'in_progress']),
    );
    expect(body).toEqual({ appliedCount: 3, replacedCount: 2, skippedTasks: [] });
  });

  test('keeps a task that the assignee has already accepted', async ({ team }) => {
    const task = await createTestTask(team, { status: 'accepted' });
    await postAssignment(team, [task], { assigneeId: team.employee.id });
    expect(await fetchTasks(team)).toEqual([task]);
  });

  test('sends the assignee one push for all tasks', async ({ server, team }) => {
    await postAssignment(team, await createTasks(team, ['draft', 'draft', 'accepted']));
    await expect
      .poll(() => server.pushSender.pushes.filter((push) => push.userId === team.otherEmployee.id))
      .toMatchObject([{ title: expect.stringContaining('3') }]);
  });

  test('returns 400 when the assignee is not an employee', async ({ team }) => {
    const response = await postAssignment(team, await createTasks(team, ['draft']), {
      assigneeId: team.admin.id,
    });
    expect(response).toMatchObject(buildErrorResponse(400, 'validation_failed'));
  });
});

describe('selection', () => {
  test('reports closed and changed tasks', async ({ team }) => {
    const tasks = await createTasks(team, ['completed', 'assigned', 'draft']);
    await patchTask(team.admin, tasks[1], { priority: 'urgent' });
    expect((await postAssignment(team, tasks)).body).toMatchObject({
      appliedCount: 1,
      skippedTasks: [
        { id: tasks[0].id, reason: 'closed' },
        { id: tasks[1].id, reason: 'changed' },
      ],
    });
  });

  test.for(['assign', 'reschedule', 'cancel'])(
    '%s does not overwrite a changed task',
    async (action, { team }) => {
      const task = await createTestTask(team);
      const { body } = await patchTask(team.admin, task, { priority: 'urgent' });
      const fields = { assigneeId: team.otherEmployee.id, date: '2030-03-11' };
      await requireSuccess(postBulkAction(team, action, [task], fields));
      expect(await fetchTasks(team)).toEqual([body.task]);
    },
  );

  test('applies a task that is listed twice once', async ({ team }) => {
    const task = await createTestTask(team, { status: 'accepted' });
    expect((await postAssignment(team, [task, task])).body.appliedCount).toBe(1);
  });

  test('changes nothing when one task belongs to another company', async ({ server, team }) => {
    const task = await createTestTask(team);
    const foreignTask = await createTestTask(await createTestCompany(server));
    expect(await postAssignment(team, [task, foreignTask])).toMatchObject(
      buildErrorResponse(404, 'not_found'),
    );
    expect(await fetchTasks(team)).toEqual([task]);
  });

  test('returns 400 for more than 1,000 tasks', async ({ team }) => {
    const tasks = Array.from({ length: 1001 }, () => ({ id: randomUUID(), version: 1 }));
    expect(await postAssignment(team, tasks)).toMatchObject(buildErrorResponse(400, 'validation_failed'));
  });

  test('returns the first response for a repeated clientId', async ({ team }) => {
    const tasks = await createTasks(team, ['accepted']);
    const clientId = randomUUID();
    const firstResponse = await postAssignment(team, tasks, { clientId });
    expect((await postAssignment(team, tasks, { clientId })).body).toEqual(firstResponse.body);
  });

  test('applies only one of two concurrent actions that list the tasks in opposite order', async ({
    team,
  }) => {
    const tasks = await createTasks(team, ['draft', 'assigned', 'accepted']);
    const responses = await Promise.all([
      postAssignment(team, tasks),
      postBulkAction(team, 'cancel', tasks.toReversed()),
    ]);
    expect(responses.map(({ body }) => body.appliedCount).sort()).toEqual([0, 3]);
  });
});

describe('reschedule', () => {
  const NIGHT_WINDOW = { windowStart: '2030-03-08T23:00:00-05:00', windowEnd: '2030-03-09T01:00:00-05:00' };
  const postReschedule = (team, task, fields = {}) =>
    postBulkAction(team, 'reschedule', [task], { date: '2030-03-11', ...fields });

  test('keeps the local time over a daylight-saving change', async ({ team }) => {
    await postReschedule(team, await createTestTask(team, { status: 'accepted', ...NIGHT_WINDOW }));
    expect(await fetchTasks(team)).toMatchObject([
      { status: 'accepted', windowStart: '2030-03-12T03:00:00.000Z', windowEnd: '2030-03-12T05:00:00.000Z' },
    ]);
  });

  test('keeps the duration when startTime is given', async ({ team }) => {
    await postReschedule(team, await createTestTask(team, NIGHT_WINDOW), { startTime: '09:30' });
    expect(await fetchTasks(team)).toMatchObject([
      { windowStart: '2030-03-11T13:30:00.000Z', windowEnd: '2030-03-11T15:30:00.000Z' },
    ]);
  });

  test('replaces a failed visit with a new visit for the same employee', async ({ team }) => {
    const task = await createTestTask(team, { status: 'accepted', ...NIGHT_WINDOW });
    await postComment(team.employee, task, { failedVisitReason: 'client_absent' });
    await postReschedule(team, task);
    expect(await fetchTasks(team)).toMatchObject([
      { id: task.id, status: 'cancelled', windowStart: task.windowStart },
      { replacesTaskId: task.id, assigneeId: team.employee.id, failedVisitAt: null },
    ]);
  });

  test('replaces the started task of a deactivated employee with a draft', async ({ team }) => {
    const task = await createTestTask(team, { status: 'in_progress' });
    await team.admin.api.patch(`/users/${team.employee.id}`, { active: false });
    await postReschedule(team, task);
    expect(await fetchTasks(team, { status: 'draft' })).toMatchObject([{ replacesTaskId: task.id }]);
  });
});

describe('cancel', () => {
  test('cancels every selected task', async ({ team }) => {
    await postBulkAction(team, 'cancel', await createTasks(team, ['draft', 'declined', 'in_progress']));
    expect(await fetchTasks(team, { status: 'cancelled' })).toHaveLength(3);
  });

  test('records the reason in history', async ({ team }) => {
    const task = await createTestTask(team);
    await postBulkAction(team, 'cancel', [task], { text: 'Snow storm' });
    const { events } = await fetchTaskDetail(team.dispatcher, task);
    expect(events.at(-1)).toMatchObject({ toStatus: 'cancelled', text: 'Snow storm' });
  });
});

describe('transfer', () => {
  async function fetchTransferredTitles(team) {
    const tasks = await fetchTasks(team, { assigneeId: team.otherEmployee.id });
    return tasks.map((task) => task.title);
  }

  test('moves only open tasks', async ({ team }) => {
    await createTasks(team, ['draft', 'assigned', 'accepted', 'declined', 'in_progress', 'completed']);
    await postTransfer(team);
    expect(await fetchTransferredTitles(team)).toEqual(['assigned', 'accepted', 'in_progress']);
  });

  test('leaves tasks that start after endDate', async ({ team }) => {
    const windowEnd = '2030-01-09T00:00:00Z';
    await createTestTask(team, { title: 'Monday', windowStart: '2030-01-07T23:59:00-05:00', windowEnd });
    await createTestTask(team, { title: 'Tuesday', windowStart: '2030-01-08T00:00:00-05:00', windowEnd });
    await postTransfer(team, { endDate: '2030-01-07' });
    expect(await fetchTransferredTitles(team)).toEqual(['Monday']);
  });

  test('moves the tasks of a deactivated employee', async ({ team }) => {
    await createTasks(team, ['accepted']);
    await team.admin.api.patch(`/users/${team.employee.id}`, { active: false });
    await postTransfer(team);
    expect(await fetchTransferredTitles(team)).toEqual(['accepted']);
  });
});
