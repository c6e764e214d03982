import { randomUUID } from 'node:crypto';
import { createSession } from '@waypost/backend/modules/auth/session.service';
import { insertCompany } from '@waypost/backend/modules/companies/companies.queries';
import { insertUser } from '@waypost/backend/modules/users/users.queries';
import { createApiClient } from './api-client';
import type { TestServer } from './test-server';

export function createUniqueEmail() {
  return `user-${randomUUID().slice(0, 13)}@example.com`;
}

/** Adds a session to `user`: its `token`, and an `api` client that sends it. */
export async function signInTestUser(server: TestServer, user) {
  const { token } = await createSession(server.context, user.id);
  return { ...user, token, api: createApiClient(server.url, token) };
}

/** Creates a signed-in employee, unless `fields` overrides that. */
export async function createTestUser(server: TestServer, company, fields = {}) {
  const user = await insertUser(
    { database: server.pool, company },
    {
      email: createUniqueEmail(),
      displayName: 'Maya Okafor',
      role: 'employee',
      isAdmin: false,
      active: true,
      ...fields,
    },
  );
  return signInTestUser(server, user);
}

/** Creates a company whose only user is a signed-in admin. */
export async function createEmptyTestCompany(server: TestServer, fields = {}) {
  const company = await insertCompany(server.pool, {
    name: 'Capital Mechanical',
    timezone: 'America/New_York',
    ...fields,
  });
  const admin = await createTestUser(server, company, {
    displayName: 'Alex Kim',
    role: 'dispatcher',
    isAdmin: true,
  });
  return { company, admin };
}

/** Creates a company with a signed-in admin, a dispatcher and two employees. */
export async function createTestCompany(server: TestServer, fields = {}) {
  const { company, admin } = await createEmptyTestCompany(server, fields);
  return {
    company,
    admin,
    dispatcher: await createTestUser(server, company, { displayName: 'Sam Rivera', role: 'dispatcher' }),
    employee: await createTestUser(server, company, { displayName: 'Maya Okafor' }),
    otherEmployee: await createTestUser(server, company, { displayName: 'Diego Ramos' }),
  };
}

export function postInvitation(admin, fields = {}) {
  return admin.api.post('/users', {
    email: createUniqueEmail(),
    displayName: 'Priya Nair',
    role: 'employee',
    ...fields,
  });
}
