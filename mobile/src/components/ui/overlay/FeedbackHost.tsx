import { use, type PropsWithChildren, type ReactNode } from 'react';
import { useRequiredContext } from '../../../hooks/use-required-context';
import { Column } from '../Layout';
import { Dialog } from './Dialog';
import { LayerIdContext, OverlayStateContext } from './overlay-context';
import { Toast } from './Toast';

/** Draws the dialog and toast over `children` while this layer is the topmost, so that no modal hides them. */
export function FeedbackHost({ children }: PropsWithChildren): ReactNode {
  const { dialog, toast, visibleLayerIds } = useRequiredContext(OverlayStateContext);
  const isTopmost = visibleLayerIds.at(-1) === use(LayerIdContext);
  return (
    <>
      <Column flex gap="none" collapsable={false} aria-hidden={isTopmost && dialog !== null}>
        {children}
      </Column>
      {isTopmost && dialog && <Dialog {...dialog} />}
      {isTopmost && toast && <Toast key={toast.message} {...toast} />}
    </>
  );
}
