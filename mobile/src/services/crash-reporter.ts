export interface CrashReporter {
  /** Reports a non-fatal error. Never throws. */
  recordError: (error: unknown) => void;
}
