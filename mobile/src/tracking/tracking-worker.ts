import { MINUTE_MS } from '@waypost/domain/time';
import { isShiftOpen } from '@waypost/domain/tracking';
import { getErrorCode } from '../api/request-errors';
import { allowsTracking } from '../services/location-service';
import type { SessionWorker, UserSession } from '../session/user-session';
import { accountReceived, selectUser } from '../store/account-slice';
import { refreshRequested } from '../store/sync-actions';
import { getTrackedShiftStart, type FixBufferState } from './fix-buffer';

/** Location can be switched off from the notification shade, which causes no foreground event. */
const POLL_INTERVAL_MS = MINUTE_MS;

/** While the app runs, keeps background updates and the fix buffer in step with the shift and the server. */
export function startTrackingWorker({
  services,
  store,
  startListening,
  api,
  clock,
  userId,
  signal,
}: UserSession): SessionWorker {
  const { shiftTracker, crashReporter } = services;
  const { buffer, uploader } = shiftTracker.getUserTracking(userId);
  const isEmployee = (): boolean => selectUser(store.getState()).role === 'employee';

  /** A failed request is expected in the field, and the next refresh or poll repeats it. */
  function reportUnexpectedError(error: unknown): void {
    if (getErrorCode(error) === 'unexpected_error') crashReporter.recordError(error);
  }

  async function startOrStopUpdates(): Promise<void> {
    const shiftStart = getTrackedShiftStart(await buffer.readState());
    if (signal.aborted) return;
    const access = shiftTracker.access.getValue();
    const isTracked = isEmployee() && isShiftOpen(shiftStart, clock.getNow());
    // With location switched off the task stays registered, so that it resumes without the app being opened.
    if (!isTracked || access === 'foreground_denied' || access === 'background_denied')
      await shiftTracker.stopUpdates();
    else if (allowsTracking(access)) await shiftTracker.startUpdates(userId);
  }

  async function uploadPending(): Promise<void> {
    if (isEmployee()) await uploader.uploadPending(api).catch(reportUnexpectedError);
  }

  async function reconcileShift(): Promise<void> {
    const { shiftStartedAt } = await buffer.readState();
    if (shiftStartedAt !== selectUser(store.getState()).shiftStartedAt) await uploader.fetchServerShift(api);
  }

  function restartUpdates(): void {
    shiftTracker.refreshAccess().then(startOrStopUpdates).catch(reportUnexpectedError);
  }

  let previousState = buffer.state.getValue();
  function handleBufferChange(state: FixBufferState): void {
    if (getTrackedShiftStart(state) !== getTrackedShiftStart(previousState)) restartUpdates();
    if (state.pendingShiftChanges.length > previousState.pendingShiftChanges.length) void uploadPending();
    previousState = state;
  }

  startListening({ actionCreator: refreshRequested, effect: uploadPending });
  startListening({
    actionCreator: accountReceived,
    effect: () => reconcileShift().catch(reportUnexpectedError),
  });
  const unsubscribers = [
    buffer.state.subscribe(handleBufferChange),
    shiftTracker.access.subscribe(() => void startOrStopUpdates().catch(reportUnexpectedError)),
    services.isForeground.subscribe((isForeground) => {
      if (isForeground) restartUpdates();
    }),
  ];
  const pollTimer = setInterval(() => {
    shiftTracker.refreshAccess().catch(reportUnexpectedError);
    void uploadPending();
  }, POLL_INTERVAL_MS);
  restartUpdates();

  return {
    stop() {
      clearInterval(pollTimer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    sendUnsentWork: uploadPending,
    handleSessionEnd: () => shiftTracker.closeUserTracking(userId),
  };
}
