import { getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig, type SQLiteTable } from 'drizzle-orm/sqlite-core';
import * as tables from './view-tables.ts';

/** Returns the statements that replace `table` by an empty one with its current columns. */
function recreateTable(table: SQLiteTable, constraints: string, options = ''): string[] {
  const name = getTableName(table);
  const columns = getTableConfig(table).columns.map(
    (column) => `"${toSnakeCase(column.name)}" ${column.getSQLType()}${column.notNull ? ' not null' : ''}`,
  );
  return [
    `drop table if exists ${name}`,
    `create table ${name} (${columns.join(', ')}, ${constraints}) ${options}`,
  ];
}

const NAMES = `concat_ws(' ', new.title, new.artist_name)`;
const JOINED_NAMES = ["''", '’', '´', '-', '.'].reduce(
  (names, separator) => `replace(${names}, '${separator}', '')`,
  NAMES,
);
/** The title and artist with and without the signs inside words, so that both "don't" and "dont" find "Don't". */
const INDEXED_NAMES = `${NAMES} || ' ' || ${JOINED_NAMES}`;
const INDEX_NEW_SONG = `
  insert into song_search (rowid, title, artist_name, lyrics)
    values (new.search_id, new.title, new.artist_name, new.lyrics);
  insert into song_name_search (rowid, names) values (new.search_id, ${INDEXED_NAMES});`;
const UNINDEX_OLD_SONG = `
  insert into song_search (song_search, rowid, title, artist_name, lyrics)
    values ('delete', old.search_id, old.title, old.artist_name, old.lyrics);
  delete from song_name_search where rowid = old.search_id;`;

const SONG_SEARCH = [
  `drop table if exists song_search`,
  // Without the prefix indexes, a half-typed word such as "t" merges the entries of every word that it starts.
  `create virtual table song_search using fts5(
    title, artist_name, lyrics, content = 'songs', content_rowid = 'search_id',
    tokenize = 'unicode61 remove_diacritics 2', prefix = '1 2 3')`,
  `drop table if exists song_name_search`,
  // A column filter on song_search would read the entries of the lyrics too.
  `create virtual table song_name_search using fts5(
    names, content = '', contentless_delete = 1,
    tokenize = 'unicode61 remove_diacritics 2', prefix = '1 2')`,
  `create trigger songs_after_insert after insert on songs begin ${INDEX_NEW_SONG} end`,
  `create trigger songs_after_delete after delete on songs begin ${UNINDEX_OLD_SONG} end`,
  // Indexing is most of the cost of writing a song, and most updates leave the indexed text as it is.
  `create trigger songs_after_update after update on songs
  when (old.title, old.artist_name, old.lyrics) is not (new.title, new.artist_name, new.lyrics)
  begin ${UNINDEX_OLD_SONG} ${INDEX_NEW_SONG} end`,
];

/** Returns a trigger that rewrites the rows of `repertoire_order` for the song whose id is the SQL expression `songId`. */
function createOrderTrigger(name: string, event: string, songId: string): string {
  return `create trigger ${name} after ${event} begin
    delete from repertoire_order where song_id = ${songId};
    insert into repertoire_order (entry_id, band_id, song_id, is_song_removed, score, sort_title)
      select entry_id, band_id, song_id, deleted_at is not null, score, sort_title
      from repertoire_entries
      join repertoire_votes on entry_id = repertoire_entries.id
      join songs on songs.id = song_id
      where song_id = ${songId};
  end`;
}

// An entry's votes are written before it, so inserting them needs no trigger.
const REPERTOIRE_ORDER_TRIGGERS = [
  createOrderTrigger('order_added_entry', 'insert on repertoire_entries', 'new.song_id'),
  createOrderTrigger('order_removed_entry', 'delete on repertoire_entries', 'old.song_id'),
  createOrderTrigger(
    'order_changed_votes',
    'update on repertoire_votes',
    '(select song_id from repertoire_entries where id = new.entry_id)',
  ),
  createOrderTrigger('order_added_song', 'insert on songs', 'new.id'),
  createOrderTrigger('order_changed_song', 'update on songs', 'new.id'),
  createOrderTrigger('order_removed_song', 'delete on songs', 'old.id'),
];

