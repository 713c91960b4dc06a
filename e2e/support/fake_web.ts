import type { BrowserContext, Request } from "@playwright/test";

/** Stands in for every site. Nothing that the app asks for leaves the test. */
export class FakeWeb {
  readonly requests: Request[] = [];
  private readonly answers = new Map();

  static async around(context: BrowserContext, appUrl: string) {
    const web = new FakeWeb();
    await context.route(
      (url) => url.origin !== appUrl && url.protocol.startsWith("http"),
      async (route) => {
        web.requests.push(route.request());
        const answer = await web.answers.get(route.request().url());
        if (!answer) return route.abort();
        await route.fulfill({ headers: { "access-control-allow-origin": "*" }, ...answer });
      },
    );
    return web;
  }

  get urls() {
    return this.requests.map((request) => request.url());
  }

  page(url: string, tags: Record<string, string>, after: Promise<unknown> = Promise.resolve()) {
    const metas = Object.entries(tags).map(
      ([name, content]) => `<meta property="og:${name}" content="${content}">`,
    );
    const answer = {
      contentType: "text/html; charset=utf-8",
      body: `<head>${metas.join("")}</head>`,
    };
    this.answers.set(
      url,
      after.then(() => answer),
    );
  }

  image(url: string, body: Buffer) {
    this.answers.set(url, { contentType: "image/jpeg", body });
  }
}
