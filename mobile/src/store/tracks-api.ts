import type { Track } from '@waypost/domain/tracking';
import { serverApi } from './server-api';

const tracksApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getTaskTrack: build.query<Track, string>({
      query: (taskId) => ({ url: `/tasks/${taskId}/track` }),
      providesTags: (_result, _error, taskId) => [{ type: 'Task', id: taskId }],
    }),
  }),
});

export const { useGetTaskTrackQuery } = tracksApi;
