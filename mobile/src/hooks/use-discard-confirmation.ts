import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { DISCARD_INPUT_DIALOG, useOverlay } from '../components/ui';

/** Asks before a screen with unsaved input is left. Call `leaveScreen` after saving to go back without asking. */
export function useDiscardConfirmation(
  hasUnsavedInput: boolean,
  dialog = DISCARD_INPUT_DIALOG,
): { leaveScreen: () => void } {
  const navigation = useNavigation();
  const { requestConfirmation } = useOverlay();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    const confirmation = isSavedRef.current ? Promise.resolve(true) : requestConfirmation(dialog);
    void confirmation.then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  const leaveScreen = useCallback(() => {
    isSavedRef.current = true;
    navigation.goBack();
  }, [navigation]);
  return { leaveScreen };
}
