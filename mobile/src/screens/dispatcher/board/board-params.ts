import type { TaskFilters } from '@waypost/domain/task-list';

export interface BoardParams {
  /** Replaces the Board's filters. Without dates, it shows all dates. */
  filters: TaskFilters;
}
