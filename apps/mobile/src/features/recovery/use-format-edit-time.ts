import { getCalendarDate } from '../../i18n/calendar-date.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useLocale } from '../../i18n/use-translate.ts';

/** Returns a function that formats a timestamp as "Yesterday, 9:41 PM" in the phone's time zone. */
export function useFormatEditTime(): (timestamp: number) => string {
  const locale = useLocale();
  const { formatRelativeDay } = useFormatters();
  return (timestamp) => {
    const date = new Date(timestamp);
    const time = date.toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' });
    return `${formatRelativeDay(getCalendarDate(date))}, ${time}`;
  };
}
