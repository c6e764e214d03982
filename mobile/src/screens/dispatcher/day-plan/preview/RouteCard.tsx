import type { PlanSettings } from '@waypost/domain/day-plan';
import { countViolations } from '@waypost/domain/plan-edits';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  addOpacity,
  Avatar,
  Chip,
  Column,
  Icon,
  radii,
  Row,
  spacing,
  Text,
  TouchableCard,
  useTheme,
} from '../../../../components/ui';
import { formatCount } from '../../../../format/text';
import { useFormatter } from '../../../../hooks/use-formatter';
import { formatRouteTotals } from '../plan-text';
import type { DisplayRoute } from './use-display-routes';

interface RouteTimelineProps {
  route: DisplayRoute;
  settings: PlanSettings;
}

/** Where `timestamp` lies in the working hours, clamped to 0 to 100. */
function calculateWorkPercent(timestamp: string, { workStart, workEnd }: PlanSettings): number {
  const fraction =
    (Date.parse(timestamp) - Date.parse(workStart)) / (Date.parse(workEnd) - Date.parse(workStart));
  return 100 * Math.min(1, Math.max(0, fraction));
}

/** The working hours as a bar, with a block for each stop's time on site. */
function RouteTimeline({ route, settings }: RouteTimelineProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.timeline, { backgroundColor: addOpacity(route.color) }]}>
      {route.stops.map(({ taskId, plannedArrival, plannedDeparture, violations }) => (
        <View
          key={taskId}
          style={[
            styles.block,
            {
              left: `${calculateWorkPercent(plannedArrival, settings)}%`,
              right: `${100 - calculateWorkPercent(plannedDeparture, settings)}%`,
              backgroundColor: violations.length > 0 ? colors.error : route.color,
            },
          ]}
        />
      ))}
    </View>
  );
}

export function RouteCard({
  route,
  settings,
  onPress,
}: RouteTimelineProps & { onPress: () => void }): ReactNode {
  const formatter = useFormatter();
  const newTaskCount = route.stops.filter(({ isFixed }) => !isFixed).length;
  const problemCount = countViolations([route]);
  const totals = formatRouteTotals(route, formatter);
  const newTasks = newTaskCount > 0 ? formatCount(newTaskCount, 'new task') : 'No new tasks';
  const workload = `${newTasks} · done by ${formatter.formatTime(route.endTime)}`;
  const problems = problemCount > 0 ? formatCount(problemCount, 'problem') : null;

  return (
    <TouchableCard
      label={[route.employeeName, totals, workload, problems].filter(Boolean).join(', ')}
      style={styles.card}
      onPress={onPress}
    >
      <Row gap="md">
        <View style={[styles.avatarRing, { borderColor: route.color }]}>
          <Avatar name={route.employeeName} size={34} />
        </View>
        <Column flex gap="none">
          <Text variant="cardTitle" numberOfLines={2}>
            {route.employeeName}
          </Text>
          <Text variant="secondary">{totals}</Text>
        </Column>
        <Icon name="chevron-forward" />
      </Row>
      <RouteTimeline route={route} settings={settings} />
      <Row wrap justify="space-between">
        <Text variant="secondary">{workload}</Text>
        {problems && <Chip isPlain label={problems} icon="warning" color="error" />}
      </Row>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.sm, paddingVertical: spacing.md },
  avatarRing: { padding: spacing.xxs, borderWidth: 2.5, borderRadius: radii.pill },
  timeline: { height: 10, marginTop: spacing.xxs, borderRadius: 4, overflow: 'hidden' },
  block: { position: 'absolute', top: 0, bottom: 0, marginRight: 1, borderRadius: 3 },
});
