ALTER TABLE "led_sessions" ADD COLUMN "end_line_position" double precision;--> statement-breakpoint
ALTER TABLE "led_sessions" ADD COLUMN "queue_window" jsonb;