import type { Edit } from "@/core/notebook/edits";
import { applyEdit, newNotebook, tablesOf } from "@/core/notebook/notebook";
import { encodeFile, fileName } from "@/core/persistence/stored_files";

/** The files of a notebook that holds these records. */
export function notebookFiles(edits: readonly Edit[]): Record<string, string> {
  const notebook = newNotebook();
  edits.forEach((edit) => applyEdit(notebook, edit));
  const snapshot = encodeFile({ tables: tablesOf(notebook) });
  return Object.fromEntries(
    [1, 2].map((sequence) => [`notebook/${fileName({ sequence, kind: "snapshot" })}`, snapshot]),
  );
}
