import { setSubscription } from '@waypost/backend/modules/companies/companies.service';
import { MINUTE_MS } from '@waypost/domain/time';
import { describe, expect, vi } from 'vitest';
import { buildErrorResponse, createApiClient } from '../support/api-client';
import { test } from '../support/api-test';
import { createUniqueEmail } from '../support/test-company';

const INVALID_CODE_RESPONSE = buildErrorResponse(401, 'sign_in_code_invalid');
const LOCKED_RESPONSE = buildErrorResponse(429, 'email_locked');

const postCodeRequest = (server, email) => server.api.post('/auth/code', { email });
const postCode = (server, email, code) => server.api.post('/auth/verify', { email, code });

async function requestCode(server, email) {
  await postCodeRequest(server, email);
  return server.mailer.getLastCode(email);
}

async function signIn(server, email) {
  return postCode(server, email, await requestCode(server, email));
}

/** Sends the requests in parallel. */
function postInvalidCodes(server, email, count) {
  const invalidCode = server.mailer.getLastCode(email) === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: count }, () => postCode(server, email, invalidCode)));
}

/** Sends the requests in parallel. */
function postCodeRequests(server, email, count) {
  return Promise.all(Array.from({ length: count }, () => postCodeRequest(server, email)));
}

describe('POST /auth/code', () => {
  test('e-mails a six-digit code', async ({ server, team }) => {
    expect(await requestCode(server, team.employee.email)).toMatch(/^\d{6}$/);
  });

  test('ignores the case of the address and the spaces around it', async ({ server, team }) => {
    await postCodeRequest(server, `  ${team.employee.email.toUpperCase()} `);
    expect(server.mailer.getLastCode(team.employee.email)).toBeDefined();
  });

  test('returns 204 for an unknown address', async ({ server }) => {
    expect((await postCodeRequest(server, createUniqueEmail())).status).toBe(204);
  });

  test('sends no mail to an unknown address', async ({ server }) => {
    expect(await requestCode(server, createUniqueEmail())).toBeUndefined();
  });

  test('sends no mail to a deactivated user', async ({ server, team }) => {
    await team.admin.api.patch(`/users/${team.employee.id}`, { active: false });
    expect(await requestCode(server, team.employee.email)).toBeUndefined();
  });

  test('responds before the mail is delivered', async ({ server, team }) => {
    vi.spyOn(server.mailer, 'sendMail').mockReturnValueOnce(new Promise(() => {}));
    expect((await postCodeRequest(server, team.employee.email)).status).toBe(204);
  });

  test('returns 204 when delivery fails', async ({ server, team }) => {
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('SMTP connection refused'));
    expect((await postCodeRequest(server, team.employee.email)).status).toBe(204);
  });

  test('stores only a hash of the code', async ({ server, team }) => {
    const { email } = team.employee;
    const code = await requestCode(server, email);
    const { rows } = await server.pool.query('SELECT * FROM sign_in_states WHERE email = $1', [email]);
    expect(Object.values(rows[0]).map(String)).not.toContain(code);
  });
});

describe('POST /auth/verify', () => {
  test('returns the user and the company', async ({ server, team }) => {
    const { body } = await signIn(server, team.employee.email);
    expect(body).toMatchObject({ user: { id: team.employee.id }, company: team.company });
  });

  test('returns a token that authenticates later requests', async ({ server, team }) => {
    const { body } = await signIn(server, team.employee.email);
    expect((await createApiClient(server.url, body.token).get('/me')).status).toBe(200);
  });

  test('reports an inactive subscription instead of refusing', async ({ server, team }) => {
    await setSubscription(server.pool, team.company.id, false);
    const { body } = await signIn(server, team.employee.email);
    expect(body.company.subscriptionActive).toBe(false);
  });

  test('refuses a wrong code', async ({ server, team }) => {
    await requestCode(server, team.employee.email);
    expect(await postInvalidCodes(server, team.employee.email, 1)).toMatchObject([INVALID_CODE_RESPONSE]);
  });

  test('refuses the code of another address', async ({ server, team }) => {
    const code = await requestCode(server, team.employee.email);
    expect(await postCode(server, team.admin.email, code)).toMatchObject(INVALID_CODE_RESPONSE);
  });

  test.for([
    { ageMs: 10 * MINUTE_MS - 1, status: 200 },
    { ageMs: 10 * MINUTE_MS, status: 401 },
  ])('returns $status for a code that is $ageMs ms old', async ({ ageMs, status }, { server, team }) => {
    server.clock.setTime(new Date());
    const code = await requestCode(server, team.employee.email);
    server.clock.advanceTime(ageMs);
    expect((await postCode(server, team.employee.email, code)).status).toBe(status);
  });

  test('accepts a code once, even from parallel requests', async ({ server, team }) => {
    const code = await requestCode(server, team.employee.email);
    const responses = await Promise.all([1, 2, 3].map(() => postCode(server, team.employee.email, code)));
    expect(responses.map((response) => response.status).sort()).toEqual([200, 401, 401]);
  });

  test('refuses the code of a user who was deactivated after requesting it', async ({ server, team }) => {
    const code = await requestCode(server, team.employee.email);
    await team.admin.api.patch(`/users/${team.employee.id}`, { active: false });
    expect(await postCode(server, team.employee.email, code)).toMatchObject(INVALID_CODE_RESPONSE);
  });
});

