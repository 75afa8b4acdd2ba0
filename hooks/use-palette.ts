import { StyleSheet, useColorScheme } from "react-native";
import { memoizeByReference } from "@/libs/memoize";
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "@/libs/theme";

export function usePalette(): Palette {
  return useColorScheme() === "dark" ? DARK_PALETTE : LIGHT_PALETTE;
}

/** Returns a hook for a style sheet that depends on the palette. Each sheet is built once per scheme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (palette: Palette) => Styles,
): () => Styles {
  const getStyles = memoizeByReference((palette: Palette) =>
    StyleSheet.create(createStyles(palette)),
  );
  return function useStyles() {
    return getStyles(usePalette());
  };
}
