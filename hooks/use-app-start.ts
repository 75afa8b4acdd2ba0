import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { loadAsync } from "expo-font";
import { hideAsync } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { createTransport } from "@/libs/api/transport";
import { AppRuntime } from "@/libs/session/app-runtime";
import { useServices, type PlatformServices } from "@/platform/services";

// The root layout mounts again after an error screen, and must find the runtime that is already running.
const runtimesByServices = new WeakMap<PlatformServices, Promise<AppRuntime>>();

async function startRuntime({
  apiUrl,
  secureStorage,
  cacheStorage,
}: PlatformServices): Promise<AppRuntime> {
  const runtime = new AppRuntime({
    apiUrl,
    transport: createTransport(apiUrl),
    secureStorage,
    cacheStorage,
    queueStorage: AsyncStorage,
  });
  const fonts = loadAsync({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
    ...MaterialCommunityIcons.font,
  });
  // The app works with the system font if Inter fails to load.
  await Promise.all([runtime.start(), fonts.catch(() => undefined)]);
  return runtime;
}

/** Returns null, behind the splash screen, until the fonts and the stored data have loaded. */
export function useAppStart(): AppRuntime | null {
  const services = useServices();
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    const pendingRuntime = runtimesByServices.get(services) ?? startRuntime(services);
    runtimesByServices.set(services, pendingRuntime);
    pendingRuntime
      .then(setRuntime, (startError: unknown) => {
        runtimesByServices.delete(services);
        setError(startError);
      })
      .finally(hideAsync);
  }, [services]);

  if (error) throw error;
  return runtime;
}
