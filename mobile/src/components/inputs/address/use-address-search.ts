import { skipToken } from '@reduxjs/toolkit/query';
import type { GeocodeResult } from '@waypost/domain/geocoding';
import type { Site } from '@waypost/domain/site';
import { useDebouncedValue } from '../../../hooks/use-debounced-value';
import { useSearchAddressesQuery } from '../../../store/geocoding-api';
import { useSearchSitesQuery } from '../../../store/sites-api';

const SEARCH_DELAY_MS = 200;
const MAX_MATCHING_SITE_COUNT = 4;
const MAX_UNFILTERED_SITE_COUNT = 30;

export interface AddressSearch {
  /** The previous text's matches stay while the next ones load. */
  results: GeocodeResult[];
  sites: Site[];
  isSearching: boolean;
  error: unknown;
  retrySearch: () => void;
}

export function useAddressSearch(text: string, includesSites: boolean): AddressSearch {
  const search = useDebouncedValue(text, SEARCH_DELAY_MS);
  const limit = search === '' ? MAX_UNFILTERED_SITE_COUNT : MAX_MATCHING_SITE_COUNT;
  const addressQuery = useSearchAddressesQuery(search || skipToken);
  const siteQuery = useSearchSitesQuery(includesSites ? { search, limit } : skipToken);
  const isSearching = search !== text || addressQuery.isFetching;

  return {
    results: search === '' || addressQuery.isError ? [] : (addressQuery.data ?? []),
    sites: siteQuery.isError ? [] : (siteQuery.data?.sites ?? []),
    isSearching,
    error: isSearching ? undefined : addressQuery.error,
    retrySearch() {
      void addressQuery.refetch();
      if (includesSites) void siteQuery.refetch();
    },
  };
}
