import { describe, expect } from 'vitest';
import { buildErrorResponse } from '../support/api-client';
import { test } from '../support/api-test';
import { createTestCompany, createUniqueEmail, postInvitation } from '../support/test-company';
import { createTestTask } from '../support/test-tasks';

const patchUser = (admin, user, fields) => admin.api.patch(`/users/${user.id}`, fields);

const listMailsTo = (server, email) => server.mailer.messages.filter((message) => message.to === email);

describe('invitation', () => {
  test('creates an active user who has never signed in', async ({ team }) => {
    const { body } = await postInvitation(team.admin);
    expect(body.user).toMatchObject({ companyId: team.company.id, active: true, lastSeenAt: null });
  });

  test('e-mails the invited user', async ({ server, team }) => {
    const { body } = await postInvitation(team.admin);
    await expect
      .poll(() => listMailsTo(server, body.user.email)[0]?.text)
      .toContain('Alex Kim has invited you to join Capital Mechanical');
  });

  test('escapes names in the HTML of the e-mail', async ({ server, team }) => {
    const { body } = await postInvitation(team.admin, { displayName: '<b>Priya</b> & Co' });
    await expect
      .poll(() => listMailsTo(server, body.user.email)[0]?.html)
      .toContain('Hello &lt;b&gt;Priya&lt;/b&gt; &amp; Co,');
  });

  test('is sent again on request', async ({ server, team }) => {
    const { body } = await postInvitation(team.admin);
    await team.admin.api.post(`/users/${body.user.id}/invitation`);
    await expect.poll(() => listMailsTo(server, body.user.email)).toHaveLength(2);
  });

  test('is sent to a corrected address', async ({ server, team }) => {
    const { body } = await postInvitation(team.admin);
    const email = createUniqueEmail();
    await patchUser(team.admin, body.user, { email });
    await expect.poll(() => listMailsTo(server, email)).toHaveLength(1);
  });

  test('is not sent again to a user who has signed in', async ({ team }) => {
    const response = await team.admin.api.post(`/users/${team.employee.id}/invitation`);
    expect(response).toMatchObject(buildErrorResponse(400, 'validation_failed'));
  });

  test.for(['dispatcher', 'employee'])('returns 403 to the %s', async (role, { team }) => {
    expect(await postInvitation(team[role])).toMatchObject(buildErrorResponse(403, 'role_forbidden'));
  });

  test('returns 409 for an address in use that differs only in case', async ({ team }) => {
    const response = await postInvitation(team.admin, { email: team.employee.email.toUpperCase() });
    expect(response).toMatchObject(buildErrorResponse(409, 'email_in_use'));
  });

  test('returns 409 for an address in use in another company', async ({ server, team }) => {
    const otherTeam = await createTestCompany(server);
    const response = await postInvitation(team.admin, { email: otherTeam.employee.email });
    expect(response).toMatchObject(buildErrorResponse(409, 'email_in_use'));
  });

  test('accepts the address of a deactivated user', async ({ team }) => {
    await patchUser(team.admin, team.employee, { active: false });
    expect((await postInvitation(team.admin, { email: team.employee.email })).status).toBe(200);
  });

  test('returns 400 for an employee with the admin flag', async ({ team }) => {
    const response = await postInvitation(team.admin, { isAdmin: true });
    expect(response).toMatchObject(buildErrorResponse(400, 'validation_failed'));
  });
});

describe('editing a user', () => {
  test("applies a new role to the user's existing session", async ({ team }) => {
    await patchUser(team.admin, team.employee, { role: 'dispatcher' });
    expect((await team.employee.api.get('/tasks')).status).toBe(200);
  });

  test('clears the admin flag of an admin who becomes an employee', async ({ team }) => {
    await patchUser(team.admin, team.dispatcher, { isAdmin: true });
    const { body } = await patchUser(team.admin, team.dispatcher, { role: 'employee' });
    expect(body.user.isAdmin).toBe(false);
  });

  test('returns 409 when reactivating a user whose address has been taken', async ({ team }) => {
    await patchUser(team.admin, team.employee, { active: false });
    await postInvitation(team.admin, { email: team.employee.email });
    const response = await patchUser(team.admin, team.employee, { active: true });
    expect(response).toMatchObject(buildErrorResponse(409, 'email_in_use'));
  });
});

describe('last admin', () => {
  test.for([{ isAdmin: false }, { role: 'employee' }, { active: false }])(
    'refuses %j',
    async (fields, { team }) => {
      const response = await patchUser(team.admin, team.admin, fields);
      expect(response).toMatchObject(buildErrorResponse(422, 'last_admin_required'));
    },
  );

  test('can demote themselves after promoting another admin', async ({ team }) => {
    await patchUser(team.admin, team.dispatcher, { isAdmin: true });
    expect((await patchUser(team.admin, team.admin, { isAdmin: false })).status).toBe(200);
  });

  test('remains when two admins demote each other concurrently', async ({ team }) => {
    await patchUser(team.admin, team.dispatcher, { isAdmin: true });
    await Promise.all([
      patchUser(team.admin, team.dispatcher, { isAdmin: false }),
      patchUser(team.dispatcher, team.admin, { isAdmin: false }),
    ]);
    const { body } = await team.dispatcher.api.get('/users');
    expect(body.users.filter((user) => user.isAdmin)).toHaveLength(1);
  });
});

test('GET /users counts only the open tasks of each user', async ({ team }) => {
  for (const status of ['assigned', 'in_progress', 'declined', 'completed'])
    await createTestTask(team, { status });
  const { body } = await team.dispatcher.api.get('/users');
  expect(body.users.find((user) => user.id === team.employee.id).openTaskCount).toBe(2);
});
