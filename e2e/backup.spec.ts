import { readFileSync } from "node:fs";

import { put } from "@/core/notebook/edits";

import { aRound, aSpeed, putNotes } from "../tests/support/records";
import { App, expect, test } from "./support/app";
import { drawPicture, jpegFile } from "./support/pictures";

const SPEC_BACKUP = readFileSync("tests/fixtures/spec_backup.json");

async function chooseBackup(app, buffer: Buffer) {
  await app.id("tab-settings").click();
  await app.choose("backup-import", { name: "attachment.txt", mimeType: "text/plain", buffer });
}

test("acceptance 11: everything moves to a new phone, the photo byte for byte", async ({
  app,
  page,
  browser,
  baseURL,
}) => {
  await app.open([
    ...putNotes({ title: "One" }, { body: "砂ごと打つ" }),
    put("rounds", aRound({ outManual: 45, inManual: 36 })),
    put("speedEntries", aSpeed()),
    put("speedEntries", aSpeed({ mph: 102 })),
  ]);
  await app.id("note-add").click();
  await app.choose("editor-pick-photos", jpegFile(await drawPicture(page, 800, 450)));
  await app.id("editor-save").click();
  await app.id("back").click();
  await app.id("tab-settings").click();
  const downloading = page.waitForEvent("download");
  await app.id("backup-export").click();
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^golf-notes-backup-\d{4}-\d\d-\d\d\.json$/);
  await expect(app.id("backup-export")).toContainText("Last exported");

  const newPhone = new App(await browser.newPage({ baseURL }));
  await newPhone.open();
  await newPhone.writeNote("Replaced");
  await newPhone.id("back").click();
  await chooseBackup(newPhone, readFileSync(await download.path()));
  await expect(newPhone.text(/Notes: 3\s+Photos: 1\s+Rounds: 1\s+Swing speeds: 2/)).toBeVisible();
  await newPhone.id("backup-replace").click();
  await expect(newPhone.text(/Notes: 3 added/)).toBeVisible();

  await newPhone.page.reload();
  await expect(newPhone.id("note-row")).toHaveText([/^Photo/, /砂ごと打つ/, /^One/]);
  await expect(newPhone.id("note-row").locator("img")).toHaveJSProperty("naturalWidth", 800);
  expect(Object.values(await newPhone.files("photos"))).toEqual(
    Object.values(await app.files("photos")),
  );
  await newPhone.id("tab-rounds").click();
  await expect(newPhone.id("rounds-stats")).toContainText("Best 81");
  await newPhone.id("tab-speed").click();
  await expect(newPhone.id("speed-stats")).toHaveText("Best 102.0 Average 100.3");
  await newPhone.page.close();
});

test("Merge keeps what is here, and changes nothing the second time", async ({ app }) => {
  await app.open(putNotes({ title: "Mine" }));
  for (const report of [/Notes: 3 added, 0 updated/, /already here/]) {
    await chooseBackup(app, SPEC_BACKUP);
    await app.id("backup-merge").click();
    await expect(app.text(report)).toBeVisible();
    await app.button("OK").click();
  }
  await app.id("tab-notes").click();
  await expect(app.id("note-row")).toHaveCount(4);
  await expect(app.chip("Putting")).toHaveCount(1);
  expect(Object.keys(await app.files("photos"))).toHaveLength(1);
});

test("a bad file names its cause, and neither it nor Cancel changes anything", async ({ app }) => {
  await app.open(putNotes({ title: "Mine" }));
  const before = await app.files("notebook");
  for (const [file, cause] of [
    [SPEC_BACKUP.subarray(0, -9), /cut short/],
    [Buffer.from(String(SPEC_BACKUP).replace("98.5", "985")), /Swing speeds, record 1: “mph”/],
  ]) {
    await chooseBackup(app, file);
    await expect(app.text("This file isn't a valid backup")).toBeVisible();
    await expect(app.text(cause)).toBeVisible();
    await app.button("OK").click();
  }
  await chooseBackup(app, SPEC_BACKUP);
  await expect(app.id("backup-merge")).toBeVisible();
  await app.button("Cancel").click();
  await expect.poll(() => app.files("photos")).toEqual({});
  expect(await app.files("notebook")).toEqual(before);
});
