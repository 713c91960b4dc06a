import { putNotes } from "../tests/support/records";
import { expect, test } from "./support/app";

async function logSpeed(app, mph) {
  await app.id("speed-mph").fill(mph);
  await app.id("speed-save").click();
}

test.beforeEach(({ app }) => app.open(putNotes({ title: "A tip" })));

test("acceptance 7 and 8: a full round counts, and an incomplete one does not", async ({ app }) => {
  await app.id("tab-rounds").click();
  await expect(app.id("rounds-stats")).toHaveText("Rounds 0 Best – Average –");
  await app.id("round-add").click();
  for (let hole = 1; hole <= 18; hole++)
    await app.id(`round-strokes-${hole}`).fill(hole <= 9 ? "5" : "４");
  await expect(app.id("round-out")).toHaveText("45");
  await expect(app.id("round-in")).toHaveText("36");
  await expect(app.id("round-total")).toHaveText("81");
  await app.id("round-save").click();
  await expect(app.id("rounds-stats")).toHaveText("Rounds 1 Best 81 Average 81.0");

  await app.id("round-add").click();
  await app.id("round-out").fill("44");
  await app.id("round-save").click();
  await expect(app.id("round-row").filter({ hasText: "OUT 44 · IN –" })).toContainText(
    "Incomplete",
  );
  await expect(app.id("rounds-stats")).toHaveText("Rounds 1 Best 81 Average 81.0");

  await app.id("round-row").filter({ hasText: "81" }).click();
  await app.id("round-delete").click();
  await app.button("Delete").click();
  await expect(app.id("rounds-stats")).toHaveText("Rounds 0 Best – Average –");
});

test("a round waits while a tip is read, survives a kill, and names a broken rule", async ({
  app,
  page,
}) => {
  await app.id("tab-rounds").click();
  await app.id("round-add").click();
  await app.id("round-out").fill("50");
  for (let hole = 1; hole <= 9; hole++) await app.button(`One stroke more on hole ${hole}`).click();
  await expect(app.id("round-out")).toHaveText("36");
  await app.button("Add a note to hole 12").click();
  await page.keyboard.type("Aim left");

  await app.id("tab-notes").click();
  await app.id("note-row").click();
  await app.id("back").click();
  await app.id("tab-rounds").dblclick();
  await expect(app.text("Discard your changes?")).toHaveCount(0);
  await expect(app.id("round-note-12")).toHaveValue("Aim left");
  await app.waitForDisk("Aim left");
  await page.reload();
  await expect(app.id("round-note-12")).toHaveValue("Aim left");

  await app.id("round-strokes-9").fill("16");
  await expect(app.id("round-out")).toHaveValue("50");
  await app.id("round-save").click();
  await expect(app.text("Strokes are a whole number from 1 to 15")).toBeVisible();
  await app.id("round-cancel").click();
  await app.button("Discard").click();
  await expect(app.text("Log your first round")).toBeVisible();
});

test("acceptance 9: speeds give best and average, and 250 is refused", async ({ app, page }) => {
  await app.id("tab-speed").click();
  await app.id("speed-mph").fill("98,5");
  await expect(app.text("98.5 mph = 44.0 m/s")).toBeVisible();
  await app.id("speed-save").click();
  await expect(app.id("speed-mph")).toHaveValue("");
  await logSpeed(app, "102.0");
  await expect(app.id("speed-stats")).toHaveText("Best 102.0 Average 100.3");
  await expect(page.getByRole("img", { name: /from 98.5 to 102.0 mph/ })).toBeVisible();
  await logSpeed(app, "250");
  await expect(app.text(/^Enter a speed from 20 to 200 mph/)).toBeVisible();
  await expect(app.id("speed-row")).toHaveCount(2);
});

test("a speed is deleted by a swipe or by its button, and the club is remembered", async ({
  app,
  page,
}) => {
  await app.id("tab-speed").click();
  await app.chip("SW").click();
  for (const mph of ["70", "71"]) {
    await logSpeed(app, mph);
    await app.waitForDisk(`"mph":${mph}`);
  }
  await page.reload();
  await app.id("tab-speed").click();
  await expect(app.chip("SW")).toBeChecked();
  await expect(app.chip("SW")).toBeInViewport();

  const { y } = await app.id("speed-row").filter({ hasText: "71.0" }).boundingBox();
  await page.mouse.move(280, y + 30);
  await page.mouse.down();
  await page.mouse.move(60, y + 30, { steps: 12 });
  await page.mouse.up();
  await app.id("speed-swipe-delete").first().click();
  await expect(app.id("speed-row")).toHaveText([/70.0/]);
  await app.button(/^Delete 70.0 mph/).click();
  await app.button("Delete").click();
  await expect(app.text("No swing speeds yet")).toBeVisible();
});

for (const [timezoneId, now] of [
  ["Asia/Tokyo", "2027-01-09T07:30+09:00"],
  ["America/Los_Angeles", "2027-01-09T20:00-08:00"],
]) {
  test.describe(() => {
    test.use({ timezoneId });

    test(`a speed logged at ${now} is dated the 9th`, async ({ app, page }) => {
      await page.clock.setSystemTime(now);
      await page.reload();
      await app.id("tab-speed").click();
      await logSpeed(app, "90");
      await expect(app.id("speed-row")).toContainText("Jan 9, 2027");
    });
  });
}
