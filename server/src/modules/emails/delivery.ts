import { addSeconds } from "date-fns";
import { and, isNull, lte, or, sql } from "drizzle-orm";
import { runInTransaction, type Executor } from "../../db/database.ts";
import { matchRow } from "../../db/rows.ts";
import { emailOutbox, type OutboxRow } from "../../db/schema/email-outbox.ts";
import type { Dependencies } from "../../dependencies.ts";
import { composeReminder } from "../reminders/composition.ts";
import type { Message } from "./outbox.ts";
import { isMessageRejection, sendMessage } from "./smtp.ts";

const MAX_OUTAGE_RETRY_SECONDS = 300;
const MAX_REJECTION_RETRY_SECONDS = 86_400;

// A stored message can hold an invite or reset code, and the address of a since-deleted account.
const CLEARED_MESSAGE: Message = { recipient: "", subject: "", textBody: "", htmlBody: "" };

export interface Delivery {
  message: Message;
  /** Runs after SMTP accepts the message, in the transaction that completes its row. */
  markAsSent?: () => Promise<void>;
}

/** The lock keeps other processes from sending the same email. Invites and resets precede reminders. */
async function lockNextEmail(tx: Executor, now: string): Promise<OutboxRow | undefined> {
  const { completedAt, retryAt, reminderKind, createdAt } = emailOutbox;
  const [email] = await tx
    .select()
    .from(emailOutbox)
    .where(and(isNull(completedAt), or(isNull(retryAt), lte(retryAt, now))))
    .orderBy(sql`${reminderKind} nulls first`, createdAt)
    .limit(1)
    .for("update", { skipLocked: true });
  return email;
}

async function updateEmail(
  tx: Executor,
  { orgId, id }: OutboxRow,
  changes: Partial<OutboxRow>,
): Promise<void> {
  await tx
    .update(emailOutbox)
    .set(changes)
    .where(matchRow(emailOutbox, orgId, id));
}

function scheduleRetry(tx: Executor, email: OutboxRow, error: unknown, now: string): Promise<void> {
  const attemptCount = email.attemptCount + 1;
  const maxSeconds = isMessageRejection(error)
    ? MAX_REJECTION_RETRY_SECONDS
    : MAX_OUTAGE_RETRY_SECONDS;
  const retryAt = addSeconds(now, Math.min(maxSeconds, 2 ** attemptCount)).toISOString();
  return updateEmail(tx, email, { attemptCount, retryAt });
}

/** Returns the email that it processed, or undefined when none is due or SMTP is unavailable. */
function processNextEmail(
  { db, mailer, logger }: Dependencies,
  now: string,
  signal?: AbortSignal,
): Promise<OutboxRow | undefined> {
  return runInTransaction(db, async (tx) => {
    const email = await lockNextEmail(tx, now);
    if (!email) return undefined;

    const { orgId, memberId, reminderKind } = email;
    const delivery: Delivery | null =
      reminderKind && memberId
        ? await composeReminder(tx, reminderKind, { orgId, memberId }, now)
        : { message: email };
    try {
      if (delivery) await sendMessage(mailer, delivery.message, signal);
    } catch (error) {
      logger.warn({ error, emailId: email.id }, "email delivery failed");
      await scheduleRetry(tx, email, error, now);
      return isMessageRejection(error) ? email : undefined;
    }
    await delivery?.markAsSent?.();
    await updateEmail(tx, email, { ...CLEARED_MESSAGE, completedAt: now });
    return email;
  });
}

/** Stops at the first connection failure, so a stalled SMTP server costs one timeout per run. */
export async function sendPendingEmails(
  dependencies: Dependencies,
  now: Date,
  signal?: AbortSignal,
): Promise<void> {
  while (!signal?.aborted) {
    const email = await processNextEmail(dependencies, now.toISOString(), signal);
    if (!email) return;
    if (email.reminderKind === "reservation")
      dependencies.changes.publish(email.orgId, ["reservations"]);
  }
}
