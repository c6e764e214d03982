import { weakMapMemoize } from '@reduxjs/toolkit';
import { addDays, getLocalDate, getLocalTimeOfDay } from '@waypost/domain/time';
import type { DeviceLocale } from '../services/services';

type Instant = Date | string;

interface TimeWindow {
  windowStart: string;
  windowEnd: string;
}

const DATE_STYLES = {
  /** Fri */
  weekday: { weekday: 'short' },
  /** Jan */
  month: { month: 'short' },
  /** Jan 8 */
  short: { month: 'short', day: 'numeric' },
  /** Fri, Jan 8 */
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Friday, January 8 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Jan 8, 2027 */
  withYear: { year: 'numeric', month: 'short', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

// Constructing an Intl formatter is slow on Hermes.
const getDateFormat = weakMapMemoize(
  (languageTag: string, style: DateStyle) =>
    new Intl.DateTimeFormat(languageTag, { ...DATE_STYLES[style], timeZone: 'UTC' }),
);

/** Formats values in the company's timezone and the device's locale. A `date` is YYYY-MM-DD. */
export class Formatter {
  readonly timezone: string;
  readonly locale: DeviceLocale;
  private readonly timeFormat: Intl.DateTimeFormat;
  private readonly numberFormat: Intl.NumberFormat;

  constructor(timezone: string, locale: DeviceLocale) {
    this.timezone = timezone;
    this.locale = locale;
    this.numberFormat = new Intl.NumberFormat(locale.languageTag, { maximumFractionDigits: 1 });
    this.timeFormat = new Intl.DateTimeFormat(locale.languageTag, {
      hour: 'numeric',
      minute: '2-digit',
      hourCycle: locale.uses24HourClock ? 'h23' : 'h12',
      timeZone: 'UTC',
    });
  }

  getDate(instant: Instant): string {
    return getLocalDate(instant, this.timezone);
  }

  formatTime(instant: Instant): string {
    // moment applies the timezone, so the app uses the server's rules and not those of an outdated phone.
    return this.formatTimeOfDay(getLocalTimeOfDay(instant, this.timezone));
  }

  /** `timeOfDay` is HH:mm. */
  formatTimeOfDay(timeOfDay: string): string {
    return this.timeFormat.format(new Date(`2000-01-01T${timeOfDay}:00Z`));
  }

  formatDate(date: string, style: DateStyle = 'medium'): string {
    return getDateFormat(this.locale.languageTag, style).format(new Date(date));
  }

  /** "Today", "Tomorrow", "Yesterday" or the date. */
  formatRelativeDate(date: string, now: Date, style: DateStyle = 'medium'): string {
    const today = this.getDate(now);
    if (date === today) return 'Today';
    if (date === addDays(today, 1)) return 'Tomorrow';
    if (date === addDays(today, -1)) return 'Yesterday';
    const isSameYear = date.slice(0, 4) === today.slice(0, 4);
    return this.formatDate(date, isSameYear ? style : 'withYear');
  }

  formatDateRange(startDate: string, endDate: string): string {
    if (startDate === endDate) return this.formatDate(startDate);
    return `${this.formatDate(startDate, 'short')} – ${this.formatDate(endDate, 'short')}`;
  }

  /** The time alone for today; otherwise "Yesterday, 9:05". */
  formatDateTime(instant: Instant, now: Date): string {
    const date = this.getDate(instant);
    const time = this.formatTime(instant);
    return date === this.getDate(now) ? time : `${this.formatRelativeDate(date, now, 'short')}, ${time}`;
  }

  /** The time alone on the date of `windowStart`; otherwise "Jan 9, 9:05". */
  formatTimeInWindow(instant: Instant, windowStart: string): string {
    const date = this.getDate(instant);
    const time = this.formatTime(instant);
    return date === this.getDate(windowStart) ? time : `${this.formatDate(date, 'short')}, ${time}`;
  }

  /** The times are HH:mm. A day period that both share is written once: "10:00 – 11:00 AM". */
  formatTimeRange(startTime: string, endTime: string): string {
    const startText = this.formatTimeOfDay(startTime);
    const endText = this.formatTimeOfDay(endTime);
    const dayPeriod = /\s\D+$/.exec(startText)?.[0] ?? '';
    const isSamePeriod = startTime < endTime && endText.endsWith(dayPeriod);
    return `${isSamePeriod ? startText.replace(dayPeriod, '') : startText} – ${endText}`;
  }

  /** "10:00 – 11:00", or "22:00 – Jan 9, 02:00" across midnight. */
  formatWindow({ windowStart, windowEnd }: TimeWindow): string {
    if (this.getDate(windowStart) !== this.getDate(windowEnd))
      return `${this.formatTime(windowStart)} – ${this.formatTimeInWindow(windowEnd, windowStart)}`;
    return this.formatTimeRange(
      getLocalTimeOfDay(windowStart, this.timezone),
      getLocalTimeOfDay(windowEnd, this.timezone),
    );
  }

  /** "Today, 10:00 – 11:00" */
  formatWindowWithDate(window: TimeWindow, now: Date): string {
    return `${this.formatRelativeDate(this.getDate(window.windowStart), now)}, ${this.formatWindow(window)}`;
  }

  /** Rounds to at most one decimal. */
  formatNumber(value: number): string {
    return this.numberFormat.format(value);
  }

  /** A no-break space keeps the unit on the line of its number. */
  formatDistance(distanceM: number): string {
    const roundedM = Math.round(distanceM);
    return roundedM < 1000 ? `${roundedM}\u00a0m` : `${this.formatNumber(distanceM / 1000)}\u00a0km`;
  }

  /** "New York time" */
  formatTimezone(): string {
    return `${this.timezone.replace(/^.*\//, '').replaceAll('_', ' ')} time`;
  }
}

export const getFormatter = weakMapMemoize(
  (timezone: string, locale: DeviceLocale) => new Formatter(timezone, locale),
);
