import { useState, type ReactNode } from "react";
import { NoMatchesState } from "@/components/assets/asset-list-states";
import { AssetThumbnail } from "@/components/assets/asset-thumbnail";
import { StatusChip } from "@/components/assets/status-chip";
import { AppText } from "@/components/ui/app-text";
import { GroupCell } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { ScreenList } from "@/components/ui/screen-content";
import { useDateFormatter } from "@/hooks/use-clock";
import { useMapAssets } from "@/hooks/use-map-assets";
import { useSessionRuntime } from "@/hooks/use-runtime";
import type { Asset } from "@/libs/api/types";
import type { MapFilter } from "@/libs/map/map-filters";
import { describePosition, formatCoordinates } from "@/libs/map/position-text";
import { openAsset } from "@/libs/navigation";
import { MapFilterPills } from "./map-filter-pills";

function PositionRow({ asset }: { asset: Asset }): ReactNode {
  const dates = useDateFormatter();
  const { position } = asset;
  return (
    <ListRow
      title={asset.name}
      isStrong
      subtitle={
        position
          ? `${describePosition(position, dates)}\n${formatCoordinates(position)}`
          : "No location"
      }
      leading={<AssetThumbnail asset={asset} />}
      trailing={<StatusChip asset={asset} />}
      onPress={() => openAsset(asset.id)}
    />
  );
}

/** Replaces the map in a build that has none. */
export function PositionList(): ReactNode {
  const session = useSessionRuntime();
  const [filter, setFilter] = useState<MapFilter>("all");
  const { locatedAssets, unlocatedAssets } = useMapAssets(filter);
  const assets = [...locatedAssets, ...unlocatedAssets];

  return (
    <>
      <AppText variant="callout" color="secondaryText">
        This version of the app has no map, so positions are listed.
      </AppText>
      <MapFilterPills selectedFilter={filter} assetCount={assets.length} onSelect={setFilter} />
      <ScreenList
        data={assets}
        keyExtractor={({ id }) => id}
        onRefresh={() => session.syncSession()}
        emptyState={<NoMatchesState onClear={() => setFilter("all")} />}
        renderItem={({ item, index }) => (
          <GroupCell isFirst={index === 0} isLast={index === assets.length - 1}>
            <PositionRow asset={item} />
          </GroupCell>
        )}
      />
    </>
  );
}
