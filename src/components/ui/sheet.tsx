import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Dialog } from "tamagui";

import { useAndroidBack } from "@/hooks/navigation/use_android_back";
import { COLUMN_WIDTH, GUTTER, RADIUS } from "@/theme/metrics";
import { usePalette } from "@/theme/scheme_context";

import { Text } from "./text";

const styles = StyleSheet.create({
  frame: { position: "absolute", inset: 0, justifyContent: "flex-end", alignItems: "center" },
  content: { padding: GUTTER, paddingTop: 20, gap: 12 },
});

interface SheetProps {
  title: string;
  /** A tap outside, Escape or Android's back button. */
  onDismiss(): void;
  children: ReactNode;
}

/** A short form or question at the bottom of the screen. It is open for as long as it is mounted. */
export function Sheet({ title, onDismiss, children }: SheetProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const scrim = { backgroundColor: usePalette().scrim };

  useAndroidBack(onDismiss);

  return (
    <Dialog modal open disableRemoveScroll>
      <Dialog.Portal aria-label={title}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          style={[styles.frame, { paddingTop: top + GUTTER }]}
          accessibilityViewIsModal
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            style={[StyleSheet.absoluteFill, scrim]}
            onPress={onDismiss}
          />
          <Dialog.Content
            unstyled
            aria-label={title}
            onEscapeKeyDown={onDismiss}
            position="relative"
            zIndex={1}
            width="100%"
            maxWidth={COLUMN_WIDTH}
            flexShrink={1}
            paddingBottom={bottom}
            borderTopLeftRadius={RADIUS.sheet}
            borderTopRightRadius={RADIUS.sheet}
            backgroundColor="$sheet"
            outlineWidth={0}
          >
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <Dialog.Title asChild>
                <Text variant="headline" role="heading" aria-level={2} centered>
                  {title}
                </Text>
              </Dialog.Title>
              {children}
            </ScrollView>
          </Dialog.Content>
        </KeyboardAvoidingView>
      </Dialog.Portal>
    </Dialog>
  );
}

/** A screen's own sheet, which steps aside while another screen, such as a share, is on top. */
export function ScreenSheet(props: SheetProps): ReactElement | null {
  return useIsFocused() ? <Sheet {...props} /> : null;
}
