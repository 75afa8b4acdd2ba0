CREATE TABLE "asset_imports" (
	"org_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"result" json NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "asset_imports_org_id_client_id_pk" PRIMARY KEY("org_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "assets" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"client_id" uuid,
	"name" text NOT NULL,
	"category" text DEFAULT '' NOT NULL,
	"tag_code" text NOT NULL,
	"normalized_tag_code" text NOT NULL,
	"code_format" text DEFAULT 'qr' NOT NULL,
	"serial" text,
	"notes" text,
	"photo_id" uuid,
	"status" text DEFAULT 'available' NOT NULL,
	"status_changed_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"holder_id" uuid,
	"job_number" text,
	"due_at" timestamp (3) with time zone,
	"custody_id" uuid,
	"custody_at" timestamp (3) with time zone,
	"last_lat" double precision,
	"last_lng" double precision,
	"last_loc_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"sync_xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	CONSTRAINT "assets_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "assets_tag_key" UNIQUE("org_id","normalized_tag_code"),
	CONSTRAINT "assets_holder_required_check" CHECK ("assets"."status" <> 'checked_out' or "assets"."holder_id" is not null),
	CONSTRAINT "assets_holder_absent_check" CHECK ("assets"."status" not in ('available', 'retired') or "assets"."holder_id" is null)
);
--> statement-breakpoint
CREATE TABLE "conflicts" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"transaction_id" uuid NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"resolved_by_id" uuid,
	"resolved_at" timestamp (3) with time zone,
	CONSTRAINT "conflicts_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "conflicts_transaction_key" UNIQUE("transaction_id")
);
--> statement-breakpoint
CREATE TABLE "damage_photos" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"report_id" uuid NOT NULL,
	"photo_index" smallint NOT NULL,
	"photo_id" uuid NOT NULL,
	CONSTRAINT "damage_photos_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "damage_photos_index_key" UNIQUE("org_id","report_id","photo_index")
);
--> statement-breakpoint
CREATE TABLE "damage_reports" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"asset_id" uuid NOT NULL,
	"transaction_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"description" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"reported_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	"resolver_id" uuid,
	"resolution_note" text,
	CONSTRAINT "damage_reports_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "damage_reports_transaction_key" UNIQUE("transaction_id")
);
--> statement-breakpoint
CREATE TABLE "email_outbox" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"deduplication_key" text NOT NULL,
	"recipient" text DEFAULT '' NOT NULL,
	"subject" text DEFAULT '' NOT NULL,
	"text_body" text DEFAULT '' NOT NULL,
	"html_body" text DEFAULT '' NOT NULL,
	"reminder_kind" text,
	"member_id" uuid,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"retry_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"completed_at" timestamp (3) with time zone,
	CONSTRAINT "email_outbox_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "email_outbox_deduplication_key" UNIQUE("org_id","deduplication_key")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"member_id" uuid,
	"inviter_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invites_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "invites_email_key" UNIQUE("org_id","email"),
	CONSTRAINT "invites_code_key" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "kiosks" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	"pin_failures" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "kiosks_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"auth_user_id" uuid,
	"display_name" text NOT NULL,
	"role" text NOT NULL,
	"kiosk_pin_hash" text,
	"active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	CONSTRAINT "members_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "members_user_key" UNIQUE("auth_user_id"),
	CONSTRAINT "members_pin_key" UNIQUE("org_id","kiosk_pin_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"reset_code_hash" text,
	"reset_expires_at" timestamp (3) with time zone,
	"is_digest_enabled" boolean DEFAULT true NOT NULL,
	CONSTRAINT "users_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "users_email_key" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "organisation_deletions" (
	"org_id" uuid NOT NULL,
	"requested_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "organisation_deletions_org_id_pk" PRIMARY KEY("org_id")
);
--> statement-breakpoint
CREATE TABLE "organisations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"plan" text NOT NULL,
	"time_zone" text NOT NULL,
	"billing_customer_id" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "overdue_reminders" (
	"org_id" uuid NOT NULL,
	"asset_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "overdue_reminders_org_id_asset_id_member_id_pk" PRIMARY KEY("org_id","asset_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"image" "bytea" NOT NULL,
	"thumbnail" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "photos_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "reservations" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"asset_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"reminder_sent_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"sync_xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	CONSTRAINT "reservations_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "reservations_range_check" CHECK ("reservations"."end_at" > "reservations"."start_at")
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"parent_id" uuid,
	CONSTRAINT "refresh_tokens_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "refresh_tokens_hash_key" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"member_id" uuid,
	"kiosk_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "sessions_owner_check" CHECK (num_nonnulls("sessions"."member_id", "sessions"."kiosk_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "ingest_keys" (
	"org_id" uuid NOT NULL,
	"key_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "ingest_keys_org_id_pk" PRIMARY KEY("org_id"),
	CONSTRAINT "ingest_keys_hash_key" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "tracker_pings" (
	"org_id" uuid NOT NULL,
	"tracker_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"battery_pct" integer,
	CONSTRAINT "tracker_pings_org_id_tracker_id_at_pk" PRIMARY KEY("org_id","tracker_id","at")
);
--> statement-breakpoint
CREATE TABLE "trackers" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"device_id" text NOT NULL,
	"asset_id" uuid,
	"last_lat" double precision,
	"last_lng" double precision,
	"last_report_at" timestamp (3) with time zone,
	"last_ping_at" timestamp (3) with time zone,
	"fix_cutoff_at" timestamp (3) with time zone,
	"battery_pct" integer,
	CONSTRAINT "trackers_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "trackers_asset_key" UNIQUE("asset_id")
);
--> statement-breakpoint
CREATE TABLE "transactions" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "transactions_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"client_id" uuid NOT NULL,
	"asset_id" uuid NOT NULL,
	"type" text NOT NULL,
	"actor_id" uuid,
	"from_member_id" uuid,
	"to_member_id" uuid,
	"job_number" text,
	"notes" text,
	"due_at" timestamp (3) with time zone,
	"lat" double precision,
	"lng" double precision,
	"via_kiosk" boolean DEFAULT false NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"conflict" jsonb,
	CONSTRAINT "transactions_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "transactions_client_id_key" UNIQUE("org_id","client_id")
);
--> statement-breakpoint
ALTER TABLE "asset_imports" ADD CONSTRAINT "asset_imports_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assets" ADD CONSTRAINT "assets_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assets" ADD CONSTRAINT "assets_holder_fk" FOREIGN KEY ("org_id","holder_id") REFERENCES "public"."members"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assets" ADD CONSTRAINT "assets_photo_fk" FOREIGN KEY ("org_id","photo_id") REFERENCES "public"."photos"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conflicts" ADD CONSTRAINT "conflicts_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conflicts" ADD CONSTRAINT "conflicts_transaction_fk" FOREIGN KEY ("org_id","transaction_id") REFERENCES "public"."transactions"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conflicts" ADD CONSTRAINT "conflicts_resolver_fk" FOREIGN KEY ("org_id","resolved_by_id") REFERENCES "public"."members"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "damage_photos" ADD CONSTRAINT "damage_photos_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "damage_photos" ADD CONSTRAINT "damage_photos_report_fk" FOREIGN KEY ("org_id","report_id") REFERENCES "public"."damage_reports"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "damage_photos" ADD CONSTRAINT "damage_photos_photo_fk" FOREIGN KEY ("org_id","photo_id") REFERENCES "public"."photos"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "damage_reports" ADD CONSTRAINT "damage_reports_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "damage_reports" ADD CONSTRAINT "damage_reports_asset_fk" FOREIGN KEY ("org_id","asset_id") REFERENCES "public"."assets"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "damage_reports" ADD CONSTRAINT "damage_reports_transaction_fk" FOREIGN KEY ("org_id","transaction_id") REFERENCES "public"."transactions"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "damage_reports" ADD CONSTRAINT "damage_reports_reporter_fk" FOREIGN KEY ("org_id","reporter_id") REFERENCES "public"."members"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "damage_reports" ADD CONSTRAINT "damage_reports_resolver_fk" FOREIGN KEY ("org_id","resolver_id") REFERENCES "public"."members"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "email_outbox" ADD CONSTRAINT "email_outbox_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "email_outbox" ADD CONSTRAINT "email_outbox_member_fk" FOREIGN KEY ("org_id","member_id") REFERENCES "public"."members"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_member_fk" FOREIGN KEY ("org_id","member_id") REFERENCES "public"."members"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_inviter_fk" FOREIGN KEY ("org_id","inviter_id") REFERENCES "public"."members"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kiosks" ADD CONSTRAINT "kiosks_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_fk" FOREIGN KEY ("org_id","auth_user_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "organisation_deletions" ADD CONSTRAINT "organisation_deletions_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "overdue_reminders" ADD CONSTRAINT "overdue_reminders_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "overdue_reminders" ADD CONSTRAINT "overdue_reminders_asset_fk" FOREIGN KEY ("org_id","asset_id") REFERENCES "public"."assets"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "overdue_reminders" ADD CONSTRAINT "overdue_reminders_member_fk" FOREIGN KEY ("org_id","member_id") REFERENCES "public"."members"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_asset_fk" FOREIGN KEY ("org_id","asset_id") REFERENCES "public"."assets"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_member_fk" FOREIGN KEY ("org_id","member_id") REFERENCES "public"."members"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_fk" FOREIGN KEY ("org_id","session_id") REFERENCES "public"."sessions"("org_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_member_fk" FOREIGN KEY ("org_id","member_id") REFERENCES "public"."members"("org_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_kiosk_fk" FOREIGN KEY ("org_id","kiosk_id") REFERENCES "public"."kiosks"("org_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ingest_keys" ADD CONSTRAINT "ingest_keys_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracker_pings" ADD CONSTRAINT "tracker_pings_tracker_fk" FOREIGN KEY ("org_id","tracker_id") REFERENCES "public"."trackers"("org_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trackers" ADD CONSTRAINT "trackers_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trackers" ADD CONSTRAINT "trackers_asset_fk" FOREIGN KEY ("org_id","asset_id") REFERENCES "public"."assets"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_asset_fk" FOREIGN KEY ("org_id","asset_id") REFERENCES "public"."assets"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_actor_fk" FOREIGN KEY ("org_id","actor_id") REFERENCES "public"."members"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_from_member_fk" FOREIGN KEY ("org_id","from_member_id") REFERENCES "public"."members"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_to_member_fk" FOREIGN KEY ("org_id","to_member_id") REFERENCES "public"."members"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "assets_client_id_key" ON "assets" USING btree ("org_id","client_id") WHERE "assets"."client_id" is not null;--> statement-breakpoint
CREATE INDEX "assets_sync_index" ON "assets" USING btree ("org_id","sync_xid");--> statement-breakpoint
CREATE INDEX "assets_photo_index" ON "assets" USING btree ("org_id","photo_id") WHERE "assets"."photo_id" is not null;--> statement-breakpoint
CREATE INDEX "conflicts_status_index" ON "conflicts" USING btree ("org_id","status");--> statement-breakpoint
CREATE INDEX "damage_photos_photo_index" ON "damage_photos" USING btree ("org_id","photo_id");--> statement-breakpoint
CREATE INDEX "damage_reports_asset_index" ON "damage_reports" USING btree ("asset_id");--> statement-breakpoint
CREATE INDEX "damage_reports_status_index" ON "damage_reports" USING btree ("org_id","status","resolved_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "email_outbox_pending_reminder_key" ON "email_outbox" USING btree ("member_id","reminder_kind") WHERE "email_outbox"."completed_at" is null;--> statement-breakpoint
CREATE INDEX "email_outbox_pending_index" ON "email_outbox" USING btree ("reminder_kind" NULLS FIRST,"created_at") WHERE "email_outbox"."completed_at" is null;--> statement-breakpoint
CREATE INDEX "email_outbox_member_index" ON "email_outbox" USING btree ("member_id","completed_at");--> statement-breakpoint
CREATE INDEX "members_sync_index" ON "members" USING btree ("org_id","sync_xid");--> statement-breakpoint
CREATE INDEX "reservations_asset_index" ON "reservations" USING btree ("asset_id","end_at");--> statement-breakpoint
CREATE INDEX "reservations_end_index" ON "reservations" USING btree ("org_id","end_at");--> statement-breakpoint
CREATE INDEX "reservations_active_index" ON "reservations" USING btree ("org_id","member_id","start_at") WHERE "reservations"."status" = 'active';--> statement-breakpoint
CREATE INDEX "reservations_sync_index" ON "reservations" USING btree ("org_id","sync_xid");--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_index" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "tracker_pings_at_index" ON "tracker_pings" USING btree ("at");--> statement-breakpoint
CREATE UNIQUE INDEX "trackers_device_key" ON "trackers" USING btree ("org_id",lower("device_id"));--> statement-breakpoint
CREATE INDEX "transactions_time_index" ON "transactions" USING btree ("org_id","at","sequence");--> statement-breakpoint
CREATE INDEX "transactions_asset_index" ON "transactions" USING btree ("asset_id","at","sequence");--> statement-breakpoint
CREATE INDEX "transactions_actor_index" ON "transactions" USING btree ("actor_id","at","sequence");--> statement-breakpoint
CREATE INDEX "transactions_from_member_index" ON "transactions" USING btree ("from_member_id","at","sequence");--> statement-breakpoint
CREATE INDEX "transactions_to_member_index" ON "transactions" USING btree ("to_member_id","at","sequence");--> statement-breakpoint
CREATE INDEX "transactions_job_index" ON "transactions" USING btree ("org_id",lower("job_number"),"at","sequence");