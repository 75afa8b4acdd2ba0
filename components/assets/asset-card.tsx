import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { SelectionMark } from "@/components/ui/selection-mark";
import { Touchable } from "@/components/ui/touchable";
import { useHasPendingAction } from "@/hooks/use-sync-status";
import type { Asset } from "@/libs/api/types";
import { AssetStatusLine } from "./asset-status-line";
import { AssetThumbnail } from "./asset-thumbnail";
import { StatusChip } from "./status-chip";

interface AssetCardProps {
  asset: Asset;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress: (assetId: string) => void;
  onLongPress?: (assetId: string) => void;
}

export const AssetCard = memo(function AssetCard({
  asset,
  isSelected,
  onPress,
  onLongPress,
}: AssetCardProps): ReactNode {
  const hasPendingAction = useHasPendingAction(asset.id);
  const isSelectable = isSelected !== undefined;

  return (
    <Touchable
      role={isSelectable ? "checkbox" : "button"}
      aria-checked={isSelected}
      onPress={() => onPress(asset.id)}
      onLongPress={onLongPress && (() => onLongPress(asset.id))}
      style={styles.card}
    >
      <Card style={styles.content}>
        {isSelectable && <SelectionMark isSelected={isSelected} />}
        <AssetThumbnail asset={asset} size={52} />
        <Column gap={2} isFlexible>
          <Row gap={6}>
            <AppText variant="row" numberOfLines={2} style={styles.name}>
              {asset.name}
            </AppText>
            {hasPendingAction && (
              <View accessible role="img" aria-label="Waiting to send">
                <Icon name="cloud-upload-outline" size={18} color="orange" />
              </View>
            )}
            <StatusChip asset={asset} />
          </Row>
          <Row style={styles.details}>
            <AppText variant="caption" color="secondaryText" numberOfLines={1}>
              {asset.tagCode}
            </AppText>
            <AppText variant="caption" color="secondaryText" numberOfLines={1}>
              <AssetStatusLine asset={asset} />
            </AppText>
          </Row>
        </Column>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: 10 },
  content: { flexDirection: "row", alignItems: "center", paddingVertical: 12 },
  name: { flex: 1 },
  details: { flexWrap: "wrap", justifyContent: "space-between", rowGap: 0 },
});
