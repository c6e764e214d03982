import { MESSAGE_PAGE_SIZE } from '@waypost/domain/chat';
import { chatDraftChanged, selectChatDraft } from '@waypost/mobile/store/chat/chat-drafts-slice';
import { selectThreadSummaries, selectUnreadMessageCount } from '@waypost/mobile/store/chat/chat-selectors';
import { threadsReceived } from '@waypost/mobile/store/chat/chat-slice';
import { fetchOlderMessages, markThreadRead } from '@waypost/mobile/store/chat/chat-thunks';
import { sendDraft } from '@waypost/mobile/store/chat/send-draft';
import { selectThreadEntries } from '@waypost/mobile/store/chat/thread-entries';
import { enqueueMessage } from '@waypost/mobile/store/queue/enqueue';
import { describe, expect, vi } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { test } from '../support/api-test';
import { startOfflineSession, startPhoneSession } from '../support/phone-session';
import { createTestUser } from '../support/test-company';
import { NodeWebSocket, sendTestMessages } from '../support/test-socket';

function buildTexts(textCount) {
  return Array.from({ length: textCount }, (_, index) => `Message ${index + 1}`);
}

function pollEntries(phone, threadId) {
  return expect.poll(() => phone.selectState(selectThreadEntries, threadId));
}

function pollTexts(phone, threadId) {
  return expect.poll(() => phone.selectState(selectThreadEntries, threadId).map((entry) => entry.text));
}

function pollUnreadCount(phone) {
  return expect.poll(() => phone.selectState(selectUnreadMessageCount));
}

async function fetchStoredTexts(employee) {
  const { messages } = await requireSuccess(employee.api.get(`/threads/${employee.id}/messages`));
  return messages.map((message) => message.text);
}

/** A socket that loses the received frames of `lostTypes`, and records them in `lostFrames`. */
function createLossySocket(url, lostTypes, lostFrames = []) {
  const socket = new NodeWebSocket(url);
  const emitEvent = socket.emit.bind(socket);
  socket.emit = (eventName, ...eventArguments) => {
    const frame = eventName === 'message' ? JSON.parse(eventArguments[0]) : null;
    return lostTypes.includes(frame?.type) ? lostFrames.push(frame) : emitEvent(eventName, ...eventArguments);
  };
  return socket;
}

describe('sending', () => {
  test('delivers offline messages once and in order after a restart', async ({
    server,
    team: { employee },
  }) => {
    const phone = await startOfflineSession(server, employee);
    for (const text of buildTexts(5)) await phone.dispatch(enqueueMessage({ threadId: employee.id, text }));
    await phone.restartApp();
    phone.setOffline(false);
    await phone.waitUntilSent();
    expect(await fetchStoredTexts(employee)).toEqual(buildTexts(5));
  });

  test('stores a message once when its acknowledgement is lost', async ({ server, team: { employee } }) => {
    const lostFrames = [];
    const createSocket = vi
      .fn((url) => new NodeWebSocket(url))
      .mockImplementationOnce((url) => createLossySocket(url, ['ack'], lostFrames));
    const phone = await startPhoneSession(server, employee, { createSocket });
    await phone.dispatch(enqueueMessage({ threadId: employee.id, text: 'Done' }));
    await expect.poll(() => lostFrames).toHaveLength(1);

    createSocket.mock.results[0].value.terminate();
    await phone.waitUntilSent();
    expect(await fetchStoredTexts(employee)).toEqual(['Done']);
  });

  test('shows an unacknowledged message once when it is stored', async ({ server, team: { employee } }) => {
    const createSocket = (url) => createLossySocket(url, ['ack']);
    const phone = await startPhoneSession(server, employee, { createSocket });
    await phone.dispatch(enqueueMessage({ threadId: employee.id, text: 'Done' }));
    await pollEntries(phone, employee.id).toMatchObject([{ text: 'Done', delivery: 'sent' }]);
  });

  test('keeps the draft when the queue cannot be stored', async ({ server, team: { employee } }) => {
    const phone = await startOfflineSession(server, employee);
    phone.dispatch(chatDraftChanged({ threadId: employee.id, text: 'Done' }));
    vi.spyOn(phone.services.storage, 'setItem').mockRejectedValue(new Error('Disk is full'));
    await expect(phone.dispatch(sendDraft(employee.id, []))).rejects.toThrow();
    expect(phone.selectState(selectChatDraft, employee.id)).toBe('Done');
  });
});

