CREATE TABLE "table_summaries" (
	"scope_id" uuid NOT NULL,
	"table_name" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"version" uuid NOT NULL,
	"row_count" bigint NOT NULL,
	"byte_count" bigint NOT NULL,
	CONSTRAINT "table_summaries_scope_id_table_name_owner_id_pk" PRIMARY KEY("scope_id","table_name","owner_id")
);
--> statement-breakpoint
DROP VIEW "public"."readable_documents";--> statement-breakpoint
CREATE INDEX "table_summaries_owner_id_index" ON "table_summaries" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "auth_tokens_expires_at_index" ON "auth_tokens" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "led_sessions_expires_at_index" ON "led_sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "rate_limit_counters_expire_index" ON "rate_limit_counters" USING btree ("expire");--> statement-breakpoint
CREATE INDEX "sign_in_codes_expires_at_index" ON "sign_in_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "songs_erased_index" ON "songs" USING btree ("owner_id") WHERE is_erased;--> statement-breakpoint
CREATE VIEW "public"."readable_documents" AS (
  select id as user_id, id as lookup_id, 'profile:' || id as document_id, version, null::uuid as shared_song_id
  from users
  union all
  select owner_id, id, 'artist:' || id, version, null::uuid from artists
  union all
  select owner_id, id, 'song:' || id, version, null::uuid from songs
  union all
  select owner_id, song_id, 'songNote:' || song_id, version, null::uuid from song_notes
  union all
  select owner_id, id, 'songConflict:' || id, version, null::uuid from song_conflicts
  union all
  select owner_id, id, 'setlist:' || id, version, null::uuid from setlists where band_id is null
  union all
  select user_id, id, 'band:' || id, version, null::uuid from memberships join bands on bands.id = band_id
  union all
  select user_id, id, 'setlist:' || id, version, null::uuid from memberships join setlists using (band_id)
  union all
  select user_id, song_id, 'repertoireEntry:' || band_id || ':' || song_id, version, null::uuid
  from memberships join repertoire_entries using (band_id)
  union all
  select user_id, id, 'song:' || id, version, song_id from member_songs join songs on songs.id = song_id
  union all
  select user_id, artists.id, 'artist:' || artists.id, artists.version, song_id
  from member_songs
  join songs on songs.id = song_id and songs.deleted_at is null
  join artists on artists.id = songs.artist_id and artists.owner_id = songs.owner_id
);--> statement-breakpoint
-- Returns what `source_row` adds to its summary. `sign` is 1 for a new row and -1 for an old one.
CREATE FUNCTION summarize_row(source_row jsonb, table_name text, scope_column text, sign integer)
RETURNS table_summaries LANGUAGE sql STABLE AS $$
  select
    coalesce(source_row ->> scope_column, source_row ->> 'owner_id')::uuid,
    table_name,
    coalesce(source_row ->> 'owner_id', source_row ->> scope_column)::uuid,
    null::uuid,
    sign::bigint,
    sign::bigint * pg_column_size(source_row)
$$;--> statement-breakpoint
CREATE FUNCTION add_to_summaries(changes table_summaries[]) RETURNS void LANGUAGE plpgsql AS $$
declare
  saved table_summaries;
begin
  for saved in
    insert into table_summaries as stored (scope_id, table_name, owner_id, version, row_count, byte_count)
    select scope_id, table_name, owner_id, gen_random_uuid(), sum(row_count), sum(byte_count)
    from unnest(changes)
    group by scope_id, table_name, owner_id
    order by scope_id, owner_id
    on conflict (scope_id, table_name, owner_id) do update set
      version = excluded.version,
      row_count = stored.row_count + excluded.row_count,
      byte_count = stored.byte_count + excluded.byte_count
    returning stored.*
  loop
    if saved.row_count = 0 then
      delete from table_summaries
      where scope_id = saved.scope_id and table_name = saved.table_name and owner_id = saved.owner_id;
    end if;
  end loop;
end
$$;--> statement-breakpoint
-- A statement-level trigger, whose one argument is the name of the scope column.
CREATE FUNCTION summarize_statement() RETURNS trigger LANGUAGE plpgsql AS $$
declare
  changes table_summaries[];
begin
  if tg_op <> 'INSERT' then
    changes := array(select summarize_row(to_jsonb(old_rows), tg_table_name, tg_argv[0], -1) from old_rows);
  end if;
  if tg_op <> 'DELETE' then
    changes := changes || array(select summarize_row(to_jsonb(new_rows), tg_table_name, tg_argv[0], 1) from new_rows);
  end if;
  perform add_to_summaries(changes);
  return null;
end
$$;--> statement-breakpoint
-- Summarizes the existing rows of `table_name`, and keeps its summaries current from then on.
CREATE PROCEDURE track_table(table_name text, scope_column text) LANGUAGE plpgsql AS $$
begin
  execute format($statements$
    create trigger summarize_insert after insert on %1$I referencing new table as new_rows
      for each statement execute function summarize_statement(%2$L);
    create trigger summarize_update after update on %1$I referencing old table as old_rows new table as new_rows
      for each statement execute function summarize_statement(%2$L);
    create trigger summarize_delete after delete on %1$I referencing old table as old_rows
      for each statement execute function summarize_statement(%2$L);
    insert into table_summaries (scope_id, table_name, owner_id, version, row_count, byte_count)
    select scope_id, table_name, owner_id, gen_random_uuid(), sum(row_count), sum(byte_count)
    from (select summary.* from %1$I, summarize_row(to_jsonb(%1$I), %1$L, %2$L, 1) as summary) as changes
    group by scope_id, table_name, owner_id
  $statements$, table_name, scope_column);
end
$$;--> statement-breakpoint
CALL track_table('users', 'id');--> statement-breakpoint
CALL track_table('artists', 'owner_id');--> statement-breakpoint
CALL track_table('songs', 'owner_id');--> statement-breakpoint
CALL track_table('song_notes', 'owner_id');--> statement-breakpoint
CALL track_table('song_conflicts', 'owner_id');--> statement-breakpoint
CALL track_table('bands', 'id');--> statement-breakpoint
CALL track_table('memberships', 'band_id');--> statement-breakpoint
CALL track_table('repertoire_entries', 'band_id');--> statement-breakpoint
CALL track_table('setlists', 'band_id');--> statement-breakpoint
CALL track_table('band_setlist_songs', 'band_id');
