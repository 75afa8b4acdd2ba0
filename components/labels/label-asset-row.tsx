import type { ReactNode } from "react";
import { AssetThumbnail } from "@/components/assets/asset-thumbnail";
import { ListRow } from "@/components/ui/list-row";
import { SelectionMark } from "@/components/ui/selection-mark";
import { Touchable } from "@/components/ui/touchable";
import type { Asset } from "@/libs/api/types";
import { joinDetails } from "@/libs/text";

interface LabelAssetRowProps {
  asset: Asset;
  isSelected: boolean;
  onPress: () => void;
}

export function LabelAssetRow({ asset, isSelected, onPress }: LabelAssetRowProps): ReactNode {
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onPress}>
      <ListRow
        title={asset.name}
        isStrong
        subtitle={joinDetails(asset.tagCode, asset.category)}
        leading={<AssetThumbnail asset={asset} />}
        trailing={<SelectionMark isSelected={isSelected} />}
      />
    </Touchable>
  );
}
