import type { Task } from '@waypost/domain/task';
import type { ComponentType, ReactNode } from 'react';
import { CHECK_IN_APPEARANCES } from '../../../../components/tasks/task-appearance';
import { PriorityLabel, StatusChip } from '../../../../components/tasks/TaskChips';
import { Avatar, Chip, Row, Text } from '../../../../components/ui';
import { getFirstName } from '../../../../format/text';
import { useFormatter } from '../../../../hooks/use-formatter';
import type { ScrollingColumn } from './table-layout';

export interface CellProps {
  task: Task;
  /** Undefined without an assignee, and while the users are loading. */
  assigneeName: string | undefined;
}

function AssigneeCell({ task, assigneeName }: CellProps): ReactNode {
  if (!assigneeName) return <Text variant="secondary">{task.assigneeId ? '…' : 'None'}</Text>;
  return (
    <Row gap="xs">
      <Avatar name={assigneeName} size={26} />
      <Text variant="secondaryStrong" numberOfLines={1}>
        {getFirstName(assigneeName)}
      </Text>
    </Row>
  );
}

function StatusCell({ task }: CellProps): ReactNode {
  return (
    <Row>
      <StatusChip status={task.status} />
    </Row>
  );
}

function PriorityCell({ task }: CellProps): ReactNode {
  return <PriorityLabel priority={task.priority} />;
}

function WindowCell({ task: { windowStart, windowEnd } }: CellProps): ReactNode {
  const formatter = useFormatter();
  const endDate = formatter.getDate(windowEnd);
  return (
    <>
      <Text variant="secondary" color="text">
        {formatter.formatTime(windowStart)}
      </Text>
      <Text variant="secondary">to {formatter.formatTime(windowEnd)}</Text>
      {endDate !== formatter.getDate(windowStart) && (
        <Text variant="secondary">on {formatter.formatDate(endDate, 'short')}</Text>
      )}
    </>
  );
}

function CheckInCell({ task: { checkInState, checkedInAt } }: CellProps): ReactNode {
  const formatter = useFormatter();
  if (!checkInState || !checkedInAt) return <Text variant="secondary">—</Text>;
  return (
    <>
      <Chip isPlain {...CHECK_IN_APPEARANCES[checkInState]} />
      <Text variant="secondary">{formatter.formatTime(checkedInAt)}</Text>
    </>
  );
}

export const CELL_COMPONENTS: Record<ScrollingColumn, ComponentType<CellProps>> = {
  assignee: AssigneeCell,
  status: StatusCell,
  priority: PriorityCell,
  window: WindowCell,
  checkIn: CheckInCell,
};
