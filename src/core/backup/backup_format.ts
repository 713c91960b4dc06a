import { localDay } from "@/core/time";

export const BACKUP_VERSION = 1;

export const BACKUP_LIMITS = {
  fileBytes: 4_000_000_000,
  /** Everything but the pictures, which is what has to fit in memory. */
  textBytes: 200_000_000,
  recordsOfOneKind: 100_000,
  pictureBytes: 20_000_000,
  nesting: 32,
} as const;

export const RECORD_LISTS = ["categories", "clubs", "notes", "rounds", "speedEntries"] as const;

export type RecordList = (typeof RECORD_LISTS)[number];
export type BackupList = RecordList | "photos" | "thumbnails";

export type BackupFault =
  | { cause: "notJson" | "cutShort" | "notBackup" | "newerVersion" }
  | { cause: "missing"; field: string }
  | { cause: "tooLarge"; limit: keyof typeof BACKUP_LIMITS }
  | { cause: "record"; list: BackupList; position: number; field: string };

export class BackupError extends Error {
  constructor(readonly fault: BackupFault) {
    super(`Not a valid backup: ${JSON.stringify(fault)}`);
  }
}

export class CancelledError extends Error {}

/** Called between pieces of work with the share that is done. Throw to stop. */
export type ProgressListener = (fraction: number) => void | Promise<void>;

export function checkLimit(limit: keyof typeof BACKUP_LIMITS, value: number): void {
  if (value > BACKUP_LIMITS[limit]) throw new BackupError({ cause: "tooLarge", limit });
}

export function backupFileName(date: Date): string {
  return `golf-notes-backup-${localDay(date)}.json`;
}
