import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, ReactNode, Ref } from "react";
import { View } from "react-native";

import { KEYBOARD_SCROLLABLE } from "@/config/keyboard_focus";
import { FLOATING_CLEARANCE, GUTTER, RADIUS } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed_styles";

import { ListSlot } from "./list_slot/list_slot";
import { WhileInFront } from "./while_in_front/while_in_front";

// By default the list would hold its place, and hide a new first row above the top.
const FOLLOW_THE_DATA = { disabled: true };
const DRAW_DISTANCE = 150;

const useStyles = themedStyles(({ card, separator }) => ({
  content: { paddingHorizontal: GUTTER, paddingBottom: FLOATING_CLEARANCE },
  cell: { overflow: "hidden", backgroundColor: card },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  separator: {
    position: "absolute",
    left: GUTTER,
    right: 0,
    bottom: 0,
    height: 1,
    backgroundColor: separator,
  },
}));

export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  const styles = useStyles();
  return (
    <WhileInFront>
      <FlashList
        contentContainerStyle={styles.content}
        CellRendererComponent={ListSlot}
        drawDistance={DRAW_DISTANCE}
        tabIndex={KEYBOARD_SCROLLABLE}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={FOLLOW_THE_DATA}
        {...props}
      />
    </WhileInFront>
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
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <View style={styles.separator} />}
    </View>
  );
}
