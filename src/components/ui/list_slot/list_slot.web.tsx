import { type ReactElement, useImperativeHandle, useLayoutEffect, useRef } from "react";
import { View } from "react-native";

import type { ListSlotProps } from "./list_slot";

const indexes = new WeakMap<Element, number>();
const moved = new Set<Element>();

function restoreOrder(list: Element | null): void {
  const slots = Array.from(list?.children ?? []);
  slots.sort((a, b) => (indexes.get(b) ?? 0) - (indexes.get(a) ?? 0));
  slots.forEach((slot, place) => {
    const next = slots[place - 1] ?? null;
    if (moved.delete(slot) && slot.nextElementSibling !== next) list?.insertBefore(slot, next);
  });
}

/** Recycling shuffles the rows in the page, whose order the Tab key and screen readers follow. */
export function ListSlot({ index, ref, ...props }: ListSlotProps): ReactElement {
  const view = useRef<View>(null);
  useImperativeHandle(ref, () => view.current as View, []);
  useLayoutEffect(() => {
    const slot = view.current as unknown as Element;
    indexes.set(slot, index);
    moved.add(slot);
    queueMicrotask(() => moved.has(slot) && restoreOrder(slot.parentElement));
    return () => void moved.delete(slot);
  }, [index]);
  return <View ref={view} {...props} />;
}
