import type { EmployeeTasksResponse, TaskDetail } from '@waypost/domain/task-responses';
import { convertToFailure } from '../../api/request-errors';
import type { AppThunk } from '../create-store';
import { taskListFetchEnded, taskListReceived, taskReassigned, taskReceived } from './employee-tasks-slice';

const HTTP_NOT_MODIFIED = 304;

export function fetchTaskList(): AppThunk {
  return async (dispatch, getState, { api }) => {
    const storedEtag = getState().employeeTasks.cache.etag;
    try {
      const { status, headers, data } = await api.sendRequest<EmployeeTasksResponse>({
        url: '/me/tasks',
        headers: storedEtag === null ? {} : { 'If-None-Match': storedEtag },
      });
      const etag = typeof headers.etag === 'string' ? headers.etag : null;
      if (status !== HTTP_NOT_MODIFIED) dispatch(taskListReceived({ response: data, etag }));
      dispatch(taskListFetchEnded(null));
    } catch (error) {
      dispatch(taskListFetchEnded(convertToFailure(error)));
      throw error;
    }
  };
}

export function fetchTask(taskId: string): AppThunk<Promise<TaskDetail>> {
  return async (dispatch, _getState, { api, userId }) => {
    const detail = await api.fetchJson<TaskDetail>({ url: `/tasks/${taskId}` });
    dispatch(detail.task.assigneeId === userId ? taskReceived(detail) : taskReassigned(detail.task));
    return detail;
  };
}
