import { foldText } from '@setlist/protocol';
import { and, eq, isNull } from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import { setlistItems, setlists, songs } from '../../database/view-tables.ts';
import type { DatabaseQuery } from '../database-query.ts';
import { buildMatchQueries, matchesNames } from '../song-list/song-search.ts';

/** The matching setlists by id. The value is the title of the matching song, or null if the name or venue matches. */
export type SetlistMatches = Map<string, string | null>;

/** Returns null when `searchText` is blank. */
export async function searchSetlists(executor: Executor, searchText: string): Promise<SetlistMatches | null> {
  const foldedText = foldText(searchText);
  if (foldedText === '') return null;

  const queries = buildMatchQueries(searchText);
  const songMatches = queries
    ? await executor
        .select({ setlistId: setlistItems.setlistId, title: songs.title })
        .from(songs)
        .innerJoin(setlistItems, eq(setlistItems.songId, songs.id))
        .where(and(matchesNames(queries.prefixes), isNull(songs.deletedAt)))
        .groupBy(setlistItems.setlistId)
    : [];
  const matches: SetlistMatches = new Map(songMatches.map(({ setlistId, title }) => [setlistId, title]));

  const words = foldedText.split(' ');
  const rows = await executor
    .select({ id: setlists.id, name: setlists.name, venue: setlists.venue })
    .from(setlists);
  for (const { id, name, venue } of rows) {
    const foldedNames = foldText(`${name} ${venue ?? ''}`);
    if (words.every((word) => foldedNames.includes(word))) matches.set(id, null);
  }
  return matches;
}

export function buildSetlistSearchQuery(searchText: string): DatabaseQuery<SetlistMatches | null> {
  return {
    key: ['setlistSearch', searchText],
    tables: [setlists, setlistItems, songs],
    read: (executor) => searchSetlists(executor, searchText),
    keepsPreviousData: true,
    isDiscardedWhenUnused: true,
  };
}
