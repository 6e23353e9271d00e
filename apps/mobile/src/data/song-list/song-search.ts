import { listJoinedSpellings } from '@setlist/chords';
import { sanitizeText } from '@setlist/protocol';
import { sql, type SQL } from 'drizzle-orm';

import { songs } from '../../database/view-tables.ts';

const WORD_PATTERN = new RegExp(String.raw`[\p{L}\p{N}][\p{L}\p{N}\p{M}]*`, 'gu');

/** FTS5 queries for one search text. The last word is always a prefix, because it may be half typed. */
export interface MatchQueries {
  /** Every word as a prefix, in any order. */
  prefixes: string;
  /** The words next to each other, in the typed order. */
  phrase: string;
  /** Every word, in any order. */
  words: string;
}

/**
 * Returns the queries for `searchText`, or undefined when it has no letter or digit. Only quoted words reach
 * FTS5, so nothing that the user types is read as query syntax.
 *
 * @example buildMatchQueries('rain OR "ro')?.words // '"rain" "OR" "ro"*'
 */
export function buildMatchQueries(searchText: string): MatchQueries | undefined {
  const text = sanitizeText(searchText).normalize('NFC');
  const spellings = [text, ...listJoinedSpellings(text)]
    .map((spelling) => spelling.match(WORD_PATTERN))
    .filter((words) => words !== null);
  if (spellings.length === 0) return undefined;
  // In FTS5, the implicit AND between words binds more tightly than OR.
  const buildQuery = (formatWords: (words: string[]) => string): string =>
    spellings.map(formatWords).join(' OR ');
  return {
    prefixes: buildQuery((words) => words.map((word) => `"${word}"*`).join(' ')),
    phrase: buildQuery((words) => `"${words.join(' ')}"*`),
    words: buildQuery((words) => `${words.map((word) => `"${word}"`).join(' ')}*`),
  };
}

/** Returns a condition on `songs`: its title and artist match the FTS5 `query`. */
export function matchesNames(query: string): SQL {
  return sql`${songs.searchId} in (select rowid from song_name_search(${query}))`;
}

/** Returns a condition on `songs`: its title, artist or lyrics match. Undefined when there are no words. */
export function matchesSearchText(searchText: string): SQL | undefined {
  const queries = buildMatchQueries(searchText);
  if (!queries) return undefined;
  return sql`(${matchesNames(queries.prefixes)} or ${songs.searchId} in (select rowid from song_search(${queries.words})))`;
}
