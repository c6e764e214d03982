import { useNavigation } from '@react-navigation/native';
import type { MapTask } from '@waypost/domain/live-map';
import type { User } from '@waypost/domain/user';
import type { ReactNode } from 'react';
import { PriorityLabel, StatusChip } from '../../../components/tasks/TaskChips';
import { Button, Card, Column, IconLine, Row, Text } from '../../../components/ui';
import { useFormatter } from '../../../hooks/use-formatter';

interface MapTaskCardProps {
  task: MapTask;
  employees: User[];
  now: Date;
}

export function MapTaskCard({ task, employees, now }: MapTaskCardProps): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const assignee = employees.find(({ id }) => id === task.assigneeId);
  return (
    <Card>
      <Row justify="space-between">
        <Row>
          <StatusChip status={task.status} />
          {task.priority !== 'normal' && <PriorityLabel priority={task.priority} />}
        </Row>
        <Text variant="secondary">#{task.number}</Text>
      </Row>
      <Column gap="xs">
        <Text role="heading" variant="cardTitle" numberOfLines={2}>
          {task.title}
        </Text>
        <IconLine icon="time-outline" text={formatter.formatWindowWithDate(task, now)} />
        <IconLine icon="location-outline" text={task.address} numberOfLines={1} />
        {assignee && <IconLine icon="person-outline" text={assignee.displayName} numberOfLines={1} />}
      </Column>
      <Button
        isCompact
        label="Open task"
        onPress={() => navigation.navigate('TaskHistory', { taskId: task.id })}
      />
    </Card>
  );
}
