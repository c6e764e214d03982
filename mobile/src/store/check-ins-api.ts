import type { ReviewRequest } from '@waypost/domain/check-in';
import type { CheckInListResponse, CheckInResponse } from '@waypost/domain/task-responses';
import { listTaskTags, serverApi } from './server-api';

const checkInsApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listPendingCheckIns: build.query<CheckInListResponse, void>({
      query: () => ({ url: '/check-ins', params: { state: 'pending' } }),
      providesTags: ['TaskList'],
    }),
    reviewCheckIn: build.mutation<CheckInResponse, { checkInId: string; taskId: string } & ReviewRequest>({
      query: ({ checkInId, taskId, ...data }) => ({
        method: 'POST',
        url: `/check-ins/${checkInId}/review`,
        data,
      }),
      invalidatesTags: (_result, _error, { taskId }) => listTaskTags([taskId]),
    }),
  }),
});

export const { useListPendingCheckInsQuery, useReviewCheckInMutation } = checkInsApi;
