import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Column } from "@/components/ui/layout";
import type { Asset } from "@/libs/api/types";
import type { LabelLayout } from "@/libs/labels/layouts";
import { LabelContent } from "./label-content";
import { PAPER_COLORS } from "./paper-colors";
import { ScaledPaper } from "./scaled-paper";

const MAX_WIDTH = 330;
const MAX_HEIGHT = 170;

interface LabelSampleProps {
  asset: Asset;
  layout: LabelLayout;
  caption: string;
}

/** One label, large enough to read. */
export function LabelSample({ asset, layout, caption }: LabelSampleProps): ReactNode {
  const { width, height } = layout.label;
  return (
    <Column gap={12} style={styles.container}>
      <View accessible role="img" aria-label={`Label for ${asset.name}`}>
        <ScaledPaper
          size={layout.label}
          maxWidth={Math.min(MAX_WIDTH, (MAX_HEIGHT * width) / height)}
          style={styles.label}
        >
          {(scale) => <LabelContent asset={asset} layout={layout} scale={scale} />}
        </ScaledPaper>
      </View>
      <Column>
        <AppText variant="row" align="center">
          {caption}
        </AppText>
        <AppText variant="caption" color="secondaryText" align="center">
          {layout.sizeName}
        </AppText>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: 6 },
  label: { backgroundColor: PAPER_COLORS.label, borderRadius: 10 },
});
