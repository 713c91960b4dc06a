import {
  amber,
  amberDark,
  grass,
  grassDark,
  olive,
  oliveDark,
  red,
  redDark,
} from "@tamagui/colors";
import { useColorScheme } from "react-native";

const light = {
  screen: "#f3f5f2",
  sheet: "#f3f5f2",
  card: "#ffffff",
  header: "#fafbfa",
  text: olive.olive12,
  muted: olive.olive11,
  separator: olive.olive5,
  outline: olive.olive9,
  accent: grass.grass11,
  onAccent: "#ffffff",
  accentSoft: grass.grass4,
  onAccentSoft: grass.grass12,
  highlight: amber.amber5,
  warning: amber.amber11,
  warningSoft: amber.amber3,
  onWarningSoft: amber.amber12,
  danger: red.red11,
  scrim: "rgba(0, 0, 0, 0.45)",
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  screen: "#0e0f0e",
  sheet: oliveDark.olive2,
  card: oliveDark.olive3,
  header: oliveDark.olive2,
  text: oliveDark.olive12,
  muted: oliveDark.olive11,
  separator: oliveDark.olive6,
  outline: oliveDark.olive10,
  accent: grassDark.grass11,
  onAccent: grassDark.grass1,
  accentSoft: grassDark.grass4,
  onAccentSoft: grassDark.grass12,
  highlight: amberDark.amber6,
  warning: amberDark.amber11,
  warningSoft: amberDark.amber3,
  onWarningSoft: amberDark.amber12,
  danger: redDark.red11,
  scrim: "rgba(0, 0, 0, 0.65)",
};

export const PALETTES = { light, dark } as const;

export type Scheme = keyof typeof PALETTES;

export function useSystemScheme(): Scheme {
  return useColorScheme() === "dark" ? "dark" : "light";
}
