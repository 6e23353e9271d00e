import {
  buildDocumentId,
  EMPTY_SONG_FIELDS,
  applySongChanges,
  type Mutation,
  type RejectionCode,
  type SongFields,
} from '@setlist/protocol';
import { desc, eq, sql } from 'drizzle-orm';
import type { Executor } from '../database/database.ts';
import { rejectedSongEdits } from '../database/sync-tables.ts';
import { readServerDocuments } from './server-documents.ts';

/** Returns the fields that an update of `songId` was made on: an earlier rejected edit, or the server's song. */
async function readPreviousFields(executor: Executor, songId: string): Promise<SongFields> {
  const earlierEdit = await executor
    .select()
    .from(rejectedSongEdits)
    .where(eq(rejectedSongEdits.songId, songId))
    .orderBy(desc(sql`rowid`))
    .get();
  if (earlierEdit) return earlierEdit.fields;
  const [document] = (await readServerDocuments(executor, [buildDocumentId('song', songId)])).values();
  return document?.kind === 'song' ? document.content : EMPTY_SONG_FIELDS;
}

/** Keeps the song that the rejected `mutation` saved, if it saved one, to be offered as a new song. */
export async function keepRejectedSongEdit(
  executor: Executor,
  mutation: Mutation,
  rejection: RejectionCode,
): Promise<void> {
  if (mutation.name !== 'createSong' && mutation.name !== 'updateSong') return;
  const fields =
    mutation.name === 'createSong'
      ? mutation.fields
      : applySongChanges(await readPreviousFields(executor, mutation.songId), mutation.changes);
  await executor.insert(rejectedSongEdits).values({
    mutationId: mutation.id,
    songId: mutation.songId,
    rejection,
    editedAt: mutation.createdAt,
    fields,
  });
}
