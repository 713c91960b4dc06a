import fc from "fast-check";

import { BackupError } from "@/core/backup/backup_format";
import { splitShare } from "@/core/capture/split_share";
import { sameLinkAs } from "@/core/links/same_link";
import { parseWebUrl } from "@/core/links/web_url";
import { describePage } from "@/core/preview/describe_page";
import { PageTagReader } from "@/core/preview/page_tags";

import specBackup from "../fixtures/spec_backup.json";
import { SEEDED, contentsOf, exported, importInto, openWith } from "../support/notebooks";

const madeOf = (...pieces) =>
  fc
    .array(
      fc.oneof(
        { arbitrary: fc.constantFrom(...pieces), weight: 5 },
        fc.string({ unit: "binary", maxLength: 3 }),
      ),
      { maxLength: 40, size: "max" },
    )
    .map((parts) => parts.join(""));

test("any share splits into a web link and the rest of its words", () => {
  const texts = madeOf(
    "https://",
    "http://a.example",
    "/",
    "?a=",
    "%",
    "#",
    "(",
    ")",
    "[",
    "「",
    "」",
    "。",
    ".",
    " ",
    "\n",
    "を",
    "パター",
    "⛳",
    "_",
    "@",
    ":",
  );
  const words = (text) => [...text.replace(/[^\p{L}\p{N}]/gu, "")].sort();
  fc.assert(
    fc.property(texts, (shared) => {
      const { url, text } = splitShare({ title: "", text: shared, url: "" });
      if (url !== null)
        expect([parseWebUrl(url) !== null, shared.includes(url), sameLinkAs(url)(url)]).toEqual([
          true,
          true,
          true,
        ]);
      // The link is taken out twice when it was sent twice.
      expect([1, 2].map((times) => words((url ?? "").repeat(times) + text))).toContainEqual(
        words(shared),
      );
    }),
    { ...SEEDED, numRuns: 2_000 },
  );
});

test("any page reads the same in any chunks, and names only web images", () => {
  const pages = madeOf(
    "<title>",
    "</title>",
    '<meta property="og:title" content="',
    '<meta name=og:image content="',
    '">',
    "<meta charset=sjis>",
    "<meta charset=utf-16>",
    "<meta charset=x-none>",
    '<meta http-equiv=content-type content="text/html; charset=">',
    "<svg>",
    "</svg>",
    "<script>",
    "</script>",
    "<!--",
    "&amp;",
    "&#",
    "//[",
    "javascript:",
    "砂",
  );
  const read = (bytes, contentType, size) => {
    const reader = new PageTagReader(contentType);
    for (let at = 0; at < bytes.length; at += size) reader.push(bytes.subarray(at, at + size));
    return describePage(reader.finish(), "https://a.example/");
  };
  fc.assert(
    fc.property(
      pages,
      fc.constantFrom("", "utf-8", "euc-jp", "x-user-defined", "nonsense"),
      fc.integer({ min: 1, max: 50 }),
      (html, charset, size) => {
        const [bytes, contentType] = [
          Buffer.from(`${" ".repeat(900)}${html}`),
          `text/html; charset=${charset}`,
        ];
        const page = read(bytes, contentType, size);
        expect(page).toEqual(read(bytes, contentType, bytes.length));
        expect(page?.thumbnailUrl ?? "https:").toMatch(/^https?:/);
      },
    ),
    { ...SEEDED, numRuns: 1_000 },
  );
});

test("a damaged backup is refused with a cause, or imports into a notebook that exports again", async () => {
  const clean = JSON.stringify(specBackup);
  const values = [...clean.matchAll(/(?<=:)("[^"]*"|[\w.]+|\[\])/g)];
  const wrongValue = fc
    .tuple(fc.constantFrom(...values), fc.json({ maxDepth: 2 }))
    .map(
      ([{ index, 0: old }, json]) => clean.slice(0, index) + json + clean.slice(index + old.length),
    );
  const wrongBytes = fc
    .tuple(fc.nat(clean.length), fc.nat(200), madeOf("{", "}", "[", "]", '"', ",", "\\u", "null"))
    .map(([at, cut, text]) => clean.slice(0, at) + text + clean.slice(at + cut));
  await fc.assert(
    fc.asyncProperty(fc.oneof(wrongValue, wrongBytes), async (text) => {
      const [first, second] = [await openWith(), await openWith()];
      const error = await importInto(first, Buffer.from(text), "replace").then(
        () => null,
        (failure) => failure,
      );
      if (error)
        return void expect([error instanceof BackupError, first.files.contents.size]).toEqual([
          true,
          0,
        ]);
      await importInto(second, await exported(first), "replace");
      expect(contentsOf(second).notes).toEqual(contentsOf(first).notes);
    }),
    { ...SEEDED, numRuns: 600 },
  );
});
