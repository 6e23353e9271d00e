DROP VIEW "public"."readable_documents";--> statement-breakpoint
CREATE VIEW "public"."readable_documents" AS (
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
);