import type { ReactElement } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
  type TextStyle,
} from "react-native";

import { display } from "@/api/display/display";
import type { Stretch } from "@/core/search/highlight";
import type { ColorName } from "@/theme/palette";
import { usePalette } from "@/theme/scheme_context";
import { FONTS, TEXT_VARIANTS, type TextVariant, type VariantName } from "@/theme/typography";

function styleOf({ size, lineHeight, bold, maxScale }: TextVariant): TextStyle {
  const scale = Math.min(display.manualTextScale, maxScale);
  return {
    fontFamily: bold ? FONTS.bold : FONTS.regular,
    fontSize: size * scale,
    lineHeight: lineHeight * scale,
    includeFontPadding: false,
  };
}

export const textStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(TEXT_VARIANTS).map(([name, variant]) => [name, styleOf(variant)]),
  ) as Record<VariantName, TextStyle>,
);

const styles = StyleSheet.create({
  bold: { fontFamily: FONTS.bold },
  centered: { textAlign: "center" },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
});

export interface TextProps extends NativeTextProps {
  variant?: VariantName;
  color?: ColorName;
  bold?: boolean;
  centered?: boolean;
  /** Takes the rest of its row. */
  fill?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  bold,
  centered,
  fill,
  style,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      style={[
        textStyles[variant],
        fill ? styles.fill : styles.shrink,
        bold && styles.bold,
        centered && styles.centered,
        { color: palette[color] },
        style,
      ]}
      {...props}
    />
  );
}

/** A part of a `Text`, whose size and colour it inherits. */
export function Span({
  bold,
  style,
  ...props
}: NativeTextProps & { bold?: boolean }): ReactElement {
  return <NativeText style={[bold && styles.bold, style]} {...props} />;
}

export function Highlighted({ stretches }: { stretches: readonly Stretch[] }): ReactElement {
  const palette = usePalette();
  const matchStyle = { backgroundColor: palette.highlight, color: palette.text };
  return (
    <>
      {stretches.map(({ text, isMatch }, index) =>
        isMatch ? (
          <NativeText key={index} testID="search-match" style={matchStyle}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </>
  );
}
