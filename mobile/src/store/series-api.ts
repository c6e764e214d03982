import type {
  CreateSeriesRequest,
  EditSeriesRequest,
  EndSeriesRequest,
  Series,
  SeriesListResponse,
  SeriesResponse,
} from '@waypost/domain/series';
import { serverApi } from './server-api';

interface SeriesTarget {
  seriesId: string;
}

// Queries provide TaskList, because another dispatcher's edit of a series arrives as changes to its tasks.
const seriesApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listSeries: build.query<Series[], void>({
      query: () => ({ url: '/series' }),
      transformResponse: (response: SeriesListResponse) => response.seriesList,
      providesTags: ['Series', 'TaskList'],
    }),
    getSeries: build.query<Series, string>({
      query: (seriesId) => ({ url: `/series/${seriesId}` }),
      transformResponse: (response: SeriesResponse) => response.series,
      providesTags: ['Series', 'TaskList'],
    }),
    createSeries: build.mutation<SeriesResponse, CreateSeriesRequest>({
      query: (data) => ({ method: 'POST', url: '/series', data }),
      invalidatesTags: ['Series', 'TaskList'],
    }),
    editSeries: build.mutation<SeriesResponse, SeriesTarget & EditSeriesRequest>({
      query: ({ seriesId, ...data }) => ({ method: 'PATCH', url: `/series/${seriesId}`, data }),
      invalidatesTags: ['Series', 'TaskList', 'Task'],
    }),
    endSeries: build.mutation<SeriesResponse, SeriesTarget & EndSeriesRequest>({
      query: ({ seriesId, ...data }) => ({ method: 'POST', url: `/series/${seriesId}/end`, data }),
      invalidatesTags: ['Series', 'TaskList', 'Task'],
    }),
  }),
});

export const {
  useListSeriesQuery,
  useGetSeriesQuery,
  useCreateSeriesMutation,
  useEditSeriesMutation,
  useEndSeriesMutation,
} = seriesApi;
