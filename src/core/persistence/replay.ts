import { editKey } from "@/core/notebook/edits";
import { applyEdit, notebookOf } from "@/core/notebook/notebook";
import type { Note } from "@/core/notebook/records";

import type { FileStore } from "./file_store";
import { type Extent, type LoadedNotebook, StoreError } from "./repository";
import { type StoredFile, decodeChange, decodePart, decodeSnapshot, pathOf } from "./stored_files";

export interface RecentChange {
  file: StoredFile;
  keys: string[];
}

type Snapshot = Omit<LoadedNotebook, "damagedFiles">;

interface Replayed extends Snapshot {
  sinceSnapshot: RecentChange[];
  damaged: StoredFile[];
}

async function readSnapshot(files: FileStore, file: StoredFile, extent: Extent): Promise<Snapshot> {
  const { parts, tables } = decodeSnapshot(await files.readText(pathOf(file)));
  const readOlderNotes = async (): Promise<Note[]> => {
    // Each is parsed as it arrives, so the screen can draw in between.
    const reading = Array.from({ length: parts }, (_, index) =>
      files.readText(pathOf({ ...file, kind: `part-${index + 1}` })).then(decodePart),
    );
    return (await Promise.all(reading)).flat();
  };
  const notebook = notebookOf(tables);
  if (parts > 0) notebook.notes.expectMore();
  if (parts > 0 && extent === "whole") notebook.notes.addRest(await readOlderNotes());
  return { notebook, readOlderNotes };
}

/** Reads the newest readable snapshot and applies the changes after it. `found` is oldest first. */
export async function replay(
  files: FileStore,
  found: readonly StoredFile[],
  extent: Extent,
): Promise<Replayed> {
  const damaged: StoredFile[] = [];
  const orDamaged = <Content>(
    file: StoredFile,
    reading: Promise<Content>,
  ): Promise<Content | null> =>
    reading.catch((error: unknown) => {
      if (error instanceof StoreError) throw error;
      damaged.push(file);
      return null;
    });

  for (const file of found.filter(({ kind }) => kind === "snapshot").reverse()) {
    const snapshot = await orDamaged(file, readSnapshot(files, file, extent));
    if (!snapshot) continue;
    const later = found.slice(found.indexOf(file)).filter(({ kind }) => kind === "change");
    const changes = await Promise.all(
      later.map((change) => orDamaged(change, files.readText(pathOf(change)).then(decodeChange))),
    );
    const sinceSnapshot = later.flatMap((change, index) => {
      const edits = changes[index];
      edits?.forEach((edit) => applyEdit(snapshot.notebook, edit));
      return edits ? { file: change, keys: edits.map(editKey) } : [];
    });
    return { ...snapshot, sinceSnapshot, damaged };
  }
  throw new StoreError("unreadable");
}
