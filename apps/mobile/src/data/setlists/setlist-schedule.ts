import type { SetlistRow } from '../../database/view-tables.ts';
import { addDays, countDaysBetween, getCalendarDate } from '../../i18n/calendar-date.ts';

const HALF_YEAR_DAYS = 182;
/** An event stays current until this hour of the next day. */
const DAY_END_HOUR = 6;

export const SCHEDULE_SECTIONS = ['upcoming', 'undated', 'past'] as const;
export type ScheduleSection = (typeof SCHEDULE_SECTIONS)[number];

type Scheduled = Pick<SetlistRow, 'date' | 'startTime' | 'createdAt'>;

/** Returns the earliest date whose events have not passed at `instant`, in the device's time zone. */
export function getScheduleDate(instant: Date): string {
  return addDays(getCalendarDate(instant), instant.getHours() < DAY_END_HOUR ? -1 : 0);
}

export function hasPassed({ date }: Pick<SetlistRow, 'date'>, scheduleDate: string): boolean {
  return date !== null && date < scheduleDate;
}

function getStart({ date, startTime }: Scheduled): string {
  return date === null ? '' : `${date} ${startTime ?? ''}`;
}

function compareByDate(first: Scheduled, second: Scheduled): number {
  if (getStart(first) === getStart(second)) return first.createdAt - second.createdAt;
  return getStart(first) < getStart(second) ? -1 : 1;
}

/** Upcoming setlists, those of `scheduleDate` included, are soonest first. The other sections are latest first. */
export function groupBySchedule<Setlist extends Scheduled>(
  setlists: readonly Setlist[],
  scheduleDate: string,
): Record<ScheduleSection, Setlist[]> {
  const sorted = [...setlists].sort(compareByDate);
  return {
    upcoming: sorted.filter(({ date }) => date !== null && date >= scheduleDate),
    undated: sorted.filter(({ date }) => date === null).reverse(),
    past: sorted.filter((setlist) => hasPassed(setlist, scheduleDate)).reverse(),
  };
}

export function sortBySchedule<Setlist extends Scheduled>(
  setlists: readonly Setlist[],
  scheduleDate: string,
): Setlist[] {
  const groups = groupBySchedule(setlists, scheduleDate);
  return SCHEDULE_SECTIONS.flatMap((section) => groups[section]);
}

/** Within half a year of `today`, a month and day are enough to identify `date`. */
export function needsYear(date: string, today: string): boolean {
  return Math.abs(countDaysBetween(today, date)) > HALF_YEAR_DAYS;
}
