CREATE TABLE "sync_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"transfer" json,
	"expires_at" timestamp with time zone NOT NULL,
	"redeemed_at" timestamp with time zone,
	"retry_key_hash" text
);
--> statement-breakpoint
CREATE INDEX "sync_codes_to_erase" ON "sync_codes" USING btree ("expires_at") WHERE "sync_codes"."transfer" is not null;--> statement-breakpoint
CREATE INDEX "sync_codes_to_delete" ON "sync_codes" USING btree ("redeemed_at") WHERE "sync_codes"."redeemed_at" is not null;