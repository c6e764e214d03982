import type { Company } from '@waypost/domain/company';
import type { AttentionReason, TaskFilters, TaskOutcome } from '@waypost/domain/task-list';
import { getEndOfDate, getStartOfDate } from '@waypost/domain/time';
import type { QueryParameters } from './query-parameters';

const SHORT_WORD_PATTERN = /^[a-z\d]{1,2}$/i;
/** The space and ASCII punctuation, as a PostgreSQL regular expression. */
const ASCII_SEPARATOR_CLASS = '[ -/:-@[-`{-~]';

const IS_NOT_CLOSED = `status IN ('draft', 'assigned', 'accepted', 'declined', 'in_progress')`;

// A confirmed check-in is final, so the latest check-in is also the first confirmed one.
const IS_MEASURED = `status = 'completed' AND check_in_state = 'confirmed'`;

export const OUTCOME_CONDITIONS: Record<TaskOutcome, string> = {
  measured: IS_MEASURED,
  on_time: `${IS_MEASURED} AND checked_in_at <= window_end`,
  arrived_late: `${IS_MEASURED} AND checked_in_at > window_end`,
  replaced: 'replaced_by_task_id IS NOT NULL',
  cancelled: `status = 'cancelled' AND replaced_by_task_id IS NULL`,
  // failed_visit_at is not enough, because completion clears it.
  failed_visit: `EXISTS (
    SELECT 1 FROM task_events
    WHERE task_events.company_id = tasks.company_id AND task_id = tasks.id AND details ? 'failedVisitReason'
  )`,
};

function buildAttentionCondition(reason: AttentionReason, now: string, parameters: QueryParameters): string {
  switch (reason) {
    case 'to_review':
      return `check_in_state = 'pending'`;
    case 'late':
      return `status IN ('assigned', 'accepted') AND window_end < ${parameters.addValue(now)}`;
    case 'declined':
      return `status = 'declined'`;
    case 'unassigned':
      return `status = 'draft'`;
    case 'failed_visit':
      return `failed_visit_at IS NOT NULL AND ${IS_NOT_CLOSED}`;
    case 'conflicting_work':
      return `has_conflicting_work AND ${IS_NOT_CLOSED}`;
  }
}

function buildSearchCondition(word: string, parameters: QueryParameters): string {
  // Such a word has a trigram only with the separator before it. Without one, every task would be read.
  if (SHORT_WORD_PATTERN.test(word)) {
    return `search_text ~ ${parameters.addValue(ASCII_SEPARATOR_CLASS + word.toLowerCase())}`;
  }
  // Escape after normalising, because normalisation turns characters such as ％ into LIKE wildcards.
  const normalizedWord = `normalize_search_text(${parameters.addValue(word)})`;
  return String.raw`search_text LIKE '%' || regexp_replace(${normalizedWord}, '[\\%_]', '\\\&', 'g') || '%'`;
}

/** SQL conditions on `tasks`, all of which must hold. */
export function buildFilterConditions(
  { company, now }: { company: Company; now: string },
  filters: TaskFilters,
  parameters: QueryParameters,
): string[] {
  const { startDate, endDate, status, assigneeId, siteId, seriesId, attention, outcome, search } = filters;
  const conditions = [
    `company_id = ${parameters.addValue(company.id)}`,
    startDate && `window_start >= ${parameters.addValue(getStartOfDate(startDate, company.timezone))}`,
    endDate && `window_start < ${parameters.addValue(getEndOfDate(endDate, company.timezone))}`,
    status && `status = ANY(${parameters.addValue(status)})`,
    assigneeId && `assignee_id = ${parameters.addValue(assigneeId)}`,
    siteId && `site_id = ${parameters.addValue(siteId)}`,
    seriesId && `series_id = ${parameters.addValue(seriesId)}`,
    attention && buildAttentionCondition(attention, now, parameters),
    outcome && OUTCOME_CONDITIONS[outcome],
    ...(search?.match(/\S+/g) ?? []).map((word) => buildSearchCondition(word, parameters)),
  ];
  return conditions.filter((condition) => condition !== undefined);
}
