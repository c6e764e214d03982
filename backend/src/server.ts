import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import type { ServerContext, ServerDependencies } from './context';
import { createApp } from './http/app';
import { drainConnections } from './http/drain-connections';
import { createHttpServer } from './http/http-server';
import { jobs } from './jobs/jobs';
import { createJobQueue, startJobWorkers } from './jobs/job-queue';
import { DayPlanner } from './modules/day-plans/day-planner';
import { startPositionAnnouncer } from './modules/tracking/position-announcer';
import { startSocketServer } from './realtime/socket-server';

/** Node's default of 511 drops connections when thousands of phones reconnect at once. */
const CONNECTION_BACKLOG = 4096;

interface Server {
  context: ServerContext;
  /** Resolves with the bound port, which differs from `port` when that is 0. */
  listen(port: number, host?: string): Promise<number>;
  /** Waits for requests and jobs in progress. The pool stays open for its owner to end. */
  close(): Promise<void>;
}

/** `leadingMiddleware` runs before every route. The database must be migrated. */
export async function createServer(
  dependencies: ServerDependencies,
  leadingMiddleware: RequestHandler[] = [],
): Promise<Server> {
  const context: ServerContext = {
    ...dependencies,
    database: dependencies.pool,
    jobQueue: createJobQueue(dependencies),
    positionAnnouncer: startPositionAnnouncer(dependencies),
    dayPlanner: new DayPlanner(),
  };
  const httpServer = createHttpServer(createApp(context, leadingMiddleware));
  const jobWorkers = await startJobWorkers(context, jobs);
  const socketServer = await startSocketServer(context, httpServer);

  return {
    context,
    async listen(port, host) {
      await once(httpServer.listen({ port, host, backlog: CONNECTION_BACKLOG }), 'listening');
      return (httpServer.address() as AddressInfo).port;
    },
    async close() {
      await Promise.all([drainConnections(httpServer), socketServer.close()]);
      context.positionAnnouncer.stop();
      await Promise.all([jobWorkers.stop(), context.dayPlanner.close()]);
    },
  };
}
