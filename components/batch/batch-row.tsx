import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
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
  /** Shown before `detail`. */
  chip?: ReactNode;
  onRemove: () => void;
  /** Shown under the row, at its full width. */
  children?: ReactNode;
}

export function BatchRow({
  entry: { asset, tagCode },
  detail,
  isBlocked,
  chip,
  onRemove,
  children,
}: BatchRowProps): ReactNode {
  const styles = useStyles();
  const title = asset?.name ?? tagCode;
  return (
    <Column gap={8} style={styles.row}>
      <Row gap={12}>
        {asset ? (
          <AssetThumbnail asset={asset} size={44} tone={isBlocked ? "orange" : undefined} />
        ) : (
          <IconTile icon="help" tone="orange" size={44} />
        )}
        <Column gap={2} isFlexible>
          <AppText variant="row" numberOfLines={1}>
            {title}
          </AppText>
          <View style={styles.details}>
            {chip}
            <AppText
              variant="caption"
              color={isBlocked ? "orange" : "secondaryText"}
              numberOfLines={2}
            >
              {detail}
            </AppText>
          </View>
        </Column>
        <IconButton
          variant="plain"
          icon="close-circle"
          label={`Remove ${title}`}
          onPress={onRemove}
        />
      </Row>
      {children}
    </Column>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: {
    paddingVertical: 9,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.separator,
  },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    rowGap: 2,
  },
}));
