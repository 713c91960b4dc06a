import AxeBuilder from "@axe-core/playwright";

import { en } from "@/i18n/en";
import { ja } from "@/i18n/ja";

import { type App, expect, test } from "./support/app";
import { drawPicture, jpegFile } from "./support/pictures";
import { sampleNotebook } from "./support/sample_notebook";

// Set SCREENSHOTS to a folder to keep a picture of every stop on the tour.
const LOOKS = [
  { language: "en", colorScheme: "light", width: 390, textScale: 1 },
  { language: "ja", colorScheme: "dark", width: 390, textScale: 1 },
  { language: "en", colorScheme: "dark", width: 320, textScale: 2 },
  { language: "ja", colorScheme: "light", width: 320, textScale: 2 },
] as const;

/** Controls that are too small, and anything that sticks out of the screen without scrolling. */
function layoutFaults() {
  const scrollsAcross = (element) =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsAcross(element.parentElement));
  const controls =
    "[role=button], button, [role=radio], [role=checkbox], [role=tab], input, textarea";
  return [...document.querySelectorAll(`${controls}, [dir=auto]`)].flatMap((element) => {
    const box = element.getBoundingClientRect();
    if (box.width === 0 || element.closest("[aria-hidden=true]")) return [];
    const name = element.getAttribute("aria-label") ?? element.textContent;
    if (element.matches(controls) && Math.min(box.width, box.height) < 47.5)
      return [`too small: ${name}`];
    return (box.right > innerWidth + 1 || box.left < -1) && !scrollsAcross(element)
      ? [`clipped: ${name}`]
      : [];
  });
}

async function tour(app: App, web, language: "en" | "ja", stop: (name: string) => Promise<void>) {
  const strings = { en, ja }[language];
  const back = () => app.id("back").click();
  await app.open();
  for (const tab of ["notes", "rounds", "speed"]) {
    await app.id(`tab-${tab}`).click();
    await stop(`${tab}-empty`);
  }

  const picture = await drawPicture(app.page, 640, 360);
  const { words, edits, pictures } = sampleNotebook(language, picture);
  await app.open(edits, pictures);
  await expect(app.id("note-row").first()).toBeVisible();
  await stop("notes");
  await app.id("note-row").first().click();
  await stop("lesson");
  await app.id("note-photo").click();
  await stop("viewer");
  await app.id("viewer-close").click();
  await app.id("note-add-line").click();
  await stop("add-line");
  await app.button(strings.common.cancel).click();
  await app.id("note-edit").click();
  await stop("editor");
  await app.id("editor-cancel").click();
  await back();
  await app.id("note-row").nth(1).click();
  await stop("video");
  await back();
  await app.id("notes-search").fill(words.query);
  await expect(app.id("note-row")).toHaveCount(1);
  await stop("search");

  await app.id("note-add").click();
  await app.id("template-lesson").click();
  await stop("template");
  await app.id("editor-url").fill("ftp://x");
  await app.id("editor-save").click();
  await app.id("editor-category").click();
  await stop("category-sheet");
  await app.id("editor-category-option").first().click();
  await stop("editor-problem");
  await app.id("editor-cancel").click();
  await stop("discard");
  await app.button(strings.discard.confirm).click();

  await app.id("tab-rounds").click();
  await stop("rounds");
  await app.id("round-row").first().click();
  await stop("round-editor");
  await app.id("round-cancel").click();
  await app.id("tab-speed").click();
  await stop("speed");
  await app.id("speed-row").first().scrollIntoViewIfNeeded();
  await stop("speed-entries");
  await app.id("tab-settings").click();
  await stop("settings");
  await app.choose("backup-import", jpegFile(picture));
  await expect(app.button("OK")).toBeVisible();
  await stop("bad-backup");
  await app.button("OK").click();
  await app.choose("backup-import", "tests/fixtures/spec_backup.json");
  await expect(app.id("backup-merge")).toBeVisible();
  await stop("import");
  await app.button(strings.common.cancel).click();
  await app.id("settings-categories").click();
  await stop("categories");
  await app.id("label-row").first().getByRole("button").nth(1).click();
  await stop("rename");

  web.page("https://youtu.be/Chip0Run2Cd", {
    title: words.article,
    site_name: "YouTube",
    image: "https://img.example/a.jpg",
  });
  web.image("https://img.example/a.jpg", picture);
  await app.share({ text: "https://youtu.be/Chip0Run2Cd" });
  await app.id("capture-category").first().click();
  await expect(app.text("YouTube")).toBeVisible();
  await stop("capture");
  await app.id("capture-save").click();
  await stop("saved");
}

for (const { language, colorScheme, width, textScale } of LOOKS) {
  const look = `${language}-${colorScheme}-${width}`;
  test.describe(() => {
    test.use({
      locale: language,
      colorScheme,
      viewport: { width, height: width === 320 ? 640 : 844 },
      deviceScaleFactor: process.env.SCREENSHOTS ? 2 : 1,
    });

    test(`every screen is accessible and fits: ${look}, text at ${textScale * 100}%`, async ({
      app,
      web,
      page,
    }) => {
      test.slow();
      const browser = await page.context().newCDPSession(page);
      await browser.send("Page.setFontSizes", { fontSizes: { standard: 16 * textScale } });
      await tour(app, web, language, async (name) => {
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
        expect.soft([...found, ...(await page.evaluate(layoutFaults))], name).toEqual([]);
        if (process.env.SCREENSHOTS)
          await page.screenshot({ path: `${process.env.SCREENSHOTS}/${look}/${name}.png` });
      });
    });
  });
}
