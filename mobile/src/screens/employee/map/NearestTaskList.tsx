import { FlashList } from '@shopify/flash-list';
import { calculateDistanceM, type Point } from '@waypost/domain/geo';
import { getPlannedTime, type Task } from '@waypost/domain/task';
import { isOpenStatus } from '@waypost/domain/task-status';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LocationBanner } from '../../../components/location/LocationBanner';
import { EmptyState, spacing, useBottomInset } from '../../../components/ui';
import { DestinationCard } from './DestinationCard';
import type { TaskMapProps } from './TaskMap';

function sortNearestFirst(tasks: Task[], position: Point | null): Task[] {
  const getSortKey = (task: Task): number =>
    position ? calculateDistanceM(position, task) : Date.parse(getPlannedTime(task));
  return [...tasks].sort((first, second) => getSortKey(first) - getSortKey(second));
}

/** Replaces the map in a build without maps. */
export function NearestTaskList({ tasks, position, onOpenTask }: TaskMapProps): ReactNode {
  const bottomInset = useBottomInset();
  const openTasks = tasks.filter(({ status }) => isOpenStatus(status));

  if (openTasks.length === 0) {
    return (
      <EmptyState
        icon="map-outline"
        title="No places to visit"
        message="Your open tasks will be listed here, nearest first."
      />
    );
  }
  return (
    <FlashList
      data={sortNearestFirst(openTasks, position)}
      keyExtractor={(task) => task.id}
      ListHeaderComponent={<LocationBanner />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: spacing.lg, paddingBottom: bottomInset + spacing.lg }}
      renderItem={({ item: task }) => (
        <View style={styles.item}>
          <DestinationCard task={task} position={position} onPress={() => onOpenTask(task)} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingVertical: spacing.md / 2 } });
