import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import { AppText } from "@/components/ui/app-text";
import { TextButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/layout";
import { Section } from "@/components/ui/section";
import { useDateFormatter } from "@/hooks/use-clock";
import { usePalette } from "@/hooks/use-palette";
import { useOpenSummaryDetail } from "@/hooks/use-summary";
import type { Schemas } from "@/libs/api/types";
import { formatDateRange, type DateRange } from "@/libs/dates/date-ranges";
import { listChartPeriods } from "@/libs/summary/chart-periods";
import { formatNumber } from "@/libs/text";

const CHART_HEIGHT = 104;
const BAR_FRACTION = 0.68;

export function CheckOutChart({
  days,
  range,
}: {
  days: Schemas["Summary"]["days"];
  range: DateRange;
}): ReactNode {
  const palette = usePalette();
  const formatter = useDateFormatter();
  const openDetail = useOpenSummaryDetail();
  const [width, setWidth] = useState(0);

  const periods = listChartPeriods(days);
  const totalCount = periods.reduce((sum, { checkOutCount }) => sum + checkOutCount, 0);
  const peak = periods.reduce((highest, period) =>
    period.checkOutCount > highest.checkOutCount ? period : highest,
  );
  const periodWidth = width / periods.length;
  const gapWidth = periodWidth * (1 - BAR_FRACTION);

  function openCheckOuts({ from, to }: DateRange): void {
    openDetail({ kind: "history", title: "Check-outs", filter: { type: "check_out", from, to } });
  }

  return (
    <Section
      title="Check-outs"
      action={
        totalCount > 0 && (
          <TextButton
            label={`See all ${formatNumber(totalCount)}`}
            onPress={() => openCheckOuts(range)}
          />
        )
      }
    >
      <Card style={styles.card}>
        <AppText variant="caption" color="secondaryText">
          {totalCount > 0
            ? `Busiest: ${formatDateRange(peak, formatter)}, with ${formatNumber(peak.checkOutCount)}`
            : "Nothing was checked out on these dates"}
        </AppText>
        <View
          aria-hidden
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.chart}
        >
          {width > 0 && (
            <BarChart
              data={periods.map((period) => ({
                value: period.checkOutCount,
                frontColor: period.checkOutCount > 0 ? palette.primary : palette.separator,
                onPress: () => openCheckOuts(period),
              }))}
              width={width}
              height={CHART_HEIGHT}
              maxValue={Math.max(1, peak.checkOutCount)}
              minHeight={3}
              barWidth={periodWidth - gapWidth}
              barBorderRadius={4}
              spacing={gapWidth}
              initialSpacing={gapWidth / 2}
              endSpacing={0}
              xAxisThickness={0}
              yAxisThickness={0}
              yAxisLabelWidth={0}
              yAxisExtraHeight={0}
              hideYAxisText
              hideRules
              disableScroll
            />
          )}
        </View>
        <Row style={styles.axis}>
          <AppText variant="caption" color="secondaryText">
            {formatter.formatDate(range.from)}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {formatter.formatDate(range.to)}
          </AppText>
        </Row>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  chart: { height: CHART_HEIGHT + 6, marginTop: 4, overflow: "hidden" },
  axis: { justifyContent: "space-between" },
});
