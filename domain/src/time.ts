import moment from 'moment-timezone';
import { z } from 'zod';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Every HTTP response carries the server's clock in this header, as an ISO 8601 timestamp. */
export const SERVER_TIME_HEADER = 'x-server-time';

const DATE_FORMAT = 'YYYY-MM-DD';
const TIME_OF_DAY_FORMAT = 'HH:mm';

export interface Clock {
  getNow(): Date;
}

export const systemClock: Clock = { getNow: () => new Date() };

export const timezoneSchema = z
  .string()
  .refine((name) => moment.tz.names().includes(name), 'must be an IANA timezone name');

/** The calendar date, YYYY-MM-DD, that `instant` falls on in `timezone`. */
export function getLocalDate(instant: Date | string, timezone: string): string {
  return moment.tz(new Date(instant), timezone).format(DATE_FORMAT);
}

/** The wall-clock time, HH:mm, of `instant` in `timezone`. */
export function getLocalTimeOfDay(instant: Date | string, timezone: string): string {
  return moment.tz(new Date(instant), timezone).format(TIME_OF_DAY_FORMAT);
}

/** The UTC timestamp of the wall-clock time `timeOfDay` (HH:mm) on `date` in `timezone`. */
export function convertLocalTime(date: string, timeOfDay: string, timezone: string): string {
  return moment.tz(`${date} ${timeOfDay}`, `${DATE_FORMAT} ${TIME_OF_DAY_FORMAT}`, timezone).toISOString();
}

export function getStartOfDate(date: string, timezone: string): string {
  return convertLocalTime(date, '00:00', timezone);
}

/** The exclusive end of `date`, which is the start of the next date. */
export function getEndOfDate(date: string, timezone: string): string {
  return getStartOfDate(addDays(date, 1), timezone);
}

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date, DATE_FORMAT).add(dayCount, 'days').format(DATE_FORMAT);
}

export function addMilliseconds(instant: Date | string, durationMs: number): string {
  return new Date(new Date(instant).getTime() + durationMs).toISOString();
}

export function getLaterTimestamp(timestamp: string, otherTimestamp: string | null): string {
  return otherTimestamp !== null && otherTimestamp > timestamp ? otherTimestamp : timestamp;
}
