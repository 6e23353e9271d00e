import type { Mutation, SetlistItem, SongReplacement } from '@setlist/protocol';

import { findSetlistBandId } from '../setlists/setlist-queries.ts';
import type { WriteContext } from '../sync/user-transaction.ts';
import { findBandOfMember } from './band-queries.ts';
import { findUnsharedSongIds } from './sharing-queries.ts';
import { findSharingRejections } from './sharing.ts';

// A phone that was offline, or a replay after a restore from backup, may name a song that a corrected copy has replaced.

/** Returns the song that `songId` stands for in an edit that was made at `createdAt`. */
async function resolveSongId(
  context: WriteContext,
  band: { id: string; songReplacements: SongReplacement[] },
  songId: string,
  createdAt: number,
): Promise<string> {
  let resolvedId = songId;
  for (const replacement of band.songReplacements) {
    if (replacement.songId !== resolvedId) continue;
    // Its owner may share the replaced song again, after which every member can use it.
    const isMeant =
      createdAt > replacement.replacedAt &&
      (await findSharingRejections(context, band.id, [resolvedId])).size === 0;
    if (!isMeant) resolvedId = replacement.replacementId;
  }
  if (resolvedId === songId) return songId;
  // An edit of the replaced song must not share a copy that its owner has unshared.
  const isUnshared = (await findUnsharedSongIds(context.transaction, band.id, [resolvedId])).length > 0;
  return isUnshared ? songId : resolvedId;
}

/** Returns `mutation` with each replaced song that it adds to a band, removes, votes on or corrects changed to its replacement. */
export async function redirectMutation(context: WriteContext, mutation: Mutation): Promise<Mutation> {
  const { transaction, userId } = context;
  switch (mutation.name) {
    case 'addRepertoireEntry':
    case 'removeRepertoireEntry':
    case 'createSongSuggestion':
    case 'setVote': {
      const band = await findBandOfMember(transaction, mutation.bandId, userId);
      if (!band) return mutation;
      return { ...mutation, songId: await resolveSongId(context, band, mutation.songId, mutation.createdAt) };
    }
    case 'addSetlistItems': {
      const bandId = await findSetlistBandId(transaction, mutation.setlistId);
      const band = bandId && (await findBandOfMember(transaction, bandId, userId));
      if (!band) return mutation;
      const items: SetlistItem[] = [];
      for (const item of mutation.items) {
        if (item.kind === 'heading') items.push(item);
        else
          items.push({
            ...item,
            songId: await resolveSongId(context, band, item.songId, mutation.createdAt),
          });
      }
      return { ...mutation, items };
    }
    default:
      return mutation;
  }
}
