import { useAppDispatch } from '../../store/hooks';
import { isVersioned, type Mutation } from '../../store/queue/mutation';
import { mutationDiscarded } from '../../store/queue/queue-slice';
import { useOverlay } from '../ui';
import { describeMutation } from './describe-mutation';

/** Returns a function that discards a mutation once the user has confirmed. */
export function useDiscardMutation(): (mutation: Mutation) => void {
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useOverlay();

  async function discardMutation(mutation: Mutation): Promise<void> {
    const successorNote = isVersioned(mutation)
      ? ' Any later steps on this task go to its history as comments.'
      : '';
    const isConfirmed = await requestConfirmation({
      title: `Discard your ${describeMutation(mutation).label.toLowerCase()}?`,
      message: `This deletes it from the phone, with its text and photos.${successorNote}`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed) dispatch(mutationDiscarded(mutation.clientId));
  }

  return (mutation) => void discardMutation(mutation);
}
