import type { ComponentType, Ref } from "react";
import type { View, ViewProps } from "react-native";

export interface ListSlotProps extends ViewProps {
  index: number;
  ref: Ref<View>;
}

/** Holds one of a list's recycled rows. Undefined where the list's own will do. */
export const ListSlot: ComponentType<ListSlotProps> | undefined;
