import type { Task } from '@waypost/domain/task';
import { HOUR_MS } from '@waypost/domain/time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { splitAddress } from '../../../components/tasks/split-address';
import { PriorityLabel, StatusChip } from '../../../components/tasks/TaskChips';
import {
  Column,
  FadeIn,
  Icon,
  IconButton,
  ListCard,
  ListRow,
  Row,
  Text,
  type IconName,
} from '../../../components/ui';
import { formatAge, formatDuration } from '../../../format/text';
import { useExternalApps } from '../../../hooks/use-external-apps';
import { useFormatter } from '../../../hooks/use-formatter';
import { useNow } from '../../../hooks/use-now';

const MAX_COUNTDOWN_MS = 6 * HOUR_MS;
const MAX_LARGE_TITLE_LENGTH = 40;

function describeTiming({ status, windowStart, windowEnd, checkedInAt }: Task, now: Date): string | null {
  if (status === 'in_progress' && checkedInAt) return `arrived ${formatAge(checkedInAt, now)}`;
  if (status !== 'assigned' && status !== 'accepted') return null;

  const untilStartMs = Date.parse(windowStart) - now.getTime();
  const untilEndMs = Date.parse(windowEnd) - now.getTime();
  if (untilStartMs > MAX_COUNTDOWN_MS) return null;
  if (untilStartMs > 0) return `starts in ${formatDuration(untilStartMs)}`;
  return untilEndMs > 0 ? `ends in ${formatDuration(untilEndMs)}` : `${formatDuration(-untilEndMs)} late`;
}

function DetailLine({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={17} />
      <Text variant="secondary">{text}</Text>
    </Row>
  );
}

export function TaskSummary({ task }: { task: Task }): ReactNode {
  const formatter = useFormatter();
  const now = useNow();
  const schedule = [formatter.formatWindowWithDate(task, now), describeTiming(task, now)]
    .filter(Boolean)
    .join(' · ');
  return (
    <Column gap="sm">
      <Row gap="md">
        <FadeIn key={task.status}>
          <StatusChip status={task.status} />
        </FadeIn>
        <PriorityLabel priority={task.priority} />
        <Text variant="secondary" style={styles.number}>
          #{task.number}
        </Text>
      </Row>
      <Text
        role="heading"
        variant={task.title.length > MAX_LARGE_TITLE_LENGTH ? 'detailTitle' : 'screenTitle'}
      >
        {task.title}
      </Text>
      <DetailLine icon="time-outline" text={schedule} />
      {task.plannedArrival ? (
        <DetailLine
          icon="flag-outline"
          text={`Planned arrival ${formatter.formatTimeInWindow(task.plannedArrival, task.windowStart)}`}
        />
      ) : null}
      {task.reference ? <DetailLine icon="pricetag-outline" text={`Reference ${task.reference}`} /> : null}
    </Column>
  );
}

/** The address and the client, with the buttons that open the maps and phone apps. */
export function TaskContacts({ task }: { task: Task }): ReactNode {
  const { callPhone, openDirections } = useExternalApps();
  const { clientName, clientPhone } = task;
  const { street, locality } = splitAddress(task.address);
  return (
    <ListCard>
      <ListRow
        title={street}
        subtitle={locality}
        trailing={<IconButton icon="navigate" label="Navigate" onPress={() => openDirections(task)} />}
      />
      {clientName || clientPhone ? (
        <ListRow
          title={clientName || 'Client'}
          subtitle={clientPhone || 'No phone number'}
          trailing={
            clientPhone ? (
              <IconButton
                icon="call"
                color="success"
                label={`Call ${clientName || 'the client'}`}
                onPress={() => callPhone(clientPhone)}
              />
            ) : null
          }
        />
      ) : null}
    </ListCard>
  );
}

const styles = StyleSheet.create({ number: { marginLeft: 'auto' } });
