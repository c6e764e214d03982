import { describe, expect, onTestFinished, vi } from 'vitest';
import { test } from '../support/api-test';
import { createTestTask, postCheckIn } from '../support/test-tasks';

const POSITION = { lat: 38.912345, lng: -77.036789 };

/** Makes PostgreSQL refuse a check-in with an error whose `detail` holds the whole row. */
async function postFailingCheckIn(server, team) {
  const task = await createTestTask(team, { status: 'accepted' });
  await server.pool.query('ALTER TABLE check_ins ADD CONSTRAINT always_fails CHECK (false) NOT VALID');
  onTestFinished(() => server.pool.query('ALTER TABLE check_ins DROP CONSTRAINT always_fails'));
  return postCheckIn(team.employee, task, POSITION);
}

describe('unexpected error', () => {
  test('is logged with its route and cause', async ({ server, team }) => {
    await postFailingCheckIn(server, team);
    expect(JSON.parse(server.logLines.at(-1))).toMatchObject({
      level: 'error',
      message: expect.stringMatching(/^POST \/tasks\/.+\/check-ins failed$/),
      stack: expect.stringContaining('always_fails'),
    });
  });

  test('is logged without the token', async ({ server, team }) => {
    await postFailingCheckIn(server, team);
    expect(server.logLines.join()).not.toContain(team.employee.token);
  });

  test('is logged without coordinates', async ({ server, team }) => {
    await postFailingCheckIn(server, team);
    expect(server.logLines.join()).not.toMatch(/38\.9123|77\.0367/);
  });

  test('is answered without its cause', async ({ server, team }) => {
    const { body } = await postFailingCheckIn(server, team);
    expect(body).toEqual({ error: { code: 'internal_error', message: 'Unexpected server error' } });
  });
});

test('logs a failed sign-in mail without its code', async ({ server, team }) => {
  vi.spyOn(server.mailer, 'sendMail').mockImplementationOnce((message) => {
    server.mailer.messages.push(message);
    return Promise.reject(Object.assign(new Error('Mailbox is full'), { rejectedMessage: message }));
  });
  await server.api.post('/auth/code', { email: team.employee.email });
  const logLine = server.logLines.find((line) => line.includes('Mailbox is full'));
  expect(logLine).not.toContain(server.mailer.getLastCode(team.employee.email));
});
