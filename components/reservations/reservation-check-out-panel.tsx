import type { ReactNode } from "react";
import { AssetSummary } from "@/components/actions/asset-summary";
import { AssetsCheckOutForm } from "@/components/actions/check-out-form";
import { BottomPanel } from "@/components/ui/bottom-panel";
import { Notice } from "@/components/ui/notice";
import { PanelHeader } from "@/components/ui/panel-header";
import { useAssetActions } from "@/hooks/use-asset-actions";
import { useCheckOutAssets } from "@/hooks/use-check-out-assets";
import type { ReservationGroup } from "@/libs/reservations/groups";
import { formatCount } from "@/libs/text";

interface ReservationCheckOutPanelProps {
  group: ReservationGroup;
  onClose: () => void;
}

export function ReservationCheckOutPanel({
  group,
  onClose,
}: ReservationCheckOutPanelProps): ReactNode {
  const actions = useAssetActions({ shouldLocate: true, onSaved: onClose });
  const assets = useCheckOutAssets(group);
  const [firstAsset] = assets;

  return (
    <BottomPanel onClose={onClose}>
      {firstAsset && assets.length === 1 ? (
        <AssetSummary asset={firstAsset} />
      ) : (
        <PanelHeader
          title={formatCount(assets.length, "asset")}
          actionLabel="Close"
          onAction={onClose}
        />
      )}
      {firstAsset ? (
        <AssetsCheckOutForm assets={assets} actions={actions} initialMemberId={group.memberId} />
      ) : (
        <Notice tone="grey" message="Nothing in this reservation can be checked out right now." />
      )}
    </BottomPanel>
  );
}
