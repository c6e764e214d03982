import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Writable } from 'node:stream';
import { DiskMediaStorage } from '@waypost/backend/adapters/disk-media-storage';
import { applyMigrations } from '@waypost/backend/database/migrations';
import { connectPool } from '@waypost/backend/database/pool';
import { createLogger } from '@waypost/backend/logger';
import { createServer } from '@waypost/backend/server';
import { DEVELOPMENT_CONFIG } from '@waypost/dev-server/development-config';
import { InMemoryMailer } from '@waypost/dev-server/in-memory-mailer';
import { previewCors } from '@waypost/dev-server/preview-cors';
import { RecordingPushSender } from '@waypost/dev-server/recording-push-sender';
import winston from 'winston';
import { createApiClient } from './api-client';
import { FakeClock } from './fake-clock';
import { createTestDatabase } from './test-database';

function createRecordingLogger(logLines: string[]) {
  const stream = new Writable({
    write(line, _encoding, callback) {
      logLines.push(String(line));
      if (process.env.PRINT_SERVER_LOG) process.stderr.write(line);
      callback();
    },
  });
  return createLogger(new winston.transports.Stream({ stream }));
}

/**
 * Starts the real routes, socket and jobs on a loopback port, with a temporary database and in-memory
 * mail and push. `middleware` runs before the routes; other options replace dependencies of createServer.
 */
export async function startTestServer({ middleware = [], ...dependencyOverrides } = {}) {
  const logLines: string[] = [];
  const logger = createRecordingLogger(logLines);
  const database = await createTestDatabase();
  const pool = await connectPool(database.url, logger);
  await applyMigrations(pool, logger);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'waypost-media-'));

  const dependencies = {
    pool,
    mailer: new InMemoryMailer(),
    pushSender: new RecordingPushSender(),
    mediaStorage: new DiskMediaStorage(mediaDirectory),
    clock: new FakeClock(),
    logger,
    config: DEVELOPMENT_CONFIG,
    ...dependencyOverrides,
  };
  const server = await createServer(dependencies, [previewCors, ...middleware]);
  const url = `http://127.0.0.1:${await server.listen(0, '127.0.0.1')}`;

  return {
    ...dependencies,
    url,
    databaseUrl: database.url,
    mediaDirectory,
    logLines,
    context: server.context,
    /** A client without a token. */
    api: createApiClient(url),
    async close() {
      await server.close();
      await pool.end();
      await database.drop();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
