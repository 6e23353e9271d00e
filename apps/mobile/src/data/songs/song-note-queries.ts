import { eq } from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import { songNotes } from '../../database/view-tables.ts';

/** Returns the user's private note on `songId`, or an empty string. */
export async function readSongNote(executor: Executor, songId: string): Promise<string> {
  const row = await executor.select().from(songNotes).where(eq(songNotes.songId, songId)).get();
  return row?.text ?? '';
}
