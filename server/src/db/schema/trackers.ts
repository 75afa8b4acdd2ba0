import { sql } from "drizzle-orm";
import {
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { isoTimestamp, NOW, referenceWithinOrg } from "../columns.ts";
import { assets } from "./assets.ts";
import { entityColumns } from "./organisations.ts";

export const trackers = pgTable(
  "trackers",
  {
    ...entityColumns,
    deviceId: text().notNull(),
    assetId: uuid(),
    lastLat: doublePrecision(),
    lastLng: doublePrecision(),
    lastReportAt: isoTimestamp(),
    lastPingAt: isoTimestamp(),
    fixCutoffAt: isoTimestamp(),
    batteryPct: integer(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    referenceWithinOrg("trackers_asset_fk", [table.orgId, table.assetId], assets),
    uniqueIndex("trackers_device_key").on(table.orgId, sql`lower(${table.deviceId})`),
    unique("trackers_asset_key").on(table.assetId),
  ],
);

export type TrackerRow = typeof trackers.$inferSelect;

export const trackerPings = pgTable(
  "tracker_pings",
  {
    orgId: uuid().notNull(),
    trackerId: uuid().notNull(),
    at: isoTimestamp().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    batteryPct: integer(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.trackerId, table.at] }),
    referenceWithinOrg(
      "tracker_pings_tracker_fk",
      [table.orgId, table.trackerId],
      trackers,
    ).onDelete("cascade"),
    index("tracker_pings_at_index").on(table.at),
  ],
);

export const ingestKeys = pgTable(
  "ingest_keys",
  {
    orgId: entityColumns.orgId,
    keyHash: text().notNull(),
    createdAt: isoTimestamp().notNull().default(NOW),
  },
  (table) => [
    primaryKey({ columns: [table.orgId] }),
    unique("ingest_keys_hash_key").on(table.keyHash),
  ],
);
