import { type ReactElement, useImperativeHandle, useLayoutEffect, useRef } from "react";
import { View } from "react-native";

import type { ListSlotProps } from "./list_slot";

const placedAt = new WeakMap<Element, number>();

function indexOf(slot: Element): number {
  return Number(slot.getAttribute("data-index"));
}

function hasMoved(slot: Element): boolean {
  return placedAt.get(slot) !== indexOf(slot);
}

function restoreOrder(list: Element): void {
  const slots = Array.from(list.children).sort((a, b) => indexOf(b) - indexOf(a));
  slots.forEach((slot, place) => {
    const next = slots[place - 1] ?? null;
    if (hasMoved(slot) && slot.nextElementSibling !== next) list.insertBefore(slot, next);
    placedAt.set(slot, indexOf(slot));
  });
}

/** Recycling shuffles the rows in the page, whose order the Tab key and screen readers follow. */
export function ListSlot({ index, ref, ...props }: ListSlotProps): ReactElement {
  const view = useRef<View>(null);
  useImperativeHandle(ref, () => view.current as View, []);
  // Before the list measures its rows, because one that moves afterwards is laid out twice.
  useLayoutEffect(() => {
    const slot = view.current as unknown as Element;
    if (slot.parentElement && hasMoved(slot)) restoreOrder(slot.parentElement);
  }, [index]);
  return <View ref={view} {...props} {...{ dataSet: { index } }} />;
}
