import type { ReactNode } from "react";
import { Pill, PillRow } from "@/components/ui/pill";
import { useCategories } from "@/hooks/use-assets";
import { formatNumber } from "@/libs/text";

// The row is not virtualised. Search finds the less used categories.
const MAX_CATEGORY_PILL_COUNT = 40;

export interface LabelFilter {
  isImported?: boolean;
  category?: string;
}

interface LabelFiltersProps {
  filter: LabelFilter;
  importedCount: number;
  onChange: (filter: LabelFilter) => void;
}

export function LabelFilters({ filter, importedCount, onChange }: LabelFiltersProps): ReactNode {
  const categories = useCategories();
  return (
    <PillRow>
      {importedCount > 0 && (
        <Pill
          label={`Just imported ${formatNumber(importedCount)}`}
          isSelected={filter.isImported}
          onPress={() => onChange({ isImported: true })}
        />
      )}
      <Pill
        label="All"
        isSelected={!filter.isImported && filter.category === undefined}
        onPress={() => onChange({})}
      />
      {categories.slice(0, MAX_CATEGORY_PILL_COUNT).map((category) => (
        <Pill
          key={category}
          label={category}
          isSelected={filter.category === category}
          onPress={() => onChange({ category })}
        />
      ))}
    </PillRow>
  );
}
