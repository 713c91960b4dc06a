import { useStore } from "zustand";

import type { Notebook } from "@/core/notebook/notebook";
import { currentNotebook, notebookStore } from "@/stores/notebook/notebook_store";

/** Select a record, a list or a plain value. The notebook itself changes in place. */
export function useNotebook<Selected>(select: (notebook: Notebook) => Selected): Selected {
  return useStore(notebookStore, () => select(currentNotebook()));
}
