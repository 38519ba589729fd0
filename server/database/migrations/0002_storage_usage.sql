CREATE TABLE "storage_usage" (
	"owner_id" uuid NOT NULL,
	"data_bytes" bigint NOT NULL,
	"photo_bytes" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "media" ADD COLUMN "bytes" integer;--> statement-breakpoint
ALTER TABLE "storage_usage" ADD CONSTRAINT "storage_usage_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "storage_usage_owner_id_index" ON "storage_usage" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "media_unmeasured" ON "media" USING btree ("key") WHERE stored and bytes is null;