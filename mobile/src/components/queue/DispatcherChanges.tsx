import type { PropsWithChildren, ReactNode } from 'react';
import { useFormatter } from '../../hooks/use-formatter';
import { useNow } from '../../hooks/use-now';
import type { Conflict } from '../../store/queue/conflict';
import { STATUS_APPEARANCES } from '../tasks/task-appearance';
import { describeChanges } from '../tasks/timeline/describe-changes';
import { describeEvent } from '../tasks/timeline/describe-event';
import { Card, Chip, createThemedStyles, Row, spacing, Text, type ChipProps } from '../ui';

const REASSIGNED_APPEARANCE: ChipProps = { label: 'Reassigned', icon: 'people', color: 'secondaryText' };

function ChangeCard({
  title,
  chip,
  children,
}: PropsWithChildren<{ title: string; chip: ChipProps }>): ReactNode {
  return (
    <Card style={useStyles().card}>
      <Row wrap justify="space-between">
        <Text>{title}</Text>
        <Chip {...chip} />
      </Row>
      {children}
    </Card>
  );
}

/** What the dispatchers changed while the employee's work was unsent. */
export function DispatcherChanges({ conflict }: { conflict: Conflict }): ReactNode {
  const formatter = useFormatter();
  const now = useNow();
  if (conflict.isReassigned) return <ChangeCard title="Given to someone else" chip={REASSIGNED_APPEARANCE} />;

  if (conflict.dispatcherEvents.length === 0)
    return <ChangeCard title="The task is now" chip={STATUS_APPEARANCES[conflict.status]} />;

  return conflict.dispatcherEvents.map((event) => (
    <ChangeCard
      key={event.id}
      title={`${event.userName} · ${formatter.formatDateTime(event.at, now)}`}
      chip={describeEvent(event)}
    >
      {describeChanges(event, formatter, now).map((line) => (
        <Text key={line} variant="secondaryStrong">
          {line}
        </Text>
      ))}
      {event.text ? <Text color="secondaryText">“{event.text}”</Text> : null}
    </ChangeCard>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm, paddingVertical: spacing.md, backgroundColor: colors.background },
}));
