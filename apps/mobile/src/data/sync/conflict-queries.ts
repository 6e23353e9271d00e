import type { Sheet } from '@setlist/protocol';
import { and, eq, isNull } from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import { songConflicts, songs, type SongRow } from '../../database/view-tables.ts';
import type { DatabaseQuery } from '../database-query.ts';

export interface ConflictSummary {
  id: string;
  songId: string;
  title: string;
}

export interface Conflict {
  id: string;
  song: SongRow;
  /** The sheet that lost to the song's current one. */
  otherSheet: Sheet;
}

/** The conflict of a deleted song is hidden, and is offered again if the song is restored. */
const IS_SONG_OF_CONFLICT = and(eq(songs.id, songConflicts.songId), isNull(songs.deletedAt));

/** Returns the open conflicts, oldest first. */
export async function listConflicts(executor: Executor): Promise<ConflictSummary[]> {
  return executor
    .select({ id: songConflicts.id, songId: songs.id, title: songs.title })
    .from(songConflicts)
    .innerJoin(songs, IS_SONG_OF_CONFLICT)
    .orderBy(songConflicts.createdAt);
}

export async function readConflict(executor: Executor, conflictId: string): Promise<Conflict | null> {
  const { id, body, originalKey, writtenCapoFret } = songConflicts;
  const conflict = await executor
    .select({ id, song: songs, otherSheet: { body, originalKey, writtenCapoFret } })
    .from(songConflicts)
    .innerJoin(songs, IS_SONG_OF_CONFLICT)
    .where(eq(id, conflictId))
    .get();
  return conflict ?? null;
}

export const CONFLICTS_QUERY: DatabaseQuery<ConflictSummary[]> = {
  key: ['conflicts'],
  tables: [songConflicts, songs],
  read: listConflicts,
};

export function buildConflictQuery(conflictId: string): DatabaseQuery<Conflict | null> {
  return {
    key: ['conflict', conflictId],
    tables: [songConflicts, songs],
    read: (executor) => readConflict(executor, conflictId),
  };
}
