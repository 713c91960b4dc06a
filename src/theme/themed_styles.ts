import { useContext } from "react";
import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from "react-native";

import { PALETTES, type Palette } from "./palette";
import { SchemeContext } from "./scheme_context";

/** Styles made once for each scheme. For list rows, where a style made per render costs frames. */
export function themedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  make: (palette: Palette) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(make(PALETTES.light)),
    dark: StyleSheet.create(make(PALETTES.dark)),
  };
  return function useThemedStyles() {
    return sheets[useContext(SchemeContext)];
  };
}
