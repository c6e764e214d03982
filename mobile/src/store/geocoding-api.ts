import type { GeocodeResponse, GeocodeResult } from '@waypost/domain/geocoding';
import { serverApi } from './server-api';

const geocodingApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    searchAddresses: build.query<GeocodeResult[], string>({
      query: (query) => ({ url: '/geocode', params: { query } }),
      transformResponse: (response: GeocodeResponse) => response.results,
    }),
  }),
});

export const { useSearchAddressesQuery } = geocodingApi;
