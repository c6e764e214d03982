import type { Point } from '@waypost/domain/geo';
import type { SuggestionsResponse } from '@waypost/domain/tracking';
import { serverApi } from './server-api';

const assigneeSuggestionsApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listAssigneeSuggestions: build.query<SuggestionsResponse, Point>({
      query: ({ lat, lng }) => ({ url: '/assignee-suggestions', params: { lat, lng } }),
    }),
  }),
});

export const { useLazyListAssigneeSuggestionsQuery } = assigneeSuggestionsApi;
