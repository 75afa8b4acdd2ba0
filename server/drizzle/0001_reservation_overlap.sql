CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_overlap_exclusion"
  EXCLUDE USING gist ("asset_id" WITH =, tstzrange("start_at", "end_at") WITH &&)
  WHERE ("status" = 'active');
