import { categoryId, putNotes } from "../tests/support/records";
import { expect, test } from "./support/app";

test("a note that is edited out of the chip's category has left the list on return", async ({
  app,
}) => {
  await app.open(putNotes({ title: "Moved", categoryId: categoryId("Driver") }));
  await app.chip("Driver").click();
  await app.id("note-row").click();
  await app.id("note-edit").click();
  await app.id("editor-category").click();
  await app.chip("Irons").click();
  await app.id("editor-save").click();
  await app.id("back").click();
  await expect(app.text(/^Nothing in Driver yet/)).toBeVisible();
});

test("a list behind a share draws only a screen of rows, and keeps its place behind a note", async ({
  app,
  page,
}) => {
  await app.open(
    putNotes(...Array.from({ length: 500 }, (_, index) => ({ title: `Tip ${index}` }))),
  );
  await app.share({ text: "New" });
  await app.id("capture-cancel").click();
  await expect(app.text("Tip 499")).toBeVisible();
  expect(await page.getByTestId("note-row").count()).toBeLessThan(40);

  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 1_500);
  await expect(app.text("Tip 477")).toBeInViewport();
  await app.text("Tip 477").click();
  await app.id("back").click();
  await expect(app.text("Tip 477")).toBeInViewport();
});
