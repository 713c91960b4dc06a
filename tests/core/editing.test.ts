import fc from "fast-check";

import { put } from "@/core/notebook/edits";
import { EditHistory } from "@/core/notes/edit_history";
import { parseBody } from "@/core/notes/line_grammar";
import { saveNote } from "@/core/notes/note_edits";
import {
  blankNoteFields,
  hasNoteChanged,
  isEmptyNote,
  noteFieldsOf,
  noteForm,
} from "@/core/notes/note_form";
import { continueList, toggleBold, toggleLines, withCaret } from "@/core/notes/text_commands";

import { noteBodies } from "../support/arbitraries";
import { SEEDED, addNoteWithPhoto, openWith } from "../support/notebooks";
import { aNote, aPreview } from "../support/records";

/** "a|b" has a caret, and "a|b|c" a selection. */
function state(drawn) {
  const [start, last] = [drawn.indexOf("|"), drawn.lastIndexOf("|")];
  return { text: drawn.replaceAll("|", ""), selection: { start, end: Math.max(start, last - 1) } };
}

test.each([
  ["check", "|", "- [ ] |"],
  ["check", "Gate| drill", "- [ ] Gate| drill"],
  ["check", "- [x] Gate|", "Gate|"],
  ["bullet", "a\n- [ ] b|\nc", "a\n- b|\nc"],
  ["bullet", "|a\n\n- b\n|c", "- |a\n\n- b\n|c"],
  ["bullet", "・|a\n- b|", "|a\nb|"],
  ["heading", "#| Focus", "|Focus"],
  ["key", "\n|", "\n> |"],
  ["key", "|\nnext", "> |\nnext"],
])("%s turns %j into %j", (command, before, after) => {
  expect(toggleLines(state(before), command)).toEqual(state(after));
});

test("a line command keeps the number of lines, and the selection inside the text", () => {
  fc.assert(
    fc.property(
      noteBodies,
      fc.nat(),
      fc.nat(),
      fc.constantFrom("check", "bullet", "heading", "key"),
      (text, a, b, command) => {
        const [start, end] = [a, b].map((at) => at % (text.length + 1)).sort((x, y) => x - y);
        const after = toggleLines({ text, selection: { start, end } }, command);
        const words = (body) =>
          parseBody(body).map((line) => (line.text.match(/7i|左肩|⛳/g) ?? []).join());
        expect(words(after.text)).toEqual(words(text));
        expect(after.selection.start).toBeLessThanOrEqual(after.selection.end);
        expect(after.selection.end).toBeLessThanOrEqual(after.text.length);
      },
    ),
    SEEDED,
  );
});

test.each([
  ["turn |left |now", "turn |**left** |now"],
  ["turn |**left**| now", "turn |left| now"],
  ["turn **|left|** now", "turn |left| now"],
  ["turn **le|ft** now", "turn le|ft now"],
  ["turn |", "turn **|**"],
  ["turn **|**", "turn |"],
  ["**left|**", "**left**|"],
  ["|- one\n- [ ] two|", "- |**one**\n- [ ] **two**|"],
  ["- |**one**\n- **two**|", "- |one\n- two|"],
])("bold turns %j into %j", (before, after) => {
  expect(toggleBold(state(before))).toEqual(state(after));
});

test.each([
  ["- a|", "- a\n- |"],
  ["- [x] a|\n\nb", "- [x] a\n- [ ] |\n\nb"],
  ["9. a|", "9. a\n10. |"],
  ["９．左肩|", "９．左肩\n１０．|"],
  ["  ・a|b", "  ・a\n  ・|b"],
  ["- a\n- [ ] |", "- a\n|"],
  ["- a\n|", null],
  ["|- a", null],
  ["# a|", null],
  ["-3 today|", null],
])("Return at %j gives %j", (before, after) => {
  expect(continueList(state(before).text, state(before.replace("|", "\n|")))).toEqual(
    after && state(after),
  );
});

