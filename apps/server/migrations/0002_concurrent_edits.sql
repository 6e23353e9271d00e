ALTER TABLE "memberships" ADD COLUMN "rejoined_at" bigint;--> statement-breakpoint
ALTER TABLE "mutation_results" ADD COLUMN "rejected_parts" jsonb;--> statement-breakpoint
ALTER TABLE "setlists" ADD COLUMN "removed_items" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "songs" ADD COLUMN "rewrite_semitones" smallint DEFAULT 0 NOT NULL;