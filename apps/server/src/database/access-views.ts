import { sql } from 'drizzle-orm';
import { pgView, text, uuid } from 'drizzle-orm/pg-core';

// The only definition of read access. The manifest, the document query and the live channel all use it.
// A view repeats a row for each reference that grants it, so callers select distinct rows.

/** The songs that each band can read. */
export const bandSongs = pgView('band_songs', {
  bandId: uuid('band_id').notNull(),
  songId: uuid('song_id').notNull(),
}).as(sql`
  select band_id, song_id from repertoire_entries
  union all
  select band_id, song_id from band_setlist_songs
`);

/** The songs that each user can read through a band. */
export const memberSongs = pgView('member_songs', {
  userId: uuid('user_id').notNull(),
  songId: uuid('song_id').notNull(),
}).as(sql`
  select user_id, song_id from memberships join band_songs using (band_id)
`);

/**
 * The documents that each user can read. `kind` is the prefix of `document_id`, and lets the planner skip the
 * other branches. `lookup_id` is its last UUID, and is indexed.
 * `shared_song_id` is the song whose sharing with a band grants the access, if that is the reason.
 * Every table that the view reads must be tracked in `table_summaries`.
 */
export const readableDocuments = pgView('readable_documents', {
  userId: uuid('user_id').notNull(),
  kind: text('kind').notNull(),
  lookupId: uuid('lookup_id').notNull(),
  documentId: text('document_id').notNull(),
  version: text('version').notNull(),
  sharedSongId: uuid('shared_song_id'),
}).as(sql`
  select id as user_id, 'profile' as kind, id as lookup_id, 'profile:' || id as document_id, version,
    null::uuid as shared_song_id
  from users
  union all
  select owner_id, 'artist', id, 'artist:' || id, version, null::uuid from artists
  union all
  select owner_id, 'song', id, 'song:' || id, version, null::uuid from songs
  union all
  select owner_id, 'songNote', song_id, 'songNote:' || song_id, version, null::uuid from song_notes
  union all
  select owner_id, 'songConflict', id, 'songConflict:' || id, version, null::uuid from song_conflicts
  union all
  select owner_id, 'setlist', id, 'setlist:' || id, version, null::uuid from setlists where band_id is null
  union all
  select user_id, 'band', id, 'band:' || id, version, null::uuid from memberships join bands on bands.id = band_id
  union all
  select user_id, 'setlist', id, 'setlist:' || id, version, null::uuid from memberships join setlists using (band_id)
  union all
  select user_id, 'repertoireEntry', song_id, 'repertoireEntry:' || band_id || ':' || song_id, version, null::uuid
  from memberships join repertoire_entries using (band_id)
  union all
  select user_id, 'song', id, 'song:' || id, version, song_id from member_songs join songs on songs.id = song_id
  union all
  select user_id, 'artist', artists.id, 'artist:' || artists.id, artists.version, song_id
  from member_songs
  join songs on songs.id = song_id and songs.deleted_at is null
  join artists on artists.id = songs.artist_id and artists.owner_id = songs.owner_id
  union all
  select user_id, 'songSuggestion', suggestions.id, 'songSuggestion:' || suggestions.id, suggestions.version, song_id
  from memberships
  join song_suggestions as suggestions using (band_id)
  join band_songs using (band_id, song_id)
  join songs on songs.id = song_id and songs.deleted_at is null
`);
