import { deleteExpiredCredentialsJob } from '@waypost/backend/modules/auth/auth.jobs';
import { setSubscription } from '@waypost/backend/modules/companies/companies.service';
import { DAY_MS } from '@waypost/domain/time';
import { describe, expect } from 'vitest';
import { buildErrorResponse, createApiClient } from '../support/api-client';
import { test } from '../support/api-test';
import { createTestCompany, signInTestUser } from '../support/test-company';

const INVALID_SESSION_RESPONSE = buildErrorResponse(401, 'session_invalid');

describe('session', () => {
  test('returns 401 without a token', async ({ server }) => {
    expect(await server.api.get('/me')).toMatchObject(INVALID_SESSION_RESPONSE);
  });

  test('returns 401 for an unknown token', async ({ server }) => {
    expect(await createApiClient(server.url, 'unknown').get('/me')).toMatchObject(INVALID_SESSION_RESPONSE);
  });

  test('stores only a hash of the token', async ({ server, team }) => {
    const { rows } = await server.pool.query('SELECT * FROM sessions WHERE user_id = $1', [team.employee.id]);
    expect(Object.values(rows[0]).map(String)).not.toContain(team.employee.token);
  });

  test('expires after 90 days without use', async ({ server, team }) => {
    server.clock.advanceTime(91 * DAY_MS);
    expect(await team.employee.api.get('/me')).toMatchObject(INVALID_SESSION_RESPONSE);
  });

  test('is extended by each use', async ({ server, team }) => {
    server.clock.advanceTime(60 * DAY_MS);
    await team.employee.api.get('/me');
    server.clock.advanceTime(60 * DAY_MS);
    expect((await team.employee.api.get('/me')).status).toBe(200);
  });

  test('is deleted by the clean-up job only after it has expired', async ({ server, team }) => {
    server.clock.advanceTime(60 * DAY_MS);
    await team.employee.api.get('/me');
    server.clock.advanceTime(60 * DAY_MS);
    await deleteExpiredCredentialsJob.run(server.context, {});
    const { rows } = await server.pool.query('SELECT user_id FROM sessions WHERE user_id = ANY($1)', [
      [team.employee.id, team.otherEmployee.id],
    ]);
    expect(rows).toEqual([{ user_id: team.employee.id }]);
  });
});

describe('sign-out', () => {
  test('invalidates the token', async ({ team }) => {
    await team.employee.api.post('/auth/sign-out');
    expect(await team.employee.api.get('/me')).toMatchObject(INVALID_SESSION_RESPONSE);
  });

  test("keeps the user's other sessions", async ({ server, team }) => {
    const otherSession = await signInTestUser(server, team.employee);
    await team.employee.api.post('/auth/sign-out');
    expect((await otherSession.api.get('/me')).status).toBe(200);
  });

  test('works without a subscription', async ({ server, team }) => {
    await setSubscription(server.pool, team.company.id, false);
    expect((await team.employee.api.post('/auth/sign-out')).status).toBe(204);
  });
});

test('returns 401 to the next request of a deactivated user', async ({ team }) => {
  await team.admin.api.patch(`/users/${team.employee.id}`, { active: false });
  expect(await team.employee.api.get('/me/tasks')).toMatchObject(buildErrorResponse(401, 'user_deactivated'));
});

describe('lapsed subscription', () => {
  test.for(['admin', 'dispatcher', 'employee'])('returns 403 to the %s', async (role, { server, team }) => {
    await setSubscription(server.pool, team.company.id, false);
    expect(await team[role].api.get('/me')).toMatchObject(buildErrorResponse(403, 'subscription_inactive'));
  });

  test('does not affect another company', async ({ server, team }) => {
    const otherTeam = await createTestCompany(server);
    await setSubscription(server.pool, team.company.id, false);
    expect((await otherTeam.employee.api.get('/me')).status).toBe(200);
  });

  test('admits users again after renewal', async ({ server, team }) => {
    await setSubscription(server.pool, team.company.id, false);
    await setSubscription(server.pool, team.company.id, true);
    expect((await team.employee.api.get('/me')).status).toBe(200);
  });
});
