import { useState } from "react";

import { lightHaptic } from "@/api/haptics";
import { LIMITS } from "@/core/limits";
import { drop, put } from "@/core/notebook/edits";
import { replaceBody } from "@/core/notes/note_edits";
import { newNoteDraft, noteFieldsOf } from "@/core/notes/note_form";
import { addLine } from "@/core/notes/practice";
import { isBlank, overLimit } from "@/core/text/length";
import { useDraftWriter } from "@/hooks/drafts/use_draft_writer";
import { i18n } from "@/i18n/i18n";
import { commit, currentNotebook } from "@/stores/notebook/notebook_store";
import { confirmDiscard } from "@/stores/ui/question_store";
import { toastWhenSaved } from "@/stores/ui/toast_store";

interface AddLineState {
  text: string;
  /** How far past its limit the line would take the note. */
  over: number;
  type(text: string): void;
  add(): void;
  cancel(): Promise<void>;
}

/** The line being typed is kept as a draft of the whole note, so a kill reopens it in the editor. */
export function useAddLine(
  id: string,
  headingIndex: number | null,
  onDone: () => void,
): AddLineState {
  const writer = useDraftWriter();
  const [text, setText] = useState("");
  const [over, setOver] = useState(0);
  const dropDraft = drop("noteDrafts", id);

  const type = (typed: string): void => {
    setText(typed);
    setOver(0);
    writer.schedule(() => {
      const note = currentNotebook().notes.get(id);
      if (!note || isBlank(typed)) return [dropDraft];
      const base = noteFieldsOf(currentNotebook(), note);
      const body = addLine(note.body, headingIndex, typed);
      return [put("noteDrafts", newNoteDraft(id, base, { ...base, body }))];
    });
  };
  const add = (): void => {
    const note = currentNotebook().notes.get(id);
    if (!note || isBlank(text)) return;
    const body = addLine(note.body, headingIndex, text);
    const excess = overLimit(body, LIMITS.body);
    if (excess > 0) return setOver(excess);
    writer.cancel();
    lightHaptic();
    void commit([...replaceBody(note, body), dropDraft]);
    toastWhenSaved(i18n.t("common.saved"));
    onDone();
  };
  const cancel = async (): Promise<void> => {
    if (!isBlank(text) && !(await confirmDiscard())) return;
    writer.cancel();
    if (currentNotebook().noteDrafts.get(id)) void commit([dropDraft]);
    onDone();
  };
  return { text, over, type, add, cancel };
}
