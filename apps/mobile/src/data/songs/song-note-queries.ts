import { desc, eq } from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import { replacedSongs, songNotes } from '../../database/view-tables.ts';

function readReplacedSongNote(executor: Executor, songId: string): Promise<{ text: string } | undefined> {
  return executor
    .select({ text: songNotes.text })
    .from(replacedSongs)
    .innerJoin(songNotes, eq(songNotes.songId, replacedSongs.songId))
    .where(eq(replacedSongs.replacementId, songId))
    .orderBy(desc(replacedSongs.replacedAt))
    .get();
}

/**
 * Returns the user's private note on `songId`, or an empty string. A corrected copy shows the note of the song that it
 * replaced, until the user edits it.
 */
export async function readSongNote(executor: Executor, songId: string): Promise<string> {
  const row = await executor.select().from(songNotes).where(eq(songNotes.songId, songId)).get();
  return (row ?? (await readReplacedSongNote(executor, songId)))?.text ?? '';
}
