// By their own paths: the package's index would bundle all nine weights.
import regular from "@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf";
import bold from "@expo-google-fonts/noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf";

export const FONTS = { regular: "NotoSansJP_400Regular", bold: "NotoSansJP_700Bold" } as const;

export const FONT_FILES = { [FONTS.regular]: regular, [FONTS.bold]: bold };

export interface TextVariant {
  size: number;
  lineHeight: number;
  bold: boolean;
  /** Text that is large to begin with grows less with the system's text size. */
  maxScale: number;
}

export const TEXT_VARIANTS = {
  largeTitle: { size: 32, lineHeight: 42, bold: true, maxScale: 1.2 },
  figure: { size: 28, lineHeight: 36, bold: true, maxScale: 1.2 },
  title: { size: 23, lineHeight: 32, bold: true, maxScale: 1.5 },
  bar: { size: 17, lineHeight: 24, bold: true, maxScale: 1.3 },
  headline: { size: 17, lineHeight: 24, bold: true, maxScale: 2 },
  body: { size: 17, lineHeight: 26, bold: false, maxScale: 2 },
  callout: { size: 15, lineHeight: 22, bold: false, maxScale: 2 },
  caption: { size: 13, lineHeight: 19, bold: false, maxScale: 2 },
  tab: { size: 12, lineHeight: 17, bold: true, maxScale: 1.3 },
} as const satisfies Record<string, TextVariant>;

export type VariantName = keyof typeof TEXT_VARIANTS;
