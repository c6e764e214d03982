import { calculateDistanceM } from '@waypost/domain/geo';
import type { TaskEvent } from '@waypost/domain/task-event';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { listCircleCorners } from '../../../components/map/map-geometry';
import { MapCanvas } from '../../../components/map/MapCanvas';
import { Pin } from '../../../components/map/Pin';
import { describeEvent } from '../../../components/tasks/timeline/describe-event';
import { radii, Sheet, useTheme } from '../../../components/ui';
import { useFormatter } from '../../../hooks/use-formatter';
import { useNow } from '../../../hooks/use-now';
import { listRoutePoints, RouteOverlays, type RouteProps } from './RouteOverlays';
import { locateEvent } from './visit-route';

interface RouteSheetProps extends RouteProps {
  /** Marked on the map. Without it, the map shows the whole route. */
  event?: TaskEvent;
  onClose: () => void;
}

export function RouteSheet({ detail, track, event, onClose }: RouteSheetProps): ReactNode {
  const { task } = detail;
  const { colors } = useTheme();
  const formatter = useFormatter();
  const now = useNow();
  const point = event && locateEvent(event, detail, track);
  const marker = point && { point, at: event.at, ...describeEvent(event) };
  const [focus] = useState(() => ({
    points: point ? [point, ...listCircleCorners(task, task.checkInRadiusM)] : listRoutePoints(detail, track),
  }));
  const subtitle = marker
    ? `${formatter.formatDateTime(marker.at, now)} · ${formatter.formatDistance(calculateDistanceM(marker.point, task))} from the site`
    : task.address;

  return (
    <Sheet title={marker?.label ?? task.title} subtitle={subtitle} isScrollable={false} onClose={onClose}>
      <MapCanvas label="Route map" focus={focus} style={styles.map}>
        <RouteOverlays detail={detail} track={track} />
        {marker && (
          <Pin
            isSelected
            label={marker.label}
            point={marker.point}
            icon={marker.icon}
            color={colors[marker.color]}
          />
        )}
      </MapCanvas>
    </Sheet>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, borderRadius: radii.card } });
