import fc from "fast-check";

import { parseInline, plainText } from "@/core/notes/inline_grammar";
import { formatLine, isTicked, parseBody, parseLine } from "@/core/notes/line_grammar";
import { readingView } from "@/core/notes/reading_view";

import { noteBodies } from "../support/arbitraries";
import { SEEDED } from "../support/notebooks";

test.each([
  "7i*3 sets*10 balls",
  "80~90y と 100~110y",
  ">100mph",
  "#golf",
  "-3 today",
  "1.5 clubs more",
  "１．５番手上げる",
  "・・・うーん",
  "* not a bullet",
  "_a_ `b` <i>c</i> [d](e)",
  "2 ** 3 ** 4",
  "**unclosed",
  "****",
  "---",
  "2027. A good year",
])("%s shows exactly as typed", (source) => {
  expect(parseLine(source)).toMatchObject({ kind: "text", text: source });
  expect(parseInline(source)).toEqual([{ text: source, bold: false, link: false }]);
});

test.each([
  ["# Focus", "heading"],
  ["＃　Focus", "heading"],
  ["### Focus", "heading"],
  ["- Focus", "bullet"],
  ["・Focus", "bullet"],
  ["－　Focus", "bullet"],
  ["  - Focus", "bullet"],
  ["1. Focus", "number"],
  ["１２．Focus", "number"],
  ["> Focus", "key"],
  ["＞　Focus", "key"],
  ["- [ ] Focus", "check"],
  ["- [X] Focus", "check"],
  ["－　［ｘ］　Focus", "check"],
])("%s is a %s", (source, kind) => {
  expect(parseLine(source)).toMatchObject({ kind, text: "Focus" });
  expect(isTicked(parseLine(source))).toBe(/[Xｘ]/.test(source));
});

test("bold needs no word boundary, and links are found inside and outside it", () => {
  expect(parseInline("**「左肩」**を回す https://a.example/x。＊＊https://b.example＊＊")).toEqual([
    { text: "「左肩」", bold: true, link: false },
    { text: "を回す ", bold: false, link: false },
    { text: "https://a.example/x", bold: false, link: true },
    { text: "。", bold: false, link: false },
    { text: "https://b.example", bold: true, link: true },
  ]);
  expect(plainText("**7i*3** sets")).toBe("7i*3 sets");
});

test("parsing loses no character, and either line ending reads the same", () => {
  fc.assert(
    fc.property(noteBodies, (body) => {
      const lines = parseBody(body);
      expect(lines.map(formatLine).join("\n")).toBe(body);
      expect(parseBody(body.replaceAll("\n", "\r\n"))).toEqual(lines);
      for (const { text } of lines) {
        expect(
          parseInline(text)
            .map((span) => span.text)
            .join(""),
        ).toBe(plainText(text));
        expect(plainText(text).replace(/[*＊]/g, "")).toBe(text.replace(/[*＊]/g, ""));
      }
    }),
    SEEDED,
  );
});

test("the reading view shows every line that has words", () => {
  fc.assert(
    fc.property(noteBodies, (body) => {
      const { keyPoints, sections } = readingView(body);
      const shown = new Set(sections.flatMap((section) => section.lines.map((line) => line.index)));
      const hidden = parseBody(body).filter(
        (line, index) => line.text.trim() !== "" && !shown.has(index),
      );
      expect(hidden.filter((line) => !keyPoints.includes(line.text))).toEqual([]);
    }),
    SEEDED,
  );
});

test.each([
  ["Words", null],
  ["# Menu\n# What worked\n# Next time", 1],
  ["# Focus\n# Drills", 1],
  ["# What worked\n# My own heading", null],
])("a line added to %j usually goes under line %j", (body, heading) => {
  expect(readingView(body).usualHeading).toBe(heading);
});
