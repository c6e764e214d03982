import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { Task } from '@waypost/domain/task';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { PullToRefresh, sizes, spacing, useBottomInset } from '../../../../components/ui';
import { useFormatter } from '../../../../hooks/use-formatter';
import { useNow } from '../../../../hooks/use-now';
import type { TaskPages } from '../../../../hooks/use-task-pages';
import { useListUsersQuery } from '../../../../store/users-api';
import type { TaskSelection } from '../selection/use-task-selection';
import { useTableLayout } from './table-layout';
import { TableHeader, type SortProps } from './TableHeader';
import { getTimingFlag } from './task-flags';
import { TaskRow } from './TaskRow';

interface TaskTableProps extends SortProps {
  pages: TaskPages;
  /** Identifies the filters and the sort order. When it changes, the list returns to its first row. */
  queryKey: string;
  /** Set when the filters select a single date. */
  selectedDate: string | undefined;
  selection: TaskSelection;
  onReschedule: (task: Task) => void;
}

/** One virtualised list inside one horizontal scroll view, so that all rows and the header move together. */
export function TaskTable({
  pages,
  queryKey,
  selectedDate,
  selection,
  onReschedule,
  ...sortProps
}: TaskTableProps): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const now = useNow();
  const bottomInset = useBottomInset();
  const layout = useTableLayout();
  const { data: users } = useListUsersQuery();
  const usersById = useMemo(() => new Map(users?.map((user) => [user.id, user])), [users]);
  const today = formatter.getDate(now);

  const openTask = useCallback(
    (task: Task) => navigation.navigate('TaskHistory', { taskId: task.id }),
    [navigation],
  );

  // The native driver moves the pinned cells in the frame of the scroll, as it does for sticky headers.
  const trackScrollOffset = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: layout.scrollOffset } } }], {
        useNativeDriver: true,
      }),
    [layout.scrollOffset],
  );

  function renderRow({ item: task }: { item: Task }): ReactElement {
    const assignee = task.assigneeId ? usersById.get(task.assigneeId) : undefined;
    const date = formatter.getDate(task.windowStart);
    return (
      <TaskRow
        task={task}
        assigneeName={assignee?.displayName}
        dateLabel={formatter.formatRelativeDate(date, now)}
        showsTime={date === (selectedDate ?? today)}
        timingFlag={getTimingFlag(task, assignee, now)}
        layout={layout}
        isSelecting={selection.isActive}
        isSelected={selection.isSelected(task)}
        onOpen={openTask}
        onToggle={selection.toggleTask}
        onReschedule={onReschedule}
      />
    );
  }

  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      overScrollMode="never"
      // iOS ignores a tap on the status bar unless exactly one scroll view accepts it.
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={1}
      onScroll={trackScrollOffset}
      style={[styles.scrollView, { marginBottom: bottomInset }]}
    >
      <View style={{ width: layout.tableWidth }}>
        <TableHeader layout={layout} isUpdating={pages.isUpdating} {...sortProps} />
        <FlashList
          key={queryKey}
          data={pages.tasks}
          keyExtractor={(task) => task.id}
          renderItem={renderRow}
          onStartReached={pages.unloadLaterPages}
          onEndReached={pages.loadNextPage}
          onEndReachedThreshold={3}
          // Keeping the position would hide a new first row above the top edge.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          refreshControl={<PullToRefresh onRefresh={pages.refreshPages} />}
          contentContainerStyle={styles.rows}
        />
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  // Lets the last row scroll clear of the floating actions.
  rows: { paddingBottom: sizes.control + spacing.xxl },
});
