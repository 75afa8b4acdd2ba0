import type { ReactNode } from "react";
import { Notice } from "@/components/ui/notice";
import { useAssetRules } from "@/hooks/use-asset-rules";
import { useMember } from "@/hooks/use-members";
import { describeBlockedCheckOut } from "@/libs/actions/action-messages";
import type { Asset } from "@/libs/api/types";
import { STATUS_STYLES } from "@/libs/assets/status-styles";

/** Says why an asset that no one holds offers no check-out. */
export function BlockedNotice({ asset }: { asset: Asset }): ReactNode {
  const { getStatus, getCurrentReservation } = useAssetRules();
  const reserver = useMember(getCurrentReservation(asset)?.memberId);
  return (
    <Notice
      tone={STATUS_STYLES[getStatus(asset)].tone}
      icon="information-outline"
      message={describeBlockedCheckOut(asset, reserver)}
    />
  );
}
