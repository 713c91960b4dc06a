import { createStore } from "zustand/vanilla";

import { files } from "@/api/files/files";
import type { Edit } from "@/core/notebook/edits";
import type { Notebook } from "@/core/notebook/notebook";
import { OpenNotebook } from "@/core/persistence/open_notebook";
import { StoreError } from "@/core/persistence/repository";

const LOCK_PATIENCE_MS = 2_000;

export type BlockedPhase = StoreError["reason"] | "elsewhere";

interface NotebookState {
  phase: "opening" | "open" | BlockedPhase;
  opened: OpenNotebook | null;
  saveFailed: boolean;
}

/** The records change in place, and every change notifies this store's selectors. */
export const notebookStore = createStore<NotebookState>()(() => ({
  phase: "opening",
  opened: null,
  saveFailed: false,
}));

export function openedNotebook(): OpenNotebook {
  const { opened } = notebookStore.getState();
  if (!opened) throw new Error("The notebook is not open");
  return opened;
}

export function currentNotebook(): Notebook {
  return openedNotebook().notebook;
}

/** Resolves to whether the edits reached the disk. If not, they are kept and retried. */
export function commit(edits: readonly Edit[]): Promise<boolean> {
  return openedNotebook().commit(edits);
}

export function whenWhole(): Promise<void> {
  return openedNotebook().whenWhole();
}

function block(error: unknown): void {
  notebookStore.setState({ phase: error instanceof StoreError ? error.reason : "unreadable" });
}

/** Reads the notes that the first screen did not wait for. */
export async function readOlderNotes(): Promise<void> {
  const opened = openedNotebook();
  try {
    await opened.readRest();
  } catch (error) {
    // It stays open for writing, so that drafts and new shares are there after Try again.
    const state = notebookStore.getState();
    if (state.opened === opened && state.phase === "open") block(error);
  }
}

/** Resolves to whether the notebook opened. `collectUnsaved` runs before another tab takes over. */
export async function openNotebook(collectUnsaved: () => void): Promise<boolean> {
  const handOver = async (): Promise<boolean> => {
    const { phase, opened } = notebookStore.getState();
    if (phase === "opening") return false;
    collectUnsaved();
    if (opened && !(await opened.flush())) return false;
    opened?.close();
    notebookStore.setState({ phase: "elsewhere" });
    return true;
  };
  const waiting = setTimeout(
    () => notebookStore.setState({ phase: "elsewhere" }),
    LOCK_PATIENCE_MS,
  );
  try {
    await files.becomeWriter(handOver).finally(() => clearTimeout(waiting));
    notebookStore.setState({ phase: "opening" });
    const earlier = notebookStore.getState().opened;
    await earlier?.flush();
    const opened = await OpenNotebook.open(files, "newest");
    // A draft's editor opens at once, and its note may be an old one.
    if (opened.notebook.noteDrafts.list().length > 0) await opened.readRest();
    earlier?.close();
    opened.onChange = () => notebookStore.setState({ saveFailed: opened.saveFailed });
    notebookStore.setState({ opened, saveFailed: false });
    return true;
  } catch (error) {
    block(error);
    return false;
  }
}
