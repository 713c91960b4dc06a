import { readFileSync } from "node:fs";

import { putNotes } from "../tests/support/records";
import { notebookFiles } from "../tools/notebook_files";
import { writeBrowserFiles } from "../tools/web/browser_files";
import { App, expect, test } from "./support/app";

const DRAFT_DELAY_MS = 600;
const NEWEST = "notebook/00000002.snapshot.json";

test("a failed write is shown until a tap saves it, and only then says Saved", async ({
  app,
  page,
}) => {
  await app.share({ text: "Stay low" });
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...args) {
      if (!sessionStorage.hasRoom) throw new DOMException("The disk is full", "QuotaExceededError");
      return put.apply(this, args);
    };
  });
  await app.id("capture-save").click();
  await app.text("Couldn't save, try again").click();
  await expect(app.id("note-row")).toHaveCount(1);
  await expect(app.text(/^Saved/)).toHaveCount(0);

  // With the tap itself, or the launch's housekeeping could save first.
  await page.evaluate(() =>
    addEventListener("click", () => (sessionStorage.hasRoom = "yes"), true),
  );
  await app.text("Couldn't save, try again").click();
  await expect(app.text("Saved to Uncategorized")).toBeVisible();
  await expect(app.id("save-retry")).toHaveCount(0);
  await page.reload();
  await expect(app.id("note-row")).toHaveCount(1);
});

test("a damaged file falls back to the last good copy, with a notice until it is closed", async ({
  app,
  page,
}) => {
  await app.open(putNotes({ title: "Kept" }), { [NEWEST]: "{" });
  await expect(app.id("note-row")).toContainText("Kept");
  await page.reload();
  await expect(app.text(/last good copy/)).toBeVisible();
  await app.button("Close").click();
  await app.waitForDisk('"damageSeen":1');
  await page.reload();
  await expect(app.id("note-row")).toBeVisible();
  await expect(app.text(/last good copy/)).toHaveCount(0);
});

for (const [content, message] of [
  ["{", "The notebook can't be read"],
  ['{"formatVersion":2}', "Update the app to open this notebook"],
]) {
  test(`"${message}" changes no file and keeps the share in the address`, async ({ app, page }) => {
    const files = Object.fromEntries(Object.keys(notebookFiles([])).map((path) => [path, content]));
    await writeBrowserFiles(page, files);
    await page.goto("/?text=Tip");
    await app.button("Try again").click();
    await expect(app.text(message)).toBeVisible();
    expect(await app.files("notebook")).toEqual(files);
    await expect(page).toHaveURL("/?text=Tip");
  });
}

test("a screen that crashes loses no typing, and the notebook can still be exported", async ({
  app,
  page,
}) => {
  await app.stopTimersOf(DRAFT_DELAY_MS);
  await app.open(putNotes({ body: "Kept" }));
  await app.id("note-add").click();
  await app.id("editor-body").fill("Half a thought");
  await app.crashOnTap("editor-category", "h2");
  const downloading = page.waitForEvent("download");
  await app.button("Export backup").click();
  expect(readFileSync(await (await downloading).path(), "utf8")).toContain("Kept");
  await app.button("Try again").click();
  await expect(app.id("editor-body")).toHaveValue("Half a thought");
});

test("a draft or share whose screen always crashes locks nobody out, and is kept", async ({
  app,
  page,
}) => {
  await app.open(putNotes({ body: "Kept" }));
  await app.id("note-add").click();
  await app.id("editor-body").fill("Half a thought");
  await app.waitForDisk("Half a thought");
  await app.share({ text: "A shared tip" });
  await page.addInitScript(() => {
    const { createElement } = document;
    document.createElement = (tag) => {
      if (tag === "textarea" && !sessionStorage.mended) throw new Error("Drawing failed");
      return createElement.call(document, tag);
    };
  });

  await app.open();
  await app.button("Try again").click();
  await app.button("Go to your notes").click();
  await app.id("note-row").click();
  await expect(app.id("note-body")).toContainText("Kept");

  await page.evaluate(() => (sessionStorage.mended = true));
  await app.open();
  await expect(app.text("A shared tip")).toBeVisible();
  await app.id("capture-save").click();
  await expect(app.id("editor-body")).toHaveValue("Half a thought");
});

test("a draft that was put aside comes back when its note is opened", async ({ app }) => {
  await app.open(putNotes({ body: "Kept" }));
  await app.id("note-row").click();
  await app.id("note-edit").click();
  await app.id("editor-body").fill("Kept, and more");
  await app.crashOnTap("editor-category", "h2");
  await app.button("Go to your notes").click();
  await app.id("note-row").click();
  await expect(app.id("editor-body")).toHaveValue("Kept, and more");
  await app.id("editor-save").click();
  await expect(app.id("note-body")).toContainText("Kept, and more");
});

test("a second tab takes over with everything that the first had typed", async ({
  app,
  context,
}) => {
  await app.stopTimersOf(DRAFT_DELAY_MS);
  await app.open();
  await app.id("note-add").click();
  await app.id("editor-body").fill("Typed in the first tab");

  const second = new App(await context.newPage());
  await second.share({ text: "Shared in the second" });
  await expect(app.text("The notebook is open in another tab")).toBeVisible();
  await second.id("capture-save").click();
  await expect(second.id("editor-body")).toHaveValue("Typed in the first tab");
  await second.id("editor-save").click();
  await expect(second.id("note-edit")).toBeVisible();

  await app.button("Use it here").click();
  await expect(app.id("note-row")).toHaveCount(2);
  await expect(second.text("The notebook is open in another tab")).toBeVisible();
});
