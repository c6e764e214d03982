import { randomUUID } from 'node:crypto';
import { MAX_TEXT_LENGTH } from '@waypost/domain/limits';
import { MINUTE_MS } from '@waypost/domain/time';
import { describe, expect } from 'vitest';
import { buildErrorResponse, requireSuccess } from '../support/api-client';
import { test } from '../support/api-test';
import { createTestCompany } from '../support/test-company';
import { fetchMediaContent, uploadTestFile, uploadTestPhoto } from '../support/test-media';
import { connectTestSocket, sendTestMessages } from '../support/test-socket';

async function fetchMessages(user, threadId, query = '') {
  const { messages } = await requireSuccess(user.api.get(`/threads/${threadId}/messages${query}`));
  return messages;
}

async function fetchThreads(user) {
  const { threads } = await requireSuccess(user.api.get('/threads'));
  return threads;
}

async function readThread(server, reader, threadId, sequenceNumber) {
  const socket = await connectTestSocket(server.url, reader.token);
  socket.sendFrame({ type: 'read', threadId, sequenceNumber });
  socket.sendFrame({ type: 'ping' });
  await socket.waitForFrame('pong');
}

describe('sending a message', () => {
  test('acknowledges with the stored record', async ({ server, team: { employee } }) => {
    const socket = await connectTestSocket(server.url, employee.token);
    const { message } = await socket.sendMessage({ text: 'The gate is locked' });
    expect(message).toMatchObject({
      threadId: employee.id,
      senderName: 'Maya Okafor',
      text: 'The gate is locked',
      sequenceNumber: 1,
      readAt: null,
    });
    expect(await fetchMessages(employee, employee.id)).toEqual([message]);
  });

  test("delivers an employee's message to every dispatcher", async ({ server, team }) => {
    const adminSocket = await connectTestSocket(server.url, team.admin.token);
    const dispatcherSocket = await connectTestSocket(server.url, team.dispatcher.token);
    const [message] = await sendTestMessages(server.url, team.employee, team.employee.id, ['On my way']);
    expect(await adminSocket.waitForFrame('message')).toEqual({ type: 'message', message });
    expect(await dispatcherSocket.waitForFrame('message')).toEqual({ type: 'message', message });
  });

  test("does not deliver to another thread's employee", async ({ server, team }) => {
    const socket = await connectTestSocket(server.url, team.otherEmployee.token);
    await sendTestMessages(server.url, team.dispatcher, team.employee.id, ['For Maya']);
    await sendTestMessages(server.url, team.dispatcher, team.otherEmployee.id, ['For Diego']);
    expect((await socket.waitForFrame('message')).message.text).toBe('For Diego');
  });

  test("does not deliver to another company's dispatcher", async ({ server, team }) => {
    const otherTeam = await createTestCompany(server);
    const socket = await connectTestSocket(server.url, otherTeam.dispatcher.token);
    await sendTestMessages(server.url, team.employee, team.employee.id, ['First company']);
    await sendTestMessages(server.url, otherTeam.employee, otherTeam.employee.id, ['Second company']);
    expect((await socket.waitForFrame('message')).message.text).toBe('Second company');
  });

  test('stores a clientId once when two sockets send it together', async ({ server, team: { employee } }) => {
    const sockets = await Promise.all([1, 2].map(() => connectTestSocket(server.url, employee.token)));
    const request = { clientId: randomUUID(), text: 'Done' };
    const [firstAck, secondAck] = await Promise.all(sockets.map((socket) => socket.sendMessage(request)));
    expect(secondAck).toEqual(firstAck);
    expect(await fetchMessages(employee, employee.id)).toHaveLength(1);
  });

  test('keeps the order of frames sent without waiting', async ({ server, team: { employee } }) => {
    const texts = Array.from({ length: 30 }, (_, index) => `Message ${index}`);
    await sendTestMessages(server.url, employee, employee.id, texts);
    expect((await fetchMessages(employee, employee.id)).map((message) => message.text)).toEqual(texts);
  });

  test('delivers concurrent senders in sequence, without gaps', async ({ server, team }) => {
    const socket = await connectTestSocket(server.url, team.employee.token);
    await Promise.all(
      [team.admin, team.dispatcher, team.employee].map((sender) =>
        sendTestMessages(server.url, sender, team.employee.id, Array(10).fill('Hello')),
      ),
    );
    await expect
      .poll(() => socket.frames.map((frame) => frame.message.sequenceNumber))
      .toEqual(Array.from({ length: 30 }, (_, index) => index + 1));
  });

  test.for([
    { name: 'blank text', text: '  ' },
    { name: 'text over the limit', text: 'a'.repeat(MAX_TEXT_LENGTH + 1) },
    { name: 'text with NUL', text: 'a\0b' },
  ])('refuses $name', async ({ text }, { server, team }) => {
    const socket = await connectTestSocket(server.url, team.employee.token);
    expect((await socket.sendMessage({ text })).error.code).toBe('validation_failed');
  });

  test('requires threadId from a dispatcher', async ({ server, team }) => {
    const socket = await connectTestSocket(server.url, team.dispatcher.token);
    expect((await socket.sendMessage({ text: 'Hello' })).error.code).toBe('validation_failed');
  });

  test("refuses an employee's message to a colleague's thread", async ({ server, team }) => {
    const socket = await connectTestSocket(server.url, team.employee.token);
    const response = await socket.sendMessage({ threadId: team.otherEmployee.id, text: 'Hello' });
    expect(response.error.code).toBe('not_found');
  });

  test("refuses a message to another company's thread", async ({ server, team }) => {
    const otherTeam = await createTestCompany(server);
    const socket = await connectTestSocket(server.url, otherTeam.dispatcher.token);
    const response = await socket.sendMessage({ threadId: team.employee.id, text: 'Hello' });
    expect(response.error.code).toBe('not_found');
  });

  test('refuses a message to a deactivated employee', async ({ server, team }) => {
    await team.admin.api.patch(`/users/${team.employee.id}`, { active: false });
    const socket = await connectTestSocket(server.url, team.dispatcher.token);
    const response = await socket.sendMessage({ threadId: team.employee.id, text: 'Hello' });
    expect(response.error.code).toBe('thread_closed');
  });
});

