import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Button } from "@/components/ui/buttons";
import { ProgressBar } from "@/components/ui/progress_bar";
import { Sheet } from "@/components/ui/sheet";
import { backupStore, cancelBackup } from "@/stores/backup/backup_store";

export function BackupProgress(): ReactElement | null {
  const { t } = useTranslation();
  const { step, fraction } = useStore(backupStore);
  if (!step) return null;
  const title = t(`backup.${step}`);
  return (
    // A stray tap outside should not cost minutes of work, so only the button cancels.
    <Sheet title={title} onDismiss={() => undefined}>
      <ProgressBar fraction={fraction} label={title} />
      <Button
        look="plain"
        label={t("common.cancel")}
        testID="backup-cancel"
        disabled={step === "importing"}
        onPress={cancelBackup}
      />
    </Sheet>
  );
}
