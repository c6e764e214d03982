import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { FeedbackHost } from './FeedbackHost';
import {
  OverlayActionsContext,
  OverlayStateContext,
  ROOT_LAYER_ID,
  type Layer,
  type OpenDialog,
  type OverlayActions,
  type ToastContent,
} from './overlay-context';

const TOAST_DURATION_MS = { success: 2500, info: 4000, error: 6000 };

/** iOS presents one modal per parent, so a later sibling waits until the earlier one has closed. */
function listVisibleLayerIds(layers: Layer[], layerId = ROOT_LAYER_ID): string[] {
  const firstChild = layers.find((layer) => layer.parentId === layerId);
  return firstChild ? [layerId, ...listVisibleLayerIds(layers, firstChild.id)] : [layerId];
}

export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [layers, setLayers] = useState<Layer[]>([]);
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS[toast.severity]);
    return () => clearTimeout(timer);
  }, [toast]);

  const actions = useMemo<OverlayActions>(
    () => ({
      async requestConfirmation(options) {
        Keyboard.dismiss();
        const isConfirmed = await new Promise<boolean>((resolve) => setDialog({ ...options, resolve }));
        setDialog(null);
        return isConfirmed;
      },
      showToast(message, severity = 'success') {
        AccessibilityInfo.announceForAccessibility(message);
        setToast({ message, severity });
      },
      addLayer(layer) {
        setLayers((current) => [...current, layer]);
        return () => setLayers((current) => current.filter((other) => other !== layer));
      },
    }),
    [],
  );
  const state = useMemo(
    () => ({ dialog, toast, visibleLayerIds: listVisibleLayerIds(layers) }),
    [dialog, toast, layers],
  );

  return (
    <OverlayActionsContext value={actions}>
      <OverlayStateContext value={state}>
        <FeedbackHost>{children}</FeedbackHost>
      </OverlayStateContext>
    </OverlayActionsContext>
  );
}
