import { useAtom } from "jotai";
import { useMemo, type ReactNode } from "react";
import { Pill, PillRow } from "@/components/ui/pill";
import { assetFilterAtom } from "@/hooks/use-asset-list";
import { useAssetRules } from "@/hooks/use-asset-rules";
import { useAssets } from "@/hooks/use-assets";
import { useCurrentMember } from "@/hooks/use-identity";
import { useMember } from "@/hooks/use-members";
import { createStatusCounter, type AssetFilter } from "@/libs/assets/asset-filter";
import { STATUS_STYLES } from "@/libs/assets/status-styles";
import { formatShortName } from "@/libs/member-names";
import { formatNumber, joinDetails } from "@/libs/text";

const QUICK_STATUSES = ["overdue", "available", "checked_out"] as const;

function isSameFilter(first: AssetFilter, second: AssetFilter): boolean {
  return (
    first.status === second.status &&
    first.category === second.category &&
    first.holderId === second.holderId
  );
}

function usePresets(): { label: string; filter: AssetFilter; count: number }[] {
  const assets = useAssets();
  const { getStatus } = useAssetRules();
  const { id: memberId } = useCurrentMember();

  return useMemo(() => {
    const countByStatus = createStatusCounter(assets, getStatus);
    return [
      { label: "All", filter: {}, count: countByStatus() },
      {
        label: "Mine",
        filter: { holderId: memberId },
        count: assets.filter(({ holderId }) => holderId === memberId).length,
      },
      ...QUICK_STATUSES.map((status) => ({
        label: STATUS_STYLES[status].label,
        filter: { status },
        count: countByStatus(status),
      })),
    ];
  }, [assets, getStatus, memberId]);
}

export function QuickFilters(): ReactNode {
  const [activeFilter, setFilter] = useAtom(assetFilterAtom);
  const presets = usePresets();
  const holder = useMember(activeFilter.holderId);

  const isCustom = !presets.some(({ filter }) => isSameFilter(filter, activeFilter));
  const customLabel = joinDetails(
    activeFilter.status && STATUS_STYLES[activeFilter.status].label,
    activeFilter.category === "" ? "No category" : activeFilter.category,
    holder && formatShortName(holder),
  );

  return (
    <PillRow>
      {isCustom && (
        <Pill label={customLabel} trailingIcon="close" isSelected onPress={() => setFilter({})} />
      )}
      {presets.map(({ label, filter, count }) => (
        <Pill
          key={label}
          label={`${label} ${formatNumber(count)}`}
          color={filter.status === "overdue" && count > 0 ? "red" : undefined}
          isSelected={isSameFilter(filter, activeFilter)}
          onPress={() => setFilter(filter)}
        />
      ))}
    </PillRow>
  );
}
