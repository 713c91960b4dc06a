import type { Edit } from "@/core/notebook/edits";
import type { Notebook } from "@/core/notebook/notebook";
import type { Note } from "@/core/notebook/records";

/** Every record, or all but the older notes, which a first screen does not need. */
export type Extent = "whole" | "newest";

export interface LoadedNotebook {
  notebook: Notebook;
  /** Files that were found unreadable, now or at an earlier launch, and are kept aside. */
  damagedFiles: number;
  /** Reads the notes that were left out, in order. It may run beside other calls. */
  readOlderNotes(): Promise<Note[]>;
}

/** Takes one call at a time. */
export interface NotebookRepository {
  /** Rejects with `StoreError`, having changed nothing, when the store cannot be opened. */
  load(extent: Extent): Promise<LoadedNotebook>;
  /** Stores all of the edits or none. */
  save(edits: readonly Edit[]): Promise<void>;
  /** Writes a new full copy, if one is missing or enough changes have piled up to slow a launch. */
  compact(notebook: Notebook): Promise<void>;
}

export class StoreError extends Error {
  constructor(readonly reason: "unreadable" | "newer") {
    super(`The stored notebook is ${reason}`);
  }
}
