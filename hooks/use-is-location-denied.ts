import * as Location from "expo-location";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useIsForeground } from "./use-is-foreground";

/** Never asks for the permission. Reads it again on the return from the scanner or from Settings. */
export function useIsLocationDenied(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    if (!isFocused || !isForeground) return;
    Location.getForegroundPermissionsAsync().then(
      ({ status }) => setIsDenied(status === "denied"),
      console.warn,
    );
  }, [isFocused, isForeground]);

  return isDenied;
}
