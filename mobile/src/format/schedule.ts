import type { Recurrence, Schedule } from '@waypost/domain/recurrence';
import { addDays } from '@waypost/domain/time';
import type { Formatter } from './formatter';
import { formatList } from './text';

const ANY_SUNDAY = '2000-01-02';
const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];

/** `weekday` is 1 for Monday. */
export function formatWeekday(weekday: number, formatter: Formatter): string {
  return formatter.formatDate(addDays(ANY_SUNDAY, weekday), 'weekday');
}

/** "Every day", "Every 2 weeks on Mon and Thu", "Every month on day 31" */
function formatRecurrence(recurrence: Recurrence, formatter: Formatter): string {
  if (recurrence.frequency === 'daily') return 'Every day';
  if (recurrence.frequency === 'monthly') return `Every month on day ${recurrence.dayOfMonth}`;
  const { weekdays, intervalWeeks } = recurrence;
  const weekdayList = formatList(weekdays.map((weekday) => formatWeekday(weekday, formatter)));
  if (intervalWeeks > 1) return `Every ${intervalWeeks} weeks on ${weekdayList}`;
  return weekdays.join() === WORKING_WEEKDAYS.join() ? 'Every weekday' : `Every ${weekdayList}`;
}

export function formatSchedule(
  { recurrence, endDate }: Omit<Schedule, 'startDate'>,
  formatter: Formatter,
): string {
  const suffix = endDate ? ` until ${formatter.formatDate(endDate, 'withYear')}` : '';
  return formatRecurrence(recurrence, formatter) + suffix;
}
