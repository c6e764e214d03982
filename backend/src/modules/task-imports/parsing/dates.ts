import { dateSchema } from '@waypost/domain/primitives';
import type { AmbiguousDate, DateOrder } from '@waypost/domain/task-import';
import { addDays } from '@waypost/domain/time';
import moment from 'moment-timezone';
import { splitDateTime } from './times';

const NUMERIC_FORMATS: Record<DateOrder, string[]> = {
  day_first: ['YYYY M D', 'D M YYYY', 'D M YY'],
  month_first: ['YYYY M D', 'M D YYYY', 'M D YY'],
};
const MONTH_NAME_FORMATS = [
  'D MMM YYYY',
  'D MMMM YYYY',
  'D MMM YY',
  'D MMMM YY',
  'MMM D YYYY',
  'MMMM D YYYY',
  'MMM D YY',
  'MMMM D YY',
  'YYYY MMM D',
  'YYYY MMMM D',
];
const MONTH_NAME_LOCALES = ['en', 'de', 'fr', 'es', 'ru', 'tr'];
const DATE_PART_COUNT = 3;
/** Ordinal suffixes, and the filler words of "1st of May", "1 de mayo de 2027" and "1 мая 2027 г." */
const FILLER_PATTERN = /(?<=\d)(?:st|nd|rd|th|er)\b| (?:of|de)(?= )| ?г\.?$/gi;
const TRAILING_WEEKDAY_PATTERN = / \(?(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\)?$/i;

/** An Excel date from 2009 to 2064 that lost its cell format. */
const EXCEL_SERIAL_PATTERN = /^[45]\d{4}(?:[.,]0+)?$/;
const EXCEL_EPOCH_DATE = '1899-12-30';

/** The day, month and year in written order, without a weekday or leading zeros. */
function splitDateParts(text: string): string[] {
  const parts = text
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(/^(\d+)(\p{L}+)(\d+)$/u, '$1 $2 $3')
    .replace(FILLER_PATTERN, '')
    .split(/[\s,./\p{Dash}]+/u)
    .filter(Boolean)
    .map((part) => part.replace(/^0(?=\d$)/, ''));
  if (parts.length <= DATE_PART_COUNT) return parts;
  if (/^\p{L}/u.test(text)) return parts.slice(1);
  return TRAILING_WEEKDAY_PATTERN.test(text) ? parts.slice(0, -1) : parts;
}

/** Returns YYYY-MM-DD. `order` matters only where both the day and the month are numbers before the year. */
function parseDate(text: string, order: DateOrder): string | null {
  if (EXCEL_SERIAL_PATTERN.test(text)) return addDays(EXCEL_EPOCH_DATE, Number.parseInt(text, 10));
  const parts = splitDateParts(text);
  if (parts.length !== DATE_PART_COUNT) return null;
  const normalizedText = parts.join(' ');
  const candidates = /\p{L}/u.test(normalizedText)
    ? MONTH_NAME_LOCALES.map((locale) => moment.utc(normalizedText, MONTH_NAME_FORMATS, locale, true))
    : [moment.utc(normalizedText, NUMERIC_FORMATS[order], true)];
  const date = candidates.find((candidate) => candidate.isValid())?.format('YYYY-MM-DD');
  return dateSchema.safeParse(date).data ?? null;
}

export function getDateText(cell: string): string {
  return splitDateTime(cell)?.dateText ?? cell;
}

/** The distinct dates that `text` can mean. Without an `order` there can be two. */
export function listDateReadings(text: string, order: DateOrder | null): string[] {
  const orders: DateOrder[] = order ? [order] : ['day_first', 'month_first'];
  return [...new Set(orders.flatMap((candidate) => parseDate(text, candidate) ?? []))];
}

export function isDateCell(cell: string): boolean {
  return listDateReadings(getDateText(cell), null).length > 0;
}

interface DateOrderEvidence {
  dateOrder: DateOrder | null;
  ambiguousDate: AmbiguousDate | null;
}

/** A date such as 25/03/2027 proves the order of the whole file, unless another date contradicts it. */
export function inferDateOrder(cells: string[]): DateOrderEvidence {
  const impliedOrders = new Set<DateOrder>();
  let ambiguousDate: AmbiguousDate | null = null;
  for (const text of new Set(cells.map(getDateText))) {
    const dayFirstDate = parseDate(text, 'day_first');
    const monthFirstDate = parseDate(text, 'month_first');
    if (dayFirstDate === monthFirstDate) continue;
    if (dayFirstDate && monthFirstDate)
      ambiguousDate ??= { text, dates: { day_first: dayFirstDate, month_first: monthFirstDate } };
    else impliedOrders.add(dayFirstDate ? 'day_first' : 'month_first');
  }
  const [dateOrder] = impliedOrders;
  return dateOrder && impliedOrders.size === 1
    ? { dateOrder, ambiguousDate: null }
    : { dateOrder: null, ambiguousDate };
}
