import type { Point } from '@waypost/domain/geo';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, {
  Circle,
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type Camera,
  type LatLng,
} from 'react-native-maps';
import type {
  MapCamera,
  MapCircleProps,
  MapComponents,
  MapMarkerProps,
  MapPolylineProps,
  MapViewProps,
} from '../map-components';
import type { BuildConfig } from './build-config';
import { GOOGLE_MAP_STYLES } from './google-map-style';

const CAMERA_ANIMATION_MS = 300;
/** Text and icons are drawn some frames after layout. Freezing the bitmap sooner would leave them out. */
const MARKER_DRAW_DELAY_MS = 300;

function convertToLatLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

function convertToPoint({ latitude, longitude }: LatLng): Point {
  return { lat: latitude, lng: longitude };
}

function convertToNativeCamera({ center, zoom }: MapCamera): Camera {
  return { center: convertToLatLng(center), zoom, heading: 0, pitch: 0 };
}

function NativeMapView({
  label,
  camera,
  padding,
  scheme,
  onCameraChange,
  onPress,
  children,
}: MapViewProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [idleCamera, setIdleCamera] = useState(camera);

  useEffect(() => {
    // Android ignores camera commands until the map is ready.
    if (isReady)
      mapRef.current?.animateCamera(convertToNativeCamera(camera), { duration: CAMERA_ANIMATION_MS });
  }, [camera, isReady]);

  async function reportCamera(): Promise<void> {
    const nativeCamera = await mapRef.current?.getCamera();
    if (nativeCamera?.zoom === undefined) return;
    const nextCamera = { center: convertToPoint(nativeCamera.center), zoom: nativeCamera.zoom };
    setIdleCamera(nextCamera);
    onCameraChange?.(nextCamera);
  }

  return (
    <MapView
      // Android reads userInterfaceStyle only when it creates the map.
      key={scheme}
      ref={mapRef}
      accessibilityLabel={label}
      provider={PROVIDER_GOOGLE}
      userInterfaceStyle={scheme}
      customMapStyle={GOOGLE_MAP_STYLES[scheme]}
      initialCamera={convertToNativeCamera(idleCamera)}
      mapPadding={{ ...padding, left: 0, right: 0 }}
      paddingAdjustmentBehavior="never"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      style={StyleSheet.absoluteFill}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={() => void reportCamera()}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress?.(convertToPoint(nativeEvent.coordinate));
      }}
    >
      {children}
    </MapView>
  );
}

function BitmapMarker({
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
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [isDrawn, setIsDrawn] = useState(false);

  useEffect(() => {
    if (!isLaidOut) return;
    const timer = setTimeout(() => setIsDrawn(true), MARKER_DRAW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isLaidOut]);

  return (
    <Marker
      accessibilityLabel={label}
      coordinate={convertToLatLng(point)}
      anchor={{ x: 0.5, y: anchorY }}
      zIndex={zIndex}
      tracksViewChanges={!isDrawn}
      draggable={onDragEnd !== undefined}
      onPress={() => onPress?.()}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(convertToPoint(nativeEvent.coordinate))}
    >
      {/* iOS crops a marker whose root view has no size of its own or is flattened. */}
      <View collapsable={false} style={{ width, height }} onLayout={() => setIsLaidOut(true)}>
        {children}
      </View>
    </Marker>
  );
}

function NativeMarker(props: MapMarkerProps): ReactNode {
  return <BitmapMarker key={props.appearanceKey} {...props} />;
}

function NativeCircle({ center, radiusM, ...props }: MapCircleProps): ReactNode {
  return <Circle center={convertToLatLng(center)} radius={radiusM} {...props} />;
}

function NativePolyline({ points, ...props }: MapPolylineProps): ReactNode {
  return <Polyline coordinates={points.map(convertToLatLng)} lineCap="round" lineJoin="round" {...props} />;
}

/** Returns null in a build without a Google Maps key for this platform, where mounting a map would crash. */
export function getNativeMapComponents({ hasMapsKey }: BuildConfig): MapComponents | null {
  if (!Platform.select(hasMapsKey)) return null;
  return { MapView: NativeMapView, Marker: NativeMarker, Circle: NativeCircle, Polyline: NativePolyline };
}
