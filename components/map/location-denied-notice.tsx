import type { ReactNode } from "react";
import { Linking } from "react-native";
import { Notice } from "@/components/ui/notice";
import { useIsLocationDenied } from "@/hooks/use-is-location-denied";

export function LocationDeniedNotice(): ReactNode {
  if (!useIsLocationDenied()) return null;
  return (
    <Notice
      tone="orange"
      message="Scans on this phone are saved without a location."
      action={{ label: "Open Settings", onPress: () => Linking.openSettings() }}
    />
  );
}
