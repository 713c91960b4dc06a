import AxeBuilder from "@axe-core/playwright";

import { aPreview, putNotes } from "../tests/support/records";
import { expect, test } from "./support/app";
import { drawPicture } from "./support/pictures";
import { sampleNotebook } from "./support/sample_notebook";
import { holdReads } from "./support/slow_disk";

const snapshot = (number) => `notebook/0000000${number}.snapshot.json`;

for (const [locale, colorScheme] of [
  ["en", "light"],
  ["ja", "dark"],
] as const) {
  test.describe(() => {
    test.use({ locale, colorScheme, viewport: { width: 320, height: 640 } });

    test(`notices and questions are accessible: ${locale}`, async ({ app, page }) => {
      const stop = async (name, testID) => {
        await expect(app.id(testID)).toBeVisible();
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        expect
          .soft(
            violations.map(({ id }) => id),
            name,
          )
          .toEqual([]);
        if (process.env.SCREENSHOTS)
          await page.screenshot({
            path: `${process.env.SCREENSHOTS}/trouble/${locale}-${name}.png`,
          });
      };
      const body = "# Menu\n- [x] 30y\n# What worked\nChest turns\n# Next time\nAdd 70y";
      await app.open(putNotes({ body, url: "https://youtu.be/a", preview: aPreview() }), {
        [snapshot(2)]: "{",
      });
      await stop("fell-back", "note-row");
      await app.share({ text: "https://youtu.be/a" });
      await app.id("capture-save").click();
      await stop("duplicate", "capture-save-again");
      await app.id("capture-save-again").click();
      await expect(app.id("toast")).toBeVisible();
      await app.id("note-row").last().click();
      await page.evaluate(() => (IDBObjectStore.prototype.put = undefined));
      await app.id("note-practise-again").click();
      await stop("save-failed", "save-retry");
      expect(await app.id("toast").count()).toBe(0);

      await app.open();
      await app.crashOnTap("note-add", "textarea");
      await stop("crashed", "empty-state");

      await app.open(putNotes({ body, url: "https://youtu.be/a", preview: aPreview() }));
      await app.id("note-row").click();
      await app.id("note-edit").click();
      await app.id("editor-body").fill("Being edited");
      await app.waitForDisk("Being edited");
      await app.share({ text: "https://youtu.be/a" });
      await app.id("capture-note").fill("30y");
      await app.id("capture-saved-copy").click();
      await stop("being-edited", "toast");

      await holdReads(page, "photos/");
      const { edits, pictures } = sampleNotebook(locale, await drawPicture(page, 64, 48));
      await app.open(edits, pictures);
      await app.id("tab-settings").click();
      await app.id("backup-export").click();
      await stop("exporting", "backup-cancel");

      await app.open([], Object.fromEntries([1, 2].map((number) => [snapshot(number), "{"])));
      await stop("unreadable", "empty-state");
    });
  });
}
