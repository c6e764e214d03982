import type { Task } from '@waypost/domain/task';
import { isTaskLate } from '@waypost/domain/task-list';
import type { ReactNode } from 'react';
import { PriorityLabel, StatusChip } from '../../../components/tasks/TaskChips';
import { Chip, Column, IconLine, Row, Text } from '../../../components/ui';
import { useFormatter } from '../../../hooks/use-formatter';
import { useNow } from '../../../hooks/use-now';

export function TaskSummary({ task }: { task: Task }): ReactNode {
  const formatter = useFormatter();
  const now = useNow();
  const plannedTime = task.plannedArrival
    ? ` · planned ${formatter.formatTimeInWindow(task.plannedArrival, task.windowStart)}`
    : '';
  return (
    <Column gap="sm">
      <Row wrap>
        <StatusChip status={task.status} />
        {isTaskLate(task, now) && <Chip label="Late" icon="alarm" color="error" />}
        {task.priority !== 'normal' && <PriorityLabel priority={task.priority} />}
      </Row>
      <Column gap="xxs">
        <Text selectable role="heading" variant="detailTitle">
          {task.title}
        </Text>
        <IconLine icon="time-outline" text={formatter.formatWindowWithDate(task, now) + plannedTime} />
      </Column>
    </Column>
  );
}
