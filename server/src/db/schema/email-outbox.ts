import { sql } from "drizzle-orm";
import {
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { isoTimestamp, NOW, referenceWithinOrg } from "../columns.ts";
import { members } from "./members.ts";
import { entityColumns } from "./organisations.ts";

const REMINDER_KINDS = ["reservation", "overdue", "damage", "digest"] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** A row holds either a finished message, or the `reminderKind` and `memberId` to compose one from. */
export const emailOutbox = pgTable(
  "email_outbox",
  {
    ...entityColumns,
    deduplicationKey: text().notNull(),
    recipient: text().notNull().default(""),
    subject: text().notNull().default(""),
    textBody: text().notNull().default(""),
    htmlBody: text().notNull().default(""),
    reminderKind: text({ enum: REMINDER_KINDS }),
    memberId: uuid(),
    attemptCount: integer().notNull().default(0),
    retryAt: isoTimestamp(),
    createdAt: isoTimestamp().notNull().default(NOW),
    /** When SMTP accepted the email, or when a reminder was found to have no content. */
    completedAt: isoTimestamp(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    referenceWithinOrg("email_outbox_member_fk", [table.orgId, table.memberId], members),
    unique("email_outbox_deduplication_key").on(table.orgId, table.deduplicationKey),
    uniqueIndex("email_outbox_pending_reminder_key")
      .on(table.memberId, table.reminderKind)
      .where(sql`${table.completedAt} is null`),
    index("email_outbox_pending_index")
      .on(table.reminderKind.nullsFirst(), table.createdAt)
      .where(sql`${table.completedAt} is null`),
    index("email_outbox_member_index").on(table.memberId, table.completedAt),
  ],
);

export type OutboxRow = typeof emailOutbox.$inferSelect;
