import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { connectPool } from '@waypost/backend/database/pool';
import { LISTENER_APPLICATION_NAME } from '@waypost/backend/realtime/event-listener';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import winston from 'winston';
import { buildErrorResponse, createApiClient } from '../support/api-client';
import { expectStoredExactlyOnce, startFieldWorkload } from '../support/field-workload';
import { createDeployment, createProductionTeam } from '../support/production-server';
import { putMediaContent, reserveTestMedia } from '../support/test-media';
import { connectTestSocket } from '../support/test-socket';
import { createTestTask } from '../support/test-tasks';

const APPLICATION_NAME = 'fault-test-server';

let deployment;
let database;
let team;
/** The target of the injected faults. It is replaced after each exit. */
let server;
/** Runs throughout, and serves `team`. */
let stableServer;

function startServer() {
  return deployment.startServer({ PGAPPNAME: APPLICATION_NAME });
}

/** Runs `injectFault` with writes in flight, and expects them all to arrive exactly once. */
async function expectNoLossDuring(injectFault, getServerUrl = () => server.url) {
  const workload = await startFieldWorkload(team, getServerUrl);
  await workload.waitForProgress();
  await injectFault(workload);
  await workload.waitForProgress();
  await expectStoredExactlyOnce(database, team.dispatcher.api, await workload.stop());
}

function listTemporaryFiles() {
  return readdir(path.join(deployment.variables.MEDIA_DIRECTORY, 'tmp'));
}

beforeAll(async () => {
  deployment = await createDeployment();
  [server, stableServer] = await Promise.all([startServer(), startServer()]);
  team = await createProductionTeam(deployment, stableServer);
  database = await connectPool(deployment.variables.DATABASE_URL, winston.createLogger({ silent: true }));
});

afterAll(async () => {
  await database?.end();
  await deployment.close();
});

describe('two processes that start at once on an empty database', () => {
  function listLogLinesContaining(text: string) {
    return [...server.logLines, ...stableServer.logLines].filter((line) => line.includes(text));
  }

  test('migrate without an error', () => {
    expect(listLogLinesContaining('"level":"error"')).toEqual([]);
  });

  test('load the localities once', () => {
    expect(listLogLinesContaining('"localityCount"')).toHaveLength(1);
  });
});

test('stores each write once when database connections are terminated', async () => {
  await expectNoLossDuring(async (workload) => {
    for (let roundIndex = 0; roundIndex < 5; roundIndex++) {
      const { rows } = await database.query(
        `SELECT application_name, pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND application_name = ANY($1)`,
        [[APPLICATION_NAME, LISTENER_APPLICATION_NAME]],
      );
      expect(rows.map((row) => row.application_name)).toContain(APPLICATION_NAME);
      await workload.waitForProgress();
    }
  });
});

test('stores each write once across a SIGKILL', async () => {
  await expectNoLossDuring(async () => {
    await server.stop('SIGKILL');
    server = await startServer();
  });
});

test('one of two processes takes over while the other restarts', async () => {
  let attemptCount = 0;
  await expectNoLossDuring(
    async (workload) => {
      await server.stop('SIGKILL');
      await workload.waitForProgress();
      server = await startServer();
    },
    () => (attemptCount++ % 2 === 0 ? server.url : stableServer.url),
  );
});

// A file size limit makes write() fail partway through a file, as a full disk does. prlimit is Linux's.
describe.runIf(process.platform === 'linux')('full media disk', () => {
  async function runWithFullDisk(operation) {
    const setFileSizeLimit = (limit) => execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${limit}:`]);
    setFileSizeLimit(1024);
    await operation({ api: createApiClient(server.url, team.employee.token) }).finally(() =>
      setFileSizeLimit('unlimited'),
    );
  }

  async function expectUploadToFail(employee) {
    const media = await reserveTestMedia(employee, { kind: 'file' });
    const response = await putMediaContent(employee, media, randomBytes(4 * 1024 * 1024));
    expect(response).toMatchObject(buildErrorResponse(500, 'internal_error'));
  }

  test('leaves no partial file', async () => {
    const previousFiles = await listTemporaryFiles();
    await runWithFullDisk(expectUploadToFail);
    await expect.poll(listTemporaryFiles).toEqual(previousFiles);
  });

  test('does not affect writes without media', async () => {
    await runWithFullDisk(async ({ api }) => {
      const task = await createTestTask(
        { ...team, employee: { ...team.employee, api } },
        { status: 'completed' },
      );
      expect(task.status).toBe('completed');
    });
  });

  test('loses no upload once there is space again', async () => {
    await expectNoLossDuring(() =>
      runWithFullDisk(async () => {
        const lineCount = server.logLines.length;
        await expect.poll(() => server.logLines.slice(lineCount).join()).toContain('EFBIG');
      }),
    );
  });
});

describe('SIGTERM', () => {
  let socket;
  let upload;
  let exit;

  beforeAll(async () => {
    const { token } = team.employee;
    const media = await reserveTestMedia(team.employee, { kind: 'file' });
    upload = http.request(`${server.url}/media/${media.id}/content`, {
      method: 'PUT',
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'multipart/form-data; boundary=part',
        Expect: '100-continue',
      },
    });
    await once(upload, 'continue');
    upload.write('--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nfirst ');
    socket = await connectTestSocket(server.url, token);
    exit = server.stop('SIGTERM');
    await socket.closed;
  });

  test('closes sockets with 1001', async () => {
    expect(await socket.closed).toMatchObject({ code: 1001 });
  });

  test('refuses new connections', async () => {
    await expect(server.api.get('/health')).rejects.toThrow('fetch failed');
  });

  test('finishes the upload in progress before it exits, even after a second signal', async () => {
    server.stop('SIGTERM');
    const [response] = await once(upload.end('second\r\n--part--'), 'response');
    expect(await json(response)).toMatchObject({
      media: { uploaded: true, sizeBytes: 'first second'.length },
    });
    expect(await exit).toBe(0);
  });
});
