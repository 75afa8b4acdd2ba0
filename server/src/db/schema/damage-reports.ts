import { index, pgTable, primaryKey, smallint, text, unique, uuid } from "drizzle-orm/pg-core";
import { REPORT_STATUSES } from "../../domain/damage.ts";
import { isoTimestamp, referenceWithinOrg } from "../columns.ts";
import { assets } from "./assets.ts";
import { members } from "./members.ts";
import { entityColumns } from "./organisations.ts";
import { photos } from "./photos.ts";
import { transactions } from "./transactions.ts";

export const damageReports = pgTable(
  "damage_reports",
  {
    ...entityColumns,
    assetId: uuid().notNull(),
    transactionId: uuid().notNull(),
    reporterId: uuid().notNull(),
    description: text().notNull(),
    status: text({ enum: REPORT_STATUSES }).notNull().default("open"),
    reportedAt: isoTimestamp().notNull(),
    resolvedAt: isoTimestamp(),
    /** Null on a resolved report when it was closed by the asset's retirement. */
    resolverId: uuid(),
    resolutionNote: text(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    referenceWithinOrg("damage_reports_asset_fk", [table.orgId, table.assetId], assets),
    referenceWithinOrg(
      "damage_reports_transaction_fk",
      [table.orgId, table.transactionId],
      transactions,
    ),
    referenceWithinOrg("damage_reports_reporter_fk", [table.orgId, table.reporterId], members),
    referenceWithinOrg("damage_reports_resolver_fk", [table.orgId, table.resolverId], members),
    unique("damage_reports_transaction_key").on(table.transactionId),
    index("damage_reports_asset_index").on(table.assetId),
    index("damage_reports_status_index").on(table.orgId, table.status, table.resolvedAt, table.id),
  ],
);

export type DamageReportRow = typeof damageReports.$inferSelect;

export const damagePhotos = pgTable(
  "damage_photos",
  {
    ...entityColumns,
    reportId: uuid().notNull(),
    photoIndex: smallint().notNull(),
    photoId: uuid().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    referenceWithinOrg("damage_photos_report_fk", [table.orgId, table.reportId], damageReports),
    referenceWithinOrg("damage_photos_photo_fk", [table.orgId, table.photoId], photos),
    unique("damage_photos_index_key").on(table.orgId, table.reportId, table.photoIndex),
    index("damage_photos_photo_index").on(table.orgId, table.photoId),
  ],
);
