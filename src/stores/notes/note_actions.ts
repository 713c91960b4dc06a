import { lightHaptic } from "@/api/haptics";
import { newId } from "@/api/ids";
import { openInBrowser } from "@/api/links/links";
import { parseWebUrl } from "@/core/links/web_url";
import { put } from "@/core/notebook/edits";
import type { Note } from "@/core/notebook/records";
import { saveNote, tickDrill } from "@/core/notes/note_edits";
import { blankNoteFields, newNoteDraft, noteForm } from "@/core/notes/note_form";
import { nextPracticeBody } from "@/core/notes/practice";
import { type TemplateContext, applyTemplate } from "@/core/notes/templates";
import { formatDate } from "@/i18n/formats";
import { currentLanguage, i18n } from "@/i18n/i18n";
import { commit, currentNotebook } from "@/stores/notebook/notebook_store";
import { connectionStore } from "@/stores/previews/preview_store";
import { showToast, toastWhenSaved } from "@/stores/ui/toast_store";

import { savedToMessage } from "./category_names";

export function templateContext(): TemplateContext {
  const language = currentLanguage();
  return { notebook: currentNotebook(), language, today: formatDate(new Date(), "day", language) };
}

export function tick(noteId: string, lineIndex: number): void {
  const note = currentNotebook().notes.get(noteId);
  if (!note) return;
  lightHaptic();
  void commit(tickDrill(note, lineIndex));
}

/** Saves today's practice. One that comes out too long to save becomes a draft instead. */
export function startNextPractice(source: Note): { id: string; isSaved: boolean } {
  const id = newId();
  const context = templateContext();
  const base = blankNoteFields(null);
  const body = nextPracticeBody(source.body, context.language);
  const fields = { ...applyTemplate("practice", base, context), body };
  const { data: values } = noteForm.safeParse(fields);
  if (values) {
    void commit(saveNote(context.notebook, id, base, values));
    toastWhenSaved(savedToMessage(values.categoryId));
  } else {
    void commit([put("noteDrafts", newNoteDraft(id, base, fields, 0))]);
  }
  return { id, isSaved: values !== undefined };
}

export function openLink(url: string): void {
  const cannotOpen = (): void => showToast(i18n.t("link.cannotOpen"));
  if (!connectionStore.getState().isOnline) showToast(i18n.t("link.offline"));
  else if (parseWebUrl(url)) openInBrowser(url).catch(cannotOpen);
  else cannotOpen();
}
