import { describePage } from "@/core/preview/describe_page";
import { PageTagReader } from "@/core/preview/page_tags";

import pages from "../fixtures/preview_pages.json";

const og = (name, content) => `<meta property="og:${name}" content="${content}">`;

function read(
  html,
  { url = "https://example.com/tip", contentType = "text/html", chunk = 7 } = {},
) {
  const bytes = Buffer.from(html);
  const reader = new PageTagReader(contentType);
  let at = 0;
  while (at < bytes.length && !reader.push(bytes.subarray(at, (at += chunk))));
  return { page: describePage(reader.finish(), url), bytesRead: at };
}

test.each(pages)("$shape", ({ html, url, finalUrl, expected: { status, image, ...expected } }) => {
  const { page } = read(html, { url: finalUrl ?? url });
  expect(page ? "ok" : "failed").toBe(status);
  if (page) expect(page).toMatchObject({ ...expected, thumbnailUrl: image ?? null });
});

test.each([
  [
    "a title after an icon's title",
    "<body><svg><title>Menu</title></svg><title>Grip</title>",
    "Grip",
  ],
  [
    "tags in a script or a comment",
    `<script>'${og("title", "No")}'</script><!-- ${og("title", "No")} --><title>Grip</title>`,
    "Grip",
  ],
  [
    "capitals, name= and loose spacing",
    "<META NAME='OG:Title' CONTENT='\n Grip\n  check '>",
    "Grip check",
  ],
  ["an empty og:title", `${og("title", " ")}<title>Grip</title>`, "Grip"],
  ["markup as text", og("title", "&lt;b&gt;Grip&lt;/b&gt;"), "<b>Grip</b>"],
  [
    "a tip that mentions logging in",
    "<title>Log in your rounds and improve</title>",
    "Log in your rounds and improve",
  ],
  ["a robot check", "<title>Just a moment...</title>", undefined],
  ["a Japanese login page", "<title>ログイン | ゴルフ倶楽部</title>", undefined],
])("%s", (_shape, html, title) => {
  expect(read(html).page?.title).toBe(title);
});

test.each([
  ["the header", "text/html; charset=Shift_JIS", ""],
  ["a meta tag", "text/html", '<meta charset="shift_jis">'],
  ["an XML declaration", "text/html", '<?xml version="1.0" encoding="Shift_JIS"?>'],
  ["the header over the tag", 'text/html;charset="sjis"', '<meta charset="utf-8">'],
])("the charset comes from %s", (_source, contentType, meta) => {
  const putter = Buffer.from("8370835e815b", "hex");
  const html = Buffer.concat([
    Buffer.from(`${meta}<title>`),
    putter,
    Buffer.from(`</title>${" ".repeat(2000)}`),
  ]);
  expect(read(html, { contentType }).page.title).toBe("パター");
});

test("tags 700 KB in and inside the body are found, and the rest is not read", () => {
  const filler = `<script>${"if (a<b) x();".repeat(54_000)}</script>`;
  const tags = og("title", "Lag") + og("image", "//i.example/a.jpg");
  const { page, bytesRead } = read(
    `<head><title> - YouTube</title></head><body>${filler}${tags}${filler}`,
    { url: "https://m.youtube.com/watch?v=a", chunk: 16_384 },
  );
  expect(page).toEqual({
    title: "Lag",
    siteName: "m.youtube.com",
    thumbnailUrl: "https://i.example/a.jpg",
    kind: "video",
  });
  expect(bytesRead).toBeLessThan(780_000);
});
