CREATE TABLE "month_totals" (
	"owner_id" uuid NOT NULL,
	"privacy" text NOT NULL,
	"month" text NOT NULL,
	"stale" boolean DEFAULT true NOT NULL,
	"dives" integer DEFAULT 0 NOT NULL,
	"bottom_sec" double precision DEFAULT 0 NOT NULL,
	"deepest_m" double precision DEFAULT 0 NOT NULL,
	CONSTRAINT "month_totals_owner_id_month_privacy_pk" PRIMARY KEY("owner_id","month","privacy")
);
--> statement-breakpoint
ALTER TABLE "passkeys" ADD COLUMN "created_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "passkeys" ADD COLUMN "last_used_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "month_totals" ADD CONSTRAINT "month_totals_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "month_totals_stale" ON "month_totals" USING btree ("owner_id") WHERE stale;