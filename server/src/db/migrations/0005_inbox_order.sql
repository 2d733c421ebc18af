DROP INDEX "threads_account_id_last_message_at_id_index";--> statement-breakpoint
DROP INDEX "threads_company_unread";--> statement-breakpoint
ALTER TABLE "threads" ADD COLUMN "inbox_sequence" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "threads" ADD COLUMN "inbox_message_at" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', now()) NOT NULL;--> statement-breakpoint
CREATE INDEX "threads_account_id_inbox_message_at_id_index" ON "threads" USING btree ("account_id","inbox_message_at","id");--> statement-breakpoint
CREATE INDEX "threads_company_unread" ON "threads" USING btree ("account_id","inbox_message_at","id") WHERE "threads"."company_unread_count" > 0;