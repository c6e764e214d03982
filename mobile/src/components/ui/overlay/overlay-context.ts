import { createContext } from 'react';
import { useRequiredContext } from '../../../hooks/use-required-context';

export interface DialogOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface OpenDialog extends DialogOptions {
  resolve: (isConfirmed: boolean) => void;
}

export interface ToastContent {
  message: string;
  severity: 'success' | 'error' | 'info';
}

export interface Layer {
  id: string;
  parentId: string;
}

export interface OverlayActions {
  /** Shows a dialog, and resolves with true when the user confirms. */
  requestConfirmation: (options: DialogOptions) => Promise<boolean>;
  showToast: (message: string, severity?: ToastContent['severity']) => void;
  /** Returns the function that removes the layer. */
  addLayer: (layer: Layer) => () => void;
}

interface OverlayState {
  dialog: OpenDialog | null;
  toast: ToastContent | null;
  /** From the root layer to the topmost modal. */
  visibleLayerIds: string[];
}

export const ROOT_LAYER_ID = 'root';

export const LayerIdContext = createContext(ROOT_LAYER_ID);
export const OverlayStateContext = createContext<OverlayState | null>(null);
export const OverlayActionsContext = createContext<OverlayActions | null>(null);

export function useOverlay(): OverlayActions {
  return useRequiredContext(OverlayActionsContext);
}

export const DISCARD_INPUT_DIALOG: DialogOptions = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};
