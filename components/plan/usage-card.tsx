import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Card, CARD_PADDING } from "@/components/ui/card";
import { Column, Row } from "@/components/ui/layout";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { useAssetLoadState } from "@/hooks/use-assets";
import { useOrganisation } from "@/hooks/use-identity";
import { usePlanUsage } from "@/hooks/use-plan-usage";
import { PLAN_NAMES } from "@/libs/plan-names";
import { formatUsage } from "@/libs/plans/plan-text";
import { joinDetails } from "@/libs/text";
import { BRAND_GRADIENT } from "@/libs/theme";

interface UsageMeterProps {
  label: string;
  usedCount: number;
  limit: number | null;
}

function UsageMeter({ label, usedCount, limit }: UsageMeterProps): ReactNode {
  const isFull = limit !== null && usedCount >= limit;
  return (
    <Column gap={8}>
      <Row style={styles.meterText}>
        <AppText variant="row">{label}</AppText>
        <AppText color={isFull ? "orange" : "secondaryText"}>
          {joinDetails(
            formatUsage(usedCount, limit),
            limit === null && "No limit",
            isFull && "Full",
          )}
        </AppText>
      </Row>
      {limit !== null && (
        <ProgressBar
          label={label}
          fraction={usedCount / limit}
          color={isFull ? "orange" : "primary"}
        />
      )}
    </Column>
  );
}

export function UsageCard(): ReactNode {
  const { plan, assetLimit, memberLimit } = useOrganisation();
  const { assetCount, memberCount } = usePlanUsage();
  const { isLoaded } = useAssetLoadState();

  return (
    <Card isFlush>
      <LinearGradient
        colors={BRAND_GRADIENT}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.section}
      >
        <AppText variant="label" color="white">
          Current plan
        </AppText>
        <AppText role="heading" variant="title" color="white">
          {PLAN_NAMES[plan]}
        </AppText>
      </LinearGradient>
      <Column gap={16} style={styles.section}>
        {isLoaded ? (
          <>
            <UsageMeter label="Assets" usedCount={assetCount} limit={assetLimit} />
            <UsageMeter label="Active members" usedCount={memberCount} limit={memberLimit} />
          </>
        ) : (
          <Skeleton>
            <SkeletonBlock height={36} />
            <SkeletonBlock height={36} />
          </Skeleton>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: CARD_PADDING, paddingVertical: 16 },
  meterText: { justifyContent: "space-between", flexWrap: "wrap", rowGap: 0 },
});
