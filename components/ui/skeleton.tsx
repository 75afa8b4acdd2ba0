import { useEffect, type ReactNode } from "react";
import { View, type DimensionValue } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { usePalette } from "@/hooks/use-palette";
import { Card } from "./card";
import { Column, Row } from "./layout";

export function SkeletonBlock({
  width = "100%",
  height,
}: {
  width?: DimensionValue;
  height: number;
}): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: Math.min(12, height / 2),
        backgroundColor: palette.tones.grey.background,
      }}
    />
  );
}

/** Pulses its children. Reanimated skips the animation when the system asks for reduced motion. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)),
    [opacity],
  );
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={animatedStyle}>
      <Column gap={10}>{children}</Column>
    </Animated.View>
  );
}

export function SkeletonList({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap={12}>
            <SkeletonBlock width={48} height={48} />
            <Column gap={10} isFlexible>
              <SkeletonBlock width={index % 2 === 0 ? "62%" : "48%"} height={14} />
              <SkeletonBlock width="34%" height={10} />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}
