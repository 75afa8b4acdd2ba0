import { and, eq, isNotNull, lt, notExists, sql, type SQL } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { assets } from "../../db/schema/assets.ts";
import { members } from "../../db/schema/members.ts";
import { overdueReminders } from "../../db/schema/overdue-reminders.ts";
import type { Dependencies } from "../../dependencies.ts";
import { isOverdue } from "../../domain/asset-status.ts";
import { splitIntoBatches } from "../../domain/batches.ts";
import { formatEndTime, summarizeNames } from "../emails/formatting.ts";
import { enqueueReminder } from "../emails/outbox.ts";
import type { Reminder } from "./composition.ts";
import type { Recipient } from "./recipients.ts";

interface OverdueAsset {
  orgId: string;
  assetId: string;
  name: string;
  jobNumber: string | null;
  dueAt: string;
  memberId: string;
  holderName: string;
}

/** Longest overdue first. `condition` can refer to the asset and to its holder's row in `members`. */
export async function listOverdueAssets(
  db: Executor,
  condition: SQL | undefined,
  now: string,
): Promise<OverdueAsset[]> {
  const { orgId, id: assetId, name, status, jobNumber, dueAt } = assets;
  const rows = await db
    .select({
      orgId,
      assetId,
      name,
      status,
      jobNumber,
      dueAt,
      memberId: members.id,
      holderName: members.displayName,
    })
    .from(assets)
    .innerJoin(members, and(eq(members.orgId, orgId), eq(members.id, assets.holderId)))
    .where(and(lt(dueAt, now), condition))
    .orderBy(dueAt, name);
  return rows.filter((row): row is typeof row & OverdueAsset => isOverdue(row, now));
}

function matchAwaitingReminder(db: Executor): SQL | undefined {
  const sentReminder = db
    .select()
    .from(overdueReminders)
    .where(
      and(
        eq(overdueReminders.orgId, assets.orgId),
        eq(overdueReminders.assetId, assets.id),
        eq(overdueReminders.memberId, assets.holderId),
        eq(overdueReminders.dueAt, assets.dueAt),
      ),
    );
  return and(eq(members.active, true), isNotNull(members.authUserId), notExists(sentReminder));
}

async function recordReminders(tx: Executor, overdueAssets: OverdueAsset[]): Promise<void> {
  const { orgId, assetId, memberId } = overdueReminders;
  for (const batch of splitIntoBatches(overdueAssets)) {
    await tx
      .insert(overdueReminders)
      .values(batch)
      .onConflictDoUpdate({
        target: [orgId, assetId, memberId],
        set: { dueAt: sql`excluded.due_at` },
      });
  }
}

export async function enqueueOverdueReminders({ db }: Dependencies, now: Date): Promise<void> {
  const overdueAssets = await listOverdueAssets(db, matchAwaitingReminder(db), now.toISOString());
  const orgIdsByHolderId = new Map(overdueAssets.map(({ memberId, orgId }) => [memberId, orgId]));
  for (const [memberId, orgId] of orgIdsByHolderId)
    await enqueueReminder(db, "overdue", { orgId, memberId }, now.toISOString());
}

export async function composeOverdueReminder(
  tx: Executor,
  { orgId, memberId, timeZone }: Recipient,
  now: string,
): Promise<Reminder | null> {
  const isHeld = and(eq(assets.orgId, orgId), eq(assets.holderId, memberId));
  const overdueAssets = await listOverdueAssets(tx, and(isHeld, matchAwaitingReminder(tx)), now);
  if (overdueAssets.length === 0) return null;

  return {
    subject: `Overdue: ${summarizeNames(overdueAssets)}`,
    heading: overdueAssets.length === 1 ? "Time to bring it back" : "Time to bring these back",
    paragraphs: [
      "Check in what you have finished with. If you need more time, change the due date in Pegboard.",
    ],
    items: overdueAssets.map(({ name, dueAt, jobNumber }) => ({
      title: name,
      detail: `Due ${formatEndTime(dueAt, timeZone)}${jobNumber ? ` · Job ${jobNumber}` : ""}`,
      chip: "Overdue",
    })),
    markAsSent: () => recordReminders(tx, overdueAssets),
  };
}
