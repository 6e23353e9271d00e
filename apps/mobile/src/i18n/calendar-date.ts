import { DAY_MS } from '@setlist/protocol';
import type { Locale } from './locale.ts';

const DATE_STYLE_OPTIONS = {
  day: { day: 'numeric' },
  month: { month: 'short' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  mediumWithWeekday: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
  long: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatStyle = keyof typeof DATE_STYLE_OPTIONS;
export type DateStyle = Exclude<FormatStyle, 'time'>;

/** Constructing a DateTimeFormat is slow on Hermes, and lists format a date in every row. */
const dateFormatCache = new Map<string, Intl.DateTimeFormat>();

function getDateFormat(locale: Locale, style: FormatStyle): Intl.DateTimeFormat {
  const cacheKey = `${locale}:${style}`;
  const dateFormat =
    dateFormatCache.get(cacheKey) ??
    new Intl.DateTimeFormat(locale, { ...DATE_STYLE_OPTIONS[style], timeZone: 'UTC' });
  dateFormatCache.set(cacheKey, dateFormat);
  return dateFormat;
}

function getUtcTimestamp(calendarDate: string): number {
  return Date.parse(`${calendarDate}T00:00:00Z`);
}

/**
 * Formats `calendarDate` (YYYY-MM-DD) as the same day in every time zone, with no periods in abbreviations.
 *
 * @example formatCalendarDate('2027-01-10', 'pt', 'short') // 'dom, 10 de jan'
 */
export function formatCalendarDate(calendarDate: string, locale: Locale, style: DateStyle): string {
  return getDateFormat(locale, style).format(getUtcTimestamp(calendarDate)).replaceAll('.', '');
}

/** Returns the day (YYYY-MM-DD) on which `instant` falls in the device's time zone. */
export function getCalendarDate(instant: Date): string {
  const utcTimestamp = Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate());
  return new Date(utcTimestamp).toISOString().slice(0, 10);
}

/** Returns noon of `calendarDate` in the device's time zone. Daylight saving time can skip a midnight. */
export function getLocalNoon(calendarDate: string): Date {
  const utcDate = new Date(getUtcTimestamp(calendarDate));
  return new Date(utcDate.getUTCFullYear(), utcDate.getUTCMonth(), utcDate.getUTCDate(), 12);
}

/** Returns the number of days from `startDate` to `endDate`, negative if `endDate` is earlier. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (getUtcTimestamp(endDate) - getUtcTimestamp(startDate)) / DAY_MS;
}

export function addDays(calendarDate: string, dayCount: number): string {
  return new Date(getUtcTimestamp(calendarDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** @example formatClockTime('19:30', 'en') // '7:30 PM' */
export function formatClockTime(clockTime: string, locale: Locale): string {
  return getDateFormat(locale, 'time').format(Date.parse(`2000-01-01T${clockTime}:00Z`));
}

/** Returns the time of day (HH:MM) of `instant` in the device's time zone. */
export function getClockTime(instant: Date): string {
  return [instant.getHours(), instant.getMinutes()].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Returns `clockTime` in the device's time zone, on a fixed day that has no change of daylight saving time. */
export function getLocalInstant(clockTime: string): Date {
  const [hours, minutes] = clockTime.split(':').map(Number);
  return new Date(2021, 6, 14, hours, minutes);
}
