import fc from "fast-check";

import { withPeriods } from "@/core/notes/note_periods";
import { ALL_CATEGORIES, NoteFinder } from "@/core/search/note_finder";
import { highlighted, rowText } from "@/core/search/row_text";
import { queryWords } from "@/core/search/search_text";
import { fold } from "@/core/text/fold";

import cases from "../fixtures/search.json";
import { SEEDED, openWith } from "../support/notebooks";
import { aNote, aPreview, putNotes } from "../support/records";

const find = (notes, query, category = ALL_CATEGORIES) =>
  new NoteFinder().find(notes, queryWords(query), category, Infinity);
const marked = (stretches) =>
  stretches.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join("");
function row(fields, query = "") {
  const { title, snippet } = rowText(aNote(fields), queryWords(query));
  return [marked(title), marked(snippet)];
}

test.each([
  ...cases,
  { note: "**左肩**を回す", query: "左肩を", found: true },
  { note: "- [x] Gate drill", query: "x", found: false },
  { note: "Cafe\u0301", query: "café", found: true },
])("$query in $note: $found", ({ note, query, found }) => {
  expect(find([aNote({ body: note })], query).notes).toHaveLength(Number(found));
});

test("the preview's title and site are searched, and the chip's hidden matches are counted", () => {
  const notes = [
    aNote({ preview: aPreview(), categoryId: "putting" }),
    aNote({ title: "Lag on YouTube" }),
  ];
  expect(find(notes, "youtube lag", "putting")).toEqual({ notes: [notes[0]], elsewhere: 1 });
  expect(find(notes, "lag", null)).toEqual({ notes: [notes[1]], elsewhere: 1 });
});

test("a finder that remembers its last query answers as a plain scan does", () => {
  const text = fc.string({ unit: fc.constantFrom(..."ab ﾊﾞは"), maxLength: 6 });
  fc.assert(
    fc.property(
      fc.array(text, { minLength: 20, maxLength: 40 }),
      fc.array(text),
      fc.integer({ min: 1, max: 8 }),
      (bodies, queries, limit) => {
        const notes = bodies.map((body) => aNote({ body }));
        const finder = new NoteFinder();
        for (const query of queries.flatMap((whole) =>
          [...whole].map((_, end) => whole.slice(0, end + 1)),
        )) {
          const words = queryWords(query);
          const scanned = notes.filter((note) =>
            words.every((word) => note.searchText.includes(word)),
          );
          expect(finder.find(notes, words, ALL_CATEGORIES, limit).notes).toEqual(
            scanned.slice(0, limit),
          );
          expect(finder.find(notes, words, ALL_CATEGORIES, limit + 2).notes).toEqual(
            scanned.slice(0, limit + 2),
          );
        }
      },
    ),
    SEEDED,
  );
});

test("highlights keep the text whole and cover the word, however folding shifts it", () => {
  const text = fc.string({
    unit: fc.constantFrom("a", "İ", "ﾊ", "ﾞ", "…", "㍍", "⛳", "🏌", "ガ", "e\u0301", "Σ"),
  });
  fc.assert(
    fc.property(text, text, (before, after) => {
      const stretches = highlighted(`${before}ＳＡＮＤ ${after}`, ["sand"]);
      expect(stretches.map((stretch) => stretch.text).join("")).toBe(`${before}ＳＡＮＤ ${after}`);
      expect(
        stretches.filter((stretch) => stretch.isMatch).map((stretch) => fold(stretch.text)),
      ).toEqual(["sand"]);
    }),
    SEEDED,
  );
});

test.each([
  [{ title: "Mine", preview: aPreview(), body: "Words" }, "", ["Mine", "Words"]],
  [{ preview: aPreview() }, "lag", ["[Lag] putting drill", ""]],
  [{ title: "Mine", preview: aPreview() }, "lag", ["Mine", "[Lag] putting drill"]],
  [{ preview: aPreview(), body: "Lag putting drill\nPace" }, "", ["Lag putting drill", "Pace"]],
  [{ title: "T", body: "# Last time\n## What worked\nOld\n# Menu\n- [ ] 30y" }, "", ["T", "30y"]],
  [{ body: "First line\nSecond line" }, "", ["First line", "Second line"]],
  [{ body: "# Focus\n\n- **Tempo**\n# Fix\nOne\n> Stay low" }, "", ["Tempo", "Stay low"]],
  [{ title: "T", body: "a\r\n- [ ] ﾊﾞﾝｶｰ 10球" }, "ばんかー", ["T", "[ﾊﾞﾝｶｰ] 10球"]],
  [
    { title: "T", body: `${"far ".repeat(50)}out of the wet sand` },
    "SAND wet",
    ["T", "…far far far out of the [wet] [sand]"],
  ],
  [{ body: "Sand shots\nOpen the face" }, "sand", ["[Sand] shots", "Open the face"]],
])("a row for %j searched for %j", (fields, query, expected) => {
  expect(row(fields, query)).toEqual(expected);
});

test("the list has pinned notes first, then the latest, under their periods", async () => {
  const at = (day) => new Date(`${day}T12:00`).toISOString();
  const days = ["2026-12-29", "2027-01-06", "2026-11-01", "2026-12-30", "2027-01-05"];
  const { notebook } = await openWith(
    putNotes(...days.map((day) => ({ title: day, updatedAt: at(day) })), {
      title: "old",
      pinned: true,
      updatedAt: at("2020-01-01"),
    }),
  );
  expect(
    withPeriods(notebook.notes.list(), "2027-01-06")
      .map((entry) => entry.period ?? entry.title)
      .join(" "),
  ).toBe(
    "pinned old today 2027-01-06 week 2027-01-05 2026-12-30 2026-12 2026-12-29 2026-11 2026-11-01",
  );
});
