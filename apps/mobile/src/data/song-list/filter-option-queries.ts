import { and, count, isNotNull, sql } from 'drizzle-orm';

import { songs, songTags } from '../../database/view-tables.ts';
import type { DatabaseQuery } from '../database-query.ts';
import { isInLibrary } from './song-list-queries.ts';

/** A key or a tag, and how many of the user's songs have it. */
export interface FilterOption {
  value: string;
  songCount: number;
}

export const USED_KEYS_QUERY: DatabaseQuery<FilterOption[]> = {
  key: ['usedKeys'],
  tables: [songs],
  read: (executor, userId) =>
    executor
      .select({ value: sql<string>`${songs.originalKey}`, songCount: count() })
      .from(songs)
      .where(and(isInLibrary(userId), isNotNull(songs.originalKey)))
      .groupBy(songs.originalKey),
};

/** Tags that differ only in case or accents count as one. */
export const USED_TAGS_QUERY: DatabaseQuery<FilterOption[]> = {
  key: ['usedTags'],
  tables: [songTags],
  read: (executor) =>
    executor
      .select({ value: sql<string>`min(${songTags.tag})`, songCount: count() })
      .from(songTags)
      .groupBy(songTags.foldedTag)
      .orderBy(songTags.foldedTag),
};
