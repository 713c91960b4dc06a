import { readFileSync } from "node:fs";

import { put } from "@/core/notebook/edits";

import { aLabel, aPreview, putNotes } from "../tests/support/records";
import { expect, test } from "./support/app";
import { holdReads } from "./support/slow_disk";

const VIDEO = "https://youtu.be/Lag0Putt1Ab";
const WEDGES = aLabel({ name: "Wedges" });
const NOTEBOOK = [
  put("categories", WEDGES),
  ...putNotes(
    { title: "Oldest", url: VIDEO, preview: aPreview(), categoryId: WEDGES.id },
    ...Array.from({ length: 299 }, (_, index) => ({ title: `Tip ${index}` })),
  ),
];

const part = (snapshot) => `notebook/0000000${snapshot}.part-1.json`;

test.describe("while the older notes are being read", () => {
  let release;
  test.beforeEach(async ({ app, page }) => {
    release = await holdReads(page, ".part-");
    await app.open(NOTEBOOK);
    await expect(app.id("note-row").first()).toContainText("Tip 298");
  });

  test("a search does not say No matches, and then finds them", async ({ app }) => {
    await app.id("notes-search").fill("oldest");
    await expect(app.id("note-row")).toHaveCount(0);
    await expect(app.id("empty-state")).toHaveCount(0);
    await release();
    await expect(app.id("note-row")).toHaveText([/^Oldest/]);
  });

  test("Save still knows an old link", async ({ app }) => {
    await app.share({ text: VIDEO });
    await app.id("capture-save").click();
    await release();
    await expect(app.text("Already saved — save again?")).toBeVisible();
    await app.button("Open saved note").click();
    await expect(app.page.getByRole("heading", { name: "Oldest" })).toBeVisible();
  });

  test("two taps on Save store a new link once, with no question", async ({ app }) => {
    await app.share({ text: "https://golf.example/new" });
    await app.id("capture-save").dblclick();
    await release();
    await expect(app.text(/^Saved to/)).toBeVisible();
    await expect(app.id("capture-save-again")).toHaveCount(0);
    await expect(app.id("note-row").filter({ hasText: "golf.example" })).toHaveCount(1);
  });

  test("an export has every note", async ({ app, page }) => {
    await app.id("tab-settings").click();
    const downloading = page.waitForEvent("download");
    await app.id("backup-export").click();
    await release();
    const backup = JSON.parse(readFileSync(await (await downloading).path(), "utf8"));
    expect(backup.notes).toHaveLength(300);
  });

  test("deleting a category counts them", async ({ app }) => {
    await app.id("tab-settings").click();
    await app.id("settings-categories").click();
    await app.id("label-row").filter({ hasText: "Wedges" }).getByRole("button").nth(1).click();
    await app.id("label-delete").click();
    await release();
    await expect(app.text(/1 note/)).toBeVisible();
  });
});

test("the draft of an old note reopens as an edit of that note", async ({ app, page }) => {
  await app.open(NOTEBOOK);
  await app.id("notes-search").fill("oldest");
  await expect(app.id("note-row")).toHaveCount(1);
  await app.id("note-row").click();
  await app.id("note-edit").click();
  await app.id("editor-body").fill("Second thoughts");
  await app.waitForDisk("Second thoughts");
  await page.reload();
  await app.id("editor-cancel").click();
  await app.button("Discard").click();
  await expect(page.getByRole("heading", { name: "Oldest" })).toBeVisible();
});

test("a share is kept when the older notes turn out unreadable, and another tab can take over", async ({
  app,
  page,
  context,
}) => {
  await app.open(NOTEBOOK, { [part(1)]: "{", [part(2)]: "{" });
  await page.goto("/?text=Stay low");
  await expect(app.text("The notebook can't be read")).toBeVisible();
  await app.waitForDisk("Stay low");
  await (await context.newPage()).goto("/");
  await expect(app.text("The notebook is open in another tab")).toBeVisible();
});

test("damage among the older notes falls back to the last good copy", async ({ app }) => {
  await app.open(NOTEBOOK, { [part(2)]: "{" });
  await expect(app.text(/last good copy/)).toBeVisible();
  await app.id("notes-search").fill("oldest");
  await expect(app.id("note-row")).toHaveText([/^Oldest/]);
});
