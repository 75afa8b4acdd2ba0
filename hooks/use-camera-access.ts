import { useCameraPermissions } from "expo-camera";
import { useEffect } from "react";
import { AppState } from "react-native";

export type CameraAccess = "pending" | "granted" | "denied";

/** Asks for the camera on mount, and reads the permission again on the return from Settings. */
export function useCameraAccess(): CameraAccess {
  const [permission, , reloadPermission] = useCameraPermissions({ request: true });

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void reloadPermission();
    });
    return () => subscription.remove();
  }, [reloadPermission]);

  if (!permission) return "pending";
  return permission.granted ? "granted" : "denied";
}
