CREATE TABLE "crew_invitation_counts" (
	"account_id" uuid NOT NULL,
	"sent_date" date NOT NULL,
	"sent_count" integer NOT NULL,
	CONSTRAINT "crew_invitation_counts_account_id_sent_date_pk" PRIMARY KEY("account_id","sent_date")
);
--> statement-breakpoint
CREATE TABLE "crew_invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"email" text NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "crew_invitations_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "document_checks" (
	"document_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"checker_name" text NOT NULL,
	"checked_at" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', now()) NOT NULL,
	CONSTRAINT "document_checks_document_id_account_id_pk" PRIMARY KEY("document_id","account_id")
);
--> statement-breakpoint
CREATE TABLE "application_notes" (
	"id" uuid NOT NULL,
	"application_id" uuid NOT NULL,
	"author_name" text NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', now()) NOT NULL,
	CONSTRAINT "application_notes_application_id_id_pk" PRIMARY KEY("application_id","id")
);
--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "record_opened_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "scans_opened_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "requirements" jsonb DEFAULT '{"documents":[],"monthsInRank":null,"monthsOnVesselType":null}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "crew_invitation_counts" ADD CONSTRAINT "crew_invitation_counts_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crew_invitations" ADD CONSTRAINT "crew_invitations_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_checks" ADD CONSTRAINT "document_checks_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_checks" ADD CONSTRAINT "document_checks_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "application_notes" ADD CONSTRAINT "application_notes_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "crew_invitations_email_account_id_index" ON "crew_invitations" USING btree ("email","account_id");--> statement-breakpoint
CREATE INDEX "crew_invitations_account_id_expires_at_id_index" ON "crew_invitations" USING btree ("account_id","expires_at","id");