import type { ReportRange } from '@waypost/domain/report';
import { addDays } from '@waypost/domain/time';
import moment from 'moment';
import type { Formatter } from '../../../format/formatter';

/** An `isoWeek` starts on Monday. */
export type CalendarUnit = 'day' | 'isoWeek' | 'month' | 'year';

export function getCalendarRange(date: string, unit: CalendarUnit): ReportRange {
  return {
    startDate: moment.utc(date).startOf(unit).format(moment.HTML5_FMT.DATE),
    endDate: moment.utc(date).endOf(unit).format(moment.HTML5_FMT.DATE),
  };
}

function getPreviousCalendarRange(date: string, unit: CalendarUnit): ReportRange {
  return getCalendarRange(addDays(getCalendarRange(date, unit).startDate, -1), unit);
}

const RANGE_PRESETS = {
  Today: (today) => getCalendarRange(today, 'day'),
  'This week': (today) => getCalendarRange(today, 'isoWeek'),
  'This month': (today) => getCalendarRange(today, 'month'),
  Yesterday: (today) => getPreviousCalendarRange(today, 'day'),
  'Last week': (today) => getPreviousCalendarRange(today, 'isoWeek'),
  'Last month': (today) => getPreviousCalendarRange(today, 'month'),
  'Last 30 days': (today) => ({ startDate: addDays(today, -29), endDate: today }),
  'This year': (today) => getCalendarRange(today, 'year'),
  'Last year': (today) => getPreviousCalendarRange(today, 'year'),
} satisfies Record<string, (today: string) => ReportRange>;
export type RangePreset = keyof typeof RANGE_PRESETS;

/** A preset is kept by name, so that it follows the date past midnight. */
export type RangeSelection = RangePreset | ReportRange;

export function resolveRange(selection: RangeSelection, today: string): ReportRange {
  return typeof selection === 'string' ? RANGE_PRESETS[selection](today) : selection;
}

/** Names each year other than the current one, once: "Dec 10, 2026 – Jan 8" or "Jan 1 – Dec 31, 2026". */
export function formatRange(
  { startDate, endDate }: ReportRange,
  today: string,
  formatter: Formatter,
): string {
  const isSameYear = (first: string, second: string): boolean => first.slice(0, 4) === second.slice(0, 4);
  const endText = formatter.formatDate(endDate, isSameYear(endDate, today) ? 'short' : 'withYear');
  if (startDate === endDate) return endText;
  return `${formatter.formatDate(startDate, isSameYear(startDate, endDate) ? 'short' : 'withYear')} – ${endText}`;
}
