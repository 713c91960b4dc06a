import { toBase64 } from "@exodus/bytes/base64.js";
import { utf8fromString } from "@exodus/bytes/utf8.js";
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

const FLUSH_CHARACTERS = 128 * 1024;

export interface WritePorts {
  files: FileStore;
  append(bytes: Uint8Array): Promise<void>;
  onProgress: ProgressListener;
}

/** Writes lists one item to a line, and refuses what the import would refuse. */
class ListWriter {
  private buffer: string;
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

  async list<Item>(
    name: BackupList,
    items: readonly Item[],
    encode: (item: Item) => string | Promise<string | null>,
  ): Promise<void> {
    checkLimit("recordsOfOneKind", items.length);
    this.buffer += `,\n"${name}":[`;
    let separator = "\n";
    for (const item of items) {
      const json = await encode(item);
      this.itemsDone++;
      if (json === null) continue;
      this.buffer += separator + json;
      separator = ",\n";
      if (this.buffer.length >= FLUSH_CHARACTERS) await this.flush();
    }
    this.buffer += "]";
  }

  /** Null when the file is gone or is no longer a picture. */
  async picture(path: string, fields: object): Promise<string | null> {
    const bytes = await this.ports.files.readBytes(path).catch(() => null);
    const type = bytes && imageDimensionsFromData(bytes)?.type;
    if (!bytes || !type) return null;
    checkLimit("pictureBytes", bytes.length);
    const base64 = toBase64(bytes);
    this.pictureCharacters += base64.length;
    // Base64 needs no escaping, so it is spared a pass through stringify.
    return `${JSON.stringify({ ...fields, mime: `image/${type}` }).slice(0, -1)},"base64":"${base64}"}`;
  }

  async end(): Promise<void> {
    this.buffer += "}\n";
    await this.flush();
  }

  private async flush(): Promise<void> {
    const bytes = utf8fromString(this.buffer);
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
  await writer.list("photos", tables.photos, async ({ path, ...photo }) => {
    const json = await writer.picture(path, photo);
    if (json !== null) written.add(photo.id);
    return json;
  });
  await writer.list("thumbnails", thumbnails, ({ noteId, path }) =>
    writer.picture(path, { noteId }),
  );

  const notes = tables.notes.map((note) => ({
    ...note,
    photoIds: note.photoIds.filter((id) => written.has(id)),
  }));
  for (const list of RECORD_LISTS) {
    await writer.list<object>(list, list === "notes" ? notes : tables[list], (record) =>
      JSON.stringify(record),
    );
  }
  await writer.end();
  return { photosLeftOut: tables.photos.length - written.size };
}
