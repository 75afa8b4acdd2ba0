import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/touchable";
import { useAssets } from "@/hooks/use-assets";
import { useOpenSummaryDetail, useStatusFigures } from "@/hooks/use-summary";
import { STATUS_FIGURE_LABELS, type StatusFigure } from "@/libs/summary/status-figures";
import { formatNumber } from "@/libs/text";
import { BRAND_GRADIENT, RADII } from "@/libs/theme";

const SECONDARY_FIGURES: StatusFigure[] = ["overdue", "dueToday", "inRepair"];

export function StatusCard(): ReactNode {
  const assetsByFigure = useStatusFigures();
  const assetCount = useAssets().filter(({ status }) => status !== "retired").length;
  const openDetail = useOpenSummaryDetail();
  const openFigure = (figure: StatusFigure): void =>
    openDetail({ kind: "status", title: STATUS_FIGURE_LABELS[figure], figure });

  return (
    <LinearGradient
      colors={BRAND_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Touchable onPress={() => openFigure("out")}>
        <AppText variant="label" color="white">
          {STATUS_FIGURE_LABELS.out}
        </AppText>
        <Row style={styles.total}>
          <AppText variant="title" color="white" style={styles.outCount}>
            {formatNumber(assetsByFigure.out.length)}
          </AppText>
          <AppText variant="button" color="white">
            of {formatNumber(assetCount)}
          </AppText>
        </Row>
      </Touchable>
      <Row style={styles.figures}>
        {SECONDARY_FIGURES.map((figure) => (
          <Touchable key={figure} onPress={() => openFigure(figure)} style={styles.figure}>
            <AppText variant="chip" color="white">
              {STATUS_FIGURE_LABELS[figure]}
            </AppText>
            <AppText variant="section" color="white">
              {formatNumber(assetsByFigure[figure].length)}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, paddingBottom: 16, gap: 12, borderRadius: RADII.card },
  total: { alignItems: "baseline", flexWrap: "wrap" },
  outCount: { fontSize: 40, lineHeight: 48 },
  figures: {
    paddingTop: 14,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: "rgba(255, 255, 255, 0.35)",
  },
  figure: { flex: 1, minHeight: 44, gap: 2 },
});
