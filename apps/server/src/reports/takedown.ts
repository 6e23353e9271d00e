import { randomUUID } from 'node:crypto';

import { PROTOCOL_VERSION, type MutationOf } from '@setlist/protocol';
import { eq } from 'drizzle-orm';

import { findUser } from '../account/account-queries.ts';
import { deleteAccount } from '../account/delete-account.ts';
import { bandSongs } from '../database/access-views.ts';
import { findSetlist } from '../setlists/setlist-queries.ts';
import { revokeShareLink } from '../setlists/share-links.ts';
import { findSong } from '../songs/song-queries.ts';
import { applyMutationBatch, type BatchServices } from '../sync/mutation-batch.ts';

// Each takedown acts as the content's owner would, so that locks, versions and notifications are the usual ones.

async function unshareSongEverywhere(services: BatchServices, songId: string): Promise<string> {
  const { database, clock } = services;
  const song = await findSong(database, songId);
  if (!song) throw new Error(`No song has the id ${songId}`);

  const bands = await database
    .selectDistinct({ bandId: bandSongs.bandId })
    .from(bandSongs)
    .where(eq(bandSongs.songId, songId));
  const now = clock.getTime();
  const mutations: MutationOf<'unshareSong'>[] = bands.map(({ bandId }) => ({
    id: randomUUID(),
    createdAt: now,
    name: 'unshareSong',
    bandId,
    songId,
    setlistIds: [],
  }));
  const results = await applyMutationBatch(
    services,
    song.ownerId,
    { sentAt: now, mutations },
    PROTOCOL_VERSION,
  );
  const removalCount = results.filter(({ rejection }) => rejection === null).length;
  return `Removed the song from ${removalCount} of ${bands.length} bands.`;
}

async function endShareLink(services: BatchServices, setlistId: string): Promise<string> {
  const shareLink = (await findSetlist(services.database, setlistId))?.shareLink;
  if (!shareLink) throw new Error(`No setlist with a share link has the id ${setlistId}`);
  await revokeShareLink(services, shareLink.createdBy, { setlistId, token: shareLink.token });
  return 'Revoked the share link.';
}

async function deleteUserAccount(services: BatchServices, userId: string): Promise<string> {
  if (!(await findUser(services.database, userId))) throw new Error(`No user has the id ${userId}`);
  await deleteAccount(services, userId);
  return `Deleted the account. After a restore from an earlier backup, pass ${userId} to restore:finish.`;
}

/** Each takes the id that a report names, and returns what it did. */
export const TAKEDOWNS = { song: unshareSongEverywhere, link: endShareLink, user: deleteUserAccount };
