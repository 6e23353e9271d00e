import { canShareLinkShowSheets, type BandMember } from '@setlist/protocol';
import { groupBy } from 'es-toolkit/array/groupBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { listSongItems, type SetlistDetail } from '../setlists/setlist-items.ts';

/** The songs of one owner whose sheets a share link does not show. */
export interface HiddenSongs {
  ownerId: string;
  /** Undefined when the owner cannot consent: they left the band, or the setlist is personal. */
  member: BandMember | undefined;
  titles: string[];
}

/** Returns the songs whose sheets a link of the user `createdBy` does not show, by owner, in the setlist's order. */
export function listHiddenSongs(
  { band, items }: Pick<SetlistDetail, 'band' | 'items'>,
  createdBy: string,
): HiddenSongs[] {
  const members = band?.members ?? [];
  const songs = listSongItems(items)
    .flatMap(({ song }) => song ?? [])
    .filter(({ ownerId }) => !canShareLinkShowSheets({ createdBy }, members, ownerId));
  const songsByOwnerId = groupBy(
    uniqBy(songs, ({ id }) => id),
    ({ ownerId }) => ownerId,
  );
  return Object.entries(songsByOwnerId).map(([ownerId, ownerSongs]) => ({
    ownerId,
    member: members.find(({ userId }) => userId === ownerId),
    titles: ownerSongs.map(({ title }) => title),
  }));
}
