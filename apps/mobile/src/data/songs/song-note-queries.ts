import { desc, eq } from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import { isInList, prepareSelect } from '../../database/prepared-statements.ts';
import { replacedSongs, songNotes } from '../../database/view-tables.ts';

const selectNotes = prepareSelect((executor) =>
  executor.select({ text: songNotes.text }).from(songNotes).where(isInList(songNotes.songId)),
);
const selectReplacedSongNotes = prepareSelect((executor) =>
  executor
    .select({ text: songNotes.text })
    .from(replacedSongs)
    .innerJoin(songNotes, eq(songNotes.songId, replacedSongs.songId))
    .where(isInList(replacedSongs.replacementId))
    .orderBy(desc(replacedSongs.replacedAt)),
);

/**
 * Returns the user's private note on `songId`, or an empty string. A corrected copy shows the note of the song that it
 * replaced, until the user edits it.
 */
export async function readSongNote(executor: Executor, songId: string): Promise<string> {
  const [[note], [replacedSongNote]] = await Promise.all([
    selectNotes(executor, [songId]),
    selectReplacedSongNotes(executor, [songId]),
  ]);
  return (note ?? replacedSongNote)?.text ?? '';
}
