import { type ReactElement, useEffect, useRef } from "react";
import { Platform, ScrollView, View } from "react-native";

import { GUTTER, RADIUS } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed_styles";

import { Tap } from "./tap";
import { Text } from "./text";

const ROOM_BEFORE_CHOSEN = 120;

const useStyles = themedStyles(({ card, accent }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: "row", columnGap: 8, paddingHorizontal: GUTTER },
  wrapped: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
  target: { flexShrink: 1, paddingVertical: 4 },
  pill: {
    minHeight: 40,
    justifyContent: "center",
    paddingHorizontal: 14,
    borderRadius: RADIUS.sheet,
    backgroundColor: card,
  },
  chosen: { backgroundColor: accent },
}));

export interface ChipOption<Value> {
  value: Value;
  label: string;
}

interface ChipProps<Value> extends ChipOption<Value> {
  isSelected: boolean;
  testID: string;
  onSelect(value: Value): void;
  onPlaced(value: Value, x: number): void;
}

function Chip<Value>({
  value,
  label,
  isSelected,
  testID,
  onSelect,
  onPlaced,
}: ChipProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Tap
      role="radio"
      aria-checked={isSelected}
      testID={testID}
      style={styles.target}
      onLayout={({ nativeEvent }) => onPlaced(value, nativeEvent.layout.x)}
      onPress={() => onSelect(value)}
    >
      <View style={[styles.pill, isSelected && styles.chosen]}>
        <Text variant="callout" bold color={isSelected ? "onAccent" : "text"}>
          {label}
        </Text>
      </View>
    </Tap>
  );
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
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);
  const offsets = useRef(new Map<Value, number>());
  const chosen = useRef(selected);

  // The choice can change without a tap, as with "Show all" or the club last used.
  useEffect(() => {
    chosen.current = selected;
    reveal(strip.current, offsets.current.get(selected));
  }, [selected]);
  const place = (value: Value, x: number): void => {
    if (value === chosen.current) reveal(strip.current, x);
    offsets.current.set(value, x);
  };

  const group = (
    <View role="radiogroup" aria-label={label} style={wraps ? styles.wrapped : styles.row}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          {...option}
          isSelected={option.value === selected}
          testID={chipTestID}
          onSelect={onSelect}
          onPlaced={place}
        />
      ))}
    </View>
  );
  if (wraps) return group;
  return (
    <ScrollView
      ref={strip}
      horizontal
      // A mouse has no other way to scroll sideways.
      showsHorizontalScrollIndicator={Platform.OS === "web"}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      {group}
    </ScrollView>
  );
}
