import type { Point } from '@waypost/domain/geo';
import type { TaskDetail } from '@waypost/domain/task-responses';
import type { Track } from '@waypost/domain/tracking';
import { Fragment, type ReactNode } from 'react';
import { RouteDot } from '../../../components/map/DotMarkers';
import { listCircleCorners } from '../../../components/map/map-geometry';
import { RadiusCircle, RouteLine } from '../../../components/map/MapShapes';
import { TaskPin } from '../../../components/map/Pin';
import { CHECK_IN_APPEARANCES } from '../../../components/tasks/task-appearance';
import { useTheme } from '../../../components/ui';

export interface RouteProps {
  detail: TaskDetail;
  track: Track;
}

export function listRoutePoints({ task, checkIns }: TaskDetail, track: Track): Point[] {
  return [...listCircleCorners(task, task.checkInRadiusM), ...checkIns, ...track.segments.flat()];
}

/** The site, the check-ins and the track. A gap in the track is left open between two grey dots. */
export function RouteOverlays({ detail: { task, checkIns }, track: { segments } }: RouteProps): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <RadiusCircle center={task} radiusM={task.checkInRadiusM} />
      {segments.map((points, index) => {
        const [start] = points;
        const previousEnd = segments[index - 1]?.at(-1);
        return (
          <Fragment key={start?.at}>
            {previousEnd && <RouteDot label="Signal lost" point={previousEnd} color={colors.secondaryText} />}
            {start && (
              <RouteDot
                label={previousEnd ? 'Signal back' : 'Start of the route'}
                point={start}
                color={previousEnd ? colors.secondaryText : colors.accent}
              />
            )}
            <RouteLine points={points} color={colors.accent} />
          </Fragment>
        );
      })}
      {checkIns.map((checkIn) => {
        const { label, color } = CHECK_IN_APPEARANCES[checkIn.state];
        return (
          <RouteDot key={checkIn.id} label={`Check-in, ${label}`} point={checkIn} color={colors[color]} />
        );
      })}
      <TaskPin task={task} />
    </>
  );
}
