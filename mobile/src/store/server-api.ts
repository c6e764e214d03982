import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ApiClient, ApiRequest } from '../api/api-client';
import { convertToFailure, type RequestFailure } from '../api/request-errors';

const sendApiRequest: BaseQueryFn<ApiRequest, unknown, RequestFailure> = async (request, { extra }) => {
  try {
    return { data: await (extra as { api: ApiClient }).api.fetchJson(request) };
  } catch (error) {
    return { error: convertToFailure(error) };
  }
};

/** Every query provides one of these, because a refresh refetches by invalidating them all. */
export const TAG_TYPES = ['Task', 'TaskList', 'Users', 'Templates', 'Sites', 'Series', 'Reports'] as const;

/**
 * Server data that is not kept offline. Features add their endpoints with `injectEndpoints`.
 * A query over one task provides `{ type: 'Task', id }`, and one that any task can affect provides `TaskList`.
 */
export const serverApi = createApi({
  reducerPath: 'serverApi',
  baseQuery: sendApiRequest,
  tagTypes: TAG_TYPES,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

type TaskTag = 'TaskList' | { type: 'Task'; id: string };

export function listTaskTags(taskIds: string[]): TaskTag[] {
  return ['TaskList', ...taskIds.map((id): TaskTag => ({ type: 'Task', id }))];
}
