import { isShiftOpen } from '@waypost/domain/tracking';
import { useSession } from '../session/session-context';
import { countPendingFixes, getTrackedShiftStart } from '../tracking/fix-buffer';
import { useNow } from './use-now';
import { useObservable } from './use-observable';

export interface Shift {
  /** Null while off shift. */
  startedAt: string | null;
  /** On shift, and switched on on this phone. */
  isTracked: boolean;
  /** The server has not acknowledged the last start or end yet. */
  isPending: boolean;
  lastFixAt: string | null;
  pendingFixCount: number;
  /** Works offline. Resolves when the change is on disk, and rejects when it cannot be stored. */
  setShiftOn: (shiftOn: boolean) => Promise<void>;
}

export function useShift(): Shift {
  const { services, userId, clock } = useSession();
  const { buffer } = services.shiftTracker.getUserTracking(userId);
  const state = useObservable(buffer.state);
  const now = useNow();
  return {
    startedAt: isShiftOpen(state.shiftStartedAt, now) ? state.shiftStartedAt : null,
    isTracked: isShiftOpen(getTrackedShiftStart(state), now),
    isPending: state.pendingShiftChanges.length > 0,
    lastFixAt: state.lastFix?.at ?? null,
    pendingFixCount: countPendingFixes(state),
    setShiftOn: (shiftOn) =>
      buffer.appendShiftChange({ clientId: services.createId(), shiftOn, at: clock.getNow().toISOString() }),
  };
}
