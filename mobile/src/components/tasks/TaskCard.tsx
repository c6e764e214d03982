import { calculateDistanceM, type Point } from '@waypost/domain/geo';
import type { Task } from '@waypost/domain/task';
import { isOpenStatus } from '@waypost/domain/task-status';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Formatter } from '../../format/formatter';
import { useFormatter } from '../../hooks/use-formatter';
import { selectInterruptedNote } from '../../store/drafts-slice';
import { useAppSelector } from '../../store/hooks';
import { selectTaskMutations } from '../../store/queue/queue-selectors';
import { DeliveryChip, getDeliveryAppearance } from '../queue/DeliveryChip';
import { Card, Chip, FadeIn, Icon, Row, spacing, Text, Touchable, type ChipProps } from '../ui';
import { splitAddress } from './split-address';
import { PRIORITY_APPEARANCES, STATUS_APPEARANCES } from './task-appearance';
import { PriorityLabel, StatusChip } from './TaskChips';

const UNSENT_DRAFT_APPEARANCE: ChipProps = { label: 'Unsent draft', icon: 'create', color: 'warning' };

interface TaskCardProps {
  task: Task;
  /** The employee's position, for the distance to an open task. */
  position: Point | null;
  /** Adds the window's date, where no heading gives it. */
  showsDate?: boolean;
  onPress: () => void;
}

function listFlags({ plannedArrival, failedVisitAt, checkInState }: Task, formatter: Formatter): ChipProps[] {
  const flags: ChipProps[] = [];
  if (plannedArrival)
    flags.push({ label: `Planned ${formatter.formatTime(plannedArrival)}`, icon: 'flag', color: 'accent' });
  if (checkInState === 'rejected')
    flags.push({ label: 'Check-in rejected', icon: 'close-circle', color: 'error' });
  if (failedVisitAt) flags.push({ label: "Couldn't complete", icon: 'hand-left', color: 'error' });
  return flags;
}

/** One of the employee's tasks. `children` are buttons below it. */
export function TaskCard({
  task,
  position,
  showsDate,
  onPress,
  children,
}: PropsWithChildren<TaskCardProps>): ReactNode {
  const formatter = useFormatter();
  const firstMutation = useAppSelector((state) => selectTaskMutations(state, task.id)[0]);
  const interruptedNote = useAppSelector((state) => selectInterruptedNote(state, task.id));
  const isOpen = isOpenStatus(task.status);
  const datePrefix = showsDate
    ? `${formatter.formatDate(formatter.getDate(task.windowStart), 'short')}, `
    : '';
  const windowText = datePrefix + formatter.formatWindow(task);
  const distanceText =
    isOpen && position ? formatter.formatDistance(calculateDistanceM(position, task)) : null;
  const flags = isOpen ? listFlags(task, formatter) : [];
  if (interruptedNote) flags.push(UNSENT_DRAFT_APPEARANCE);
  const labelParts = [
    task.title,
    STATUS_APPEARANCES[task.status].label,
    firstMutation && getDeliveryAppearance(firstMutation).label,
    windowText,
    `${PRIORITY_APPEARANCES[task.priority].label} priority`,
    task.address,
    distanceText,
    ...flags.map(({ label }) => label),
  ];

  return (
    <Card style={styles.card}>
      <Touchable
        label={labelParts.filter(Boolean).join(', ')}
        onPress={() => onPress()}
        style={styles.summary}
      >
        <Row justify="space-between" align="flex-start">
          <Row flex wrap style={styles.schedule}>
            <Text variant="secondaryStrong">{windowText}</Text>
            {task.priority !== 'normal' && <PriorityLabel priority={task.priority} />}
          </Row>
          <FadeIn key={task.status}>
            <StatusChip status={task.status} />
          </FadeIn>
        </Row>
        <Text
          variant="cardTitle"
          color={isOpen || firstMutation ? 'text' : 'secondaryText'}
          numberOfLines={2}
        >
          {task.title}
        </Text>
        <Row justify="space-between" gap="md">
          <Row flex gap="xs">
            <Icon name="location-outline" size={15} />
            <Text variant="secondary" numberOfLines={1}>
              {splitAddress(task.address).street}
            </Text>
          </Row>
          {firstMutation ? (
            <DeliveryChip mutation={firstMutation} />
          ) : (
            <Text variant="secondary">{distanceText}</Text>
          )}
        </Row>
        {flags.length > 0 && (
          <Row wrap>
            {flags.map((flag) => (
              <Chip key={flag.label} isPlain {...flag} />
            ))}
          </Row>
        )}
      </Touchable>
      {children ? <Row style={styles.actions}>{children}</Row> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  schedule: { rowGap: 0, paddingTop: 3 },
  actions: { paddingHorizontal: spacing.lg, paddingBottom: 14 },
});
