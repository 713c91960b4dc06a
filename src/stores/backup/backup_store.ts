import { createStore } from "zustand/vanilla";

import { backupFiles } from "@/api/backup/backup_files";
import { files } from "@/api/files/files";
import { newId } from "@/api/ids";
import { CancelledError, type ProgressListener, backupFileName } from "@/core/backup/backup_format";
import { discardStaged, importBackup } from "@/core/backup/import_plan";
import { readBackup } from "@/core/backup/read_backup";
import { writeBackup } from "@/core/backup/write_backup";
import { changeSettings } from "@/core/notebook/notebook";
import { now, pause } from "@/core/time";
import { i18n } from "@/i18n/i18n";
import {
  commit,
  currentNotebook,
  openedNotebook,
  whenWhole,
} from "@/stores/notebook/notebook_store";
import { previews } from "@/stores/previews/preview_store";
import { applyLanguage } from "@/stores/settings/language";
import { ask } from "@/stores/ui/question_store";

import { failureMessage, modeQuestion, reportMessage } from "./backup_messages";

const WORK_BETWEEN_FRAMES_MS = 30;

interface BackupState {
  step: "exporting" | "reading" | "importing" | null;
  fraction: number;
  isCancelled: boolean;
}

const IDLE: BackupState = { step: null, fraction: 0, isCancelled: false };

export const backupStore = createStore<BackupState>()(() => IDLE);

export function cancelBackup(): void {
  backupStore.setState({ isCancelled: true });
}

/** Shows a step's progress, and pauses the work often enough to draw it and to hear Cancel. */
async function runStep<Result>(
  step: BackupState["step"],
  work: (onProgress: ProgressListener) => Promise<Result>,
): Promise<Result> {
  let pausedAt = 0;
  const onProgress = async (fraction: number): Promise<void> => {
    if (Date.now() - pausedAt >= WORK_BETWEEN_FRAMES_MS) {
      backupStore.setState({ fraction });
      await pause();
      pausedAt = Date.now();
    }
    if (backupStore.getState().isCancelled) throw new CancelledError();
  };
  backupStore.setState({ ...IDLE, step });
  try {
    await onProgress(step === "importing" ? 1 : 0);
    return await work(onProgress);
  } finally {
    backupStore.setState(IDLE);
  }
}

async function reportingFailure(job: "export" | "import", run: () => Promise<void>): Promise<void> {
  await whenWhole();
  if (backupStore.getState().step) return;
  try {
    await run();
  } catch (error) {
    if (!(error instanceof CancelledError)) await ask(failureMessage(job, error));
  }
}

export function exportNotebook(): Promise<void> {
  return reportingFailure("export", async () => {
    const file = backupFiles.create(backupFileName(new Date()));
    try {
      const { photosLeftOut: count } = await runStep("exporting", (onProgress) =>
        writeBackup(currentNotebook(), { files, append: file.append, onProgress }),
      );
      await file.deliver();
      void commit([changeSettings(currentNotebook(), { lastExportAt: now() })]);
      if (currentNotebook().roundDrafts.list().length > 0)
        await ask({ title: i18n.t("backup.roundLeftOut") });
      if (count > 0) await ask({ title: i18n.t("backup.photosLeftOut", { count }) });
    } catch (error) {
      file.discard();
      throw error;
    }
  });
}

export function importNotebook(): Promise<void> {
  return reportingFailure("import", async () => {
    const file = await backupFiles.choose();
    if (!file) return;
    const backup = await runStep("reading", (onProgress) =>
      readBackup(file, { files, newId, onProgress }),
    ).finally(file.close);

    const mode = await ask(modeQuestion(backup));
    if (!mode) return discardStaged(openedNotebook(), backup);
    const report = await runStep("importing", () =>
      importBackup(openedNotebook(), backup, mode, newId),
    );
    applyLanguage();
    void previews().catchUp();
    await ask(reportMessage(report));
  });
}
