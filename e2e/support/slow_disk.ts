import type { Page } from "@playwright/test";

function holdInPage(pathPart: string) {
  const released = new Promise((release) => (window.releaseReads = release));
  const { get } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.get = function (path) {
    const request = get.call(this, path);
    if (!path.includes(pathPart)) return request;
    const held = {};
    request.onsuccess = () =>
      released.then(() => Object.assign(held, { result: request.result }).onsuccess());
    return held;
  };
}

/** From the next launch on, holds back files with this in their path. Returns what lets them go. */
export async function holdReads(page: Page, pathPart: string) {
  await page.addInitScript(holdInPage, pathPart);
  return () => page.evaluate(() => window.releaseReads());
}
