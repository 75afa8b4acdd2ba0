import { router, useIsFocused } from "expo-router";
import { useState, type ReactNode } from "react";
import { AssetLoadingState } from "@/components/assets/asset-list-states";
import { TabScreen } from "@/components/navigation/tab-screen";
import { ScanButton } from "@/components/scan/scan-button";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Column } from "@/components/ui/layout";
import { ScreenScrollView } from "@/components/ui/screen-content";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { useAssetLoadState, useAssets } from "@/hooks/use-assets";
import { useIsAdmin } from "@/hooks/use-identity";
import { useSessionRuntime } from "@/hooks/use-runtime";
import { useServices } from "@/platform/services";
import { AssetMap } from "./asset-map";
import { LocationDeniedNotice } from "./location-denied-notice";
import { PositionList } from "./position-list";

function NoPositionsState(): ReactNode {
  const isAdmin = useIsAdmin();
  const { isLoaded, error } = useAssetLoadState();
  if (error) return <AssetLoadingState />;
  if (!isLoaded) {
    return (
      <Skeleton>
        <SkeletonBlock width="70%" height={34} />
        <SkeletonBlock height={420} />
      </Skeleton>
    );
  }

  return (
    <EmptyState
      icon="map-marker-radius"
      tone="blue"
      title="Nothing on the map yet"
      message="Each asset appears where it was last checked out or in, or where its tracker is."
    >
      {isAdmin && (
        <Button
          label="Set up trackers"
          variant="secondary"
          onPress={() => router.push("/admin/trackers")}
        />
      )}
    </EmptyState>
  );
}

function MapContent(): ReactNode {
  const session = useSessionRuntime();
  const { isAvailable } = useServices().map;
  const hasPositions = useAssets().some(({ position, status }) => position && status !== "retired");
  if (hasPositions && isAvailable) return <AssetMap />;

  return (
    <TabScreen title="Map" overlay={<ScanButton />}>
      <Column gap={6} isFlexible>
        <LocationDeniedNotice />
        {hasPositions ? (
          <PositionList />
        ) : (
          <ScreenScrollView onRefresh={() => session.syncSession()}>
            <NoPositionsState />
          </ScreenScrollView>
        )}
      </Column>
    </TabScreen>
  );
}

/** Native tabs mount every tab at launch, so the content waits until this one is opened. */
export function MapScreen(): ReactNode {
  const isFocused = useIsFocused();
  const [hasOpened, setHasOpened] = useState(false);
  if (isFocused && !hasOpened) setHasOpened(true);
  return hasOpened && <MapContent />;
}
