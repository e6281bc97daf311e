CREATE TABLE "deleted_ids" (
	"owner_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"id" uuid NOT NULL,
	"session_id" uuid,
	"revision" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "deleted_ids_owner_id_kind_id_pk" PRIMARY KEY("owner_id","kind","id")
);
--> statement-breakpoint
CREATE TABLE "edit_receipts" (
	"owner_id" uuid NOT NULL,
	"device_id" text NOT NULL,
	"sequence" bigint NOT NULL,
	"session_id" uuid NOT NULL,
	CONSTRAINT "edit_receipts_owner_id_device_id_sequence_pk" PRIMARY KEY("owner_id","device_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "file_removals" (
	"storage_key" text PRIMARY KEY NOT NULL,
	"held_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "installs" (
	"epoch" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "link_photos" (
	"link_id" uuid NOT NULL,
	"photo_id" uuid NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "link_photos_link_id_position_pk" PRIMARY KEY("link_id","position")
);
--> statement-breakpoint
CREATE TABLE "links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"scope" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"revoked" boolean DEFAULT false NOT NULL,
	"view_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "links_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "note_versions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"notes" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"storage_key" text NOT NULL,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"bytes" integer NOT NULL,
	"sha256" text NOT NULL,
	"crc32" bigint NOT NULL,
	"caption" text NOT NULL,
	"caption_updated_at" timestamp (3) with time zone NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"title" text NOT NULL,
	"title_typed" boolean NOT NULL,
	"title_updated_at" timestamp (3) with time zone NOT NULL,
	"address" text NOT NULL,
	"address_updated_at" timestamp (3) with time zone NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"accuracy" double precision,
	"location_source" text NOT NULL,
	"time_zone" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"site_day" date NOT NULL,
	"activated_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	"ended_at_updated_at" timestamp (3) with time zone NOT NULL,
	"notes" text NOT NULL,
	"notes_updated_at" timestamp (3) with time zone NOT NULL,
	"notes_device_id" text,
	"notes_tied" boolean DEFAULT false NOT NULL,
	"note_version_count" integer DEFAULT 0 NOT NULL,
	"search_text" text NOT NULL,
	"photo_count" integer DEFAULT 0 NOT NULL,
	"last_photo_at" timestamp (3) with time zone,
	"cover_photo_id" uuid,
	"revision" bigint DEFAULT 0 NOT NULL,
	"photos_revision" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"refreshed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text,
	"password_hash" text NOT NULL,
	"password_set_at" timestamp (3) with time zone NOT NULL,
	"keep_local_copy" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deletion_requested_at" timestamp (3) with time zone,
	"revision" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "deleted_ids" ADD CONSTRAINT "deleted_ids_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "edit_receipts" ADD CONSTRAINT "edit_receipts_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_photos" ADD CONSTRAINT "link_photos_link_id_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_photos" ADD CONSTRAINT "link_photos_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "note_versions" ADD CONSTRAINT "note_versions_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "deleted_ids_owner_id_kind_revision_index" ON "deleted_ids" USING btree ("owner_id","kind","revision");--> statement-breakpoint
CREATE INDEX "deleted_ids_session_id_index" ON "deleted_ids" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "edit_receipts_session_id_index" ON "edit_receipts" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "link_photos_photo_id_link_id_index" ON "link_photos" USING btree ("photo_id","link_id");--> statement-breakpoint
CREATE INDEX "links_owner_id_index" ON "links" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "links_session_id_index" ON "links" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "note_versions_session_id_index" ON "note_versions" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "photos_session_id_taken_at_id_index" ON "photos" USING btree ("session_id","taken_at","id");--> statement-breakpoint
CREATE INDEX "sessions_owner_id_started_at_id_index" ON "sessions" USING btree ("owner_id","started_at","id");--> statement-breakpoint
CREATE INDEX "sessions_owner_id_revision_index" ON "sessions" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "sessions_owner_id_activated_at_id_index" ON "sessions" USING btree ("owner_id","activated_at","id");--> statement-breakpoint
CREATE INDEX "sessions_open_index" ON "sessions" USING btree ("owner_id") WHERE "sessions"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "sign_ins_user_id_index" ON "sign_ins" USING btree ("user_id");