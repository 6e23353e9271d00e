ALTER TABLE "memberships" ADD COLUMN "allows_share_links" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "share_links_answered_at" bigint;--> statement-breakpoint
ALTER TABLE "setlists" ADD COLUMN "share_link" jsonb;--> statement-breakpoint
CREATE UNIQUE INDEX "setlists_share_token_index" ON "setlists" USING btree ((share_link ->> 'token'));