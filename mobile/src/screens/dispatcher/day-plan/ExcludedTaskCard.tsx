import type { PlanTask } from '@waypost/domain/day-plan';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { splitAddress } from '../../../components/tasks/split-address';
import { PriorityLabel } from '../../../components/tasks/TaskChips';
import { Column, Icon, IconLine, Row, spacing, Text, TouchableCard } from '../../../components/ui';
import { useFormatter } from '../../../hooks/use-formatter';

interface ExcludedTaskCardProps {
  task: PlanTask;
  reasonText: string;
  onPress: () => void;
}

/** A task that a plan left out, or that was skipped when the plan was applied. */
export function ExcludedTaskCard({ task, reasonText, onPress }: ExcludedTaskCardProps): ReactNode {
  const formatter = useFormatter();
  return (
    <TouchableCard label={`${task.title}, ${reasonText}`} style={styles.card} onPress={onPress}>
      <Column flex gap="xs">
        <Text variant="bodyStrong" numberOfLines={2}>
          {task.title}
        </Text>
        <Text variant="secondaryStrong" color="warning">
          {reasonText}
        </Text>
        <IconLine icon="location-outline" text={splitAddress(task.address).street} numberOfLines={1} />
        <Row wrap gap="md">
          <IconLine icon="time-outline" text={formatter.formatWindow(task)} />
          {task.priority !== 'normal' && <PriorityLabel priority={task.priority} />}
        </Row>
      </Column>
      <Icon name="chevron-forward" />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.sm, paddingVertical: spacing.md },
});
