import type { Task } from '@waypost/domain/task';
import type { TaskCounts, TaskFilters, TaskListResponse, TaskSort } from '@waypost/domain/task-list';
import type { ApiRequest } from '../api/api-client';
import type { AppThunk } from './create-store';
import { serverApi } from './server-api';

const PAGE_SIZE = 100;

type TaskQuery = TaskFilters & Partial<TaskSort>;

export function buildTaskListRequest(query: TaskQuery, cursor: string | null, limit: number): ApiRequest {
  return { url: '/tasks', params: { ...query, status: query.status?.join(), cursor, limit } };
}

const taskListApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listTaskPages: build.infiniteQuery<TaskListResponse, TaskQuery, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg, pageParam }) => buildTaskListRequest(queryArg, pageParam, PAGE_SIZE),
      providesTags: ['TaskList'],
    }),
    getLatestTask: build.query<Task | null, void>({
      query: () => buildTaskListRequest({ sortBy: 'window', sortDirection: 'desc' }, null, 1),
      transformResponse: ({ tasks }: TaskListResponse) => tasks[0] ?? null,
      providesTags: ['TaskList'],
    }),
    getTaskCounts: build.query<TaskCounts, void>({
      query: () => ({ url: '/task-counts' }),
      providesTags: ['TaskList'],
    }),
  }),
});

/** A refetch requests every cached page, so the pages that the user has left are not kept. */
export function evictLaterPages(query: TaskQuery): AppThunk<unknown> {
  return taskListApi.util.updateQueryData('listTaskPages', query, ({ pages, pageParams }) => {
    pages.splice(1);
    pageParams.splice(1);
  });
}

export const { useListTaskPagesInfiniteQuery, useGetLatestTaskQuery, useGetTaskCountsQuery } = taskListApi;
