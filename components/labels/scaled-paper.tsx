import { useState, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import type { Size } from "@/libs/labels/layouts";

interface ScaledPaperProps {
  /** In millimetres. */
  size: Size;
  maxWidth: number;
  style: StyleProp<ViewStyle>;
  /** Receives the screen points per millimetre. */
  children: (scale: number) => ReactNode;
}

/** A rectangle in the proportions of `size`, as wide as its parent allows. */
export function ScaledPaper({ size, maxWidth, style, children }: ScaledPaperProps): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View style={[styles.container, { maxWidth }]}>
      <View
        testID="paper"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.paper, { aspectRatio: size.width / size.height }, style]}
      >
        {width > 0 && children(width / size.width)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: "100%", alignSelf: "center" },
  paper: { width: "100%", boxShadow: "0 1px 6px rgba(0, 0, 0, 0.16)" },
});
