import type MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export type Tone = "green" | "blue" | "red" | "purple" | "orange" | "teal" | "grey";

export interface Palette {
  background: string;
  card: string;
  fill: string;
  separator: string;
  backdrop: string;
  text: string;
  secondaryText: string;
  primary: string;
  onPrimary: string;
  /** Each pair has a contrast of at least 5.3:1. */
  tones: Record<Tone, { text: string; background: string }>;
}

export const LIGHT_PALETTE: Palette = {
  background: "#F2F2F7",
  card: "#FFFFFF",
  fill: "#F2F2F7",
  separator: "#DCDCE1",
  backdrop: "rgba(0, 0, 0, 0.4)",
  text: "#000000",
  secondaryText: "#6E6E73",
  primary: "#0062CC",
  onPrimary: "#FFFFFF",
  tones: {
    green: { text: "#1B6E31", background: "#E2F5E7" },
    blue: { text: "#005BBF", background: "#E5F1FF" },
    red: { text: "#C20013", background: "#FFE5E5" },
    purple: { text: "#6A36C2", background: "#F0E9FF" },
    orange: { text: "#A04800", background: "#FFEEDB" },
    teal: { text: "#00697A", background: "#DDF4F7" },
    grey: { text: "#5C5C61", background: "#EBEBF0" },
  },
};

export const DARK_PALETTE: Palette = {
  background: "#000000",
  card: "#1C1C1E",
  fill: "#2C2C2E",
  separator: "#38383A",
  backdrop: "rgba(0, 0, 0, 0.6)",
  text: "#FFFFFF",
  secondaryText: "#AEAEB2",
  primary: "#0A84FF",
  onPrimary: "#000000",
  tones: {
    green: { text: "#4CD971", background: "#12301B" },
    blue: { text: "#5AABFF", background: "#0B2744" },
    red: { text: "#FF7A73", background: "#441413" },
    purple: { text: "#C2A1FF", background: "#2C1D4A" },
    orange: { text: "#FFAA33", background: "#3D2708" },
    teal: { text: "#5CD3E6", background: "#0B2F36" },
    grey: { text: "#AEAEB2", background: "#2C2C2E" },
  },
};

export const WHITE = "#FFFFFF";
export const BRAND_GRADIENT = ["#0062CC", "#00479B"] as const;

/** The colour of text or an icon. */
export type ColorName = "text" | "secondaryText" | "primary" | "onPrimary" | "white" | Tone;

export function resolveColor(palette: Palette, name: ColorName): string {
  switch (name) {
    case "white":
      return WHITE;
    case "text":
    case "secondaryText":
    case "primary":
    case "onPrimary":
      return palette[name];
    default:
      return palette.tones[name].text;
  }
}

/** The solid tiles of settings rows, the same in both schemes. */
export const TILE_COLORS: Record<Tone | "indigo", string> = {
  green: "#34C759",
  blue: "#007AFF",
  red: "#FF3B30",
  purple: "#AF52DE",
  indigo: "#5856D6",
  orange: "#FF9500",
  teal: "#30B0C7",
  grey: "#8E8E93",
};

/** Each carries white initials at a contrast above 4.5:1. */
export const AVATAR_COLORS = [
  "#A04800",
  "#B0268C",
  "#00697A",
  "#6A36C2",
  "#1B6E31",
  "#005BBF",
  "#B3261E",
  "#4A5568",
];

/** The controls over the camera image, the same in both schemes. */
export const CAMERA_COLORS = {
  background: "#1E2024",
  control: "rgba(70, 70, 76, 0.85)",
  caption: "rgba(0, 0, 0, 0.7)",
  frame: "rgba(255, 255, 255, 0.9)",
  matchedFrame: "#30D158",
};

export const FONTS = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

export const TEXT_STYLES = {
  title: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 41, letterSpacing: -0.8 },
  heading: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  section: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 25, letterSpacing: -0.35 },
  button: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  row: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 18, letterSpacing: -0.1 },
  callout: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19, letterSpacing: -0.1 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18, letterSpacing: -0.1 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18, letterSpacing: -0.1 },
  overline: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18, textTransform: "uppercase" },
  chip: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16, letterSpacing: -0.1 },
} as const;

export const RADII = { card: 16, input: 12, button: 14, sheet: 24, pill: 999 };
export const FLOATING_SHADOW = "0 2px 6px rgba(0, 0, 0, 0.25)";
export const MARGIN = 16;
export const MIN_TOUCH_SIZE = 44;

/** Centres a screen's content and limits its width on a tablet. */
export const CONTENT_COLUMN = { width: "100%", maxWidth: 720, alignSelf: "center" } as const;
