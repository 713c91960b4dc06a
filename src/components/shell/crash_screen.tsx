import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BackupProgress } from "@/components/settings/backup_progress";
import { Button } from "@/components/ui/buttons";
import { exportNotebook } from "@/stores/backup/backup_store";

import { BlockedScreen } from "./blocked_screen";

/**
 * Editors write their drafts as they unmount, and resuming reopens them. Starting afresh is the
 * way out when a draft or a share is itself what crashes.
 */
export function CrashScreen({
  onRestart,
}: {
  onRestart(how: "resume" | "afresh"): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <BlockedScreen phase="crashed" onRetry={() => onRestart("resume")}>
      <Button look="secondary" label={t("store.toNotes")} onPress={() => onRestart("afresh")} />
      <Button look="secondary" label={t("backup.export")} onPress={exportNotebook} />
      <BackupProgress />
    </BlockedScreen>
  );
}
