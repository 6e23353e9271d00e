CREATE TABLE "membership_changes" (
	"band_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"is_member" boolean NOT NULL,
	"changed_at" bigint NOT NULL,
	CONSTRAINT "membership_changes_band_id_user_id_pk" PRIMARY KEY("band_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "restores" (
	"restored_at" bigint PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "song_unshares" (
	"user_id" uuid NOT NULL,
	"song_id" uuid NOT NULL,
	"band_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" bigint NOT NULL,
	CONSTRAINT "song_unshares_user_id_song_id_band_id_pk" PRIMARY KEY("user_id","song_id","band_id")
);
--> statement-breakpoint
CREATE TABLE "uploaded_documents" (
	"user_id" uuid NOT NULL,
	"document_id" text NOT NULL,
	"updated_at" bigint NOT NULL,
	"restored_at" bigint NOT NULL,
	CONSTRAINT "uploaded_documents_user_id_document_id_pk" PRIMARY KEY("user_id","document_id")
);
--> statement-breakpoint
ALTER TABLE "membership_changes" ADD CONSTRAINT "membership_changes_band_id_bands_id_fk" FOREIGN KEY ("band_id") REFERENCES "public"."bands"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "song_unshares" ADD CONSTRAINT "song_unshares_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "song_unshares" ADD CONSTRAINT "song_unshares_band_id_bands_id_fk" FOREIGN KEY ("band_id") REFERENCES "public"."bands"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploaded_documents" ADD CONSTRAINT "uploaded_documents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "song_unshares_band_id_index" ON "song_unshares" USING btree ("band_id");