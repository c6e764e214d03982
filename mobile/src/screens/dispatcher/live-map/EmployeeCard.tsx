import { useNavigation } from '@react-navigation/native';
import type { MapTask } from '@waypost/domain/live-map';
import type { User } from '@waypost/domain/user';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { StatusChip } from '../../../components/tasks/TaskChips';
import {
  Avatar,
  Button,
  Card,
  Column,
  Divider,
  Icon,
  Row,
  sizes,
  Text,
  Touchable,
} from '../../../components/ui';
import { useFormatter } from '../../../hooks/use-formatter';
import { describePresence, describeProgress } from './employee-status';

const LOW_BATTERY_LEVEL = 0.2;
const FULL_BATTERY_LEVEL = 0.8;

function BatteryLevel({ level }: { level: number }): ReactNode {
  const percentage = `${Math.round(level * 100)}%`;
  const color = level <= LOW_BATTERY_LEVEL ? 'error' : 'secondaryText';
  return (
    <Row accessible role="img" aria-label={`Battery ${percentage}`} gap="xs">
      <Icon name={level >= FULL_BATTERY_LEVEL ? 'battery-full' : 'battery-half'} color={color} />
      <Text variant="secondary" color={color}>
        {percentage}
      </Text>
    </Row>
  );
}

interface EmployeeCardProps {
  employee: User;
  currentTask: MapTask | undefined;
  now: Date;
}

export function EmployeeCard({ employee, currentTask, now }: EmployeeCardProps): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  return (
    <Card>
      <Row gap="md">
        <Avatar name={employee.displayName} size={44} />
        <Column flex gap="none">
          <Row justify="space-between">
            <Text role="heading" variant="cardTitle" numberOfLines={1}>
              {employee.displayName}
            </Text>
            {employee.lastBattery !== null && <BatteryLevel level={employee.lastBattery} />}
          </Row>
          <Text variant="secondary">{describePresence(employee, now)}</Text>
        </Column>
      </Row>
      <Divider />
      {currentTask ? (
        <Touchable
          label={`Current task: ${currentTask.title}`}
          onPress={() => navigation.navigate('TaskHistory', { taskId: currentTask.id })}
        >
          <Row style={styles.currentTask}>
            <Column flex gap="none">
              <Text variant="bodyStrong" numberOfLines={2}>
                {currentTask.title}
              </Text>
              <Text variant="secondary">{describeProgress(employee, currentTask, formatter, now)}</Text>
            </Column>
            <StatusChip status={currentTask.status} />
          </Row>
        </Touchable>
      ) : (
        <Text color="secondaryText">No open tasks today</Text>
      )}
      <Row>
        <Button
          flex
          isCompact
          variant="secondary"
          icon="add"
          label="New task"
          onPress={() =>
            navigation.navigate('TaskEditor', { mode: 'create', initialFields: { assigneeId: employee.id } })
          }
        />
        <Button
          flex
          isCompact
          icon="chatbubble"
          label="Message"
          onPress={() => navigation.navigate('Thread', { threadId: employee.id })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ currentTask: { minHeight: sizes.touchTarget } });
