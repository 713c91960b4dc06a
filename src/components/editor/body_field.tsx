import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Counter } from "@/components/ui/counter";
import { Input } from "@/components/ui/input";
import { LIMITS } from "@/core/limits";
import type { BodyController } from "@/stores/editor/body_controller";
import { GUTTER } from "@/theme/metrics";

const styles = StyleSheet.create({
  frame: { flex: 1 },
  // Out of the flow, so that a key lays out the text and nothing around it.
  field: { position: "absolute", width: "100%", height: "100%", paddingHorizontal: GUTTER },
});

interface BodyFieldProps {
  body: BodyController;
  startsTyping: boolean;
  onCaretMoved(): void;
}

/** Uncontrolled, so that React never writes to it and cannot disturb composition. */
export function BodyField({ body, startsTyping, onCaretMoved }: BodyFieldProps): ReactElement {
  const { t } = useTranslation();
  const defaultText = useStore(body.defaultText);
  // A restored editor can start underneath a share, and must not raise the keyboard there.
  const isInFront = useIsFocused();
  const hasStarted = useRef(false);
  useEffect(() => {
    if (!startsTyping || !isInFront || hasStarted.current) return;
    hasStarted.current = true;
    body.resume();
  }, [body, startsTyping, isInFront]);

  return (
    <View style={styles.frame}>
      <Input
        bare
        multiline
        ref={(field) => body.attach(field)}
        testID="editor-body"
        label={t("editor.body")}
        placeholder={t("editor.bodyPlaceholder")}
        defaultValue={defaultText}
        onChange={(event) => body.handleChange(event)}
        onSelectionChange={({ nativeEvent }) => {
          body.handleSelection(nativeEvent);
          onCaretMoved();
        }}
        style={styles.field}
      />
    </View>
  );
}

export function BodyCounter({ body }: { body: BodyController }): ReactElement {
  return <Counter length={useStore(body.counter, (state) => state.length)} limit={LIMITS.body} />;
}
