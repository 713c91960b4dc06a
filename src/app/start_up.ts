import { AppState } from "react-native";

import { watchConnection } from "@/api/network/connection";
import { scratch } from "@/api/scratch/scratch";
import { shares } from "@/api/shares/shares";
import { acceptShare, forgetSourceApp } from "@/stores/capture/capture_actions";
import { flushDrafts } from "@/stores/drafts/draft_writer";
import {
  notebookStore,
  openNotebook,
  openedNotebook,
  readOlderNotes,
} from "@/stores/notebook/notebook_store";
import { connectionStore, previews } from "@/stores/previews/preview_store";
import { applyLanguage } from "@/stores/settings/language";

const HOUSEKEEPING_AFTER_MS = 1_500;

let opening: Promise<void> | null = null;
let isListening = false;

function isOpen(): boolean {
  return notebookStore.getState().phase === "open";
}

function catchUpOnPreviews(): void {
  if (isOpen()) void previews().catchUp();
}

function tidy(): void {
  if (isOpen()) void openedNotebook().tidy();
}

function listenToDevice(): void {
  scratch.clear();
  watchConnection((isOnline) => {
    const hasReturned = isOnline && !connectionStore.getState().isOnline;
    connectionStore.setState({ isOnline });
    if (hasReturned) catchUpOnPreviews();
  });
  AppState.addEventListener("change", (state) => {
    if (state === "active") {
      applyLanguage();
      catchUpOnPreviews();
      return;
    }
    flushDrafts();
    if (state !== "background") return;
    forgetSourceApp();
    tidy();
  });
  shares.listen(acceptShare);
}

async function open(): Promise<void> {
  applyLanguage();
  if (!(await openNotebook(flushDrafts))) return;
  applyLanguage();
  // Only now, because a share needs an open notebook to be written down in.
  if (!isListening) listenToDevice();
  isListening = true;
  notebookStore.setState({ phase: "open" });
  void readOlderNotes();
  setTimeout(() => {
    if (isOpen()) void previews().resume();
    tidy();
  }, HOUSEKEEPING_AFTER_MS);
}

/** Safe to call again: Android can mount a second React tree, and a blocked start can be retried. */
export function startUp(): void {
  if (isOpen()) return;
  opening ??= open().finally(() => (opening = null));
}
