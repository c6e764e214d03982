import { randomUUID } from 'node:crypto';
import { threadOpened } from '@waypost/mobile/store/chat/chat-status-slice';
import { usersApi } from '@waypost/mobile/store/users-api';
import { describe, expect, vi } from 'vitest';
import { test } from '../support/api-test';
import { FAULTS } from '../support/faulty-network';
import { startPhoneSession } from '../support/phone-session';
import { NodeWebSocket } from '../support/test-socket';
import { createTestTask, postStatus, TEST_SITE } from '../support/test-tasks';

async function startConnectedSession(server, user, serviceOverrides) {
  const phone = await startPhoneSession(server, user, serviceOverrides);
  await expect.poll(() => phone.session.socket.isConnected.getValue()).toBe(true);
  if (user.role === 'employee') await phone.refreshTasks();
  return phone;
}

/** The backend refuses the handshake, while HTTP keeps working. */
function createRefusedSocket(url) {
  return new NodeWebSocket(`${url}-unknown`);
}

describe('socket', () => {
  test('delivers a new task', async ({ server, team }) => {
    const phone = await startConnectedSession(server, team.employee);
    const task = await createTestTask(team);
    await expect.poll(() => phone.findTask(task)?.status).toBe('assigned');
  });

  test('fetches a cancellation made while it was down', async ({ server, team }) => {
    const task = await createTestTask(team);
    const createSocket = vi.fn((url) => new NodeWebSocket(url));
    const phone = await startConnectedSession(server, team.employee, { createSocket });

    await createSocket.withImplementation(createRefusedSocket, async () => {
      createSocket.mock.results[0].value.terminate();
      await postStatus(team.dispatcher, task, 'cancelled');
      expect(phone.findTask(task).status).toBe('assigned');
    });
    await expect.poll(() => phone.findTask(task).status).toBe('cancelled');
  });

  test("moves an employee in the dispatcher's team list", async ({
    server,
    team: { employee, dispatcher },
  }) => {
    const at = new Date().toISOString();
    await employee.api.put('/me/shift', { clientId: randomUUID(), shiftOn: true, at });
    const phone = await startConnectedSession(server, dispatcher);
    await phone.dispatch(usersApi.endpoints.listUsers.initiate());
    await employee.api.post('/fixes', { fixes: [{ ...TEST_SITE, accuracyM: 10, at }] });
    await expect
      .poll(() => phone.selectState(usersApi.endpoints.listUsers.select()).data)
      .toContainEqual(expect.objectContaining({ id: employee.id, lastLat: TEST_SITE.lat, lastFixAt: at }));
  });

  test('closes in the background', async ({ server, team }) => {
    const phone = await startConnectedSession(server, team.employee);
    phone.device.isForeground.setValue(false);
    expect(phone.session.socket.isConnected.getValue()).toBe(false);
  });

  test('signs a deactivated user out', async ({ server, team }) => {
    const phone = await startConnectedSession(server, team.employee);
    await team.admin.api.patch(`/users/${team.employee.id}`, { active: false });
    await expect.poll(() => phone.sessionState).toMatchObject({ endReason: 'user_deactivated' });
  });

  test('keeps a valid session when the backend refuses the auth frame', async ({ server, team }) => {
    const createSocket = vi.fn((url) => new NodeWebSocket(url));
    createSocket.mockImplementationOnce((url) => {
      const socket = new NodeWebSocket(url);
      return socket.on('open', () => socket.send(JSON.stringify({ type: 'ping' })));
    });
    const phone = await startConnectedSession(server, team.employee, { createSocket });
    expect(phone.sessionState.status).toBe('active');
  });
});

describe('push', () => {
  function pollTokens(server, user) {
    return expect.poll(() =>
      server.pushSender.tokens.filter(({ userId }) => userId === user.id).map(({ token }) => token),
    );
  }

  test('registers the token on sign-in', async ({ server, team }) => {
    await startPhoneSession(server, team.employee);
    await pollTokens(server, team.employee).toEqual(['fake-push-token']);
  });

  test('repeats a failed registration on foreground', async ({ server, team }) => {
    const phone = await startConnectedSession(server, team.employee);
    phone.device.isForeground.setValue(false);
    phone.network.injectFault(/push-token/, FAULTS.droppedRequest, 1);
    phone.device.notifications.deviceToken.setValue({ token: 'new-token', platform: 'android' });
    await phone.refreshTasks();
    phone.device.isForeground.setValue(true);
    await pollTokens(server, team.employee).toContain('new-token');
  });

  test('invalidates the token on an offline sign-out', async ({ server, team }) => {
    const phone = await startPhoneSession(server, team.employee);
    phone.setOffline(true);
    await phone.manager.signOut();
    expect(phone.device.notifications.isRegistered).toBe(false);
  });

  test('refetches the tasks when the socket is down', async ({ server, team }) => {
    const phone = await startPhoneSession(server, team.employee, { createSocket: createRefusedSocket });
    const task = await createTestTask(team);
    phone.device.notifications.receivePush({ type: 'task', taskId: task.id });
    await expect.poll(() => phone.findTask(task)?.status).toBe('assigned');
  });

  test.for([
    { sender: 'employee', isShown: false },
    { sender: 'otherEmployee', isShown: true },
  ])(
    "shows a banner from $sender over the employee's thread: $isShown",
    async ({ sender, isShown }, { server, team }) => {
      const phone = await startPhoneSession(server, team.dispatcher);
      phone.dispatch(threadOpened(team.employee.id));
      expect(phone.device.notifications.receivePush({ type: 'thread', threadId: team[sender].id })).toBe(
        isShown,
      );
    },
  );

  test("dismisses a thread's notifications when it is opened", async ({ server, team: { employee } }) => {
    const phone = await startPhoneSession(server, employee);
    phone.dispatch(threadOpened(employee.id));
    expect(phone.device.notifications.dismissedThreadIds).toEqual([employee.id]);
  });
});
