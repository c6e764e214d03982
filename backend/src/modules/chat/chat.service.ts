import type { Message, MessageListQuery, MessageRequest, ReadRequest, Thread } from '@waypost/domain/chat';
import { ApiError, createNotFoundError, createValidationError } from '@waypost/domain/errors';
import type { User } from '@waypost/domain/user';
import type { UserContext } from '../../context';
import { publishEvents } from '../../realtime/server-events';
import { attachMedia } from '../media/media-attachment';
import { enqueuePushes } from '../push/push.jobs';
import { listActiveDispatchers, listUsersByIds } from '../users/users.queries';
import { insertMessage, listMessages, listMessagesByIds, markMessagesRead } from './messages.queries';
import { advanceReadSequenceNumber, listThreadRows } from './threads.queries';

/** An employee can open only their own thread, and a dispatcher every thread of the company. */
async function getThreadOwner(context: UserContext, threadId: string): Promise<User> {
  if (threadId === context.user.id) return context.user;
  const [owner] = context.user.role === 'dispatcher' ? await listUsersByIds(context, [threadId]) : [];
  if (!owner) throw createNotFoundError('Thread', threadId);
  return owner;
}

export async function listThreads(context: UserContext): Promise<Thread[]> {
  const rows = await listThreadRows(context, context.user);
  const lastMessageIds = rows.flatMap((row) => row.lastMessageId ?? []);
  const lastMessages = await listMessagesByIds(context, lastMessageIds);
  const lastMessagesByThreadId = new Map(lastMessages.map((message) => [message.threadId, message]));
  return rows.map(({ lastMessageId, ...thread }) => ({
    ...thread,
    lastMessage: lastMessagesByThreadId.get(thread.threadId) ?? null,
  }));
}

export async function listThreadMessages(
  context: UserContext,
  threadId: string,
  query: MessageListQuery,
): Promise<Message[]> {
  const owner = await getThreadOwner(context, threadId);
  return listMessages(context, owner.id, query);
}

async function enqueueMessagePushes(transaction: UserContext, message: Message): Promise<void> {
  const { threadId, senderName, text } = message;
  const recipients =
    transaction.user.role === 'employee' ? await listActiveDispatchers(transaction) : [{ id: threadId }];
  await enqueuePushes(
    transaction,
    recipients.map((recipient) => ({
      userId: recipient.id,
      title: senderName,
      body: text ?? 'Sent a photo',
      data: { type: 'thread', threadId },
    })),
  );
}

export async function sendMessage(transaction: UserContext, request: MessageRequest): Promise<Message> {
  const { database, company, user, now } = transaction;
  if (user.role === 'dispatcher' && !request.threadId) {
    throw createValidationError('threadId', 'is required from a dispatcher');
  }
  const owner = await getThreadOwner(transaction, request.threadId ?? user.id);
  if (!owner.active || owner.role !== 'employee') {
    throw new ApiError(
      'thread_closed',
      `threadId must be the id of an active employee, received ${owner.id}`,
    );
  }
  if (request.mediaId) {
    const [media] = await attachMedia(transaction, [request.mediaId], { threadId: owner.id });
    if (media?.kind !== 'photo') throw createValidationError('mediaId', 'must be the id of a photo');
  }

  const message = await insertMessage(transaction, {
    threadId: owner.id,
    senderId: user.id,
    senderName: user.displayName,
    clientId: request.clientId,
    text: request.text || null,
    mediaId: request.mediaId ?? null,
    sentAt: now,
  });
  await enqueueMessagePushes(transaction, message);
  await publishEvents(database, [{ type: 'message_sent', companyId: company.id, messageId: message.id }]);
  return message;
}

export async function markThreadRead(transaction: UserContext, request: ReadRequest): Promise<void> {
  const { database, company, user, now } = transaction;
  const owner = await getThreadOwner(transaction, request.threadId);
  const sequenceNumber = await advanceReadSequenceNumber(transaction, user.role, request);
  if (sequenceNumber === null) return;

  const receipt = { threadId: owner.id, sequenceNumber, readerRole: user.role, readAt: now };
  await markMessagesRead(transaction, receipt);
  await publishEvents(database, [{ type: 'thread_read', companyId: company.id, receipt }]);
}
