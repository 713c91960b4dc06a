import type { ReactElement, ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { FieldProblem, FormInput } from "@/components/ui/form_field";
import { Card, Column, Row } from "@/components/ui/stacks";
import { Text } from "@/components/ui/text";
import type { RoundFields } from "@/core/notebook/records";
import { typedScorecard } from "@/core/rounds/round_form";
import { HOLES_IN_NINE, scoreOf, sumOfNine } from "@/core/rounds/scoring";
import type { RoundControl } from "@/hooks/rounds/use_round_editor";
import { formatFigure } from "@/i18n/formats";
import { GUTTER, TOUCH_TARGET } from "@/theme/metrics";

const NINES = [
  { id: "out", name: "outManual", firstIndex: 0 },
  { id: "in", name: "inManual", firstIndex: HOLES_IN_NINE },
] as const;

const styles = StyleSheet.create({
  typed: { width: 76, paddingHorizontal: 0, textAlign: "center" },
});

function Slot({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Column flex={1} alignItems="center">
      <Text variant="tab" color="muted">
        {label}
      </Text>
      <Row minHeight={TOUCH_TARGET}>{children}</Row>
    </Column>
  );
}

/** OUT and IN are fields until their nine holes are filled, and sums from then on. */
export function ScoreBar({ control }: { control: RoundControl }): ReactElement {
  const { t } = useTranslation();
  const card = useWatch({ control, compute: (fields: RoundFields) => typedScorecard(fields) });
  const nines = NINES.map((nine) => ({ ...nine, sum: sumOfNine(card, nine.firstIndex) }));
  return (
    <Card marginHorizontal={GUTTER} marginBottom={4} padding={8} gap={6} flexShrink={0}>
      <Row>
        {nines.map(({ id, name, sum }) => (
          <Slot key={id} label={t(`rounds.${id}`)}>
            {sum === null ? (
              <FormInput
                control={control}
                name={name}
                variant="title"
                label={t(`rounds.${id}`)}
                testID={`round-${id}`}
                inputMode="numeric"
                style={styles.typed}
              />
            ) : (
              <Text variant="figure" testID={`round-${id}`}>
                {sum}
              </Text>
            )}
          </Slot>
        ))}
        <Slot label={t("rounds.total")}>
          <Text variant="figure" color="accent" testID="round-total">
            {formatFigure(scoreOf(card).total)}
          </Text>
        </Slot>
      </Row>
      {nines.map(
        ({ id, name, sum }) =>
          sum === null && <FieldProblem key={id} control={control} name={name} />,
      )}
    </Card>
  );
}
