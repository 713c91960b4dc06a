import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Input } from "@/components/ui/input";
import type { BodyController } from "@/stores/editor/body_controller";
import { GUTTER } from "@/theme/metrics";

const styles = StyleSheet.create({ field: { flex: 1, paddingHorizontal: GUTTER } });

interface BodyFieldProps {
  body: BodyController;
  initialText: string;
  startsTyping: boolean;
  onCaretMoved(): void;
}

/** Uncontrolled: no prop changes while the user types, so nothing can disturb composition. */
export function BodyField({
  body,
  initialText,
  startsTyping,
  onCaretMoved,
}: BodyFieldProps): ReactElement {
  const { t } = useTranslation();
  // A restored editor can start underneath a share, and must not raise the keyboard there.
  const isInFront = useIsFocused();
  const hasStarted = useRef(false);
  useEffect(() => {
    if (!startsTyping || !isInFront || hasStarted.current) return;
    hasStarted.current = true;
    body.resume();
  }, [body, startsTyping, isInFront]);

  return (
    <Input
      bare
      multiline
      ref={(field) => body.attach(field)}
      testID="editor-body"
      label={t("editor.body")}
      placeholder={t("editor.bodyPlaceholder")}
      defaultValue={initialText}
      onChange={(event) => body.handleChange(event)}
      onSelectionChange={({ nativeEvent }) => {
        body.handleSelection(nativeEvent.selection);
        onCaretMoved();
      }}
      style={styles.field}
    />
  );
}
