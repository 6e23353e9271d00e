import { canShareLinkShowSheets, getLiveShareLink, shareTokenSchema } from '@setlist/protocol';

import { findMemberships } from '../bands/membership-queries.ts';
import type { Executor } from '../database/database.ts';
import { getSongIds } from './setlist-items.ts';
import type { SetlistRow } from './setlist-queries.ts';
import { findSetlistByShareToken, findSongOwners } from './share-link-queries.ts';

/** What the holder of a share link may read. */
export interface ShareLinkAccess {
  setlist: SetlistRow;
  /** The songs whose title and key may be shown. It omits deleted songs, and other users' in a personal setlist. */
  listedSongIds: Set<string>;
  /** Those of `listedSongIds` whose sheet and pages may be shown too. */
  sheetSongIds: Set<string>;
}

/** Returns undefined unless `token`, which may be any text, belongs to a link that is live at `now`. */
export async function resolveShareLink(
  executor: Executor,
  token: string,
  now: number,
): Promise<ShareLinkAccess | undefined> {
  if (!shareTokenSchema.safeParse(token).success) return undefined;
  const setlist = await findSetlistByShareToken(executor, token);
  const shareLink = setlist && getLiveShareLink(setlist, now);
  if (!shareLink) return undefined;

  const members = setlist.bandId === null ? [] : await findMemberships(executor, setlist.bandId);
  const songs = await findSongOwners(executor, [...getSongIds(setlist.items)]);
  const sheetSongs = songs.filter(({ ownerId }) => canShareLinkShowSheets(shareLink, members, ownerId));
  // An item of a personal setlist grants no access, so its song may be one that the owner can no longer read.
  const listedSongs = setlist.bandId === null ? sheetSongs : songs;
  return {
    setlist,
    listedSongIds: new Set(listedSongs.map(({ id }) => id)),
    sheetSongIds: new Set(sheetSongs.map(({ id }) => id)),
  };
}
