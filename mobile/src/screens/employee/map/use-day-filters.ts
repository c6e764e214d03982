import type { Task } from '@waypost/domain/task';
import { groupTasksByDate, OVERDUE_GROUP_KEY } from '@waypost/domain/task-groups';
import { isOpenStatus } from '@waypost/domain/task-status';
import { useMemo } from 'react';
import { useFormatter } from '../../../hooks/use-formatter';
import { useNow } from '../../../hooks/use-now';
import { numberStops } from './stop-numbers';

export const ALL_DAYS_KEY = 'all';

export interface DayFilter {
  key: string;
  label: string;
  tasks: Task[];
  stopNumbers: Map<string, number>;
}

/** The first filter has every task, with the stop numbers of the next working day. */
export function useDayFilters(allTasks: Task[]): [DayFilter, ...DayFilter[]] {
  const formatter = useFormatter();
  const now = useNow();
  return useMemo(() => {
    const tasks = allTasks.filter(({ status }) => isOpenStatus(status) || status === 'completed');
    const days = groupTasksByDate(tasks, now, formatter.timezone).map((group) => ({
      ...group,
      label: group.key === OVERDUE_GROUP_KEY ? 'Overdue' : formatter.formatRelativeDate(group.key, now),
      stopNumbers: numberStops(group.tasks),
    }));
    return [
      { key: ALL_DAYS_KEY, label: 'All', tasks, stopNumbers: numberStops(days[0]?.tasks ?? []) },
      ...days,
    ];
  }, [allTasks, now, formatter]);
}
