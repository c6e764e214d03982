import type { MapComponents } from '@waypost/mobile/services/map-components';
import { FakeCircle, FakeMarker, FakePolyline } from './FakeMapOverlays';
import { FakeMapView } from './FakeMapView';

export const fakeMapComponents: MapComponents = {
  MapView: FakeMapView,
  Marker: FakeMarker,
  Circle: FakeCircle,
  Polyline: FakePolyline,
};
