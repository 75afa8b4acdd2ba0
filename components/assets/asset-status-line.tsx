import type { ReactNode } from "react";
import { AppText } from "@/components/ui/app-text";
import { useAssetRules } from "@/hooks/use-asset-rules";
import { useDateFormatter } from "@/hooks/use-clock";
import { useMember } from "@/hooks/use-members";
import type { Asset } from "@/libs/api/types";
import { formatShortName } from "@/libs/member-names";
import { joinDetails } from "@/libs/text";

/** The text under an asset's status chip, such as "Priya N. · Due Fri". It goes inside an `AppText`. */
export function AssetStatusLine({ asset }: { asset: Asset }): ReactNode {
  const { getStatus, getCurrentReservation } = useAssetRules();
  const formatter = useDateFormatter();
  const status = getStatus(asset);
  const reservation = status === "reserved_hold" ? getCurrentReservation(asset) : undefined;
  const member = useMember(asset.holderId ?? reservation?.memberId);

  const name = member && formatShortName(member);
  const formatDay = (instant: string | number): string =>
    formatter.formatRelativeDate(formatter.getDate(instant));

  if (reservation)
    return joinDetails(name, `Until ${formatDay(Date.parse(reservation.endAt) - 1)}`);
  if (status === "available") return asset.category;
  if (status === "checked_out")
    return joinDetails(name, asset.dueAt && `Due ${formatDay(asset.dueAt)}`);
  if (status === "overdue" && asset.dueAt) {
    return (
      <>
        {name && `${name} · `}
        <AppText variant="captionStrong" color="red">
          {formatter.formatElapsedTime(asset.dueAt)} late
        </AppText>
      </>
    );
  }
  return joinDetails(
    name,
    `${status === "damaged" ? "Reported" : "Since"} ${formatDay(asset.statusChangedAt)}`,
  );
}
