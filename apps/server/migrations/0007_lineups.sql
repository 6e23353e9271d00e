ALTER TABLE "setlists" ADD COLUMN "start_time" text;--> statement-breakpoint
ALTER TABLE "setlists" ADD COLUMN "venue" text;--> statement-breakpoint
ALTER TABLE "setlists" ADD COLUMN "recent_edits" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "setlists" ADD COLUMN "lineup" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "setlists" ADD COLUMN "unlisted_performers" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "setlists" ADD COLUMN "field_times_by_performer_id" jsonb DEFAULT '{}'::jsonb NOT NULL;