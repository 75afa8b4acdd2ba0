import { pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core";
import { MEMBER_ROLES } from "../../domain/roles.ts";
import { isoTimestamp, NOW, referenceWithinOrg } from "../columns.ts";
import { members } from "./members.ts";
import { entityColumns } from "./organisations.ts";

export const invites = pgTable(
  "invites",
  {
    ...entityColumns,
    email: text().notNull(),
    role: text({ enum: MEMBER_ROLES }).notNull(),
    /** The member without an account whom this invite gives one. Null for a new member. */
    memberId: uuid(),
    codeHash: text().notNull(),
    createdAt: isoTimestamp().notNull().default(NOW),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    referenceWithinOrg("invites_member_fk", [table.orgId, table.memberId], members),
    unique("invites_code_key").on(table.codeHash),
  ],
);
