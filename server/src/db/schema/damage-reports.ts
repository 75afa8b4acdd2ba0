import { index, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core";
import { isoTimestamp, referenceWithinOrg } from "../columns.ts";
import { assets } from "./assets.ts";
import { members } from "./members.ts";
import { entityColumns } from "./organisations.ts";
import { transactions } from "./transactions.ts";

export const damageReports = pgTable(
  "damage_reports",
  {
    ...entityColumns,
    assetId: uuid().notNull(),
    transactionId: uuid().notNull(),
    reporterId: uuid().notNull(),
    description: text().notNull(),
    status: text({ enum: ["open", "in_repair", "resolved"] })
      .notNull()
      .default("open"),
    reportedAt: isoTimestamp().notNull(),
    resolvedAt: isoTimestamp(),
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
    unique("damage_reports_transaction_key").on(table.transactionId),
    index("damage_reports_asset_index").on(table.assetId),
  ],
);
