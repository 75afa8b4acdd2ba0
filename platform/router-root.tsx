import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";

// In a file without side effects, because Fast Refresh runs it again whenever a route is added.
export function RouterRoot(): ReactNode {
  return <ExpoRoot context={require.context("../app")} />;
}
