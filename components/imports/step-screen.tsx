import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { Row } from "@/components/ui/layout";
import { StackScreen } from "@/components/ui/screen";
import { createStyleHook } from "@/hooks/use-palette";

const STEP_NUMBERS = [1, 2, 3, 4];

interface StepScreenProps extends ComponentProps<typeof StackScreen> {
  stepNumber: number;
}

export function StepScreen({ stepNumber, children, ...screenProps }: StepScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <StackScreen {...screenProps}>
      <Row
        accessible
        role="progressbar"
        aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}
        gap={6}
        style={styles.segments}
      >
        {STEP_NUMBERS.map((number) => (
          <View key={number} style={[styles.segment, number <= stepNumber && styles.reached]} />
        ))}
      </Row>
      {children}
    </StackScreen>
  );
}

const useStyles = createStyleHook((palette) => ({
  segments: { paddingTop: 4, paddingBottom: 8 },
  segment: { flex: 1, height: 4, borderRadius: 2, backgroundColor: palette.separator },
  reached: { backgroundColor: palette.primary },
}));
