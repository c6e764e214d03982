export type CancelTimer = () => void;

/** Calls `callback` once after `delayMs`. Injected, so that tests run a backoff without waiting for it. */
export type StartTimer = (callback: () => void, delayMs: number) => CancelTimer;

export const startSystemTimer: StartTimer = (callback, delayMs) => {
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
};
