// Fast Refresh needs the Metro runtime to be the first import.
import "@expo/metro-runtime";
import "react-native-get-random-values";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import { RouterRoot } from "./router-root";
import { ServicesContext, type PlatformServices } from "./services";

/** Every entry point calls this with its own services. */
export function registerApp(services: PlatformServices): void {
  void preventAutoHideAsync();
  registerRootComponent(function Pegboard(): ReactNode {
    return (
      <ServicesContext value={services}>
        <RouterRoot />
      </ServicesContext>
    );
  });
}
