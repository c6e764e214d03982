import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createApiClient } from '../support/api-client';
import { createDeployment, createProductionTeam, runNpmScript } from '../support/production-server';
import { createTestTask, fetchTaskDetail } from '../support/test-tasks';

let deployment;

beforeAll(async () => {
  deployment = await createDeployment();
});

afterAll(() => deployment.close());

describe('npm start', () => {
  let server;
  let team;

  beforeAll(async () => {
    server = await deployment.startServer();
    team = await createProductionTeam(deployment, server);
  });

  test('answers the health check', async () => {
    expect((await server.api.get('/health')).status).toBe(204);
  });

  test('takes a task from creation to completion', async () => {
    const task = await createTestTask(team, { status: 'completed' });
    const { events } = await fetchTaskDetail(team.dispatcher, task);
    expect(events.map((event) => event.toStatus)).toEqual([
      'assigned',
      'accepted',
      'in_progress',
      'completed',
    ]);
  });

  test('sends the invitation over SMTP from MAIL_FROM', async () => {
    expect(await deployment.smtpServer.readMessage(team.employee.email, /^Join/)).toMatchObject({
      from: deployment.variables.MAIL_FROM,
      subject: 'Join Capital Mechanical on Waypost',
    });
  });

  test('accepts a session that another process created', async () => {
    const secondServer = await deployment.startServer();
    const { body } = await createApiClient(secondServer.url, team.employee.token).get('/me');
    expect(body.user.id).toBe(team.employee.id);
  });

  test('exits with code 0 on SIGTERM', async () => {
    const secondServer = await deployment.startServer();
    await secondServer.api.get('/health');
    expect(await secondServer.stop('SIGTERM')).toBe(0);
  });
});

describe('start-up failure', () => {
  test('names a missing variable and prints no stack trace', async () => {
    const result = await runNpmScript('start', [], { ...deployment.variables, AUTH_SECRET: undefined });
    expect(result).toMatchObject({ exitCode: 1, stderr: 'AUTH_SECRET is required\n' });
  });

  test('names DATABASE_URL when the database does not exist', async () => {
    const DATABASE_URL = deployment.variables.DATABASE_URL.replace('waypost_test_', 'waypost_missing_');
    const result = await runNpmScript('start', [], { ...deployment.variables, DATABASE_URL });
    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('DATABASE_URL') });
  });
});
