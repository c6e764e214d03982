// Android cannot read a stored value of more than 2 MB, so only the recent part of chat is persisted.
import { MESSAGE_PAGE_SIZE } from '@waypost/domain/chat';
import { createTransform } from 'redux-persist';
import type { ChatState } from './chat-slice';
import { compareByRecency } from './message-sequence';

const MAX_STORED_THREAD_COUNT = 300;
const MAX_STORED_MESSAGES_JSON_LENGTH = 400_000;

type MessagesByThreadId = ChatState['messagesByThreadId'];

/** Keeps the last page of as many of the most recent threads as fit. */
function keepRecentMessages(messagesByThreadId: MessagesByThreadId): MessagesByThreadId {
  const entries = Object.entries(messagesByThreadId);
  entries.sort(([, first], [, second]) => compareByRecency(first.at(-1), second.at(-1)));

  const recentMessages: MessagesByThreadId = {};
  let jsonLength = 0;
  for (const [threadId, messages] of entries) {
    const lastPage = messages.slice(-MESSAGE_PAGE_SIZE);
    jsonLength += JSON.stringify(lastPage).length;
    if (jsonLength > MAX_STORED_MESSAGES_JSON_LENGTH) break;
    recentMessages[threadId] = lastPage;
  }
  return recentMessages;
}

function keepRecentThreads(threads: ChatState['threads']): ChatState['threads'] {
  return threads?.slice(0, MAX_STORED_THREAD_COUNT) ?? null;
}

export const chatStorageTransforms = [
  createTransform(keepRecentMessages, null, { whitelist: ['messagesByThreadId'] }),
  createTransform(keepRecentThreads, null, { whitelist: ['threads'] }),
];
