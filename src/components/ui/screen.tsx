import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER } from "@/theme/metrics";
import type { ColorName } from "@/theme/palette";
import { usePalette } from "@/theme/scheme_context";

import { Button, IconButton } from "./buttons";
import { Row } from "./stacks";
import { Text } from "./text";

const styles = StyleSheet.create({
  fill: { flex: 1 },
  largeTitle: { flexShrink: 0, paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 6 },
  cancel: { paddingHorizontal: 10 },
});

interface ScreenProps {
  children: ReactNode;
  ground?: ColorName;
  /** The tab bar keeps such a screen clear of the home bar. */
  inTabs?: boolean;
  /** Ends the screen at the keyboard's top edge. */
  fitsKeyboard?: boolean;
}

export function Screen({
  children,
  ground = "screen",
  inTabs,
  fitsKeyboard,
}: ScreenProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const frame = {
    backgroundColor: usePalette()[ground],
    paddingTop: top,
    paddingBottom: inTabs ? 0 : bottom,
  };
  const content = <View style={[styles.fill, frame]}>{children}</View>;
  if (!fitsKeyboard) return content;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-bottom}
      style={styles.fill}
    >
      {content}
    </KeyboardAvoidingView>
  );
}

export function LargeTitle({ children }: { children: string }): ReactElement {
  return (
    <Text variant="largeTitle" role="heading" style={styles.largeTitle}>
      {children}
    </Text>
  );
}

interface HeaderProps {
  title?: string;
  /** Shows Cancel in place of the back arrow. */
  cancel?: { testID: string };
  children?: ReactNode;
}

export function Header({ title, cancel, children }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = (): void => navigation.goBack();
  return (
    <Row minHeight={60} paddingLeft={4} paddingRight={8} gap={4}>
      {cancel ? (
        <Button
          inBar
          look="plain"
          label={t("common.cancel")}
          style={styles.cancel}
          onPress={goBack}
          {...cancel}
        />
      ) : (
        <IconButton icon="back" label={t("common.back")} testID="back" onPress={goBack} />
      )}
      <Text variant="bar" role={title ? "heading" : undefined} centered={Boolean(cancel)} fill>
        {title}
      </Text>
      {children}
    </Row>
  );
}
