import { aPreview, categoryId, putNotes } from "../tests/support/records";
import { expect, test } from "./support/app";
import { drawPicture } from "./support/pictures";

const VIDEO = "https://youtu.be/Lag0Putt1Ab?si=Qw3rTy_&t=95";
const THUMBNAIL = "https://img.example/lag.jpg";
const LAG = { title: "Lag putting drill", site_name: "YouTube" };

const PREVIEW_TIMEOUT_MS = 8_000;

test("acceptance 1: a fresh install shows the built-in chips and the empty states", async ({
  app,
  web,
}) => {
  await app.open();
  await expect(app.text("No notes yet — share a tip from another app or tap +")).toBeVisible();
  await expect(app.id("category-chip")).toHaveText([
    "All",
    "Driver",
    "Irons",
    "Approach",
    "Short game",
    "Bunker",
    "Putting",
    "Course management",
    "Practice menu",
  ]);
  await app.id("tab-rounds").click();
  await expect(app.text("Log your first round")).toBeVisible();
  await app.id("tab-speed").click();
  await expect(app.text("No swing speeds yet")).toBeVisible();
  expect(web.urls).toEqual([]);
});

test("acceptance 2 and 4: a shared video is saved, found by its title, and costs two requests", async ({
  app,
  web,
  page,
  context,
}) => {
  await context.addCookies([{ name: "id", value: "1", url: VIDEO, sameSite: "None" }]);
  web.page(VIDEO, { ...LAG, image: THUMBNAIL });
  web.image(THUMBNAIL, await drawPicture(page, 1280, 720));
  await app.share({ text: VIDEO });
  await expect(app.id("capture-url")).toHaveText(VIDEO);
  await app.chip("Putting").click();
  await app.id("capture-save").click();
  await expect(app.text("Saved to Putting")).toBeVisible();
  await expect(app.id("note-row").locator("img")).toHaveJSProperty("naturalWidth", 640);
  await app.waitForDisk("thumbs/");

  await page.reload();
  await app.chip("Putting").click();
  await app.id("notes-search").fill("lag");
  await expect(app.id("search-match")).toHaveText("Lag");
  await expect(app.id("note-row")).toContainText(/Lag putting drill.*Putting · YouTube/);
  await app.id("note-row").click();
  await expect(app.id("note-link").locator("img")).toHaveJSProperty("naturalWidth", 640);

  expect(web.urls).toEqual([VIDEO, THUMBNAIL]);
  for (const request of web.requests) {
    const { cookie, referer } = await request.allHeaders();
    expect([request.method(), cookie, referer || undefined]).toEqual(["GET", undefined, undefined]);
  }
  const opened = context.waitForEvent("page");
  await app.id("note-link").click();
  await expect(await opened).toHaveURL(VIDEO);
});

test("acceptance 3: a link saved with no signal shows its host, and fills in when opened online", async ({
  app,
  web,
  context,
}) => {
  const article = "https://golf.example/bunker";
  await app.share({ url: article, title: "Splash it out" });
  await expect(app.text("No preview")).toBeVisible();
  await context.setOffline(true);
  await app.id("capture-save").click();
  await expect(app.text("Saved to Uncategorized")).toBeVisible();
  await expect(app.id("note-row")).toContainText(/^golf\.exampleSplash it out/);
  await app.id("note-row").click();
  await app.id("note-link").click();
  await expect(app.text("Needs a connection to open")).toHaveCount(2);

  web.page(article, { title: "Five bunker basics", type: "article" });
  await context.setOffline(false);
  await expect(app.id("note-link")).toContainText("Five bunker basics");
});

test("previews finish by themselves when the connection returns", async ({ app, web, context }) => {
  await app.open(
    putNotes({ url: VIDEO, preview: aPreview({ title: "youtu.be", status: "failed" }) }),
  );
  // The launch's own try, so that only the returning connection can bring the next.
  await app.waitForDisk('"tries":1');
  await context.setOffline(true);
  web.page(VIDEO, LAG);
  await context.setOffline(false);
  await expect(app.id("note-row")).toContainText(LAG.title);
});

test("acceptance 5: a chip and a search combine, and hidden matches are one tap away", async ({
  app,
}) => {
  const [Bunker, Driver] = ["Bunker", "Driver"].map(categoryId);
  await app.open(
    putNotes(
      { body: "Wet sand", categoryId: Bunker },
      { body: "Open the face", categoryId: Bunker },
      { body: "Avoid the sand", categoryId: Driver },
    ),
  );
  await app.chip("Bunker").click();
  await app.id("notes-search").fill("sand");
  await expect(app.id("note-row")).toHaveText([/Wet sand/]);
  await expect(app.text("1 match in other categories")).toBeVisible();
  await app.button("Show all").click();
  await expect(app.id("note-row")).toHaveCount(2);
  await app.id("notes-search").fill("water");
  await expect(app.text("No matches")).toBeVisible();
});

