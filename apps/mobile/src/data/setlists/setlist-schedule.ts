import type { SetlistRow } from '../../database/view-tables.ts';
import { countDaysBetween } from '../../i18n/calendar-date.ts';

const HALF_YEAR_DAYS = 182;

export const SCHEDULE_SECTIONS = ['upcoming', 'undated', 'past'] as const;
export type ScheduleSection = (typeof SCHEDULE_SECTIONS)[number];

type Scheduled = Pick<SetlistRow, 'date' | 'createdAt'>;

function compareByDate(first: Scheduled, second: Scheduled): number {
  if (first.date === second.date) return first.createdAt - second.createdAt;
  return (first.date ?? '') < (second.date ?? '') ? -1 : 1;
}

/** Upcoming setlists, those of `today` included, are soonest first. The other sections are latest first. */
export function groupBySchedule<Setlist extends Scheduled>(
  setlists: readonly Setlist[],
  today: string,
): Record<ScheduleSection, Setlist[]> {
  const sorted = [...setlists].sort(compareByDate);
  return {
    upcoming: sorted.filter(({ date }) => date !== null && date >= today),
    undated: sorted.filter(({ date }) => date === null).reverse(),
    past: sorted.filter(({ date }) => date !== null && date < today).reverse(),
  };
}

export function sortBySchedule<Setlist extends Scheduled>(
  setlists: readonly Setlist[],
  today: string,
): Setlist[] {
  const groups = groupBySchedule(setlists, today);
  return SCHEDULE_SECTIONS.flatMap((section) => groups[section]);
}

/** Within half a year of `today`, a month and day are enough to identify `date`. */
export function needsYear(date: string, today: string): boolean {
  return Math.abs(countDaysBetween(today, date)) > HALF_YEAR_DAYS;
}
