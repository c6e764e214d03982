import type { TaskFilters } from '@waypost/domain/task-list';
import { useState } from 'react';
import { useDebouncedValue } from '../../../../hooks/use-debounced-value';
import { convertToBoardFilters, convertToTaskFilters, type BoardFilters } from './board-filters';

const SEARCH_DELAY_MS = 250;

export interface BoardFilterState {
  /** What the server is asked for. */
  taskFilters: TaskFilters;
  /** Null while the search field is closed. */
  searchText: string | null;
  isFiltered: boolean;
  setSearchText: (searchText: string | null) => void;
  updateFilters: (changedFilters: BoardFilters) => void;
  /** Replaces every filter and closes the search. */
  resetFilters: (filters?: BoardFilters) => void;
}

/** `routeFilters` replaces the filters each time another screen opens the Board with new ones. */
export function useBoardFilters(routeFilters: TaskFilters | undefined, today: string): BoardFilterState {
  const [filters, setFilters] = useState<BoardFilters>({});
  const [searchText, setSearchText] = useState<string | null>(null);
  const [appliedRouteFilters, setAppliedRouteFilters] = useState<TaskFilters>();
  const debouncedSearch = useDebouncedValue(searchText?.trim() ?? '', SEARCH_DELAY_MS);
  const search = searchText ? debouncedSearch : '';

  if (routeFilters && routeFilters !== appliedRouteFilters) {
    setAppliedRouteFilters(routeFilters);
    setFilters(convertToBoardFilters(routeFilters, today));
    setSearchText(routeFilters.search ?? null);
  }

  return {
    taskFilters: convertToTaskFilters(filters, search, today),
    searchText,
    isFiltered: search !== '' || Object.values(filters).some(Boolean),
    setSearchText,
    updateFilters: (changedFilters) => setFilters({ ...filters, ...changedFilters }),
    resetFilters(nextFilters = {}) {
      setFilters(nextFilters);
      setSearchText(null);
    },
  };
}