test("Save never waits for the preview, and the next share is one tap", async ({ app, web }) => {
  await app.stopTimersOf(PREVIEW_TIMEOUT_MS);
  let answer;
  web.page(VIDEO, LAG, new Promise((resolve) => (answer = resolve)));
  await app.share({ text: VIDEO });
  await expect(app.text("Loading preview…")).toBeVisible();
  await app.chip("Bunker").click();
  await app.id("capture-save").click();
  await expect(app.text("Saved to Bunker")).toBeVisible();
  answer();
  await expect(app.id("note-row")).toContainText(LAG.title);

  await app.share({ text: "<img src=x onerror=alert(1)> stays text" });
  await app.id("capture-save").click();
  await expect(app.id("note-row").first()).toContainText(
    "<img src=x onerror=alert(1)> stays textBunker",
  );
});

test("shares queue up and survive a kill, with what was typed and chosen", async ({
  app,
  page,
}) => {
  await app.share({ text: "First tip" });
  await app.chip("Irons").click();
  await app.id("capture-note").fill("My words");
  await app.waitForDisk("My words");
  await app.share({ text: "Second tip" });
  await page.reload();
  await expect(app.text("1 more share is waiting")).toBeVisible();
  await expect(app.id("capture-note")).toHaveValue("My words");
  await app.id("capture-save").click();
  await expect(app.id("capture-text")).toHaveText("Second tip");
  await app.id("capture-cancel").click();
  await expect(app.id("note-row")).toHaveText([/^My wordsFirst tipIrons/]);
});

test("a link that is already saved asks, and can be opened or saved again", async ({ app }) => {
  await app.open(
    putNotes({
      title: "Saved before",
      url: "https://www.youtube.com/watch?v=Lag0Putt1Ab",
      preview: aPreview(),
    }),
  );
  await app.share({ text: VIDEO });
  await app.id("capture-save").click();
  await expect(app.text("Already saved — save again?")).toBeVisible();
  await app.button("Open saved note").click();
  await expect(app.id("note-edit")).toBeVisible();
  await app.id("back").click();
  await expect(app.id("note-row")).toHaveCount(1);

  await app.share({ text: VIDEO });
  await app.id("capture-save").click();
  await app.id("capture-save-again").click();
  await expect(app.id("note-row")).toHaveCount(2);
});

test("a saved note that is being edited opens only in that editor", async ({ app }) => {
  await app.open(putNotes({ title: "Saved before", url: VIDEO, preview: aPreview() }));
  await app.id("note-row").click();
  await app.id("note-edit").click();
  await app.id("editor-body").fill("Being edited");
  await app.waitForDisk("Being edited");
  await app.share({ text: VIDEO });
  await app.id("capture-note").fill("My words");
  await app.id("capture-saved-copy").click();
  await expect(app.text(/You are editing that note/)).toBeVisible();
  await expect(app.id("capture-note")).toHaveValue("My words");

  await app.id("capture-note").fill("");
  await app.id("capture-saved-copy").click();
  await expect(app.id("editor-body")).toHaveValue("Being edited");
});

test("notes are pinned, deleted after a question, and added under the chosen chip", async ({
  app,
}) => {
  await app.open(putNotes({ title: "Old" }));
  await app.chip("Approach").click();
  await app.writeNote("Land it short");
  await app.id("back").click();
  await expect(app.id("note-row")).toHaveText([/Land it shortApproach/]);
  await app.chip("Uncategorized").click();
  await app.id("note-row").click();
  await app.id("note-pin").click();
  await app.id("back").click();
  await app.chip("All").click();
  await expect(app.id("note-row")).toHaveText([/^Old/, /^Land/]);

  await app.id("note-row").filter({ hasText: "Old" }).click();
  await app.id("note-delete").click();
  await app.button("Delete").click();
  await expect(app.id("note-row")).toHaveCount(1);
  await expect(app.chip("Uncategorized")).toHaveCount(0);
});

test("a long list scrolls to its last note", async ({ app, page }) => {
  await app.open(
    putNotes(...Array.from({ length: 400 }, (_, index) => ({ title: `Tip ${index}` }))),
  );
  await app.id("note-row").first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(app.text("Tip 0")).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
});
