import { fromBase64 } from "@exodus/bytes/base64.js";
import { imageDimensionsFromData } from "image-dimensions";
import type { z } from "zod";

import { type PictureFolder, picturePath } from "@/core/notebook/picture_files";
import type { Records } from "@/core/notebook/records";
import { type FileStore, removeLeftovers } from "@/core/persistence/file_store";

import {
  type Backup,
  type RecordLists,
  type StagedPictures,
  linkRecords,
  wrongRecord,
} from "./backup_contents";
import {
  BACKUP_VERSION,
  BackupError,
  type BackupList,
  type ProgressListener,
  RECORD_LISTS,
  type RecordList,
  checkLimit,
} from "./backup_format";
import {
  RECORD_RULES,
  instant,
  photoRecord,
  settingsRecord,
  thumbnailRecord,
} from "./backup_records";
import { type JsonPiece, JsonStream } from "./json_stream";

const MEMBERS = ["formatVersion", "exportedAt", "settings"];
const REQUIRED_LISTS = [...RECORD_LISTS, "photos"] as const;
const CHUNK_BYTES = 128 * 1024;
const RULES: { [List in RecordList]: z.ZodType<Records[List]> } = RECORD_RULES;

export interface BackupSource {
  size: number;
  /** The next bytes, and none at the end of the file. */
  read(length: number): Promise<Uint8Array>;
}

interface ReadPorts {
  files: FileStore;
  newId(): string;
  onProgress: ProgressListener;
}

function checked<Value>(
  rule: z.ZodType<Value>,
  list: BackupList,
  index: number,
  value: unknown,
): Value {
  const result = rule.safeParse(value);
  if (!result.success) throw wrongRecord(list, index, result.error.issues[0]?.path.join(".") ?? "");
  return result.data;
}

function decodePicture(
  base64: string,
): { bytes: Uint8Array; width: number; height: number } | null {
  try {
    const bytes = fromBase64(base64);
    const size = imageDimensionsFromData(bytes);
    return size ? { bytes, width: size.width, height: size.height } : null;
  } catch {
    return null;
  }
}

class BackupReader {
  readonly staged: string[] = [];
  pictureCharacters = 0;

  private readonly members = new Map<string, unknown>();
  private readonly records: RecordLists = {
    categories: [],
    clubs: [],
    notes: [],
    rounds: [],
    speedEntries: [],
  };
  private readonly pictures: StagedPictures = { photos: [], thumbnails: new Map() };
  private firstFault: BackupError | null = null;

  constructor(private readonly ports: ReadPorts) {}

  async take({ key, index, value }: JsonPiece): Promise<void> {
    try {
      if (index === null) this.members.set(key, value);
      else if (!this.firstFault) await this.takeItem(key as BackupList, index, value);
    } catch (error) {
      if (!(error instanceof BackupError) || error.fault.cause !== "record") throw error;
      this.firstFault = error;
    }
    // Keys come in any order, and a record that looks wrong may just be from a newer version.
    if (this.members.has("formatVersion")) this.checkVersionAndRecords();
  }

  finish(): Backup {
    this.checkVersionAndRecords();
    const missing = REQUIRED_LISTS.find((list) => !this.members.has(list));
    if (missing) throw new BackupError({ cause: "missing", field: missing });
    return {
      exportedAt: this.member("exportedAt", instant),
      settings: this.member("settings", settingsRecord.nullish()) ?? null,
      ...linkRecords(this.records, this.pictures),
      stagedPictures: this.staged,
    };
  }

  private member<Value>(field: string, rule: z.ZodType<Value>): Value {
    const result = rule.safeParse(this.members.get(field));
    if (!result.success) throw new BackupError({ cause: "missing", field });
    return result.data;
  }

  private checkVersionAndRecords(): void {
    const version = this.members.get("formatVersion");
    if (version !== BACKUP_VERSION) {
      const isNewer = typeof version === "number" && version > BACKUP_VERSION;
      throw new BackupError({ cause: isNewer ? "newerVersion" : "notBackup" });
    }
    if (this.firstFault) throw this.firstFault;
  }

  private async takeItem(list: BackupList, index: number, value: unknown): Promise<void> {
    checkLimit("recordsOfOneKind", index + 1);
    if (list === "photos") {
      const { id, noteId, base64, createdAt } = checked(photoRecord, list, index, value);
      const picture = await this.stage("photos", base64);
      if (!picture) throw wrongRecord(list, index, "base64");
      this.pictures.photos.push({ id, noteId, ...picture, createdAt: createdAt ?? null });
    } else if (list === "thumbnails") {
      const { noteId, base64 } = checked(thumbnailRecord, list, index, value);
      // A broken thumbnail is no loss: it is fetched again.
      const picture = await this.stage("thumbs", base64);
      if (picture) this.pictures.thumbnails.set(noteId, picture.path);
    } else {
      this.takeRecord(list, index, value);
    }
  }

  private takeRecord<List extends RecordList>(list: List, index: number, value: unknown): void {
    this.records[list].push(checked(RULES[list], list, index, value));
  }

  private async stage(
    folder: PictureFolder,
    base64: string,
  ): Promise<{ path: string; width: number; height: number } | null> {
    this.pictureCharacters += base64.length;
    const picture = decodePicture(base64);
    if (!picture) return null;
    checkLimit("pictureBytes", picture.bytes.length);
    const path = picturePath(folder, this.ports.newId());
    this.staged.push(path);
    await this.ports.files.write(path, picture.bytes);
    return { path, width: picture.width, height: picture.height };
  }
}

/** Checks the whole file and stages its pictures, one at a time. A failure leaves nothing behind. */
export async function readBackup(source: BackupSource, ports: ReadPorts): Promise<Backup> {
  checkLimit("fileBytes", source.size);
  const reader = new BackupReader(ports);
  const json = new JsonStream(MEMBERS, [...REQUIRED_LISTS, "thumbnails"]);
  let bytesRead = 0;
  try {
    for (
      let chunk = await source.read(CHUNK_BYTES);
      chunk.length > 0;
      chunk = await source.read(CHUNK_BYTES)
    ) {
      bytesRead += chunk.length;
      const pieces = json.write(chunk);
      for (const piece of pieces) await reader.take(piece);
      if (pieces.length > 0)
        checkLimit("textBytes", bytesRead - chunk.length - reader.pictureCharacters);
      await ports.onProgress(bytesRead / source.size);
    }
    json.end();
    return reader.finish();
  } catch (error) {
    await removeLeftovers(ports.files, reader.staged);
    throw error;
  }
}
