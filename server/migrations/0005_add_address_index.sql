CREATE TYPE "public"."street_source" AS ENUM('starter', 'import');--> statement-breakpoint
CREATE TABLE "address_points" (
	"segment_id" integer NOT NULL,
	"number" integer NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	CONSTRAINT "address_points_segment_id_number_pk" PRIMARY KEY("segment_id","number")
);
--> statement-breakpoint
CREATE TABLE "cities" (
	"id" integer PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"state" text NOT NULL,
	"search_key" text NOT NULL,
	"rank" integer,
	"street_source" "street_source",
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "street_segments" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "street_segments_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"street_id" integer NOT NULL,
	"name" text NOT NULL,
	"district" text,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "street_terms" (
	"value" text PRIMARY KEY NOT NULL,
	"typo_keys" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "streets" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "streets_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"city_id" integer NOT NULL,
	"search_key" text NOT NULL,
	"lexemes" "tsvector" NOT NULL,
	"district_count" integer NOT NULL,
	"house_count" integer NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
ALTER TABLE "address_points" ADD CONSTRAINT "address_points_segment_id_street_segments_id_fk" FOREIGN KEY ("segment_id") REFERENCES "public"."street_segments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "street_segments" ADD CONSTRAINT "street_segments_street_id_streets_id_fk" FOREIGN KEY ("street_id") REFERENCES "public"."streets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "streets" ADD CONSTRAINT "streets_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "address_points_position" ON "address_points" USING gist (point(radians("lng"), asinh(tan(radians("lat")))));--> statement-breakpoint
CREATE INDEX "cities_search_key" ON "cities" USING btree ("search_key");--> statement-breakpoint
CREATE INDEX "cities_with_streets" ON "cities" USING btree ("lat") WHERE "cities"."street_source" is not null;--> statement-breakpoint
CREATE INDEX "street_segments_street" ON "street_segments" USING btree ("street_id");--> statement-breakpoint
CREATE INDEX "street_segments_position" ON "street_segments" USING gist (point(radians("lng"), asinh(tan(radians("lat")))));--> statement-breakpoint
CREATE INDEX "street_terms_typo_keys" ON "street_terms" USING gin ("typo_keys");--> statement-breakpoint
CREATE UNIQUE INDEX "streets_city_search_key" ON "streets" USING btree ("city_id","search_key");--> statement-breakpoint
CREATE INDEX "streets_lexemes" ON "streets" USING gin ("lexemes");