import { getPlanTask, type PlanRoute, type PlanStop, type PlanTask } from '@waypost/domain/day-plan';
import type { EditablePlan } from '@waypost/domain/plan-edits';
import type { TeamMember } from '@waypost/domain/user';
import { useMemo } from 'react';
import { useTheme } from '../../../../components/ui';
import { mapColors } from '../../../../components/ui/theme/map-colors';

export interface DisplayStop extends PlanStop {
  task: PlanTask;
}

export interface DisplayRoute extends PlanRoute {
  employeeName: string;
  color: string;
  stops: DisplayStop[];
}

/** Joins the plan's routes with their employees, tasks and colours. */
export function useDisplayRoutes(plan: EditablePlan, employees: TeamMember[]): DisplayRoute[] {
  const { scheme, colors } = useTheme();
  return useMemo(() => {
    const palette = mapColors[scheme].routes;
    const namesById = new Map(employees.map(({ id, displayName }) => [id, displayName]));
    return plan.routes.map((route, index) => ({
      ...route,
      employeeName: namesById.get(route.userId) ?? 'Employee',
      color: palette[index % palette.length] ?? colors.accent,
      stops: route.stops.map((stop) => ({ ...stop, task: getPlanTask(plan, stop.taskId) })),
    }));
  }, [plan, employees, scheme, colors]);
}
