import { parseKey } from '@setlist/chords';
import { sortByText } from '@setlist/protocol';
import { and, count, eq, isNotNull, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array/groupBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { songs, songTags } from '../../database/view-tables.ts';
import type { DatabaseQuery } from '../database-query.ts';
import {
  buildSongFilter,
  KEY_SPELLING_SEPARATOR,
  SONG_FILTER_TABLES,
  type SongFilter,
  type SongScope,
} from './song-filter.ts';

/** A key, a tag or an initial, and how many songs have it. */
export interface FilterOption {
  value: string;
  songCount: number;
}

function getKeyClass({ value }: FilterOption): string {
  const key = parseKey(value);
  return key ? `${key.tonic} ${key.mode}` : value;
}

function mergeEnharmonicKeys(options: FilterOption[]): FilterOption[] {
  return Object.values(groupBy(options, getKeyClass)).map((spellings) => ({
    value: spellings.map(({ value }) => value).join(KEY_SPELLING_SEPARATOR),
    songCount: sumBy(spellings, ({ songCount }) => songCount),
  }));
}

/** Enharmonic keys count as one, such as `F#/Gb`. */
export function buildUsedKeysQuery(scope: SongScope): DatabaseQuery<FilterOption[]> {
  return {
    key: ['usedKeys', scope],
    tables: SONG_FILTER_TABLES,
    read: async (executor, userId) =>
      mergeEnharmonicKeys(
        await executor
          .select({ value: sql<string>`${songs.originalKey}`, songCount: count() })
          .from(songs)
          .where(and(buildSongFilter(userId, scope), isNotNull(songs.originalKey)))
          .groupBy(songs.originalKey),
      ),
  };
}

/** Tags that differ only in case or accents count as one. */
export function buildUsedTagsQuery(scope: SongScope): DatabaseQuery<FilterOption[]> {
  return {
    key: ['usedTags', scope],
    tables: SONG_FILTER_TABLES,
    read: async (executor, userId) => {
      const options = await executor
        .select({ value: sql<string>`min(${songTags.tag})`, songCount: count() })
        .from(songTags)
        .innerJoin(songs, eq(songs.id, songTags.songId))
        .where(buildSongFilter(userId, scope))
        .groupBy(songTags.foldedTag);
      return sortByText(options, ({ value }) => value);
    },
  };
}

/** The first character of each sort key, in the order of the titles. Every number starts with `0`. */
export function buildInitialsQuery(filter: SongFilter): DatabaseQuery<FilterOption[]> {
  const initial = sql<string>`substr(${songs.sortTitle}, 1, 1)`;
  return {
    key: ['titleInitials', filter],
    tables: SONG_FILTER_TABLES,
    read: (executor, userId) =>
      executor
        .select({ value: initial, songCount: count() })
        .from(songs)
        .where(buildSongFilter(userId, filter))
        .groupBy(initial)
        .orderBy(initial),
  };
}
