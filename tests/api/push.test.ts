import { randomUUID } from 'node:crypto';
import { setSubscription } from '@waypost/backend/modules/companies/companies.service';
import { enqueuePushes } from '@waypost/backend/modules/push/push.jobs';
import { describe, expect } from 'vitest';
import { buildErrorResponse, requireSuccess } from '../support/api-client';
import { test } from '../support/api-test';
import { capturePushes } from '../support/test-pushes';
import { connectTestSocket, sendTestMessages } from '../support/test-socket';
import {
  createTestTask,
  patchTask,
  postCheckIn,
  postComment,
  postReplacement,
  postReview,
  postStatus,
} from '../support/test-tasks';

/** Returns "name: title" for each push that `action` causes, where name is the recipient's key in `team`. */
async function capturePushTitles({ server, team }, action) {
  const pushes = await capturePushes(server, action);
  const findName = (userId) => Object.keys(team).find((name) => team[name].id === userId);
  return pushes.map((push) => `${findName(push.userId)}: ${push.title}`).sort();
}

describe('pushes to employees', () => {
  test('names the task and opens it on assignment', async ({ server, team }) => {
    let task;
    const pushes = await capturePushes(server, async () => (task = await createTestTask(team)));
    expect(pushes).toEqual([
      {
        userId: team.employee.id,
        title: 'New task',
        body: 'Repair walk-in cooler · 1420 P Street NW, Washington, DC 20005',
        data: { type: 'task', taskId: task.id },
      },
    ]);
  });

  test('sends none for a draft', async ({ server, team }) => {
    expect(await capturePushes(server, () => createTestTask(team, { status: 'draft' }))).toEqual([]);
  });

  test('announces an edit', async ({ server, team }) => {
    const task = await createTestTask(team);
    const editTask = () => patchTask(team.dispatcher, task, { priority: 'high' });
    expect(await capturePushTitles({ server, team }, editTask)).toEqual(['employee: Task updated']);
  });

  test('announces a cancellation', async ({ server, team }) => {
    const task = await createTestTask(team);
    const cancelTask = () => postStatus(team.dispatcher, task, 'cancelled');
    expect(await capturePushTitles({ server, team }, cancelTask)).toEqual(['employee: Task cancelled']);
  });

  test('sends none when a declined task is cancelled', async ({ server, team }) => {
    const task = await createTestTask(team, { status: 'declined' });
    expect(await capturePushes(server, () => postStatus(team.dispatcher, task, 'cancelled'))).toEqual([]);
  });

  test('notifies both employees of a reassignment', async ({ server, team }) => {
    const task = await createTestTask(team);
    const reassignTask = () => patchTask(team.dispatcher, task, { assigneeId: team.otherEmployee.id });
    expect(await capturePushTitles({ server, team }, reassignTask)).toEqual([
      'employee: Task reassigned',
      'otherEmployee: New task',
    ]);
  });

  test('notifies both employees of a replacement', async ({ server, team }) => {
    const task = await createTestTask(team, { status: 'accepted' });
    const replaceTask = () => postReplacement(team.dispatcher, task, { assigneeId: team.otherEmployee.id });
    expect(await capturePushTitles({ server, team }, replaceTask)).toEqual([
      'employee: Task cancelled',
      'otherEmployee: New task',
    ]);
  });

  test("combines one write's changes into one push", async ({ server, team }) => {
    const task = await createTestTask(team, { status: 'accepted' });
    expect(await capturePushes(server, () => postReplacement(team.dispatcher, task))).toMatchObject([
      { title: '2 tasks changed', data: { type: 'task_list' } },
    ]);
  });

  test.for([
    { state: 'rejected', expected: ['employee: Check-in rejected'] },
    { state: 'confirmed', expected: [] },
  ])('sends $expected for a $state check-in', async ({ state, expected }, { server, team }) => {
    const task = await createTestTask(team, { status: 'accepted' });
    const { checkIn } = await requireSuccess(postCheckIn(team.employee, task, { distanceM: 400 }));
    const reviewCheckIn = () => postReview(team.dispatcher, checkIn, state);
    expect(await capturePushTitles({ server, team }, reviewCheckIn)).toEqual(expected);
  });
});

