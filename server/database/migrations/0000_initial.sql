CREATE TABLE "apple_identities" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"subject" text,
	"refresh_token" text NOT NULL,
	CONSTRAINT "apple_identities_subject_unique" UNIQUE("subject")
);
--> statement-breakpoint
CREATE TABLE "challenges" (
	"value" text PRIMARY KEY NOT NULL,
	"purpose" text NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"public_key" text NOT NULL,
	"counter" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"onboarded" boolean DEFAULT false NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"account_type" text DEFAULT 'diver' NOT NULL,
	"experience_level" text DEFAULT 'beginner' NOT NULL,
	"cert_count" integer DEFAULT 0 NOT NULL,
	"units" text DEFAULT 'metric' NOT NULL,
	"language" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"change_seq" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"key" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"stored" boolean DEFAULT false NOT NULL,
	"dive_id" uuid,
	"touched_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"trashed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photo_uses" (
	"key" uuid NOT NULL,
	"holder" text NOT NULL,
	"holder_id" uuid NOT NULL,
	CONSTRAINT "photo_uses_key_holder_holder_id_pk" PRIMARY KEY("key","holder","holder_id")
);
--> statement-breakpoint
CREATE TABLE "dive_samples" (
	"owner_id" uuid NOT NULL,
	"dive_id" uuid NOT NULL,
	"samples" json NOT NULL,
	CONSTRAINT "dive_samples_owner_id_dive_id_pk" PRIMARY KEY("owner_id","dive_id")
);
--> statement-breakpoint
CREATE TABLE "dives" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"privacy" text NOT NULL,
	"source" text NOT NULL,
	"site_id" uuid,
	"shop_id" uuid,
	"start_at" text NOT NULL,
	"duration_sec" bigint NOT NULL,
	"max_depth_m" double precision NOT NULL,
	"sample_count" integer NOT NULL,
	"record" jsonb NOT NULL,
	CONSTRAINT "dives_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"owner_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"record" jsonb,
	CONSTRAINT "records_owner_id_kind_id_pk" PRIMARY KEY("owner_id","kind","id")
);
--> statement-breakpoint
ALTER TABLE "apple_identities" ADD CONSTRAINT "apple_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_uses" ADD CONSTRAINT "photo_uses_key_media_key_fk" FOREIGN KEY ("key") REFERENCES "public"."media"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dive_samples" ADD CONSTRAINT "dive_samples_owner_id_dive_id_dives_owner_id_id_fk" FOREIGN KEY ("owner_id","dive_id") REFERENCES "public"."dives"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dives" ADD CONSTRAINT "dives_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "passkeys_user_id_index" ON "passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "media_owner_id_dive_id_index" ON "media" USING btree ("owner_id","dive_id");--> statement-breakpoint
CREATE INDEX "media_key_index" ON "media" USING btree ("key") WHERE trashed;--> statement-breakpoint
CREATE INDEX "photo_uses_holder_id_index" ON "photo_uses" USING btree ("holder_id");--> statement-breakpoint
CREATE INDEX "dives_owner_id_start_at_index" ON "dives" USING btree ("owner_id","start_at");--> statement-breakpoint
CREATE INDEX "dives_site_id_start_at_index" ON "dives" USING btree ("site_id","start_at");--> statement-breakpoint
CREATE INDEX "dives_shop_id_start_at_index" ON "dives" USING btree ("shop_id","start_at");--> statement-breakpoint
CREATE INDEX "dives_privacy_start_at_index" ON "dives" USING btree ("privacy","start_at");--> statement-breakpoint
CREATE INDEX "records_owner_id_seq_index" ON "records" USING btree ("owner_id","seq");