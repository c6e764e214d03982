import type { Server as HttpServer } from 'node:http';
import { MAX_SOCKET_FRAME_BYTES } from '@waypost/domain/limits';
import { SOCKET_PATH } from '@waypost/domain/socket-frames';
import { Mutex } from 'async-mutex';
import { WebSocketServer, type WebSocket } from 'ws';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { logError } from '../logger';
import { Connection } from './connection';
import { deliverEvent } from './event-delivery';
import { ServerEventListener } from './event-listener';
import { createFrameHandler } from './frame-handler';
import type { ServerEvent } from './server-events';
import { SubscriberRegistry } from './subscriber-registry';

const TIMEOUT_CHECK_INTERVAL_MS = 250;
const GOING_AWAY_CLOSE_CODE = 1001;
const SERVICE_RESTART_CLOSE_CODE = 1012;

interface SocketServer {
  close(): Promise<void>;
}

export async function startSocketServer(
  context: ServerContext,
  httpServer: HttpServer,
): Promise<SocketServer> {
  const { clock, logger } = context;
  const connections = new Set<Connection>();
  const registry = new SubscriberRegistry();
  const handleFrame = createFrameHandler(context, registry);
  const positionMutex = new Mutex();

  function acceptSocket(socket: WebSocket): void {
    const connection = new Connection(socket, clock, handleFrame);
    connections.add(connection);
    // ws closes the socket after an oversized or malformed frame, but throws if nothing listens.
    socket.on('error', ({ message }) => logger.warn('Socket failed', { reason: message }));
    socket.on('close', () => {
      connections.delete(connection);
      registry.removeConnection(connection);
    });
  }

  function closeConnections(closeCode: number): void {
    for (const connection of connections) connection.close(closeCode);
  }

  /** Positions are large and need no ordering among other events, so messages do not wait for them. */
  async function handleEvent(event: ServerEvent, database: Database): Promise<void> {
    if (event.type !== 'positions_changed') return deliverEvent(registry, event, database);
    positionMutex
      .runExclusive(() => deliverEvent(registry, event, context.pool))
      .catch((error: unknown) => logError(logger, 'Delivering positions failed', error));
  }

  const eventListener = new ServerEventListener(context, {
    onEvent: handleEvent,
    // A client fetches what it missed whenever it reconnects.
    onReconnect: () => closeConnections(SERVICE_RESTART_CLOSE_CODE),
  });
  await eventListener.start();

  const webSocketServer = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: MAX_SOCKET_FRAME_BYTES,
    clientTracking: false,
  });
  httpServer.on('upgrade', (request, socket, head) =>
    webSocketServer.handleUpgrade(request, socket, head, acceptSocket),
  );

  const timeoutCheckTimer = setInterval(() => {
    const nowMs = clock.getNow().getTime();
    for (const connection of connections) connection.enforceTimeouts(nowMs);
  }, TIMEOUT_CHECK_INTERVAL_MS);

  return {
    async close() {
      clearInterval(timeoutCheckTimer);
      webSocketServer.close();
      closeConnections(GOING_AWAY_CLOSE_CODE);
      await Promise.all([...connections].map((connection) => connection.terminateWhenIdle()));
      await eventListener.stop();
      await positionMutex.waitForUnlock();
    },
  };
}