describe('lockout', () => {
  test('accepts the correct code after 4 wrong codes', async ({ server, team }) => {
    const code = await requestCode(server, team.employee.email);
    await postInvalidCodes(server, team.employee.email, 4);
    expect((await postCode(server, team.employee.email, code)).status).toBe(200);
  });

  test('refuses the correct code after 5 wrong codes', async ({ server, team }) => {
    const code = await requestCode(server, team.employee.email);
    await postInvalidCodes(server, team.employee.email, 5);
    expect(await postCode(server, team.employee.email, code)).toMatchObject(LOCKED_RESPONSE);
  });

  test('counts wrong codes across newly requested codes', async ({ server, team }) => {
    const { email } = team.employee;
    await requestCode(server, email);
    await postInvalidCodes(server, email, 3);
    const code = await requestCode(server, email);
    await postInvalidCodes(server, email, 2);
    expect(await postCode(server, email, code)).toMatchObject(LOCKED_RESPONSE);
  });

  test('checks only 5 of 20 parallel wrong codes', async ({ server, team }) => {
    await requestCode(server, team.employee.email);
    const responses = await postInvalidCodes(server, team.employee.email, 20);
    expect(responses.filter((response) => response.status === 401)).toHaveLength(5);
  });

  test('locks an unknown address too', async ({ server }) => {
    const email = createUniqueEmail();
    await postInvalidCodes(server, email, 5);
    expect(await postCodeRequest(server, email)).toMatchObject(LOCKED_RESPONSE);
  });

  test('gives the remaining seconds in Retry-After', async ({ server, team }) => {
    server.clock.setTime(new Date());
    await postInvalidCodes(server, team.employee.email, 5);
    server.clock.advanceTime(5 * MINUTE_MS);
    const { headers } = await postCodeRequest(server, team.employee.email);
    expect(headers.get('Retry-After')).toBe('600');
  });

  test('ends after 15 minutes', async ({ server, team }) => {
    await postInvalidCodes(server, team.employee.email, 5);
    server.clock.advanceTime(15 * MINUTE_MS);
    expect((await signIn(server, team.employee.email)).status).toBe(200);
  });

  test('resets the count of wrong codes on sign-in', async ({ server, team }) => {
    const { email } = team.employee;
    await postInvalidCodes(server, email, 4);
    await signIn(server, email);
    await postInvalidCodes(server, email, 4);
    expect((await signIn(server, email)).status).toBe(200);
  });
});

describe('code rate limit', () => {
  test('sends only 5 codes for 12 parallel requests', async ({ server, team }) => {
    await postCodeRequests(server, team.employee.email, 12);
    expect(server.mailer.messages.filter((message) => message.to === team.employee.email)).toHaveLength(5);
  });

  test('applies to an unknown address too', async ({ server }) => {
    const email = createUniqueEmail();
    await postCodeRequests(server, email, 5);
    expect(await postCodeRequest(server, email)).toMatchObject(buildErrorResponse(429, 'rate_limited'));
  });

  test('keeps the last sent code valid', async ({ server, team }) => {
    const { email } = team.employee;
    await postCodeRequests(server, email, 4);
    const code = await requestCode(server, email);
    await postCodeRequest(server, email);
    expect((await postCode(server, email, code)).status).toBe(200);
  });

  test('ends after 15 minutes', async ({ server, team }) => {
    await postCodeRequests(server, team.employee.email, 5);
    server.clock.advanceTime(15 * MINUTE_MS);
    expect((await postCodeRequest(server, team.employee.email)).status).toBe(204);
  });
});
