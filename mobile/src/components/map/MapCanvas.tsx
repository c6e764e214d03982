import type { Point } from '@waypost/domain/geo';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type { MapCamera, MapPadding, MapViewProps } from '../../services/map-components';
import { useTheme } from '../ui';
import { mapColors } from '../ui/theme/map-colors';
import { fitCamera, type Size } from './map-geometry';
import { useMapComponents } from './use-map-components';

const NO_PADDING: MapPadding = { top: 0, bottom: 0 };
const DEFAULT_MAX_ZOOM = 16.5;
/** Leaves room for a pin on a point at the edge. */
const DEFAULT_MARGIN = 48;

export interface MapFocus {
  points: Point[];
  /** Applies even if some of `points` are then out of view. */
  minZoom?: number;
  maxZoom?: number;
  /** The space kept free around `points`. */
  margin?: number;
  /** Replaces `margin` on the left and right. */
  sideMargin?: number;
}

interface FittedMapProps extends Pick<MapViewProps, 'label' | 'onCameraChange' | 'onPress' | 'children'> {
  /** The map moves to each new object, so keep it in state or memoise it. */
  focus: MapFocus;
  padding?: MapPadding;
}

function fitFocus(focus: MapFocus, size: Size, padding: MapPadding): MapCamera {
  const {
    points,
    minZoom = 0,
    maxZoom = DEFAULT_MAX_ZOOM,
    margin = DEFAULT_MARGIN,
    sideMargin = margin,
  } = focus;
  const width = size.width - 2 * sideMargin;
  const height = size.height - padding.top - padding.bottom - 2 * margin;
  const { center, zoom } = fitCamera(points, { width, height }, maxZoom);
  return { center, zoom: Math.max(zoom, minZoom) };
}

function FittedMap({
  focus,
  size,
  padding = NO_PADDING,
  ...props
}: FittedMapProps & { size: Size }): ReactNode {
  const { MapView } = useMapComponents();
  const { scheme } = useTheme();
  const [fit, setFit] = useState(() => ({ focus, size, camera: fitFocus(focus, size, padding) }));
  // A change of padding alone, as when a card opens, must not undo the user's panning.
  if (fit.focus !== focus || fit.size !== size)
    setFit({ focus, size, camera: fitFocus(focus, size, padding) });

  // Reported before the map gets there, so that the markers of that area are ready when it does.
  const reportCamera = useEffectEvent((camera: MapCamera) => props.onCameraChange?.(camera));
  useEffect(() => reportCamera(fit.camera), [fit.camera]);

  return <MapView camera={fit.camera} padding={padding} scheme={scheme} {...props} />;
}

export interface MapCanvasProps extends FittedMapProps {
  /** Lets touches through to the parent, for a map inside a scroll view. */
  isStatic?: boolean;
  /** Must give the map a size. */
  style: ViewProps['style'];
}

/** A themed map that shows `focus`. Its children are markers and shapes. Requires useHasMap. */
export function MapCanvas({ isStatic, style, ...props }: MapCanvasProps): ReactNode {
  const backgroundColor = mapColors[useTheme().scheme].land;
  const [size, setSize] = useState<Size | null>(null);

  function updateSize({ width, height }: Size): void {
    // A hidden screen can report a zero size.
    if (width > 0 && height > 0 && (width !== size?.width || height !== size.height))
      setSize({ width, height });
  }

  return (
    <View
      testID="map-canvas"
      style={[{ backgroundColor, overflow: 'hidden', pointerEvents: isStatic ? 'none' : 'auto' }, style]}
      onLayout={({ nativeEvent }) => updateSize(nativeEvent.layout)}
    >
      {size && <FittedMap size={size} {...props} />}
    </View>
  );
}
