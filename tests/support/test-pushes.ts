import { expect } from 'vitest';

/** The states of the push jobs that have not completed. */
export async function listUnsentPushStates(server) {
  const { rows } = await server.pool.query(
    "SELECT state FROM pgboss.job WHERE name = 'send-push' AND state <> 'completed'",
  );
  return rows.map((row) => row.state);
}

export function waitForPushJobs(server) {
  return expect.poll(() => listUnsentPushStates(server)).toEqual([]);
}

/** Returns the pushes that `action` causes. */
export async function capturePushes(server, action) {
  await waitForPushJobs(server);
  const startIndex = server.pushSender.pushes.length;
  await action();
  await waitForPushJobs(server);
  return server.pushSender.pushes.slice(startIndex);
}
