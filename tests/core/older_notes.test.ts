import { put } from "@/core/notebook/edits";
import { tablesOf } from "@/core/notebook/notebook";
import { deleteNote, togglePin } from "@/core/notes/note_edits";
import { JsonRepository } from "@/core/persistence/json_repository";
import { OpenNotebook } from "@/core/persistence/open_notebook";

import { FaultyFiles } from "../support/faulty_files";
import { addNoteWithPhoto, exported, importInto, openWith, restart } from "../support/notebooks";
import { aNote, aPreview, putNotes } from "../support/records";

const SIZES = { compactAtChanges: 1, notesPerFile: 2 };
const THUMBNAIL = "thumbs/oldest.jpg";

const open = (files, extent) => OpenNotebook.open(files, extent, new JsonRepository(files, SIZES));
const bodies = (notes) => notes.map((note) => note.body).join("");
const parts = (files) => [...files.contents.keys()].filter((path) => path.includes(".part-"));

/** Notes "a" (the oldest) to "g", in two snapshots of four files each. */
async function storedInParts() {
  const store = await open(new FaultyFiles(), "whole");
  await store.files.write(THUMBNAIL, "picture");
  await store.commit([
    put("notes", aNote({ body: "a", preview: aPreview({ thumbnailPath: THUMBNAIL }) })),
  ]);
  for (const some of ["bcdef", "g"]) {
    await store.commit(putNotes(...[...some].map((body) => ({ body }))));
    await store.tidy();
  }
  return store.files.afterRestart();
}

test("a launch reads only the newest notes, and the rest follow in order", async () => {
  const files = await storedInParts();
  const readText = jest.spyOn(files, "readText");
  const store = await open(files, "newest");
  expect([bodies(store.notebook.notes.listSoFar()), readText.mock.calls.length]).toEqual(["gf", 1]);
  await expect(exported(store)).rejects.toThrow("Only part");
  await store.readRest();
  expect(bodies(store.notebook.notes.list())).toBe("gfedcba");
});

test("changes to older notes hold, both stored ones and ones made before the rest is read", async () => {
  const first = await open(await storedInParts(), "whole");
  const [, , , d, c] = first.notebook.notes.list();
  await first.commit([...deleteNote(d), ...togglePin(c)]);

  const store = await open(first.files.afterRestart(), "newest");
  const { notes } = store.notebook;
  expect(
    await store.commit([...deleteNote(notes.listSoFar()[1]), ...putNotes({ body: "h" })]),
  ).toBe(true);
  await store.readRest();
  expect(bodies(notes.list())).toBe("chfeba");
  expect(tablesOf((await restart(store)).notebook)).toEqual(tablesOf(store.notebook));
});

test("tidying and importing wait for the rest, and hold up no save", async () => {
  const backup = await exported(await openWith(putNotes({ body: "x" })));
  const store = await open(await storedInParts(), "newest");
  const waiting = [store.tidy(), importInto(store, backup, "merge")];
  const { note, photo } = await addNoteWithPhoto(store);
  expect(await store.commit(deleteNote(note))).toBe(true);
  await store.readRest();
  await Promise.all(waiting);
  expect([THUMBNAIL, photo.path].map((path) => store.files.contents.has(path))).toEqual([
    true,
    false,
  ]);
  expect(bodies((await restart(store)).notebook.notes.list())).toBe("gfedcbax");
});

test.each([
  ["torn", (files, path) => files.contents.set(path, "{")],
  ["missing", (files, path) => files.contents.delete(path)],
])("a part that turns out %s loses nothing, and is reported", async (_name, damage) => {
  const files = await storedInParts();
  damage(files, parts(files).pop());
  const kept = parts(files);
  const store = await open(files, "newest");
  await store.commit(putNotes({ body: "h" }));
  await store.readRest();
  await store.tidy();
  for (const { notebook, damagedFiles } of [store, await restart(store)]) {
    expect([bodies(notebook.notes.list()), damagedFiles]).toEqual(["hgfedcba", 1]);
  }
  expect(parts(files)).toEqual(expect.arrayContaining(kept));
});

test("a change that the fallback cannot read again is stored from memory", async () => {
  const first = await open(await storedInParts(), "whole");
  await first.commit(putNotes({ body: "h" }));
  const files = first.files.afterRestart();
  const store = await OpenNotebook.open(files, "newest");
  const change = [...files.contents.keys()].pop();
  files.contents.set(change, "");
  jest.spyOn(files, "readText").mockRejectedValueOnce(new Error("Busy"));
  await store.readRest();
  await store.tidy();
  expect(bodies((await restart(store)).notebook.notes.list())).toBe("hgfedcba");
});

test("kills in the middle of a snapshot leave no growing pile of parts", async () => {
  let files = await storedInParts();
  const counts = [];
  for (let launch = 0; launch < 3; launch++) {
    const store = await open(files, "whole");
    await store.commit(putNotes({ id: "same" }));
    const { rename } = files;
    files.rename = async (from, to) => {
      files.isDead = to.includes("snapshot");
      await rename.call(files, from, to);
    };
    await store.tidy();
    counts.push(parts(files).length);
    files = files.afterRestart();
  }
  expect(counts).toEqual([8, 8, 8]);
});

test("when no copy of the older notes can be read, no file changes", async () => {
  const files = await storedInParts();
  parts(files).forEach((path) => files.contents.set(path, ""));
  const before = new Map(files.contents);
  const store = await open(files, "newest");
  void store.tidy();
  await expect(store.readRest()).rejects.toMatchObject({ reason: "unreadable" });
  await store.flush();
  expect(files.contents).toEqual(before);
});

test("a snapshot that fills the disk halfway gives the room back", async () => {
  const store = await open(await storedInParts(), "whole");
  await store.commit(putNotes({ body: "h" }));
  const before = parts(store.files);
  store.files.failAt(4, "fullDisk");
  await store.tidy();
  expect([store.files.isFull, parts(store.files)]).toEqual([true, before]);
});
