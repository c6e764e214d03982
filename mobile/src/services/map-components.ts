import type { Point } from '@waypost/domain/geo';
import type { ComponentType, ReactNode } from 'react';

export interface MapCamera {
  /** Shown in the middle of the area inside the map's padding. */
  center: Point;
  /** The Web Mercator zoom level: the world is 256 × 2^zoom points wide. */
  zoom: number;
}

/** The heights that other views cover. The map's logo stays clear of them. */
export interface MapPadding {
  top: number;
  bottom: number;
}

/** The map fills its parent, which must already have a non-zero size. */
export interface MapViewProps {
  label: string;
  /** The map moves to each new object. In between, the user moves it freely. */
  camera: MapCamera;
  padding: MapPadding;
  scheme: 'dark' | 'light';
  /** Called when the map comes to rest. */
  onCameraChange?: (camera: MapCamera) => void;
  /** Not called for a press on a marker. */
  onPress?: (point: Point) => void;
  children?: ReactNode;
}

export interface MapMarkerProps {
  label: string;
  point: Point;
  width: number;
  height: number;
  /** Where `point` lies in the marker, from 0 at its top to 1 at its bottom. */
  anchorY: number;
  zIndex: number;
  /** Must change whenever `children` look different, because a phone draws them to a bitmap once. */
  appearanceKey: string;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (point: Point) => void;
  children: ReactNode;
}

export interface MapCircleProps {
  center: Point;
  radiusM: number;
  strokeColor: string;
  strokeWidth: number;
  fillColor: string;
}

export interface MapPolylineProps {
  points: Point[];
  strokeColor: string;
  strokeWidth: number;
}

export interface MapComponents {
  MapView: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  Circle: ComponentType<MapCircleProps>;
  Polyline: ComponentType<MapPolylineProps>;
}
