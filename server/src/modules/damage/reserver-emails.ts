import { and, eq, gt } from "drizzle-orm";
import { NOW } from "../../db/columns.ts";
import type { Executor } from "../../db/database.ts";
import type { AssetRow } from "../../db/schema/assets.ts";
import type { DamageReportRow } from "../../db/schema/damage-reports.ts";
import { members, users } from "../../db/schema/members.ts";
import { reservations } from "../../db/schema/reservations.ts";
import { enqueueEmail } from "../emails/outbox.ts";
import { getOrganisation } from "../organisations/queries.ts";

/** Returns the earliest unfinished reservation of each member who has an email address. */
function listUpcomingReservations(tx: Executor, asset: AssetRow) {
  return tx
    .selectDistinctOn([reservations.memberId], {
      memberId: reservations.memberId,
      email: users.email,
      startAt: reservations.startAt,
      endAt: reservations.endAt,
    })
    .from(reservations)
    .innerJoin(members, and(eq(members.orgId, asset.orgId), eq(members.id, reservations.memberId)))
    .innerJoin(users, and(eq(users.orgId, asset.orgId), eq(users.id, members.authUserId)))
    .where(
      and(
        eq(reservations.orgId, asset.orgId),
        eq(reservations.assetId, asset.id),
        eq(reservations.status, "active"),
        gt(reservations.endAt, NOW),
      ),
    )
    .orderBy(reservations.memberId, reservations.startAt);
}

/** Warns everyone but the reporter who has reserved `asset` for now or later. */
export async function enqueueReserverEmails(
  tx: Executor,
  asset: AssetRow,
  report: DamageReportRow,
): Promise<void> {
  const { timeZone } = await getOrganisation(tx, asset.orgId);
  const dateFormat = new Intl.DateTimeFormat("en-GB", { dateStyle: "full", timeZone });

  for (const reservation of await listUpcomingReservations(tx, asset)) {
    if (reservation.memberId === report.reporterId) continue;
    await enqueueEmail(tx, {
      orgId: asset.orgId,
      deduplicationKey: `damage:${report.id}:${reservation.memberId}`,
      recipient: reservation.email,
      subject: `${asset.name} is damaged and may not be ready for you`,
      heading: "Equipment you reserved is damaged",
      paragraphs: [
        `${asset.name} cannot be checked out until it is repaired. Your reservation stays. Ask an admin whether it will be ready, or reserve something else in Pegboard.`,
      ],
      items: [
        { title: "Damage", detail: report.description || "No description" },
        { title: "Your reservation", detail: dateFormat.format(new Date(reservation.startAt)) },
      ],
    });
  }
}
