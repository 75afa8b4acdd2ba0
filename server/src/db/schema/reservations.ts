import { sql } from "drizzle-orm";
import { check, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { RESERVATION_STATUSES } from "../../domain/reservations.ts";
import { CURRENT_XID, isoTimestamp, NOW, referenceWithinOrg, xid8 } from "../columns.ts";
import { assets } from "./assets.ts";
import { members } from "./members.ts";
import { entityColumns } from "./organisations.ts";

// Drizzle cannot declare the exclusion constraint; drizzle/0001_reservation_overlap.sql adds it.
export const reservations = pgTable(
  "reservations",
  {
    ...entityColumns,
    assetId: uuid().notNull(),
    memberId: uuid().notNull(),
    startAt: isoTimestamp().notNull(),
    endAt: isoTimestamp().notNull(),
    status: text({ enum: RESERVATION_STATUSES }).notNull().default("active"),
    reminderSentAt: isoTimestamp(),
    createdAt: isoTimestamp().notNull().default(NOW),
    syncXid: xid8()
      .notNull()
      .default(CURRENT_XID)
      .$onUpdate(() => CURRENT_XID),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    referenceWithinOrg("reservations_asset_fk", [table.orgId, table.assetId], assets),
    referenceWithinOrg("reservations_member_fk", [table.orgId, table.memberId], members),
    check("reservations_range_check", sql`${table.endAt} > ${table.startAt}`),
    index("reservations_asset_index").on(table.assetId, table.endAt),
    index("reservations_end_index").on(table.orgId, table.endAt),
    index("reservations_active_index")
      .on(table.orgId, table.memberId, table.startAt)
      .where(sql`${table.status} = 'active'`),
    index("reservations_sync_index").on(table.orgId, table.syncXid),
  ],
);

export type ReservationRow = typeof reservations.$inferSelect;
