import { projectPoint, type Pixel, type Size } from '@waypost/mobile/components/map/map-geometry';
import { mapColors, type MapColors } from '@waypost/mobile/components/ui/theme/map-colors';
import type { MapCamera, MapViewProps } from '@waypost/mobile/services/map-components';
import { useLayoutEffect, useRef, useState, type MouseEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { drawStreetMap } from './draw-street-map';
import { shiftPoint, ViewportContext, zoomCamera, type Viewport } from './fake-viewport';
import { StreetGrid } from './street-grid';
import { usePointerDrag } from './use-pointer-drag';

const WHEEL_DELTA_PER_ZOOM_LEVEL = 240;

function StreetCanvas({
  viewport,
  size,
  colors,
}: {
  viewport: Viewport;
  size: Size;
  colors: MapColors;
}): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const { zoom } = viewport;
  const { x, y } = viewport.origin;

  useLayoutEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    if (!context) return;
    context.canvas.width = size.width * devicePixelRatio;
    context.canvas.height = size.height * devicePixelRatio;
    context.scale(devicePixelRatio, devicePixelRatio);
    drawStreetMap(context, new StreetGrid({ x, y }, zoom, size), colors);
  }, [x, y, zoom, size, colors]);

  return <canvas ref={canvasRef} style={{ position: 'absolute', ...size }} />;
}

/** A generated street map in place of Google's. Drag to pan, and scroll to zoom. */
export function FakeMapView({
  label,
  camera: requestedCamera,
  padding,
  scheme,
  onCameraChange,
  onPress,
  children,
}: MapViewProps): ReactNode {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [userMove, setUserMove] = useState<{ from: MapCamera; to: MapCamera } | null>(null);
  const camera = userMove?.from === requestedCamera ? userMove.to : requestedCamera;
  const { center, zoom } = camera;

  function moveCamera(nextCamera: MapCamera): void {
    setUserMove({ from: requestedCamera, to: nextCamera });
    onCameraChange?.(nextCamera);
  }

  const screenCenter = { x: size.width / 2, y: (padding.top + size.height - padding.bottom) / 2 };
  function getOffsetFromCenter({ clientX, clientY, currentTarget }: MouseEvent): Pixel {
    const { left, top } = currentTarget.getBoundingClientRect();
    return { x: clientX - left - screenCenter.x, y: clientY - top - screenCenter.y };
  }

  const drag = usePointerDrag(
    ({ x, y }) => moveCamera({ center: shiftPoint(center, { x: -x, y: -y }, zoom), zoom }),
    (event) => onPress?.(shiftPoint(center, getOffsetFromCenter(event), zoom)),
  );
  const worldCenter = projectPoint(center, zoom);
  const origin = {
    x: worldCenter.x - screenCenter.x - drag.offset.x,
    y: worldCenter.y - screenCenter.y - drag.offset.y,
  };

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      <div
        role="group"
        aria-label={label}
        style={{
          position: 'absolute',
          inset: 0,
          overflow: 'clip',
          cursor: 'grab',
          touchAction: 'none',
          userSelect: 'none',
        }}
        onWheel={(event) =>
          moveCamera(
            zoomCamera(camera, -event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL, getOffsetFromCenter(event)),
          )
        }
        {...drag.handlers}
      >
        <StreetCanvas viewport={{ origin, zoom }} size={size} colors={mapColors[scheme]} />
        <ViewportContext value={{ origin, zoom }}>{size.width > 0 && children}</ViewportContext>
      </div>
    </View>
  );
}
