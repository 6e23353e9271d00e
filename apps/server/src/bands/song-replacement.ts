import { addSongReplacement, LIMITS, type Song, type MutationOf } from '@setlist/protocol';

import { copyImages, measureImages } from '../attachments/page-queries.ts';
import { replaceSongItems } from '../setlists/setlist-items.ts';
import { findSetlist, findSetlistIdsWithSong } from '../setlists/setlist-queries.ts';
import { requireOwnSong } from '../songs/song-mutations.ts';
import { moveSuggestions } from '../suggestions/suggestion-queries.ts';
import { MutationRejection, rejectIfDeleted, type MutationContext } from '../sync/mutation-context.ts';
import { buildRevision } from '../sync/revision.ts';
import { touchBand } from './band-queries.ts';
import { copyBandEdits, isSharedAfter } from './edit-times.ts';
import { requireBandPermission, requireMembership } from './membership.ts';
import { findEntry, moveEntry } from './repertoire-queries.ts';
import {
  recordBandAccessChange,
  recordOwnShares,
  recordRemovedReferences,
  requireSharedSong,
} from './sharing.ts';

type Replacement = MutationOf<'replaceBandSong'>;

/** The user's phone may lack these images, and cannot download them once the band stops reading `song`. */
async function copyPageImages(
  { transaction, userId }: MutationContext,
  song: Song,
  replacement: Song,
): Promise<void> {
  const readableHashes = song.deletedAt === null ? song.pages.map(({ hash }) => hash) : [];
  const hashes = replacement.pages.map(({ hash }) => hash).filter((hash) => readableHashes.includes(hash));
  if ((await copyImages(transaction, song.ownerId, userId, hashes)) === 0) return;
  const { totalBytes, releasedBytes } = await measureImages(transaction, userId);
  if (totalBytes - releasedBytes > LIMITS.pageBytesPerUser) throw new MutationRejection('storageFull');
}

/** If the song's owner shared it again later, the items and suggestions from after the replacement keep it. */
async function moveItemsAndSuggestions(context: MutationContext, mutation: Replacement): Promise<void> {
  const { transaction, now } = context;
  const isSharedAgain = await isSharedAfter(transaction, mutation);
  await moveSuggestions(transaction, mutation, now, isSharedAgain ? mutation.createdAt : undefined);
  for (const setlistId of await findSetlistIdsWithSong(transaction, mutation.bandId, mutation.songId)) {
    const setlist = await findSetlist(transaction, setlistId);
    if (setlist) await replaceSongItems(context, setlist, mutation, isSharedAgain);
  }
}

/**
 * Puts the user's own song in the place of another in the band's repertoire and in all its setlists. Past setlists
 * are included, so that the history follows and the band stops reading the replaced song.
 */
export async function replaceBandSong(context: MutationContext, mutation: Replacement): Promise<void> {
  const { bandId, songId, replacementId } = mutation;
  const { transaction, userId, now } = context;
  const band = await requireMembership(context, bandId);
  if (songId === replacementId) throw new MutationRejection('invalid');
  const song = await requireSharedSong(context, mutation);
  const entry = await findEntry(transaction, mutation);
  if (entry?.addedBy !== userId) await requireBandPermission(context, bandId, 'replaceAnySong');
  const replacement = await requireOwnSong(context, replacementId);
  rejectIfDeleted(replacement);
  const laterUnsharedIds = await recordOwnShares(context, mutation, [replacementId]);
  if (laterUnsharedIds.length > 0) return;

  await copyPageImages(context, song, replacement);
  if (entry) await moveEntry(transaction, { ...entry, ...buildRevision(now, entry) }, replacementId);
  await copyBandEdits(transaction, mutation);
  await moveItemsAndSuggestions(context, mutation);
  await touchBand(transaction, bandId, now, {
    songReplacements: addSongReplacement(band.songReplacements, mutation),
  });
  await recordRemovedReferences(context, bandId, [songId]);
  await recordBandAccessChange(context, bandId);
}
