import type { CheckIn } from '@waypost/domain/check-in';
import type { TaskEvent } from '@waypost/domain/task-event';
import { MINUTE_MS } from '@waypost/domain/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter';
import type { Mutation } from '../../../store/queue/mutation';
import { PhotoGrid } from '../../media/PhotoGrid';
import { DeliveryChip } from '../../queue/DeliveryChip';
import { Chip, Column, createThemedStyles, IconButton, IconTile, Row, spacing, Text } from '../../ui';
import { CHECK_IN_APPEARANCES } from '../task-appearance';
import { describeChanges } from './describe-changes';
import { describeCheckIn, describeEvent } from './describe-event';

/** An event that reached the server later than this also shows when it arrived. */
const LATE_DELIVERY_MS = 5 * MINUTE_MS;

interface TimelineEntryProps {
  event: TaskEvent;
  checkIn: CheckIn | undefined;
  /** The queued mutation, while the event is unsent. */
  mutation: Mutation | undefined;
  now: Date;
  isLast: boolean;
  onSelect: (() => void) | undefined;
}

function CheckInResult({ checkIn }: { checkIn: CheckIn }): ReactNode {
  return (
    <Row wrap>
      <Chip {...CHECK_IN_APPEARANCES[checkIn.state]} />
      {checkIn.isMocked && <Chip label="Mock location" icon="warning" color="error" />}
    </Row>
  );
}

export function TimelineEntry({
  event,
  checkIn,
  mutation,
  now,
  isLast,
  onSelect,
}: TimelineEntryProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { label, icon, color } = describeEvent(event);
  const detailLines = checkIn
    ? [describeCheckIn(checkIn, formatter)]
    : describeChanges(event, formatter, now);
  const isLate = Date.parse(event.receivedAt) - Date.parse(event.at) > LATE_DELIVERY_MS;

  return (
    <Row role="listitem" gap="md" align="stretch">
      <Column gap="none" align="center">
        <IconTile isRound name={icon} color={color} size={32} />
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column flex gap="xs" style={!isLast && styles.content}>
        <Row align="flex-start">
          <Column flex gap="none">
            <Text variant="bodyStrong">{label}</Text>
            <Text variant="secondary">
              {formatter.formatDateTime(event.at, now)} · {event.userName}
              {isLate && ` · received ${formatter.formatDateTime(event.receivedAt, now)}`}
            </Text>
          </Column>
          {mutation && <DeliveryChip mutation={mutation} />}
          {onSelect && (
            <IconButton
              variant="plain"
              icon="map-outline"
              label={`Show on map: ${label}`}
              onPress={onSelect}
            />
          )}
        </Row>
        {detailLines.map((line) => (
          <Text key={line} variant="secondary" color="text">
            {line}
          </Text>
        ))}
        {checkIn && !mutation && <CheckInResult checkIn={checkIn} />}
        {event.text ? <Text selectable>{event.text}</Text> : null}
        <PhotoGrid mediaIds={event.mediaIds} tileSize={60} />
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  content: { paddingBottom: spacing.lg },
}));
