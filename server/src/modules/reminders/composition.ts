import type { Executor } from "../../db/database.ts";
import { matchRow } from "../../db/rows.ts";
import type { ReminderKind } from "../../db/schema/email-outbox.ts";
import { members } from "../../db/schema/members.ts";
import { composeDamageWarning } from "../damage/reserver-emails.ts";
import { composeDigest } from "../digest/content.ts";
import type { Delivery } from "../emails/delivery.ts";
import { renderMessage } from "../emails/outbox.ts";
import type { EmailContent } from "../emails/templates.ts";
import { composeOverdueReminder } from "./overdue-reminders.ts";
import { listRecipients, type Recipient } from "./recipients.ts";
import { composeReservationReminder } from "./reservation-reminders.ts";

export type Reminder = EmailContent & Pick<Delivery, "markAsSent">;

type Composer = (tx: Executor, recipient: Recipient, now: string) => Promise<Reminder | null>;

const COMPOSERS: Record<ReminderKind, Composer> = {
  reservation: composeReservationReminder,
  overdue: composeOverdueReminder,
  damage: composeDamageWarning,
  digest: composeDigest,
};

/** Builds a reminder from the state at `now`. Returns null when it has no recipient or no content. */
export async function composeReminder(
  tx: Executor,
  kind: ReminderKind,
  { orgId, memberId }: Pick<Recipient, "orgId" | "memberId">,
  now: string,
): Promise<Delivery | null> {
  const [recipient] = await listRecipients(tx, matchRow(members, orgId, memberId));
  if (!recipient) return null;
  const reminder = await COMPOSERS[kind](tx, recipient, now);
  if (!reminder) return null;

  const timeZoneName = recipient.timeZone.replaceAll("_", " ");
  const footer = [`${recipient.orgName} · Times are in ${timeZoneName}.`, reminder.footer]
    .filter(Boolean)
    .join(" ");
  return {
    message: renderMessage(recipient.email, { ...reminder, footer }),
    markAsSent: reminder.markAsSent,
  };
}
