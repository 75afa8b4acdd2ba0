import { pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { isoTimestamp, referenceWithinOrg } from "../columns.ts";
import { assets } from "./assets.ts";
import { members } from "./members.ts";
import { entityColumns } from "./organisations.ts";

/** The last `dueAt` of an asset about which a member was emailed. */
export const overdueReminders = pgTable(
  "overdue_reminders",
  {
    orgId: entityColumns.orgId,
    assetId: uuid().notNull(),
    memberId: uuid().notNull(),
    dueAt: isoTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.assetId, table.memberId] }),
    referenceWithinOrg("overdue_reminders_asset_fk", [table.orgId, table.assetId], assets),
    referenceWithinOrg("overdue_reminders_member_fk", [table.orgId, table.memberId], members),
  ],
);
