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
import { themedStyles } from "@/theme/themed_styles";
import { FONTS, TEXT_VARIANTS, type TextVariant, type VariantName } from "@/theme/typography";

function stylesFor<Name extends string, Source>(
  sources: Record<Name, Source>,
  styleOf: (source: Source) => TextStyle,
): Record<Name, TextStyle> {
  const entries = Object.entries<Source>(sources).map(([name, source]) => [name, styleOf(source)]);
  return Object.fromEntries(entries) as Record<Name, TextStyle>;
}

function variantStyle({ size, lineHeight, bold, maxScale }: TextVariant): TextStyle {
  const scale = Math.min(display.manualTextScale, maxScale);
  return {
    fontFamily: bold ? FONTS.bold : FONTS.regular,
    fontSize: size * scale,
    lineHeight: lineHeight * scale,
    includeFontPadding: false,
  };
}

export const textStyles = StyleSheet.create(
  stylesFor<VariantName, TextVariant>(TEXT_VARIANTS, variantStyle),
);

const useInks = themedStyles((palette) => ({
  ...stylesFor(palette, (color) => ({ color })),
  match: { backgroundColor: palette.highlight, color: palette.text },
}));

const styles = StyleSheet.create({
  bold: { fontFamily: FONTS.bold },
  centered: { textAlign: "center" },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
});

interface SpanProps extends NativeTextProps {
  color?: ColorName;
  bold?: boolean;
}

export interface TextProps extends SpanProps {
  variant?: VariantName;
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
  const inks = useInks();
  return (
    <NativeText
      aria-level={props.role === "heading" ? 1 : undefined}
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      style={[
        textStyles[variant],
        fill ? styles.fill : styles.shrink,
        bold && styles.bold,
        centered && styles.centered,
        inks[color],
        style,
      ]}
      {...props}
    />
  );
}

/** A part of a `Text`, whose size and colour it inherits. */
export function Span({ bold, color, style, ...props }: SpanProps): ReactElement {
  const inks = useInks();
  return <NativeText style={[bold && styles.bold, color && inks[color], style]} {...props} />;
}

export function Highlighted({ stretches }: { stretches: readonly Stretch[] }): ReactElement {
  const { match } = useInks();
  return (
    <>
      {stretches.map(({ text, isMatch }, index) =>
        isMatch ? (
          <NativeText key={index} testID="search-match" style={match}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </>
  );
}
