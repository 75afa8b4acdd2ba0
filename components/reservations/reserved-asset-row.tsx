import type { ReactNode } from "react";
import { AssetThumbnail } from "@/components/assets/asset-thumbnail";
import { Column, Row } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { useAsset } from "@/hooks/use-assets";
import { useMember } from "@/hooks/use-members";
import type { Asset, Member, Reservation } from "@/libs/api/types";
import { STATUS_STYLES } from "@/libs/assets/status-styles";
import { formatShortName } from "@/libs/member-names";
import { openAsset } from "@/libs/navigation";
import { CancelReservationButton } from "./cancel-reservation-button";

function describeStatus(asset: Asset, holder: Member | undefined): string {
  return asset.status === "checked_out"
    ? `${formatShortName(holder)} has it now`
    : STATUS_STYLES[asset.status].label;
}

interface ReservedAssetRowProps {
  reservation: Reservation;
  isPast: boolean;
  isCancellable: boolean;
}

export function ReservedAssetRow({
  reservation,
  isPast,
  isCancellable,
}: ReservedAssetRowProps): ReactNode {
  const asset = useAsset(reservation.assetId);
  const holder = useMember(asset?.holderId);
  if (!asset) return null;

  const isUnavailable = !isPast && asset.status !== "available";
  return (
    <Row gap={0}>
      <Column isFlexible>
        <ListRow
          title={asset.name}
          isStrong
          subtitle={isUnavailable ? describeStatus(asset, holder) : asset.tagCode}
          subtitleColor={isUnavailable ? STATUS_STYLES[asset.status].tone : undefined}
          leading={<AssetThumbnail asset={asset} />}
          trailing={isCancellable ? null : undefined}
          onPress={() => openAsset(asset.id)}
        />
      </Column>
      {isCancellable && (
        <CancelReservationButton reservation={reservation} label={`Cancel ${asset.name}`} />
      )}
    </Row>
  );
}
