import type { ReactNode } from "react";
import { Notice } from "@/components/ui/notice";
import { useAssetRules } from "@/hooks/use-asset-rules";
import { useDateFormatter } from "@/hooks/use-clock";
import { useMembersById } from "@/hooks/use-members";
import type { Asset } from "@/libs/api/types";
import { describeBusyPeriod } from "@/libs/reservations/messages";

const MAX_LINE_COUNT = 3;

interface ReservationNoticeProps {
  assets: Asset[];
  receiverId: string;
}

/** Names each asset's current or next reservation for a member other than the receiver of a check-out. */
export function ReservationNotice({ assets, receiverId }: ReservationNoticeProps): ReactNode {
  const { listReservations } = useAssetRules();
  const formatter = useDateFormatter();
  const membersById = useMembersById();

  const entries = assets.flatMap((asset) => {
    const reservation = listReservations(asset).find(({ memberId }) => memberId !== receiverId);
    return reservation
      ? { ...reservation, kind: "reservation" as const, assetName: asset.name }
      : [];
  });
  if (entries.length === 0) return null;

  const lines = entries.slice(0, MAX_LINE_COUNT).map((entry) => {
    const description = describeBusyPeriod(entry, membersById.get(entry.memberId), formatter);
    const effect =
      entry.startAt > formatter.now ? "Due back before then." : "It has already started.";
    return `${assets.length > 1 ? `${entry.assetName}: ` : ""}${description}. ${effect}`;
  });
  if (entries.length > lines.length) lines.push(`And ${entries.length - lines.length} more.`);
  return <Notice tone="purple" icon="calendar-month" message={lines.join("\n")} />;
}
