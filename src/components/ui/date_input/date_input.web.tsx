import { type ReactElement, useContext } from "react";
import { StyleSheet } from "react-native";

import { textStyles } from "@/components/ui/text";
import { RADIUS, TOUCH_TARGET } from "@/theme/metrics";
import { SchemeContext, usePalette } from "@/theme/scheme_context";

import type { DateInputProps } from "./date_input";

export function DateInput({ label, value, onChange, testID }: DateInputProps): ReactElement {
  const palette = usePalette();
  const { fontFamily, fontSize } = StyleSheet.flatten(textStyles.body);
  return (
    <input
      type="date"
      aria-label={label}
      data-testid={testID}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: "border-box",
        width: "100%",
        minHeight: TOUCH_TARGET,
        padding: "0 12px",
        border: `1px solid ${palette.outline}`,
        borderRadius: RADIUS.control,
        background: palette.card,
        color: palette.text,
        colorScheme: useContext(SchemeContext),
        fontFamily,
        fontSize,
      }}
    />
  );
}
