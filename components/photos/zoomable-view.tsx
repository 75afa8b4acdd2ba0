import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 70;

export type SwipeDirection = "left" | "right" | "down";

/** Keeps the edge of content that is zoomed by `scale` from moving inside a viewport of `length`. */
function clampOffset(offset: number, length: number, scale: number): number {
  "worklet";
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

interface ZoomableViewProps {
  /** A drag is a swipe only while the content is not zoomed. */
  onSwipe: (direction: SwipeDirection) => void;
  children: ReactNode;
}

/** Fills the window. A pinch or a double tap zooms, and a drag pans. */
export function ZoomableView({ onSwipe, children }: ZoomableViewProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const panOffset = useSharedValue({ x: 0, y: 0 });
  const swipeOffset = useSharedValue({ x: 0, y: 0 });

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    });
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY, translationX, translationY }) => {
      if (scale.get() === 1) swipeOffset.set({ x: translationX, y: Math.max(0, translationY) });
      panOffset.set({
        x: clampOffset(panOffset.get().x + changeX, width, scale.get()),
        y: clampOffset(panOffset.get().y + changeY, height, scale.get()),
      });
    })
    .onEnd((_event, isCompleted) => {
      const { x, y } = swipeOffset.get();
      swipeOffset.set(withTiming({ x: 0, y: 0 }));
      if (!isCompleted || Math.max(Math.abs(x), y) < MIN_SWIPE_DISTANCE) return;
      if (y > Math.abs(x)) scheduleOnRN(onSwipe, "down");
      else scheduleOnRN(onSwipe, x < 0 ? "left" : "right");
    });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: swipeOffset.get().x + clampOffset(panOffset.get().x, width, scale.get()) },
      { translateY: swipeOffset.get().y + clampOffset(panOffset.get().y, height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.content, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
  content: { flex: 1, pointerEvents: "none" },
});
