import { once } from 'node:events';
import type { Server } from 'node:http';
import { SECOND_MS } from '@waypost/domain/time';

/** Below the 30 s after which Kubernetes, by default, sends SIGKILL. */
const DRAIN_TIMEOUT_MS = 20 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Stops listening and lets the requests in progress finish. Those that outlast `timeoutMs` are cut off. */
export async function drainConnections(httpServer: Server, timeoutMs = DRAIN_TIMEOUT_MS): Promise<void> {
  // close() ends only the connections that are idle at that moment, and keeps serving the others.
  httpServer.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
  const idleCheckTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => httpServer.closeAllConnections(), timeoutMs);

  await once(httpServer.close(), 'close');
  clearInterval(idleCheckTimer);
  clearTimeout(deadlineTimer);
}
