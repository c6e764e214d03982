import { ApiError, createValidationError, isSessionErrorCode } from '@waypost/domain/errors';
import { idSchema } from '@waypost/domain/primitives';
import { clientFrameSchema, type ClientFrame } from '@waypost/domain/socket-frames';
import { Semaphore } from 'async-mutex';
import { z } from 'zod';
import type { ServerContext, SessionContext } from '../context';
import { runInTransaction } from '../database/transaction';
import { logError } from '../logger';
import { runIdempotently } from '../middleware/idempotency';
import { authenticateToken } from '../modules/auth/session.service';
import { markThreadRead, sendMessage } from '../modules/chat/chat.service';
import { parseInput } from '../validation';
import type { Connection, FrameHandler } from './connection';
import type { SubscriberRegistry } from './subscriber-registry';

/** Leaves most of the connection pool to messages and requests while thousands of phones reconnect. */
const MAX_CONCURRENT_AUTHENTICATION_COUNT = 4;

const frameWithClientIdSchema = z.object({ clientId: idSchema });

function parseJson(frameText: string): unknown {
  try {
    return JSON.parse(frameText);
  } catch {
    throw createValidationError('frame', 'must be JSON');
  }
}

async function handleSessionFrame(
  session: SessionContext,
  connection: Connection,
  frame: ClientFrame,
): Promise<void> {
  switch (frame.type) {
    case 'auth':
      throw createValidationError('type', 'must be auth only in the first frame');
    case 'ping':
      connection.sendFrame({ type: 'pong' });
      return;
    case 'read':
      await runInTransaction(session, (transaction) => markThreadRead(transaction, frame));
      return;
    case 'message': {
      const { clientId } = frame;
      const message = await runIdempotently(session, clientId, (transaction) =>
        sendMessage(transaction, frame),
      );
      connection.sendFrame({ type: 'ack', clientId, message });
    }
  }
}

export function createFrameHandler(context: ServerContext, registry: SubscriberRegistry): FrameHandler {
  const authenticationSemaphore = new Semaphore(MAX_CONCURRENT_AUTHENTICATION_COUNT);

  async function subscribeConnection(connection: Connection, token: string): Promise<void> {
    const { company, user, sessionId } = await authenticateToken(context, token);
    if (!connection.isOpen) return;
    registry.addSubscriber({
      connection,
      companyId: company.id,
      userId: user.id,
      sessionId,
      role: user.role,
    });
  }

  async function handleFirstFrame(connection: Connection, input: unknown): Promise<void> {
    const frame = clientFrameSchema.safeParse(input).data;
    if (frame?.type !== 'auth') throw new ApiError('session_invalid', 'First frame must be an auth frame');

    await authenticationSemaphore.runExclusive(async () => {
      if (!connection.isOpen) return;
      const { accessChangeCount } = registry;
      await subscribeConnection(connection, frame.token);
      // An event that was delivered during the query missed this connection, and may have ended its access.
      if (registry.accessChangeCount !== accessChangeCount)
        await subscribeConnection(connection, frame.token);
    });
    connection.token = frame.token;
    connection.sendFrame({ type: 'authenticated' });
  }

  function convertToApiError(error: unknown): ApiError {
    if (error instanceof ApiError) return error;
    logError(context.logger, 'Socket frame failed', error);
    return new ApiError('internal_error', 'Unexpected server error');
  }

  function reportError(connection: Connection, error: ApiError, input: unknown): void {
    if (connection.token === null || isSessionErrorCode(error.code)) {
      connection.closeWithError(error);
      return;
    }
    const clientId = frameWithClientIdSchema.safeParse(input).data?.clientId;
    connection.sendFrame({ type: 'error', clientId, error: error.toJSON() });
  }

  return async (connection, frameText) => {
    let input: unknown;
    try {
      input = parseJson(frameText);
      if (connection.token === null) {
        await handleFirstFrame(connection, input);
      } else {
        const session = await authenticateToken(context, connection.token);
        await handleSessionFrame(session, connection, parseInput(clientFrameSchema, input, 'frame'));
      }
    } catch (error) {
      reportError(connection, convertToApiError(error), input);
    }
  };
}