describe('receiving', () => {
  test('fetches every message missed while offline', async ({ server, team: { employee, dispatcher } }) => {
    await sendTestMessages(server.url, dispatcher, employee.id, ['Before']);
    const phone = await startPhoneSession(server, employee);
    await pollTexts(phone, employee.id).toEqual(['Before']);

    phone.setOffline(true);
    await sendTestMessages(server.url, dispatcher, employee.id, buildTexts(220));
    phone.setOffline(false);
    await pollTexts(phone, employee.id).toEqual(['Before', ...buildTexts(220)]);
  });

  test('keeps the last page readable after an offline restart', async ({ server, team }) => {
    const threadId = team.employee.id;
    const texts = buildTexts(MESSAGE_PAGE_SIZE + 10);
    await sendTestMessages(server.url, team.employee, threadId, texts);
    const phone = await startPhoneSession(server, team.employee);
    await pollTexts(phone, threadId).toContain('Message 20');
    await phone.dispatch(fetchOlderMessages(threadId));
    await phone.session.flushStorage();

    phone.setOffline(true);
    await phone.restartApp();
    await pollTexts(phone, threadId).toEqual(texts.slice(-MESSAGE_PAGE_SIZE));
  });

  test("adds a new employee's thread with their first message", async ({ server, team }) => {
    const phone = await startPhoneSession(server, team.dispatcher);
    const employee = await createTestUser(server, team.company);
    await sendTestMessages(server.url, employee, employee.id, ['Hello']);
    await pollUnreadCount(phone).toBe(1);
  });

  test("removes other employees' messages from a demoted dispatcher's phone", async ({ server, team }) => {
    await sendTestMessages(server.url, team.employee, team.employee.id, ['Hello']);
    const phone = await startPhoneSession(server, team.dispatcher);
    await pollTexts(phone, team.employee.id).toEqual(['Hello']);
    await team.admin.api.patch(`/users/${team.dispatcher.id}`, { role: 'employee' });
    await pollTexts(phone, team.employee.id).toEqual([]);
  });

  test('moves the thread of a new message to the top', async ({ server, team }) => {
    const phone = await startPhoneSession(server, team.dispatcher);
    const pollFirstName = () => expect.poll(() => phone.selectState(selectThreadSummaries)[0]?.employeeName);
    await pollFirstName().toBe('Diego Ramos');
    await sendTestMessages(server.url, team.employee, team.employee.id, ['Hello']);
    await pollFirstName().toBe('Maya Okafor');
  });
});

describe('unread count', () => {
  test("ignores another dispatcher's messages", async ({ server, team }) => {
    const phone = await startPhoneSession(server, team.dispatcher);
    await sendTestMessages(server.url, team.admin, team.employee.id, ['Question']);
    await sendTestMessages(server.url, team.employee, team.employee.id, ['Answer']);
    await pollTexts(phone, team.employee.id).toEqual(['Question', 'Answer']);
    await pollUnreadCount(phone).toBe(1);
  });

  test('clears when another dispatcher reads the thread', async ({ server, team }) => {
    await sendTestMessages(server.url, team.employee, team.employee.id, ['One', 'Two']);
    const phone = await startPhoneSession(server, team.dispatcher);
    await pollUnreadCount(phone).toBe(2);
    const adminPhone = await startPhoneSession(server, team.admin);
    adminPhone.dispatch(markThreadRead(team.employee.id, 2));
    await pollUnreadCount(phone).toBe(0);
  });

  test('survives a thread list that predates the last message', async ({ server, team }) => {
    const phone = await startPhoneSession(server, team.employee);
    const { threads } = await requireSuccess(team.employee.api.get('/threads'));
    await sendTestMessages(server.url, team.dispatcher, team.employee.id, ['Hello']);
    await pollUnreadCount(phone).toBe(1);
    phone.dispatch(threadsReceived(threads));
    expect(phone.selectState(selectUnreadMessageCount)).toBe(1);
  });
});

test('reports a read made offline after reconnecting', async ({ server, team: { employee, dispatcher } }) => {
  await sendTestMessages(server.url, dispatcher, employee.id, ['Call me']);
  const dispatcherPhone = await startPhoneSession(server, dispatcher);
  const phone = await startOfflineSession(server, employee);
  phone.dispatch(markThreadRead(employee.id, 1));
  phone.setOffline(false);
  await pollEntries(dispatcherPhone, employee.id).toMatchObject([{ delivery: 'read' }]);
});
