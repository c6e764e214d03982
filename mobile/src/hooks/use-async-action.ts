import { useRef, useState } from 'react';
import { describeError } from '../api/describe-error';
import { getErrorCode } from '../api/request-errors';
import { useServices } from '../services/services-context';

interface AsyncAction<Args extends unknown[]> {
  /** Ignored while an earlier call is running, so that a double tap acts once. */
  run: (...args: Args) => void;
  isRunning: boolean;
  /** Why the last call failed, in the user's words. */
  errorMessage: string | undefined;
}

export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onError?: (errorMessage: string) => void,
): AsyncAction<Args> {
  const { crashReporter } = useServices();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function runAction(args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(undefined);
    try {
      await action(...args);
    } catch (error) {
      if (getErrorCode(error) === 'unexpected_error') crashReporter.recordError(error);
      setErrorMessage(describeError(error));
      onError?.(describeError(error));
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { run: (...args) => void runAction(args), isRunning, errorMessage };
}
