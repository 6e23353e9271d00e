import { buildDocumentId, reduceArtist, type Artist, type MutationOf } from '@setlist/protocol';

import {
  reduceRow,
  reduceRowWithMerge,
  rejectIfDeleted,
  requireOwnership,
  type MutationContext,
} from '../sync/mutation-context.ts';
import { addsToQuota, claimQuota } from '../sync/quotas/quotas.ts';
import { buildUploadRevision, isUploadNewer, type Upload } from '../sync/revision.ts';
import { findArtist, insertArtist, saveArtist, type ArtistRow } from './artist-queries.ts';

async function requireOwnArtist(context: MutationContext, artistId: string): Promise<ArtistRow> {
  const artist = await findArtist(context.transaction, artistId);
  return requireOwnership(context, buildDocumentId('artist', artistId), artist);
}

export async function createArtist(
  context: MutationContext,
  mutation: MutationOf<'createArtist'>,
): Promise<void> {
  const stored = await findArtist(context.transaction, mutation.artistId);
  if (stored) {
    await requireOwnership(context, buildDocumentId('artist', stored.id), stored);
    return;
  }
  await claimQuota(context, 'artistsPerUser');
  await insertArtist(context.transaction, reduceRow(context, reduceArtist, undefined, mutation));
}

export async function updateArtist(
  context: MutationContext,
  mutation: MutationOf<'updateArtist'>,
): Promise<void> {
  const stored = await requireOwnArtist(context, mutation.artistId);
  rejectIfDeleted(stored);
  await saveArtist(context.transaction, reduceRowWithMerge(context, reduceArtist, stored, mutation));
}

export async function deleteArtist(
  context: MutationContext,
  mutation: MutationOf<'deleteArtist'>,
): Promise<void> {
  const stored = await requireOwnArtist(context, mutation.artistId);
  await saveArtist(context.transaction, reduceRow(context, reduceArtist, stored, mutation));
}

export async function uploadArtist(context: MutationContext, upload: Upload<Artist>): Promise<void> {
  const stored = await findArtist(context.transaction, upload.content.id);
  if (stored) await requireOwnership(context, upload.documentId, stored);
  if (!isUploadNewer(upload, stored)) return;

  if (addsToQuota(stored, upload.content)) await claimQuota(context, 'artistsPerUser');
  const artist = { ...upload.content, ...buildUploadRevision(upload, context.now, stored) };
  if (stored) await saveArtist(context.transaction, artist);
  else await insertArtist(context.transaction, artist);
}
