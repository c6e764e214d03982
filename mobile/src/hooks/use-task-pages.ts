import type { Task } from '@waypost/domain/task';
import type { TaskFilters, TaskListResponse, TaskSort } from '@waypost/domain/task-list';
import { useMemo, useState } from 'react';
import { useAppDispatch } from '../store/hooks';
import { evictLaterPages, useListTaskPagesInfiniteQuery } from '../store/task-list-api';

export interface TaskPages {
  /** The previous query's tasks stay while a new one loads. Undefined when there is nothing to show yet. */
  tasks: Task[] | undefined;
  /** Why the last request failed. */
  error: unknown;
  /** True while the user waits for rows, and false during background refetches. */
  isUpdating: boolean;
  loadNextPage: () => void;
  unloadLaterPages: () => void;
  refreshPages: () => Promise<void>;
}

/** A task that an edit moved past the cursor between two requests is in both pages; the later copy wins. */
function mergePages(pages: TaskListResponse[]): Task[] {
  const tasks = pages.flatMap((page) => page.tasks);
  return [...new Map(tasks.map((task) => [task.id, task])).values()];
}

export function useTaskPages(query: TaskFilters & TaskSort): TaskPages {
  const dispatch = useAppDispatch();
  const { data, currentData, error, isFetching, isFetchingNextPage, hasNextPage, fetchNextPage, refetch } =
    useListTaskPagesInfiniteQuery(query);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const tasks = useMemo(() => data && mergePages(data.pages), [data]);
  const isCurrent = currentData !== undefined;
  const showsPreviousTasks = !isCurrent && isFetching && Boolean(tasks?.length);

  async function refreshPages(): Promise<void> {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  async function loadNextPage(): Promise<void> {
    if (!hasNextPage || isFetchingNextPage) return;
    // RTK Query drops a request for the next page during a refetch; refetch() joins the running one.
    if (isFetching) await refetch();
    await fetchNextPage();
  }

  return {
    tasks: isCurrent || showsPreviousTasks ? tasks : undefined,
    error: isFetching ? undefined : error,
    isUpdating: showsPreviousTasks || isFetchingNextPage || isRefreshing,
    loadNextPage: () => void loadNextPage(),
    unloadLaterPages: () => void dispatch(evictLaterPages(query)),
    refreshPages,
  };
}
