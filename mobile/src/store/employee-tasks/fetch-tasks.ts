import { calculateTaskListEtag } from '@waypost/domain/task-etag';
import type { EmployeeTasksResponse, TaskDetail } from '@waypost/domain/task-responses';
import type { ApiClient } from '../../api/api-client';
import { convertToFailure } from '../../api/request-errors';
import type { AppThunk } from '../create-store';
import { taskListFetchEnded, taskListReceived, taskReassigned, taskReceived } from './employee-tasks-slice';
import type { TaskEntry } from './task-entry';

const HTTP_NOT_MODIFIED = 304;

function calculateStoredEtag(entries: TaskEntry[]): string {
  return calculateTaskListEtag({
    tasks: entries.map(({ task }) => task),
    events: entries.flatMap(({ events }) => events),
    formResponses: entries.flatMap(({ formResponses }) => formResponses),
  });
}

/** Resolves with null when the server holds the same as `storedEntries`. */
async function fetchIfChanged<Data>(
  api: ApiClient,
  url: string,
  storedEntries: TaskEntry[] | null,
): Promise<Data | null> {
  const headers = storedEntries ? { 'If-None-Match': calculateStoredEtag(storedEntries) } : undefined;
  const { status, data } = await api.sendRequest<Data>({ url, headers });
  return status === HTTP_NOT_MODIFIED ? null : data;
}

function storeTask(detail: TaskDetail): AppThunk<void> {
  return (dispatch, _getState, { userId }) => {
    dispatch(detail.task.assigneeId === userId ? taskReceived(detail) : taskReassigned(detail.task));
  };
}

export function fetchTaskList(): AppThunk {
  return async (dispatch, getState, { api }) => {
    const { isLoaded, entriesByTaskId } = getState().employeeTasks.cache;
    const storedEntries = isLoaded ? Object.values(entriesByTaskId) : null;
    try {
      const response = await fetchIfChanged<EmployeeTasksResponse>(api, '/me/tasks', storedEntries);
      if (response) dispatch(taskListReceived(response));
      dispatch(taskListFetchEnded(null));
    } catch (error) {
      dispatch(taskListFetchEnded(convertToFailure(error)));
      throw error;
    }
  };
}

export function fetchTaskIfChanged(taskId: string): AppThunk {
  return async (dispatch, getState, { api }) => {
    const storedEntry = getState().employeeTasks.cache.entriesByTaskId[taskId];
    const detail = await fetchIfChanged<TaskDetail>(
      api,
      `/tasks/${taskId}`,
      storedEntry ? [storedEntry] : null,
    );
    if (detail) dispatch(storeTask(detail));
  };
}

export function fetchTask(taskId: string): AppThunk<Promise<TaskDetail>> {
  return async (dispatch, _getState, { api }) => {
    const detail = await api.fetchJson<TaskDetail>({ url: `/tasks/${taskId}` });
    dispatch(storeTask(detail));
    return detail;
  };
}
