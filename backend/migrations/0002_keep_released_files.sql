ALTER TABLE "files" ADD COLUMN "released_counter" bigint;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "pulled_counter" bigint DEFAULT 0 NOT NULL;