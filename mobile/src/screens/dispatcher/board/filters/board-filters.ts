import type { AttentionReason, TaskFilters, TaskOutcome } from '@waypost/domain/task-list';

/** An empty range means all dates. */
export type DateRange = Pick<TaskFilters, 'startDate' | 'endDate'>;

export interface BoardFilters extends Omit<TaskFilters, keyof DateRange | 'search'> {
  /** Undefined until the dispatcher chooses one. */
  dateRange?: DateRange;
}

export const ATTENTION_LABELS: Record<AttentionReason, string> = {
  to_review: 'To review',
  late: 'Late',
  declined: 'Declined',
  unassigned: 'Unassigned',
  failed_visit: 'Failed visit',
  conflicting_work: 'Work conflict',
};

export const OUTCOME_LABELS: Record<TaskOutcome, string> = {
  on_time: 'On time',
  arrived_late: 'Arrived late',
  measured: 'Confirmed check-in',
  replaced: 'Replaced',
  cancelled: 'Cancelled, not replaced',
  failed_visit: 'Had a failed visit',
};

export function getSingleDate({ startDate, endDate }: DateRange): string | undefined {
  return startDate === endDate ? startDate : undefined;
}

/** A range of today becomes the default range, so that the Board still moves on at midnight. */
export function convertToBoardFilters(
  { startDate, endDate, search, ...filters }: TaskFilters,
  today: string,
): BoardFilters {
  const dateRange = { startDate, endDate };
  const isDefaultRange = getSingleDate(dateRange) === today && !search && !filters.attention;
  return isDefaultRange ? filters : { ...filters, dateRange };
}

/** The Board shows today by default, but a search or an attention filter covers all dates. */
export function convertToTaskFilters(
  { dateRange, ...filters }: BoardFilters,
  search: string,
  today: string,
): TaskFilters {
  const defaultRange = search || filters.attention ? {} : { startDate: today, endDate: today };
  return { ...filters, ...(dateRange ?? defaultRange), search: search || undefined };
}
