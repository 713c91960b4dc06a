import { put } from "@/core/notebook/edits";

import { aSpeed, categoryId, putNotes } from "../tests/support/records";
import { expect, test } from "./support/app";

async function openManager(app, table) {
  await app.id("tab-settings").click();
  await app.id(`settings-${table}`).click();
}

async function deleteLabel(app, name) {
  await app.button(`Rename or delete ${name}`).click();
  await app.id("label-delete").click();
}

test("acceptance 10: a category is added, dragged first and deleted, and its notes stay", async ({
  app,
  page,
}) => {
  await app.open();
  await openManager(app, "categories");
  await app.id("label-add").click();
  await app.id("label-name").fill("ＤＲＩＶＥＲ");
  await app.id("label-save").click();
  await expect(app.text("That name is already in use")).toBeVisible();
  await app.id("label-name").fill("Wedges");
  await app.id("label-save").click();

  await app.button("Move Wedges up").click();
  await expect(app.id("label-row").nth(7)).toHaveText("Wedges");
  // On a busy machine the row may not be lifted yet when the mouse moves.
  await expect(async () => {
    await app.button("Drag Wedges").hover();
    await page.mouse.down();
    await page.waitForTimeout(300);
    await page.mouse.move(40, 62, { steps: 40 });
    await page.mouse.up();
    await expect(app.id("label-row").first()).toHaveText("Wedges", { timeout: 3_000 });
  }).toPass({ timeout: 30_000 });

  await app.id("back").click();
  await app.id("tab-notes").click();
  await expect(app.id("category-chip").nth(1)).toHaveText("Wedges");
  await app.chip("Wedges").click();
  await app.writeNote("Half swing");
  await app.id("back").click();

  await openManager(app, "categories");
  await deleteLabel(app, "Wedges");
  await app.button("Move notes to Uncategorized").click();
  await app.id("back").click();
  await app.id("tab-notes").click();
  await expect(app.chip("All")).toBeChecked();
  await expect(app.id("note-row")).toContainText("Half swingUncategorized");
});

test("built-ins in use are refused with their count", async ({ app }) => {
  await app.open([
    ...putNotes({ body: "a", categoryId: categoryId("Irons") }),
    put("speedEntries", aSpeed()),
    put("speedEntries", aSpeed()),
  ]);
  await openManager(app, "categories");
  await deleteLabel(app, "Irons");
  await expect(app.text(/has 1 note\./)).toBeVisible();
  await app.button("OK").click();
  await app.id("back").click();
  await openManager(app, "clubs");
  await deleteLabel(app, "Driver");
  await expect(app.text(/has 2 speed entries/)).toBeVisible();
});

test("acceptance 12: Japanese applies at once and is remembered, and the user's words stay", async ({
  app,
  page,
}) => {
  await app.open(putNotes({ body: "Keep the head still", categoryId: categoryId("Putting") }));
  await openManager(app, "categories");
  await app.button("Rename or delete Driver").click();
  await app.id("label-name").fill("Big dog");
  await app.id("label-save").click();
  await app.id("back").click();
  await app.id("tab-rounds").click();
  await app.id("tab-settings").click();
  await app.id("language-ja").click();
  await app.waitForDisk('"language":"ja"');

  for (const again of [false, true]) {
    if (again) await page.reload();
    await expect(page.getByRole("tab")).toHaveText(["ノート", "ラウンド", "スピード", "設定"]);
    await app.id("tab-rounds").click();
    await expect(app.text("最初のラウンドを記録しましょう")).toBeVisible();
    await app.id("tab-notes").click();
    await expect(app.id("note-row")).toHaveText("Keep the head stillパッティング · 2026/11/3");
    await expect(app.id("category-chip")).toContainText(["すべて", "Big dog", "アイアン"]);
  }
});

test.describe(() => {
  test.use({ locale: "de-DE" });

  test("any other system language gets English", async ({ app }) => {
    await app.open();
    await expect(app.id("tab-settings")).toHaveText("Settings");
  });
});
