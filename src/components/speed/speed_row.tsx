import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { IconButton } from "@/components/ui/buttons";
import { Tap } from "@/components/ui/tap";
import { Text } from "@/components/ui/text";
import { drop } from "@/core/notebook/edits";
import type { SpeedEntry } from "@/core/notebook/records";
import { noonOf } from "@/core/time";
import { formatDate, formatFigure } from "@/i18n/formats";
import { commit } from "@/stores/notebook/notebook_store";
import { confirmDelete } from "@/stores/ui/question_store";
import { GUTTER } from "@/theme/metrics";
import { usePalette } from "@/theme/scheme_context";

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: GUTTER,
    paddingRight: 4,
    paddingVertical: 8,
  },
  words: { flex: 1 },
  revealed: { paddingHorizontal: 20 },
});

export function SpeedRow({ entry }: { entry: SpeedEntry }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const facts = {
    mph: formatFigure(entry.mph, 1),
    date: formatDate(noonOf(entry.date), "day", t("languageCode")),
  };
  const remove = (): void => void commit([drop("speedEntries", entry.id)]);
  const askToRemove = async (): Promise<void> => {
    if (await confirmDelete(t("speed.deleteTitle", facts))) remove();
  };
  // Hidden from screen readers, which have the button in the row.
  const revealDelete = (): ReactElement => (
    <Tap
      aria-hidden
      tabIndex={-1}
      testID="speed-swipe-delete"
      style={[styles.revealed, { backgroundColor: palette.danger }]}
      onPress={remove}
    >
      <Text variant="bar" color="card">
        {t("common.delete")}
      </Text>
    </Tap>
  );
  return (
    // Keyed, so that a recycled row does not stay swiped open for another entry.
    <Swipeable key={entry.id} renderRightActions={revealDelete} overshootRight={false}>
      <View testID="speed-row" style={[styles.row, { backgroundColor: palette.card }]}>
        <View style={styles.words}>
          <Text variant="headline">{`${facts.mph} ${t("speed.unit")}`}</Text>
          <Text variant="callout" color="muted">
            {[facts.date, entry.note].filter(Boolean).join(" · ")}
          </Text>
        </View>
        <IconButton
          icon="trash"
          color="muted"
          label={t("speed.deleteEntry", facts)}
          onPress={askToRemove}
        />
      </View>
    </Swipeable>
  );
}
