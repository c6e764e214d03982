import type { ReactNode } from 'react';
import { describeError } from '../../api/describe-error';
import { getErrorCode } from '../../api/request-errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** What failed, in the user's words: "Couldn't load the team". */
  title: string;
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactNode {
  const isConnectionError = getErrorCode(error) === 'connection_failed';
  return (
    <EmptyState
      icon={isConnectionError ? 'cloud-offline-outline' : 'alert-circle-outline'}
      color={isConnectionError ? 'warning' : 'error'}
      title={title}
      message={describeError(error)}
    >
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
