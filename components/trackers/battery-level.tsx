import { isLowBattery } from "@domain/trackers";
import type { ReactNode } from "react";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import type { IconName } from "@/libs/theme";

/** One icon per 20%. */
const BATTERY_ICONS: IconName[] = [
  "battery-outline",
  "battery-20",
  "battery-40",
  "battery-60",
  "battery-80",
  "battery",
];

export function BatteryLevel({ batteryPct }: { batteryPct: number | null }): ReactNode {
  if (batteryPct === null) return null;
  const isLow = isLowBattery(batteryPct);
  return (
    <Row accessible role="img" aria-label={`Battery ${batteryPct}%`} gap={2}>
      <Icon
        name={BATTERY_ICONS[Math.round(batteryPct / 20)] ?? "battery"}
        size={18}
        color={isLow ? "red" : "green"}
      />
      <AppText variant="caption" color={isLow ? "red" : "secondaryText"}>
        {batteryPct}%
      </AppText>
    </Row>
  );
}
