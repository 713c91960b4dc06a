import type { ReactElement, Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { RADIUS, TOUCH_TARGET } from "@/theme/metrics";
import { usePalette } from "@/theme/scheme_context";
import { TEXT_VARIANTS, type VariantName } from "@/theme/typography";

import { textStyles } from "./text";

const styles = StyleSheet.create({
  // The caret shows where the focus is.
  input: {
    minHeight: TOUCH_TARGET,
    minWidth: 0,
    paddingVertical: 0,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { paddingVertical: 10, textAlignVertical: "top" },
  boxed: { borderWidth: 1, borderRadius: RADIUS.control, paddingHorizontal: 12 },
});

/** Takes no `maxLength`, which breaks Japanese composition and dictation. */
export interface InputProps extends Omit<TextInputProps, "maxLength"> {
  label: string;
  variant?: VariantName;
  /** Without a box of its own, inside something that already looks like a field. */
  bare?: boolean;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  variant = "body",
  bare,
  invalid,
  style,
  ...props
}: InputProps): ReactElement {
  const palette = usePalette();
  // iOS misplaces one line of text in a field that has a line height.
  const { lineHeight, ...font } = StyleSheet.flatten(textStyles[variant]);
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
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      style={[
        styles.input,
        font,
        { color: palette.text },
        props.multiline && [styles.multiline, { lineHeight }],
        !bare && [styles.boxed, box],
        style,
      ]}
      {...props}
    />
  );
}
