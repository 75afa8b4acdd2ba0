import { addSeconds } from "date-fns";
import { and, isNull, lte, or } from "drizzle-orm";
import { runInTransaction, type Executor } from "../../db/database.ts";
import { matchRow } from "../../db/rows.ts";
import { emailOutbox } from "../../db/schema/email-outbox.ts";
import type { Dependencies } from "../../dependencies.ts";

const MAX_RETRY_DELAY_SECONDS = 900;

export interface Email {
  orgId: string;
  /** A second email with the same key in the organisation is not queued. */
  deduplicationKey: string;
  recipient: string;
  subject: string;
  heading: string;
  paragraphs: string[];
  /** A code for the recipient to type, shown large. */
  code?: string;
  link?: { label: string; url: string };
  items?: { title: string; detail: string }[];
}

function renderText({ heading, paragraphs, code, link, items = [] }: Email): string {
  const itemLines = items.map(({ title, detail }) => `- ${title}: ${detail}`).join("\n");
  return [heading, ...paragraphs, itemLines, code, link && `${link.label}: ${link.url}`]
    .filter(Boolean)
    .join("\n\n");
}

/** Queues an email in the caller's transaction: it is sent if and only if that commits. */
export async function enqueueEmail(tx: Executor, email: Email): Promise<void> {
  const { orgId, deduplicationKey, recipient, subject } = email;
  await tx
    .insert(emailOutbox)
    .values({ orgId, deduplicationKey, recipient, subject, textBody: renderText(email) })
    .onConflictDoNothing();
}

/** Returns false when no email is due. The row lock keeps other processes from sending the same one. */
function sendNextEmail({ db, mailer, logger }: Dependencies, now: Date): Promise<boolean> {
  return runInTransaction(db, async (tx) => {
    const isDue = and(
      isNull(emailOutbox.sentAt),
      or(isNull(emailOutbox.retryAt), lte(emailOutbox.retryAt, now.toISOString())),
    );
    const [email] = await tx
      .select()
      .from(emailOutbox)
      .where(isDue)
      .limit(1)
      .for("update", { skipLocked: true });
    if (!email) return false;

    const condition = matchRow(emailOutbox, email.orgId, email.id);
    try {
      await mailer.sendMail({ to: email.recipient, subject: email.subject, text: email.textBody });
      await tx
        .update(emailOutbox)
        .set({ sentAt: now.toISOString(), textBody: "" })
        .where(condition);
    } catch (error) {
      logger.warn({ error, emailId: email.id }, "email delivery failed");
      const attemptCount = email.attemptCount + 1;
      const retryAt = addSeconds(
        now,
        Math.min(MAX_RETRY_DELAY_SECONDS, 2 ** attemptCount),
      ).toISOString();
      await tx.update(emailOutbox).set({ attemptCount, retryAt }).where(condition);
    }
    return true;
  });
}

export async function sendPendingEmails(dependencies: Dependencies, now: Date): Promise<void> {
  let hasMore = true;
  while (hasMore) hasMore = await sendNextEmail(dependencies, now);
}
