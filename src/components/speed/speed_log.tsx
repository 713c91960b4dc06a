import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Chips } from "@/components/ui/chips";
import { EmptyState } from "@/components/ui/empty_state";
import { Figures } from "@/components/ui/figures";
import { Group, GroupTitle } from "@/components/ui/group";
import { Cell, List, placeIn } from "@/components/ui/list";
import { LargeTitle, Screen } from "@/components/ui/screen";
import { Card, Column } from "@/components/ui/stacks";
import { startingClub } from "@/core/speed/speed_form";
import { type ClubStats, statsByClub } from "@/core/speed/speed_stats";
import { useLabelOptions } from "@/hooks/labels/use_labels";
import { useNotebook } from "@/hooks/notebook/use_notebook";
import { formatFigure } from "@/i18n/formats";
import { GUTTER } from "@/theme/metrics";

import { SpeedForm } from "./speed_form";
import { SpeedRow } from "./speed_row";
import { TrendLine } from "./trend_line";

function figuresOf(stats: ClubStats | undefined): { best: string; average: string } {
  return {
    best: formatFigure(stats?.best ?? null, 1),
    average: formatFigure(stats?.average ?? null, 1),
  };
}

function ClubCard({ stats }: { stats: ClubStats | undefined }): ReactElement {
  const { t } = useTranslation();
  const { best, average } = figuresOf(stats);
  return (
    <Card marginTop={12}>
      <Figures
        testID="speed-stats"
        figures={[
          { label: t("common.best"), value: best },
          { label: t("common.average"), value: average },
        ]}
      />
      {stats && (
        <Column paddingHorizontal={GUTTER} paddingBottom={GUTTER}>
          <TrendLine speeds={stats.trend} height={48} />
        </Column>
      )}
    </Card>
  );
}

export function SpeedLog(): ReactElement {
  const { t } = useTranslation();
  const clubs = useLabelOptions("clubs");
  const [chosenId, choose] = useState<string | null>(null);
  const clubId = useNotebook(
    (notebook) => (notebook.clubs.get(chosenId) ?? startingClub(notebook))?.id ?? null,
  );
  const log = useNotebook((notebook) => notebook.speedEntries.list());
  const byClub = statsByClub(log);
  const stats = byClub.get(clubId ?? "");
  const entries = stats?.entries ?? [];

  const otherClubs = clubs.flatMap(({ value, label }) => {
    const other = value === clubId ? undefined : byClub.get(value);
    if (!other) return [];
    const trailing = (
      <Column width={64}>
        <TrendLine speeds={other.trend} height={28} />
      </Column>
    );
    return {
      label,
      detail: t("speed.summary", figuresOf(other)),
      trailing,
      onPress: () => choose(value),
    };
  });
  const club = clubs.find(({ value }) => value === clubId)?.label ?? "";
  const emptyMessage =
    clubId === null
      ? t("speed.noClubs")
      : log.length === 0
        ? t("speed.empty")
        : t("speed.emptyClub", { club });

  const header = clubId !== null && (
    <Column paddingTop={8}>
      <SpeedForm clubId={clubId} />
      {log.length > 0 && <ClubCard stats={stats} />}
      {otherClubs.length > 0 && (
        <>
          <GroupTitle>{t("speed.otherClubs")}</GroupTitle>
          <Group rows={otherClubs} />
        </>
      )}
      {stats && <GroupTitle>{t("speed.entries", { club })}</GroupTitle>}
    </Column>
  );
  return (
    <Screen inTabs>
      <LargeTitle>{t("tabs.Speed")}</LargeTitle>
      <Chips
        label={t("speed.club")}
        chipTestID="speed-club"
        options={clubs}
        selected={clubId}
        onSelect={choose}
      />
      <List
        data={entries}
        automaticallyAdjustKeyboardInsets
        keyExtractor={(entry) => entry.id}
        renderItem={({ item, index }) => (
          <Cell {...placeIn(entries, index)}>
            <SpeedRow entry={item} />
          </Cell>
        )}
        ListHeaderComponent={header || null}
        ListEmptyComponent={<EmptyState icon="gauge" message={emptyMessage} />}
      />
    </Screen>
  );
}
