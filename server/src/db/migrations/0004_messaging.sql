CREATE TABLE "devices" (
	"push_token" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"platform" text NOT NULL,
	CONSTRAINT "devices_session_id_unique" UNIQUE("session_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"thread_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"sender_role" text NOT NULL,
	"sender_name" text,
	"category" text NOT NULL,
	"body" text NOT NULL,
	"notice" jsonb,
	"attachment_id" uuid,
	"job_id" uuid,
	"sent_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"read_at" timestamp(3) with time zone,
	"acknowledged_at" timestamp(3) with time zone,
	"awaits_acknowledgement" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "socket_payloads" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', now()) NOT NULL,
	"payload" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"last_sequence" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', now()) NOT NULL,
	"seafarer_unread_count" integer DEFAULT 0 NOT NULL,
	"company_unread_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "files" ALTER COLUMN "owner_user_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "files" ADD COLUMN "owner_account_id" uuid;--> statement-breakpoint
ALTER TABLE "files" ADD COLUMN "file_name" text;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_attachment_id_files_id_fk" FOREIGN KEY ("attachment_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "messages_thread_id_sequence_index" ON "messages" USING btree ("thread_id","sequence");--> statement-breakpoint
CREATE INDEX "messages_unread" ON "messages" USING btree ("thread_id") WHERE "messages"."read_at" is null;--> statement-breakpoint
CREATE INDEX "messages_unacknowledged" ON "messages" USING btree ("thread_id") WHERE "messages"."awaits_acknowledgement";--> statement-breakpoint
CREATE INDEX "messages_attachment_id_index" ON "messages" USING btree ("attachment_id") WHERE "messages"."attachment_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "threads_user_id_account_id_index" ON "threads" USING btree ("user_id","account_id");--> statement-breakpoint
CREATE INDEX "threads_account_id_last_message_at_id_index" ON "threads" USING btree ("account_id","last_message_at","id");--> statement-breakpoint
CREATE INDEX "threads_company_unread" ON "threads" USING btree ("account_id","last_message_at","id") WHERE "threads"."company_unread_count" > 0;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_owner_account_id_accounts_id_fk" FOREIGN KEY ("owner_account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "files_owner_account_id_index" ON "files" USING btree ("owner_account_id") WHERE "files"."owner_account_id" is not null;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_one_owner" CHECK (num_nonnulls("files"."owner_user_id", "files"."owner_account_id") = 1);--> statement-breakpoint
INSERT INTO "threads" ("user_id", "account_id") SELECT "user_id", "account_id" FROM "memberships" WHERE "status" = 'active';
