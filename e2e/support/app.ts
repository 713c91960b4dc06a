import { type Page, test as base, expect } from "@playwright/test";

import { notebookFiles } from "../../tools/notebook_files";
import { readBrowserFiles, writeBrowserFiles } from "../../tools/web/browser_files";
import { type Site, serveBuild } from "../../tools/web/serve";
import { FakeWeb } from "./fake_web";

/** The app as a user drives it. Only what is on the screen in front can be found. */
export class App {
  constructor(readonly page: Page) {}

  id(testID: string) {
    return this.page.getByTestId(testID).filter({ visible: true });
  }

  text(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  button(name: string | RegExp) {
    return this.page.getByRole("button", { name, exact: true }).last();
  }

  chip(name: string) {
    return this.page.getByRole("radio", { name, exact: true });
  }

  async open(edits = null, pictures = {}) {
    if (edits) await writeBrowserFiles(this.page, { ...notebookFiles(edits), ...pictures });
    await this.page.goto("/");
  }

  async share(content: { title?: string; text?: string; url?: string }) {
    await this.page.goto(`/?${new URLSearchParams(content)}`);
    await expect(this.id("capture-save")).toBeVisible();
    await expect(this.page).toHaveURL("/");
  }

  async writeNote(body: string, title = "") {
    await this.id("note-add").click();
    await this.id("editor-title").fill(title);
    await this.id("editor-body").fill(body);
    await this.id("editor-save").click();
    await expect(this.id("note-edit")).toBeVisible();
  }

  async choose(trigger: string, files) {
    const chooser = this.page.waitForEvent("filechooser");
    await this.id(trigger).click();
    await (await chooser).setFiles(files);
  }

  /** Taps, and makes the drawing that follows fail at its first element with this tag. */
  async crashOnTap(testID: string, failingTag: string) {
    await this.id(testID).evaluate((target: HTMLElement, failing) => {
      const { createElement } = document;
      document.createElement = (tag) => {
        if (tag === failing && target.isConnected) throw new Error("Drawing failed");
        return createElement.call(document, tag);
      };
      target.click();
    }, failingTag);
  }

  /** From the next launch on, timers of this length never fire, however slow the machine is. */
  async stopTimersOf(ms: number) {
    await this.page.addInitScript((stopped) => {
      const { setTimeout } = window;
      window.setTimeout = (run, delay, ...rest) =>
        setTimeout(delay === stopped ? () => undefined : run, delay, ...rest);
    }, ms);
  }

  async files(folder: string) {
    const all = Object.entries(await readBrowserFiles(this.page));
    return Object.fromEntries(all.filter(([path]) => path.startsWith(`${folder}/`)));
  }

  async waitForDisk(text: string | RegExp) {
    await expect
      .poll(async () => {
        const files = Object.entries(await this.files("notebook"));
        return files.filter(([path]) => path.endsWith(".json")).join();
      })
      .toMatch(text);
  }

  async select(start: number, end = start) {
    await this.id("editor-body").focus();
    await this.id("editor-body").evaluate(
      (area: HTMLTextAreaElement, range) => area.setSelectionRange(range[0], range[1]),
      [start, end],
    );
  }
}

export const test = base.extend<{ app: App; web: FakeWeb }, { site: Site }>({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern to find dependencies
    async ({}, use) => {
      const site = await serveBuild(process.env.WEB_BUILD);
      await use(site);
      site.close();
    },
    { scope: "worker" },
  ],
  baseURL: ({ site }, use) => use(site.url),
  web: [
    async ({ context, site }, use) => use(await FakeWeb.around(context, site.url)),
    { auto: true },
  ],
  app: async ({ page }, use) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
    await use(new App(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
