import type { ActionType } from "@domain/transactions";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { ActionSheet } from "@/components/actions/action-sheet";
import { AssetLoadingState } from "@/components/assets/asset-list-states";
import { HistoryList } from "@/components/history/history-list";
import { SyncBanner } from "@/components/sync/sync-banner";
import { BottomPanel } from "@/components/ui/bottom-panel";
import { Button, TextButton } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconTile } from "@/components/ui/icon-tile";
import { Column } from "@/components/ui/layout";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { StackScreen } from "@/components/ui/screen";
import { useAssetActions } from "@/hooks/use-asset-actions";
import { useAsset, useAssetLoadState } from "@/hooks/use-assets";
import { useIsAdmin } from "@/hooks/use-identity";
import type { Asset } from "@/libs/api/types";
import { AssetOverview } from "./asset-overview";

function AssetDetail({ asset }: { asset: Asset }): ReactNode {
  const isAdmin = useIsAdmin();
  const [actionType, setActionType] = useState<ActionType | null>(null);
  const closePanel = (): void => setActionType(null);
  const actions = useAssetActions({ shouldLocate: actionType !== null, onSaved: closePanel });

  return (
    <Column isFlexible>
      <StackScreen
        action={
          isAdmin && (
            <TextButton
              label="Edit"
              onPress={() => router.push({ pathname: "/asset-form", params: { id: asset.id } })}
            />
          )
        }
      >
        <SyncBanner />
        <HistoryList
          filter={{ asset: asset.id }}
          header={<AssetOverview asset={asset} onAction={setActionType} />}
          emptyState={
            <ListGroup>
              <ListRow
                title="Not used yet"
                subtitle="Its first check-out will show here."
                leading={<IconTile icon="history" />}
              />
            </ListGroup>
          }
        />
      </StackScreen>
      {actionType && (
        <BottomPanel onClose={closePanel}>
          <ActionSheet asset={asset} actions={actions} initialType={actionType} />
        </BottomPanel>
      )}
    </Column>
  );
}

export function AssetDetailScreen(): ReactNode {
  const asset = useAsset(useLocalSearchParams<{ id: string }>().id);
  const { isLoaded } = useAssetLoadState();
  if (asset) return <AssetDetail asset={asset} />;

  return (
    <StackScreen>
      {isLoaded ? (
        <EmptyState
          icon="help"
          title="Asset not found"
          message="It may belong to another organisation."
        >
          <Button
            label="Show all assets"
            variant="secondary"
            onPress={() => router.dismissTo("/")}
          />
        </EmptyState>
      ) : (
        <AssetLoadingState />
      )}
    </StackScreen>
  );
}
