import { en } from "@/i18n/en";
import { ja } from "@/i18n/ja";

import { aPreview, putNotes } from "../tests/support/records";
import { expect, test } from "./support/app";

const LANGUAGES = [
  {
    locale: "en",
    strings: en,
    worked: "What worked",
    last: "Last time",
    category: "Practice menu",
    results: ["Chest turns", "Soft hands", "Slow takeaway"],
  },
  {
    locale: "ja",
    strings: ja,
    worked: "うまくいったこと",
    last: "前回",
    category: "練習メニュー",
    results: ["胸を回す", "手を柔らかく", "ゆっくり上げる"],
  },
];

for (const { locale, strings, worked, last, category, results } of LANGUAGES) {
  test.describe(() => {
    test.use({ locale });

    test(`three practices in a row carry the drills and only the last result: ${locale}`, async ({
      app,
      page,
    }) => {
      await app.open();
      await app.id("note-add").click();
      await app.id("template-practice").click();
      await expect(app.id("editor-save")).toBeDisabled();
      await expect(app.id("editor-category")).toHaveText(category);
      await page.keyboard.type("30y\n50y\n70y");
      await app.id("editor-save").click();

      for (const [session, result] of results.entries()) {
        if (session > 0) await app.id("note-practise-again").click({ delay: 400 });
        await expect(app.id("note-progress")).toHaveText("0/3");
        await app.id("note-check").nth(session).click();
        await expect(app.id("note-check").nth(session)).toBeChecked();
        await expect(app.id("note-progress")).toHaveText("1/3");
        await app.button(strings.note.addLineTo.replace("{{section}}", worked)).click();
        await page.keyboard.insertText(result);
        await app.id("add-line-save").click();
        await expect(app.id("note-body")).toContainText(worked + result);
      }
      await expect(app.text(last)).toHaveCount(1);
      await expect(app.id("note-body")).toContainText(last + worked + results[1]);
      await expect(app.id("note-body")).not.toContainText(results[0]);

      // The line's draft has the same words, so wait for its removal too.
      await app.waitForDisk(new RegExp(`${results[2]}.*"record":null`));
      await page.reload();
      await expect(app.id("note-row")).toHaveText([/1\/3/, /1\/3/, /1\/3/]);
    });
  });
}

test("the key point is the row's snippet and stands large on top, with the rest as typed", async ({
  app,
}) => {
  const literal = [
    "7i*3 sets*10 balls",
    "80~90y と 100~110y",
    ">100mph",
    "#golf",
    "-3 today",
    "1.5 clubs more",
  ];
  await app.open(
    putNotes({
      title: "Lesson",
      body: [...literal, "**「左肩」**を回す", "> Stay low"].join("\r\n"),
    }),
  );
  await expect(app.id("note-row")).toContainText("LessonStay low");
  await app.id("note-row").click();
  await expect(app.id("note-key-point").getByText("Stay low")).toHaveCSS("font-size", "23px");
  for (const line of literal) await expect(app.text(line)).toHaveCSS("user-select", "text");
  await expect(app.text("「左肩」")).toHaveCSS("font-family", /Bold/);
});

test("a note opened from a search scrolls to its first match", async ({ app }) => {
  await app.open(
    putNotes({
      title: "Long",
      body: `${"Filler\n".repeat(80)}${"words ".repeat(400)}ﾊﾞﾝｶｰ\n${"Filler\n".repeat(80)}`,
    }),
  );
  await app.id("notes-search").fill("ばんかー");
  await expect(app.id("search-match")).toHaveText("ﾊﾞﾝｶｰ");
  await app.id("note-row").click();
  await expect(app.id("note-body").getByTestId("search-match")).toBeInViewport();
});

test("a line added to a saved video stands above it, survives a kill, and its link opens", async ({
  app,
  page,
  context,
  web,
}) => {
  web.page("https://golf.example/more", {});
  await app.open(putNotes({ url: "https://youtu.be/a", preview: aPreview() }));
  await app.id("note-row").click();
  await app.id("note-add-line").click();
  await page.keyboard.insertText("See https://golf.example/more。");
  await app.waitForDisk("golf.example/more");
  await page.reload();
  await app.id("editor-save").click();

  await expect(app.id("note-body")).toBeVisible();
  expect((await app.id("note-body").boundingBox()).y).toBeLessThan(
    (await app.id("note-link").boundingBox()).y,
  );
  const opened = context.waitForEvent("page");
  await app.text("https://golf.example/more").click();
  await expect(await opened).toHaveURL("https://golf.example/more");
});
