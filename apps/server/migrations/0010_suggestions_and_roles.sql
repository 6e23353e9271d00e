CREATE TABLE "song_suggestions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"deleted_at" bigint,
	"band_id" uuid NOT NULL,
	"song_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"base_sheet" jsonb NOT NULL,
	"proposed_sheet" jsonb NOT NULL,
	"message" text,
	"status" text NOT NULL,
	"version" text NOT NULL,
	"updated_at" bigint NOT NULL,
	"field_times" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
DROP VIEW "public"."readable_documents";--> statement-breakpoint
ALTER TABLE "bands" ADD COLUMN "role_changes" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "bands" ADD COLUMN "song_replacements" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "song_suggestions" ADD CONSTRAINT "song_suggestions_band_id_bands_id_fk" FOREIGN KEY ("band_id") REFERENCES "public"."bands"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "song_suggestions" ADD CONSTRAINT "song_suggestions_song_id_songs_id_fk" FOREIGN KEY ("song_id") REFERENCES "public"."songs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "song_suggestions" ADD CONSTRAINT "song_suggestions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "song_suggestions_band_id_index" ON "song_suggestions" USING btree ("band_id");--> statement-breakpoint
CREATE INDEX "song_suggestions_song_id_index" ON "song_suggestions" USING btree ("song_id");--> statement-breakpoint
CREATE INDEX "song_suggestions_owner_id_index" ON "song_suggestions" USING btree ("owner_id");--> statement-breakpoint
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
  union all
  select user_id, 'songSuggestion', suggestions.id, 'songSuggestion:' || suggestions.id, suggestions.version, song_id
  from memberships
  join song_suggestions as suggestions using (band_id)
  join band_songs using (band_id, song_id)
  join songs on songs.id = song_id and songs.deleted_at is null
);--> statement-breakpoint
CALL track_table('song_suggestions', 'band_id');