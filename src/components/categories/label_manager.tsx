import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import ReorderableList, { useReorderableDrag } from "react-native-reorderable-list";

import { FloatingAddButton, IconButton } from "@/components/ui/buttons";
import { Cell, type CellPlace, placeIn } from "@/components/ui/list";
import { Header, Screen } from "@/components/ui/screen";
import { Row } from "@/components/ui/stacks";
import { Tap } from "@/components/ui/tap";
import { Text } from "@/components/ui/text";
import { type LabelTable, labelName } from "@/core/labels/built_ins";
import { moveLabel } from "@/core/labels/label_edits";
import type { Label } from "@/core/notebook/records";
import { useNotebook } from "@/hooks/notebook/use_notebook";
import { useIsCramped } from "@/hooks/use_is_cramped";
import { commit, currentNotebook } from "@/stores/notebook/notebook_store";
import { FLOATING_CLEARANCE, GUTTER } from "@/theme/metrics";

import { LabelSheet } from "./label_sheet";

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Pushes the arrows onto a line of their own.
  wide: { minWidth: "78%" },
  content: { paddingHorizontal: GUTTER, paddingBottom: FLOATING_CLEARANCE },
});

interface LabelRowProps extends CellPlace {
  label: Label;
  onEdit(): void;
  onMove(by: -1 | 1): void;
}

function LabelRow({ label, onEdit, onMove, ...place }: LabelRowProps): ReactElement {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const startDrag = useReorderableDrag();
  const name = labelName(label, t("languageCode"));
  return (
    <Cell {...place}>
      <Row testID="label-row" paddingVertical={3} flexWrap="wrap" justifyContent="flex-end">
        <IconButton
          icon="grip"
          color="muted"
          label={t("labels.drag", { name })}
          onPressIn={startDrag}
        />
        <Tap
          aria-label={t("labels.edit", { name })}
          style={[styles.fill, isCramped && styles.wide]}
          onPress={onEdit}
        >
          <Text>{name}</Text>
        </Tap>
        <IconButton
          icon="arrowUp"
          label={t("labels.moveUp", { name })}
          disabled={place.isFirst}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon="arrowDown"
          label={t("labels.moveDown", { name })}
          disabled={place.isLast}
          onPress={() => onMove(1)}
        />
      </Row>
    </Cell>
  );
}

/** Adds, renames, orders and deletes categories or clubs. */
export function LabelManager({ table }: { table: LabelTable }): ReactElement {
  const { t } = useTranslation();
  const labels = useNotebook((notebook) => notebook[table].list());
  const [editing, setEditing] = useState<{ label?: Label } | null>(null);
  // Only up and down, which leaves the back swipe free.
  const [drag] = useState(() => Gesture.Pan().activeOffsetY([-4, 4]));
  const move = (from: number, to: number): void =>
    void commit(moveLabel(currentNotebook(), table, from, to));
  return (
    <Screen>
      <Header title={t(`labels.${table}.title`)} />
      <View style={styles.fill}>
        <ReorderableList
          data={[...labels]}
          keyExtractor={(label) => label.id}
          panGesture={drag}
          initialNumToRender={20}
          contentContainerStyle={styles.content}
          onReorder={({ from, to }) => move(from, to)}
          renderItem={({ item, index }) => (
            <LabelRow
              label={item}
              {...placeIn(labels, index)}
              onEdit={() => setEditing({ label: item })}
              onMove={(by) => move(index, index + by)}
            />
          )}
        />
        <FloatingAddButton
          label={t(`labels.${table}.add`)}
          testID="label-add"
          onPress={() => setEditing({})}
        />
      </View>
      {editing && (
        <LabelSheet table={table} label={editing.label} onDone={() => setEditing(null)} />
      )}
    </Screen>
  );
}
