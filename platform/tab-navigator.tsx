import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { NativeTabs } from "expo-router/unstable-native-tabs";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { usePalette } from "@/hooks/use-palette";
import type { IconName } from "@/libs/theme";

export interface TabDefinition {
  name: string;
  label: string;
  icon: IconName;
  badgeCount?: number;
}

export interface TabNavigatorProps {
  tabs: TabDefinition[];
}

export function NativeTabNavigator({ tabs }: TabNavigatorProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeTabs
      tintColor={palette.primary}
      backgroundColor={Platform.select({ android: palette.card })}
      indicatorColor={palette.tones.blue.background}
      labelVisibilityMode="labeled"
    >
      {tabs.map(({ name, label, icon, badgeCount }) => (
        // On iOS, `useTabBarInset` keeps content clear of the tab bar.
        <NativeTabs.Trigger
          key={name}
          name={name}
          disableAutomaticContentInsets={Platform.OS === "ios"}
        >
          <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon
            renderingMode="template"
            src={<NativeTabs.Trigger.VectorIcon family={MaterialCommunityIcons} name={icon} />}
          />
          {badgeCount ? (
            <NativeTabs.Trigger.Badge>{String(badgeCount)}</NativeTabs.Trigger.Badge>
          ) : null}
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