describe('sending a photo', () => {
  test.for([
    { reader: 'employee', expectedStatus: 200 },
    { reader: 'otherEmployee', expectedStatus: 404 },
  ])(
    'answers $expectedStatus when $reader opens it',
    async ({ reader, expectedStatus }, { server, team }) => {
      const photo = await uploadTestPhoto(team.dispatcher);
      const socket = await connectTestSocket(server.url, team.dispatcher.token);
      await socket.sendMessage({ threadId: team.employee.id, mediaId: photo.id });
      expect((await fetchMediaContent(team[reader], photo)).status).toBe(expectedStatus);
    },
  );

  test("refuses another user's photo", async ({ server, team }) => {
    const photo = await uploadTestPhoto(team.otherEmployee);
    const socket = await connectTestSocket(server.url, team.employee.token);
    expect((await socket.sendMessage({ mediaId: photo.id })).error.code).toBe('not_found');
  });

  test('refuses a file that is not a photo', async ({ server, team }) => {
    const file = await uploadTestFile(team.employee);
    const socket = await connectTestSocket(server.url, team.employee.token);
    expect((await socket.sendMessage({ mediaId: file.id })).error.code).toBe('validation_failed');
  });
});

describe('reading a thread', () => {
  test('sends the receipt to the other side', async ({ server, team: { employee, dispatcher } }) => {
    const socket = await connectTestSocket(server.url, employee.token);
    await socket.sendMessage({ text: 'Done' });
    await readThread(server, dispatcher, employee.id, 1);
    const [{ readAt }] = await fetchMessages(employee, employee.id);
    expect(await socket.waitForFrame('read')).toEqual({
      type: 'read',
      threadId: employee.id,
      sequenceNumber: 1,
      readerRole: 'dispatcher',
      readAt,
    });
  });

  test("leaves the reader's own side unread", async ({ server, team: { employee, dispatcher, admin } }) => {
    await sendTestMessages(server.url, dispatcher, employee.id, ['Call me']);
    await readThread(server, admin, employee.id, 1);
    expect(await fetchMessages(employee, employee.id)).toMatchObject([{ readAt: null }]);
  });

  test('keeps the time of the first read', async ({ server, team: { employee, dispatcher, admin } }) => {
    await sendTestMessages(server.url, employee, employee.id, ['One', 'Two']);
    await readThread(server, dispatcher, employee.id, 1);
    const [{ readAt }] = await fetchMessages(employee, employee.id);
    server.clock.advanceTime(MINUTE_MS);
    await readThread(server, admin, employee.id, 2);
    expect(await fetchMessages(employee, employee.id)).toMatchObject([
      { readAt },
      { readAt: server.clock.getNow().toISOString() },
    ]);
  });

  test('does not cover messages that do not exist yet', async ({
    server,
    team: { employee, dispatcher },
  }) => {
    await sendTestMessages(server.url, dispatcher, employee.id, ['One']);
    await readThread(server, employee, employee.id, 99);
    await sendTestMessages(server.url, dispatcher, employee.id, ['Two']);
    expect(await fetchThreads(employee)).toMatchObject([
      { unreadCount: 1, readSequenceNumbers: { employee: 1 } },
    ]);
  });

  test("ignores a colleague's read", async ({ server, team: { employee, otherEmployee, dispatcher } }) => {
    await sendTestMessages(server.url, dispatcher, employee.id, ['One']);
    await readThread(server, otherEmployee, employee.id, 1);
    expect(await fetchThreads(employee)).toMatchObject([{ unreadCount: 1 }]);
  });
});

