import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Group, type GroupRow, GroupTitle } from "@/components/ui/group";
import { Icon } from "@/components/ui/icon";
import { LargeTitle, Screen } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scroll_area";
import { Card, Column } from "@/components/ui/stacks";
import { Text } from "@/components/ui/text";
import { LANGUAGES } from "@/core/language";
import { settingsOf } from "@/core/notebook/notebook";
import { useAppNavigation } from "@/hooks/navigation/use_app_navigation";
import { useNotebook } from "@/hooks/notebook/use_notebook";
import { formatDate } from "@/i18n/formats";
import { exportNotebook, importNotebook } from "@/stores/backup/backup_store";
import { chooseLanguage } from "@/stores/settings/language";
import { GUTTER } from "@/theme/metrics";

import { BackupProgress } from "./backup_progress";

const LABEL_TABLES = [
  { table: "categories", icon: "tag" },
  { table: "clubs", icon: "gauge" },
] as const;
const PRIVACY_PARAGRAPHS = ["stored", "network", "deviceBackup"] as const;

export function SettingsList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isInFront = useIsFocused();
  const { language, lastExportAt } = useNotebook(settingsOf);
  const lastExport = lastExportAt
    ? t("backup.lastExport", {
        date: formatDate(new Date(lastExportAt), "moment", t("languageCode")),
      })
    : t("backup.neverExported");

  const groups: { title: string; rows: GroupRow[] }[] = [
    {
      title: t("settings.language"),
      rows: (["system", ...LANGUAGES] as const).map((choice) => ({
        label: t(`settings.${choice}`),
        checked: choice === language,
        testID: `language-${choice}`,
        onPress: () => chooseLanguage(choice),
      })),
    },
    {
      title: t("settings.notebook"),
      rows: LABEL_TABLES.map(({ table, icon }) => ({
        icon,
        label: t(`labels.${table}.title`),
        trailing: <Icon name="forward" color="muted" />,
        testID: `settings-${table}`,
        onPress: () => navigation.navigate("Labels", { table }),
      })),
    },
    {
      title: t("settings.backup"),
      rows: [
        {
          icon: "share",
          label: t("backup.export"),
          detail: lastExport,
          testID: "backup-export",
          onPress: exportNotebook,
        },
        {
          icon: "download",
          label: t("backup.import"),
          testID: "backup-import",
          onPress: importNotebook,
        },
      ],
    },
  ];
  return (
    <Screen inTabs>
      <LargeTitle>{t("tabs.Settings")}</LargeTitle>
      <ScrollArea>
        <Column marginTop={-GUTTER} gap={2}>
          {groups.map(({ title, rows }, index) => (
            <Column key={index}>
              <GroupTitle>{title}</GroupTitle>
              <Group label={title} rows={rows} />
            </Column>
          ))}
          <GroupTitle>{t("settings.privacy")}</GroupTitle>
          <Card padding={GUTTER} gap={10}>
            {PRIVACY_PARAGRAPHS.map((paragraph) => (
              <Text key={paragraph} variant="callout">
                {t(`settings.${paragraph}`)}
              </Text>
            ))}
          </Card>
        </Column>
      </ScrollArea>
      {isInFront && <BackupProgress />}
    </Screen>
  );
}
