import type { MessageListQuery, MessageListResponse, Thread, ThreadListResponse } from '@waypost/domain/chat';
import { MAX_PAGE_SIZE } from '@waypost/domain/limits';
import { convertToFailure } from '../../api/request-errors';
import { selectUser } from '../account-slice';
import type { AppThunk } from '../create-store';
import { selectMessages, selectReadSequenceNumber } from './chat-selectors';
import { messagesReceived, threadRead, threadsReceived } from './chat-slice';
import { threadListFailed, threadListRequested } from './chat-status-slice';
import { findFirstGap, hasMissingMessages, hasOlderMessages } from './message-sequence';

/** The most recent threads are kept readable offline without having been opened. */
const PREFETCHED_THREAD_COUNT = 10;

/** Resolves with the number of messages in the page. */
function fetchMessages(threadId: string, params: Partial<MessageListQuery>): AppThunk<Promise<number>> {
  return async (dispatch, _getState, { api }) => {
    const { messages } = await api.fetchJson<MessageListResponse>({
      url: `/threads/${threadId}/messages`,
      params,
    });
    dispatch(messagesReceived(messages));
    return messages.length;
  };
}

export function fetchOlderMessages(threadId: string): AppThunk {
  return async (dispatch, getState) => {
    const messages = selectMessages(getState(), threadId);
    if (!hasOlderMessages(messages)) return;
    await dispatch(fetchMessages(threadId, { beforeSequenceNumber: messages[0]?.sequenceNumber }));
  };
}

/** Fetches what the socket missed, and history until the phone holds a full page. */
export function fetchMissingMessages(threadId: string): AppThunk {
  return async (dispatch, getState) => {
    const messages = selectMessages(getState(), threadId);
    const gap = findFirstGap(messages);
    if (gap) {
      const fetchedCount = await dispatch(fetchMessages(threadId, { ...gap, limit: MAX_PAGE_SIZE }));
      if (fetchedCount > 0) await dispatch(fetchMissingMessages(threadId));
    } else if (hasMissingMessages(messages)) {
      await dispatch(fetchOlderMessages(threadId));
    }
  };
}

export function markThreadRead(threadId: string, sequenceNumber: number): AppThunk<void> {
  return (dispatch, getState, { socket }) => {
    const readerRole = selectUser(getState()).role;
    if (sequenceNumber <= selectReadSequenceNumber(getState(), threadId, readerRole)) return;
    dispatch(threadRead({ threadId, readerRole, sequenceNumber }));
    socket.sendFrame({ type: 'read', threadId, sequenceNumber });
  };
}

/** Reports what the user read while the socket was down. */
function sendUnreportedReads(threads: Thread[]): AppThunk<void> {
  return (_dispatch, getState, { socket }) => {
    const { role } = selectUser(getState());
    for (const { threadId, readSequenceNumbers } of threads) {
      const sequenceNumber = selectReadSequenceNumber(getState(), threadId, role);
      if (sequenceNumber > readSequenceNumbers[role])
        socket.sendFrame({ type: 'read', threadId, sequenceNumber });
    }
  };
}

export function refreshThreads(): AppThunk {
  return async (dispatch, _getState, { api }) => {
    dispatch(threadListRequested());
    try {
      const { threads } = await api.fetchJson<ThreadListResponse>({ url: '/threads' });
      dispatch(threadsReceived(threads));
      dispatch(sendUnreportedReads(threads));
      const recentThreads = threads.slice(0, PREFETCHED_THREAD_COUNT);
      await Promise.all(recentThreads.map(({ threadId }) => dispatch(fetchMissingMessages(threadId))));
    } catch (error) {
      dispatch(threadListFailed(convertToFailure(error)));
    }
  };
}
