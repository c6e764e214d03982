import { z } from 'zod';
import { messageRequestSchema, messageSchema, readReceiptSchema, readRequestSchema } from './chat';
import { errorBodySchema } from './errors';
import { idSchema } from './primitives';
import { positionSchema } from './tracking';
import { userSchema } from './user';

export const SOCKET_PATH = '/socket';

/** An error closes a socket with this offset plus its HTTP status, and with its code as the reason. */
export const ERROR_CLOSE_CODE_OFFSET = 4000;

export const clientFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string() }),
  messageRequestSchema.safeExtend({ type: z.literal('message') }),
  readRequestSchema.extend({ type: z.literal('read') }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientFrame = z.infer<typeof clientFrameSchema>;

export const serverFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticated') }),
  z.object({ type: z.literal('ack'), clientId: idSchema, message: messageSchema }),
  z.object({ type: z.literal('message'), message: messageSchema }),
  readReceiptSchema.extend({ type: z.literal('read') }),
  z.object({ type: z.literal('task_changed'), taskIds: z.array(idSchema) }),
  z.object({ type: z.literal('user_changed'), user: userSchema }),
  z.object({ type: z.literal('positions'), positions: z.array(positionSchema) }),
  z.object({ type: z.literal('error'), clientId: idSchema.optional(), error: errorBodySchema }),
  z.object({ type: z.literal('pong') }),
]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;
