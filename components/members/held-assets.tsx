import { MAX_BATCH_SIZE } from "@domain/limits";
import { useState, type ReactNode } from "react";
import { AssetCard } from "@/components/assets/asset-card";
import { BatchActions } from "@/components/batch/batch-actions";
import { AppText } from "@/components/ui/app-text";
import { BottomPanel } from "@/components/ui/bottom-panel";
import { Button, TextButton } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { Column } from "@/components/ui/layout";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { PanelHeader } from "@/components/ui/panel-header";
import { Section } from "@/components/ui/section";
import { SkeletonList } from "@/components/ui/skeleton";
import { useAssetActions } from "@/hooks/use-asset-actions";
import { useAssetLoadState } from "@/hooks/use-assets";
import type { Asset } from "@/libs/api/types";
import { openAsset } from "@/libs/navigation";
import { formatCount } from "@/libs/text";

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_STEP = 25;

export function HeldAssets({
  assets,
  onReturn,
}: {
  assets: Asset[];
  onReturn: () => void;
}): ReactNode {
  const { isLoaded } = useAssetLoadState();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextRowCount = Math.min(assets.length, rowCount + ROW_COUNT_STEP);

  if (!isLoaded) return <SkeletonList rowCount={1} />;
  if (assets.length === 0) {
    return (
      <ListGroup>
        <ListRow
          title="Nothing checked out"
          subtitle="Assets they hold will show here."
          leading={<IconTile icon="check" tone="green" />}
        />
      </ListGroup>
    );
  }

  return (
    <Section title={`Has ${formatCount(assets.length, "asset")}`}>
      <Column>
        {assets.slice(0, rowCount).map((asset) => (
          <AssetCard key={asset.id} asset={asset} onPress={openAsset} />
        ))}
        {nextRowCount > rowCount && (
          <Column style={{ marginTop: -8 }}>
            <TextButton
              label={`Show ${nextRowCount - rowCount} more`}
              onPress={() => setRowCount(nextRowCount)}
            />
          </Column>
        )}
        <Button
          label={assets.length > 1 ? "Check in or hand off all" : "Check in or hand off"}
          onPress={onReturn}
        />
      </Column>
    </Section>
  );
}

export function HeldAssetsPanel({
  assets,
  onClose,
}: {
  assets: Asset[];
  onClose: () => void;
}): ReactNode {
  const actions = useAssetActions({ shouldLocate: true, onSaved: onClose });
  return (
    <BottomPanel onClose={onClose}>
      <PanelHeader
        title={formatCount(assets.length, "asset")}
        actionLabel="Cancel"
        onAction={onClose}
      />
      {assets.length > MAX_BATCH_SIZE && (
        <AppText variant="caption" color="secondaryText">
          You can move {MAX_BATCH_SIZE} at a time. Repeat this for the rest.
        </AppText>
      )}
      <BatchActions
        assets={assets.slice(0, MAX_BATCH_SIZE)}
        actions={actions}
        emptyMessage="Everything has been returned."
      />
    </BottomPanel>
  );
}
