import type { PlanRoute, SkipReason, StopViolation } from '@waypost/domain/day-plan';
import type { UnassignedTask } from '@waypost/domain/plan-edits';
import { SECOND_MS } from '@waypost/domain/time';
import type { Formatter } from '../../../format/formatter';
import { formatCount, formatDuration } from '../../../format/text';

export const UNASSIGNED_REASON_TEXTS: Record<UnassignedTask['reason'], string> = {
  window_passed: 'Its time window has already ended.',
  outside_working_hours: "It doesn't fit in the working hours.",
  declined_by_all: 'Everyone in this plan has declined it.',
  unreachable: 'Nobody can get there in time.',
  task_limit_reached: 'The task limit leaves no room for it.',
  no_time_left: 'No route has time left for it.',
  dropped: 'You dropped it from the plan.',
};

export const VIOLATION_LABELS: Record<StopViolation, string> = {
  late: 'Time window missed',
  after_hours: 'Ends after hours',
  over_task_limit: 'Over the task limit',
  declined_by_employee: 'Declined this task',
  fixed_to_other_employee: 'Belongs to someone else',
};

export const SKIP_REASON_TEXTS: Record<SkipReason, string> = {
  not_found: 'It no longer exists.',
  task_changed: 'Someone changed it while you were planning.',
  employee_unavailable: 'Its employee is no longer active.',
  declined_by_employee: 'The employee has declined it.',
  fixed_to_other_employee: 'It now belongs to someone else.',
};

/** "12 stops · 31 km · 54 min travel" */
export function formatRouteTotals(
  { stops, distanceM, travelSeconds }: PlanRoute,
  formatter: Formatter,
): string {
  const stopsText = formatCount(stops.length, 'stop');
  if (distanceM === 0) return stopsText;
  return `${stopsText} · ${formatter.formatDistance(distanceM)} · ${formatDuration(travelSeconds * SECOND_MS)} travel`;
}

/** "5 routes · 48 stops · 140 km" */
export function formatPlanTotals(routes: PlanRoute[], formatter: Formatter): string {
  const stopCount = routes.reduce((sum, route) => sum + route.stops.length, 0);
  const distanceM = routes.reduce((sum, route) => sum + route.distanceM, 0);
  const countsText = `${formatCount(routes.length, 'route')} · ${formatCount(stopCount, 'stop')}`;
  return distanceM === 0 ? countsText : `${countsText} · ${formatter.formatDistance(distanceM)}`;
}