describe('GET /threads', () => {
  test('lists every employee for a dispatcher, most recent first', async ({ server, team }) => {
    await sendTestMessages(server.url, team.employee, team.employee.id, ['One', 'Two']);
    expect(await fetchThreads(team.dispatcher)).toMatchObject([
      { employeeName: 'Maya Okafor', unreadCount: 2, lastMessage: { text: 'Two' } },
      { employeeName: 'Diego Ramos', unreadCount: 0, lastMessage: null },
    ]);
  });

  test('lists only their own thread for an employee', async ({ team }) => {
    expect(await fetchThreads(team.employee)).toMatchObject([{ threadId: team.employee.id }]);
  });

  test('shares the unread count between dispatchers', async ({ server, team }) => {
    await sendTestMessages(server.url, team.employee, team.employee.id, ['One', 'Two', 'Three']);
    await readThread(server, team.admin, team.employee.id, 2);
    expect((await fetchThreads(team.dispatcher))[0].unreadCount).toBe(1);
  });

  test("keeps a deactivated employee's thread as read-only", async ({ server, team }) => {
    await sendTestMessages(server.url, team.employee, team.employee.id, ['Goodbye']);
    await team.admin.api.patch(`/users/${team.employee.id}`, { active: false });
    expect((await fetchThreads(team.dispatcher))[0]).toMatchObject({
      threadId: team.employee.id,
      isReadOnly: true,
    });
  });
});

describe('GET /threads/:id/messages', () => {
  test.for([
    { query: '?limit=2', expected: [4, 5] },
    { query: '?afterSequenceNumber=0&limit=2', expected: [1, 2] },
    { query: '?beforeSequenceNumber=4&limit=2', expected: [2, 3] },
    { query: '?afterSequenceNumber=1&beforeSequenceNumber=5', expected: [2, 3, 4] },
  ])('returns $expected for $query', async ({ query, expected }, { server, team: { employee } }) => {
    await sendTestMessages(server.url, employee, employee.id, Array(5).fill('Hello'));
    const messages = await fetchMessages(employee, employee.id, query);
    expect(messages.map((message) => message.sequenceNumber)).toEqual(expected);
  });

  test("returns 404 for a colleague's thread", async ({ team }) => {
    const response = await team.employee.api.get(`/threads/${team.otherEmployee.id}/messages`);
    expect(response).toMatchObject(buildErrorResponse(404, 'not_found'));
  });
});
