import type { Page } from "@playwright/test";

/** Stored files by path. Bytes are written as arrays of numbers. */
type BrowserFiles = Record<string, string | number[]>;

/** Replaces the web build's stored files, or given null returns them. */
async function withFiles(page: Page, replacement: BrowserFiles | null): Promise<BrowserFiles> {
  return page.evaluate(
    (files) =>
      new Promise<BrowserFiles>((resolve, reject) => {
        const opening = indexedDB.open("golf-tip-notebook");
        opening.onupgradeneeded = () => opening.result.createObjectStore("files");
        opening.onsuccess = () => {
          const transaction = opening.result.transaction("files", "readwrite");
          const store = transaction.objectStore("files");
          if (files) store.clear();
          for (const [path, content] of Object.entries(files ?? {})) {
            store.put(typeof content === "string" ? content : new Uint8Array(content), path);
          }
          const found: BrowserFiles = {};
          const reading = files ? null : store.openCursor();
          reading?.addEventListener("success", () => {
            if (!reading.result) return;
            const content = reading.result.value as string | Uint8Array;
            found[String(reading.result.key)] =
              typeof content === "string" ? content : Array.from(content);
            reading.result.continue();
          });
          transaction.onerror = () => reject(transaction.error);
          transaction.oncomplete = () => {
            opening.result.close();
            resolve(found);
          };
        };
      }),
    replacement,
  );
}

export function readBrowserFiles(page: Page): Promise<BrowserFiles> {
  return withFiles(page, null);
}

/** Leaves the app first, since it must be the only writer while it runs. */
export async function writeBrowserFiles(page: Page, files: BrowserFiles): Promise<void> {
  await page.goto("/metadata.json");
  await withFiles(page, files);
}
