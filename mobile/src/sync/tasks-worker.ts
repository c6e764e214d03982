import { SECOND_MS } from '@waypost/domain/time';
import { Mutex } from 'async-mutex';
import type { CancelTimer } from '../services/timer';
import type { SessionWorker, UserSession } from '../session/user-session';
import { selectUser } from '../store/account-slice';
import { taskListFetchEnded } from '../store/employee-tasks/employee-tasks-slice';
import { fetchTaskIfChanged, fetchTaskList } from '../store/employee-tasks/fetch-tasks';
import { refreshRequested, tasksChanged } from '../store/sync-actions';

/** For more changed tasks than this, one request for the whole list is cheaper. */
const MAX_SINGLE_FETCH_COUNT = 5;
const REFETCH_DELAY_MS = 30 * SECOND_MS;

/** Keeps an employee's tasks current. */
export function startTasksWorker({ store, startListening, services, signal }: UserSession): SessionWorker {
  // One fetch at a time, so that an older list cannot remove a task that a newer response added.
  const fetchMutex = new Mutex();
  const staleTaskIds = new Set<string>();
  let isListStale = false;
  let cancelRefetch: CancelTimer | undefined;

  async function fetchStaleTasks(): Promise<void> {
    const taskIds = [...staleTaskIds];
    const needsList = isListStale || taskIds.length > MAX_SINGLE_FETCH_COUNT;
    staleTaskIds.clear();
    isListStale = false;
    if (selectUser(store.getState()).role !== 'employee') return;
    if (needsList) await store.dispatch(fetchTaskList());
    else await Promise.all(taskIds.map((taskId) => store.dispatch(fetchTaskIfChanged(taskId))));
  }

  function scheduleRefetch(): void {
    cancelRefetch?.();
    if (!signal.aborted) cancelRefetch = services.startTimer(refetchList, REFETCH_DELAY_MS);
  }

  function refetchList(): void {
    cancelRefetch?.();
    isListStale = true;
    fetchMutex.runExclusive(fetchStaleTasks).catch(scheduleRefetch);
  }

  function refetchTasks(taskIds: string[]): void {
    taskIds.forEach((taskId) => staleTaskIds.add(taskId));
    fetchMutex.runExclusive(fetchStaleTasks).catch(scheduleRefetch);
  }

  startListening({ actionCreator: refreshRequested, effect: refetchList });
  startListening({ actionCreator: tasksChanged, effect: ({ payload }) => refetchTasks(payload.taskIds) });
  startListening({
    predicate: (_action, state, previousState) => selectUser(state).role !== selectUser(previousState).role,
    effect: refetchList,
  });
  return { stop: () => cancelRefetch?.() };
}

/** Requests a refresh, and resolves when the employee's list has been fetched or the fetch has failed. */
export function refreshTaskList({ store, startListening }: UserSession): Promise<void> {
  return new Promise((resolve) => {
    startListening({
      actionCreator: taskListFetchEnded,
      effect(_action, listener) {
        listener.unsubscribe();
        resolve();
      },
    });
    store.dispatch(refreshRequested());
  });
}
