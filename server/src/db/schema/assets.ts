import { sql } from "drizzle-orm";
import {
  check,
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
import { STORED_STATUSES } from "../../domain/asset-status.ts";
import { CODE_FORMATS } from "../../domain/tag-codes.ts";
import { CURRENT_XID, isoTimestamp, NOW, referenceWithinOrg, xid8 } from "../columns.ts";
import { members } from "./members.ts";
import { entityColumns } from "./organisations.ts";
import { photos } from "./photos.ts";

export const TAG_CONSTRAINT = "assets_tag_key";

export const assets = pgTable(
  "assets",
  {
    ...entityColumns,
    /** From the request that created the asset, if it gave one. */
    clientId: uuid(),
    name: text().notNull(),
    category: text().notNull().default(""),
    tagCode: text().notNull(),
    normalizedTagCode: text().notNull(),
    codeFormat: text({ enum: CODE_FORMATS }).notNull().default("qr"),
    serial: text(),
    notes: text(),
    photoId: uuid(),
    status: text({ enum: STORED_STATUSES }).notNull().default("available"),
    statusChangedAt: isoTimestamp().notNull().default(NOW),
    holderId: uuid(),
    jobNumber: text(),
    dueAt: isoTimestamp(),
    custodyId: uuid(),
    custodyAt: isoTimestamp(),
    lastLat: doublePrecision(),
    lastLng: doublePrecision(),
    lastLocAt: isoTimestamp(),
    createdAt: isoTimestamp().notNull().default(NOW),
    version: integer()
      .notNull()
      .default(1)
      .$onUpdate(() => sql`"assets"."version" + 1`),
    syncXid: xid8()
      .notNull()
      .default(CURRENT_XID)
      .$onUpdate(() => CURRENT_XID),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    referenceWithinOrg("assets_holder_fk", [table.orgId, table.holderId], members),
    referenceWithinOrg("assets_photo_fk", [table.orgId, table.photoId], photos),
    unique(TAG_CONSTRAINT).on(table.orgId, table.normalizedTagCode),
    uniqueIndex("assets_client_id_key")
      .on(table.orgId, table.clientId)
      .where(sql`${table.clientId} is not null`),
    index("assets_sync_index").on(table.orgId, table.syncXid),
    index("assets_photo_index")
      .on(table.orgId, table.photoId)
      .where(sql`${table.photoId} is not null`),
    check(
      "assets_holder_required_check",
      sql`${table.status} <> 'checked_out' or ${table.holderId} is not null`,
    ),
    check(
      "assets_holder_absent_check",
      sql`${table.status} not in ('available', 'retired') or ${table.holderId} is null`,
    ),
  ],
);

export type AssetRow = typeof assets.$inferSelect;
