import type { ExpoConfig } from "expo/config";

const CAMERA_REASON =
  "Pegboard uses the camera to scan tags and to photograph equipment and damage.";

const androidGoogleMapsApiKey = process.env.ANDROID_GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: "Pegboard",
  slug: "pegboard",
  version: "1.0.0",
  scheme: "pegboard",
  platforms: ["ios", "android"],
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: "app.pegboard",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: "app.pegboard",
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: "#0062CC",
    },
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["react-native-maps", { androidGoogleMapsApiKey }],
    "expo-font",
    "expo-image",
    "expo-localization",
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-camera",
      { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: CAMERA_REASON,
        photosPermission: "Pegboard lets you choose photos of equipment and damage.",
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Pegboard saves where you scan equipment, so that your team can find it.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The App Store requires this text, because expo-location links the motion API. It is never shown.
        motionUsagePermission: "Pegboard does not read or store your motion or fitness activity.",
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-mark.png",
        imageWidth: 104,
        backgroundColor: "#F2F2F7",
        dark: { backgroundColor: "#000000" },
      },
    ],
  ],
};

export default function getAppConfig(): ExpoConfig {
  // Expo sets NODE_ENV to "production" whenever it bundles for release.
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";
  if (process.env.NODE_ENV === "production" && !/^https:\/\/./.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the server's https:// address in a production build, but is "${apiUrl}".`,
    );
  }
  return config;
}
