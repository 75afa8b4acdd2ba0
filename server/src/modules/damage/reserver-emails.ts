import { and, eq, gt, inArray, ne, type SQL } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { assets } from "../../db/schema/assets.ts";
import { damageReports, type DamageReportRow } from "../../db/schema/damage-reports.ts";
import { reservations } from "../../db/schema/reservations.ts";
import { formatTimeRange } from "../emails/formatting.ts";
import { enqueueReminder } from "../emails/outbox.ts";
import type { Reminder } from "../reminders/composition.ts";
import type { Recipient } from "../reminders/recipients.ts";
import { selectReservations } from "../reservations/queries.ts";

function matchUpcoming(now: string, ...conditions: SQL[]): SQL | undefined {
  return and(eq(reservations.status, "active"), gt(reservations.endAt, now), ...conditions);
}

/** Warns everyone but the reporter who has reserved the report's asset for now or later. */
export async function enqueueReserverEmails(
  tx: Executor,
  { orgId, assetId, reporterId }: DamageReportRow,
): Promise<void> {
  const now = new Date().toISOString();
  const affected = await selectReservations(
    tx,
    orgId,
    matchUpcoming(now, eq(reservations.assetId, assetId), ne(reservations.memberId, reporterId)),
  );
  // A fixed order keeps two reports that share reservers from deadlocking on the outbox's unique index.
  for (const memberId of new Set(affected.map((reservation) => reservation.memberId).sort())) {
    await enqueueReminder(tx, "damage", { orgId, memberId }, now);
  }
}

export async function composeDamageWarning(
  tx: Executor,
  { orgId, memberId, timeZone }: Recipient,
  now: string,
): Promise<Reminder | null> {
  const upcoming = await selectReservations(
    tx,
    orgId,
    matchUpcoming(now, eq(reservations.memberId, memberId)),
  );
  const reservedIds = upcoming.map(({ assetId }) => assetId);
  const damagedAssets = await tx
    .selectDistinctOn([assets.id], {
      id: assets.id,
      name: assets.name,
      description: damageReports.description,
    })
    .from(assets)
    .innerJoin(damageReports, eq(damageReports.assetId, assets.id))
    .where(
      and(
        eq(assets.orgId, orgId),
        inArray(assets.id, reservedIds),
        ne(damageReports.status, "resolved"),
      ),
    )
    .orderBy(assets.id, damageReports.reportedAt);

  const [firstAsset] = damagedAssets;
  if (!firstAsset) return null;
  const subjectStart =
    damagedAssets.length === 1 ? `${firstAsset.name} is` : `${damagedAssets.length} assets are`;
  return {
    subject: `${subjectStart} damaged and may not be ready for you`,
    heading: "Equipment you reserved is damaged",
    paragraphs: [
      "It cannot be checked out until it is repaired. Ask an admin whether it will be ready, or reserve something else in Pegboard.",
    ],
    items: damagedAssets.map(({ id, name, description }) => {
      const timeRanges = upcoming
        .filter(({ assetId }) => assetId === id)
        .map((reservation) => formatTimeRange(reservation, timeZone));
      return {
        title: name,
        detail: `${description || "No description"} · Reserved for ${timeRanges.join("; ")}`,
        chip: "Damaged",
      };
    }),
  };
}
