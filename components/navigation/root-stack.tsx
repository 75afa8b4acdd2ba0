import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider,
  type NativeStackNavigationOptions,
} from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { Platform, useColorScheme } from "react-native";
import { useIdentity } from "@/hooks/use-identity";
import { usePalette } from "@/hooks/use-palette";

// Material Design puts forms in full-screen dialogs.
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: Platform.OS === "ios" ? "formSheet" : "modal",
  sheetGrabberVisible: true,
};

/** List every route here: one that is left out has no guard. */
export function RootStack(): ReactNode {
  const identity = useIdentity();
  const role = identity?.member?.role;
  const palette = usePalette();

  return (
    <ThemeProvider value={useColorScheme() === "dark" ? DarkTheme : DefaultTheme}>
      <StatusBar style="auto" />
      <Stack
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: palette.background },
        }}
      >
        <Stack.Protected guard={role !== undefined}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="assets/[id]" />
          <Stack.Screen name="scan" options={{ animation: "fade", animationDuration: 150 }} />
          <Stack.Screen name="sync" />
          <Stack.Screen name="account" />
          <Stack.Screen name="(sheets)/asset-filters" options={SHEET_OPTIONS} />
          <Stack.Screen name="(sheets)/reservation-form" options={SHEET_OPTIONS} />
          <Stack.Screen name="(sheets)/name-form" options={SHEET_OPTIONS} />
          <Stack.Screen name="(sheets)/password-form" options={SHEET_OPTIONS} />
        </Stack.Protected>

        <Stack.Protected guard={role === "admin"}>
          <Stack.Screen name="admin" />
          <Stack.Screen name="(sheets)/asset-form" options={SHEET_OPTIONS} />
          <Stack.Screen name="(sheets)/invite" options={SHEET_OPTIONS} />
          <Stack.Screen name="(sheets)/member-form" options={SHEET_OPTIONS} />
          <Stack.Screen name="(sheets)/pin-form" options={SHEET_OPTIONS} />
          <Stack.Screen name="(sheets)/tracker-form" options={SHEET_OPTIONS} />
        </Stack.Protected>

        <Stack.Protected guard={Boolean(identity?.kiosk)}>
          <Stack.Screen name="kiosk" options={{ gestureEnabled: false }} />
        </Stack.Protected>

        <Stack.Protected guard={identity === null}>
          <Stack.Screen name="(auth)/sign-in" />
          <Stack.Screen name="(auth)/create-organisation" />
          <Stack.Screen name="(auth)/join" />
          <Stack.Screen name="(auth)/reset-password" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
