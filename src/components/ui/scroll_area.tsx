import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { GUTTER } from "@/theme/metrics";

// Room under the focused field for its error.
const BELOW_CARET = 72;

const styles = StyleSheet.create({
  content: { padding: GUTTER, paddingTop: 8, gap: GUTTER },
});

/** A padded column that scrolls, and keeps the focused field above the keyboard. */
export function ScrollArea({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={BELOW_CARET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
