import { taskListReceived } from '@waypost/mobile/store/employee-tasks/employee-tasks-slice';
import { selectTaskEntry } from '@waypost/mobile/store/employee-tasks/task-selectors';
import { expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { test } from '../support/api-test';
import { FAULTS } from '../support/faulty-network';
import { startPhoneSession, waitFor } from '../support/phone-session';
import { createTestTask, patchTask } from '../support/test-tasks';

/** A phone that has recorded no request since its start-up. */
async function startIdleSession(server, team) {
  const phone = await startPhoneSession(server, team.employee);
  await phone.waitUntilIdle();
  phone.network.requests.length = 0;
  return phone;
}

test('does not download an unchanged list again', async ({ server, team }) => {
  await createTestTask(team);
  const phone = await startIdleSession(server, team);

  await phone.refreshTasks();

  expect(phone.network.listRequests(/tasks/)).toEqual([{ route: 'GET /me/tasks', status: 304 }]);
});

test("does not download the list again after the employee's own changes", async ({ server, team }) => {
  const task = await createTestTask(team);
  const phone = await startIdleSession(server, team);
  await phone.changeStatus(task, 'accepted');
  await phone.checkIn(task);
  await phone.waitUntilSent();

  await phone.refreshTasks();

  expect(phone.network.listRequests(/me\/tasks/)).toEqual([{ route: 'GET /me/tasks', status: 304 }]);
});

test('fetches only the task that a socket event names', async ({ server, team }) => {
  const phone = await startIdleSession(server, team);

  const task = await createTestTask(team);
  await waitFor(() => expect(phone.findTask(task)).toEqual(task));

  expect(phone.network.listRequests(/tasks/)).toEqual([{ route: `GET /tasks/${task.id}`, status: 200 }]);
});

test('refetches the list after the fetch of a changed task failed', async ({ server, team }) => {
  const phone = await startIdleSession(server, team);
  phone.network.injectFault(/GET \/tasks/, FAULTS.serverError);

  const task = await createTestTask(team);

  await phone.runTimersUntil(() => expect(phone.findTask(task)).toEqual(task));
});

test('removes a task that came by socket and was reassigned while offline', async ({ server, team }) => {
  const phone = await startIdleSession(server, team);
  const task = await createTestTask(team);
  await waitFor(() => expect(phone.findTask(task)).toBeDefined());
  phone.setOffline(true);
  await requireSuccess(patchTask(team.dispatcher, task, { assigneeId: team.otherEmployee.id }));

  phone.setOffline(false);

  await waitFor(() => expect(phone.findTask(task)).toBeUndefined());
});

test('keeps a newer task and its events when an older list arrives late', async ({ server, team }) => {
  const task = await createTestTask(team);
  const olderResponse = await requireSuccess(team.employee.api.get('/me/tasks'));
  const phone = await startIdleSession(server, team);
  await phone.changeStatus(task, 'accepted');
  await phone.waitUntilSent();

  phone.dispatch(taskListReceived(olderResponse));

  expect(phone.selectState(selectTaskEntry, task.id)).toMatchObject({
    task: { status: 'accepted' },
    events: { length: 2 },
  });
});

test('keeps the identity of the tasks that a refetch does not change', async ({ server, team }) => {
  const task = await createTestTask(team);
  const phone = await startIdleSession(server, team);
  const displayedTask = phone.findTask(task);

  phone.dispatch(taskListReceived(await requireSuccess(team.employee.api.get('/me/tasks'))));

  expect(phone.findTask(task)).toBe(displayedTask);
});
