import type { Backup } from "@/core/backup/backup_contents";
import { BACKUP_LIMITS, BackupError, type BackupFault } from "@/core/backup/backup_format";
import type { ImportMode, ImportReport } from "@/core/backup/import_plan";
import { formatCount, formatDate } from "@/i18n/formats";
import { currentLanguage, i18n } from "@/i18n/i18n";
import type { Question } from "@/stores/ui/question_store";

const COUNTED_LISTS = ["notes", "photos", "rounds", "speedEntries"] as const;
const REPORTED_LISTS = ["notes", "rounds", "speedEntries", "categories", "clubs"] as const;

const { t } = i18n;

function describeFault(fault: BackupFault): string {
  switch (fault.cause) {
    case "missing":
      return t("backup.causes.missing", { field: fault.field });
    case "record": {
      const key = fault.field ? "backup.causes.record" : "backup.causes.notRecord";
      return t(key, { ...fault, list: t(`backup.lists.${fault.list}`) });
    }
    case "tooLarge": {
      const limit = BACKUP_LIMITS[fault.limit];
      const format = (value: number): string => formatCount(value, currentLanguage());
      return t(`backup.limits.${fault.limit}`, {
        limit: format(limit),
        megabytes: format(limit / 1e6),
      });
    }
    default:
      return t(`backup.causes.${fault.cause}`);
  }
}

export function failureMessage(job: "export" | "import", error: unknown): Question<never> {
  const title = t(`backup.${job}Failed`);
  if (!(error instanceof BackupError)) return { title, message: t("backup.deviceFault") };
  return {
    title: job === "import" ? t("backup.invalid") : title,
    message: describeFault(error.fault),
  };
}

export function modeQuestion(backup: Backup): Question<ImportMode> {
  const language = currentLanguage();
  const counts = COUNTED_LISTS.map((list) =>
    t("backup.count", {
      list: t(`backup.lists.${list}`),
      number: formatCount(backup[list].length, language),
    }),
  );
  return {
    title: t("backup.question", {
      date: formatDate(new Date(backup.exportedAt), "moment", language),
    }),
    message: `${counts.join("\n")}\n\n${t("backup.explanation")}`,
    choices: [
      { answer: "merge", label: t("backup.merge"), look: "primary", testID: "backup-merge" },
      { answer: "replace", label: t("backup.replace"), look: "danger", testID: "backup-replace" },
    ],
  };
}

export function reportMessage(report: ImportReport): Question<never> {
  const lines = REPORTED_LISTS.filter((list) => report[list].added + report[list].updated > 0).map(
    (list) => t("backup.reportLine", { list: t(`backup.lists.${list}`), ...report[list] }),
  );
  return { title: t("backup.done"), message: lines.join("\n") || t("backup.nothingNew") };
}
