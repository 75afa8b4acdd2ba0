import { useState } from "react";
import type { LayoutChangeEvent, LayoutRectangle } from "react-native";

/** Returns a view's last non-empty layout, which is null at first, and the view's `onLayout`. */
export function useMeasuredLayout(): [LayoutRectangle | null, (event: LayoutChangeEvent) => void] {
  const [measuredLayout, setMeasuredLayout] = useState<LayoutRectangle | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0) setMeasuredLayout(layout);
  }

  return [measuredLayout, handleLayout];
}