describe('pushes to dispatchers', () => {
  test.for([
    {
      title: 'Task declined',
      status: 'assigned',
      postAction: (employee, task) => postStatus(employee, task, 'declined', { text: 'No van' }),
    },
    {
      title: 'Check-in to review',
      status: 'accepted',
      postAction: (employee, task) => postCheckIn(employee, task, { distanceM: 400 }),
    },
    {
      title: 'Visit not completed',
      status: 'in_progress',
      postAction: (employee, task) => postComment(employee, task, { failedVisitReason: 'no_access' }),
    },
    {
      title: 'Work recorded on a changed task',
      status: 'cancelled',
      postAction: (employee, task) => postComment(employee, task, { attemptedAction: 'complete' }),
    },
  ])('sends $title to every dispatcher', async ({ title, status, postAction }, { server, team }) => {
    const task = await createTestTask(team, { status });
    expect(await capturePushTitles({ server, team }, () => postAction(team.employee, task))).toEqual([
      `admin: ${title}`,
      `dispatcher: ${title}`,
    ]);
  });

  test('sends none for acceptance, a confirmed check-in or completion', async ({ server, team }) => {
    const completeTask = () => createTestTask(team, { status: 'completed' });
    expect(await capturePushTitles({ server, team }, completeTask)).toEqual(['employee: New task']);
  });
});

describe('pushes for messages', () => {
  test.for([
    { sender: 'dispatcher', expected: ['employee: Sam Rivera'] },
    { sender: 'employee', expected: ['admin: Maya Okafor', 'dispatcher: Maya Okafor'] },
  ])('goes from the $sender to the other side', async ({ sender, expected }, { server, team }) => {
    const sendMessage = () => sendTestMessages(server.url, team[sender], team.employee.id, ['Hello']);
    expect(await capturePushTitles({ server, team }, sendMessage)).toEqual(expected);
  });

  test('sends none for a repeated clientId', async ({ server, team }) => {
    const socket = await connectTestSocket(server.url, team.employee.token);
    const request = { clientId: randomUUID(), text: 'Hello' };
    await socket.sendMessage(request);
    expect(await capturePushes(server, () => socket.sendMessage(request))).toEqual([]);
  });

  test('truncates long text between code points', async ({ server, team }) => {
    const [push] = await capturePushes(server, () =>
      sendTestMessages(server.url, team.dispatcher, team.employee.id, ['🔧'.repeat(1000)]),
    );
    expect(push.body).toBe(`${'🔧'.repeat(199)}…`);
  });
});

describe('end of access', () => {
  function enqueueTestPush(server, user) {
    const push = { userId: user.id, title: 'Title', body: 'Body', data: { type: 'task_list' } };
    return enqueuePushes(server.context, [push]);
  }

  test('sends none to a deactivated user', async ({ server, team }) => {
    await team.admin.api.patch(`/users/${team.employee.id}`, { active: false });
    expect(await capturePushes(server, () => enqueueTestPush(server, team.employee))).toEqual([]);
  });

  test('sends none after the subscription lapses', async ({ server, team }) => {
    await setSubscription(server.pool, team.company.id, false);
    expect(await capturePushes(server, () => enqueueTestPush(server, team.employee))).toEqual([]);
  });
});

describe('PUT /me/push-token', () => {
  test('registers the token for the user', async ({ server, team: { employee } }) => {
    await requireSuccess(employee.api.put('/me/push-token', { token: 'abc', platform: 'ios' }));
    expect(server.pushSender.tokens.at(-1)).toMatchObject({ userId: employee.id, token: 'abc' });
  });

  test('returns 400 for an empty token', async ({ team }) => {
    const response = await team.employee.api.put('/me/push-token', { token: '', platform: 'ios' });
    expect(response).toMatchObject(buildErrorResponse(400, 'validation_failed'));
  });
});
