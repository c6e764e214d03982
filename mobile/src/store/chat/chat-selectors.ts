import { createSelector } from '@reduxjs/toolkit';
import { getSenderRole, type Message } from '@waypost/domain/chat';
import type { Role } from '@waypost/domain/user';
import { selectUser } from '../account-slice';
import type { RootState } from '../root-reducer';
import type { ChatState, StoredThread } from './chat-slice';
import { compareByRecency, hasMissingMessages } from './message-sequence';

export interface ThreadSummary extends StoredThread {
  lastMessage: Message | undefined;
}

const NO_MESSAGES: Message[] = [];

function countUnreadMessages(chat: ChatState, thread: StoredThread, role: Role): number {
  const { threadId, unreadCount, countedSequenceNumber } = thread;
  const readSequenceNumber = chat.readSequenceNumbers[role][threadId] ?? 0;
  const remainingUnreadCount = Math.min(unreadCount, Math.max(0, countedSequenceNumber - readSequenceNumber));
  const laterUnreadMessages = (chat.messagesByThreadId[threadId] ?? []).filter(
    (message) =>
      message.sequenceNumber > Math.max(countedSequenceNumber, readSequenceNumber) &&
      getSenderRole(message) !== role,
  );
  return remainingUnreadCount + laterUnreadMessages.length;
}

export function selectMessages(state: RootState, threadId: string): Message[] {
  return state.chat.messagesByThreadId[threadId] ?? NO_MESSAGES;
}

export function selectReadSequenceNumber(state: RootState, threadId: string, readerRole: Role): number {
  return state.chat.readSequenceNumbers[readerRole][threadId] ?? 0;
}

/** That of the other side's last message, or 0 while the phone lacks messages that the user has not seen. */
export function selectReadableSequenceNumber(state: RootState, threadId: string): number {
  const messages = selectMessages(state, threadId);
  if (hasMissingMessages(messages)) return 0;
  const { role } = selectUser(state);
  return messages.findLast((message) => getSenderRole(message) !== role)?.sequenceNumber ?? 0;
}

export function selectAreThreadsLoaded(state: RootState): boolean {
  return state.chat.threads !== null;
}

export function selectThread(state: RootState, threadId: string): StoredThread | undefined {
  return state.chat.threads?.find((thread) => thread.threadId === threadId);
}

/** Most recent first. Threads without messages keep the backend's alphabetical order. */
export const selectThreadSummaries = createSelector(
  [(state: RootState) => state.chat, (state: RootState) => selectUser(state).role],
  (chat, role): ThreadSummary[] =>
    (chat.threads ?? [])
      .map((thread) => ({
        ...thread,
        unreadCount: countUnreadMessages(chat, thread, role),
        lastMessage: chat.messagesByThreadId[thread.threadId]?.at(-1),
      }))
      .sort((first, second) => compareByRecency(first.lastMessage, second.lastMessage)),
);

export const selectUnreadMessageCount = createSelector([selectThreadSummaries], (threads) =>
  threads.reduce((sum, thread) => sum + thread.unreadCount, 0),
);
