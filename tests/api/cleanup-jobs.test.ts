import { clearStoredResponsesJob } from '@waypost/backend/jobs/idempotency.jobs';
import { deleteExpiredCredentialsJob } from '@waypost/backend/modules/auth/auth.jobs';
import { DAY_MS, HOUR_MS } from '@waypost/domain/time';
import { expect } from 'vitest';
import { buildErrorResponse, requireSuccess } from '../support/api-client';
import { test } from '../support/api-test';
import { countCompanyTasks } from '../support/test-imports';
import { buildTaskRequest } from '../support/test-tasks';

async function repeatTaskCreation(server, { dispatcher }, delayDays: number) {
  const request = buildTaskRequest();
  server.clock.advanceTime(-delayDays * DAY_MS);
  const firstBody = await requireSuccess(dispatcher.api.post('/tasks', request));
  server.clock.resetTime();
  await clearStoredResponsesJob.run(server.context, {});
  return { firstBody, response: await dispatcher.api.post('/tasks', request) };
}

test('schedules every clean-up job', async ({ server }) => {
  const schedules = await server.context.jobQueue.getSchedules();
  expect(schedules.map(({ name }) => name)).toEqual(
    expect.arrayContaining([
      'clear-stored-responses',
      'delete-expired-credentials',
      'delete-expired-fixes',
      'delete-unused-media',
    ]),
  );
});

test('deletes a sign-in code only after a day', async ({ server }) => {
  await server.api.post('/auth/code', { email: 'old@example.com' });
  server.clock.advanceTime(25 * HOUR_MS);
  await server.api.post('/auth/code', { email: 'recent@example.com' });
  await deleteExpiredCredentialsJob.run(server.context, {});
  const { rows } = await server.pool.query('SELECT email FROM sign_in_states');
  expect(rows).toEqual([{ email: 'recent@example.com' }]);
});

test('returns the first response to a retry after 179 days', async ({ server, team }) => {
  const { firstBody, response } = await repeatTaskCreation(server, team, 179);
  expect(response.body).toEqual(firstBody);
});

test('does not apply a retry whose stored response has been cleared', async ({ server, team }) => {
  const { response } = await repeatTaskCreation(server, team, 181);
  expect(response).toMatchObject(buildErrorResponse(410, 'already_applied'));
  expect(await countCompanyTasks(server, team.company)).toBe(1);
});
