import { songs } from '../../database/view-tables.ts';
import { useDatabaseQuery } from '../account/use-database-query.ts';
import { readSong } from '../library/library-queries.ts';
import type { EditorDraft } from './editor-draft.ts';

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
