import { addMilliseconds, HOUR_MS } from '@waypost/domain/time';
import { describe, expect } from 'vitest';
import { buildErrorResponse } from '../support/api-client';
import { test } from '../support/api-test';
import {
  createTestTask,
  fetchTaskDetail,
  postComment,
  postReplacement,
  postStatus,
} from '../support/test-tasks';

describe('comment', () => {
  test('appears in history with its author', async ({ team }) => {
    const task = await createTestTask(team);
    await postComment(team.employee, task, { text: 'Compressor is seized' });
    const { events } = await fetchTaskDetail(team.dispatcher, task);
    expect(events.at(-1)).toMatchObject({
      type: 'comment',
      text: 'Compressor is seized',
      userName: 'Maya Okafor',
    });
  });

  test('does not raise the version', async ({ team }) => {
    const task = await createTestTask(team);
    const { body } = await postComment(team.dispatcher, task, { text: 'Bring a ladder' });
    expect(body.task.version).toBe(task.version);
  });

  test.for(['completed', 'cancelled'])('is accepted in status %s', async (status, { team }) => {
    const task = await createTestTask(team, { status });
    expect((await postComment(team.employee, task, { text: 'Invoice left on site' })).status).toBe(200);
  });

  test('is ordered by the time of writing, not of upload', async ({ server, team }) => {
    const task = await createTestTask(team);
    server.clock.advanceTime(2 * HOUR_MS);
    await postComment(team.dispatcher, task, { text: 'Written second' });
    await postComment(team.employee, task, {
      text: 'Written first',
      at: addMilliseconds(task.createdAt, HOUR_MS),
    });
    const { events } = await fetchTaskDetail(team.dispatcher, task);
    expect(events.map((event) => event.text)).toEqual([null, 'Written first', 'Written second']);
  });

  test('returns 400 without text or photos', async ({ team }) => {
    const response = await postComment(team.employee, await createTestTask(team), { text: '  ' });
    expect(response).toMatchObject(buildErrorResponse(400, 'validation_failed'));
  });

  test('returns 404 to an employee who was never assigned', async ({ team }) => {
    const response = await postComment(team.otherEmployee, await createTestTask(team), { text: 'Hello' });
    expect(response).toMatchObject(buildErrorResponse(404, 'not_found'));
  });
});

describe('refused action sent as a comment', () => {
  test('flags the task and keeps its status', async ({ team }) => {
    const task = await createTestTask(team, { status: 'cancelled' });
    const { body } = await postComment(team.employee, task, { attemptedAction: 'complete' });
    expect(body.task).toMatchObject({ status: 'cancelled', hasConflictingWork: true });
  });

  test('flags the last of successive replacements', async ({ team }) => {
    const task = await createTestTask(team, { status: 'accepted' });
    const firstReplacement = (await postReplacement(team.dispatcher, task)).body.task;
    const secondReplacement = (await postReplacement(team.dispatcher, firstReplacement)).body.task;
    await postComment(team.employee, task, { attemptedAction: 'complete' });
    expect((await fetchTaskDetail(team.dispatcher, secondReplacement)).task.hasConflictingWork).toBe(true);
  });
});

describe('failed visit', () => {
  test('changes neither the status nor the version', async ({ team }) => {
    const task = await createTestTask(team, { status: 'in_progress' });
    const { body } = await postComment(team.employee, task, { failedVisitReason: 'client_absent' });
    expect(body.task).toMatchObject({
      status: 'in_progress',
      version: task.version,
      failedVisitAt: body.event.at,
    });
  });

  test('is cleared by a later completion', async ({ team }) => {
    const task = await createTestTask(team, { status: 'in_progress' });
    await postComment(team.employee, task, { failedVisitReason: 'client_absent' });
    expect((await postStatus(team.employee, task, 'completed')).body.task.failedVisitAt).toBeNull();
  });
});
