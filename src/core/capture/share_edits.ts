import { LIMITS } from "@/core/limits";
import { sameLinkAs } from "@/core/links/same_link";
import { type Edit, drop, put } from "@/core/notebook/edits";
import { type Notebook, changeSettings, existingCategoryId } from "@/core/notebook/notebook";
import type { Note, PendingShare } from "@/core/notebook/records";
import { blankNote } from "@/core/notes/note_edits";
import { placeholderPreview } from "@/core/preview/preview_state";
import { withSearchText } from "@/core/search/search_text";
import { cleanText } from "@/core/text/clean";
import { fold } from "@/core/text/fold";
import { clip, overLimit } from "@/core/text/length";
import { editedAfter, now } from "@/core/time";

import { type SharedContent, splitShare } from "./split_share";

/** Queues a share. An empty one, or one that is already waiting, changes nothing. */
export function receiveShare(notebook: Notebook, id: string, content: SharedContent): Edit[] {
  const split = splitShare(content);
  const { url } = split;
  // One character past the limit is kept, so that the capture screen can tell it was cut.
  const text = clip(split.text, LIMITS.body + 1);
  const pageTitle = clip(split.pageTitle, LIMITS.body + 1);
  const queue = notebook.shares.list();
  const isWaiting = queue.some(
    (share) => share.url === url && share.text === text && share.pageTitle === pageTitle,
  );
  if (isWaiting || !(url || text || pageTitle)) return [];

  const last = queue[queue.length - 1];
  const createdAt = last ? editedAfter(last.createdAt) : now();
  const preview = url ? placeholderPreview(url) : null;
  return [put("shares", { id, url, text, pageTitle, preview, ownWords: "", createdAt })];
}

export function shareBody(share: PendingShare): { body: string; isCut: boolean } {
  const previewTitle = share.preview?.status === "ok" ? share.preview.title : "";
  const title = fold(share.pageTitle);
  // A browser's title is often the preview's with the site's name after it.
  const bareTitle = title.replace(/( [-–] |\s*\|)[^-–|]*$/, "");
  const hasTitle =
    fold(share.text).includes(title) ||
    fold(previewTitle).includes(title) ||
    (previewTitle !== "" && fold(previewTitle) === bareTitle);
  const shared = [hasTitle ? "" : share.pageTitle, share.text].filter(Boolean).join("\n");
  const whole = [cleanText(share.ownWords).trim(), shared].filter(Boolean).join("\n\n");
  return { body: clip(whole, LIMITS.body), isCut: overLimit(whole, LIMITS.body) > 0 };
}

/** The note that already holds this share: the same link, or for plain text the same words. */
export function findSavedCopy(notes: readonly Note[], share: PendingShare): Note | undefined {
  if (share.url) {
    const isSameLink = sameLinkAs(share.url);
    return notes.find((note) => note.url !== null && isSameLink(note.url));
  }
  const { body } = shareBody({ ...share, ownWords: "" });
  const isSameText = (note: Note): boolean => `\n\n${note.body}\n`.includes(`\n\n${body}\n`);
  return notes.find((note) => note.source === "share" && note.url === null && isSameText(note));
}

export function saveShare(notebook: Notebook, id: string, chosenCategoryId: string | null): Edit[] {
  const share = notebook.shares.get(id);
  if (!share) return [];
  const categoryId = existingCategoryId(notebook, chosenCategoryId);
  const { url, preview } = share;
  const { body } = shareBody(share);
  return [
    put("notes", withSearchText({ ...blankNote(id, "share"), body, url, preview, categoryId })),
    drop("shares", id),
    changeSettings(notebook, { lastCategoryId: categoryId }),
  ];
}
