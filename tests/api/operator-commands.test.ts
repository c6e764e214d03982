import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { buildErrorResponse } from '../support/api-client';
import { test } from '../support/api-test';
import { runNpmScript } from '../support/production-server';
import { createUniqueEmail } from '../support/test-company';

function runOperator(server, command, options = {}) {
  const optionArguments = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return runNpmScript('operator', [command, ...optionArguments], { DATABASE_URL: server.databaseUrl });
}

function runCreateCompany(server, options = {}) {
  return runOperator(server, 'create-company', {
    name: 'Kolkata Couriers',
    timezone: 'Asia/Kolkata',
    'admin-email': createUniqueEmail(),
    'admin-name': 'Priya Nair',
    ...options,
  });
}

describe('create-company', () => {
  test('prints the company and its admin as JSON', async ({ server }) => {
    const { stdout } = await runCreateCompany(server);
    expect(JSON.parse(stdout)).toMatchObject({
      company: { name: 'Kolkata Couriers', timezone: 'Asia/Kolkata', subscriptionActive: true },
      admin: { displayName: 'Priya Nair', role: 'dispatcher', isAdmin: true },
    });
  });

  test('refuses an unknown timezone', async ({ server }) => {
    expect(await runCreateCompany(server, { timezone: 'Asia/Atlantis' })).toMatchObject({
      exitCode: 1,
      stderr: 'timezone must be an IANA timezone name\n',
    });
  });

  test('stores no company when the e-mail address is in use', async ({ server, team }) => {
    const { exitCode } = await runCreateCompany(server, {
      name: 'Duplicate',
      'admin-email': team.admin.email,
    });
    const { rowCount } = await server.pool.query(`SELECT 1 FROM companies WHERE name = 'Duplicate'`);
    expect({ exitCode, rowCount }).toEqual({ exitCode: 1, rowCount: 0 });
  });
});

describe('set-subscription', () => {
  test("refuses the next request of the company's users", async ({ server, team }) => {
    await runOperator(server, 'set-subscription', { 'company-id': team.company.id, active: 'false' });
    expect(await team.employee.api.get('/me')).toMatchObject(
      buildErrorResponse(403, 'subscription_inactive'),
    );
  });

  test('names an unknown company id', async ({ server }) => {
    const companyId = randomUUID();
    const result = await runOperator(server, 'set-subscription', { 'company-id': companyId, active: 'true' });
    expect(result).toMatchObject({ exitCode: 1, stderr: `Company ${companyId} was not found\n` });
  });
});

test('list-companies includes an existing company', async ({ server, team }) => {
  const { stdout } = await runOperator(server, 'list-companies');
  expect(JSON.parse(stdout).companies).toContainEqual(team.company);
});

test('add-admin adds an admin to the company', async ({ server, team }) => {
  const { stdout } = await runOperator(server, 'add-admin', {
    'company-id': team.company.id,
    'admin-email': createUniqueEmail(),
    'admin-name': 'Jonas Lind',
  });
  expect(JSON.parse(stdout).admin).toMatchObject({ companyId: team.company.id, isAdmin: true });
});
