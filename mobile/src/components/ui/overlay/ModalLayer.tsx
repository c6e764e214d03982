import { useIsFocused } from '@react-navigation/native';
import { use, useEffect, useId, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useRequiredContext } from '../../../hooks/use-required-context';
import { FeedbackHost } from './FeedbackHost';
import { LayerIdContext, OverlayStateContext, useOverlay } from './overlay-context';

interface ModalLayerProps {
  label: string;
  /** Called for Android's back button. */
  onRequestClose: () => void;
}

/**
 * A transparent full-screen modal, shown while it is mounted and its screen is focused.
 * One that opens over another is rendered inside it.
 */
export function ModalLayer({
  label,
  onRequestClose,
  children,
}: PropsWithChildren<ModalLayerProps>): ReactNode {
  const id = useId();
  const parentId = use(LayerIdContext);
  const { addLayer } = useOverlay();
  const { dialog, visibleLayerIds } = useRequiredContext(OverlayStateContext);
  // A notification tap can open another screen, which a native modal would cover.
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    Keyboard.dismiss();
    return addLayer({ id, parentId });
  }, [addLayer, id, parentId, isFocused]);

  if (!visibleLayerIds.includes(id)) return null;
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={dialog ? () => dialog.resolve(false) : onRequestClose}
    >
      <GestureHandlerRootView>
        <LayerIdContext value={id}>
          <FeedbackHost>{children}</FeedbackHost>
        </LayerIdContext>
      </GestureHandlerRootView>
    </Modal>
  );
}