test.each(["- a\nb|", "- a\n\n|", "- あ|"])(
  "a paste or a conversion to %j is left alone",
  (after) => {
    expect(continueList("- a", state(after))).toBeNull();
  },
);

test("undo takes back a burst of typing or one command, and typing clears redo", () => {
  const history = new EditHistory();
  const at = (text) => withCaret(text, text.length);
  [
    ["", 0],
    ["a", 200],
    ["ab", 2_000],
    ["abc", 2_100],
  ].forEach(([text, time]) => history.recordTyping(at(text), time));
  history.recordCommand(at("abcd"));
  expect(history.undo(at("- abcd"))).toEqual(at("abcd"));
  expect(history.undo(at("abcd"))).toEqual(at("ab"));
  expect(history.undo(at("ab"))).toEqual(at(""));
  expect(history.undo(at(""))).toBeNull();
  expect(history.redo(at(""))).toEqual(at("ab"));
  history.recordTyping(at("ab"), 2_200);
  expect(history.canRedo).toBe(false);
});

describe("the note form", () => {
  const fields = (changes) => ({ ...blankNoteFields(null), ...changes });

  test("counts code points, and says how many are over", () => {
    expect(noteForm.safeParse(fields({ title: "🏌".repeat(120) })).success).toBe(true);
    expect(noteForm.safeParse(fields({ body: "🏌".repeat(20_003) })).error.issues).toMatchObject([
      { path: ["body"], message: "tooLong:3" },
    ]);
  });

  test("takes whitespace and dictation's placeholder for nothing", () => {
    const blank = fields({ title: "　", body: " \n\ufffc", categoryId: "any" });
    expect([isEmptyNote(blank), hasNoteChanged(blankNoteFields(null), blank)]).toEqual([
      true,
      false,
    ]);
    expect(noteForm.parse(fields({ body: " a\ufffc\n" })).body).toBe(" a\n");
  });
});

describe("saving an edit", () => {
  async function saveEdit(store, note, changes, meanwhile = {}) {
    const base = noteFieldsOf(store.notebook, note);
    await store.commit([put("notes", { ...note, ...meanwhile })]);
    await store.commit(
      saveNote(store.notebook, note.id, base, noteForm.parse({ ...base, ...changes })),
    );
    return store.notebook.notes.get(note.id);
  }

  test("keeps what changed on the note meanwhile", async () => {
    const meanwhile = { preview: aPreview(), pinned: true, title: "Merged in" };
    const saved = await saveEdit(
      await openWith(),
      aNote({ url: "https://youtu.be/a" }),
      { body: "Mine" },
      meanwhile,
    );
    expect(saved).toMatchObject({
      ...meanwhile,
      body: "Mine",
      searchText: "merged in\nmine\nlag putting drill\nyoutube",
    });
  });

  test("starts a new preview for a changed link, and drops it with the link", async () => {
    const note = aNote({ body: "a", url: "https://youtu.be/a", preview: aPreview() });
    expect((await saveEdit(await openWith(), note, { url: "b.example" })).preview).toMatchObject({
      status: "pending",
      title: "b.example",
    });
    expect((await saveEdit(await openWith(), note, { url: "" })).preview).toBeNull();
  });

  test("removes a removed photo's file", async () => {
    const store = await openWith();
    const { note } = await addNoteWithPhoto(store, { body: "a" });
    await saveEdit(store, note, { photos: [] });
    expect([store.notebook.photos.list(), await store.files.list("photos")]).toEqual([[], []]);
  });

  test("is newer than the version it replaces, even on a slow clock", async () => {
    const saved = await saveEdit(
      await openWith(),
      aNote({ updatedAt: "2999-01-01T00:00:00.000Z" }),
      { body: "b" },
    );
    expect(saved.updatedAt).toBe("2999-01-01T00:00:00.001Z");
  });
});
