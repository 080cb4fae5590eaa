CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"created_at" bigint NOT NULL,
	"entitled" boolean DEFAULT false NOT NULL,
	"last_sequence" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "records" (
	"account_id" uuid NOT NULL,
	"entity" text COLLATE "C" NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"sequence" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"clamped_from" bigint,
	"json" text NOT NULL,
	CONSTRAINT "records_account_id_entity_id_pk" PRIMARY KEY("account_id","entity","id")
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"name_hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"access_hash" text NOT NULL,
	"refresh_hash" text NOT NULL,
	"traded_hash" text,
	"issued_at" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attempts_by_expiry" ON "attempts" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "records_by_sequence" ON "records" USING btree ("account_id","sequence") WHERE sequence > 0;--> statement-breakpoint
CREATE UNIQUE INDEX "sign_ins_by_access" ON "sign_ins" USING btree ("access_hash");--> statement-breakpoint
CREATE INDEX "sign_ins_by_account" ON "sign_ins" USING btree ("account_id");