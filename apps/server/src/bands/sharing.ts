import { buildDocumentId, type RejectionCode } from '@setlist/protocol';

import { findOwnSongIds, findSong, type SongRow } from '../songs/song-queries.ts';
import { findReadableIds } from '../sync/access-queries.ts';
import { MutationRejection } from '../sync/mutation-context.ts';
import type { WriteContext } from '../sync/user-transaction.ts';
import { recordBandEdits } from './edit-times.ts';
import { findMemberIds } from './membership-queries.ts';
import { findFormerMembersOwningSongs, findUnsharedSongIds } from './sharing-queries.ts';

/** Bounds the notifications of one transaction. Past it, the members compare the manifest. */
const MAX_NAMED_SONG_COUNT = 100;

/** Sends `manifestChanged`, after the commit, to those who are members of the band at this point. */
export async function recordBandAccessChange(context: WriteContext, bandId: string): Promise<void> {
  for (const memberId of await findMemberIds(context.transaction, bandId)) {
    context.changeSet.accessChangedUserIds.add(memberId);
  }
}

/** Names the documents of `songIds` to the band's members after the commit, so that none downloads the manifest. */
async function recordSharedSongs(context: WriteContext, bandId: string, songIds: string[]): Promise<void> {
  const { sharedSongIds } = context.changeSet;
  if (sharedSongIds.size + songIds.length > MAX_NAMED_SONG_COUNT)
    return recordBandAccessChange(context, bandId);
  for (const songId of songIds) sharedSongIds.add(songId);
}

/** Returns the song, or rejects the mutation unless the band can read it. */
export async function requireSharedSong(
  { transaction }: WriteContext,
  { bandId, songId }: { bandId: string; songId: string },
): Promise<SongRow> {
  const isShared = (await findUnsharedSongIds(transaction, bandId, [songId])).length === 0;
  const song = isShared && (await findSong(transaction, songId));
  if (!song) throw new MutationRejection('noAccess');
  return song;
}

/** Returns, by song id, why the user may not share those of `songIds` that belong to other users. */
async function findOwnershipRejections(
  { transaction, userId }: WriteContext,
  songIds: string[],
): Promise<Map<string, RejectionCode>> {
  const ownIds = await findOwnSongIds(transaction, userId, songIds);
  const otherIds = songIds.filter((songId) => !ownIds.includes(songId));
  if (otherIds.length === 0) return new Map();

  const documentIds = otherIds.map((songId) => buildDocumentId('song', songId));
  const readableIds = await findReadableIds(transaction, userId, documentIds);
  return new Map(
    otherIds.map((songId) => [
      songId,
      readableIds.includes(buildDocumentId('song', songId)) ? 'forbidden' : 'noAccess',
    ]),
  );
}

/** Returns the rejection that `authorizeSharing` would give each of `songIds` that it refuses, by song id. */
export async function findSharingRejections(
  context: WriteContext,
  bandId: string,
  songIds: string[],
): Promise<Map<string, RejectionCode>> {
  const unsharedIds = await findUnsharedSongIds(context.transaction, bandId, songIds);
  return unsharedIds.length === 0 ? new Map() : findOwnershipRejections(context, unsharedIds);
}

/**
 * Call before the band gets a reference to `songIds`. Rejects the mutation unless each song is the user's
 * own or is already shared with this band.
 */
export async function authorizeSharing(
  context: WriteContext,
  bandId: string,
  songIds: string[],
): Promise<void> {
  const unsharedIds = await findUnsharedSongIds(context.transaction, bandId, songIds);
  if (unsharedIds.length === 0) return;

  const [rejection] = (await findOwnershipRejections(context, unsharedIds)).values();
  if (rejection) throw new MutationRejection(rejection);
  await recordSharedSongs(context, bandId, unsharedIds);
}

/** Records that the user shared those of `songIds` that they own. Returns the ones that they unshared later. */
export async function recordOwnShares(
  context: WriteContext,
  { bandId, createdAt }: { bandId: string; createdAt: number },
  songIds: string[],
): Promise<string[]> {
  const ownIds = await findOwnSongIds(context.transaction, context.userId, songIds);
  return recordBandEdits(context, { kind: 'share', bandId, createdAt }, ownIds);
}

/** Call after the band lost a reference to `songIds`. Removing a song's last reference ends the access. */
export async function recordRemovedReferences(
  context: WriteContext,
  bandId: string,
  songIds: string[],
): Promise<void> {
  const unsharedIds = await findUnsharedSongIds(context.transaction, bandId, songIds);
  if (unsharedIds.length === 0) return;

  await recordBandAccessChange(context, bandId);
  for (const ownerId of await findFormerMembersOwningSongs(context.transaction, bandId, unsharedIds)) {
    context.changeSet.staleProfileIds.add(ownerId);
  }
}
