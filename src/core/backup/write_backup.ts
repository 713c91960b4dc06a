import { toBase64 } from "@exodus/bytes/base64.js";
import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";
import { imageDimensionsFromData } from "image-dimensions";

import { type Notebook, settingsOf, tablesOf } from "@/core/notebook/notebook";
import type { FileStore } from "@/core/persistence/file_store";
import { now } from "@/core/time";

import {
  BACKUP_VERSION,
  type BackupList,
  type ProgressListener,
  RECORD_LISTS,
  checkLimit,
} from "./backup_format";

const FLUSH_CHARACTERS = 32 * 1024;
// A multiple of three, so that only the last slice is padded.
const BASE64_SLICE_BYTES = 72 * 1024;

interface WritePorts {
  files: FileStore;
  append(bytes: Uint8Array): Promise<void>;
  onProgress: ProgressListener;
}

/** Writes lists one item to a line, and refuses what the import would refuse. */
class ListWriter {
  private buffer: string;
  private separator = "";
  private bytesWritten = 0;
  private pictureCharacters = 0;
  private itemsDone = 0;

  constructor(
    head: object,
    private readonly itemCount: number,
    private readonly ports: WritePorts,
  ) {
    this.buffer = JSON.stringify(head).slice(0, -1);
  }

  startList(name: BackupList, length: number): void {
    checkLimit("recordsOfOneKind", length);
    this.buffer += `${this.separator ? "]" : ""},\n"${name}":[`;
    this.separator = "\n";
  }

  async record(record: object): Promise<void> {
    this.startItem(JSON.stringify(record));
    if (this.buffer.length >= FLUSH_CHARACTERS) await this.flush();
  }

  /** Writes nothing, and resolves to false, when the file is gone or is no longer a picture. */
  async picture(path: string, fields: object): Promise<boolean> {
    const bytes = await this.ports.files.readBytes(path).catch(() => null);
    const type = bytes && imageDimensionsFromData(bytes)?.type;
    if (!bytes || !type) return false;
    checkLimit("pictureBytes", bytes.length);
    this.startItem(
      `${JSON.stringify({ ...fields, mime: `image/${type}` }).slice(0, -1)},"base64":"`,
    );
    // In slices, which the collector frees far sooner than strings the size of a photo.
    for (let at = 0; at < bytes.length; at += BASE64_SLICE_BYTES) {
      const base64 = toBase64(bytes.subarray(at, at + BASE64_SLICE_BYTES));
      this.pictureCharacters += base64.length;
      this.buffer += base64;
      await this.flush();
    }
    this.buffer += '"}';
    return true;
  }

  async end(): Promise<void> {
    this.buffer += "]}\n";
    await this.flush();
  }

  private startItem(json: string): void {
    this.buffer += this.separator + json;
    this.separator = ",\n";
    this.itemsDone++;
  }

  private async flush(): Promise<void> {
    // Loose, because Hermes's stringify can leave half an emoji unescaped.
    const bytes = utf8fromStringLoose(this.buffer);
    this.buffer = "";
    this.bytesWritten += bytes.length;
    checkLimit("fileBytes", this.bytesWritten);
    checkLimit("textBytes", this.bytesWritten - this.pictureCharacters);
    await this.ports.append(bytes);
    await this.ports.onProgress(this.itemsDone / Math.max(1, this.itemCount));
  }
}

/** A photo whose file cannot be read is left out and counted, so that the rest can be saved. */
export async function writeBackup(
  notebook: Notebook,
  ports: WritePorts,
): Promise<{ photosLeftOut: number }> {
  const tables = tablesOf(notebook);
  const { language, lastCategoryId, lastClubId } = settingsOf(notebook);
  const thumbnails = tables.notes.flatMap(({ id, preview }) =>
    preview?.thumbnailPath ? { noteId: id, path: preview.thumbnailPath } : [],
  );
  const writer = new ListWriter(
    {
      formatVersion: BACKUP_VERSION,
      exportedAt: now(),
      settings: { language, lastCategoryId, lastClubId },
    },
    RECORD_LISTS.reduce(
      (sum, list) => sum + tables[list].length,
      tables.photos.length + thumbnails.length,
    ),
    ports,
  );

  // Photos go first, because the notes must list only those that made it into the file.
  const written = new Set<string>();
  writer.startList("photos", tables.photos.length);
  for (const { path, ...photo } of tables.photos) {
    if (await writer.picture(path, photo)) written.add(photo.id);
  }
  writer.startList("thumbnails", thumbnails.length);
  for (const { noteId, path } of thumbnails) await writer.picture(path, { noteId });

  const notes = tables.notes.map((note) => ({
    ...note,
    photoIds: note.photoIds.filter((id) => written.has(id)),
  }));
  for (const list of RECORD_LISTS) {
    writer.startList(list, tables[list].length);
    for (const record of list === "notes" ? notes : tables[list]) await writer.record(record);
  }
  await writer.end();
  return { photosLeftOut: tables.photos.length - written.size };
}
