import { randomUUID } from 'node:crypto';
import type { ServerContext, UserContext } from '@waypost/backend/context';
import { createCheckIn } from '@waypost/backend/modules/check-ins/check-ins.service';
import { createTask } from '@waypost/backend/modules/tasks/dispatch.service';
import { changeTaskStatus } from '@waypost/backend/modules/tasks/task-actions.service';
import { offsetPoint } from '@waypost/domain/geo';
import type { NewTaskFields, Task } from '@waypost/domain/task';
import type { TaskStatus } from '@waypost/domain/task-status';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@waypost/domain/time';
import { isAssignable } from '@waypost/domain/user';
import { buildUserContext, type DemoTeam } from './seed-accounts';
import { TASK_ADDRESSES } from './seed-addresses';
import { findTemplateId, seedFormResponse } from './seed-forms';
import { seedPhotos } from './seed-photos';
import type { PhotoName } from './site-photos';
import { getCyclicItem, type TaskScenario } from './task-scenarios';

const CLIENT_NAMES = [
  'Logan Corner Grocery',
  'Meridian Apartments',
  'Dupont Family Clinic',
  'Shaw Street Bakery',
  'Grace Whitfield',
  'Rock Creek Dental',
  'Hotel Tabard Row',
  'Kalorama Montessori',
  'Bloomingdale Fitness',
  'Victor Osei',
  'U Street Noodle Bar',
];

const COMPLETION_NOTES = [
  'Tested with the client. Everything works.',
  'Replaced the worn part and cleaned the unit.',
  'Running normally. The filter will need changing next visit.',
  null,
];

function buildTaskFields(team: DemoTeam, scenario: TaskScenario, index: number): NewTaskFields {
  const { address1, postalCode, coordinates } = getCyclicItem(TASK_ADDRESSES, index);
  return {
    ...scenario,
    ...coordinates,
    address: `${address1.replace('Northwest', 'NW').replace('Southwest', 'SW')}, Washington, DC ${postalCode}`,
    windowEnd: addMilliseconds(scenario.windowStart, scenario.status === 'draft' ? 3 * HOUR_MS : HOUR_MS),
    clientName: getCyclicItem(CLIENT_NAMES, index),
    clientPhone: `(202) 555-01${40 + (index % CLIENT_NAMES.length)}`,
    assigneeId: scenario.assignee && team.users[scenario.assignee].id,
  };
}

async function setStatus(
  context: UserContext,
  task: Task,
  status: TaskStatus,
  text?: string | null,
  photoNames?: PhotoName[],
): Promise<Task> {
  const mediaIds = await seedPhotos(context, photoNames);
  const request = { clientId: randomUUID(), version: task.version, status, text, mediaIds };
  return (await changeTaskStatus(context, task.id, request)).task;
}

async function checkInAtTask(context: UserContext, task: Task, scenario: TaskScenario): Promise<Task> {
  const { distanceM = 22, accuracyM = 9 } = scenario.checkIn ?? {};
  const position = { ...offsetPoint(task, 0, -distanceM), accuracyM, isMocked: false };
  const request = {
    clientId: randomUUID(),
    version: task.version,
    ...position,
    at: context.now,
    mediaIds: await seedPhotos(context, scenario.checkInPhotoNames),
  };
  return (await createCheckIn(context, task.id, request)).task;
}

/** Plays the scenario through the real services, so that its history is what the app would have recorded. */
async function seedTask(
  context: ServerContext,
  team: DemoTeam,
  scenario: TaskScenario,
  index: number,
): Promise<Task> {
  const { status, assignee, windowStart, checkIn } = scenario;
  const latestTimeMs = context.clock.getNow().getTime() - MINUTE_MS;
  const startMs = Math.min(Date.parse(windowStart), latestTimeMs);
  const getStepTime = (minutesAfterStart: number): string =>
    new Date(Math.min(startMs + minutesAfterStart * MINUTE_MS, latestTimeMs)).toISOString();

  const dispatcherName = index % 3 === 0 ? 'sam' : 'alex';
  const getDispatcherContext = (minutes: number): UserContext =>
    buildUserContext(context, team, dispatcherName, getStepTime(minutes));
  const creationContext = getDispatcherContext(-45);
  const templateId = await findTemplateId(creationContext, scenario.templateName);
  let task = await createTask(creationContext, { ...buildTaskFields(team, scenario, index), templateId });
  if (status === 'cancelled')
    return setStatus(getDispatcherContext(-20), task, status, 'The client moved it to next month.');
  if (!assignee || status === 'assigned') return task;

  const getAssigneeContext = (minutes: number): UserContext =>
    buildUserContext(context, team, assignee, getStepTime(minutes));
  if (status === 'declined')
    return setStatus(getAssigneeContext(-25), task, status, 'My gas certificate has expired.');
  task = await setStatus(getAssigneeContext(-10 - (index % 7)), task, 'accepted');
  if (status === 'accepted') return task;

  const arrivalMinutes = checkIn?.delayMinutes ?? 3 + (index % 9);
  task = await checkInAtTask(getAssigneeContext(arrivalMinutes), task, scenario);
  if (status === 'in_progress') return task;

  const completionMinutes = arrivalMinutes + 25 + ((index * 7) % 30);
  await seedFormResponse(getAssigneeContext(completionMinutes - 2), task);
  return setStatus(
    getAssigneeContext(completionMinutes),
    task,
    status,
    getCyclicItem(COMPLETION_NOTES, index),
    scenario.completionPhotoNames,
  );
}

/** Skips the scenarios of employees whom someone has since deactivated or promoted. */
export async function seedTasks(
  context: ServerContext,
  team: DemoTeam,
  scenarios: TaskScenario[],
): Promise<Task[]> {
  const tasks: Task[] = [];
  for (const [index, scenario] of scenarios.entries()) {
    const assignee = scenario.assignee && team.users[scenario.assignee];
    if (!assignee || isAssignable(assignee)) tasks.push(await seedTask(context, team, scenario, index));
  }
  return tasks;
}
