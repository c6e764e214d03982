import { randomUUID } from 'node:crypto';
import { addDays, getLocalDate } from '@waypost/domain/time';
import { requireSuccess } from './api-client';
import { TEST_SITE } from './test-tasks';

export const SERIES_TIMEZONE = 'America/New_York';

export function buildWeeklyRecurrence(weekdays: number[]) {
  return { frequency: 'weekly', weekdays, intervalWeeks: 1 };
}

/** Daily from tomorrow, 9:00 to 10:00, unless `fields` overrides that. */
export function postSeries({ dispatcher, employee }, fields = {}) {
  return dispatcher.api.post('/series', {
    clientId: randomUUID(),
    title: 'Check cooler',
    address: '1420 P Street NW, Washington, DC 20005',
    ...TEST_SITE,
    assigneeId: employee.id,
    recurrence: { frequency: 'daily' },
    startDate: addDays(getLocalDate(new Date(), SERIES_TIMEZONE), 1),
    startTime: '09:00',
    endTime: '10:00',
    ...fields,
  });
}

export async function createTestSeries(team, fields = {}) {
  return (await requireSuccess(postSeries(team, fields))).series;
}

/** The tasks of `series` in date order, cancelled ones included. */
export async function fetchVisits({ admin }, series) {
  return (await requireSuccess(admin.api.get(`/tasks?seriesId=${series.id}&limit=200`))).tasks;
}

/** The MM-DD dates of the visits that are not cancelled. */
export async function fetchVisitDates(team, series) {
  const visits = (await fetchVisits(team, series)).filter(({ status }) => status !== 'cancelled');
  return visits.map((visit) => getLocalDate(visit.windowStart, SERIES_TIMEZONE).slice(5));
}
