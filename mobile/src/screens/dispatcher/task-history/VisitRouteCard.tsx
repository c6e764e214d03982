import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapCanvas } from '../../../components/map/MapCanvas';
import { useHasMap } from '../../../components/map/use-map-components';
import { Card, Column, IconButton, IconLine, Row, spacing, Text } from '../../../components/ui';
import { formatCount, formatDuration } from '../../../format/text';
import { useFormatter } from '../../../hooks/use-formatter';
import { useNow } from '../../../hooks/use-now';
import { listRoutePoints, RouteOverlays, type RouteProps } from './RouteOverlays';
import { findAcceptance, measureVisit } from './visit-route';

const MAP_MARGIN = 38;

function Figure({ label, value }: { label: string; value: string | null }): ReactNode {
  return (
    <Column flex gap="none" accessible role="group" aria-label={`${label}: ${value ?? 'not recorded'}`}>
      <Text variant="cardTitle">{value ?? '–'}</Text>
      <Text variant="secondary">{label}</Text>
    </Column>
  );
}

interface RouteFiguresProps extends RouteProps {
  isTrackLoaded: boolean;
}

function RouteFigures({ detail, track, isTrackLoaded }: RouteFiguresProps): ReactNode {
  const formatter = useFormatter();
  const { travelMs, onSiteMs } = measureVisit(detail, track, useNow());
  const hasTrack = track.segments.length > 0;
  const gapCount = track.segments.length - 1;
  return (
    <Column gap="sm" style={styles.figures}>
      <Row align="flex-start">
        <Figure label="Travelled" value={hasTrack ? formatter.formatDistance(track.distanceM) : null} />
        <Figure label="On the way" value={travelMs === null ? null : formatDuration(travelMs)} />
        <Figure label="On site" value={onSiteMs === null ? null : formatDuration(onSiteMs)} />
      </Row>
      {gapCount > 0 && (
        <IconLine
          icon="cellular-outline"
          text={`${formatCount(gapCount, 'gap')} in the route, left out of the distance`}
        />
      )}
      {isTrackLoaded && !hasTrack && (
        <IconLine icon="information-circle-outline" text="No route. It is recorded only during a shift." />
      )}
    </Column>
  );
}

export function VisitRouteCard({
  onExpand,
  ...props
}: RouteFiguresProps & { onExpand: () => void }): ReactNode {
  const { detail, track } = props;
  const hasMap = useHasMap();
  const wasAccepted = findAcceptance(detail.events) !== undefined;
  const focus = useMemo(
    () => ({ points: listRoutePoints(detail, track), margin: MAP_MARGIN }),
    [detail, track],
  );

  if (!hasMap && !wasAccepted) return null;
  return (
    <Card style={styles.card}>
      {hasMap && (
        <View>
          <MapCanvas isStatic label="Route map" focus={focus} style={styles.map}>
            <RouteOverlays detail={detail} track={track} />
          </MapCanvas>
          <View style={styles.expandButton}>
            <IconButton variant="surface" icon="expand" label="Open the map" onPress={onExpand} />
          </View>
        </View>
      )}
      {wasAccepted && <RouteFigures {...props} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  map: { height: 190 },
  expandButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  figures: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
