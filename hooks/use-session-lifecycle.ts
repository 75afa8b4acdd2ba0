import { addNetworkStateListener } from "expo-network";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useSessionRuntime } from "./use-runtime";

/** Syncs when the app returns to the foreground or the network changes, and saves when it leaves. */
export function useSessionLifecycle(): void {
  const session = useSessionRuntime();

  useEffect(() => {
    const appStateSubscription = AppState.addEventListener("change", (state) => {
      if (state === "active") session.resume();
      if (state === "background") void session.suspend();
    });

    // Android repeats the event whenever a capability of the same network changes.
    let lastNetwork = "";
    const networkSubscription = addNetworkStateListener(({ type, isInternetReachable }) => {
      const network = `${type} ${isInternetReachable}`;
      if (network !== lastNetwork && AppState.currentState !== "background") session.resume();
      lastNetwork = network;
    });

    return () => {
      appStateSubscription.remove();
      networkSubscription.remove();
    };
  }, [session]);
}
