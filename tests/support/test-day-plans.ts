import { randomUUID } from 'node:crypto';
import { allocateTaskNumbers, upsertTasks } from '@waypost/backend/modules/tasks/tasks.queries';
import { buildApplyRequest } from '@waypost/domain/day-plan';
import { addDays, convertLocalTime, getLocalDate } from '@waypost/domain/time';
import { requireSuccess } from './api-client';
import { createTestTask } from './test-tasks';

const TIMEZONE = 'America/New_York';

/** Two days ahead, so that it is still in the future when a test runs across midnight. */
export const PLAN_DATE = addDays(getLocalDate(new Date(), TIMEZONE), 2);

export function getPlanTime(timeOfDay: string, date = PLAN_DATE) {
  return convertLocalTime(date, timeOfDay, TIMEZONE);
}

/** Creates a draft that is open all of PLAN_DATE's working day, unless `fields` overrides that. */
export function createPlannableTask(team, fields = {}) {
  return createTestTask(team, {
    status: 'draft',
    windowStart: getPlanTime('08:00'),
    windowEnd: getPlanTime('18:00'),
    ...fields,
  });
}

/** Stores one copy of `task` per item of `fieldSets`, in one statement. */
export async function insertTaskCopies(database, task, fieldSets) {
  const scope = { database, company: { id: task.companyId } };
  const firstNumber = await allocateTaskNumbers(scope, fieldSets.length);
  const copies = fieldSets.map((fields, index) => ({
    ...task,
    ...fields,
    id: randomUUID(),
    number: firstNumber + index,
  }));
  await upsertTasks(scope, copies);
}

export function postPlanPreview({ dispatcher, employee }, fields = {}) {
  return dispatcher.api.post('/day-plans/preview', {
    date: PLAN_DATE,
    employeeIds: [employee.id],
    ...fields,
  });
}

export function fetchPlanPreview(team, fields = {}) {
  return requireSuccess(postPlanPreview(team, fields));
}

export function postPlan({ dispatcher }, plan, clientId = randomUUID()) {
  return dispatcher.api.post('/day-plans', { clientId, ...buildApplyRequest(plan) });
}
