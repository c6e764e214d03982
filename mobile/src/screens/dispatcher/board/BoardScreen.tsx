import { useIsFocused } from '@react-navigation/native';
import type { Task } from '@waypost/domain/task';
import { SECOND_MS } from '@waypost/domain/time';
import { useCallback, useState, type ReactNode } from 'react';
import { AssignSheet } from '../../../components/bulk-actions/AssignSheet';
import { CancelSheet } from '../../../components/bulk-actions/CancelSheet';
import { RescheduleSheet } from '../../../components/bulk-actions/RescheduleSheet';
import type { SelectionAction } from '../../../components/bulk-actions/selected-tasks';
import { TransferSheet } from '../../../components/bulk-actions/TransferSheet';
import { Screen } from '../../../components/ui';
import { useBackButton } from '../../../hooks/use-back-button';
import { useFormatter } from '../../../hooks/use-formatter';
import { useNow } from '../../../hooks/use-now';
import type { DispatcherTabProps } from '../../../navigation/routes';
import { useGetTaskCountsQuery } from '../../../store/task-list-api';
import { BoardContent } from './BoardContent';
import { NoTasksState } from './BoardEmptyStates';
import { BoardHeader } from './BoardHeader';
import { BoardMenu } from './BoardMenu';
import { FilterBar } from './filters/FilterBar';
import { useBoardFilters } from './filters/use-board-filters';
import { useTaskSelection } from './selection/use-task-selection';

/** Tasks become late without any write, so no socket event updates the counts then. */
const COUNTS_POLLING_INTERVAL_MS = 30 * SECOND_MS;

type OpenSheet = { name: 'menu' | 'transfer' } | { name: SelectionAction; tasks: Task[] };

export function BoardScreen({ route }: DispatcherTabProps<'Board'>): ReactNode {
  const isFocused = useIsFocused();
  const today = useFormatter().getDate(useNow());
  const { data: counts } = useGetTaskCountsQuery(undefined, {
    pollingInterval: isFocused ? COUNTS_POLLING_INTERVAL_MS : 0,
  });
  const filterState = useBoardFilters(route.params?.filters, today);
  const { taskFilters, searchText, setSearchText, updateFilters } = filterState;
  const selection = useTaskSelection(JSON.stringify(taskFilters));
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  const hasTasks = counts?.hasTasks ?? true;
  const { startDate = today } = taskFilters;

  const closeSheet = (): void => setSheet(null);
  const openRescheduleSheet = useCallback(
    (task: Task) => setSheet({ name: 'reschedule', tasks: [task] }),
    [],
  );

  function finishBulkAction(): void {
    closeSheet();
    selection.endSelection();
  }

  function endSelectionOrSearch(): void {
    if (selection.isActive) selection.endSelection();
    else setSearchText(null);
  }

  useBackButton(isFocused && (selection.isActive || searchText !== null) ? endSelectionOrSearch : null);

  const sheetCallbacks = { onDone: finishBulkAction, onClose: closeSheet };
  return (
    <Screen>
      <BoardHeader
        counts={counts}
        today={today}
        filterState={filterState}
        selection={selection}
        onOpenMenu={() => setSheet({ name: 'menu' })}
      />
      {hasTasks ? (
        <>
          <FilterBar filters={taskFilters} today={today} onChange={updateFilters} />
          <BoardContent
            filterState={filterState}
            selection={selection}
            onSelectionAction={(name) => setSheet({ name, tasks: selection.tasks })}
            onReschedule={openRescheduleSheet}
          />
        </>
      ) : (
        <NoTasksState />
      )}

      {sheet?.name === 'menu' && (
        <BoardMenu
          hasTasks={hasTasks}
          planDate={startDate > today ? startDate : today}
          onSelectTasks={() => selection.selectTasks([])}
          onTransferTasks={() => setSheet({ name: 'transfer' })}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'assign' && <AssignSheet tasks={sheet.tasks} {...sheetCallbacks} />}
      {sheet?.name === 'reschedule' && <RescheduleSheet tasks={sheet.tasks} {...sheetCallbacks} />}
      {sheet?.name === 'cancel' && <CancelSheet tasks={sheet.tasks} {...sheetCallbacks} />}
      {sheet?.name === 'transfer' && <TransferSheet {...sheetCallbacks} />}
    </Screen>
  );
}
