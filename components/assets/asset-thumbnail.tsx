import type { ReactNode } from "react";
import { IconTile } from "@/components/ui/icon-tile";
import type { Asset } from "@/libs/api/types";
import { getAssetIcon } from "@/libs/assets/asset-icons";
import type { Tone } from "@/libs/theme";

export function AssetThumbnail({
  asset,
  size = 40,
  tone,
}: {
  asset: Asset;
  size?: number;
  tone?: Tone;
}): ReactNode {
  return <IconTile icon={getAssetIcon(asset)} size={size} tone={tone} />;
}
