import { buildChanges } from '@setlist/protocol';

import { replacedSongs, songNotes } from '../../database/view-tables.ts';
import type { DatabaseQuery } from '../database-query.ts';
import { useCommitMutations } from '../use-commit-mutations.ts';
import { useDatabaseQuery } from '../use-database-query.ts';
import { readSongNote } from './song-note-queries.ts';

export interface SongNoteState {
  /** Empty when the song has no note. */
  text: string;
  isLoading: boolean;
  /** `baseText` is the note when its form was opened. Resolves with whether it was saved. */
  saveText: (text: string, baseText?: string) => Promise<boolean>;
}

function buildSongNoteQuery(songId: string): DatabaseQuery<string> {
  return {
    key: ['songNote', songId],
    tables: [songNotes, replacedSongs],
    read: (executor) => readSongNote(executor, songId),
  };
}

/** Reads and writes the user's private note on `songId`. */
export function useSongNote(songId: string): SongNoteState {
  const commitMutations = useCommitMutations();
  const { data: storedText = '', isPending } = useDatabaseQuery(buildSongNoteQuery(songId));

  async function saveText(text: string, baseText = storedText): Promise<boolean> {
    if (text === baseText) return true;
    const changes = buildChanges({ text: baseText }, { text });
    return commitMutations({ name: 'updateSongNote', songId, changes });
  }

  return { text: storedText, isLoading: isPending, saveText };
}
