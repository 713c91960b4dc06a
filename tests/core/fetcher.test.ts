import { createServer } from "node:http";

import { streamingFetch } from "@/api/network/streaming_fetch.native";
import { RefusedError } from "@/core/preview/download";
import { HttpPreviewFetcher } from "@/core/preview/preview_fetcher";
import { pause } from "@/core/time";

import { aJpeg } from "../support/notebooks";

// The phone's adapter, with Node's fetch in place of the native one and this file's server as the web.
jest.mock("expo/fetch", () => ({ fetch: (url, request) => mockFetch(url, request) }));

const HTML = { "content-type": "text/html" };
const TAGS =
  '<meta property="og:title" content="Lag drill"><meta property="og:image" content="a.jpg">';

const sent = [];
const seen = [];
const closed = new Map();
let origin;

function mockFetch(url, request) {
  sent.push({ url, ...request });
  return fetch(origin + new URL(url).pathname, request);
}

function forever(response, headers, first, chunk, everyMs) {
  response.writeHead(200, headers).write(first);
  const timer = setInterval(() => response.write(chunk), everyMs);
  response.on("close", () => clearInterval(timer));
}

const FILLER = "<p>more</p>".repeat(10_000);
const ROUTES = {
  "/stalled": () => undefined,
  "/drip": (response) => forever(response, HTML, "<html>", " ", 200),
  "/endless": (response) => forever(response, HTML, "<body>", FILLER, 1),
  "/endless-tagged": (response) => forever(response, HTML, `${TAGS}<body>`, FILLER, 50),
  "/endless.jpg": (response) => forever(response, {}, aJpeg(), FILLER, 1),
  "/loop": (response) => response.writeHead(302, { location: "/loop" }).end(),
  "/moved": (response) =>
    response.writeHead(301, { location: "/tips/page", "set-cookie": "id=1" }).end(),
  "/tips/page": (response) => response.writeHead(200, HTML).end(TAGS),
  "/missing": (response) => response.writeHead(404, HTML).end(TAGS),
  "/busy": (response) => response.writeHead(503, HTML).end(TAGS),
  "/file.pdf": (response) =>
    forever(response, { "content-type": "application/pdf" }, TAGS, " ", 200),
  "/a.jpg": (response) => response.end(aJpeg(7)),
};

const server = createServer((request, response) => {
  seen.push(request.headers);
  closed.set(request.url, new Promise((resolve) => response.on("close", resolve)));
  ROUTES[request.url](response);
});
const fetcher = new HttpPreviewFetcher({ fetch: streamingFetch, pause });
const page = (path) => fetcher.fetch(`http://tips.example${path}`);

beforeAll(async () => {
  await new Promise((listening) => server.listen(0, "127.0.0.1", listening));
  origin = `http://127.0.0.1:${server.address().port}`;
});
afterAll(() => server.close().closeAllConnections());
afterEach(() => jest.restoreAllMocks());

test("one GET over https follows redirects, names itself a bot and sends no cookie", async () => {
  expect(await page("/moved")).toMatchObject({
    title: "Lag drill",
    thumbnailUrl: `${origin}/tips/a.jpg`,
  });
  expect(sent).toMatchObject([{ url: "https://tips.example/moved", credentials: "omit" }]);
  expect(seen.map((headers) => [headers.cookie, /Bot/.test(headers["user-agent"])])).toEqual([
    [undefined, true],
    [undefined, true],
  ]);
});

test("one 8-second deadline ends a stalled answer and a slow drip", async () => {
  const timers = jest.spyOn(globalThis, "setTimeout");
  const results = await Promise.allSettled([page("/stalled"), page("/drip")]);
  expect(results.map((result) => result.reason?.name)).toEqual(["AbortError", "AbortError"]);
  expect(timers.mock.calls.filter(([, delay]) => delay === 8_000)).toHaveLength(2);
  await Promise.all([closed.get("/stalled"), closed.get("/drip")]);
});

test("reading stops, and the connection closes, once the tags are in", async () => {
  expect((await page("/endless-tagged")).title).toBe("Lag drill");
  await closed.get("/endless-tagged");
});

test.each(["/endless", "/missing", "/file.pdf"])(
  "%s is refused before the deadline",
  async (path) => {
    await expect(page(path)).rejects.toBeInstanceOf(RefusedError);
    await closed.get(path);
  },
);

test.each(["/loop", "/busy"])("%s fails in a way that allows another try", async (path) => {
  const error = await page(path).catch((failure) => failure);
  expect(String(error)).toMatch(/fetch failed|503/);
  expect(error).not.toBeInstanceOf(RefusedError);
});

test("an image comes whole, and is refused when endless or no image", async () => {
  expect(await fetcher.fetchImage("https://i.example/a.jpg")).toEqual(aJpeg(7));
  await expect(fetcher.fetchImage("https://i.example/endless.jpg")).rejects.toBeInstanceOf(
    RefusedError,
  );
  await expect(fetcher.fetchImage("https://i.example/tips/page")).rejects.toBeInstanceOf(
    RefusedError,
  );
});
