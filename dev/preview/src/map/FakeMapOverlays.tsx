import { offsetPoint } from '@waypost/domain/geo';
import { useRequiredContext } from '@waypost/mobile/hooks/use-required-context';
import type {
  MapCircleProps,
  MapMarkerProps,
  MapPolylineProps,
} from '@waypost/mobile/services/map-components';
import type { CSSProperties, ReactNode } from 'react';
import { convertToScreen, shiftPoint, ViewportContext } from './fake-viewport';
import { usePointerDrag } from './use-pointer-drag';

const SHAPE_LAYER_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  pointerEvents: 'none',
};

export function FakeMarker({
  label,
  point,
  width,
  height,
  anchorY,
  zIndex,
  onPress,
  onDragEnd,
  children,
}: MapMarkerProps): ReactNode {
  const viewport = useRequiredContext(ViewportContext);
  const drag = usePointerDrag(
    (offset) => onDragEnd?.(shiftPoint(point, offset, viewport.zoom)),
    () => onPress?.(),
  );
  const { x, y } = convertToScreen(
    viewport,
    onDragEnd ? shiftPoint(point, drag.offset, viewport.zoom) : point,
  );
  const isInteractive = Boolean(onPress ?? onDragEnd);
  return (
    <div
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      style={{
        position: 'absolute',
        left: x - width / 2,
        top: y - height * anchorY,
        width,
        height,
        zIndex,
        display: 'flex',
        flexDirection: 'column',
        cursor: isInteractive ? 'pointer' : undefined,
      }}
      {...(isInteractive && drag.handlers)}
    >
      {children}
    </div>
  );
}

export function FakeCircle({
  center,
  radiusM,
  strokeColor,
  strokeWidth,
  fillColor,
}: MapCircleProps): ReactNode {
  const viewport = useRequiredContext(ViewportContext);
  const { x, y } = convertToScreen(viewport, center);
  const radius = convertToScreen(viewport, offsetPoint(center, 0, radiusM)).x - x;
  return (
    <svg aria-hidden style={SHAPE_LAYER_STYLE}>
      <circle cx={x} cy={y} r={radius} fill={fillColor} stroke={strokeColor} strokeWidth={strokeWidth} />
    </svg>
  );
}

export function FakePolyline({ points, strokeColor, strokeWidth }: MapPolylineProps): ReactNode {
  const viewport = useRequiredContext(ViewportContext);
  const pixels = points.map((point) => convertToScreen(viewport, point));
  return (
    <svg aria-hidden style={SHAPE_LAYER_STYLE}>
      <polyline
        points={pixels.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={strokeColor}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}
