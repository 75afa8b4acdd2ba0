import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AssetThumbnail } from "@/components/assets/asset-thumbnail";
import { RejectionReason } from "@/components/sync/rejection-reason";
import { Card, CARD_PADDING } from "@/components/ui/card";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { SkeletonList } from "@/components/ui/skeleton";
import { useAssetRules } from "@/hooks/use-asset-rules";
import { useAsset } from "@/hooks/use-assets";
import type { Conflict } from "@/hooks/use-conflicts";
import { useMembersById } from "@/hooks/use-members";
import { STATUS_STYLES } from "@/libs/assets/status-styles";
import { formatShortName } from "@/libs/member-names";
import { openAsset } from "@/libs/navigation";
import { describeConflict } from "@/libs/sync/rejection-messages";
import { joinDetails } from "@/libs/text";
import { ConflictSide } from "./conflict-side";
import { SettlementButtons } from "./settlement-buttons";

export function ConflictCard({ conflict }: { conflict: Conflict }): ReactNode {
  const { transaction, custodyTransaction } = conflict;
  const asset = useAsset(conflict.assetId);
  const membersById = useMembersById();
  const { getStatus } = useAssetRules();
  if (!asset || !transaction.conflict) return <SkeletonList rowCount={1} />;

  const { code } = transaction.conflict;
  const { reason, detail } = describeConflict(transaction, transaction.conflict, membersById);
  // The last custody change did not cause a conflict with a reservation or a PIN.
  const otherSide = code === "asset_reserved" || code === "invalid_pin" ? null : custodyTransaction;
  const holder = membersById.get(asset.holderId ?? "");

  return (
    <Card isFlush style={styles.card}>
      <ListRow
        title={asset.name}
        isStrong
        subtitle={joinDetails(
          STATUS_STYLES[getStatus(asset)].label,
          holder && `${formatShortName(holder)} has it`,
        )}
        leading={<AssetThumbnail asset={asset} />}
        onPress={() => openAsset(asset.id)}
      />
      <Column gap={12} style={styles.body}>
        <RejectionReason reason={reason} detail={otherSide ? undefined : detail} tone="orange" />
        {otherSide && <ConflictSide transaction={otherSide} />}
        <ConflictSide transaction={transaction} />
        {/* The list recycles cards, and the key resets the chosen member. */}
        <SettlementButtons key={conflict.id} conflict={conflict} asset={asset} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 12, paddingTop: 5 },
  body: { paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING, paddingTop: 3 },
});
