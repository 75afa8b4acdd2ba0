import { addHours } from "date-fns";
import { and, eq, gt, isNotNull, isNull, lte, sql, type SQL } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { assets } from "../../db/schema/assets.ts";
import { members } from "../../db/schema/members.ts";
import { reservations } from "../../db/schema/reservations.ts";
import type { Dependencies } from "../../dependencies.ts";
import { isOutOfService } from "../../domain/damage.ts";
import { formatTimeRange, summarizeNames } from "../emails/formatting.ts";
import { enqueueReminder } from "../emails/outbox.ts";
import { updateReservations } from "../reservations/queries.ts";
import type { Reminder } from "./composition.ts";
import type { Recipient } from "./recipients.ts";

const LEAD_TIME_HOURS = 24;

function matchAwaitingReminder(now: string): SQL | undefined {
  return and(
    eq(reservations.status, "active"),
    isNull(reservations.reminderSentAt),
    lte(reservations.startAt, addHours(now, LEAD_TIME_HOURS).toISOString()),
    gt(reservations.endAt, now),
    // A member who reserves from this moment on needs no reminder.
    gt(reservations.startAt, reservations.createdAt),
  );
}

export async function enqueueReservationReminders({ db }: Dependencies, now: Date): Promise<void> {
  const reservers = await db
    .selectDistinct({ orgId: members.orgId, memberId: members.id })
    .from(reservations)
    .innerJoin(
      members,
      and(eq(members.orgId, reservations.orgId), eq(members.id, reservations.memberId)),
    )
    .where(and(matchAwaitingReminder(now.toISOString()), isNotNull(members.authUserId)));
  for (const reserver of reservers)
    await enqueueReminder(db, "reservation", reserver, now.toISOString());
}

export async function composeReservationReminder(
  tx: Executor,
  { orgId, memberId, timeZone }: Recipient,
  now: string,
): Promise<Reminder | null> {
  const { id, startAt, endAt } = reservations;
  const rows = await tx
    .select({ id, startAt, endAt, name: assets.name, assetStatus: assets.status })
    .from(reservations)
    .innerJoin(assets, and(eq(assets.orgId, orgId), eq(assets.id, reservations.assetId)))
    .where(
      and(
        eq(reservations.orgId, orgId),
        eq(reservations.memberId, memberId),
        matchAwaitingReminder(now),
      ),
    )
    .orderBy(startAt, assets.name);
  if (rows.length === 0) return null;

  const isListed = sql`${id} = any(${sql.param(rows.map((row) => row.id))})`;
  return {
    subject: `Reservation reminder: ${summarizeNames(rows)}`,
    heading: "Reserved for you",
    paragraphs: [
      "Scan each tag in Pegboard when you pick it up. If your plans have changed, cancel under Reservations so that others can use it.",
    ],
    items: rows.map(({ name: title, assetStatus, ...range }) => {
      const dates = formatTimeRange(range, timeZone);
      return isOutOfService({ status: assetStatus })
        ? { title, detail: `${dates}. It cannot go out until it is repaired.`, chip: "Damaged" }
        : { title, detail: dates, chip: "Reserved" };
    }),
    markAsSent: () => updateReservations(tx, orgId, isListed, { reminderSentAt: now }),
  };
}
