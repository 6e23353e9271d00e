import { songs } from '../../database/view-tables.ts';
import type { EditorDraft } from '../drafts/editor-draft.ts';
import { useDatabaseQuery } from '../use-database-query.ts';
import { readSong } from './song-queries.ts';

/** Returns whether the song that `draft` edits has been deleted since the form was opened. */
export function useIsSongDeleted({ songId, base }: EditorDraft): boolean {
  const { data: isDeleted = false } = useDatabaseQuery({
    key: ['isSongDeleted', songId],
    tables: [songs],
    read: async (executor) => (await readSong(executor, songId))?.deletedAt !== null,
    isPaused: base === null,
  });
  return isDeleted;
}
