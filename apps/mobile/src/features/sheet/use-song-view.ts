import { eq, getTableColumns } from 'drizzle-orm';
import type { Executor } from '../../database/database.ts';
import { songViews } from '../../database/local-tables.ts';
import { useStoredValue } from '../account/use-stored-value.ts';

export type SongView = Omit<typeof songViews.$inferSelect, 'songId'>;

export const FONT_SIZE_RANGE = { min: 12, max: 40, step: 2 };

export const DEFAULT_SONG_VIEW: SongView = {
  transpose: 0,
  notation: 'chords',
  accidentals: null,
  playerCapoFret: null,
  assumedKey: null,
  fontSize: 18,
  sessionFontSize: null,
  scrollSpeed: 4,
};

async function readSongView(executor: Executor, songId: string): Promise<SongView> {
  const { songId: songIdColumn, ...columns } = getTableColumns(songViews);
  return (
    (await executor.select(columns).from(songViews).where(eq(songIdColumn, songId)).get()) ??
    DEFAULT_SONG_VIEW
  );
}

async function writeSongView(executor: Executor, songId: string, view: SongView): Promise<void> {
  await executor
    .insert(songViews)
    .values({ songId, ...view })
    .onConflictDoUpdate({ target: songViews.songId, set: view });
}

/** Returns how this player reads `songId` (undefined until it has been read), and a function that changes it. */
export function useSongView(songId: string): ReturnType<typeof useStoredValue<SongView>> {
  return useStoredValue(
    { key: ['songView', songId], tables: [songViews], read: (executor) => readSongView(executor, songId) },
    (executor, view) => writeSongView(executor, songId, view),
  );
}
