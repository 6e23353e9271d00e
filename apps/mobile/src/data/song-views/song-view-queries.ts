import { resolveShift } from '@setlist/protocol';
import type { SongViewFields } from '@setlist/song-formats';
import { and, eq, isNull } from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import { songViews } from '../../database/local-tables.ts';
import { isInList, prepareInsert, prepareSelect } from '../../database/prepared-statements.ts';
import { songs } from '../../database/view-tables.ts';

export type BackupSongView = SongViewFields & { songId: string };

const insertSongViews = prepareInsert(songViews);
const selectRewriteSums = prepareSelect((executor) =>
  executor
    .select({ id: songs.id, rewriteSemitones: songs.rewriteSemitones })
    .from(songs)
    .where(isInList(songs.id)),
);

export async function listViewedSongIds(executor: Executor): Promise<Set<string>> {
  const rows = await executor.select({ songId: songViews.songId }).from(songViews);
  return new Set(rows.map(({ songId }) => songId));
}

/** Returns the views of the songs that are on this phone and not deleted, transposed from each song's current key. */
export async function listBackupSongViews(executor: Executor): Promise<BackupSongView[]> {
  const rows = await executor
    .select({ view: songViews, songSum: songs.rewriteSemitones })
    .from(songViews)
    .innerJoin(songs, and(eq(songs.id, songViews.songId), isNull(songs.deletedAt)));
  return rows.map(({ view: { rewriteSemitones, ...view }, songSum }) => ({
    ...view,
    transpose: resolveShift(view.transpose, rewriteSemitones, songSum),
  }));
}

/** Stores the first of `views` for each song that has no view yet. `transpose` counts from the song's current key. */
export async function addMissingSongViews(
  executor: Executor,
  views: readonly BackupSongView[],
): Promise<void> {
  const viewedSongIds = await listViewedSongIds(executor);
  const missingViews: BackupSongView[] = [];
  for (const view of views) {
    if (!viewedSongIds.has(view.songId)) missingViews.push(view);
    viewedSongIds.add(view.songId);
  }
  const songRows = await selectRewriteSums(
    executor,
    missingViews.map(({ songId }) => songId),
  );
  const sumsBySongId = new Map(songRows.map(({ id, rewriteSemitones }) => [id, rewriteSemitones]));
  await insertSongViews(
    executor,
    missingViews.map((view) => ({ ...view, rewriteSemitones: sumsBySongId.get(view.songId) ?? 0 })),
  );
}
