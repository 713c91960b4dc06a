import { type ReactElement, useEffect, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { GUTTER, RADIUS } from "@/theme/metrics";
import { usePalette } from "@/theme/scheme_context";

import { Tap } from "./tap";
import { Text } from "./text";

const ROOM_BEFORE_CHOSEN = 120;

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: "row", columnGap: 8, paddingHorizontal: GUTTER },
  wrapped: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
  target: { flexShrink: 1, paddingVertical: 4 },
  pill: {
    minHeight: 40,
    justifyContent: "center",
    paddingHorizontal: 14,
    borderRadius: RADIUS.sheet,
  },
});

export interface ChipOption<Value> {
  value: Value;
  label: string;
}

interface ChipsProps<Value> {
  label: string;
  options: readonly ChipOption<Value>[];
  selected: Value;
  onSelect(value: Value): void;
  chipTestID: string;
  /** Shows every chip at once, rather than in one row that scrolls. */
  wraps?: boolean;
}

function reveal(strip: ScrollView | null, x: number | undefined): void {
  if (x !== undefined) strip?.scrollTo({ x: Math.max(0, x - ROOM_BEFORE_CHOSEN) });
}

export function Chips<Value>({
  label,
  options,
  selected,
  onSelect,
  chipTestID,
  wraps,
}: ChipsProps<Value>): ReactElement {
  const palette = usePalette();
  const strip = useRef<ScrollView>(null);
  const offsets = useRef(new Map<Value, number>());

  // The choice can change without a tap, as with "Show all" or the club last used.
  useEffect(() => reveal(strip.current, offsets.current.get(selected)), [selected]);
  const place = (value: Value, x: number): void => {
    if (value === selected && !offsets.current.has(value)) reveal(strip.current, x);
    offsets.current.set(value, x);
  };

  const group = (
    <View role="radiogroup" aria-label={label} style={wraps ? styles.wrapped : styles.row}>
      {options.map((option) => {
        const isSelected = option.value === selected;
        return (
          <Tap
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            testID={chipTestID}
            style={styles.target}
            onLayout={({ nativeEvent }) => place(option.value, nativeEvent.layout.x)}
            onPress={() => onSelect(option.value)}
          >
            <View
              style={[styles.pill, { backgroundColor: isSelected ? palette.accent : palette.card }]}
            >
              <Text variant="callout" bold color={isSelected ? "onAccent" : "text"}>
                {option.label}
              </Text>
            </View>
          </Tap>
        );
      })}
    </View>
  );
  if (wraps) return group;
  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      {group}
    </ScrollView>
  );
}
