import { groupItems } from './collections';
import { getPlannedTime, getPriorityRank, type Task } from './task';
import { isOpenStatus } from './task-status';
import { getLocalDate } from './time';

export const OVERDUE_GROUP_KEY = 'overdue';

export interface TaskGroup {
  /** A YYYY-MM-DD date, or OVERDUE_GROUP_KEY. */
  key: string;
  tasks: Task[];
}

function compareTasks(first: Task, second: Task): number {
  return (
    Number(isOpenStatus(second.status)) - Number(isOpenStatus(first.status)) ||
    getPriorityRank(second.priority) - getPriorityRank(first.priority) ||
    Date.parse(getPlannedTime(first)) - Date.parse(getPlannedTime(second)) ||
    first.number - second.number
  );
}

/** A window can span several dates, and a plan then chooses one of them. */
function getVisitTime(task: Task): string {
  const plannedTime = getPlannedTime(task);
  return isOpenStatus(task.status) && plannedTime <= task.windowEnd ? plannedTime : task.windowStart;
}

/** Orders an employee's tasks as today, overdue, then each later date. */
export function groupTasksByDate(tasks: Task[], now: Date, timezone: string): TaskGroup[] {
  const today = getLocalDate(now, timezone);
  const tasksByKey = groupItems(tasks, (task) => {
    const date = getLocalDate(getVisitTime(task), timezone);
    if (date >= today) return date;
    // An earlier task counts as today's while its window is open, and after it has been finished.
    return isOpenStatus(task.status) && new Date(task.windowEnd) < now ? OVERDUE_GROUP_KEY : today;
  });
  const orderedKeys = new Set([today, OVERDUE_GROUP_KEY, ...[...tasksByKey.keys()].sort()]);
  return [...orderedKeys].flatMap((key) => {
    const groupTasks = tasksByKey.get(key);
    return groupTasks ? [{ key, tasks: groupTasks.sort(compareTasks) }] : [];
  });
}
