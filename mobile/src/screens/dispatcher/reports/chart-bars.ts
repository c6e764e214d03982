import type { ReportDay, ReportRange } from '@waypost/domain/report';
import { getCalendarRange, type CalendarUnit } from './report-ranges';

export type ChartUnit = Exclude<CalendarUnit, 'year'>;

export interface ChartBar extends ReportRange {
  completedCount: number;
}

const MAX_DAILY_BAR_COUNT = 14;
const MAX_WEEKLY_BAR_COUNT = 13;

export function chooseChartUnit(dayCount: number): ChartUnit {
  if (dayCount <= MAX_DAILY_BAR_COUNT) return 'day';
  return dayCount <= 7 * MAX_WEEKLY_BAR_COUNT ? 'isoWeek' : 'month';
}

/** The first and last bar cover only the part of their week or month that is in `days`. */
export function buildChartBars(days: ReportDay[], unit: ChartUnit): ChartBar[] {
  const bars: ChartBar[] = [];
  for (const { date, completedCount } of days) {
    const lastBar = bars.at(-1);
    if (lastBar && date !== getCalendarRange(date, unit).startDate) {
      lastBar.endDate = date;
      lastBar.completedCount += completedCount;
    } else {
      bars.push({ startDate: date, endDate: date, completedCount });
    }
  }
  return bars;
}
