import { listPeople, sanitizeText, type PerformerEdit, type SetlistItem } from '@setlist/protocol';

import { addDays, countDaysBetween } from '../../i18n/calendar-date.ts';
import { buildAdditionEdit, listNamedPerformers } from './lineup.ts';
import { omitSongDetail, type SetlistDetail } from './setlist-items.ts';

const DAYS_PER_WEEK = 7;

export interface SetlistContent {
  items: SetlistItem[];
  lineup: PerformerEdit[];
}

interface CopyOptions {
  /** The band of the copy. Another band does not get this band's members. */
  bandId: string | null;
  includesSongs: boolean;
  createId: () => string;
}

/** Returns the items of `source` without removed songs, and its lineup without answers or former members. */
export function copySetlistContent(
  source: SetlistDetail,
  { bandId, includesSongs, createId }: CopyOptions,
): SetlistContent {
  const people = { band: bandId === source.bandId ? source.band : null, lineup: source.lineup };
  const personIds = new Set(listPeople(people).map(({ id }) => id));
  const items = source.items
    .filter((item) => item.kind === 'heading' || (includesSongs && !item.isRemoved))
    .map((detail): SetlistItem => {
      const item = { ...omitSongDetail(detail), id: createId() };
      if (item.kind === 'heading' || !item.singerId) return item;
      // The key is now that singer's last one, so another singer replaces it by their own.
      return { ...item, singerId: personIds.has(item.singerId) ? item.singerId : null, isKeyManual: false };
    });
  return { items, lineup: listNamedPerformers(people).map(buildAdditionEdit) };
}

/** Returns the first date after `date` that has its weekday and is not before `today`. No date counts as today. */
export function getRepeatDate(date: string | null, today: string): string {
  const weekCount = Math.max(1, Math.ceil(countDaysBetween(date ?? today, today) / DAYS_PER_WEEK));
  return addDays(date ?? today, weekCount * DAYS_PER_WEEK);
}

/** Returns `formatName(name)`, with `name` shortened until the result has at most `maxLength` characters. */
export function fitName(name: string, formatName: (name: string) => string, maxLength: number): string {
  const freeLength = maxLength - formatName('').length;
  return formatName(sanitizeText(name.slice(0, freeLength)).trimEnd());
}
