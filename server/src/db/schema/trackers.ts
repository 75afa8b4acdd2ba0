import {
  doublePrecision,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { isoTimestamp, referenceWithinOrg } from "../columns.ts";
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
    batteryPct: integer(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    referenceWithinOrg("trackers_asset_fk", [table.orgId, table.assetId], assets),
    unique("trackers_device_key").on(table.orgId, table.deviceId),
    unique("trackers_asset_key").on(table.assetId),
  ],
);

export type TrackerRow = typeof trackers.$inferSelect;
