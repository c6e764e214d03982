import type {
  ApplyDayPlanRequest,
  ApplyDayPlanResponse,
  DayPlan,
  DayPlanRequest,
} from '@waypost/domain/day-plan';
import { serverApi } from './server-api';

const dayPlansApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    // A mutation although it stores nothing, because a refetch must not replace the plan under review.
    previewDayPlan: build.mutation<DayPlan, DayPlanRequest>({
      query: (data) => ({ method: 'POST', url: '/day-plans/preview', data }),
    }),
    applyDayPlan: build.mutation<ApplyDayPlanResponse, ApplyDayPlanRequest>({
      query: (data) => ({ method: 'POST', url: '/day-plans', data }),
      invalidatesTags: ['TaskList', 'Task', 'Users'],
    }),
  }),
});

export const { usePreviewDayPlanMutation, useApplyDayPlanMutation } = dayPlansApi;
