const NAMES = `concat_ws(' ', new.title, new.artist_name)`;
/** The title and artist with and without apostrophes, so that both "don't" and "dont" find "Don't". */
const INDEXED_NAMES = `${NAMES} || ' ' || replace(replace(${NAMES}, '''', ''), '’', '')`;

const INITIAL_SCHEMA = [
  `create table server_documents (document_id text primary key, version text not null, document text not null)`,
  `create index server_documents_versions on server_documents (document_id, version)`,
  `create table outbox (
    sequence integer primary key, priority integer not null, mutation_id text not null unique,
    name text not null, mutation text not null)`,
  `create index outbox_order on outbox (priority, sequence)`,
  `create table outbox_documents (
    document_id text not null,
    mutation_id text not null references outbox (mutation_id) on delete cascade on update cascade,
    primary key (document_id, mutation_id)) without rowid`,
  `create index outbox_documents_by_mutation on outbox_documents (mutation_id)`,
  `create table sync_state (manifest_etag text, has_completed_first_sync integer not null)`,
  `insert into sync_state values (null, 0)`,
  `create table rejected_song_edits (
    mutation_id text primary key, song_id text not null, rejection text not null, edited_at integer not null,
    fields text not null)`,

  `create table profiles (
    id text primary key, display_name text not null, locale text not null, theme text not null,
    prefer_flats integer not null, created_at integer not null, former_band_shares text not null)`,
  `create table artists (
    id text primary key, owner_id text not null, name text not null, folded_name text not null,
    created_at integer not null)`,
  `create index artists_by_name on artists (owner_id, folded_name)`,
  `create table songs (
    search_id integer primary key, id text not null unique, owner_id text not null, title text not null,
    folded_title text not null, artist_id text, artist_name text, folded_artist_name text, original_key text,
    written_capo_fret integer not null, bpm integer, duration_seconds integer, time_signature text,
    tags text not null, reference_url text, source text not null, created_at integer not null,
    updated_at integer not null, deleted_at integer, is_erased integer not null, body text not null,
    lyrics text not null)`,
  `create index songs_by_title on songs (owner_id, deleted_at, folded_title, id)`,
  `create index songs_by_artist_name on songs (owner_id, deleted_at, folded_artist_name, folded_title)`,
  `create index songs_by_update on songs (owner_id, deleted_at, updated_at)`,
  `create index songs_by_key on songs (owner_id, deleted_at, original_key, folded_title)`,
  `create index songs_by_artist on songs (artist_id)`,
  // Without the prefix indexes, a half-typed word such as "t" merges the entries of every word that it starts.
  `create virtual table song_search using fts5(
    title, artist_name, lyrics, content = 'songs', content_rowid = 'search_id',
    tokenize = 'unicode61 remove_diacritics 2', prefix = '1 2 3')`,
  // A column filter on song_search would read the entries of the lyrics too.
  `create virtual table song_name_search using fts5(
    names, content = '', contentless_delete = 1,
    tokenize = 'unicode61 remove_diacritics 2', prefix = '1 2')`,
  `create trigger songs_after_insert after insert on songs begin
    insert into song_search (rowid, title, artist_name, lyrics)
      values (new.search_id, new.title, new.artist_name, new.lyrics);
    insert into song_name_search (rowid, names) values (new.search_id, ${INDEXED_NAMES});
  end`,
  `create trigger songs_after_delete after delete on songs begin
    insert into song_search (song_search, rowid, title, artist_name, lyrics)
      values ('delete', old.search_id, old.title, old.artist_name, old.lyrics);
    delete from song_name_search where rowid = old.search_id;
  end`,
  `create trigger songs_after_update after update on songs begin
    insert into song_search (song_search, rowid, title, artist_name, lyrics)
      values ('delete', old.search_id, old.title, old.artist_name, old.lyrics);
    delete from song_name_search where rowid = old.search_id;
    insert into song_search (rowid, title, artist_name, lyrics)
      values (new.search_id, new.title, new.artist_name, new.lyrics);
    insert into song_name_search (rowid, names) values (new.search_id, ${INDEXED_NAMES});
  end`,
  `create table song_tags (
    song_id text not null, folded_tag text not null, tag text not null,
    primary key (song_id, folded_tag) on conflict ignore) without rowid`,
  `create index song_tags_by_tag on song_tags (folded_tag, tag)`,
  `create table song_notes (song_id text primary key, text text not null)`,
  `create table song_conflicts (
    id text primary key, song_id text not null, created_at integer not null, original_key text,
    written_capo_fret integer not null, body text not null)`,
  `create table bands (
    id text primary key, name text not null, owner_id text not null, invite_code text,
    created_at integer not null, members text not null)`,
  `create table repertoire_entries (
    id text primary key, band_id text not null, song_id text not null, added_by text,
    added_at integer not null)`,
  `create index repertoire_entries_by_band on repertoire_entries (band_id)`,
  `create index repertoire_entries_by_song on repertoire_entries (song_id)`,
  `create table repertoire_votes (
    entry_id text primary key, score integer not null, own_vote integer not null) without rowid`,
  `create table setlists (
    id text primary key, owner_id text not null, band_id text, name text not null, kind text not null,
    date text, notes text, created_at integer not null, updated_at integer not null)`,
  `create table setlist_items (
    setlist_id text not null, position integer not null, song_id text, item text not null,
    primary key (setlist_id, position)) without rowid`,
  `create index setlist_items_by_song on setlist_items (song_id)`,

  `create table song_views (
    song_id text primary key, transpose integer not null, notation text not null, accidentals text,
    player_capo_fret integer, assumed_key text, font_size integer not null,
    session_font_size integer, scroll_speed integer not null)`,
  `create table song_drafts (
    song_id text primary key, title text not null, is_new_song integer not null,
    updated_at integer not null, draft text not null)`,
  `create table local_values (key text primary key, json text not null)`,
];

