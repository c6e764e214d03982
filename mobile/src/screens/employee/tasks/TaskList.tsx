import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { Point } from '@waypost/domain/geo';
import type { Task } from '@waypost/domain/task';
import { OVERDUE_GROUP_KEY, type TaskGroup } from '@waypost/domain/task-groups';
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type RefreshControlProps } from 'react-native';
import { AssignmentButtons } from '../../../components/tasks/actions/AssignmentActions';
import { TaskCard } from '../../../components/tasks/TaskCard';
import { SectionHeader, spacing, useBottomInset } from '../../../components/ui';
import { useFormatter } from '../../../hooks/use-formatter';
import { useCurrentPosition } from '../../../hooks/use-location';

/** A task, or the key of the group that starts here. */
type ListItem = Task | string;

interface TaskRowProps {
  task: Task;
  position: Point | null;
  showsDate: boolean;
  onDecline: (task: Task) => void;
}

const TaskRow = memo(function TaskRow({ task, position, showsDate, onDecline }: TaskRowProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.item}>
      <TaskCard
        task={task}
        position={position}
        showsDate={showsDate}
        onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
      >
        {task.status === 'assigned' && (
          <AssignmentButtons isInList task={task} onDecline={() => onDecline(task)} />
        )}
      </TaskCard>
    </View>
  );
});

function GroupHeader({ groupKey, now }: { groupKey: string; now: Date }): ReactNode {
  const formatter = useFormatter();
  return (
    <View style={styles.item}>
      {groupKey === OVERDUE_GROUP_KEY ? (
        <SectionHeader title="Overdue" color="error" />
      ) : (
        <SectionHeader title={formatter.formatRelativeDate(groupKey, now, 'long')} />
      )}
    </View>
  );
}

interface TaskListProps {
  groups: TaskGroup[];
  now: Date;
  header: ReactElement;
  refreshControl: ReactElement<RefreshControlProps>;
  onDecline: (task: Task) => void;
}

export function TaskList({ groups, now, header, refreshControl, onDecline }: TaskListProps): ReactNode {
  const formatter = useFormatter();
  const position = useCurrentPosition();
  const bottomInset = useBottomInset();
  const items = useMemo(() => groups.flatMap(({ key, tasks }): ListItem[] => [key, ...tasks]), [groups]);
  const today = formatter.getDate(now);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (typeof item === 'string') return <GroupHeader groupKey={item} now={now} />;
    return (
      <TaskRow
        task={item}
        position={position}
        showsDate={formatter.getDate(item.windowStart) < today}
        onDecline={onDecline}
      />
    );
  }

  return (
    <FlashList
      testID="task-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      ListHeaderComponent={header}
      refreshControl={refreshControl}
      // A user at the top sees a group that is added above; a user further down keeps their position.
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: spacing.xl }}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottomInset + spacing.lg }}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingTop: 10 } });
