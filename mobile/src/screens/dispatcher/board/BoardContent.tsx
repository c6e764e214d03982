import type { Task } from '@waypost/domain/task';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SelectionAction } from '../../../components/bulk-actions/selected-tasks';
import { Banner, spacing, useBottomInset } from '../../../components/ui';
import { useTaskPages } from '../../../hooks/use-task-pages';
import { LoadErrorState, NoMatchesState } from './BoardEmptyStates';
import { getSingleDate } from './filters/board-filters';
import type { BoardFilterState } from './filters/use-board-filters';
import { NewTaskButton } from './NewTaskButton';
import { SelectionBar } from './selection/SelectionBar';
import type { TaskSelection } from './selection/use-task-selection';
import { DEFAULT_SORT } from './table/TableHeader';
import { TableSkeleton } from './table/TableSkeleton';
import { TaskTable } from './table/TaskTable';

interface BoardContentProps {
  filterState: BoardFilterState;
  selection: TaskSelection;
  onSelectionAction: (action: SelectionAction) => void;
  /** Must have a stable identity, because every row receives it. */
  onReschedule: (task: Task) => void;
}

/** The table in each of its states, with the actions that float over it. */
export function BoardContent({
  filterState,
  selection,
  onSelectionAction,
  onReschedule,
}: BoardContentProps): ReactNode {
  const bottomInset = useBottomInset();
  const [sort, setSort] = useState(DEFAULT_SORT);
  const query = { ...filterState.taskFilters, ...sort };
  const selectedDate = getSingleDate(query);
  const pages = useTaskPages(query);
  const hasFailed = pages.error !== undefined;
  const retry = (): void => void pages.refreshPages();

  if (!pages.tasks) {
    return hasFailed ? <LoadErrorState error={pages.error} onRetry={retry} /> : <TableSkeleton />;
  }
  if (pages.tasks.length === 0) return <NoMatchesState filterState={filterState} />;

  return (
    <>
      {hasFailed && (
        <View style={styles.banner}>
          <Banner
            severity="warning"
            title="This list may be out of date"
            actionLabel="Retry"
            onPress={retry}
          />
        </View>
      )}

      <TaskTable
        pages={pages}
        queryKey={JSON.stringify(query)}
        selectedDate={selectedDate}
        selection={selection}
        sort={sort}
        onSortChange={setSort}
        onReschedule={onReschedule}
      />
      <View style={[styles.floatingActions, { bottom: bottomInset + spacing.md }]}>
        {selection.isActive ? (
          <SelectionBar selectedCount={selection.tasks.length} onAction={onSelectionAction} />
        ) : (
          <NewTaskButton date={selectedDate} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  floatingActions: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
});
