import type { Edit } from "@/core/notebook/edits";
import { applyEdit, newNotebook, tablesOf } from "@/core/notebook/notebook";
import { encodeSnapshot, pathOf } from "@/core/persistence/stored_files";

/** The files of a notebook that holds these records. */
export function notebookFiles(edits: readonly Edit[]): Record<string, string> {
  const notebook = newNotebook();
  edits.forEach((edit) => applyEdit(notebook, edit));
  const snapshot = Array.from(encodeSnapshot(tablesOf(notebook)));
  return Object.fromEntries(
    [1, 2].flatMap((sequence) =>
      snapshot.map(([kind, text]) => [pathOf({ sequence, kind }), text]),
    ),
  );
}
