import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { Column } from "@/components/ui/stacks";
import { Text } from "@/components/ui/text";
import { toastStore } from "@/stores/ui/toast_store";
import { GUTTER, RADIUS } from "@/theme/metrics";

// Clear of the tab bar and the floating button.
const ABOVE_BUTTONS = 150;

export function Toast(): ReactElement {
  const message = useStore(toastStore, (state) => state.message);
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    // iOS has no live regions.
    if (message && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Column
      role="status"
      aria-live="polite"
      pointerEvents="none"
      position="absolute"
      bottom={bottom + ABOVE_BUTTONS}
      left={GUTTER}
      right={GUTTER}
      alignItems="center"
    >
      {message !== null && (
        <Column
          testID="toast"
          paddingHorizontal={18}
          paddingVertical={11}
          maxWidth="100%"
          borderRadius={RADIUS.sheet}
          backgroundColor="$text"
        >
          <Text variant="callout" color="card" bold centered>
            {message}
          </Text>
        </Column>
      )}
    </Column>
  );
}
