import { createStore } from "zustand/vanilla";

import { lightHaptic } from "@/api/haptics";
import { newId } from "@/api/ids";
import { shares } from "@/api/shares/shares";
import { receiveShare, saveShare } from "@/core/capture/share_edits";
import type { SharedContent } from "@/core/capture/split_share";
import { drop } from "@/core/notebook/edits";
import { i18n } from "@/i18n/i18n";
import { flushDrafts } from "@/stores/drafts/draft_writer";
import { commit, currentNotebook, openedNotebook } from "@/stores/notebook/notebook_store";
import { savedToMessage } from "@/stores/notes/category_names";
import { previews } from "@/stores/previews/preview_store";
import { showToast, toastWhenSaved } from "@/stores/ui/toast_store";

/** Counts every share, also one that is already waiting and so leaves the queue as it was. */
export const shareArrivals = createStore<number>()(() => 0);

// A share found in the queue at launch has no source app waiting behind it.
let hasSourceApp = false;

export function forgetSourceApp(): void {
  hasSourceApp = false;
}

export async function acceptShare(content: SharedContent): Promise<void> {
  flushDrafts();
  const id = newId();
  void commit(receiveShare(currentNotebook(), id, content));
  shareArrivals.setState((count) => count + 1);
  hasSourceApp = currentNotebook().shares.list().length > 0;
  if (!hasSourceApp) showToast(i18n.t("capture.nothing"));
  void previews().load(id);
  await openedNotebook().whenSaved();
}

function returnIfDone(message: string | null): void {
  if (!hasSourceApp || currentNotebook().shares.list().length > 0) return;
  forgetSourceApp();
  shares.returnToSource(message);
}

export async function saveCapture(id: string, categoryId: string | null): Promise<void> {
  flushDrafts();
  lightHaptic();
  const message = savedToMessage(categoryId);
  const saving = commit(saveShare(currentNotebook(), id, categoryId));
  toastWhenSaved(message);
  if (await saving) returnIfDone(message);
}

export async function discardCapture(id: string): Promise<void> {
  if (await commit([drop("shares", id)])) returnIfDone(null);
}
