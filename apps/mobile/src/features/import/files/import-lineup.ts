import { LIMITS, type MutationInput } from '@setlist/protocol';
import type { SetlistDraft } from '@setlist/song-formats';

import { buildAdditionEdit } from '../../../data/setlists/lineup.ts';
import type { Ids } from '../../../services/ids.ts';

/** Returns the id of a guest. `namesakeIndex` counts the earlier people of that name in one lineup. */
export type GuestIdLookup = (name: string, namesakeIndex?: number) => string;

/** A name keeps its id in every setlist of an import, so that a singer keeps their keys. */
export function createGuestIdLookup(ids: Ids): GuestIdLookup {
  const idsByKey = new Map<string, string>();
  return (name, namesakeIndex = 0) => {
    const key = `${namesakeIndex}:${name}`;
    const id = idsByKey.get(key) ?? ids.createId();
    idsByKey.set(key, id);
    return id;
  };
}

/** An imported setlist is personal, so its performers and singers become guests. */
export function buildLineupMutations(
  setlistId: string,
  { lineup = [], items }: SetlistDraft,
  getGuestId: GuestIdLookup,
): MutationInput[] {
  const singerNames = new Set(items.flatMap((item) => (item.kind === 'song' && item.singerName) || []));
  const otherSingers = [...singerNames]
    .filter((name) => !lineup.some((performer) => performer.name === name))
    .map((name) => ({ name, part: null, attendance: 'pending' as const }));
  const guests = [...lineup, ...otherSingers]
    .slice(0, LIMITS.performersPerSetlist)
    .map((performer, index) => {
      const namesakes = lineup.slice(0, index).filter(({ name }) => name === performer.name);
      return { ...performer, id: getGuestId(performer.name, namesakes.length), guestName: performer.name };
    });
  if (guests.length === 0) return [];

  const answers = guests
    .filter(({ attendance }) => attendance !== 'pending')
    .map(({ id, attendance }): MutationInput => ({
      name: 'setAttendance',
      setlistId,
      performerId: id,
      attendance,
    }));
  return [{ name: 'updateLineup', setlistId, edits: guests.map(buildAdditionEdit) }, ...answers];
}
