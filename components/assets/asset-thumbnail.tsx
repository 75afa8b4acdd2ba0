import type { ReactNode } from "react";
import { PhotoTile } from "@/components/photos/photo-tile";
import type { Asset } from "@/libs/api/types";
import { getAssetIcon } from "@/libs/assets/asset-icons";
import type { Tone } from "@/libs/theme";

/** The asset's photo, else an icon for its category. */
export function AssetThumbnail({
  asset,
  size = 40,
  tone,
}: {
  asset: Asset;
  size?: number;
  tone?: Tone;
}): ReactNode {
  return <PhotoTile photoUrl={asset.photoUrl} icon={getAssetIcon(asset)} size={size} tone={tone} />;
}
