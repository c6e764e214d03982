import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setSubscription } from '@waypost/backend/modules/companies/companies.service';
import {
  AUTH_TIMEOUT_MS,
  HEARTBEAT_INTERVAL_MS,
  MAX_FRAME_BURST_COUNT,
} from '@waypost/backend/realtime/connection';
import { LISTENER_APPLICATION_NAME } from '@waypost/backend/realtime/event-listener';
import { MAX_IDS_PER_EVENT, publishEvents } from '@waypost/backend/realtime/server-events';
import { MAX_SOCKET_FRAME_BYTES } from '@waypost/domain/limits';
import { describe, expect } from 'vitest';
import { test } from '../support/api-test';
import { signInTestUser } from '../support/test-company';
import { connectTestSocket, openTestSocket, sendTestMessages } from '../support/test-socket';
import { createTestTask, patchTask } from '../support/test-tasks';

async function exchangePing(socket) {
  socket.sendFrame({ type: 'ping' });
  return socket.waitForFrame('pong');
}

describe('authentication', () => {
  test('closes with 4401 for an unknown token', async ({ server }) => {
    const socket = await openTestSocket(server.url);
    socket.sendFrame({ type: 'auth', token: 'unknown' });
    expect(await socket.closed).toEqual({ code: 4401, reason: 'session_invalid' });
  });

  test('closes with 4401 when the first frame is not auth', async ({ server }) => {
    const socket = await openTestSocket(server.url);
    socket.sendFrame({ type: 'ping' });
    expect(await socket.closed).toEqual({ code: 4401, reason: 'session_invalid' });
  });

  test('closes with 4401 when no frame arrives in time', async ({ server }) => {
    const socket = await openTestSocket(server.url);
    server.clock.advanceTime(AUTH_TIMEOUT_MS);
    expect(await socket.closed).toEqual({ code: 4401, reason: 'session_invalid' });
  });

  test('handles a message sent immediately after the auth frame', async ({ server, team }) => {
    const socket = await openTestSocket(server.url);
    socket.sendFrame({ type: 'auth', token: team.employee.token });
    expect((await socket.sendMessage({ text: 'Hello' })).type).toBe('ack');
  });
});

describe('end of access', () => {
  test('closes on sign-out', async ({ server, team }) => {
    const socket = await connectTestSocket(server.url, team.employee.token);
    await team.employee.api.post('/auth/sign-out');
    expect(await socket.closed).toEqual({ code: 4401, reason: 'session_invalid' });
  });

  test("keeps the user's other session open on sign-out", async ({ server, team }) => {
    const otherSession = await signInTestUser(server, team.employee);
    const endedSocket = await connectTestSocket(server.url, team.employee.token);
    const otherSocket = await connectTestSocket(server.url, otherSession.token);
    await team.employee.api.post('/auth/sign-out');
    await endedSocket.closed;
    expect(await exchangePing(otherSocket)).toEqual({ type: 'pong' });
  });

  test('closes on deactivation', async ({ server, team }) => {
    const socket = await connectTestSocket(server.url, team.employee.token);
    await team.admin.api.patch(`/users/${team.employee.id}`, { active: false });
    expect(await socket.closed).toEqual({ code: 4401, reason: 'user_deactivated' });
  });

  test('closes when the subscription lapses', async ({ server, team }) => {
    const socket = await connectTestSocket(server.url, team.dispatcher.token);
    await setSubscription(server.pool, team.company.id, false);
    expect(await socket.closed).toEqual({ code: 4403, reason: 'subscription_inactive' });
  });

  test('checks the user on each frame, even without an event', async ({ server, team }) => {
    const socket = await connectTestSocket(server.url, team.employee.token);
    await server.pool.query('UPDATE users SET active = false WHERE id = $1', [team.employee.id]);
    socket.sendFrame({ type: 'ping' });
    expect(await socket.closed).toEqual({ code: 4401, reason: 'user_deactivated' });
  });
});

