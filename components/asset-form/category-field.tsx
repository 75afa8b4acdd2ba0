import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { FormTextField } from "@/components/ui/form-fields";
import { Column } from "@/components/ui/layout";
import { Pill, PillRow } from "@/components/ui/pill";
import type { ApiForm } from "@/hooks/use-api-form";
import type { AssetFormValues } from "@/hooks/use-asset-form";
import { useCategories } from "@/hooks/use-assets";
import { normalizeSearchText } from "@/libs/text";

const MAX_SUGGESTION_COUNT = 12;

export function CategoryField({ form }: { form: ApiForm<AssetFormValues> }): ReactNode {
  const value = useWatch({ control: form.control, name: "category" });
  const categories = useCategories();
  const searchText = categories.includes(value) ? "" : normalizeSearchText(value.trim());
  const suggestions = categories
    .filter((category) => normalizeSearchText(category).includes(searchText))
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <Column gap={4}>
      <FormTextField
        control={form.control}
        name="category"
        label="Category"
        placeholder="Optional"
      />
      {suggestions.length > 0 && (
        <PillRow>
          {suggestions.map((category) => (
            <Pill
              key={category}
              label={category}
              isSelected={category === value}
              onPress={() => form.setValue("category", category, { shouldDirty: true })}
            />
          ))}
        </PillRow>
      )}
    </Column>
  );
}
