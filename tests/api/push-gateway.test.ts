import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { createPushSender, HttpPushSender } from '@waypost/backend/adapters/http-push-sender';
import { describe, expect, vi } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { test as apiTest } from '../support/api-test';
import { listUnsentPushStates, waitForPushJobs } from '../support/test-pushes';
import { buildTaskRequest, createTestTask } from '../support/test-tasks';

const IOS_BUNDLE_ID = 'com.example.waypost';
const PUSH_DATA = { type: 'task_list' };

/** Follows Gorush's documented POST /api/push. A null `response` leaves requests unanswered. */
async function startFakeGateway() {
  const gateway = { notifications: [], response: { status: 200, body: { success: 'ok', logs: [] } } };
  const httpServer = http.createServer(async (request, response) => {
    if (request.url === '/api/push') gateway.notifications.push(...(await json(request)).notifications);
    if (gateway.response)
      response.writeHead(gateway.response.status).end(JSON.stringify(gateway.response.body));
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(gateway, {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    close: () => httpServer.close().closeAllConnections(),
  });
}

/** `gateway` receives the server's pushes through the production sender. */
const test = apiTest.extend('gateway', async ({ server }, { onCleanup }) => {
  const gateway = await startFakeGateway();
  const sender = createPushSender(
    { PUSH_GATEWAY_URL: gateway.url, IOS_BUNDLE_ID },
    server.pool,
    server.logger,
  );
  vi.spyOn(server.pushSender, 'register').mockImplementation((token) => sender.register(token));
  vi.spyOn(server.pushSender, 'send').mockImplementation((...push) => sender.send(...push));
  onCleanup(async () => {
    await server.pool.query("DELETE FROM pgboss.job WHERE name = 'send-push'");
    gateway.close();
  });
  return gateway;
});

function registerToken(user, token, platform = 'ios') {
  return requireSuccess(user.api.put('/me/push-token', { token, platform }));
}

function sendPush(sender, user) {
  return sender.send(user.id, 'Title', 'Body', PUSH_DATA);
}

describe('request to the gateway', () => {
  test('addresses iOS by the bundle id', async ({ server, team, gateway }) => {
    await registerToken(team.employee, 'apns-token', 'ios');
    await sendPush(server.pushSender, team.employee);
    expect(gateway.notifications).toEqual([
      {
        tokens: ['apns-token'],
        platform: 1,
        topic: IOS_BUNDLE_ID,
        sound: 'default',
        title: 'Title',
        message: 'Body',
        priority: 'high',
        data: { body: PUSH_DATA },
      },
    ]);
  });

  test('addresses Android by channel, without a topic', async ({ server, team, gateway }) => {
    await registerToken(team.employee, 'fcm-token', 'android');
    await sendPush(server.pushSender, team.employee);
    expect(gateway.notifications).toEqual([
      {
        tokens: ['fcm-token'],
        platform: 2,
        android: { priority: 'high', notification: { channel_id: 'dispatch' } },
        title: 'Title',
        message: 'Body',
        priority: 'high',
        data: { body: PUSH_DATA },
      },
    ]);
  });
});

describe('token ownership', () => {
  test('takes a token from the previous user of the phone', async ({ server, team, gateway }) => {
    await registerToken(team.employee, 'shared-phone');
    await registerToken(team.otherEmployee, 'shared-phone');
    await sendPush(server.pushSender, team.employee);
    expect(gateway.notifications).toEqual([]);
  });

  test("replaces a session's previous token", async ({ server, team, gateway }) => {
    await registerToken(team.employee, 'old-token');
    await registerToken(team.employee, 'new-token');
    await sendPush(server.pushSender, team.employee);
    expect(gateway.notifications).toMatchObject([{ tokens: ['new-token'] }]);
  });

  test('deletes the token on sign-out', async ({ server, team, gateway }) => {
    await registerToken(team.employee, 'signed-out-phone');
    await team.employee.api.post('/auth/sign-out');
    await sendPush(server.pushSender, team.employee);
    expect(gateway.notifications).toEqual([]);
  });
});

describe('failing gateway', () => {
  test('answers a write while the gateway has not answered', async ({ server, team, gateway }) => {
    gateway.response = null;
    await registerToken(team.employee, 'token');
    const response = await team.dispatcher.api.post(
      '/tasks',
      buildTaskRequest({ assigneeId: team.employee.id }),
    );
    await expect.poll(() => gateway.notifications).toHaveLength(1);
    expect(response.status).toBe(200);
    expect(await listUnsentPushStates(server)).toEqual(['active']);
  });

  test('retries a push after a 500', async ({ server, team, gateway }) => {
    gateway.response.status = 500;
    await registerToken(team.employee, 'token');
    await createTestTask(team);
    await expect.poll(() => listUnsentPushStates(server)).toEqual(['retry']);

    gateway.response.status = 200;
    await server.pool.query("UPDATE pgboss.job SET start_after = now() WHERE name = 'send-push'");
    await waitForPushJobs(server);
    expect(gateway.notifications).toMatchObject([{ title: 'New task' }, { title: 'New task' }]);
  });

  test('rejects when the gateway exceeds the timeout', async ({ server, team, gateway }) => {
    gateway.response = null;
    await registerToken(team.employee, 'token');
    const options = { url: gateway.url, iosBundleId: IOS_BUNDLE_ID, requestTimeoutMs: 1 };
    const sender = new HttpPushSender(options, server.pool, server.logger);
    await expect(sendPush(sender, team.employee)).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  test('logs a failed delivery without its token and text', async ({ server, team, gateway }) => {
    gateway.response.body.logs = [
      { type: 'failed-push', platform: 'ios', token: 'secret', message: 'secret', error: 'BadDeviceToken' },
    ];
    await registerToken(team.employee, 'secret');
    await sendPush(server.pushSender, team.employee);
    expect(server.logLines.join()).toContain('BadDeviceToken');
    expect(server.logLines.join()).not.toContain('secret');
  });
});

test('logs that push is disabled without PUSH_GATEWAY_URL', ({ server }) => {
  createPushSender({ IOS_BUNDLE_ID }, server.pool, server.logger);
  expect(server.logLines.at(-1)).toContain('Push notifications are off because PUSH_GATEWAY_URL is not set');
});
