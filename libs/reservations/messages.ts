import { isOverdue } from "@domain/asset-status";
import { getRangeDays, type BusyPeriod, type TimeRange } from "@domain/reservations";
import type { ErrorMessages } from "@/libs/api/error-messages";
import type { Asset, Reservation } from "@/libs/api/types";
import type { DateFormatter } from "@/libs/dates/date-formatter";
import { formatDateRange } from "@/libs/dates/date-ranges";
import { formatShortName } from "@/libs/member-names";
import { formatCount } from "@/libs/text";

const MAX_NAMED_OVERLAP_COUNT = 3;
const MAX_NAME_LENGTH = 32;

type NamedMember = { displayName: string } | undefined;

/** "3 May – 5 May", "3 May, 9:00 – 13:00" or "3 May, 9:00 – 5 May, 13:00" */
export function formatTimeRange(range: TimeRange, formatter: DateFormatter): string {
  const { from, to, hasStartTime, hasEndTime } = getRangeDays(range, formatter.timeZone);
  // A whole-day reservation from today starts at the moment that it is made.
  const hasTimes = hasEndTime || (hasStartTime && range.startAt > formatter.now);
  if (!hasTimes) return formatDateRange({ from, to }, formatter);

  const start = `${formatter.formatDate(from)}, ${formatter.formatTime(range.startAt)}`;
  const endTime = formatter.formatTime(range.endAt);
  return from === to
    ? `${start} – ${endTime}`
    : `${start} – ${formatter.formatDate(formatter.getDate(range.endAt))}, ${endTime}`;
}

/** "Hammer drill" or "3 assets" */
export function describeReservedAssets(
  [first, ...others]: Reservation[],
  assetsById: Map<string, Asset>,
): string {
  const asset = first && others.length === 0 ? assetsById.get(first.assetId) : undefined;
  return asset?.name ?? formatCount(others.length + 1, "asset");
}

/** "Reserved for Luc B., 3 May – 5 May" or "Checked out to Luc B. until Fri 7 May" */
export function describeBusyPeriod(
  period: TimeRange & Pick<BusyPeriod, "kind">,
  member: NamedMember,
  formatter: DateFormatter,
): string {
  return period.kind === "reservation"
    ? `Reserved for ${formatShortName(member)}, ${formatTimeRange(period, formatter)}`
    : `Checked out to ${formatShortName(member)} until ${formatter.formatDueAt(period.endAt)}`;
}

/** Returns why an asset that can be reserved may still not be there, or null. */
export function describeAvailabilityRisk(
  asset: Asset,
  holder: NamedMember,
  reserverId: string,
  now: string,
): string | null {
  if (asset.status === "damaged") return "Damaged. It may not be repaired in time.";
  if (asset.status === "in_repair") return "In repair. It may not be back in time.";
  if (asset.holderId === null || asset.holderId === reserverId) return null;
  if (asset.dueAt === null) return `${formatShortName(holder)} has it, with no due date.`;
  return isOverdue(asset, now) ? `${formatShortName(holder)} has it, and it is overdue.` : null;
}

/** A form's failure notice does not scroll, so whole 200-character names would hide the form. */
function truncateName(name: string): string {
  const characters = [...name];
  return characters.length > MAX_NAME_LENGTH
    ? `${characters.slice(0, MAX_NAME_LENGTH).join("")}…`
    : name;
}

export function createReservationErrorMessages(formatter: DateFormatter): ErrorMessages {
  return {
    asset_retired: ({ assetName }) => `${assetName} is retired, so it cannot be reserved.`,
    reservation_overlap(details) {
      const overlaps = details.overlaps as (BusyPeriod & {
        assetName: string;
        memberName: string;
      })[];
      const lines = overlaps
        .slice(0, MAX_NAMED_OVERLAP_COUNT)
        .map(
          ({ assetName, memberName, ...period }) =>
            `${truncateName(assetName)}: ${describeBusyPeriod(period, { displayName: truncateName(memberName) }, formatter)}`,
        );
      const otherCount = overlaps.length - lines.length;
      if (otherCount > 0)
        lines.push(`And ${formatCount(otherCount, "more overlap")}, marked below.`);
      return ["These dates overlap, so nothing was reserved.", ...lines].join("\n");
    },
  };
}
