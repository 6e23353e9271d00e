CREATE TABLE "page_images" (
	"owner_id" uuid NOT NULL,
	"hash" text NOT NULL,
	"byte_count" integer NOT NULL,
	"released_at" bigint,
	"bytes" "bytea" NOT NULL,
	CONSTRAINT "page_images_owner_id_hash_pk" PRIMARY KEY("owner_id","hash")
);
--> statement-breakpoint
ALTER TABLE "songs" ADD COLUMN "pages" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "page_images" ADD CONSTRAINT "page_images_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "page_images_released_at_index" ON "page_images" USING btree ("released_at") WHERE released_at is not null;--> statement-breakpoint
CREATE INDEX "songs_with_pages_index" ON "songs" USING btree ("owner_id") WHERE pages <> '[]';