import { and, eq, gt, inArray, ne } from "drizzle-orm";
import { NOW } from "../../db/columns.ts";
import type { Executor } from "../../db/database.ts";
import type { AssetRow } from "../../db/schema/assets.ts";
import type { DamageReportRow } from "../../db/schema/damage-reports.ts";
import { members } from "../../db/schema/members.ts";
import { reservations } from "../../db/schema/reservations.ts";
import { formatTimeRange } from "../emails/formatting.ts";
import { enqueueEmail } from "../emails/outbox.ts";
import { listRecipients } from "../reminders/recipients.ts";
import { selectReservations } from "../reservations/queries.ts";

/** Warns everyone but the reporter who has reserved `asset` for now or later. */
export async function enqueueReserverEmails(
  tx: Executor,
  { id: assetId, orgId, name }: AssetRow,
  report: DamageReportRow,
): Promise<void> {
  const upcomingReservations = await selectReservations(
    tx,
    orgId,
    and(
      eq(reservations.assetId, assetId),
      eq(reservations.status, "active"),
      gt(reservations.endAt, NOW),
      ne(reservations.memberId, report.reporterId),
    ),
  );
  const memberIds = upcomingReservations.map(({ memberId }) => memberId);
  const isReserver = and(eq(members.orgId, orgId), inArray(members.id, memberIds));

  for (const { memberId, email, timeZone } of await listRecipients(tx, isReserver)) {
    const timeRanges = upcomingReservations
      .filter((reservation) => reservation.memberId === memberId)
      .map((reservation) => formatTimeRange(reservation, timeZone));
    await enqueueEmail(tx, {
      orgId,
      deduplicationKey: `damage:${report.id}:${memberId}`,
      recipient: email,
      subject: `${name} is damaged and may not be ready for you`,
      heading: "Equipment you reserved is damaged",
      paragraphs: [
        `It cannot be checked out until it is repaired. You still have it reserved for ${timeRanges.join("; ")}.`,
        "Ask an admin whether it will be ready, or reserve something else in Pegboard.",
      ],
      items: [{ title: name, detail: report.description || "No description", chip: "Damaged" }],
    });
  }
}
