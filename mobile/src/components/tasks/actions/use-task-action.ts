import { useAsyncAction } from '../../../hooks/use-async-action';
import { useServices } from '../../../services/services-context';
import type { AppThunk } from '../../../store/create-store';
import { useAppDispatch } from '../../../store/hooks';
import { playHaptic, useOverlay } from '../../ui';

const SAVE_FAILED_MESSAGE = "Couldn't save this on your phone. Free up some space and try again.";

export interface TaskAction {
  /** The thunk that adds the action to the mutation queue. */
  enqueue: AppThunk;
  successMessage: string;
}

/** Queues the action that `prepareAction` returns, and tells the user the result. Null cancels it. */
export function useTaskAction(
  prepareAction: () => TaskAction | null | Promise<TaskAction | null>,
  onSaved?: () => void,
): { run: () => void; isRunning: boolean } {
  const dispatch = useAppDispatch();
  const { isOnline } = useServices();
  const { showToast } = useOverlay();

  async function saveAction(): Promise<void> {
    const action = await prepareAction();
    if (!action) return;
    await dispatch(action.enqueue);
    playHaptic('success');
    showToast(isOnline.getValue() ? action.successMessage : `${action.successMessage}. Saved on this phone.`);
    onSaved?.();
  }

  return useAsyncAction(saveAction, () => {
    playHaptic('error');
    showToast(SAVE_FAILED_MESSAGE, 'error');
  });
}
