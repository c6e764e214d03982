import { selectEmployeeTasks } from '@waypost/mobile/store/employee-tasks/task-selectors';
import { describe, expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { test } from '../support/api-test';
import { FAULTS } from '../support/faulty-network';
import { fetchEmployeeEvents, startOfflineSession, waitFor } from '../support/phone-session';
import { signInTestUser } from '../support/test-company';
import { createTestTask } from '../support/test-tasks';

async function startWithTwoUnsentChanges(server, team) {
  const task = await createTestTask(team);
  const phone = await startOfflineSession(server, team.employee);
  await phone.changeStatus(task, 'accepted');
  await phone.addComment(task, { photos: await phone.pickPhotos(1) });
  return { phone, task };
}

async function reconnectUntilStatus(phone, status) {
  phone.setOffline(false);
  await waitFor(() => expect(phone.sessionState.status).toBe(status));
}

function listUserData({ services }, user) {
  return [...services.storage.values.keys()]
    .filter((key) => key.includes(user.id))
    .concat(services.fileStore.files);
}

test('deactivation clears the phone and reports the discarded changes', async ({ server, team }) => {
  const { phone } = await startWithTwoUnsentChanges(server, team);
  await requireSuccess(team.admin.api.patch(`/users/${team.employee.id}`, { active: false }));

  await reconnectUntilStatus(phone, 'signed_out');

  expect(phone.sessionState).toMatchObject({ endReason: 'user_deactivated', unsentChangeCount: 2 });
  expect(listUserData(phone, team.employee)).toEqual([]);
});

test('a lapsed subscription clears the phone and reports the discarded changes', async ({ server, team }) => {
  const { phone } = await startWithTwoUnsentChanges(server, team);
  await server.pool.query('UPDATE companies SET subscription_active = false WHERE id = $1', [
    team.company.id,
  ]);

  await reconnectUntilStatus(phone, 'not_eligible');

  expect(phone.sessionState.unsentChangeCount).toBe(2);
  expect(listUserData(phone, team.employee)).toEqual([]);
});

describe('after an invalid session', () => {
  async function startWithEndedSession(server, team) {
    const { phone, task } = await startWithTwoUnsentChanges(server, team);
    await requireSuccess(team.employee.api.post('/auth/sign-out'));
    await reconnectUntilStatus(phone, 'signed_out');
    return { phone, task };
  }

  test('the same user sends the queue after signing in again', async ({ server, team }) => {
    const { phone, task } = await startWithEndedSession(server, team);

    await phone.signIn(await signInTestUser(server, team.employee));
    await phone.waitUntilSent();

    expect(await fetchEmployeeEvents(team, task)).toHaveLength(2);
  });

  test("another user sees and sends nothing of the first user's", async ({ server, team }) => {
    const { phone } = await startWithEndedSession(server, team);
    phone.network.requests.length = 0;

    await phone.signIn(team.otherEmployee);

    expect(await phone.manager.sendUnsentWork()).toMatchObject({ changeCount: 0 });
    expect(phone.selectState(selectEmployeeTasks)).toEqual([]);
    expect(phone.network.listRequests(/ \/(tasks|media)/)).toEqual([]);
  });

  test("another user's sign-out leaves the first user's queue", async ({ server, team }) => {
    const { phone, task } = await startWithEndedSession(server, team);
    await phone.signIn(team.otherEmployee);
    await phone.manager.signOut();

    await phone.signIn(await signInTestUser(server, team.employee));
    await phone.waitUntilSent();

    expect(await fetchEmployeeEvents(team, task)).toHaveLength(2);
  });
});

describe('before signing out', () => {
  test('the app sends what it can', async ({ server, team }) => {
    const { phone } = await startWithTwoUnsentChanges(server, team);
    phone.setOffline(false);

    expect(await phone.manager.sendUnsentWork()).toMatchObject({ changeCount: 0 });
  });

  test('the app counts what it cannot send', async ({ server, team }) => {
    const { phone } = await startWithTwoUnsentChanges(server, team);

    expect(await phone.manager.sendUnsentWork()).toMatchObject({ changeCount: 2 });
  });

  test('the app stops waiting for a stalled request', async ({ server, team }) => {
    const { phone } = await startWithTwoUnsentChanges(server, team);
    phone.network.injectFault(/status/, FAULTS.stall);
    phone.setOffline(false);

    const unsentWork = phone.manager.sendUnsentWork();
    phone.timers.runTimers();

    expect(await unsentWork).toMatchObject({ changeCount: 2 });
  });
});

test("signing out deletes the user's data and files", async ({ server, team }) => {
  const { phone } = await startWithTwoUnsentChanges(server, team);

  await phone.manager.signOut();

  expect(listUserData(phone, team.employee)).toEqual([]);
});
