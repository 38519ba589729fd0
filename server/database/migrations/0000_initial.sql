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
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"valid_until" date NOT NULL,
	"device_models" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "registrations" (
	"model" text NOT NULL,
	"serial" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"registered_at" timestamp (3) with time zone NOT NULL,
	"warranty_end" date NOT NULL,
	"extended_warranty" boolean DEFAULT false NOT NULL,
	CONSTRAINT "registrations_model_serial_pk" PRIMARY KEY("model","serial")
);
--> statement-breakpoint
CREATE TABLE "releases" (
	"model" text NOT NULL,
	"serial" text NOT NULL,
	"owner_id" uuid NOT NULL,
	CONSTRAINT "releases_owner_id_model_serial_pk" PRIMARY KEY("owner_id","model","serial")
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigserial NOT NULL,
	"model" text NOT NULL,
	"serial" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"message" text NOT NULL,
	"photo_keys" uuid[] NOT NULL,
	"priority" boolean NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"answer" text,
	"created_at" timestamp (3) with time zone NOT NULL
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
CREATE TABLE "follows" (
	"follower_id" uuid NOT NULL,
	"followee_id" uuid NOT NULL,
	CONSTRAINT "follows_follower_id_followee_id_pk" PRIMARY KEY("follower_id","followee_id")
);
--> statement-breakpoint
CREATE TABLE "shops" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"services" text[] NOT NULL,
	"website" text
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigserial NOT NULL,
	"post_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "likes" (
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "likes_post_id_user_id_pk" PRIMARY KEY("post_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigserial NOT NULL,
	"author_id" uuid,
	"kind" text NOT NULL,
	"text" text NOT NULL,
	"photo_keys" uuid[] DEFAULT '{}' NOT NULL,
	"dive_id" uuid,
	"spot_id" uuid,
	"achievement" text,
	"like_count" integer DEFAULT 0 NOT NULL,
	"comment_count" integer DEFAULT 0 NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "posts_seq_unique" UNIQUE("seq")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"post_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"overruled" boolean DEFAULT false NOT NULL,
	CONSTRAINT "reports_post_id_reporter_id_pk" PRIMARY KEY("post_id","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "spots" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"depth_min_m" double precision NOT NULL,
	"depth_max_m" double precision NOT NULL,
	"description" text NOT NULL,
	"created_by" uuid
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
CREATE TABLE "tip_feedback" (
	"user_id" uuid NOT NULL,
	"tip_id" text NOT NULL,
	"helpful" boolean,
	"dismissed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "tip_feedback_user_id_tip_id_pk" PRIMARY KEY("user_id","tip_id")
);
--> statement-breakpoint
CREATE TABLE "tips" (
	"id" text PRIMARY KEY NOT NULL,
	"position" integer DEFAULT 0 NOT NULL,
	"level" text NOT NULL,
	"tags" text[] NOT NULL,
	"text" text
);
--> statement-breakpoint
ALTER TABLE "apple_identities" ADD CONSTRAINT "apple_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "registrations" ADD CONSTRAINT "registrations_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "releases" ADD CONSTRAINT "releases_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_uses" ADD CONSTRAINT "photo_uses_key_media_key_fk" FOREIGN KEY ("key") REFERENCES "public"."media"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_follower_id_users_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_followee_id_users_id_fk" FOREIGN KEY ("followee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shops" ADD CONSTRAINT "shops_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spots" ADD CONSTRAINT "spots_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dive_samples" ADD CONSTRAINT "dive_samples_owner_id_dive_id_dives_owner_id_id_fk" FOREIGN KEY ("owner_id","dive_id") REFERENCES "public"."dives"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dives" ADD CONSTRAINT "dives_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tip_feedback" ADD CONSTRAINT "tip_feedback_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tip_feedback" ADD CONSTRAINT "tip_feedback_tip_id_tips_id_fk" FOREIGN KEY ("tip_id") REFERENCES "public"."tips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "passkeys_user_id_index" ON "passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "registrations_owner_id_index" ON "registrations" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "tickets_owner_id_seq_index" ON "tickets" USING btree ("owner_id","seq");--> statement-breakpoint
CREATE INDEX "tickets_status_seq_index" ON "tickets" USING btree ("status","seq");--> statement-breakpoint
CREATE INDEX "media_owner_id_dive_id_index" ON "media" USING btree ("owner_id","dive_id");--> statement-breakpoint
CREATE INDEX "media_key_index" ON "media" USING btree ("key") WHERE trashed;--> statement-breakpoint
CREATE INDEX "photo_uses_holder_id_index" ON "photo_uses" USING btree ("holder_id");--> statement-breakpoint
CREATE INDEX "follows_followee_id_index" ON "follows" USING btree ("followee_id");--> statement-breakpoint
CREATE INDEX "comments_post_id_seq_index" ON "comments" USING btree ("post_id","seq");--> statement-breakpoint
CREATE INDEX "comments_author_id_index" ON "comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "likes_user_id_index" ON "likes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "posts_author_id_hidden_seq_index" ON "posts" USING btree ("author_id","hidden","seq");--> statement-breakpoint
CREATE INDEX "posts_spot_id_kind_seq_index" ON "posts" USING btree ("spot_id","kind","seq") WHERE spot_id is not null;--> statement-breakpoint
CREATE INDEX "posts_at_spots" ON "posts" USING btree ("seq") WHERE spot_id is not null;--> statement-breakpoint
CREATE INDEX "posts_of_news" ON "posts" USING btree ("seq") WHERE kind = 'news';--> statement-breakpoint
CREATE INDEX "posts_hidden" ON "posts" USING btree ("seq") WHERE hidden;--> statement-breakpoint
CREATE INDEX "posts_dive_id_index" ON "posts" USING btree ("dive_id") WHERE dive_id is not null;--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "spots_created_by_index" ON "spots" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "dives_owner_id_start_at_index" ON "dives" USING btree ("owner_id","start_at");--> statement-breakpoint
CREATE INDEX "dives_site_id_start_at_index" ON "dives" USING btree ("site_id","start_at");--> statement-breakpoint
CREATE INDEX "dives_shop_id_start_at_index" ON "dives" USING btree ("shop_id","start_at");--> statement-breakpoint
CREATE INDEX "dives_privacy_start_at_index" ON "dives" USING btree ("privacy","start_at");--> statement-breakpoint
CREATE INDEX "records_owner_id_seq_index" ON "records" USING btree ("owner_id","seq");