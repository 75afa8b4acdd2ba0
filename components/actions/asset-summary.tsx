import type { ReactNode } from "react";
import { AssetThumbnail } from "@/components/assets/asset-thumbnail";
import { StatusChip } from "@/components/assets/status-chip";
import { AppText } from "@/components/ui/app-text";
import { Column, Row } from "@/components/ui/layout";
import type { Asset } from "@/libs/api/types";
import { joinDetails } from "@/libs/text";

export function AssetSummary({ asset }: { asset: Asset }): ReactNode {
  return (
    <Row gap={12}>
      <AssetThumbnail asset={asset} size={52} />
      <Column isFlexible>
        <AppText role="heading" variant="section" numberOfLines={2}>
          {asset.name}
        </AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={1}>
          {joinDetails(asset.tagCode, asset.category)}
        </AppText>
      </Column>
      <StatusChip asset={asset} />
    </Row>
  );
}
