import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { TextButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/layout";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Section } from "@/components/ui/section";
import { Touchable } from "@/components/ui/touchable";
import { useOpenSummaryDetail } from "@/hooks/use-summary";
import type { Schemas } from "@/libs/api/types";
import type { DateRange } from "@/libs/dates/date-ranges";
import { MIN_TOUCH_SIZE } from "@/libs/theme";

const COLLAPSED_ROW_COUNT = 5;

export function CategoryUsage({
  categories,
  range,
}: {
  categories: Schemas["Summary"]["categories"];
  range: DateRange;
}): ReactNode {
  const openDetail = useOpenSummaryDetail();
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);

  return (
    <Section
      title="Time in use"
      action={
        categories.length > rowCount && (
          <TextButton label="Show all" onPress={() => setRowCount(categories.length)} />
        )
      }
    >
      <Card style={styles.card}>
        {categories.slice(0, rowCount).map(({ category, utilisation }) => {
          const title = category || "No category";
          return (
            <Touchable
              key={category}
              onPress={() => openDetail({ kind: "usage", title, range, category })}
              style={styles.row}
            >
              <Row>
                <AppText variant="label" numberOfLines={1} style={styles.name}>
                  {title}
                </AppText>
                <AppText variant="label">{Math.round(utilisation * 100)}%</AppText>
              </Row>
              <ProgressBar label="Time in use" fraction={utilisation} />
            </Touchable>
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 10 },
  row: { minHeight: MIN_TOUCH_SIZE, gap: 6, justifyContent: "center" },
  name: { flex: 1 },
});
