import { evaluateCheckIn } from '@waypost/domain/check-in';
import type { Task } from '@waypost/domain/task';
import type { Note } from '../../../components/tasks/actions/NoteSheet';
import type { TaskAction } from '../../../components/tasks/actions/use-task-action';
import { useOverlay } from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useCheckInPosition } from '../../../hooks/use-check-in-position';
import { useFormatter } from '../../../hooks/use-formatter';
import { useShift } from '../../../hooks/use-shift';
import { enqueueCheckIn } from '../../../store/queue/enqueue';

const START_SHIFT_DIALOG = {
  title: 'Start your shift?',
  message: 'You are checked in, but off shift. On shift, your dispatcher can see where you are.',
  confirmLabel: 'Start shift',
  cancelLabel: 'Not now',
};

const SHARE_LOCATION_DIALOG = {
  title: 'Share your location from this phone?',
  message: "You are on shift, but this phone isn't showing your dispatcher where you are.",
  confirmLabel: 'Share location',
  cancelLabel: 'Not now',
};

function useShiftOffer(): () => void {
  const { startedAt, isTracked, setShiftOn } = useShift();
  const { requestConfirmation, showToast } = useOverlay();
  const offer = useAsyncAction(
    async () => {
      const dialog = startedAt === null ? START_SHIFT_DIALOG : SHARE_LOCATION_DIALOG;
      if (!isTracked && (await requestConfirmation(dialog))) await setShiftOn(true);
    },
    (message) => showToast(message, 'error'),
  );
  return offer.run;
}

/** Returns a function that locates the phone and prepares the check-in. It resolves with null when the user stops. */
export function useCheckIn(task: Task): (note: Note) => Promise<TaskAction | null> {
  const formatter = useFormatter();
  const { requestConfirmation } = useOverlay();
  const requestCheckInPosition = useCheckInPosition();
  const offerShift = useShiftOffer();

  function confirmDistance(distanceM: number): Promise<boolean> {
    return requestConfirmation({
      title: 'Check in from here?',
      message: `You are ${formatter.formatDistance(distanceM)} away, outside the site's ${formatter.formatDistance(task.checkInRadiusM)} radius. A dispatcher will review your check-in.`,
      confirmLabel: 'Check in anyway',
    });
  }

  return async function prepareCheckIn({ text, photos }) {
    const position = await requestCheckInPosition();
    if (!position) return null;
    const { distanceM, radiusM, state } = evaluateCheckIn(task, position);
    if (distanceM > radiusM && !(await confirmDistance(distanceM))) return null;

    const { lat, lng, accuracyM, isMocked } = position;
    return {
      successMessage: state === 'confirmed' ? 'Checked in' : 'Checked in. A dispatcher will review it',
      async enqueue(dispatch) {
        await dispatch(enqueueCheckIn(task, { lat, lng, accuracyM, isMocked, text }, photos));
        offerShift();
      },
    };
  };
}
