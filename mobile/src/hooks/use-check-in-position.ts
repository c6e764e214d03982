import { MINUTE_MS } from '@waypost/domain/time';
import { useOverlay } from '../components/ui';
import { formatDuration } from '../format/text';
import { useServices } from '../services/services-context';
import { findCheckInPosition, type CheckInPosition } from '../tracking/check-in-position';

/**
 * Returns a function that waits up to 15 s for a fresh position, and then offers the last known one.
 * It resolves with null when the user declines that offer, or has been told that there is no position.
 */
export function useCheckInPosition(): () => Promise<CheckInPosition | null> {
  const services = useServices();
  const { requestConfirmation, showToast } = useOverlay();

  return async function requestCheckInPosition() {
    const position = await findCheckInPosition(services);
    if (!position) {
      showToast("Can't find your position. Move near a window or outside, and try again.", 'error');
      return null;
    }
    if (position.isFresh) return position;

    const age = formatDuration(Math.max(position.ageMs, MINUTE_MS));
    const isConfirmed = await requestConfirmation({
      title: 'No GPS signal',
      message: `You can check in with your position from ${age} ago. A dispatcher will then confirm that you arrived.`,
      confirmLabel: 'Use last position',
    });
    return isConfirmed ? position : null;
  };
}
