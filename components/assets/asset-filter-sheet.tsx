import type { EffectiveStatus } from "@domain/asset-status";
import { useAtom } from "jotai";
import { useState, type ReactNode } from "react";
import { toMemberOption } from "@/components/members/member-picker";
import { Button, TextButton } from "@/components/ui/button";
import { OptionPicker, type Option } from "@/components/ui/option-picker";
import { Pill, PillGroup } from "@/components/ui/pill";
import { SheetScreen } from "@/components/ui/screen";
import { ScreenFooter, ScreenScrollView } from "@/components/ui/screen-content";
import { LabelledGroup } from "@/components/ui/section";
import { SelectField } from "@/components/ui/select-field";
import { assetFilterAtom, useAssetList } from "@/hooks/use-asset-list";
import { useCategories } from "@/hooks/use-assets";
import { useMembers } from "@/hooks/use-members";
import { STATUS_STYLES } from "@/libs/assets/status-styles";
import { navigateBack } from "@/libs/navigation";
import { formatCount } from "@/libs/text";

const STATUSES = Object.keys(STATUS_STYLES) as EffectiveStatus[];

interface FilterFieldProps {
  label: string;
  anyLabel: string;
  options: Option<string>[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

function FilterField({ label, anyLabel, options, value, onChange }: FilterFieldProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <LabelledGroup label={label}>
      <SelectField
        label={label}
        value={selectedOption?.label ?? anyLabel}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <OptionPicker<string | undefined>
          title={label}
          options={[{ value: undefined, label: anyLabel }, ...options]}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </LabelledGroup>
  );
}

export function AssetFilterSheet(): ReactNode {
  const [activeFilter, setActiveFilter] = useAtom(assetFilterAtom);
  const [filter, setFilter] = useState(activeFilter);
  const matchCount = useAssetList(filter).length;
  const categoryOptions = useCategories().map((category) => ({ value: category, label: category }));
  const memberOptions = useMembers().map(toMemberOption);

  function applyFilter(): void {
    setActiveFilter(filter);
    navigateBack();
  }

  return (
    <SheetScreen
      title="Filters"
      action={<TextButton label="Reset" onPress={() => setFilter({})} />}
    >
      <ScreenScrollView>
        <LabelledGroup label="Status">
          <PillGroup>
            <Pill
              label="Any"
              isSelected={!filter.status}
              onPress={() => setFilter({ ...filter, status: undefined })}
            />
            {STATUSES.map((status) => (
              <Pill
                key={status}
                label={STATUS_STYLES[status].label}
                isSelected={status === filter.status}
                onPress={() => setFilter({ ...filter, status })}
              />
            ))}
          </PillGroup>
        </LabelledGroup>
        <FilterField
          label="Category"
          anyLabel="Any category"
          options={categoryOptions}
          value={filter.category}
          onChange={(category) => setFilter({ ...filter, category })}
        />
        <FilterField
          label="Holder"
          anyLabel="Anyone"
          options={memberOptions}
          value={filter.holderId}
          onChange={(holderId) => setFilter({ ...filter, holderId })}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={`Show ${formatCount(matchCount, "asset")}`} onPress={applyFilter} />
      </ScreenFooter>
    </SheetScreen>
  );
}
