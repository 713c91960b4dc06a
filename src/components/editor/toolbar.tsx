import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { IconButton } from "@/components/ui/buttons";
import type { IconName } from "@/components/ui/icon";
import { Column } from "@/components/ui/stacks";
import { type TextState, toggleBold, toggleLines } from "@/core/notes/text_commands";
import type { BodyController } from "@/stores/editor/body_controller";

const COMMANDS = [
  { id: "check", icon: "checklist", run: (state) => toggleLines(state, "check") },
  { id: "bullet", icon: "bullet", run: (state) => toggleLines(state, "bullet") },
  { id: "heading", icon: "heading", run: (state) => toggleLines(state, "heading") },
  { id: "key", icon: "key", run: (state) => toggleLines(state, "key") },
  { id: "bold", icon: "bold", run: toggleBold },
] as const satisfies { id: string; icon: IconName; run(state: TextState): TextState }[];

const styles = StyleSheet.create({ buttons: { flexGrow: 1, justifyContent: "space-evenly" } });

export function Toolbar({ body }: { body: BodyController }): ReactElement {
  const { t } = useTranslation();
  const can = useStore(
    body.undoState,
    useShallow((state) => ({ undo: state.canUndo, redo: state.canRedo })),
  );
  return (
    <Column
      role="toolbar"
      aria-label={t("editor.toolbar")}
      borderTopWidth={1}
      borderColor="$separator"
      backgroundColor="$header"
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.buttons}
      >
        {COMMANDS.map(({ id, icon, run }) => (
          <IconButton
            key={id}
            icon={icon}
            color="text"
            label={t(`editor.${id}`)}
            testID={`editor-${id}`}
            onPress={() => body.run(run)}
          />
        ))}
        {(["undo", "redo"] as const).map((id) => (
          <IconButton
            key={id}
            icon={id}
            color="text"
            label={t(`editor.${id}`)}
            testID={`editor-${id}`}
            disabled={!can[id]}
            onPress={() => body.step(id)}
          />
        ))}
      </ScrollView>
    </Column>
  );
}
