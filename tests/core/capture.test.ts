import { findSavedCopy, receiveShare, saveShare, shareBody } from "@/core/capture/share_edits";
import { splitShare } from "@/core/capture/split_share";
import { sameLinkAs } from "@/core/links/same_link";
import { typedUrl } from "@/core/links/web_url";
import { settingsOf } from "@/core/notebook/notebook";
import { countCodePoints } from "@/core/text/length";

import sameLinks from "../fixtures/same_link.json";
import shareTexts from "../fixtures/share_texts.json";
import { openWith, restart } from "../support/notebooks";
import { aNote, aPreview, categoryId } from "../support/records";

const sent = (parts) => ({ title: "", text: "", url: "", ...parts });
const waiting = (fields) => ({
  id: "s",
  url: null,
  text: "",
  pageTitle: "",
  preview: null,
  ownWords: "",
  ...fields,
});

describe("splitting a share", () => {
  test.each(shareTexts)("$shape", ({ text, url, body }) => {
    expect(splitShare(sent({ text }))).toMatchObject(
      body === undefined ? { url } : { url, text: body },
    );
  });

  test.each([
    ["https://example.jp/wiki/7番アイアン", "https://example.jp/wiki/7番アイアン", ""],
    ["https://example.jp/golf-スイング", "https://example.jp/golf-スイング", ""],
    ["https://example.jp/tips/12が良い", "https://example.jp/tips/12", "が良い"],
    ["https://example.jp/tips/を見て", "https://example.jp/tips/", "を見て"],
    ["https://example.jpで検索", "https://example.jp", "で検索"],
    ["https://youtu.be/Lag0Putt1Ab参考動画", "https://youtu.be/Lag0Putt1Ab", "参考動画"],
    ["https://example.de/übung?x=1&y[]=2", "https://example.de/übung?x=1&y[]=2", ""],
    ["https://example.com/a?b=", "https://example.com/a?b=", ""],
    ["[Grip](https://example.com/grip) is good", "https://example.com/grip", "[Grip] is good"],
    [
      "Watch https://example.com/a, then practise",
      "https://example.com/a",
      "Watch , then practise",
    ],
    ["One\r\nhttps://example.com/a\r\nTwo", "https://example.com/a", "One\r\nTwo"],
    ["http:// is how https://example.com starts", "https://example.com", "http:// is how starts"],
    ["Look https://example.com/a\nhttps://example.com/a", "https://example.com/a", "Look"],
    [
      "https://www.instagram.com/reel/Cabc/これ良かった",
      "https://www.instagram.com/reel/Cabc/",
      "これ良かった",
    ],
    ["https://vt.tiktok.com/ZSabc/見て", "https://vt.tiktok.com/ZSabc/", "見て"],
    ["https://www.youtube.com/hashtag/ゴルフ", "https://www.youtube.com/hashtag/ゴルフ", ""],
    ["javascript:alert(1)", null, "javascript:alert(1)"],
  ])("%s", (text, url, rest) => {
    expect(splitShare(sent({ text }))).toMatchObject({ url, text: rest });
  });

  test("a link sent twice is not repeated in the text", () => {
    const url = "https://example.com/a";
    expect(splitShare({ title: url, text: `Look ${url}`, url })).toEqual({
      url,
      text: "Look",
      pageTitle: "",
    });
  });

  test("a url part that is no web link stays as text", () => {
    expect(splitShare(sent({ text: "Look", url: "intent://x" }))).toMatchObject({
      url: null,
      text: "Look\nintent://x",
    });
  });
});

test.each([
  ...sameLinks,
  { a: "https://example.com/?a=1&b=2", b: "https://EXAMPLE.com/?b=2&a=1", same: true },
  { a: "https://example.com/#/tip/1", b: "https://example.com/#/tip/2", same: false },
  { a: "https://example.jp/%83%70", b: "https://example.jp/%83%70?utm_medium=x", same: true },
  {
    a: "https://youtube.com/playlist?list=A&si=1",
    b: "https://youtube.com/playlist?list=B&si=1",
    same: false,
  },
  {
    a: "https://instagram.com/share/reel/AAA",
    b: "https://instagram.com/share/reel/BBB",
    same: false,
  },
])("$a and $b: same is $same", ({ a, b, same }) => {
  expect([sameLinkAs(a)(b), sameLinkAs(b)(a)]).toEqual([same, same]);
});

