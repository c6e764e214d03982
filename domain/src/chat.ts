import { z } from 'zod';
import { idSchema, longTextSchema, pageSizeSchema, timestampSchema } from './primitives';
import { ROLES, type Role } from './user';

export const MESSAGE_PAGE_SIZE = 50;

/** The messages of a thread are numbered from 1 without gaps, so 0 precedes the first message. */
const sequenceNumberSchema = z.int32().nonnegative();

export const messageSchema = z.object({
  id: idSchema,
  /** The id of the employee whose thread it is. */
  threadId: idSchema,
  sequenceNumber: sequenceNumberSchema,
  senderId: idSchema,
  /** The sender's displayName at the time of the message. */
  senderName: z.string(),
  clientId: idSchema,
  text: z.string().nullable(),
  mediaId: idSchema.nullable(),
  sentAt: timestampSchema,
  /** The first read by the other side. */
  readAt: timestampSchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

export const messageRequestSchema = z
  .object({
    clientId: idSchema,
    /** Required from a dispatcher. */
    threadId: idSchema.nullish(),
    text: longTextSchema.nullish(),
    mediaId: idSchema.nullish(),
  })
  .refine(({ text, mediaId }) => Boolean(text) || Boolean(mediaId), {
    path: ['text'],
    error: 'must not be empty without mediaId',
  });
export type MessageRequest = z.infer<typeof messageRequestSchema>;

export const readRequestSchema = z.object({ threadId: idSchema, sequenceNumber: sequenceNumberSchema });
export type ReadRequest = z.infer<typeof readRequestSchema>;

/** The side `readerRole` has read the other side's messages up to sequenceNumber. */
export const readReceiptSchema = readRequestSchema.extend({
  readerRole: z.enum(ROLES),
  readAt: timestampSchema,
});
export type ReadReceipt = z.infer<typeof readReceiptSchema>;

const threadSchema = z.object({
  threadId: idSchema,
  employeeName: z.string(),
  /** True once the employee is deactivated or has become a dispatcher. */
  isReadOnly: z.boolean(),
  /** Messages of the other side that the requesting side has not read. */
  unreadCount: z.int(),
  lastMessage: messageSchema.nullable(),
  /** The highest sequenceNumber that each side has read. */
  readSequenceNumbers: z.record(z.enum(ROLES), sequenceNumberSchema),
});
export type Thread = z.infer<typeof threadSchema>;

export const threadListResponseSchema = z.object({ threads: z.array(threadSchema) });
export type ThreadListResponse = z.infer<typeof threadListResponseSchema>;

/** Selects the oldest messages of the range when afterSequenceNumber is given, and otherwise the newest. */
export const messageListQuerySchema = z.object({
  afterSequenceNumber: z.coerce.number().pipe(sequenceNumberSchema).optional(),
  beforeSequenceNumber: z.coerce.number().pipe(sequenceNumberSchema).optional(),
  limit: pageSizeSchema.default(MESSAGE_PAGE_SIZE),
});
export type MessageListQuery = z.infer<typeof messageListQuerySchema>;

export const messageListResponseSchema = z.object({ messages: z.array(messageSchema) });
export type MessageListResponse = z.infer<typeof messageListResponseSchema>;

export function getSenderRole({ senderId, threadId }: Pick<Message, 'senderId' | 'threadId'>): Role {
  return senderId === threadId ? 'employee' : 'dispatcher';
}
