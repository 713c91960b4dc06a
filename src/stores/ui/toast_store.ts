import { createStore } from "zustand/vanilla";

import { notebookStore, openedNotebook } from "@/stores/notebook/notebook_store";

const SHOWN_MS = 3_000;

export const toastStore = createStore<{ message: string | null }>()(() => ({ message: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

// An earlier "Saved" must not stand beside "Couldn't save".
notebookStore.subscribe(({ saveFailed }, before) => {
  if (saveFailed && !before.saveFailed) toastStore.setState({ message: null });
});

export function showToast(message: string): void {
  clearTimeout(timer);
  toastStore.setState({ message });
  timer = setTimeout(() => toastStore.setState({ message: null }), SHOWN_MS);
}

/** Says "saved" only once it is true, which after a failed write is at a later retry. */
export function toastWhenSaved(message: string): void {
  void openedNotebook()
    .whenSaved()
    .then(() => showToast(message));
}
