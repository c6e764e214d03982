import { SECOND_MS } from '@waypost/domain/time';
import type { TravelMode } from '@waypost/domain/travel';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitAddress } from '../../../../components/tasks/split-address';
import { PriorityLabel, StatusChip } from '../../../../components/tasks/TaskChips';
import { Chip, Column, IconLine, radii, Row, spacing, Text, TouchableCard } from '../../../../components/ui';
import { formatDuration } from '../../../../format/text';
import { useFormatter } from '../../../../hooks/use-formatter';
import { VIOLATION_LABELS } from '../plan-text';
import { TRAVEL_APPEARANCES } from '../travel-appearance';
import type { DisplayStop } from './use-display-routes';

const NUMBER_SIZE = 28;

interface TravelLegProps {
  stop: DisplayStop;
  color: string;
  travelMode: TravelMode;
}

function TravelLeg({ stop: { distanceM, travelSeconds }, color, travelMode }: TravelLegProps): ReactNode {
  const formatter = useFormatter();
  const text = `${formatter.formatDistance(distanceM)} · ${formatDuration(travelSeconds * SECOND_MS)}`;
  return (
    <Row gap="xl" style={[styles.leg, distanceM === 0 && styles.emptyLeg]}>
      <View style={[styles.legLine, { backgroundColor: color }]} />
      {distanceM > 0 && <IconLine icon={TRAVEL_APPEARANCES[travelMode].icon} text={text} />}
    </Row>
  );
}

function StopChips({ stop: { task, isFixed, violations } }: { stop: DisplayStop }): ReactNode {
  return (
    <Row wrap style={styles.chips}>
      {isFixed ? <StatusChip status={task.status} /> : <Chip label="New" icon="add-circle" color="success" />}
      {violations.map((violation) => (
        <Chip key={violation} label={VIOLATION_LABELS[violation]} icon="warning" color="error" />
      ))}
      {task.priority !== 'normal' && <PriorityLabel priority={task.priority} />}
    </Row>
  );
}

interface StopRowProps extends TravelLegProps {
  stopNumber: number;
  onPress: () => void;
}

/** A stop, below the travel that leads to it. */
export function StopRow({ stopNumber, onPress, ...legProps }: StopRowProps): ReactNode {
  const { stop, color } = legProps;
  const { task, violations } = stop;
  const formatter = useFormatter();
  const arrivalTime = formatter.formatTime(stop.plannedArrival);
  const violationLabels = violations.map((violation) => VIOLATION_LABELS[violation]);
  return (
    <View>
      <TravelLeg {...legProps} />
      <TouchableCard
        label={[`Stop ${stopNumber}`, task.title, `arrives ${arrivalTime}`, ...violationLabels].join(', ')}
        style={styles.card}
        onPress={onPress}
      >
        <View style={[styles.number, { backgroundColor: color }]}>
          <Text variant="secondaryStrong" color="surface" allowFontScaling={false}>
            {stopNumber}
          </Text>
        </View>
        <Column flex gap="xxs">
          <Row align="flex-start">
            <Column flex>
              <Text variant="bodyStrong" numberOfLines={2}>
                {task.title}
              </Text>
            </Column>
            <Text variant="bodyStrong" color={violations.length > 0 ? 'error' : 'text'}>
              {arrivalTime}
            </Text>
          </Row>
          <Text variant="secondary" numberOfLines={1}>
            {splitAddress(task.address).street}
          </Text>
          <Text variant="secondary">
            {formatter.formatWindow(task)} · {task.serviceDurationMinutes} min on site
          </Text>
          <StopChips stop={stop} />
        </Column>
      </TouchableCard>
    </View>
  );
}

const styles = StyleSheet.create({
  leg: { minHeight: 30, paddingLeft: spacing.md + NUMBER_SIZE / 2 },
  emptyLeg: { minHeight: spacing.md },
  legLine: { width: 2, alignSelf: 'stretch' },
  card: { flexDirection: 'row', padding: spacing.md },
  number: {
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  chips: { paddingTop: spacing.xs },
});
