import { LIMITS } from "@/core/limits";
import { type Edit, drop, put } from "@/core/notebook/edits";
import { type Notebook, existingCategoryId } from "@/core/notebook/notebook";
import type { Note, NoteFields } from "@/core/notebook/records";
import { placeholderPreview } from "@/core/preview/preview_state";
import { withSearchText } from "@/core/search/search_text";
import { editedAfter, now } from "@/core/time";

import type { NoteValues } from "./note_form";
import { toggleTick } from "./practice";

export function blankNote(id: string, source: Note["source"]): Note {
  const createdAt = now();
  return {
    id,
    title: "",
    body: "",
    categoryId: null,
    url: null,
    preview: null,
    photoIds: [],
    pinned: false,
    source,
    createdAt,
    updatedAt: createdAt,
    searchText: "",
  };
}

/**
 * Saves the editor's work and ends its draft in one step. Only the fields that differ from `base`
 * are written, so whatever else happened to the note meanwhile stays.
 */
export function saveNote(
  notebook: Notebook,
  id: string,
  base: NoteFields,
  values: NoteValues,
): Edit[] {
  const stored = notebook.notes.get(id);
  const note = stored ?? blankNote(id, "manual");
  const opened = { ...base, url: base.url || null };
  const merged = <Key extends "title" | "body" | "url" | "categoryId">(
    key: Key,
  ): Note[Key] | NoteValues[Key] =>
    stored && values[key] === opened[key] ? stored[key] : values[key];

  const url = merged("url");
  const photos = values.photos.slice(0, LIMITS.photos);
  const photoIds = photos.map((photo) => photo.id);
  const saved = withSearchText({
    ...note,
    title: merged("title"),
    body: merged("body"),
    categoryId: existingCategoryId(notebook, merged("categoryId")),
    url,
    preview: url === note.url ? note.preview : url === null ? null : placeholderPreview(url),
    photoIds,
    updatedAt: stored ? editedAfter(note.updatedAt) : note.updatedAt,
  });
  return [
    put("notes", saved),
    ...photos.map((photo) => put("photos", photo)),
    ...note.photoIds.filter((old) => !photoIds.includes(old)).map((old) => drop("photos", old)),
    drop("noteDrafts", id),
  ];
}

export function deleteNote(note: Note): Edit[] {
  return [drop("notes", note.id), ...note.photoIds.map((id) => drop("photos", id))];
}

/** Not an edit: an unpinned note goes back to its old place in the list. */
export function togglePin(note: Note): Edit[] {
  return [put("notes", { ...note, pinned: !note.pinned })];
}

export function tickDrill(note: Note, lineIndex: number): Edit[] {
  const body = toggleTick(note.body, lineIndex);
  return [put("notes", { ...note, body, updatedAt: editedAfter(note.updatedAt) })];
}

export function replaceBody(note: Note, body: string): Edit[] {
  return [put("notes", withSearchText({ ...note, body, updatedAt: editedAfter(note.updatedAt) }))];
}
