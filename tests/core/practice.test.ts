import fc from "fast-check";

import { newNotebook } from "@/core/notebook/notebook";
import { parseBody } from "@/core/notes/line_grammar";
import { blankNoteFields, isEmptyNote } from "@/core/notes/note_form";
import { addLine, nextPracticeBody, progressOf, toggleTick } from "@/core/notes/practice";
import { applyTemplate } from "@/core/notes/templates";

import { noteBodies } from "../support/arbitraries";
import { SEEDED } from "../support/notebooks";
import { categoryId } from "../support/records";

const template = (id, language, fields = {}) =>
  applyTemplate(
    id,
    { ...blankNoteFields(null), ...fields },
    { notebook: newNotebook(), language, today: "6/1" },
  );
const headings = (body) =>
  parseBody(body)
    .filter((line) => line.kind === "heading")
    .map((line) => line.text)
    .join(", ");

test.each([
  ["lesson", "en", "Lesson 6/1", "Focus, Fault, Fix, Feel, Drills", null],
  ["lesson", "ja", "レッスン 6/1", "今日のテーマ, 課題, 直し方, 感覚, ドリル", null],
  ["practice", "en", "Practice 6/1", "Menu, What worked, Next time", categoryId("Practice menu")],
  ["practice", "ja", "練習 6/1", "メニュー, うまくいったこと, 次回", categoryId("Practice menu")],
])(
  "the %s template in %s is an empty note until it is written in",
  (id, language, title, expected, category) => {
    const fields = template(id, language);
    expect([fields.title, headings(fields.body), fields.categoryId]).toEqual([
      title,
      expected,
      category,
    ]);
    expect(isEmptyNote(fields)).toBe(true);
    expect(isEmptyNote({ ...fields, body: `${fields.body}a` })).toBe(false);
    expect(isEmptyNote({ ...fields, title: "Mine" })).toBe(false);
  },
);

test("a template keeps the user's own title, but replaces another template's", () => {
  expect(template("lesson", "en", { title: "Mine" }).title).toBe("Mine");
  expect(template("practice", "en", template("lesson", "en")).title).toBe("Practice 6/1");
});

test("progress leaves out empty items", () => {
  expect(progressOf(parseBody("- [x] a\n- [ ] b\n- [ ] \n- c"))).toEqual({ done: 1, total: 2 });
});

test("a tick changes exactly one character of a drill, and nothing of any other line", () => {
  fc.assert(
    fc.property(noteBodies, fc.constantFrom("\n", "\r\n"), (text, ending) => {
      const body = text.replaceAll("\n", ending);
      parseBody(body).forEach((line, index) => {
        const ticked = toggleTick(body, index);
        expect(body.split("").filter((unit, at) => unit !== ticked[at])).toHaveLength(
          Number(line.kind === "check"),
        );
        expect(toggleTick(ticked, index)).toBe(body);
      });
    }),
    SEEDED,
  );
});

test.each([
  ["", null, "New"],
  ["A video\n", null, "A video\nNew\n"],
  ["# What worked\n\n\n# Next time\n", 0, "# What worked\nNew\n\n# Next time\n"],
  ["# What worked\n# Next time", 0, "# What worked\nNew\n# Next time"],
  ["# 次回\r\n1. Old\r\n\r\n# Other", 0, "# 次回\r\n1. Old\r\n2. New\r\n\r\n# Other"],
  ["# Drills\n- [ ] ", 0, "# Drills\n- [ ] New"],
  ["# Menu\n- [x] Old\n\n# Next time", 0, "# Menu\n- [x] Old\n- [ ] New\n\n# Next time"],
  ["# Drills\n- [x] Old\n- [ ] ", null, "# Drills\n- [x] Old\nNew"],
])("a line added to %j under %j", (body, heading, expected) => {
  expect(addLine(body, heading, " New\n")).toBe(expected);
});

describe("practising again", () => {
  const source =
    "> Stay low\n# メニュー\n- [x] 30y\n- [ ] 50y\n# What worked:\n- Chest turns\n# 次回\nAdd 70y";

  test("carries the results on top and the drills unticked, from headings in either language", () => {
    expect(nextPracticeBody(source, "en")).toBe(
      "# Last time\n## What worked\n- Chest turns\n## Next time\nAdd 70y\n\n# Menu\n- [ ] 30y\n- [ ] 50y\n\n# What worked\n\n\n# Next time\n",
    );
  });

  test("keeps only the latest results", () => {
    const second = nextPracticeBody(source, "en");
    const worked = parseBody(second).findLastIndex((line) => line.text === "What worked");
    const third = nextPracticeBody(addLine(second, worked, "Soft hands"), "ja");
    expect(third).toBe(
      "# 前回\n## うまくいったこと\nSoft hands\n\n# メニュー\n- [ ] 30y\n- [ ] 50y\n\n# うまくいったこと\n\n\n# 次回\n",
    );
  });

  test("settles, whatever the source", () => {
    fc.assert(
      fc.property(noteBodies, (body) => {
        const second = nextPracticeBody(nextPracticeBody(body, "en"), "en");
        expect(headings(second)).toBe("Menu, What worked, Next time");
        expect(nextPracticeBody(second, "en")).toBe(second);
      }),
      SEEDED,
    );
  });
});