describe('limits', () => {
  test.for(['{', 'null', '[]', '{"type":"unknown"}', '{"type":"read"}'])(
    'answers the frame %s with an error and stays open',
    async (frameText, { server, team }) => {
      const socket = await connectTestSocket(server.url, team.employee.token);
      socket.webSocket.send(frameText);
      await exchangePing(socket);
      expect(socket.frames).toMatchObject([{ type: 'error', error: { code: 'validation_failed' } }]);
    },
  );

  test('closes with 1009 for an oversized frame', async ({ server, team }) => {
    const socket = await connectTestSocket(server.url, team.employee.token);
    socket.webSocket.send('a'.repeat(MAX_SOCKET_FRAME_BYTES + 1));
    expect((await socket.closed).code).toBe(1009);
  });

  test('closes with 4429 above the frame rate', async ({ server, team }) => {
    server.clock.setTime(new Date());
    const socket = await connectTestSocket(server.url, team.employee.token);
    for (let index = 0; index < MAX_FRAME_BURST_COUNT; index += 1) socket.sendFrame({ type: 'ping' });
    expect(await socket.closed).toEqual({ code: 4429, reason: 'rate_limited' });
  });

  test('drops a client that stops reading', async ({ server, team }) => {
    const slowSocket = await connectTestSocket(server.url, team.employee.token);
    const otherSocket = await connectTestSocket(server.url, team.otherEmployee.token);
    const buildEvent = (employee) => ({
      type: 'tasks_changed',
      companyId: team.company.id,
      employeeIds: [employee.id],
      taskIds: Array.from({ length: MAX_IDS_PER_EVENT }, () => randomUUID()),
    });
    // About 16 MB, which exceeds the kernel's socket buffers as well as the server's limit.
    const events = Array.from({ length: 4000 }, () => buildEvent(team.employee));

    slowSocket.webSocket.pause();
    await publishEvents(server.pool, [...events, buildEvent(team.otherEmployee)]);
    await otherSocket.waitForFrame('task_changed');
    slowSocket.webSocket.resume();
    expect((await slowSocket.closed).code).toBe(1006);
  });
});

describe('heartbeat', () => {
  async function advanceToNextPing(server, socket) {
    server.clock.advanceTime(HEARTBEAT_INTERVAL_MS);
    await once(socket.webSocket, 'ping');
  }

  test('terminates a half-open socket, which answers no ping', async ({ server, team }) => {
    const socket = await connectTestSocket(server.url, team.employee.token, { autoPong: false });
    await advanceToNextPing(server, socket);
    server.clock.advanceTime(HEARTBEAT_INTERVAL_MS);
    expect((await socket.closed).code).toBe(1006);
  });

  test('keeps a socket that answers pings', async ({ server, team }) => {
    const socket = await connectTestSocket(server.url, team.employee.token);
    await advanceToNextPing(server, socket);
    await exchangePing(socket);
    await advanceToNextPing(server, socket);
    expect(await exchangePing(socket)).toEqual({ type: 'pong' });
  });
});

describe('task_changed', () => {
  test.for(['employee', 'admin'])(
    'reaches the %s when a task is assigned',
    async (name, { server, team }) => {
      const socket = await connectTestSocket(server.url, team[name].token);
      const task = await createTestTask(team);
      expect((await socket.waitForFrame('task_changed')).taskIds).toEqual([task.id]);
    },
  );

  test("is not sent to an employee for a colleague's task", async ({ server, team }) => {
    const socket = await connectTestSocket(server.url, team.otherEmployee.token);
    await createTestTask(team);
    const ownTask = await createTestTask(team, { assigneeId: team.otherEmployee.id });
    expect((await socket.waitForFrame('task_changed')).taskIds).toEqual([ownTask.id]);
  });

  test('reaches the former assignee on reassignment', async ({ server, team }) => {
    const socket = await connectTestSocket(server.url, team.employee.token);
    const task = await createTestTask(team);
    await socket.waitForFrame('task_changed');
    await patchTask(team.dispatcher, task, { assigneeId: team.otherEmployee.id });
    expect((await socket.waitForFrame('task_changed')).taskIds).toEqual([task.id]);
  });
});

describe('user_changed', () => {
  test.for(['employee', 'dispatcher'])('tells the %s about a new role', async (name, { server, team }) => {
    const socket = await connectTestSocket(server.url, team[name].token);
    await team.admin.api.patch(`/users/${team.employee.id}`, { role: 'dispatcher' });
    const { user } = await socket.waitForFrame('user_changed');
    expect(user).toMatchObject({ id: team.employee.id, role: 'dispatcher' });
  });

  test("stops other threads' messages for a demoted dispatcher", async ({ server, team }) => {
    const socket = await connectTestSocket(server.url, team.dispatcher.token);
    await team.admin.api.patch(`/users/${team.dispatcher.id}`, { role: 'employee' });
    await sendTestMessages(server.url, team.admin, team.employee.id, ['For Maya']);
    await sendTestMessages(server.url, team.admin, team.dispatcher.id, ['For Sam']);
    expect((await socket.waitForFrame('message')).message.text).toBe('For Sam');
  });
});

describe('dropped LISTEN connection', () => {
  async function dropListenConnection(server, user) {
    const socket = await connectTestSocket(server.url, user.token);
    await server.pool.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = $1`,
      [LISTENER_APPLICATION_NAME],
    );
    return socket.closed;
  }

  test('closes the sockets with 1012, so that clients refetch', async ({ server, team }) => {
    expect((await dropListenConnection(server, team.employee)).code).toBe(1012);
  });

  test('delivers events again afterwards', async ({ server, team }) => {
    await dropListenConnection(server, team.employee);
    const socket = await connectTestSocket(server.url, team.employee.token);
    const task = await createTestTask(team);
    expect((await socket.waitForFrame('task_changed')).taskIds).toEqual([task.id]);
  });
});
