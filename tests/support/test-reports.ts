import { parse } from 'csv-parse/sync';
import { requireSuccess } from './api-client';
import { createTestTask, postCheckIn, postStatus } from './test-tasks';

export function fetchSummary(user, startDate, endDate = startDate) {
  return requireSuccess(user.api.get(`/reports/summary?startDate=${startDate}&endDate=${endDate}`));
}

export function parseCsv(content, options = {}) {
  return parse(content, { bom: true, columns: true, ...options });
}

/**
 * Creates a task that is accepted at `windowStart`, and checked in and completed at the given times.
 * The server receives the check-in and the completion at `syncedAt`, and its clock stays there.
 */
export async function createTestVisit(
  server,
  team,
  { checkedInAt, completedAt, syncedAt = completedAt, distanceM = 80, ...taskFields },
) {
  server.clock.setTime(taskFields.windowStart);
  const acceptedTask = await createTestTask(team, { status: 'accepted', ...taskFields });
  server.clock.setTime(syncedAt);
  const { task, checkIn } = await requireSuccess(
    postCheckIn(team.employee, acceptedTask, { at: checkedInAt, distanceM }),
  );
  const completion = await requireSuccess(postStatus(team.employee, task, 'completed', { at: completedAt }));
  return { task: completion.task, checkIn };
}

/** The times of a visit on `date` whose window is 9:00 to 10:00 in New York in winter. */
export function buildVisitTimes(date, checkInTime = '09:10', completionTime = '09:40') {
  const buildTimestamp = (timeOfDay) => `${date}T${timeOfDay}:00-05:00`;
  return {
    windowStart: buildTimestamp('09:00'),
    windowEnd: buildTimestamp('10:00'),
    checkedInAt: buildTimestamp(checkInTime),
    completedAt: buildTimestamp(completionTime),
  };
}
