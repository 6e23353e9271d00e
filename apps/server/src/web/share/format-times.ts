import type { Language } from '@setlist/protocol';

import { MINUTE_MS } from '../../clock.ts';
import { LOCALES } from '../language.ts';

const DATE_OPTIONS = { weekday: 'short', day: 'numeric', month: 'short' } as const;
const TIME_OPTIONS = { hour: 'numeric', minute: '2-digit' } as const;
const MINUTES_BY_UNIT = [
  ['day', 24 * 60],
  ['hour', 60],
  ['minute', 1],
] as const;

/**
 * Formats a setlist's `date` and `startTime`, which are local to the venue and read the same in every time zone.
 *
 * @example formatEventTime({ date: '2027-01-10', startTime: '19:00' }, 'pt') // 'dom, 10 de jan, 19:00'
 */
export function formatEventTime(
  { date, startTime }: { date: string | null; startTime: string | null },
  language: Language,
): string | undefined {
  if (!date && !startTime) return undefined;
  const options = { ...(date && DATE_OPTIONS), ...(startTime && TIME_OPTIONS), timeZone: 'UTC' };
  const instant = new Date(`${date ?? '2000-01-01'}T${startTime ?? '00:00'}:00Z`);
  return instant.toLocaleString(LOCALES[language], options).replaceAll('.', '');
}

/** @example formatElapsedTime(300_000, 'en') // '5 minutes ago' */
export function formatElapsedTime(elapsedMs: number, language: Language): string {
  const locale = LOCALES[language];
  const elapsedMinutes = elapsedMs / MINUTE_MS;
  const largestUnit = MINUTES_BY_UNIT.find(([, unitMinutes]) => elapsedMinutes >= unitMinutes);
  if (!largestUnit) return new Intl.RelativeTimeFormat(locale, { numeric: 'auto' }).format(0, 'second');
  const [unit, unitMinutes] = largestUnit;
  return new Intl.RelativeTimeFormat(locale).format(-Math.floor(elapsedMinutes / unitMinutes), unit);
}
