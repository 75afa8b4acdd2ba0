import type { ReactNode } from "react";
import { useServices } from "@/platform/services";

export function TabLayout(): ReactNode {
  const { TabNavigator } = useServices();
  return (
    <TabNavigator
      tabs={[
        { name: "index", label: "Assets", icon: "toolbox" },
        { name: "map", label: "Map", icon: "map" },
        { name: "reservations", label: "Reservations", icon: "calendar-month" },
        { name: "history", label: "History", icon: "history" },
        { name: "more", label: "More", icon: "dots-horizontal-circle" },
      ]}
    />
  );
}
