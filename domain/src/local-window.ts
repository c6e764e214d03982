import { z } from 'zod';
import { createRangeSchema, timeOfDaySchema } from './primitives';
import type { TaskFields } from './task';
import { addDays, addMilliseconds, convertLocalTime, DAY_MS, getLocalDate, getLocalTimeOfDay } from './time';

const MAX_END_DAY_OFFSET = 366;

export type TaskWindow = Pick<TaskFields, 'windowStart' | 'windowEnd'>;

/** A window in wall-clock times, which can be placed on any date. */
export const localWindowSchema = z.object({
  startTime: timeOfDaySchema,
  endTime: timeOfDaySchema,
  /** How many midnights the window crosses. */
  endDayOffset: createRangeSchema(0, MAX_END_DAY_OFFSET).int(),
});
export type LocalWindow = z.infer<typeof localWindowSchema>;

export function getLocalWindow({ windowStart, windowEnd }: TaskWindow, timezone: string): LocalWindow {
  const getDateMs = (instant: string): number => Date.parse(getLocalDate(instant, timezone));
  return {
    startTime: getLocalTimeOfDay(windowStart, timezone),
    endTime: getLocalTimeOfDay(windowEnd, timezone),
    endDayOffset: (getDateMs(windowEnd) - getDateMs(windowStart)) / DAY_MS,
  };
}

/** The duration on a date without a daylight-saving change. */
export function getLocalDurationMs({ startTime, endTime, endDayOffset }: LocalWindow): number {
  const getTimeMs = (timeOfDay: string): number => Date.parse(`1970-01-01T${timeOfDay}:00Z`);
  return endDayOffset * DAY_MS + getTimeMs(endTime) - getTimeMs(startTime);
}

export function buildWindowOnDate(date: string, localWindow: LocalWindow, timezone: string): TaskWindow {
  const windowStart = convertLocalTime(date, localWindow.startTime, timezone);
  const windowEnd = convertLocalTime(addDays(date, localWindow.endDayOffset), localWindow.endTime, timezone);
  if (windowStart < windowEnd) return { windowStart, windowEnd };
  // A startTime in the hour that daylight saving skips moves forward, and can pass endTime.
  return { windowStart, windowEnd: addMilliseconds(windowStart, getLocalDurationMs(localWindow)) };
}
