// Calendar arithmetic on YYYY-MM-DD dates. No timezone is involved until a window is placed on a date.
import moment from 'moment-timezone';
import { z } from 'zod';
import { createRangeSchema, dateSchema } from './primitives';
import { addDays } from './time';

export const MAX_INTERVAL_WEEKS = 52;
export const MAX_DAY_OF_MONTH = 31;
/** ISO weekday numbers, from Monday to Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const recurrenceSchema = z.discriminatedUnion('frequency', [
  z.object({ frequency: z.literal('daily') }),
  z.object({
    frequency: z.literal('weekly'),
    weekdays: z
      .array(createRangeSchema(1, WEEKDAYS.length).int())
      .min(1, 'must not be empty')
      .max(WEEKDAYS.length),
    /** Counted from the week of the first occurrence. */
    intervalWeeks: createRangeSchema(1, MAX_INTERVAL_WEEKS).int(),
  }),
  z.object({
    frequency: z.literal('monthly'),
    /** A shorter month uses its last day. */
    dayOfMonth: createRangeSchema(1, MAX_DAY_OF_MONTH).int(),
  }),
]);
export type Recurrence = z.infer<typeof recurrenceSchema>;

export const scheduleSchema = z.object({
  recurrence: recurrenceSchema,
  startDate: dateSchema,
  /** Inclusive. */
  endDate: dateSchema.nullable(),
});
export type Schedule = z.infer<typeof scheduleSchema>;

/** The simplest recurrence of `frequency` that includes `date`. */
export function buildRecurrence(frequency: Recurrence['frequency'], date: string): Recurrence {
  const day = moment.utc(date);
  switch (frequency) {
    case 'daily':
      return { frequency };
    case 'weekly':
      return { frequency, weekdays: [day.isoWeekday()], intervalWeeks: 1 };
    case 'monthly':
      return { frequency, dayOfMonth: day.date() };
  }
}

/** Moves a recurrence on one day of the week or month to the day of `date`. Others are unchanged. */
export function alignRecurrence(recurrence: Recurrence, date: string): Recurrence {
  if (recurrence.frequency === 'monthly') return buildRecurrence('monthly', date);
  if (recurrence.frequency === 'daily' || recurrence.weekdays.length > 1) return recurrence;
  return { ...recurrence, weekdays: [moment.utc(date).isoWeekday()] };
}

function getFirstWeekStart(startDate: string, weekdays: number[]): moment.Moment {
  const start = moment.utc(startDate);
  const hasOccurrenceInWeek = weekdays.some((weekday) => weekday >= start.isoWeekday());
  return start.startOf('isoWeek').add(hasOccurrenceInWeek ? 0 : 1, 'weeks');
}

export function isAfterEnd({ endDate }: Pick<Schedule, 'endDate'>, date: string): boolean {
  return endDate !== null && date > endDate;
}

export function isOccurrence(schedule: Schedule, date: string): boolean {
  const { recurrence, startDate } = schedule;
  if (date < startDate || isAfterEnd(schedule, date)) return false;
  const day = moment.utc(date);
  switch (recurrence.frequency) {
    case 'daily':
      return true;
    case 'weekly':
      return (
        recurrence.weekdays.includes(day.isoWeekday()) &&
        day.diff(getFirstWeekStart(startDate, recurrence.weekdays), 'weeks') % recurrence.intervalWeeks === 0
      );
    case 'monthly':
      return day.date() === Math.min(recurrence.dayOfMonth, day.daysInMonth());
  }
}

/** The first occurrences on or after `firstDate`: `maxCount` of them, unless the schedule ends earlier. */
export function listOccurrences(schedule: Schedule, firstDate: string, maxCount: number): string[] {
  const dates: string[] = [];
  let date = firstDate > schedule.startDate ? firstDate : schedule.startDate;
  while (dates.length < maxCount && !isAfterEnd(schedule, date)) {
    if (isOccurrence(schedule, date)) dates.push(date);
    date = addDays(date, 1);
  }
  return dates;
}

export function findNextOccurrence(schedule: Schedule, firstDate: string): string | null {
  return listOccurrences(schedule, firstDate, 1)[0] ?? null;
}
