import { useState, type ReactNode } from "react";
import { AssetThumbnail } from "@/components/assets/asset-thumbnail";
import { StatusChip } from "@/components/assets/status-chip";
import { PhotoViewer } from "@/components/photos/photo-viewer";
import { AppText } from "@/components/ui/app-text";
import { Chip } from "@/components/ui/chip";
import { Column, Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/touchable";
import { useHasPendingAction } from "@/hooks/use-sync-status";
import type { Asset } from "@/libs/api/types";
import { joinDetails } from "@/libs/text";

const LONG_NAME_LENGTH = 48;

function AssetPhoto({ asset }: { asset: Asset }): ReactNode {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const thumbnail = <AssetThumbnail asset={asset} size={88} />;
  if (!asset.photoUrl) return thumbnail;

  return (
    <>
      <Touchable aria-label="View photo" onPress={() => setIsViewerOpen(true)}>
        {thumbnail}
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer photoUrls={[asset.photoUrl]} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

export function AssetHeading({ asset }: { asset: Asset }): ReactNode {
  const hasPendingAction = useHasPendingAction(asset.id);
  return (
    <Row gap={14}>
      <AssetPhoto asset={asset} />
      <Column gap={4} isFlexible>
        <AppText
          role="heading"
          variant={asset.name.length > LONG_NAME_LENGTH ? "button" : "heading"}
        >
          {asset.name}
        </AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={2}>
          {joinDetails(asset.tagCode, asset.category)}
        </AppText>
        <Row gap={6}>
          <StatusChip asset={asset} />
          {hasPendingAction && <Chip label="Waiting" tone="orange" />}
        </Row>
      </Column>
    </Row>
  );
}
