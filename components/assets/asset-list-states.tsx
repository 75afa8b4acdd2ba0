import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { SkeletonList } from "@/components/ui/skeleton";
import { useAssetLoadState } from "@/hooks/use-assets";
import { useIsAdmin } from "@/hooks/use-identity";
import { useSessionRuntime } from "@/hooks/use-runtime";

/** What a screen shows until the first sync has brought the assets. */
export function AssetLoadingState(): ReactNode {
  const { error } = useAssetLoadState();
  const session = useSessionRuntime();
  return error ? (
    <ErrorState error={error} onRetry={() => session.syncSession()} />
  ) : (
    <SkeletonList />
  );
}

export function NoAssetsState(): ReactNode {
  if (!useIsAdmin())
    return (
      <EmptyState
        title="No assets yet"
        message="Equipment appears here as soon as an admin adds it."
      />
    );
  return (
    <EmptyState
      title="Add your first asset"
      message="Add a tool, stick a label on it, and you will always know who has it."
    >
      <Button label="Add" icon="plus" onPress={() => router.push("/asset-form")} />
      <Button
        label="Import CSV"
        icon="tray-arrow-down"
        variant="secondary"
        onPress={() => router.push("/admin/import")}
      />
    </EmptyState>
  );
}

export function NoMatchesState({ onClear }: { onClear: () => void }): ReactNode {
  return (
    <EmptyState
      icon="magnify"
      title="No results"
      message="No asset matches this search and filter."
    >
      <Button label="Show all assets" variant="secondary" onPress={onClear} />
    </EmptyState>
  );
}