describe("the note's body", () => {
  test("is the user's own words, then the page title, then the shared text", () => {
    expect(shareBody(waiting({ ownWords: "Mine ", pageTitle: "Title", text: "Theirs" })).body).toBe(
      "Mine\n\nTitle\nTheirs",
    );
  });

  test.each([
    [{ text: "See LAG DRILL here" }, "See LAG DRILL here"],
    [{ preview: aPreview({ title: "Lag drill" }) }, ""],
    [
      { pageTitle: "グリーンの読み方｜ゴルフ", preview: aPreview({ title: "グリーンの読み方" }) },
      "",
    ],
    [{ pageTitle: "Lag drill - YouTube", preview: aPreview({ title: "Lag drill" }) }, ""],
    [{ preview: aPreview({ title: "youtu.be", status: "failed" }) }, "Lag drill"],
  ])("takes the page title only when nothing else has it", (fields, body) => {
    expect(shareBody(waiting({ pageTitle: "Lag drill", ...fields })).body).toBe(body);
  });

  test("is cut between code points, and says so", async () => {
    const { notebook } = await openWith();
    const [{ record }] = receiveShare(
      notebook,
      "s",
      sent({ text: `${"🏌".repeat(30_000)} https://example.com/end` }),
    );
    const { body, isCut } = shareBody(record);
    expect([record.url, countCodePoints(body), body.length, isCut]).toEqual([
      "https://example.com/end",
      20_000,
      40_000,
      true,
    ]);
    expect(shareBody(waiting({ text: "🏌".repeat(20_000) })).isCut).toBe(false);
  });
});

test("shares queue in order across a restart, and one delivered again is not queued twice", async () => {
  const store = await openWith();
  for (const [id, text] of [
    ["z", "first"],
    ["a", "second"],
    ["m", "first"],
    ["n", "  "],
  ]) {
    await store.commit(receiveShare(store.notebook, id, sent({ text })));
  }
  expect((await restart(store)).notebook.shares.list().map((share) => share.text)).toEqual([
    "first",
    "second",
  ]);
});

test("saving makes the note, empties the queue and remembers the category, in one change", async () => {
  const store = await openWith();
  const { notebook } = store;
  await store.commit(
    receiveShare(notebook, "s", sent({ text: "https://youtu.be/Lag0Putt1Ab?t=95" })),
  );
  await store.commit(saveShare(notebook, "s", categoryId("Putting")));
  expect(notebook.notes.list()).toMatchObject([
    {
      url: "https://youtu.be/Lag0Putt1Ab?t=95",
      source: "share",
      preview: { title: "youtu.be", kind: "video" },
    },
  ]);
  expect(settingsOf(notebook).lastCategoryId).toBe(categoryId("Putting"));
  expect(saveShare(notebook, "s", null)).toEqual([]);
});

test("plain text counts as saved only when a shared note holds all of it", () => {
  const notes = [aNote({ body: "Mine\n\nStay low", source: "share" })];
  expect(findSavedCopy(notes, waiting({ text: "Stay low" }))).toBe(notes[0]);
  expect(findSavedCopy(notes, waiting({ text: "Stay" }))).toBeUndefined();
});

test.each([
  ["youtu.be/x", "https://youtu.be/x"],
  [" http://example.com/a ", "http://example.com/a"],
  ["example.com:8080/a", "https://example.com:8080/a"],
  ["ｙｏｕｔｕ．ｂｅ／ｘ", "https://youtu.be/x"],
  ["　", null],
  ...[
    "javascript:alert(1)",
    "ftp://example.com",
    "mailto:a@example.com",
    "a@example.com",
    "putting",
    "two words.com",
    "https://",
    "98.5",
  ].map((typed) => [typed, undefined]),
])("the URL field reads %j as %j", (typed, url) => {
  expect(typedUrl.safeParse(typed).data).toBe(url);
});
