import type { PropsWithChildren, ReactNode } from 'react';
import { selectAreThreadsLoaded } from '../../store/chat/chat-selectors';
import { selectThreadListFailure } from '../../store/chat/chat-status-slice';
import { refreshThreads } from '../../store/chat/chat-thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { ErrorState } from '../ui';

/** Shows `skeleton` or an error until this phone has received the thread list once. */
export function ThreadsGate({ skeleton, children }: PropsWithChildren<{ skeleton: ReactNode }>): ReactNode {
  const dispatch = useAppDispatch();
  const areThreadsLoaded = useAppSelector(selectAreThreadsLoaded);
  const failure = useAppSelector(selectThreadListFailure);
  if (areThreadsLoaded) return children;
  if (!failure) return skeleton;
  return (
    <ErrorState
      title="Couldn't load your messages"
      error={failure}
      onRetry={() => void dispatch(refreshThreads())}
    />
  );
}
