import { isOverdue } from "@domain/asset-status";
import type { ReactNode } from "react";
import { AssetThumbnail } from "@/components/assets/asset-thumbnail";
import { AppText } from "@/components/ui/app-text";
import { EmptyState } from "@/components/ui/empty-state";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { useAssets } from "@/hooks/use-assets";
import { useDateFormatter } from "@/hooks/use-clock";
import type { Asset } from "@/libs/api/types";
import { isCustodyChanging, type Visit } from "@/libs/kiosk/visit";
import { formatCount, formatNumber, joinDetails } from "@/libs/text";

const MAX_ROW_COUNT = 30;

function HeldAssetRow({ asset, onPress }: { asset: Asset; onPress: () => void }): ReactNode {
  const formatter = useDateFormatter();
  const isLate = isOverdue(asset, formatter.now);
  const dueText =
    asset.dueAt && `${isLate ? "Was due" : "Due"} ${formatter.formatDueAt(asset.dueAt)}`;
  return (
    <ListRow
      title={asset.name}
      isStrong
      subtitle={joinDetails(dueText, asset.tagCode)}
      subtitleColor={isLate ? "red" : undefined}
      leading={<AssetThumbnail asset={asset} size={44} />}
      trailing={
        <AppText variant="row" color="primary">
          Return
        </AppText>
      }
      onPress={onPress}
    />
  );
}

interface HeldAssetsProps {
  visit: Visit;
  onReturn: (tagCode: string) => void;
}

/** What the member holds and is not returning in this visit. */
export function HeldAssets({ visit, onReturn }: HeldAssetsProps): ReactNode {
  const assets = useAssets().filter(
    ({ holderId, tagCode }) => holderId === visit.member?.id && !isCustodyChanging(visit, tagCode),
  );
  const hasEntries = visit.entries.length > 0;
  const hiddenCount = assets.length - MAX_ROW_COUNT;

  if (assets.length === 0) {
    return hasEntries ? null : (
      <EmptyState
        icon="qrcode-scan"
        title={visit.member ? "You have nothing checked out" : "Nothing scanned yet"}
        message="Scan a tag. If it is too large to carry here, tap Find an asset."
      />
    );
  }
  return (
    <ListGroup
      title={`You ${hasEntries ? "also have" : "have"} ${formatCount(assets.length, "asset")}`}
      footer={hiddenCount > 0 ? `Scan or find the other ${formatNumber(hiddenCount)}.` : undefined}
    >
      {assets.slice(0, MAX_ROW_COUNT).map((asset) => (
        <HeldAssetRow key={asset.id} asset={asset} onPress={() => onReturn(asset.tagCode)} />
      ))}
    </ListGroup>
  );
}
