import type * as Crashlytics from '@react-native-firebase/crashlytics';
import { ApiError } from '@waypost/domain/errors';
import type { CrashReporter } from '../crash-reporter';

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
function startCrashlytics(): (error: Error) => void {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- A failing import cannot be caught.
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics') as typeof Crashlytics;
  // Creating the instance installs the global handler that reports uncaught errors.
  const crashlytics = getCrashlytics();

  // Debug builds collect nothing, and keep the message for the developer.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    const reportUncaughtError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(redactError(error), isFatal));
  }
  return (error) => recordError(crashlytics, error);
}

/** Crashlytics queues reports while it is unreachable. Without Firebase they are dropped. */
export function createCrashReporter(): CrashReporter {
  try {
    const sendReport = startCrashlytics();
    return { recordError: (error) => sendReport(redactError(error)) };
  } catch {
    return { recordError: () => undefined };
  }
}
