import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Column } from "@/components/ui/layout";
import { formatNumber } from "@/libs/text";
import type { Tone } from "@/libs/theme";

interface CountCardProps {
  counts: { label: string; count: number; tone: Tone }[];
}

export function CountCard({ counts }: CountCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      {counts.map(({ label, count, tone }) => (
        <Column key={label} isFlexible accessible aria-label={`${label}: ${count}`}>
          <AppText
            variant="heading"
            color={count > 0 ? tone : "secondaryText"}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatNumber(count)}
          </AppText>
          <AppText variant="caption" color="secondaryText" align="center">
            {label}
          </AppText>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: 0, paddingHorizontal: 6 },
});
