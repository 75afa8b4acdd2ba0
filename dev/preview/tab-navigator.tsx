import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { Icon } from "@/components/ui/icon";
import { usePalette } from "@/hooks/use-palette";
import { FONTS } from "@/libs/theme";
import type { TabNavigatorProps } from "@/platform/tab-navigator";

export function BrowserTabNavigator({ tabs }: TabNavigatorProps): ReactNode {
  const palette = usePalette();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.primary,
        tabBarInactiveTintColor: palette.secondaryText,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: {
          height: 62,
          paddingTop: 2,
          backgroundColor: palette.card,
          borderTopColor: palette.separator,
        },
        tabBarLabelStyle: {
          fontFamily: FONTS.medium,
          fontSize: 11,
          lineHeight: 14,
          maxWidth: 90,
          letterSpacing: -0.2,
        },
      }}
    >
      {tabs.map(({ name, label, icon, badgeCount }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: label,
            tabBarAccessibilityLabel: label,
            tabBarBadge: badgeCount || undefined,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={26} color={focused ? "primary" : "secondaryText"} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
