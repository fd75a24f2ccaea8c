DROP INDEX "catalog_items_seller";--> statement-breakpoint
CREATE INDEX "catalog_items_seller" ON "catalog_items" USING btree ("seller_id","category","price_cents","sequence");