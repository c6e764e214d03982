import { groupItems } from '@waypost/domain/collections';
import type { ReportFigures, ReportRange, ReportSummary } from '@waypost/domain/report';
import { TASK_STATUSES, type TaskStatus } from '@waypost/domain/task-status';
import { isAssignable } from '@waypost/domain/user';
import type { UserContext } from '../../context';
import { listTeamMembers } from '../users/users.queries';
import { listReportDays, listTaskGroups, type TaskGroup } from './reports.queries';

function sumField(groups: TaskGroup[], field: Exclude<keyof TaskGroup, 'assigneeId' | 'status'>): number {
  return groups.reduce((sum, group) => sum + group[field], 0);
}

function countStatuses(groups: TaskGroup[]): Record<TaskStatus, number> {
  const counts = Object.fromEntries(TASK_STATUSES.map((status) => [status, 0])) as Record<TaskStatus, number>;
  for (const { status, taskCount, replacedCount } of groups) counts[status] += taskCount - replacedCount;
  return counts;
}

function calculateFigures(groups: TaskGroup[]): ReportFigures {
  const measuredCount = sumField(groups, 'measuredCount');
  const onTimeCount = sumField(groups, 'onTimeCount');
  return {
    taskCount: sumField(groups, 'taskCount'),
    statusCounts: countStatuses(groups),
    replacedCount: sumField(groups, 'replacedCount'),
    failedVisitCount: sumField(groups, 'failedVisitCount'),
    measuredCount,
    onTimeCount,
    onTimePercent: measuredCount > 0 ? (100 * onTimeCount) / measuredCount : null,
    averageDurationMinutes:
      measuredCount > 0 ? sumField(groups, 'totalDurationMinutes') / measuredCount : null,
  };
}

export async function getReportSummary(context: UserContext, range: ReportRange): Promise<ReportSummary> {
  const [groups, days, users] = await Promise.all([
    listTaskGroups(context, range),
    listReportDays(context, range),
    listTeamMembers(context),
  ]);
  const groupsByAssigneeId = groupItems(groups, (group) => group.assigneeId);
  return {
    totals: calculateFigures(groups),
    employees: users
      .filter((user) => isAssignable(user) || groupsByAssigneeId.has(user.id))
      .map(({ id, displayName }) => ({
        userId: id,
        displayName,
        ...calculateFigures(groupsByAssigneeId.get(id) ?? []),
      })),
    unassigned: calculateFigures(groupsByAssigneeId.get(null) ?? []),
    days,
  };
}
