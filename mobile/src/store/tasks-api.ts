import type { CreateTaskRequest, EditTaskRequest } from '@waypost/domain/task-requests';
import type { TaskDetail, TaskResponse } from '@waypost/domain/task-responses';
import { listTaskTags, serverApi } from './server-api';

interface TaskTarget {
  taskId: string;
}

// A failed write invalidates too, so that a version conflict loads the other dispatcher's change.
function listWriteTags(
  _result: unknown,
  _error: unknown,
  { taskId }: TaskTarget,
): ReturnType<typeof listTaskTags> {
  return listTaskTags([taskId]);
}

const tasksApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getTaskDetail: build.query<TaskDetail, string>({
      query: (taskId) => ({ url: `/tasks/${taskId}` }),
      providesTags: (_result, _error, taskId) => [{ type: 'Task', id: taskId }],
    }),
    createTask: build.mutation<TaskResponse, CreateTaskRequest>({
      query: (data) => ({ method: 'POST', url: '/tasks', data }),
      invalidatesTags: ['TaskList'],
    }),
    editTask: build.mutation<TaskResponse, TaskTarget & EditTaskRequest>({
      query: ({ taskId, ...data }) => ({ method: 'PATCH', url: `/tasks/${taskId}`, data }),
      invalidatesTags: listWriteTags,
    }),
    replaceTask: build.mutation<TaskResponse, TaskTarget & EditTaskRequest>({
      query: ({ taskId, ...data }) => ({ method: 'POST', url: `/tasks/${taskId}/replacement`, data }),
      invalidatesTags: listWriteTags,
    }),
  }),
});

export const { useGetTaskDetailQuery, useCreateTaskMutation, useEditTaskMutation, useReplaceTaskMutation } =
  tasksApi;