const STATEMENTS_BY_TABLE: Record<keyof typeof tables, string[]> = {
  profiles: recreateTable(tables.profiles, 'primary key (id)'),
  artists: [
    ...recreateTable(tables.artists, 'primary key (id)'),
    `create index artists_by_name on artists (owner_id, folded_name)`,
    `create index artists_by_sort_name on artists (owner_id, sort_name, folded_name)`,
  ],
  songs: [
    ...recreateTable(tables.songs, 'primary key (search_id), unique (id)'),
    // A list holds the songs of several owners, so `owner_id` comes last, where it filters without reading a row.
    `create index songs_by_sort_title on songs (deleted_at, sort_title, owner_id, id)`,
    `create index songs_by_sort_artist on songs (deleted_at, sort_artist_name, sort_title, owner_id)`,
    `create index songs_by_update on songs (deleted_at, updated_at, owner_id)`,
    `create index songs_by_key on songs (deleted_at, original_key, sort_title, owner_id)`,
    `create index songs_by_title on songs (folded_title, deleted_at)`,
    `create index songs_by_artist_name on songs (folded_artist_name, deleted_at, sort_title, owner_id)`,
    `create index songs_by_artist on songs (artist_id)`,
    ...SONG_SEARCH,
  ],
  songTags: [
    ...recreateTable(
      tables.songTags,
      'primary key (song_id, folded_tag) on conflict ignore',
      'without rowid',
    ),
    `create index song_tags_by_tag on song_tags (folded_tag, tag)`,
  ],
  songPages: [
    ...recreateTable(tables.songPages, 'primary key (song_id, hash) on conflict ignore', 'without rowid'),
    `create index song_pages_by_hash on song_pages (hash, owner_id)`,
  ],
  songNotes: recreateTable(tables.songNotes, 'primary key (song_id)'),
  songConflicts: recreateTable(tables.songConflicts, 'primary key (id)'),
  bands: recreateTable(tables.bands, 'primary key (id)'),
  replacedSongs: recreateTable(
    tables.replacedSongs,
    'primary key (replacement_id, song_id, band_id) on conflict replace',
    'without rowid',
  ),
  songSuggestions: recreateTable(tables.songSuggestions, 'primary key (id)'),
  repertoireEntries: [
    ...recreateTable(tables.repertoireEntries, 'primary key (id)'),
    `create index repertoire_entries_by_band on repertoire_entries (band_id, added_at)`,
    `create index repertoire_entries_by_song on repertoire_entries (song_id)`,
  ],
  repertoireVotes: recreateTable(tables.repertoireVotes, 'primary key (entry_id)', 'without rowid'),
  repertoireOrder: [
    ...recreateTable(tables.repertoireOrder, 'primary key (song_id, band_id)', 'without rowid'),
    // Ties and removed songs keep their order when a sort is reversed, so each direction has an index.
    `create index repertoire_by_most_votes on repertoire_order (band_id, is_song_removed, score desc, sort_title)`,
    `create index repertoire_by_fewest_votes on repertoire_order (band_id, is_song_removed, score, sort_title)`,
    `create index repertoire_by_title on repertoire_order (band_id, is_song_removed, sort_title)`,
    `create index repertoire_by_reversed_title on repertoire_order (band_id, is_song_removed, sort_title desc)`,
    ...REPERTOIRE_ORDER_TRIGGERS,
  ],
  setlists: recreateTable(tables.setlists, 'primary key (id)'),
  setlistItems: [
    ...recreateTable(tables.setlistItems, 'primary key (setlist_id, position)', 'without rowid'),
    `create index setlist_items_by_song on setlist_items (song_id, band_id, performance_date)`,
    `create index setlist_items_by_band on setlist_items (band_id, song_id)`,
    `create index setlist_items_by_singer on setlist_items (song_id, band_id, singer_id, date)`,
  ],
};

/** Replaces every view table by an empty one. A change of these statements rebuilds the views at the next start. */
export const RECREATE_VIEW_TABLES: readonly string[] = Object.values(STATEMENTS_BY_TABLE).flat();
