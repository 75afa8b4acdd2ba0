import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScanButton } from "@/components/scan/scan-button";
import { SyncBanner } from "@/components/sync/sync-banner";
import { IconButton } from "@/components/ui/icon-button";
import { Column } from "@/components/ui/layout";
import { Notice } from "@/components/ui/notice";
import { Pill } from "@/components/ui/pill";
import { useMapAssets } from "@/hooks/use-map-assets";
import { useMeasuredLayout } from "@/hooks/use-measured-layout";
import { createStyleHook } from "@/hooks/use-palette";
import { useTabBarInset } from "@/hooks/use-tab-bar-inset";
import type { Asset } from "@/libs/api/types";
import type { MapFilter } from "@/libs/map/map-filters";
import { formatCount, formatNumber } from "@/libs/text";
import { MARGIN } from "@/libs/theme";
import { AssetListSheet, type AssetListContent } from "./asset-list-sheet";
import { ClusteredMap } from "./clustered-map";
import { LocationDeniedNotice } from "./location-denied-notice";
import { MapFilterPills } from "./map-filter-pills";

const SCAN_BUTTON_CLEARANCE = { width: 140, height: 72 };
const MIN_WIDTH_FOR_CHEVRON = 360;

/** The full-screen map, with the controls that float over it. */
export function AssetMap(): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const tabBarInset = useTabBarInset();
  const [viewport, handleViewportLayout] = useMeasuredLayout();
  const [filter, setFilter] = useState<MapFilter>("all");
  const [fitRequestCount, setFitRequestCount] = useState(0);
  const [listContent, setListContent] = useState<AssetListContent | null>(null);
  const { locatedAssets, unlocatedAssets, getStatus } = useMapAssets(filter);

  function showClusterList(assets: Asset[]): void {
    setListContent({ title: `${formatCount(assets.length, "asset")} here`, assets });
  }

  function showUnlocatedList(): void {
    const caption = "These join the map when they are checked out or in with location on.";
    setListContent({ title: "No location", caption, assets: unlocatedAssets });
  }

  return (
    <View style={styles.screen}>
      {viewport && (
        <ClusteredMap
          locatedAssets={locatedAssets}
          getStatus={getStatus}
          size={viewport}
          insets={{ top: viewport.y, bottom: tabBarInset + SCAN_BUTTON_CLEARANCE.height }}
          fitKey={`${filter} ${fitRequestCount}`}
          onOpenCluster={showClusterList}
        />
      )}
      <Column
        gap={4}
        style={[
          styles.header,
          { marginTop: Math.max(top, 10), marginLeft: left, marginRight: right },
        ]}
      >
        <MapFilterPills
          selectedFilter={filter}
          assetCount={locatedAssets.length}
          isFloating
          onSelect={setFilter}
        />
        <Column gap={4} style={styles.notices}>
          <SyncBanner />
          <LocationDeniedNotice />
          {locatedAssets.length === 0 && (
            <Notice
              tone="blue"
              message="No asset on the map matches."
              action={{ label: "Show all", onPress: () => setFilter("all") }}
            />
          )}
        </Column>
      </Column>
      <View
        testID="map-viewport"
        style={[styles.viewport, { paddingRight: right + 20 }]}
        onLayout={handleViewportLayout}
      >
        <IconButton
          icon="fit-to-screen-outline"
          label="Fit map to assets"
          isFloating
          onPress={() => setFitRequestCount(fitRequestCount + 1)}
        />
      </View>
      <View style={[styles.footer, { marginLeft: left + MARGIN, marginBottom: tabBarInset }]}>
        {unlocatedAssets.length > 0 && (
          <View style={styles.footerItem}>
            <Pill
              label={`${formatNumber(unlocatedAssets.length)} with no location`}
              trailingIcon={width >= MIN_WIDTH_FOR_CHEVRON ? "chevron-right" : undefined}
              isFloating
              onPress={showUnlocatedList}
            />
          </View>
        )}
      </View>
      <ScanButton />
      {listContent && <AssetListSheet {...listContent} onClose={() => setListContent(null)} />}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  header: { paddingHorizontal: MARGIN, pointerEvents: "box-none" },
  notices: { maxWidth: 520 },
  viewport: {
    flex: 1,
    paddingBottom: 12,
    alignItems: "flex-end",
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
  footer: {
    height: SCAN_BUTTON_CLEARANCE.height,
    marginRight: SCAN_BUTTON_CLEARANCE.width,
    paddingBottom: MARGIN,
    alignItems: "flex-start",
    justifyContent: "center",
    pointerEvents: "box-none",
  },
  footerItem: { maxWidth: "100%" },
}));
