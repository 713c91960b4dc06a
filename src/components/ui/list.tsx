import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";

import { KEYBOARD_SCROLLABLE } from "@/config/keyboard_focus";
import { FLOATING_CLEARANCE, GUTTER, RADIUS } from "@/theme/metrics";
import { usePalette } from "@/theme/scheme_context";

import { ListSlot } from "./list_slot/list_slot";

// By default the list would hold its place, and hide a new first row above the top.
const FOLLOW_THE_DATA = { disabled: true };

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: FLOATING_CLEARANCE },
  cell: { overflow: "hidden" },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  separator: { height: 1, marginLeft: GUTTER },
});

export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  return (
    <FlashList
      contentContainerStyle={styles.content}
      CellRendererComponent={ListSlot}
      tabIndex={KEYBOARD_SCROLLABLE}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FOLLOW_THE_DATA}
      {...props}
    />
  );
}

export interface CellPlace {
  isFirst: boolean;
  isLast: boolean;
}

export function placeIn(items: readonly unknown[], index: number): CellPlace {
  return { isFirst: index === 0, isLast: index === items.length - 1 };
}

/** One row of a rounded group. The rows of a long list are drawn apart, so each has its corners. */
export function Cell({
  isFirst,
  isLast,
  children,
}: CellPlace & { children: ReactNode }): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: palette.card },
      ]}
    >
      {children}
      {!isLast && <View style={[styles.separator, { backgroundColor: palette.separator }]} />}
    </View>
  );
}
