import { and, eq, gt, lte, max, ne } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { getFirstRow } from "../../db/rows.ts";
import { assets } from "../../db/schema/assets.ts";
import { conflicts } from "../../db/schema/conflicts.ts";
import { damageReports } from "../../db/schema/damage-reports.ts";
import { emailOutbox } from "../../db/schema/email-outbox.ts";
import { transactions } from "../../db/schema/transactions.ts";
import { getCalendarDate } from "../../domain/calendar-dates.ts";
import { formatDateTime, formatEndTime } from "../emails/formatting.ts";
import type { EmailItem } from "../emails/templates.ts";
import type { Reminder } from "../reminders/composition.ts";
import { listOverdueAssets } from "../reminders/overdue-reminders.ts";
import type { Recipient } from "../reminders/recipients.ts";

const MAX_SECTION_ITEM_COUNT = 20;

interface Section {
  summary: string;
  items: EmailItem[];
}

function buildSection<Row>(noun: string, rows: Row[], buildItem: (row: Row) => EmailItem): Section {
  const items = rows.slice(0, MAX_SECTION_ITEM_COUNT).map(buildItem);
  if (rows.length > items.length)
    items.push({
      title: `And ${rows.length - items.length} more`,
      detail: `Open Pegboard to see every ${noun}.`,
    });
  return { summary: `${rows.length} ${noun}${rows.length === 1 ? "" : "s"}`, items };
}

async function buildOverdueSection(
  tx: Executor,
  { orgId, timeZone }: Recipient,
  now: string,
): Promise<Section> {
  const rows = await listOverdueAssets(tx, eq(assets.orgId, orgId), now);
  return buildSection("overdue asset", rows, ({ name, holderName, dueAt }) => ({
    title: name,
    detail: `${holderName} · Due ${formatEndTime(dueAt, timeZone)}`,
    chip: "Overdue",
  }));
}

async function buildDamageSection(
  tx: Executor,
  { orgId }: Recipient,
  since: string,
  now: string,
): Promise<Section> {
  // `receivedAt`, because a report that was made offline is new on the day that it arrives.
  const isNew = and(gt(transactions.receivedAt, since), lte(transactions.receivedAt, now));
  const rows = await tx
    .select({ name: assets.name, description: damageReports.description })
    .from(damageReports)
    .innerJoin(
      transactions,
      and(eq(transactions.orgId, orgId), eq(transactions.id, damageReports.transactionId)),
    )
    .innerJoin(assets, and(eq(assets.orgId, orgId), eq(assets.id, damageReports.assetId)))
    .where(and(eq(damageReports.orgId, orgId), ne(damageReports.status, "resolved"), isNew))
    .orderBy(damageReports.reportedAt);
  return buildSection("new damage report", rows, ({ name, description }) => ({
    title: name,
    detail: description ? `Reported: ${description}` : "Reported as damaged",
    chip: "Damaged",
  }));
}

async function buildConflictSection(
  tx: Executor,
  { orgId, timeZone }: Recipient,
): Promise<Section> {
  const rows = await tx
    .select({ name: assets.name, at: transactions.at })
    .from(conflicts)
    .innerJoin(
      transactions,
      and(eq(transactions.orgId, orgId), eq(transactions.id, conflicts.transactionId)),
    )
    .innerJoin(assets, and(eq(assets.orgId, orgId), eq(assets.id, transactions.assetId)))
    .where(and(eq(conflicts.orgId, orgId), eq(conflicts.status, "open")))
    .orderBy(transactions.at);
  return buildSection("open conflict", rows, ({ name, at }) => ({
    title: name,
    detail: `Conflicting action on ${formatDateTime(at, timeZone)}`,
    chip: "Conflict",
  }));
}

async function findPreviousDigestTime(
  tx: Executor,
  { memberId }: Recipient,
): Promise<string | null> {
  const rows = await tx
    .select({ completedAt: max(emailOutbox.completedAt) })
    .from(emailOutbox)
    .where(and(eq(emailOutbox.memberId, memberId), eq(emailOutbox.reminderKind, "digest")));
  return getFirstRow(rows).completedAt;
}

export async function composeDigest(
  tx: Executor,
  recipient: Recipient,
  now: string,
): Promise<Reminder | null> {
  const { isAdmin, isDigestEnabled, timeZone } = recipient;
  if (!isAdmin || !isDigestEnabled) return null;

  const previousTime = await findPreviousDigestTime(tx, recipient);
  // An SMTP outage can delay yesterday's digest into this morning, and it then replaces today's.
  if (previousTime && getCalendarDate(previousTime, timeZone) === getCalendarDate(now, timeZone))
    return null;

  const sections = [
    await buildOverdueSection(tx, recipient, now),
    await buildDamageSection(tx, recipient, previousTime ?? recipient.joinedAt, now),
    await buildConflictSection(tx, recipient),
  ].filter(({ items }) => items.length > 0);
  if (sections.length === 0) return null;

  const summary = new Intl.ListFormat("en-GB").format(sections.map((section) => section.summary));
  return {
    subject: `Morning digest: ${summary}`,
    heading: "Needs attention",
    paragraphs: [`${recipient.orgName} has ${summary}.`],
    items: sections.flatMap(({ items }) => items),
    footer: "To stop this email, turn off Morning digest under More in Pegboard.",
  };
}
