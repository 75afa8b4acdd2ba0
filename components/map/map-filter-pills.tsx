import type { ReactNode } from "react";
import { Pill, PillRow } from "@/components/ui/pill";
import { getMapFilterLabel, MAP_FILTERS, type MapFilter } from "@/libs/map/map-filters";
import { formatNumber } from "@/libs/text";

interface MapFilterPillsProps {
  selectedFilter: MapFilter;
  /** The number of assets that `selectedFilter` shows. */
  assetCount: number;
  isFloating?: boolean;
  onSelect: (filter: MapFilter) => void;
}

export function MapFilterPills({
  selectedFilter,
  assetCount,
  isFloating,
  onSelect,
}: MapFilterPillsProps): ReactNode {
  return (
    <PillRow>
      {MAP_FILTERS.map((filter) => {
        const label = getMapFilterLabel(filter);
        const isSelected = filter === selectedFilter;
        return (
          <Pill
            key={filter}
            label={isSelected ? `${label} ${formatNumber(assetCount)}` : label}
            isSelected={isSelected}
            isFloating={isFloating}
            onPress={() => onSelect(filter)}
          />
        );
      })}
    </PillRow>
  );
}
