import { imageDimensionsFromData } from "image-dimensions";

import { expect, test } from "./support/app";
import { drawPicture, jpegFile, withExif } from "./support/pictures";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.id("note-add").click();
});

/** Moves fingers from one place to another, in small steps. */
async function touch(page, ...fingers) {
  const screen = await page.context().newCDPSession(page);
  for (let step = 0; step <= 20; step++) {
    const touchPoints = fingers.map(([x, y, toX, toY], id) => ({
      id,
      x: x + ((toX - x) * step) / 20,
      y: y + ((toY - y) * step) / 20,
    }));
    await screen.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints,
    });
  }
  await screen.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("acceptance 6: a pasted photo opens full screen, zooms up to 5× and swipes away", async ({
  app,
  page,
}) => {
  const png = await drawPicture(page, 800, 450, "image/png");
  await page.evaluate(
    (bytes) =>
      navigator.clipboard.write([
        new ClipboardItem({
          "image/png": new Blob([new Uint8Array(bytes)], { type: "image/png" }),
        }),
      ]),
    [...png],
  );
  await app.id("editor-paste-photo").click();
  await app.id("editor-save").click();
  await app.id("note-photo").click();

  const box = () => app.id("viewer-photo").boundingBox();
  const zoom = async () => Number(((await box()).width / 390).toFixed(2));
  const scale = () => expect.poll(zoom);
  await scale().toBe(1);
  for (let pinch = 0; pinch < 3; pinch++)
    await touch(page, [180, 400, 20, 400], [210, 400, 370, 400]);
  await scale().toBe(5);
  const { y } = await box();
  await touch(page, [200, 300, 200, 600]);
  await expect.poll(async () => (await box()).y).toBeGreaterThan(y + 100);
  await app.button("Zoom out").click();
  await scale().toBe(1);
  // A busy machine can stretch the taps too far apart to count as one gesture.
  await expect(async () => {
    if ((await zoom()) === 1) await page.mouse.dblclick(200, 400, { delay: 30 });
    await expect.poll(zoom, { timeout: 3_000 }).toBe(2.5);
  }).toPass({ timeout: 30_000 });
  for (let pinch = 0; pinch < 2; pinch++)
    await touch(page, [20, 400, 180, 400], [370, 400, 210, 400]);
  await scale().toBe(1);
  await touch(page, [200, 300, 200, 600]);
  await expect(app.id("note-edit")).toBeVisible();
});

test("photos are stored upright, as JPEG of at most 2048 px, never upscaled, with no Exif", async ({
  app,
  page,
}) => {
  const turned = withExif(await drawPicture(page, 3000, 1500), "GPS 35.68N");
  await app.choose("editor-pick-photos", [
    jpegFile(turned),
    {
      name: "small.png",
      mimeType: "image/png",
      buffer: await drawPicture(page, 90, 60, "image/png"),
    },
  ]);
  await app.id("editor-save").click();
  await expect(app.id("note-photo")).toHaveCount(2);

  const stored = Object.values(await app.files("photos")).map((bytes) => Buffer.from(bytes));
  expect(stored.map(imageDimensionsFromData).sort((a, b) => b.width - a.width)).toEqual([
    { width: 1024, height: 2048, type: "jpeg" },
    { width: 90, height: 60, type: "jpeg" },
  ]);
  expect(stored.filter((bytes) => bytes.includes("Exif") || bytes.includes("GPS 35"))).toEqual([]);

  await app.id("note-photo").first().click();
  await app.button("Next photo").click();
  await expect(app.text("Photo 2 of 2")).toBeVisible();
  await touch(page, [60, 400, 330, 400]);
  await expect(app.text("Photo 1 of 2")).toBeVisible();
});

test("an empty clipboard, an unreadable image and an eleventh photo each get their message", async ({
  app,
  page,
}) => {
  await page.evaluate(() => navigator.clipboard.writeText("words"));
  await app.id("editor-paste-photo").click();
  await expect(app.text(/^There is no photo on the clipboard/)).toBeVisible();
  await app.button("OK").click();

  const photo = jpegFile(await drawPicture(page, 64, 48));
  await app.choose("editor-pick-photos", [
    jpegFile(Buffer.from("not an image")),
    ...Array(12).fill(photo),
  ]);
  await expect(
    app.text(/couldn't be read.\s+A note holds 10 photos, so 2 were left out/),
  ).toBeVisible();
  await app.button("OK").click();
  await expect(app.id("editor-photo")).toHaveCount(10);
});

test("Cancel brings a removed photo back, and deleting the note removes its file", async ({
  app,
  page,
}) => {
  await app.id("editor-title").fill("Grip");
  await app.choose("editor-pick-photos", jpegFile(await drawPicture(page, 64, 48)));
  await expect(app.id("editor-photo")).toBeVisible();
  await app.id("editor-save").click();
  await app.id("note-edit").click();
  await app.button("Remove photo 1").click();
  await app.id("editor-title").fill("Without it");
  await app.waitForDisk("Without it");
  await app.id("editor-cancel").click();
  await app.button("Discard").click();
  await expect(app.id("note-photo")).toBeVisible();
  expect(Object.keys(await app.files("photos"))).toHaveLength(1);

  await app.id("note-delete").click();
  await app.button("Delete").click();
  await expect.poll(() => app.files("photos")).toEqual({});
});
