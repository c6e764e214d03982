import { buildWindowOnDate, getLocalDurationMs, type TaskWindow } from '@waypost/domain/local-window';
import type { DateOrder } from '@waypost/domain/task-import';
import { addDays, DAY_MS } from '@waypost/domain/time';
import moment from 'moment-timezone';
import { getDateText, isDateCell, listDateReadings } from './dates';
import type { RowReader } from './row-reader';
import { isMeridiemMissing, parseTime, splitDateTime, splitTimeRange } from './times';

export const WINDOW_FIELDS = ['date', 'from', 'to'] as const;
type WindowField = (typeof WINDOW_FIELDS)[number];

const MIDNIGHT = '00:00';
const END_OF_DAY = '23:59';
const UTC_OFFSET_PATTERN = /^\d{4}-\d\d-\d\d[T ][\d:.]+(?:Z|[+-]\d\d(?::?\d\d)?)$/;
/** "2027-03-25 09:00-11:00" is a range of times, although ISO 8601 reads its end as a UTC offset. */
const TIME_RANGE_PATTERN = / \d\d:\d\d-[\d:]+$/;
/** Exports write a plain date as a timestamp at midnight. */
const MIDNIGHT_SUFFIX_PATTERN = /[T ]00:00(?::00(?:\.0+)?)?(?:Z|[+-]\d\d:?\d\d)?$/;

export interface WindowSettings {
  timezone: string;
  dateOrder: DateOrder | null;
}

/** What a cell holds, in the company's timezone. */
interface WallClockParts {
  date?: string;
  time?: string;
}

function convertToWallClock(text: string, timezone: string): string {
  if (!UTC_OFFSET_PATTERN.test(text) || TIME_RANGE_PATTERN.test(text)) return text;
  const instant = moment.utc(text, moment.ISO_8601, true);
  return instant.isValid() ? instant.tz(timezone).format('YYYY-MM-DD HH:mm') : text;
}

function readDate(
  reader: RowReader,
  field: WindowField,
  text: string,
  { dateOrder }: WindowSettings,
): string | null {
  const [date, otherDate] = listDateReadings(getDateText(text), dateOrder);
  if (otherDate)
    return reader.rejectValue(field, 'is ambiguous. Choose whether the day or the month comes first.');
  return date ?? reader.rejectValue(field, 'is not a date. Write it like 2027-03-25.');
}

function readTime(reader: RowReader, field: WindowField, text: string): string | null {
  return parseTime(text) ?? reader.rejectValue(field, 'is not a time. Write it like 14:30 or 2:30 PM.');
}

/** Each of the three cells can hold a date with a time. Returns null for an invalid cell. */
function readParts(
  reader: RowReader,
  field: WindowField,
  cell: string,
  settings: WindowSettings,
): WallClockParts | null {
  if (!cell) return {};
  const text = convertToWallClock(
    field === 'date' ? cell.replace(MIDNIGHT_SUFFIX_PATTERN, '') : cell,
    settings.timezone,
  );
  const hasDate = field === 'date' || isDateCell(text);
  const timeText = hasDate ? splitDateTime(text)?.timeText : text;
  const date = hasDate ? readDate(reader, field, text, settings) : undefined;
  const time = timeText ? readTime(reader, field, timeText) : undefined;
  return date === null || time === null ? null : { date, time };
}

/** Without To, From can hold both times. */
function getTimeTexts(reader: RowReader): { fromText: string; toText: string } {
  const texts = { fromText: reader.getText('from'), toText: reader.getText('to') };
  return texts.toText ? texts : (splitTimeRange(texts.fromText) ?? texts);
}

/** A window without From starts with its day, and one without To ends with it. */
export function readWindow(reader: RowReader, settings: WindowSettings): TaskWindow | null {
  const { fromText, toText } = getTimeTexts(reader);
  const day = readParts(reader, 'date', reader.getText('date'), settings);
  const from = readParts(reader, 'from', fromText, settings);
  const to = readParts(reader, 'to', toText, settings);
  if (!day || !from || !to) return null;
  if (isMeridiemMissing(fromText, toText))
    return reader.rejectValue('from', 'needs AM or PM after its start time.');
  const startDate = from.date ?? day.date;
  if (!startDate) return reader.rejectValue('date', 'has no date. Every task needs one.');
  if (day.date && day.date !== startDate) return reader.rejectValue('from', 'is not on the date of its row.');

  const endDate = to.date ?? (to.time === MIDNIGHT ? addDays(startDate, 1) : startDate);
  const localWindow = {
    startTime: from.time ?? day.time ?? MIDNIGHT,
    endTime: to.time ?? END_OF_DAY,
    endDayOffset: (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS,
  };
  if (getLocalDurationMs(localWindow) <= 0) {
    if (toText !== reader.getText('to')) return reader.rejectValue('from', 'does not end after it starts.');
    return reader.rejectValue(
      'to',
      'is not after the start. For an overnight task, write the end date before the time.',
    );
  }
  return buildWindowOnDate(startDate, localWindow, settings.timezone);
}
