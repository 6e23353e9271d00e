CREATE TABLE "account_generations" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"generation" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "artists" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"deleted_at" bigint,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"version" text NOT NULL,
	"updated_at" bigint NOT NULL,
	"field_times" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "auth_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "band_setlist_songs" (
	"setlist_id" uuid NOT NULL,
	"band_id" uuid NOT NULL,
	"song_id" uuid NOT NULL,
	CONSTRAINT "band_setlist_songs_setlist_id_song_id_pk" PRIMARY KEY("setlist_id","song_id")
);
--> statement-breakpoint
CREATE TABLE "bands" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"invite_code" text NOT NULL,
	"version" text NOT NULL,
	"updated_at" bigint NOT NULL,
	"field_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	CONSTRAINT "bands_invite_code_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "former_memberships" (
	"band_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"band_name" text NOT NULL,
	CONSTRAINT "former_memberships_band_id_user_id_pk" PRIMARY KEY("band_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "led_sessions" (
	"band_id" uuid NOT NULL,
	"target_id" uuid NOT NULL,
	"lease_id" uuid NOT NULL,
	"leader_id" uuid NOT NULL,
	"connection_id" uuid NOT NULL,
	"position" jsonb NOT NULL,
	"line_position" double precision,
	"followers" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"expires_at" bigint NOT NULL,
	CONSTRAINT "led_sessions_band_id_target_id_pk" PRIMARY KEY("band_id","target_id")
);
--> statement-breakpoint
CREATE TABLE "lyrics" (
	"artist_key" text NOT NULL,
	"title_key" text NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "lyrics_artist_key_title_key_pk" PRIMARY KEY("artist_key","title_key")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"band_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"joined_at" bigint NOT NULL,
	CONSTRAINT "memberships_band_id_user_id_pk" PRIMARY KEY("band_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "mutation_results" (
	"user_id" uuid NOT NULL,
	"mutation_id" uuid NOT NULL,
	"rejection" text,
	"document_ids" jsonb NOT NULL,
	"received_at" bigint NOT NULL,
	CONSTRAINT "mutation_results_user_id_mutation_id_pk" PRIMARY KEY("user_id","mutation_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "repertoire_entries" (
	"band_id" uuid NOT NULL,
	"song_id" uuid NOT NULL,
	"added_by" uuid,
	"added_at" bigint NOT NULL,
	"version" text NOT NULL,
	"updated_at" bigint NOT NULL,
	CONSTRAINT "repertoire_entries_band_id_song_id_pk" PRIMARY KEY("band_id","song_id")
);
--> statement-breakpoint
CREATE TABLE "setlists" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"deleted_at" bigint,
	"owner_id" uuid NOT NULL,
	"band_id" uuid,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"date" date,
	"notes" text,
	"version" text NOT NULL,
	"updated_at" bigint NOT NULL,
	"field_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"items" jsonb NOT NULL,
	"field_times_by_item_id" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "song_conflicts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"deleted_at" bigint,
	"owner_id" uuid NOT NULL,
	"song_id" uuid NOT NULL,
	"version" text NOT NULL,
	"updated_at" bigint NOT NULL,
	"body" text NOT NULL,
	"original_key" text,
	"written_capo_fret" smallint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "song_notes" (
	"owner_id" uuid NOT NULL,
	"song_id" uuid NOT NULL,
	"text" text NOT NULL,
	"version" text NOT NULL,
	"updated_at" bigint NOT NULL,
	"field_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	CONSTRAINT "song_notes_owner_id_song_id_pk" PRIMARY KEY("owner_id","song_id")
);
--> statement-breakpoint
CREATE TABLE "songs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"deleted_at" bigint,
	"owner_id" uuid NOT NULL,
	"title" text NOT NULL,
	"artist_id" uuid,
	"bpm" smallint,
	"duration_seconds" integer,
	"time_signature" text,
	"tags" jsonb NOT NULL,
	"reference_url" text,
	"source" text NOT NULL,
	"is_erased" boolean NOT NULL,
	"version" text NOT NULL,
	"updated_at" bigint NOT NULL,
	"field_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"body" text NOT NULL,
	"original_key" text,
	"written_capo_fret" smallint NOT NULL,
	"replaced_sheet_hashes" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"locale" text NOT NULL,
	"theme" text NOT NULL,
	"prefer_flats" boolean NOT NULL,
	"version" text NOT NULL,
	"updated_at" bigint NOT NULL,
	"field_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "votes" (
	"band_id" uuid NOT NULL,
	"song_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"value" smallint NOT NULL,
	CONSTRAINT "votes_band_id_song_id_user_id_pk" PRIMARY KEY("band_id","song_id","user_id"),
	CONSTRAINT "votes_value_check" CHECK (value in (-1, 1))
);
--> statement-breakpoint
ALTER TABLE "artists" ADD CONSTRAINT "artists_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_tokens" ADD CONSTRAINT "auth_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "band_setlist_songs" ADD CONSTRAINT "band_setlist_songs_setlist_id_setlists_id_fk" FOREIGN KEY ("setlist_id") REFERENCES "public"."setlists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "band_setlist_songs" ADD CONSTRAINT "band_setlist_songs_band_id_bands_id_fk" FOREIGN KEY ("band_id") REFERENCES "public"."bands"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "band_setlist_songs" ADD CONSTRAINT "band_setlist_songs_song_id_songs_id_fk" FOREIGN KEY ("song_id") REFERENCES "public"."songs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bands" ADD CONSTRAINT "bands_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_memberships" ADD CONSTRAINT "former_memberships_band_id_bands_id_fk" FOREIGN KEY ("band_id") REFERENCES "public"."bands"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_memberships" ADD CONSTRAINT "former_memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "led_sessions" ADD CONSTRAINT "led_sessions_membership_fk" FOREIGN KEY ("band_id","leader_id") REFERENCES "public"."memberships"("band_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_band_id_bands_id_fk" FOREIGN KEY ("band_id") REFERENCES "public"."bands"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mutation_results" ADD CONSTRAINT "mutation_results_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "repertoire_entries" ADD CONSTRAINT "repertoire_entries_band_id_bands_id_fk" FOREIGN KEY ("band_id") REFERENCES "public"."bands"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "repertoire_entries" ADD CONSTRAINT "repertoire_entries_song_id_songs_id_fk" FOREIGN KEY ("song_id") REFERENCES "public"."songs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "repertoire_entries" ADD CONSTRAINT "repertoire_entries_added_by_users_id_fk" FOREIGN KEY ("added_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "setlists" ADD CONSTRAINT "setlists_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "setlists" ADD CONSTRAINT "setlists_band_id_bands_id_fk" FOREIGN KEY ("band_id") REFERENCES "public"."bands"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "song_conflicts" ADD CONSTRAINT "song_conflicts_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "song_notes" ADD CONSTRAINT "song_notes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_entry_fk" FOREIGN KEY ("band_id","song_id") REFERENCES "public"."repertoire_entries"("band_id","song_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "artists_owner_id_index" ON "artists" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "auth_tokens_user_id_index" ON "auth_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "band_setlist_songs_band_id_song_id_index" ON "band_setlist_songs" USING btree ("band_id","song_id");--> statement-breakpoint
CREATE INDEX "band_setlist_songs_song_id_index" ON "band_setlist_songs" USING btree ("song_id");--> statement-breakpoint
CREATE INDEX "bands_owner_id_index" ON "bands" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "former_memberships_user_id_index" ON "former_memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "mutation_results_received_at_index" ON "mutation_results" USING btree ("received_at");--> statement-breakpoint
CREATE INDEX "repertoire_entries_song_id_index" ON "repertoire_entries" USING btree ("song_id");--> statement-breakpoint
CREATE INDEX "repertoire_entries_added_by_index" ON "repertoire_entries" USING btree ("added_by");--> statement-breakpoint
CREATE INDEX "setlists_owner_id_index" ON "setlists" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "setlists_band_id_index" ON "setlists" USING btree ("band_id");--> statement-breakpoint
CREATE INDEX "song_conflicts_owner_id_song_id_index" ON "song_conflicts" USING btree ("owner_id","song_id");--> statement-breakpoint
CREATE INDEX "song_notes_song_id_index" ON "song_notes" USING btree ("song_id");--> statement-breakpoint
CREATE INDEX "songs_owner_id_id_version_index" ON "songs" USING btree ("owner_id","id","version");--> statement-breakpoint
CREATE INDEX "songs_artist_id_index" ON "songs" USING btree ("artist_id");--> statement-breakpoint
CREATE INDEX "songs_deleted_at_index" ON "songs" USING btree ("deleted_at") WHERE deleted_at is not null and not is_erased;--> statement-breakpoint
CREATE INDEX "votes_user_id_band_id_index" ON "votes" USING btree ("user_id","band_id");--> statement-breakpoint
CREATE VIEW "public"."band_songs" AS (
  select band_id, song_id from repertoire_entries
  union all
  select band_id, song_id from band_setlist_songs
);--> statement-breakpoint
CREATE VIEW "public"."member_songs" AS (
  select user_id, song_id from memberships join band_songs using (band_id)
);--> statement-breakpoint
CREATE VIEW "public"."readable_documents" AS (
  select id as user_id, id as lookup_id, 'profile:' || id as document_id, version from users
  union all
  select owner_id, id, 'artist:' || id, version from artists
  union all
  select owner_id, id, 'song:' || id, version from songs
  union all
  select owner_id, song_id, 'songNote:' || song_id, version from song_notes
  union all
  select owner_id, id, 'songConflict:' || id, version from song_conflicts
  union all
  select owner_id, id, 'setlist:' || id, version from setlists where band_id is null
  union all
  select user_id, id, 'band:' || id, version from memberships join bands on bands.id = band_id
  union all
  select user_id, id, 'setlist:' || id, version from memberships join setlists using (band_id)
  union all
  select user_id, song_id, 'repertoireEntry:' || band_id || ':' || song_id, version
  from memberships join repertoire_entries using (band_id)
  union all
  select user_id, id, 'song:' || id, version from member_songs join songs on songs.id = song_id
  union all
  select user_id, artists.id, 'artist:' || artists.id, artists.version
  from member_songs
  join songs on songs.id = song_id and songs.deleted_at is null
  join artists on artists.id = songs.artist_id and artists.owner_id = songs.owner_id
);