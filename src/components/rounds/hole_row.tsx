import { type ReactElement, useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { lightHaptic } from "@/api/haptics";
import { IconButton } from "@/components/ui/buttons";
import { FieldCounter, FieldProblem, FormInput } from "@/components/ui/form_field";
import { Input } from "@/components/ui/input";
import { Column, Row } from "@/components/ui/stacks";
import { Text } from "@/components/ui/text";
import { LIMITS } from "@/core/limits";
import { stepStrokes } from "@/core/rounds/round_form";
import type { RoundControl } from "@/hooks/rounds/use_round_editor";

const styles = StyleSheet.create({
  strokes: { width: 60, paddingHorizontal: 0, textAlign: "center" },
});

export function HoleRow({
  control,
  index,
}: {
  control: RoundControl;
  index: number;
}): ReactElement {
  const { t } = useTranslation();
  const hole = index + 1;
  const strokesPlace = { control, name: `holes.${index}.strokes` } as const;
  const notePlace = { control, name: `holes.${index}.note` } as const;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController(strokesPlace);
  const hasNote = useWatch({ ...notePlace, compute: (note: string) => note !== "" });
  const [noteField, setNoteField] = useState<"hidden" | "shown" | "opened">(
    hasNote ? "shown" : "hidden",
  );

  const step = (by: -1 | 1): void => {
    lightHaptic();
    onChange(stepStrokes(value, by));
  };
  return (
    <Column gap={6} paddingHorizontal={12} paddingVertical={6}>
      <Row>
        <Text variant="bar" centered style={{ width: 32 }}>
          {hole}
        </Text>
        {noteField === "hidden" && (
          <IconButton
            icon="comment"
            color="muted"
            label={t("rounds.addHoleNote", { hole })}
            onPress={() => setNoteField("opened")}
          />
        )}
        <Column flex={1} />
        <IconButton icon="minus" label={t("rounds.fewer", { hole })} onPress={() => step(-1)} />
        <Input
          ref={ref}
          variant="title"
          label={t("rounds.strokes", { hole })}
          testID={`round-strokes-${hole}`}
          inputMode="numeric"
          selectTextOnFocus
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          invalid={fieldState.invalid}
          style={styles.strokes}
        />
        <IconButton icon="plus" label={t("rounds.more", { hole })} onPress={() => step(1)} />
      </Row>
      <FieldProblem {...strokesPlace} />
      {noteField !== "hidden" && (
        <>
          <FormInput
            {...notePlace}
            multiline
            autoFocus={noteField === "opened"}
            label={t("rounds.holeNote", { hole })}
            placeholder={t("rounds.holeNote", { hole })}
            testID={`round-note-${hole}`}
            lines={2}
          />
          <FieldCounter {...notePlace} limit={LIMITS.holeNote} />
          <FieldProblem {...notePlace} />
        </>
      )}
    </Column>
  );
}
