import type * as Crashlytics from '@react-native-firebase/crashlytics';
import { ApiError } from '@waypost/domain/errors';
import type { CrashReporter } from '../crash-reporter';

declare const HermesInternal: {
  enablePromiseRejectionTracker: (options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, error: unknown) => void;
  }) => void;
};

const STACK_FRAME_PATTERN = /^\s+at /;

/** Keeps the type and the stack frames. A message can quote a name, an address or a token. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`Thrown value of type ${typeof error}`);

  const redactedError = new Error(error instanceof ApiError ? `${error.name} ${error.code}` : error.name);
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  const stackFrames = stackLines.filter((line) => STACK_FRAME_PATTERN.test(line));
  redactedError.stack = [String(redactedError), ...stackFrames].join('\n');
  return redactedError;
}

/** Throws in a build without Firebase. */
function startCrashlytics(): CrashReporter {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- A failing import cannot be caught.
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics') as typeof Crashlytics;
  // Creating the instance installs the global handler that reports uncaught errors.
  const crashlytics = getCrashlytics();
  const sendReport = (error: unknown): void => recordError(crashlytics, redactError(error));

  // Debug builds collect nothing, and keep the message for the developer.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    const reportUncaughtError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(redactError(error), isFatal));
    // Crashlytics tracks the rejections of the `promise` polyfill only, which Hermes does not use.
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_rejectionId, error) => sendReport(error),
    });
  }
  return { recordError: sendReport };
}

/** Crashlytics queues reports while it is unreachable. Without Firebase they are dropped. */
export function createCrashReporter(): CrashReporter {
  try {
    return startCrashlytics();
  } catch {
    return { recordError: () => undefined };
  }
}
