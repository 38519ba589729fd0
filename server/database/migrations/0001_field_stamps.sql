CREATE TABLE "past_heads" (
	"owner_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	CONSTRAINT "past_heads_owner_id_seq_pk" PRIMARY KEY("owner_id","seq")
);
--> statement-breakpoint
CREATE TABLE "purged_accounts" (
	"id_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "records" ADD COLUMN "stamps" jsonb;--> statement-breakpoint
ALTER TABLE "past_heads" ADD CONSTRAINT "past_heads_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;