import {
  buildDocumentId,
  EMPTY_SONG_FIELDS,
  applySongChanges,
  areSheetsEqual,
  hashSheet,
  type Mutation,
  type RejectionCode,
  type SongChanges,
  type SongFields,
} from '@setlist/protocol';
import { desc, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/database.ts';
import { rejectedSongEdits } from '../../database/sync-tables.ts';
import { readServerDocuments } from '../server-documents.ts';
import { keepRejectedSuggestion } from './orphaned-suggestions.ts';

type RejectedSongEdit = typeof rejectedSongEdits.$inferSelect;

function readLatestEdit(executor: Executor, songId: string): Promise<RejectedSongEdit | undefined> {
  return executor
    .select()
    .from(rejectedSongEdits)
    .where(eq(rejectedSongEdits.songId, songId))
    .orderBy(desc(sql`rowid`))
    .get();
}

async function readServerFields(executor: Executor, songId: string): Promise<SongFields> {
  const [document] = (await readServerDocuments(executor, [buildDocumentId('song', songId)])).values();
  return document?.kind === 'song' ? document.content : EMPTY_SONG_FIELDS;
}

/** Returns whether `changes` keep the sheet of `edit` or were made on it, so that `edit` holds no other version. */
function continuesEdit({ sheet }: SongChanges, edit: RejectedSongEdit): boolean {
  return !sheet || sheet.base === hashSheet(edit.fields) || areSheetsEqual(sheet.value, edit.fields);
}

/** Keeps the song that the rejected `mutation` saved, if it saved one, to be offered as a new song. */
export async function keepRejectedSongEdit(
  executor: Executor,
  mutation: Mutation,
  rejection: RejectionCode,
): Promise<void> {
  if (mutation.name === 'createSongSuggestion') return keepRejectedSuggestion(executor, mutation, rejection);
  if (mutation.name !== 'createSong' && mutation.name !== 'updateSong') return;
  const { id: mutationId, songId, createdAt: editedAt } = mutation;
  const newEdit = { mutationId, songId, rejection, editedAt };
  if (mutation.name === 'createSong') {
    await executor.insert(rejectedSongEdits).values({ ...newEdit, fields: mutation.fields });
    return;
  }

  const earlierEdit = await readLatestEdit(executor, songId);
  const previousFields = earlierEdit?.fields ?? (await readServerFields(executor, songId));
  const fields = applySongChanges(previousFields, mutation.changes);
  if (earlierEdit && continuesEdit(mutation.changes, earlierEdit)) {
    // The first rejection is the cause: after a refused creation, each update only finds no song.
    await executor
      .update(rejectedSongEdits)
      .set({ editedAt, fields })
      .where(eq(rejectedSongEdits.mutationId, earlierEdit.mutationId));
  } else {
    await executor.insert(rejectedSongEdits).values({ ...newEdit, fields });
  }
}
