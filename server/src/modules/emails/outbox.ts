import { subDays } from "date-fns";
import { lt } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { emailOutbox, type OutboxRow, type ReminderKind } from "../../db/schema/email-outbox.ts";
import type { Dependencies } from "../../dependencies.ts";
import { renderHtml, renderText, type EmailContent } from "./templates.ts";

const RETENTION_DAYS = 30;

export interface Email extends EmailContent {
  orgId: string;
  /** A second email with the same key in the organisation is not queued. */
  deduplicationKey: string;
  recipient: string;
}

export type Message = Pick<OutboxRow, "recipient" | "subject" | "textBody" | "htmlBody">;

export function renderMessage(recipient: string, content: EmailContent): Message {
  const { subject } = content;
  return { recipient, subject, textBody: renderText(content), htmlBody: renderHtml(content) };
}

/** Queues an email in the caller's transaction: it is sent if and only if that commits. */
export async function enqueueEmail(tx: Executor, email: Email): Promise<void> {
  const { orgId, deduplicationKey, recipient } = email;
  await tx
    .insert(emailOutbox)
    .values({ orgId, deduplicationKey, ...renderMessage(recipient, email) })
    .onConflictDoNothing();
}

/**
 * Queues a reminder, once per `scheduledAt` and unless the member has one of this kind pending.
 * It is composed at each delivery attempt, so it never names what was returned or cancelled since.
 */
export async function enqueueReminder(
  db: Executor,
  reminderKind: ReminderKind,
  { orgId, memberId }: { orgId: string; memberId: string },
  scheduledAt: string,
): Promise<void> {
  const deduplicationKey = `${reminderKind}:${memberId}:${scheduledAt}`;
  await db
    .insert(emailOutbox)
    .values({ orgId, deduplicationKey, reminderKind, memberId, createdAt: scheduledAt })
    .onConflictDoNothing();
}

export async function pruneOutbox({ db }: Dependencies, now: Date): Promise<void> {
  await db
    .delete(emailOutbox)
    .where(lt(emailOutbox.createdAt, subDays(now, RETENTION_DAYS).toISOString()));
}
