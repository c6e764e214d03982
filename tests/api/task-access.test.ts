import { DAY_MS } from '@waypost/domain/time';
import { describe, expect } from 'vitest';
import { buildErrorResponse, requireSuccess } from '../support/api-client';
import { test } from '../support/api-test';
import { createTestTask, fetchTaskDetail, patchTask, postCheckIn, postComment } from '../support/test-tasks';

async function fetchOwnTaskIds(employee) {
  const { tasks } = await requireSuccess(employee.api.get('/me/tasks'));
  return tasks.map((task) => task.id);
}

async function fetchEtag(employee) {
  const { headers } = await employee.api.get('/me/tasks');
  return headers.get('ETag');
}

/** Creates a task for `employee` and reassigns it to `otherEmployee`. */
async function createReassignedTask(team) {
  const task = await createTestTask(team, { clientPhone: '+1 202 555 0143', comments: 'Door code 4711' });
  const { body } = await patchTask(team.dispatcher, task, { assigneeId: team.otherEmployee.id });
  return body.task;
}

describe('GET /tasks/:id', () => {
  test('returns the whole task to its assignee', async ({ team }) => {
    const task = await createTestTask(team, { clientPhone: '+1 202 555 0143' });
    expect((await fetchTaskDetail(team.employee, task)).task).toEqual(task);
  });

  test('returns 404 to an employee who was never assigned', async ({ team }) => {
    const task = await createTestTask(team);
    const response = await team.otherEmployee.api.get(`/tasks/${task.id}`);
    expect(response).toMatchObject(buildErrorResponse(404, 'not_found'));
  });
});

describe('GET /me/tasks', () => {
  test("returns only the employee's own tasks", async ({ team }) => {
    const task = await createTestTask(team);
    await createTestTask(team, { assigneeId: team.otherEmployee.id });
    await createTestTask(team, { status: 'draft' });
    expect(await fetchOwnTaskIds(team.employee)).toEqual([task.id]);
  });

  test('keeps its ETag while nothing changes', async ({ team }) => {
    await createTestTask(team);
    expect(await fetchEtag(team.employee)).toBe(await fetchEtag(team.employee));
  });

  test('changes its ETag after a comment, which does not raise the version', async ({ team }) => {
    const task = await createTestTask(team);
    const previousEtag = await fetchEtag(team.employee);
    await postComment(team.dispatcher, task, { text: 'Bring a ladder' });
    expect(await fetchEtag(team.employee)).not.toBe(previousEtag);
  });

  test('keeps an unfinished task of an earlier day', async ({ server, team }) => {
    const task = await createTestTask(team, { status: 'accepted' });
    server.clock.advanceTime(3 * DAY_MS);
    expect(await fetchOwnTaskIds(team.employee)).toEqual([task.id]);
  });

  test('keeps a task that was completed today', async ({ team }) => {
    const task = await createTestTask(team, { status: 'completed' });
    expect(await fetchOwnTaskIds(team.employee)).toEqual([task.id]);
  });

  test('omits a task that was completed on an earlier day', async ({ server, team }) => {
    await createTestTask(team, { status: 'completed' });
    server.clock.advanceTime(3 * DAY_MS);
    expect(await fetchOwnTaskIds(team.employee)).toEqual([]);
  });
});

describe('former assignee', () => {
  test('no longer has the task in their list', async ({ team }) => {
    await createReassignedTask(team);
    expect(await fetchOwnTaskIds(team.employee)).toEqual([]);
  });

  test("reads the status without the client's contacts and the comments", async ({ team }) => {
    const detail = await fetchTaskDetail(team.employee, await createReassignedTask(team));
    expect(detail.task).toMatchObject({
      status: 'assigned',
      clientName: '',
      clientPhone: null,
      comments: '',
    });
  });

  test('reads only their own history entries', async ({ team }) => {
    const task = await createReassignedTask(team);
    await postComment(team.employee, task, { text: 'I left the part at reception' });
    await postComment(team.otherEmployee, task, { text: 'On my way' });
    const { events } = await fetchTaskDetail(team.employee, task);
    expect(events.map((event) => event.text)).toEqual(['I left the part at reception']);
  });

  test("does not receive the client's contacts in the response to a comment", async ({ team }) => {
    const { body } = await postComment(team.employee, await createReassignedTask(team), { text: 'Done' });
    expect(body.task.clientPhone).toBeNull();
  });

  test('gets 409 for a check-in', async ({ team }) => {
    const response = await postCheckIn(team.employee, await createReassignedTask(team));
    expect(response).toMatchObject(buildErrorResponse(409, 'version_conflict'));
  });
});
