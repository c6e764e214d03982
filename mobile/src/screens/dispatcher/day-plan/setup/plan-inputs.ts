import { dayPlanRequestSchema, type DayPlanRequest } from '@waypost/domain/day-plan';
import { MAX_DAY_PLAN_EMPLOYEE_COUNT, MAX_DAY_PLAN_TASK_COUNT } from '@waypost/domain/limits';
import { addDays, convertLocalTime, getLocalDate } from '@waypost/domain/time';
import type { InputErrors } from '../../../../forms/resolvers';
import type { PlanPreferences } from '../../../../store/plan-preferences-slice';

type DailyInputs = Pick<DayPlanRequest, 'date' | 'employeeIds'>;
export type PlanInputs = DailyInputs & PlanPreferences;

function hasWorkEnded({ date, workEndTime }: DayPlanRequest, now: Date, timezone: string): boolean {
  return new Date(convertLocalTime(date, workEndTime, timezone)) <= now;
}

/** Completes `knownInputs` with the schema's defaults. After the date's working hours, it uses the next date. */
export function buildDefaultInputs(
  knownInputs: DailyInputs & Partial<PlanPreferences>,
  now: Date,
  timezone: string,
): PlanInputs {
  const { date, employeeIds, startPoint = null } = knownInputs;
  const request = dayPlanRequestSchema.parse({
    ...knownInputs,
    employeeIds: employeeIds.slice(0, MAX_DAY_PLAN_EMPLOYEE_COUNT),
  });
  return { ...request, date: hasWorkEnded(request, now, timezone) ? addDays(date, 1) : date, startPoint };
}

export function findInputErrors(inputs: PlanInputs, now: Date, timezone: string): InputErrors<PlanInputs> {
  const issues = dayPlanRequestSchema.safeParse(inputs).error?.issues ?? [];
  const isInvalid = (name: keyof PlanInputs): boolean => issues.some(({ path }) => path[0] === name);
  const isPastDate = inputs.date < getLocalDate(now, timezone);
  return {
    date: isPastDate && 'Choose today or a later date',
    employeeIds: isInvalid('employeeIds') && `Choose 1 to ${MAX_DAY_PLAN_EMPLOYEE_COUNT} employees`,
    workEndTime: isInvalid('workEndTime')
      ? 'Work must end after it starts'
      : !isPastDate && hasWorkEnded(inputs, now, timezone) && 'These hours are already over for today',
    maxTasksPerEmployee:
      isInvalid('maxTasksPerEmployee') && `Enter 1 to ${MAX_DAY_PLAN_TASK_COUNT}, or leave it empty`,
  };
}
