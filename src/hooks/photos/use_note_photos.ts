import { useShallow } from "zustand/react/shallow";

import type { Notebook } from "@/core/notebook/notebook";
import type { Photo } from "@/core/notebook/records";
import { photosOf } from "@/core/notes/note_form";
import { useNotebook } from "@/hooks/notebook/use_notebook";

export function useNotePhotos(noteId: string): Photo[] {
  return useNotebook(
    useShallow((notebook: Notebook) => {
      const note = notebook.notes.get(noteId);
      return note ? photosOf(notebook, note) : [];
    }),
  );
}
