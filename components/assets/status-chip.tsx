import type { ReactNode } from "react";
import { Chip } from "@/components/ui/chip";
import { useAssetRules } from "@/hooks/use-asset-rules";
import type { Asset } from "@/libs/api/types";
import { STATUS_STYLES } from "@/libs/assets/status-styles";

export function StatusChip({ asset }: { asset: Asset }): ReactNode {
  const { getStatus } = useAssetRules();
  return <Chip {...STATUS_STYLES[getStatus(asset)]} />;
}
