import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AssetThumbnail } from "@/components/assets/asset-thumbnail";
import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import { Column, Row } from "@/components/ui/layout";
import { createStyleHook } from "@/hooks/use-palette";
import type { BatchEntry } from "@/hooks/use-scan-batch";

interface BatchRowProps {
  entry: BatchEntry;
  detail: string;
  /** The row cannot take part, and `detail` says why. */
  isBlocked: boolean;
  onRemove: () => void;
}

export function BatchRow({
  entry: { asset, tagCode },
  detail,
  isBlocked,
  onRemove,
}: BatchRowProps): ReactNode {
  const title = asset?.name ?? tagCode;
  return (
    <Row gap={12} style={useStyles().row}>
      {asset ? (
        <AssetThumbnail asset={asset} size={44} tone={isBlocked ? "orange" : undefined} />
      ) : (
        <IconTile icon="help" tone="orange" size={44} />
      )}
      <Column isFlexible>
        <AppText variant="row" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" color={isBlocked ? "orange" : "secondaryText"} numberOfLines={2}>
          {detail}
        </AppText>
      </Column>
      <IconButton
        variant="plain"
        icon="close-circle"
        label={`Remove ${title}`}
        onPress={onRemove}
      />
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: {
    paddingVertical: 9,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.separator,
  },
}));
