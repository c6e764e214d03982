import type { ServerContext, UserContext } from '@waypost/backend/context';
import { listCheckInsOfTasks } from '@waypost/backend/modules/check-ins/check-ins.queries';
import { storeFixes } from '@waypost/backend/modules/tracking/fixes.queries';
import { changeShift } from '@waypost/backend/modules/tracking/shifts.service';
import { groupItems } from '@waypost/domain/collections';
import { addMilliseconds, getLocalDate, MINUTE_MS } from '@waypost/domain/time';
import type { Task } from '@waypost/domain/task';
import type { TrackPoint } from '@waypost/domain/tracking';
import type { DemoTeam } from './seed-accounts';
import { listDriveCorners, simulateFixes } from './street-routes';

const CITY_CENTER = { lat: 38.9072, lng: -77.0369 };
const DEPOT = { lat: 38.9155, lng: -77.0219 };
const DRIVE_DURATION_MS = 12 * MINUTE_MS;
const TIME_BEFORE_FIRST_VISIT_MS = 20 * MINUTE_MS;
const STALE_EMPLOYEE_FIX_AGE_MS = 24 * MINUTE_MS;

interface Visit extends TrackPoint {
  /** Null while the employee is still on site. */
  endedAt: string | null;
}

/** The check-ins of the context's user, oldest first. */
async function listVisits(context: UserContext, tasks: Task[]): Promise<Visit[]> {
  const ownTasks = tasks.filter((task) => task.assigneeId === context.user.id);
  const completionTimes = new Map(ownTasks.map((task) => [task.id, task.completedAt]));
  const checkIns = await listCheckInsOfTasks(context, [...completionTimes.keys()]);
  return checkIns
    .map(({ taskId, lat, lng, at }) => ({ lat, lng, at, endedAt: completionTimes.get(taskId) ?? null }))
    .sort((first, second) => first.at.localeCompare(second.at));
}

function buildRoute(startedAt: string, visits: Visit[], endTime: string): TrackPoint[] {
  let previous: Visit = { ...DEPOT, at: startedAt, endedAt: startedAt };
  const route: TrackPoint[] = [previous];
  for (const visit of visits) {
    const departureMs = Math.max(
      Date.parse(previous.endedAt ?? previous.at),
      Date.parse(visit.at) - DRIVE_DURATION_MS,
    );
    route.push(...listDriveCorners({ ...previous, at: new Date(departureMs).toISOString() }, visit));
    previous = visit;
  }
  return [...route, { ...previous, at: endTime }];
}

/** Starts a shift before the first visit, and stores its fixes until `endTime`. */
async function seedShift(context: UserContext, visits: Visit[], endTime: string): Promise<void> {
  if (!visits[0]) return;
  const startedAt = addMilliseconds(visits[0].at, -TIME_BEFORE_FIRST_VISIT_MS);
  await changeShift(context, { shiftOn: true, at: startedAt });
  await storeFixes(
    context,
    context.user.id,
    simulateFixes(buildRoute(startedAt, visits, endTime)),
    context.now,
  );
}

function listUserContexts(context: ServerContext, { company, users }: DemoTeam): UserContext[] {
  const now = context.clock.getNow().toISOString();
  return Object.values(users).map((user) => ({ ...context, company, user, now }));
}

export async function seedPastShifts(context: ServerContext, team: DemoTeam, tasks: Task[]): Promise<void> {
  for (const userContext of listUserContexts(context, team)) {
    const visitsByDate = groupItems(await listVisits(userContext, tasks), ({ at }) =>
      getLocalDate(at, team.company.timezone),
    );
    for (const visits of visitsByDate.values()) {
      const endedAt = visits.at(-1)?.endedAt ?? userContext.now;
      await seedShift(userContext, visits, endedAt);
      await changeShift(userContext, { shiftOn: false, at: endedAt });
    }
  }
}

/** Maya has just driven to where the preview's phone is, and Tess's phone has stopped reporting. */
export async function seedOpenShifts(context: ServerContext, team: DemoTeam, tasks: Task[]): Promise<void> {
  for (const userContext of listUserContexts(context, team)) {
    const { user, now } = userContext;
    const visits = await listVisits(userContext, tasks);
    const lastFixAt = addMilliseconds(
      now,
      user === team.users.tess ? -STALE_EMPLOYEE_FIX_AGE_MS : -MINUTE_MS,
    );
    if (user === team.users.maya && visits.length > 0)
      visits.push({ ...CITY_CENTER, at: lastFixAt, endedAt: null });
    await seedShift(userContext, visits, lastFixAt);
  }
}
