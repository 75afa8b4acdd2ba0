import { Stack } from "expo-router";
import type { ReactNode } from "react";

/** The layout of a route directory, so that one guard in `RootStack` covers all of its screens. */
export function NestedStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
