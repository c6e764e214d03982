import type { PlanTask } from '@waypost/domain/day-plan';
import type { Point } from '@waypost/domain/geo';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RouteDot } from '../../../../components/map/DotMarkers';
import { MapCanvas, type MapFocus } from '../../../../components/map/MapCanvas';
import { RouteLine } from '../../../../components/map/MapShapes';
import { Pin } from '../../../../components/map/Pin';
import { IconButton, radii, spacing, useTheme } from '../../../../components/ui';
import type { DisplayRoute } from './use-display-routes';

/** More pins than this hide the routes, and make a phone's map slow. */
const MAX_PIN_COUNT = 60;
/** The map continues under the header's rounded corners, and a pin extends above its point. */
const MAP_PADDING = { top: radii.sheet + spacing.xl, bottom: 0 };

function listRoutePoints({ startPoint, stops }: DisplayRoute): Point[] {
  const stopPoints = stops.map(({ task }) => task);
  return startPoint ? [startPoint, ...stopPoints] : stopPoints;
}

function buildFocus(points: Point[], isExpanded: boolean): MapFocus {
  // The larger margin keeps the pins clear of the button in the corner.
  const margins = isExpanded ? { margin: 52, sideMargin: 24 } : { margin: 16, sideMargin: 68 };
  return { points, maxZoom: 15, ...margins };
}

interface RouteMarkersProps {
  route: DisplayRoute;
  onSelectTask: (task: PlanTask) => void;
}

function RouteMarkers({ route, onSelectTask }: RouteMarkersProps): ReactNode {
  const { employeeName, startPoint, stops, color } = route;
  return (
    <>
      {startPoint && <RouteDot label={`Start for ${employeeName}`} point={startPoint} color={color} />}
      {stops.map(({ task }, index) => (
        <Pin
          key={task.id}
          label={`Pin ${index + 1} for ${employeeName}, ${task.title}`}
          point={task}
          color={color}
          stopNumber={index + 1}
          onPress={() => onSelectTask(task)}
        />
      ))}
    </>
  );
}

function StopDots({ route }: { route: DisplayRoute }): ReactNode {
  return route.stops.map(({ task }) => (
    <RouteDot key={task.id} label={`Stop for ${route.employeeName}`} point={task} color={route.color} />
  ));
}

interface PlanMapProps {
  routes: DisplayRoute[];
  unassignedTasks: PlanTask[];
  /** The map fits its content again when this changes. An edit alone does not undo the user's panning. */
  focusKey: string;
  onSelectTask: (task: PlanTask) => void;
}

export function PlanMap({ routes, unassignedTasks, focusKey, onSelectTask }: PlanMapProps): ReactNode {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const points = [...routes.flatMap(listRoutePoints), ...unassignedTasks];
  const currentFit = { focusKey, isExpanded, focus: buildFocus(points, isExpanded) };
  const [fit, setFit] = useState(currentFit);
  if (fit.focusKey !== focusKey || fit.isExpanded !== isExpanded) setFit(currentFit);
  // On the collapsed map, the pins of several routes would cover each other.
  const hasPins = routes.length <= 1 || (isExpanded && points.length <= MAX_PIN_COUNT);
  const hasDots = !hasPins && points.length <= MAX_PIN_COUNT;

  return (
    <View style={[styles.container, isExpanded && styles.expanded]}>
      <MapCanvas
        label="Map of the planned routes"
        focus={fit.focus}
        padding={MAP_PADDING}
        style={StyleSheet.absoluteFill}
      >
        {routes.map((route) => (
          <RouteLine key={route.userId} points={listRoutePoints(route)} color={route.color} />
        ))}
        {hasDots && routes.map((route) => <StopDots key={route.userId} route={route} />)}
        {hasPins &&
          routes.map((route) => (
            <RouteMarkers key={route.userId} route={route} onSelectTask={onSelectTask} />
          ))}
        {hasPins &&
          unassignedTasks
            .slice(0, MAX_PIN_COUNT)
            .map((task) => (
              <Pin
                key={task.id}
                label={`Left out, ${task.title}`}
                point={task}
                color={colors.secondaryText}
                icon="close"
                onPress={() => onSelectTask(task)}
              />
            ))}
      </MapCanvas>
      <View style={styles.button}>
        <IconButton
          variant="surface"
          icon={isExpanded ? 'contract' : 'expand'}
          label={isExpanded ? 'Shrink the map' : 'Enlarge the map'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
    </View>
  );
}

// The flex values are relative to the list below the map, which has 1.
const styles = StyleSheet.create({
  container: { flex: 0.72, marginTop: -radii.sheet },
  expanded: { flex: 4 },
  button: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
