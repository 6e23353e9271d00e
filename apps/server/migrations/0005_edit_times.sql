CREATE TABLE "band_edit_times" (
	"band_id" uuid NOT NULL,
	"song_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"user_id" uuid NOT NULL,
	"edited_at" bigint NOT NULL,
	CONSTRAINT "band_edit_times_band_id_song_id_kind_user_id_pk" PRIMARY KEY("band_id","song_id","kind","user_id")
);
--> statement-breakpoint
ALTER TABLE "mutation_results" ADD COLUMN "edited_at" bigint;--> statement-breakpoint
ALTER TABLE "setlists" ADD COLUMN "item_history" jsonb;--> statement-breakpoint
ALTER TABLE "band_edit_times" ADD CONSTRAINT "band_edit_times_band_id_bands_id_fk" FOREIGN KEY ("band_id") REFERENCES "public"."bands"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "band_edit_times" ADD CONSTRAINT "band_edit_times_song_id_songs_id_fk" FOREIGN KEY ("song_id") REFERENCES "public"."songs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "band_edit_times" ADD CONSTRAINT "band_edit_times_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "band_edit_times_song_id_index" ON "band_edit_times" USING btree ("song_id");--> statement-breakpoint
CREATE INDEX "band_edit_times_user_id_index" ON "band_edit_times" USING btree ("user_id");