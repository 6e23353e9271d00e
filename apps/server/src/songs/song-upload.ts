import { appendSheetHashes, eraseSong, isErasureObsolete, isSheetLost, type Song } from '@setlist/protocol';

import { MutationRejection, requireOwnership, type MutationContext } from '../sync/mutation-context.ts';
import { addsToQuota, claimQuota } from '../sync/quotas/quotas.ts';
import { buildUploadRevision, isUploadNewer, type Upload } from '../sync/revision.ts';
import { createSongConflict, hasSongConflict } from './conflict-mutations.ts';
import { replaceSong } from './song-mutations.ts';
import { findSong, insertSong, type SongRow } from './song-queries.ts';

/** Checks what the schema cannot: only a deleted song is erased, and only an erased song has no title. */
function validateUploadedSong(song: Song): Song {
  const isValid = song.isErased ? song.deletedAt !== null : song.title !== '';
  if (!isValid) throw new MutationRejection('invalid');
  return song.isErased ? eraseSong(song) : song;
}

function mergeSheetHistories(kept: Song, dropped: Song): string[] {
  if (kept.isErased || dropped.isErased) return kept.replacedSheetHashes;
  const otherHashes = dropped.replacedSheetHashes.filter((hash) => !kept.replacedSheetHashes.includes(hash));
  return appendSheetHashes(otherHashes, kept.replacedSheetHashes);
}

function shouldKeepUpload(upload: Upload<Song>, stored: SongRow): boolean {
  if (isErasureObsolete(stored, upload.content, upload.updatedAt)) return true;
  return isUploadNewer(upload, stored) && !isErasureObsolete(upload.content, stored, stored.updatedAt);
}

/** Keeps the newer of the uploaded and the stored song. A sheet that only the other had becomes a conflict. */
export async function uploadSong(context: MutationContext, upload: Upload<Song>): Promise<void> {
  const uploaded = validateUploadedSong(upload.content);
  const stored = await findSong(context.transaction, uploaded.id);
  const revision = buildUploadRevision(upload, context.now, stored);
  if (!stored) {
    if (addsToQuota(stored, uploaded)) await claimQuota(context, 'songsPerUser');
    await insertSong(context.transaction, { ...uploaded, ...revision });
    return;
  }

  await requireOwnership(context, upload.documentId, stored);
  const [kept, dropped] = shouldKeepUpload(upload, stored) ? [uploaded, stored] : [stored, uploaded];
  if (isSheetLost(dropped, kept) && !(await hasSongConflict(context, dropped))) {
    await createSongConflict(context, dropped);
  }

  const replacedSheetHashes = mergeSheetHistories(kept, dropped);
  const hasNewHashes = replacedSheetHashes.length > stored.replacedSheetHashes.length;
  // A device retains its copy for as long as the server's `updatedAt` is older.
  if (kept === stored && !hasNewHashes && !isUploadNewer(upload, stored)) return;
  await replaceSong(context, stored, { ...kept, replacedSheetHashes, ...revision });
}
