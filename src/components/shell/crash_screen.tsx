import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { BackupProgress } from "@/components/settings/backup_progress";
import { Button } from "@/components/ui/buttons";
import { exportNotebook } from "@/stores/backup/backup_store";

import { BlockedScreen } from "./blocked_screen";

/** Editors write their drafts as they unmount, and trying again reopens them. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BlockedScreen phase="crashed" onRetry={() => resetErrorBoundary()}>
      <Button look="secondary" label={t("backup.export")} onPress={exportNotebook} />
      <BackupProgress />
    </BlockedScreen>
  );
}
