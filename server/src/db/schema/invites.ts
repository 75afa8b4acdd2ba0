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
    /** The admin who last issued the code. */
    inviterId: uuid().notNull(),
    codeHash: text().notNull(),
    createdAt: isoTimestamp().notNull().default(NOW),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    referenceWithinOrg("invites_member_fk", [table.orgId, table.memberId], members),
    referenceWithinOrg("invites_inviter_fk", [table.orgId, table.inviterId], members),
    unique("invites_email_key").on(table.orgId, table.email),
    unique("invites_code_key").on(table.codeHash),
  ],
);
