import { MAX_BULK_TASK_COUNT, MAX_PAGE_SIZE } from '@waypost/domain/limits';
import type { Task } from '@waypost/domain/task';
import type { TaskFilters, TaskListResponse } from '@waypost/domain/task-list';
import { isClosedStatus, TASK_STATUSES } from '@waypost/domain/task-status';
import type { ReactNode } from 'react';
import type { ApiClient } from '../../../../api/api-client';
import { IconButton, useOverlay } from '../../../../components/ui';
import { useAsyncAction } from '../../../../hooks/use-async-action';
import { useSession } from '../../../../session/session-context';
import { buildTaskListRequest } from '../../../../store/task-list-api';

/** The tasks that match `filters` and can still be changed, including those that the table has not loaded. */
async function fetchSelectableTasks(api: ApiClient, filters: TaskFilters): Promise<Task[]> {
  const status = (filters.status ?? TASK_STATUSES).filter((candidate) => !isClosedStatus(candidate));
  if (status.length === 0) return [];

  const tasks: Task[] = [];
  let cursor: string | null = null;
  do {
    const page: TaskListResponse = await api.fetchJson(
      buildTaskListRequest({ ...filters, status }, cursor, MAX_PAGE_SIZE),
    );
    tasks.push(...page.tasks);
    cursor = page.nextCursor;
  } while (cursor && tasks.length < MAX_BULK_TASK_COUNT);
  return tasks;
}

interface SelectAllButtonProps {
  filters: TaskFilters;
  onSelect: (tasks: Task[]) => void;
}

export function SelectAllButton({ filters, onSelect }: SelectAllButtonProps): ReactNode {
  const { api } = useSession();
  const { showToast } = useOverlay();

  const selectAll = useAsyncAction(
    async () => {
      const tasks = await fetchSelectableTasks(api, filters);
      onSelect(tasks);
      if (tasks.length === 0) showToast("Completed and cancelled tasks can't be changed.", 'info');
      if (tasks.length >= MAX_BULK_TASK_COUNT)
        showToast(`You can change ${MAX_BULK_TASK_COUNT} tasks at a time.`, 'info');
    },
    (errorMessage) => showToast(errorMessage, 'error'),
  );

  return (
    <IconButton
      variant="header"
      icon="checkmark-done"
      label="Select all"
      isLoading={selectAll.isRunning}
      onPress={selectAll.run}
    />
  );
}
