import { integer, pgTable, primaryKey, text, unique } from "drizzle-orm/pg-core";
import { isoTimestamp } from "../columns.ts";
import { entityColumns } from "./organisations.ts";

export const emailOutbox = pgTable(
  "email_outbox",
  {
    ...entityColumns,
    deduplicationKey: text().notNull(),
    recipient: text().notNull(),
    subject: text().notNull(),
    textBody: text().notNull(),
    attemptCount: integer().notNull().default(0),
    retryAt: isoTimestamp(),
    sentAt: isoTimestamp(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    unique("email_outbox_deduplication_key").on(table.orgId, table.deduplicationKey),
  ],
);