// Indexing is most of the cost of writing a song, and most updates leave the indexed text as it is.
const REINDEX_CHANGED_TEXT_ONLY = [
  `drop trigger songs_after_update`,
  `create trigger songs_after_update after update on songs
  when (old.title, old.artist_name, old.lyrics) is not (new.title, new.artist_name, new.lyrics) begin
    insert into song_search (song_search, rowid, title, artist_name, lyrics)
      values ('delete', old.search_id, old.title, old.artist_name, old.lyrics);
    delete from song_name_search where rowid = old.search_id;
    insert into song_search (rowid, title, artist_name, lyrics)
      values (new.search_id, new.title, new.artist_name, new.lyrics);
    insert into song_name_search (rowid, names) values (new.search_id, ${INDEXED_NAMES});
  end`,
];

const DROP_SAVED_ETAG = [`alter table sync_state drop column manifest_etag`];

const TRACK_FORMATS = [
  `create table stored_formats (name text primary key, description text not null)`,
  `create table unreadable_documents (
    document_id text primary key, version text not null, document text not null)`,
];

const KEEP_CHOSEN_KEYS_AND_REJECTED_NOTES = [
  `alter table song_views add column rewrite_semitones integer not null default 0`,
  `create table rejected_notes (
    mutation_id text primary key, document_id text not null, document_name text, rejection text not null,
    edited_at integer not null, text text not null)`,
  `create table former_names (document_id text primary key, name text not null)`,
  `create trigger server_documents_after_delete after delete on server_documents begin
    insert or replace into former_names (document_id, name)
    select old.document_id, name from (select coalesce(
      json_extract(old.document, '$.content.title'), json_extract(old.document, '$.content.name')) as name)
    where name <> '';
  end`,
];

const KEEP_ACCEPTED_MUTATIONS = [
  `alter table outbox add column replay text`,
  `create table accepted_mutations (
    sequence integer primary key, mutation_id text not null unique on conflict ignore,
    accepted_at integer not null, mutation text not null, replay text not null)`,
  `create index accepted_mutations_by_time on accepted_mutations (accepted_at)`,
  `create table verified_tokens (token_hash text not null)`,
];

const TRACK_PAGE_FILES = [
  `create table page_files (
    hash text primary key, byte_count integer not null, is_uploaded integer not null, used_at integer not null,
    unused_since integer, refusal text) without rowid`,
];

const ADD_PAGES_PREFERENCE = [`alter table song_views add column prefers_pages integer not null default 0`];

const TRACK_SEEN_SETLISTS = [
  `create table seen_setlists (setlist_id text primary key, seen_at integer not null, snapshot text not null)`,
];

/** A released view always stored a notation, so its `chords` is not a choice and becomes null. */
const MAKE_PART_OPTIONAL = [
  `alter table song_views rename column notation to released_notation`,
  `alter table song_views add column notation text`,
  `update song_views set notation = nullif(released_notation, 'chords')`,
  `alter table song_views drop column released_notation`,
  `alter table song_views add column instrument_semitones integer`,
];

/**
 * The statements of each schema version. `pragma user_version` counts those that a file has applied.
 * A released entry never changes: append a new one. View tables and synced JSON need none; see
 * view-schema.ts and sync/upgrade-stored-data.ts.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  INITIAL_SCHEMA,
  REINDEX_CHANGED_TEXT_ONLY,
  DROP_SAVED_ETAG,
  TRACK_FORMATS,
  KEEP_CHOSEN_KEYS_AND_REJECTED_NOTES,
  KEEP_ACCEPTED_MUTATIONS,
  TRACK_PAGE_FILES,
  ADD_PAGES_PREFERENCE,
  TRACK_SEEN_SETLISTS,
  MAKE_PART_OPTIONAL,
];
