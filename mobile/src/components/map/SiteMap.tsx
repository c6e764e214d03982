import { calculateDistanceM, type Point } from '@waypost/domain/geo';
import type { Task } from '@waypost/domain/task';
import { useMemo, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import type { MapPadding } from '../../services/map-components';
import { spacing } from '../ui';
import { OwnPositionMarker } from './DotMarkers';
import { EmployeeMarker } from './EmployeeMarker';
import { listCircleCorners } from './map-geometry';
import { MapCanvas, type MapFocus } from './MapCanvas';
import { RadiusCircle } from './MapShapes';
import { TaskPin } from './Pin';
import { useHasMap } from './use-map-components';

/** Including the user's position from further away would shrink the site to nothing. */
const MAX_OWN_POSITION_DISTANCE_M = 3000;
const MAX_ZOOM = 18;
/** Keeps markers clear of buttons in the corners. */
const SIDE_MARGIN = 64;

interface SiteMapProps {
  site: Point & Pick<Task, 'status' | 'checkInRadiusM'>;
  ownPosition?: Point | null;
  /** Someone else's position, which is kept in view at any distance. */
  employee?: Point & { name: string };
  padding?: MapPadding;
  /** Must give the map a height. */
  style: ViewProps['style'];
}

function useSiteFocus(
  { lat, lng, checkInRadiusM }: SiteMapProps['site'],
  userPosition: Point | undefined,
): MapFocus {
  const { lat: userLat, lng: userLng } = userPosition ?? { lat, lng };
  const margin = userPosition ? spacing.xl : spacing.md;
  return useMemo(() => {
    const points = [...listCircleCorners({ lat, lng }, checkInRadiusM), { lat: userLat, lng: userLng }];
    return { points, margin, sideMargin: SIDE_MARGIN, maxZoom: MAX_ZOOM };
  }, [lat, lng, checkInRadiusM, userLat, userLng, margin]);
}

/** A static map of a site and its check-in radius. Renders nothing in a build without maps. */
export function SiteMap({ site, ownPosition, employee, padding, style }: SiteMapProps): ReactNode {
  const isNearby = ownPosition && calculateDistanceM(site, ownPosition) <= MAX_OWN_POSITION_DISTANCE_M;
  const focus = useSiteFocus(site, isNearby ? ownPosition : employee);
  if (!useHasMap()) return null;
  return (
    <MapCanvas isStatic label="Map of the site" focus={focus} padding={padding} style={style}>
      <RadiusCircle center={site} radiusM={site.checkInRadiusM} />
      <TaskPin task={{ ...site, title: 'Site' }} />
      {ownPosition && <OwnPositionMarker point={ownPosition} />}
      {employee && <EmployeeMarker name={employee.name} point={employee} />}
    </MapCanvas>
  );
}
