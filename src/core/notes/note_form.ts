import { z } from "zod";

import { LIMITS } from "@/core/limits";
import { typedUrl } from "@/core/links/web_url";
import type { Notebook } from "@/core/notebook/notebook";
import type { Note, NoteDraft, NoteFields, Photo } from "@/core/notebook/records";
import { isBlank } from "@/core/text/length";
import { typedLine, typedText } from "@/core/text/rules";
import { now } from "@/core/time";

import { hasOwnTitle, isUnwritten } from "./templates";

export const noteForm = z.object({
  title: typedLine(LIMITS.title),
  body: typedText(LIMITS.body),
  url: typedUrl,
  categoryId: z.string().nullable(),
  photos: z.array(z.custom<Photo>()).max(LIMITS.photos),
  templateTitle: z.string(),
});

export type NoteValues = z.output<typeof noteForm>;

export function blankNoteFields(categoryId: string | null): NoteFields {
  return { title: "", body: "", url: "", categoryId, photos: [], templateTitle: "" };
}

export function photosOf(notebook: Notebook, note: Note): Photo[] {
  return note.photoIds.flatMap((id) => notebook.photos.get(id) ?? []);
}

export function noteFieldsOf(notebook: Notebook, note: Note): NoteFields {
  const { title, body, url, categoryId } = note;
  const photos = photosOf(notebook, note);
  return { title, body, url: url ?? "", categoryId, photos, templateTitle: "" };
}

export function newNoteDraft(
  id: string,
  base: NoteFields,
  fields: NoteFields,
  caret: number = fields.body.length,
): NoteDraft {
  return { id, base, fields, selection: { start: caret, end: caret }, createdAt: now() };
}

export function isEmptyNote(fields: NoteFields): boolean {
  const { body, url, photos } = fields;
  return !hasOwnTitle(fields) && isBlank(url) && photos.length === 0 && isUnwritten(body);
}

export function hasNoteChanged(base: NoteFields, fields: NoteFields): boolean {
  if (isEmptyNote(base) && isEmptyNote(fields)) return false;
  const photoIds = ({ photos }: NoteFields): string => photos.map((photo) => photo.id).join();
  return (
    (["title", "body", "url", "categoryId"] as const).some((key) => base[key] !== fields[key]) ||
    photoIds(base) !== photoIds(fields)
  );
}
