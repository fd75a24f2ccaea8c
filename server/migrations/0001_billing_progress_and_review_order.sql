DROP INDEX "verification_docs_queue";--> statement-breakpoint
ALTER TABLE "bills" ADD COLUMN "paid_cents" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "seller_profiles" ADD COLUMN "billed_until" timestamp with time zone DEFAULT '1970-01-01T00:00:00.000Z' NOT NULL;--> statement-breakpoint
ALTER TABLE "verification_docs" ADD COLUMN "sequence" bigint NOT NULL GENERATED ALWAYS AS IDENTITY (sequence name "verification_docs_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1);--> statement-breakpoint
CREATE INDEX "verification_docs_queue" ON "verification_docs" USING btree ("sequence") WHERE "verification_docs"."reviewed_at" is null;