import type { BackupSource } from "@/core/backup/read_backup";

export interface OutgoingFile {
  append(bytes: Uint8Array): Promise<void>;
  /** Hands the finished file to the user. */
  deliver(): Promise<void>;
  discard(): void;
}

export interface IncomingFile extends BackupSource {
  close(): void;
}

export interface BackupFiles {
  create(name: string): OutgoingFile;
  /** Null when the user cancels. */
  choose(): Promise<IncomingFile | null>;
}

export const backupFiles: BackupFiles;
