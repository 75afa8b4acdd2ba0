import type { ReactNode } from "react";
import { AssetThumbnail } from "@/components/assets/asset-thumbnail";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { useAsset } from "@/hooks/use-assets";
import { useOpenSummaryDetail } from "@/hooks/use-summary";
import type { Schemas } from "@/libs/api/types";
import { openAsset } from "@/libs/navigation";
import { formatEquipmentDays } from "@/libs/summary/usage-text";
import { formatCount, joinDetails } from "@/libs/text";

export function AssetUsageRow({ usage }: { usage: Schemas["AssetUsage"] }): ReactNode {
  const asset = useAsset(usage.assetId);
  return (
    <ListRow
      title={asset?.name ?? "Asset"}
      isStrong
      subtitle={formatCount(usage.checkOutCount, "check-out")}
      value={usage.equipmentDays > 0 ? formatEquipmentDays(usage.equipmentDays) : "Idle"}
      leading={asset && <AssetThumbnail asset={asset} />}
      onPress={() => openAsset(usage.assetId)}
    />
  );
}

export function JobUsageRow({
  usage: { jobNumber, assetCount, checkOutCount, equipmentDays },
}: {
  usage: Schemas["JobUsage"];
}): ReactNode {
  const openDetail = useOpenSummaryDetail();
  return (
    <ListRow
      title={jobNumber}
      isStrong
      subtitle={joinDetails(
        formatCount(assetCount, "asset"),
        formatCount(checkOutCount, "check-out"),
      )}
      value={formatEquipmentDays(equipmentDays)}
      onPress={() =>
        openDetail({ kind: "history", title: `Job ${jobNumber}`, filter: { job: jobNumber } })
      }
    />
  );
}

export function IdleAssetsRow({
  assetCount,
  onPress,
}: {
  assetCount: number;
  onPress: () => void;
}): ReactNode {
  return (
    <ListRow
      title={formatCount(assetCount, "idle asset")}
      isStrong
      subtitle="Never out on these dates"
      leading={<IconTile icon="sleep" tone="grey" />}
      onPress={onPress}
    />
  );
}
