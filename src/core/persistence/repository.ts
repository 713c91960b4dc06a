import type { Edit } from "@/core/notebook/edits";
import type { Notebook } from "@/core/notebook/notebook";

export interface LoadedNotebook {
  notebook: Notebook;
  /** Files that were found unreadable, now or at an earlier launch, and are kept aside. */
  damagedFiles: number;
}

/** Takes one call at a time. */
export interface NotebookRepository {
  /** Rejects with `StoreError`, having changed nothing, when the store cannot be opened. */
  load(): Promise<LoadedNotebook>;
  /** Stores all of the edits or none. `notebook` is read only when a full copy is missing. */
  save(edits: readonly Edit[], notebook: Notebook): Promise<void>;
  /** Folds the changes into a new full copy, if enough have piled up to slow a launch. */
  compact(notebook: Notebook): Promise<void>;
}

export class StoreError extends Error {
  constructor(readonly reason: "unreadable" | "newer") {
    super(`The stored notebook is ${reason}`);
  }
}
