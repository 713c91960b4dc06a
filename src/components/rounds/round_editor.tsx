import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/buttons";
import { DateField } from "@/components/ui/date_field";
import { FormField } from "@/components/ui/form_field";
import { GroupTitle } from "@/components/ui/group";
import { Cell, placeIn } from "@/components/ui/list";
import { Header, Screen } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scroll_area";
import { Column } from "@/components/ui/stacks";
import { Text } from "@/components/ui/text";
import { LIMITS } from "@/core/limits";
import { HOLES_IN_NINE } from "@/core/rounds/scoring";
import { useRoundEditor } from "@/hooks/rounds/use_round_editor";

import { HoleRow } from "./hole_row";
import { ScoreBar } from "./score_bar";

const NINE = Array.from({ length: HOLES_IN_NINE }, (_, index) => index);

export function RoundEditor({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { control, isNew, save, remove } = useRoundEditor(id);
  return (
    <Screen inTabs>
      <Header title={t(isNew ? "rounds.add" : "rounds.edit")} cancel={{ testID: "round-cancel" }}>
        <Button inBar label={t("common.save")} testID="round-save" onPress={save} />
      </Header>
      <ScoreBar control={control} />
      <ScrollArea>
        <FormField
          control={control}
          name="course"
          label={t("rounds.course")}
          limit={LIMITS.course}
          testID="round-course"
          autoCapitalize="words"
        />
        <DateField control={control} name="date" testID="round-date" />
        <Column>
          <Text variant="callout" color="muted">
            {t("rounds.hint")}
          </Text>
          {(["out", "in"] as const).map((nine, order) => (
            <Column key={nine}>
              <GroupTitle>{t(`rounds.${nine}`)}</GroupTitle>
              {NINE.map((index) => (
                <Cell key={index} {...placeIn(NINE, index)}>
                  <HoleRow control={control} index={order * HOLES_IN_NINE + index} />
                </Cell>
              ))}
            </Column>
          ))}
        </Column>
        {!isNew && (
          <Button
            look="danger"
            icon="trash"
            label={t("rounds.delete")}
            testID="round-delete"
            onPress={remove}
          />
        )}
      </ScrollArea>
    </Screen>
  );
}
