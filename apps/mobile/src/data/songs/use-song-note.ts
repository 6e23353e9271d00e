import { buildChanges } from '@setlist/protocol';

import { songNotes } from '../../database/view-tables.ts';
import { useAccount } from '../account/account-context.ts';
import { useDatabaseQuery, type DatabaseQuery } from '../use-database-query.ts';
import { readSongNote } from './song-note-queries.ts';

export interface SongNoteState {
  /** Empty when the song has no note. */
  text: string;
  isLoading: boolean;
  /** `baseText` is the note when its form was opened. Rejects after a failed write, as `PromptBottomSheet` expects. */
  saveText: (text: string, baseText?: string) => Promise<void>;
}

export function buildSongNoteQuery(songId: string): DatabaseQuery<string> {
  return {
    key: ['songNote', songId],
    tables: [songNotes],
    read: (executor) => readSongNote(executor, songId),
  };
}

/** Reads and writes the user's private note on `songId`. */
export function useSongNote(songId: string): SongNoteState {
  const { sync } = useAccount();
  const { data: storedText = '', isPending } = useDatabaseQuery(buildSongNoteQuery(songId));

  async function saveText(text: string, baseText = storedText): Promise<void> {
    if (text === baseText) return;
    const changes = buildChanges({ text: baseText }, { text });
    await sync.commitMutations([{ name: 'updateSongNote', songId, changes }]);
  }

  return { text: storedText, isLoading: isPending, saveText };
}
