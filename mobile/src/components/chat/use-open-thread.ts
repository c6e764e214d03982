import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useObservable } from '../../hooks/use-observable';
import { useServices } from '../../services/services-context';
import { selectReadableSequenceNumber } from '../../store/chat/chat-selectors';
import { threadClosed, threadOpened } from '../../store/chat/chat-status-slice';
import { markThreadRead } from '../../store/chat/chat-thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** While the thread is on screen, marks its messages read and suppresses its notifications. */
export function useOpenThread(threadId: string): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isOnScreen = useObservable(useServices().isForeground) && isFocused;
  const readableSequenceNumber = useAppSelector((state) => selectReadableSequenceNumber(state, threadId));

  useEffect(() => {
    if (!isOnScreen) return;
    dispatch(threadOpened(threadId));
    return () => void dispatch(threadClosed(threadId));
  }, [dispatch, threadId, isOnScreen]);

  useEffect(() => {
    if (isOnScreen) dispatch(markThreadRead(threadId, readableSequenceNumber));
  }, [dispatch, threadId, isOnScreen, readableSequenceNumber]);
}
