CREATE TABLE "current_documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"type_key" text NOT NULL,
	"expiry_date" date
);
--> statement-breakpoint
CREATE TABLE "service_spans" (
	"user_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"rank_key" text NOT NULL,
	"vessel_type_keys" text[] NOT NULL,
	CONSTRAINT "service_spans_user_id_start_date_pk" PRIMARY KEY("user_id","start_date")
);
--> statement-breakpoint
CREATE TABLE "ship_stays" (
	"user_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"assignment_id" uuid NOT NULL,
	"vessel_name" text NOT NULL,
	"vessel_key" text NOT NULL,
	"sign_on_date" date NOT NULL,
	"sign_off_date" date,
	"sign_off_key" text NOT NULL,
	CONSTRAINT "ship_stays_user_id_start_date_pk" PRIMARY KEY("user_id","start_date")
);
--> statement-breakpoint
ALTER TABLE "current_documents" ADD CONSTRAINT "current_documents_id_documents_id_fk" FOREIGN KEY ("id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_spans" ADD CONSTRAINT "service_spans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ship_stays" ADD CONSTRAINT "ship_stays_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "current_documents_user_id_index" ON "current_documents" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "current_documents_type_key_user_id_expiry_date_index" ON "current_documents" USING btree ("type_key","user_id","expiry_date");--> statement-breakpoint
CREATE INDEX "current_documents_expiry_date_id_index" ON "current_documents" USING btree ("expiry_date","id");--> statement-breakpoint
CREATE INDEX "ship_stays_sign_off_key_index" ON "ship_stays" USING btree ("sign_off_key");--> statement-breakpoint
CREATE INDEX "assignments_sign_off_index" ON "assignments" USING btree ("sign_off");--> statement-breakpoint
CREATE INDEX "profiles_name_key_index" ON "profiles" USING btree ("name_key");--> statement-breakpoint
CREATE INDEX "profiles_rank_key_index" ON "profiles" USING btree ("rank_key");