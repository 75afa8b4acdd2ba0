import { pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { PLANS } from "../../domain/plans.ts";
import { isoTimestamp, NOW } from "../columns.ts";

export const organisations = pgTable("organisations", {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  plan: text({ enum: PLANS }).notNull(),
  timeZone: text().notNull(),
  billingCustomerId: text(),
  createdAt: isoTimestamp().notNull().default(NOW),
});

/** The columns of every table whose rows belong to an organisation. */
export const entityColumns = {
  id: uuid().notNull().defaultRandom(),
  orgId: uuid()
    .notNull()
    .references(() => organisations.id, { onDelete: "cascade" }),
};

/** The deleted organisations whose rows `purgeDeletedOrganisations` has yet to erase. */
export const organisationDeletions = pgTable(
  "organisation_deletions",
  { orgId: entityColumns.orgId, requestedAt: isoTimestamp().notNull().default(NOW) },
  (table) => [primaryKey({ columns: [table.orgId] })],
);
