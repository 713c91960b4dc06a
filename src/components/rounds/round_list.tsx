import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { newId } from "@/api/ids";
import { FloatingAddButton } from "@/components/ui/buttons";
import { EmptyState } from "@/components/ui/empty_state";
import { Figures } from "@/components/ui/figures";
import { Cell, List, placeIn } from "@/components/ui/list";
import { LargeTitle, Screen } from "@/components/ui/screen";
import { Card } from "@/components/ui/stacks";
import { Tap } from "@/components/ui/tap";
import { Text } from "@/components/ui/text";
import type { Round } from "@/core/notebook/records";
import { roundStats } from "@/core/rounds/scoring";
import { noonOf } from "@/core/time";
import { useAppNavigation } from "@/hooks/navigation/use_app_navigation";
import { useNotebook } from "@/hooks/notebook/use_notebook";
import { formatDate, formatFigure } from "@/i18n/formats";
import { GUTTER } from "@/theme/metrics";

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  words: { flexGrow: 1, flexBasis: 150 },
});

function RoundRow({ round, onPress }: { round: Round; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Tap testID="round-row" style={styles.row} onPress={onPress}>
      <View style={styles.words}>
        <Text variant="headline">{round.course || t("rounds.unnamed")}</Text>
        <Text variant="callout" color="muted">
          {formatDate(noonOf(round.date), "day", t("languageCode"))}
        </Text>
        <Text variant="callout">{`${t("rounds.out")} ${formatFigure(round.out)} · ${t("rounds.in")} ${formatFigure(round.in)} `}</Text>
      </View>
      {round.total === null ? (
        <Text variant="callout" color="muted" bold>
          {t("rounds.incomplete")}
        </Text>
      ) : (
        <Text variant="figure" color="accent">
          {round.total}
        </Text>
      )}
    </Tap>
  );
}

export function RoundList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rounds = useNotebook((notebook) => notebook.rounds.list());
  const { counted, best, average } = roundStats(rounds);
  const figures = [
    { label: t("rounds.counted"), value: formatFigure(counted) },
    { label: t("common.best"), value: formatFigure(best) },
    { label: t("common.average"), value: formatFigure(average, 1) },
  ];
  const open = (id: string): void => navigation.navigate("RoundEditor", { id });
  return (
    <Screen inTabs>
      <LargeTitle>{t("tabs.Rounds")}</LargeTitle>
      <List
        data={rounds}
        keyExtractor={(round) => round.id}
        renderItem={({ item, index }) => (
          <Cell {...placeIn(rounds, index)}>
            <RoundRow round={item} onPress={() => open(item.id)} />
          </Cell>
        )}
        ListHeaderComponent={
          <Card marginBottom={GUTTER}>
            <Figures testID="rounds-stats" figures={figures} />
          </Card>
        }
        ListEmptyComponent={<EmptyState icon="flag" message={t("rounds.empty")} />}
      />
      <FloatingAddButton label={t("rounds.add")} testID="round-add" onPress={() => open(newId())} />
    </Screen>
  );
}
