import type { ReactElement, Ref } from "react";
import { PixelRatio, StyleSheet, TextInput, type TextInputProps } from "react-native";

import { RADIUS, TOUCH_TARGET } from "@/theme/metrics";
import { usePalette } from "@/theme/scheme_context";
import { TEXT_VARIANTS, type VariantName } from "@/theme/typography";

import { textStyles } from "./text";

const MULTILINE_PADDING = 10;
const BORDER = 1;

const styles = StyleSheet.create({
  // The caret shows where the focus is.
  input: {
    minHeight: TOUCH_TARGET,
    minWidth: 0,
    paddingVertical: 0,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { paddingVertical: MULTILINE_PADDING, textAlignVertical: "top" },
  boxed: { borderWidth: BORDER, borderRadius: RADIUS.control, paddingHorizontal: 12 },
});

/** Takes no `maxLength`, which breaks Japanese composition and dictation. */
export interface InputProps extends Omit<TextInputProps, "maxLength"> {
  label: string;
  variant?: VariantName;
  /** Without a box of its own, inside something that already looks like a field. */
  bare?: boolean;
  invalid?: boolean;
  /** For a multiline field: how many lines it shows, at any text size. */
  lines?: number;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  variant = "body",
  bare,
  invalid,
  lines,
  style,
  ...props
}: InputProps): ReactElement {
  const palette = usePalette();
  // iOS misplaces one line of text in a field that has a line height.
  const { lineHeight = 0, ...font } = StyleSheet.flatten(textStyles[variant]);
  const { maxScale } = TEXT_VARIANTS[variant];
  const scale = Math.min(PixelRatio.getFontScale(), maxScale);
  const height = lines && lines * lineHeight * scale + 2 * (MULTILINE_PADDING + BORDER);
  const box = {
    backgroundColor: palette.card,
    borderColor: invalid ? palette.warning : palette.outline,
  };
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      placeholderTextColor={palette.muted}
      cursorColor={palette.accent}
      maxFontSizeMultiplier={maxScale}
      style={[
        styles.input,
        font,
        { color: palette.text },
        props.multiline && [styles.multiline, { lineHeight, height }],
        !bare && [styles.boxed, box],
        style,
      ]}
      {...props}
    />
  );
}
