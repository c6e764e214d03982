import type { Pixel } from '@waypost/mobile/components/map/map-geometry';
import { useState, type DOMAttributes, type PointerEvent } from 'react';

const MAX_TAP_DISTANCE = 4;
const NO_OFFSET: Pixel = { x: 0, y: 0 };

interface PointerDrag {
  /** How far the current drag has moved. */
  offset: Pixel;
  handlers: DOMAttributes<HTMLElement>;
}

export function usePointerDrag(
  onDragEnd: (offset: Pixel) => void,
  onTap?: (event: PointerEvent<HTMLElement>) => void,
): PointerDrag {
  const [drag, setDrag] = useState<{ start: Pixel; offset: Pixel } | null>(null);
  return {
    offset: drag?.offset ?? NO_OFFSET,
    handlers: {
      onPointerDown(event) {
        event.stopPropagation();
        event.currentTarget.setPointerCapture(event.pointerId);
        setDrag({ start: { x: event.clientX, y: event.clientY }, offset: NO_OFFSET });
      },
      onPointerMove({ clientX, clientY }) {
        if (drag) setDrag({ ...drag, offset: { x: clientX - drag.start.x, y: clientY - drag.start.y } });
      },
      onPointerUp(event) {
        if (!drag) return;
        setDrag(null);
        const offset = { x: event.clientX - drag.start.x, y: event.clientY - drag.start.y };
        if (Math.hypot(offset.x, offset.y) > MAX_TAP_DISTANCE) onDragEnd(offset);
        else onTap?.(event);
      },
      onPointerCancel: () => setDrag(null),
    },
  };
}
