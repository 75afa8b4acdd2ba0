import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

/** The layout of a route directory, so that one guard in `RootStack` covers all of its screens. */
export function NestedStack(): ReactNode {
  // Opened from a sheet on iOS, this is a sheet too, and has no status bar inset.
  return (
    <SafeAreaProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </SafeAreaProvider>
  );
}
