import {
  countDaysBetween,
  formatCalendarDate,
  formatClockTime,
  getCalendarDate,
  type DateStyle,
} from './calendar-date.ts';
import { useLocale, useTranslate, type Translate } from './use-translate.ts';

export interface Formatters {
  /** "Sun, Jan 10" in the default style. `calendarDate` is YYYY-MM-DD. */
  formatDate: (calendarDate: string, style?: DateStyle) => string;
  /** "7:30 PM" or "19:30". `clockTime` is HH:MM. */
  formatTime: (clockTime: string) => string;
  /** "Today", "Tomorrow", "In 3 days" or "2 days ago". `today` defaults to the device's date. */
  formatRelativeDay: (calendarDate: string, today?: string) => string;
  /** "52 min" or "1 h 5 min", rounded to the minute. */
  formatDuration: (seconds: number) => string;
}

function formatDayOffset(dayOffset: number, translate: Translate): string {
  if (dayOffset === 0) return translate('common.today');
  if (dayOffset === 1) return translate('common.tomorrow');
  if (dayOffset === -1) return translate('common.yesterday');
  return translate(dayOffset > 0 ? 'common.inDays' : 'common.daysAgo', { dayCount: Math.abs(dayOffset) });
}

function formatDuration(seconds: number, translate: Translate): string {
  const totalMinutes = Math.round(seconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return translate('common.duration.minutes', { minutes });
  if (minutes === 0) return translate('common.duration.hours', { hours });
  return translate('common.duration.hoursAndMinutes', { hours, minutes });
}

export function useFormatters(): Formatters {
  const locale = useLocale();
  const translate = useTranslate();
  return {
    formatDate: (calendarDate, style = 'short') => formatCalendarDate(calendarDate, locale, style),
    formatTime: (clockTime) => formatClockTime(clockTime, locale),
    formatRelativeDay: (calendarDate, today) =>
      formatDayOffset(countDaysBetween(today ?? getCalendarDate(new Date()), calendarDate), translate),
    formatDuration: (seconds) => formatDuration(seconds, translate),
  };
}
