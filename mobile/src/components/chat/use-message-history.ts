import { useEffect, useEffectEvent } from 'react';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useObservable } from '../../hooks/use-observable';
import { useSession } from '../../session/session-context';
import { selectMessages } from '../../store/chat/chat-selectors';
import { fetchMissingMessages, fetchOlderMessages } from '../../store/chat/chat-thunks';
import { hasMissingMessages, hasOlderMessages } from '../../store/chat/message-sequence';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export interface MessageHistory {
  hasOlder: boolean;
  hasFailed: boolean;
  loadMore: () => void;
}

/** Completes the recent messages by itself, and loads older pages on request. */
export function useMessageHistory(threadId: string): MessageHistory {
  const dispatch = useAppDispatch();
  const isConnected = useObservable(useSession().socket.isConnected);
  const hasMissing = useAppSelector((state) => hasMissingMessages(selectMessages(state, threadId)));
  const hasOlder = useAppSelector((state) => hasOlderMessages(selectMessages(state, threadId)));
  const loading = useAsyncAction(() =>
    dispatch(hasMissing ? fetchMissingMessages(threadId) : fetchOlderMessages(threadId)),
  );

  const loadMissing = useEffectEvent(() => loading.run());
  useEffect(() => {
    if (hasMissing) loadMissing();
  }, [hasMissing, isConnected]);

  const hasFailed = loading.errorMessage !== undefined && (hasMissing || hasOlder);
  return { hasOlder, hasFailed, loadMore: loading.run };
}
