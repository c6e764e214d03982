import type { ReportFigures } from '@waypost/domain/report';
import type { TaskFilters } from '@waypost/domain/task-list';
import type { TaskStatus } from '@waypost/domain/task-status';
import { MINUTE_MS } from '@waypost/domain/time';
import { STATUS_APPEARANCES } from '../../../components/tasks/task-appearance';
import type { ChipProps } from '../../../components/ui';
import { formatDuration } from '../../../format/text';

const NO_DATA = '–';

/** Opens the Board with the report's range and `filters`. */
export type TaskOpener = (filters: TaskFilters) => void;

export interface TaskCount extends ChipProps {
  count: number;
  /** The Board's filters that select the counted tasks. */
  filters: TaskFilters;
}

/** Each task is in exactly one of these counts. Counts of 0 are left out. */
export function listStatusCounts({ statusCounts, replacedCount }: ReportFigures): TaskCount[] {
  const statuses: TaskStatus[] = ['completed', 'in_progress', 'accepted', 'assigned', 'declined', 'draft'];
  const counts: TaskCount[] = [
    ...statuses.map((status) => ({
      ...STATUS_APPEARANCES[status],
      count: statusCounts[status],
      filters: { status: [status] },
    })),
    {
      label: 'Replaced',
      icon: 'swap-horizontal',
      color: 'warning',
      count: replacedCount,
      filters: { outcome: 'replaced' },
    },
    { ...STATUS_APPEARANCES.cancelled, count: statusCounts.cancelled, filters: { outcome: 'cancelled' } },
  ];
  return counts.filter(({ count }) => count > 0);
}

/** These tasks are also counted under their status. */
export function listOverlappingCounts({
  taskCount,
  measuredCount,
  onTimeCount,
  failedVisitCount,
}: ReportFigures): TaskCount[] {
  return [
    { label: 'All tasks', icon: 'list', color: 'accent', count: taskCount, filters: {} },
    {
      label: 'Arrived late',
      icon: 'alarm',
      color: 'warning',
      count: measuredCount - onTimeCount,
      filters: { outcome: 'arrived_late' },
    },
    {
      label: 'Failed visits',
      icon: 'alert-circle',
      color: 'error',
      count: failedVisitCount,
      filters: { outcome: 'failed_visit' },
    },
  ];
}

/** Shows 100% only when no task was late. */
export function formatOnTimePercent({ onTimePercent }: ReportFigures): string {
  if (onTimePercent === null) return NO_DATA;
  return `${onTimePercent < 100 ? Math.min(Math.round(onTimePercent), 99) : 100}%`;
}

export function formatAverageDuration({ averageDurationMinutes }: ReportFigures): string {
  return averageDurationMinutes === null ? NO_DATA : formatDuration(averageDurationMinutes * MINUTE_MS);
}
