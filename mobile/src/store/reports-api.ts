import type { ReportRange, ReportSummary } from '@waypost/domain/report';
import { serverApi } from './server-api';

const reportsApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getReportSummary: build.query<ReportSummary, ReportRange>({
      query: (range) => ({ url: '/reports/summary', params: range }),
      // Not TaskList, which would summarise up to a year again after each change of any task.
      providesTags: ['Reports'],
    }),
  }),
});

export const { useGetReportSummaryQuery } = reportsApi;
