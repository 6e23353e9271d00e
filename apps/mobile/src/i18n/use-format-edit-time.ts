import { getCalendarDate } from './calendar-date.ts';
import { useFormatters } from './use-formatters.ts';
import { useLocale } from './use-translate.ts';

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
