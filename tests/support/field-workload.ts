import { randomBytes, randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';
import { createApiClient, requireSuccess } from './api-client';
import { postMedia, putMediaContent } from './test-media';
import { connectTestSocket } from './test-socket';
import { buildTaskRequest, postComment, postStatus } from './test-tasks';
import { buildFix, postFixes, putShift } from './test-tracking';

const WORKER_COUNT = 6;
const FILE_SIZE_BYTES = 256 * 1024;
const RETRY_OPTIONS = { timeout: 100_000, interval: 50 };

async function sendChatMessage({ url, token }, fields) {
  const socket = await connectTestSocket(url, token);
  const frame = await socket.sendMessage(fields).finally(() => socket.close());
  expect(frame.type).toBe('ack');
}

/**
 * Keeps recording visits, each with one write of every kind. As on a phone, a write is repeated with the
 * same clientId until it is acknowledged, and never after that. `getServerUrl` is called for each attempt.
 */
export async function startFieldWorkload({ dispatcher, employee }, getServerUrl: () => string) {
  const startedAt = new Date();
  const visits = [];
  let fixCount = 0;
  let isRunning = true;

  function repeatUntilAcknowledged({ token }, sendWrite) {
    return vi.waitFor(() => {
      const url = getServerUrl();
      return sendWrite({ url, token, api: createApiClient(url, token) });
    }, RETRY_OPTIONS);
  }

  function sendRequest(user, buildRequest) {
    return repeatUntilAcknowledged(user, (client) => requireSuccess(buildRequest(client)));
  }

  async function recordVisit() {
    const [statusId, mediaId, commentId, messageId] = Array.from({ length: 4 }, () => randomUUID());
    const taskRequest = buildTaskRequest({ assigneeId: employee.id });
    const fix = buildFix({ at: new Date(startedAt.getTime() + ++fixCount).toISOString() });
    const content = randomBytes(FILE_SIZE_BYTES);

    const { task } = await sendRequest(dispatcher, ({ api }) => api.post('/tasks', taskRequest));
    await sendRequest(employee, (user) => postStatus(user, task, 'accepted', { clientId: statusId }));
    const { media } = await sendRequest(employee, (user) =>
      postMedia(user, { clientId: mediaId, kind: 'file' }),
    );
    await sendRequest(employee, (user) => putMediaContent(user, media, content));
    await sendRequest(employee, (user) =>
      postComment(user, task, { clientId: commentId, mediaIds: [mediaId] }),
    );
    await sendRequest(employee, (user) => postFixes(user, [fix]));
    await repeatUntilAcknowledged(employee, (user) =>
      sendChatMessage(user, { clientId: messageId, text: 'Done' }),
    );
    visits.push({ taskId: task.id, statusId, mediaId, commentId, messageId, fix, content });
  }

  await sendRequest(employee, (user) => putShift(user, true, startedAt.toISOString()));
  const workers = Array.from({ length: WORKER_COUNT }, async () => {
    while (isRunning) await recordVisit();
  });

  return {
    /** Resolves when a visit that started after this call has been recorded. */
    async waitForProgress() {
      const expectedCount = visits.length + WORKER_COUNT + 1;
      await vi.waitUntil(() => visits.length >= expectedCount, RETRY_OPTIONS);
    },
    /** Finishes the visits in progress. */
    async stop() {
      isRunning = false;
      await Promise.all(workers);
      return { startedAt, visits };
    },
  };
}

/** The database holds exactly the acknowledged writes, and `api` serves each upload byte for byte. */
export async function expectStoredExactlyOnce(database, api, { startedAt, visits }) {
  async function expectValues(sql: string, expectedValues: string[]) {
    const { rows } = await database.query({ text: sql, values: [startedAt], rowMode: 'array' });
    expect(rows.flat().sort(), sql).toEqual(expectedValues.sort());
  }

  await expectValues(
    'SELECT id FROM tasks WHERE created_at >= $1',
    visits.map((visit) => visit.taskId),
  );
  await expectValues(
    'SELECT client_id FROM task_events WHERE received_at >= $1 AND client_id IS NOT NULL',
    visits.flatMap((visit) => [visit.statusId, visit.commentId]),
  );
  await expectValues(
    'SELECT client_id FROM messages WHERE sent_at >= $1',
    visits.map((visit) => visit.messageId),
  );
  await expectValues(
    'SELECT at FROM location_fixes WHERE at >= $1',
    visits.map((visit) => visit.fix.at),
  );
  for (const { mediaId, content } of visits) {
    const storedContent = await requireSuccess(api.get(`/media/${mediaId}/content`));
    expect(content.equals(storedContent), `content of media ${mediaId}`).toBe(true);
  }
}
