import { pgTable, primaryKey, text, unique } from "drizzle-orm/pg-core";
import { MEMBER_ROLES } from "../../domain/roles.ts";
import { isoTimestamp, NOW } from "../columns.ts";
import { entityColumns } from "./organisations.ts";

export const invites = pgTable(
  "invites",
  {
    ...entityColumns,
    email: text().notNull(),
    role: text({ enum: MEMBER_ROLES }).notNull(),
    codeHash: text().notNull(),
    createdAt: isoTimestamp().notNull().default(NOW),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    unique("invites_code_key").on(table.codeHash),
  ],
);
