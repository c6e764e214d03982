import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Message, ReadReceipt, Thread } from '@waypost/domain/chat';
import { groupItems } from '@waypost/domain/collections';
import { ROLES, type Role } from '@waypost/domain/user';
import { mergeMessages } from './message-sequence';

export interface StoredThread extends Omit<Thread, 'lastMessage' | 'readSequenceNumbers'> {
  /** unreadCount covers the messages up to this one. Later ones are counted on the phone. */
  countedSequenceNumber: number;
}

/** Messages and read positions only grow, so responses and socket frames may arrive in any order. */
export interface ChatState {
  /** Null until the first response. */
  threads: StoredThread[] | null;
  messagesByThreadId: Record<string, Message[]>;
  readSequenceNumbers: Record<Role, Record<string, number>>;
}

type ReadPosition = Omit<ReadReceipt, 'readAt'>;

const initialState: ChatState = {
  threads: null,
  messagesByThreadId: {},
  readSequenceNumbers: { dispatcher: {}, employee: {} },
};

function addMessages(state: ChatState, messages: Message[]): void {
  for (const [threadId, newMessages] of groupItems(messages, (message) => message.threadId)) {
    state.messagesByThreadId[threadId] = mergeMessages(state.messagesByThreadId[threadId] ?? [], newMessages);
  }
}

function advanceReadPosition(state: ChatState, { readerRole, threadId, sequenceNumber }: ReadPosition): void {
  const sequenceNumbers = state.readSequenceNumbers[readerRole];
  if (sequenceNumber > (sequenceNumbers[threadId] ?? 0)) sequenceNumbers[threadId] = sequenceNumber;
}

/** A dispatcher who has become an employee loses the other employees' threads. */
function removeUnlistedMessages(state: ChatState, threads: Thread[]): void {
  const listedIds = new Set(threads.map((thread) => thread.threadId));
  const entries = Object.entries(state.messagesByThreadId);
  state.messagesByThreadId = Object.fromEntries(entries.filter(([threadId]) => listedIds.has(threadId)));
}

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    threadsReceived(state, { payload: threads }: PayloadAction<Thread[]>) {
      state.threads = threads.map(({ lastMessage, readSequenceNumbers, ...thread }) => ({
        ...thread,
        countedSequenceNumber: lastMessage?.sequenceNumber ?? 0,
      }));
      removeUnlistedMessages(state, threads);
      for (const { threadId, lastMessage, readSequenceNumbers } of threads) {
        if (lastMessage) addMessages(state, [lastMessage]);
        for (const readerRole of ROLES) {
          advanceReadPosition(state, {
            threadId,
            readerRole,
            sequenceNumber: readSequenceNumbers[readerRole],
          });
        }
      }
    },
    messagesReceived(state, { payload }: PayloadAction<Message[]>) {
      addMessages(state, payload);
    },
    threadRead(state, { payload }: PayloadAction<ReadPosition>) {
      advanceReadPosition(state, payload);
    },
  },
});

export const { threadsReceived, messagesReceived, threadRead } = chatSlice.actions;
