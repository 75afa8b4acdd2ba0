import { boolean, index, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core";
import { MEMBER_ROLES } from "../../domain/roles.ts";
import { CURRENT_XID, isoTimestamp, NOW, referenceWithinOrg, xid8 } from "../columns.ts";
import { entityColumns } from "./organisations.ts";

/** Sign-in credentials. A member who was added by name only has no user. */
export const users = pgTable(
  "users",
  {
    ...entityColumns,
    /** Lower case. */
    email: text().notNull(),
    passwordHash: text().notNull(),
    resetCodeHash: text(),
    resetExpiresAt: isoTimestamp(),
    isDigestEnabled: boolean().notNull().default(true),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    unique("users_email_key").on(table.email),
  ],
);

export const PIN_CONSTRAINT = "members_pin_key";

export const members = pgTable(
  "members",
  {
    ...entityColumns,
    authUserId: uuid(),
    displayName: text().notNull(),
    role: text({ enum: MEMBER_ROLES }).notNull(),
    kioskPinHash: text(),
    active: boolean().notNull().default(true),
    createdAt: isoTimestamp().notNull().default(NOW),
    /** Set when the member deleted their account. The anonymised row stays for the history. */
    deletedAt: isoTimestamp(),
    syncXid: xid8()
      .notNull()
      .default(CURRENT_XID)
      .$onUpdate(() => CURRENT_XID),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    referenceWithinOrg("members_user_fk", [table.orgId, table.authUserId], users),
    unique("members_user_key").on(table.authUserId),
    unique(PIN_CONSTRAINT).on(table.orgId, table.kioskPinHash),
    index("members_sync_index").on(table.orgId, table.syncXid),
  ],
);
