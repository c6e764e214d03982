import { MAX_MAP_TASK_IDS_PER_REQUEST, type MapTask, type MapTasksResponse } from '@waypost/domain/live-map';
import { Mutex } from 'async-mutex';
import type { AppThunk, UserStore } from './create-store';
import { serverApi } from './server-api';
import { tasksChanged } from './sync-actions';

const liveMapApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listMapTasks: build.query<MapTask[], string>({
      query: (date) => ({ url: '/map-tasks', params: { date } }),
      transformResponse: (response: MapTasksResponse) => response.tasks,
      // Only a full refresh invalidates this tag. TaskList would reload every task for each change.
      providesTags: ['Task'],
    }),
  }),
});

export const { useListMapTasksQuery } = liveMapApi;

/** Keeps the order of `tasks`, because clusters depend on it. */
function mergeChangedTasks(tasks: MapTask[], changedIds: string[], changedTasks: MapTask[]): MapTask[] {
  const tasksById = new Map([...tasks, ...changedTasks].map((task) => [task.id, task]));
  for (const id of changedIds) {
    if (!changedTasks.some((task) => task.id === id)) tasksById.delete(id);
  }
  return [...tasksById.values()];
}

function refreshMapTasks(date: string, taskIds: string[]): AppThunk {
  return async (dispatch, getState, { api }) => {
    const { endpoints, util } = liveMapApi;
    const refetchAll = (): void =>
      void dispatch(endpoints.listMapTasks.initiate(date, { subscribe: false, forceRefetch: true }));

    // A response that is on its way may predate the change, and would overwrite it.
    await dispatch(util.getRunningQueryThunk('listMapTasks', date));
    if (taskIds.length > MAX_MAP_TASK_IDS_PER_REQUEST) {
      refetchAll();
      return;
    }

    const request = { url: '/map-tasks', params: { date, taskIds: taskIds.join() } };
    const response = await api.fetchJson<MapTasksResponse>(request).catch(() => null);
    const { data: tasks } = endpoints.listMapTasks.select(date)(getState());
    if (!response || !tasks) {
      refetchAll();
      return;
    }
    dispatch(
      util.updateQueryData('listMapTasks', date, () => mergeChangedTasks(tasks, taskIds, response.tasks)),
    );
  };
}

/** Reloads only the tasks that change, until the returned function is called. */
export function watchMapTasks({ startListening }: UserStore, date: string): () => void {
  // Parallel requests could be answered out of order.
  const mutex = new Mutex();
  return startListening({
    actionCreator: tasksChanged,
    effect: ({ payload }, { dispatch }) =>
      mutex.runExclusive(() => dispatch(refreshMapTasks(date, payload.taskIds))),
  });
}
