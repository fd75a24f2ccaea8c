CREATE TABLE "postal_codes" (
	"code" text NOT NULL,
	"segment_id" integer NOT NULL,
	"row_count" integer NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	CONSTRAINT "postal_codes_code_segment_id_pk" PRIMARY KEY("code","segment_id")
);
--> statement-breakpoint
ALTER TABLE "postal_codes" ADD CONSTRAINT "postal_codes_segment_id_street_segments_id_fk" FOREIGN KEY ("segment_id") REFERENCES "public"."street_segments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "postal_codes_segment" ON "postal_codes" USING btree ("segment_id");