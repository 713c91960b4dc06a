import { putNotes } from "../tests/support/records";
import { expect, test } from "./support/app";

/** Records each component that React runs again, through the hook that its devtools use. */
function recordRenders() {
  const PERFORMED_WORK = 1;
  const elementOf = (fiber) =>
    fiber && (fiber.stateNode instanceof Element ? fiber.stateNode : elementOf(fiber.child));
  const visit = (fiber) => {
    if (fiber.flags & PERFORMED_WORK)
      window.renders.push({ props: fiber.memoizedProps, element: elementOf(fiber) });
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) visit(child);
  };
  window.renders = [];
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_id, root) => visit(root.current),
  };
}

test.beforeEach(async ({ app, page }) => {
  await page.addInitScript(recordRenders);
  await app.open(putNotes({ title: "Drills", body: "- [ ] Gate drill, ten balls\n".repeat(680) }));
  await app.id("note-row").click();
});

test("a keystroke redraws nothing outside the editor, draft writes included", async ({
  app,
  page,
}) => {
  await app.id("note-edit").click();
  await app.id("editor-body").pressSequentially("first");
  await app.waitForDisk("first");
  await page.evaluate(() => (window.renders = []));
  await page.keyboard.type(" second");
  await app.waitForDisk("second");
  const places = await app
    .id("editor-body")
    .evaluate((field) =>
      window.renders.map(({ element }) =>
        !element || field.parentElement.parentElement.contains(element) ? "editor" : "outside",
      ),
    );
  expect(new Set(places)).toEqual(new Set(["editor"]));
});

test("a search redraws no chip", async ({ app, page }) => {
  await app.id("back").click();
  await app.id("notes-search").fill("gate");
  await expect(app.id("search-match").first()).toHaveText("Gate");
  await page.evaluate(() => (window.renders = []));
  await app.id("notes-search").fill("balls");
  await expect(app.id("search-match").first()).toHaveText("balls");
  const redrawn = await page.evaluate(() => window.renders.map(({ props }) => props?.testID));
  expect(redrawn).toContain("note-row");
  expect(redrawn).not.toContain("category-chip");
});

test("a tick redraws one line", async ({ app, page }) => {
  await expect(app.id("note-progress")).toHaveText("0/680");
  await page.evaluate(() => (window.renders = []));
  await app.id("note-check").nth(3).click();
  await expect(app.id("note-progress")).toHaveText("1/680");
  const lines = await page.evaluate(() =>
    window.renders
      .filter(({ props }) => props?.noteId && "source" in props)
      .map(({ props }) => props.index),
  );
  expect(new Set(lines)).toEqual(new Set([3]));
});
