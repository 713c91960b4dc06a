import { importBackup } from "@/core/backup/import_plan";
import { readBackup } from "@/core/backup/read_backup";
import { writeBackup } from "@/core/backup/write_backup";
import { joinBytes } from "@/core/bytes";
import { put } from "@/core/notebook/edits";
import { tablesOf } from "@/core/notebook/notebook";
import { OpenNotebook } from "@/core/persistence/open_notebook";

import { FaultyFiles } from "./faulty_files";
import { aNote, newId } from "./records";

export const SEEDED = { seed: 18, numRuns: 200 };

export async function openWith(edits = [], files = new FaultyFiles()) {
  const store = await OpenNotebook.open(files);
  await store.commit(edits);
  return store;
}

export function restart(store) {
  return OpenNotebook.open(store.files.afterRestart());
}

/** The header of a 64 × 48 JPEG, followed by bytes that tell it from the others. */
export function aJpeg(mark = 0) {
  return new Uint8Array([255, 216, 255, 192, 0, 11, 8, 0, 48, 0, 64, 1, 1, 17, 0, mark, 255, 217]);
}

export async function storePhoto(files, noteId: string, mark = 0) {
  const id = newId();
  const path = `photos/${id}.jpg`;
  await files.write(path, aJpeg(mark));
  return { id, noteId, path, width: 64, height: 48, createdAt: "2026-11-04T09:00:00.000Z" };
}

export async function addNoteWithPhoto(store, fields = {}, mark = 0) {
  const note = aNote(fields);
  const photo = await storePhoto(store.files, note.id, mark);
  await store.commit([put("notes", { ...note, photoIds: [photo.id] }), put("photos", photo)]);
  return { note: store.notebook.notes.get(note.id), photo };
}

export async function exported(store) {
  const chunks = [];
  const append = async (bytes) => void chunks.push(bytes);
  await writeBackup(store.notebook, { files: store.files, append, onProgress: () => undefined });
  return joinBytes(chunks);
}

export function sourceOf(bytes: Uint8Array, chunkSize = Infinity) {
  let at = 0;
  return {
    size: bytes.length,
    read: async (length) => bytes.subarray(at, (at += Math.min(length, chunkSize))),
  };
}

export async function importInto(store, bytes, mode, chunkSize = Infinity) {
  const backup = await readBackup(sourceOf(bytes, chunkSize), {
    files: store.files,
    newId,
    onProgress: () => undefined,
  });
  return importBackup(store, backup, mode, newId);
}

/** Every record, with each picture's bytes in place of its path. */
export function contentsOf(store) {
  const withBytes = (key, value) =>
    value && (key === "path" || key === "thumbnailPath")
      ? [...store.files.contents.get(value)]
      : value;
  return JSON.parse(JSON.stringify(tablesOf(store.notebook), withBytes));
}
