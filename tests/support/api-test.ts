import { test as baseTest } from 'vitest';
import { createTestCompany } from './test-company';
import { startTestServer } from './test-server';

/** `server` is shared by the tests of a file. `team` is a new company with its signed-in users. */
export const test = baseTest
  // eslint-disable-next-line no-empty-pattern -- Vitest reads fixture dependencies from this pattern.
  .extend('sharedServer', { scope: 'file' }, async ({}, { onCleanup }) => {
    const server = await startTestServer();
    onCleanup(() => server.close());
    return server;
  })
  .extend('server', ({ sharedServer }) => {
    sharedServer.clock.resetTime();
    return sharedServer;
  })
  .extend('team', ({ server }) => createTestCompany(server));
