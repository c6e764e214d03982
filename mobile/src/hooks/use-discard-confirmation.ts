import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { DISCARD_INPUT_DIALOG, useOverlay } from '../components/ui';

/** Asks before a screen with unsaved input is left. After saving, the returned functions leave without asking. */
export function useDiscardConfirmation(
  hasUnsavedInput: boolean,
  dialog = DISCARD_INPUT_DIALOG,
): { leaveScreen: () => void; leaveWithAction: (action: NavigationAction) => void } {
  const navigation = useNavigation();
  const { requestConfirmation } = useOverlay();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    const confirmation = isSavedRef.current ? Promise.resolve(true) : requestConfirmation(dialog);
    void confirmation.then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  const leaveWithAction = useCallback(
    (action: NavigationAction) => {
      isSavedRef.current = true;
      navigation.dispatch(action);
    },
    [navigation],
  );
  const leaveScreen = useCallback(() => leaveWithAction(CommonActions.goBack()), [leaveWithAction]);
  return { leaveScreen, leaveWithAction };
}
