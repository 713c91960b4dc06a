import fc from "fast-check";

import { Collection } from "@/core/notebook/collection";
import { drop, put } from "@/core/notebook/edits";
import { tablesOf } from "@/core/notebook/notebook";
import { deleteNote } from "@/core/notes/note_edits";
import { blankNoteFields } from "@/core/notes/note_form";
import { MemoryFileStore } from "@/core/persistence/memory_file_store";
import { OpenNotebook } from "@/core/persistence/open_notebook";

import { FaultyFiles } from "../support/faulty_files";
import { fileStoreContract } from "../support/file_store_contract";
import { SEEDED, addNoteWithPhoto, openWith, restart, storePhoto } from "../support/notebooks";
import { aNote, categoryId, putNotes } from "../support/records";

const order = (a, b) => a.rank - b.rank || a.id.localeCompare(b.id);
const bodies = (store) =>
  store.notebook.notes
    .list()
    .map((note) => note.body)
    .sort();
const pathsOf = (store, kind) =>
  [...store.files.contents.keys()].filter((path) => path.endsWith(`.${kind}.json`)).sort();

async function withManyChanges(count) {
  const store = await openWith();
  for (let index = 0; index < count; index++) {
    await store.commit(putNotes({ body: `tip ${index}` }));
    await store.tidy();
  }
  return store;
}

describe("files in memory", () => fileStoreContract(() => new MemoryFileStore()));

test("a collection lists what a full sort would, whatever was written between reads", () => {
  const write = fc.record({
    id: fc.constantFrom(..."abcdefgh"),
    rank: fc.option(fc.nat(5)),
    reads: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(write, { maxLength: 40 }), (writes) => {
      const collection = new Collection([], order);
      const model = new Map();
      for (const { id, rank, reads } of writes) {
        collection.set(id, rank === null ? null : { id, rank });
        model.set(id, { id, rank });
        if (reads)
          expect(collection.list()).toEqual(
            [...model.values()].filter((item) => item.rank !== null).sort(order),
          );
      }
    }),
    SEEDED,
  );
});

test("a collection that gets its rest late ends up as if it had been whole", () => {
  const item = fc.record({ id: fc.constantFrom(..."abcdefgh"), rank: fc.nat(5) });
  const table = fc.uniqueArray(item, { selector: ({ id }) => id });
  const writes = fc.array(fc.tuple(item, fc.boolean(), fc.boolean()));
  fc.assert(
    fc.property(table, fc.nat(8), writes, (stored, split, meanwhile) => {
      stored.sort(order);
      const [whole, late] = [stored, stored.slice(0, split)].map(
        (items) => new Collection(items, order),
      );
      late.expectMore();
      for (const [written, isDrop, reads] of meanwhile) {
        [whole, late].forEach((each) => each.set(written.id, isDrop ? null : written));
        if (reads) late.listSoFar();
      }
      expect(() => late.list()).toThrow("Only part");
      late.addRest(stored.slice(split));
      expect(late.list()).toEqual(whole.list());
    }),
    SEEDED,
  );
});

test("a first launch has the built-ins under fixed ids, and nothing else", async () => {
  const tables = tablesOf((await openWith()).notebook);
  expect(tables.categories.map((label) => label.name)).toEqual([
    "Driver",
    "Irons",
    "Approach",
    "Short game",
    "Bunker",
    "Putting",
    "Course management",
    "Practice menu",
  ]);
  expect(tables.clubs.map((label) => label.name).join(" ")).toBe(
    "Driver 3W 5W Hybrid 4i 5i 6i 7i 8i 9i PW SW",
  );
  expect(tables.categories[5]).toMatchObject({
    id: "601f0000-0000-4000-8000-ca7e00000006",
    updatedAt: "1970-01-01T00:00:00.000Z",
  });
  expect([...tables.notes, ...tables.rounds, ...tables.speedEntries]).toEqual([]);
});

test("a deleted built-in stays deleted", async () => {
  const store = await restart(await openWith([drop("categories", categoryId("Irons"))]));
  expect(store.notebook.categories.list()).toHaveLength(7);
});

test("saving one note writes only that note", async () => {
  const store = await openWith(
    putNotes(...Array.from({ length: 200 }, () => ({ body: "x".repeat(500) }))),
  );
  const before = new Set(store.files.contents.keys());
  await store.commit(putNotes({ body: "one more" }));
  const written = [...store.files.contents].filter(([path]) => !before.has(path));
  expect(written).toHaveLength(1);
  expect(written[0][1].length).toBeLessThan(400);
});

test("rewriting one record over and over leaves no pile of files", async () => {
  const store = await openWith();
  for (let index = 0; index < 100; index++)
    await store.commit(putNotes({ id: "same", body: `${index}` }));
  expect(pathsOf(store, "change")).toHaveLength(2);
  expect(bodies(await restart(store))).toEqual(["99"]);
});

test("a change made during a slow write is written after it", async () => {
  const store = await openWith(putNotes({ body: "a" }));
  let resume;
  store.files.pause = new Promise((resolve) => (resume = resolve));
  const saves = [store.commit(putNotes({ body: "b" })), store.commit(putNotes({ body: "c" }))];
  expect(bodies(await restart(store))).toEqual(["a"]);
  resume();
  expect(await Promise.all(saves)).toEqual([true, true]);
  expect(bodies(await restart(store))).toEqual(["a", "b", "c"]);
});

test("a failed write keeps the state, and counts as saved only after a retry", async () => {
  const store = await openWith(putNotes({ body: "a" }));
  const onSaved = jest.fn();
  store.files.isFull = true;
  expect(await store.commit(putNotes({ body: "b" }))).toBe(false);
  const saved = store.whenSaved().then(onSaved);
  await store.flush();
  expect([store.saveFailed, bodies(store), onSaved.mock.calls]).toEqual([true, ["a", "b"], []]);

  store.files.isFull = false;
  await store.commit(putNotes({ body: "c" }));
  await saved;
  expect(store.saveFailed).toBe(false);
  expect(bodies(await restart(store))).toEqual(["a", "b", "c"]);
});

test("a notebook that was handed over writes nothing more", async () => {
  const store = await openWith(putNotes({ body: "a" }));
  store.close();
  expect(await store.commit(putNotes({ body: "late" }))).toBe(false);
  expect(bodies(await restart(store))).toEqual(["a"]);
});

test("a damaged snapshot loses nothing, is reported and is kept", async () => {
  const store = await withManyChanges(130);
  expect(pathsOf(store, "snapshot")).toHaveLength(2);
  const newest = pathsOf(store, "snapshot").pop();
  store.files.contents.set(newest, "{ torn");

  const reopened = await restart(store);
  expect(bodies(reopened)).toEqual(bodies(store));
  expect(reopened.damagedFiles).toBe(1);
  await reopened.commit(putNotes({ body: "later" }));
  expect(reopened.files.contents.get(`${newest}.damaged`)).toBe("{ torn");
  expect(bodies(await restart(reopened))).toHaveLength(131);
});

test.each(["", "null", '{"formatVersion":1,"edits":[{"table":"nope","id":"a"}]}'])(
  "a last change damaged to %j falls back to the version before",
  async (damage) => {
    const store = await openWith();
    for (const body of ["one", "two", "three"]) await store.commit(putNotes({ id: "same", body }));
    store.files.contents.set(pathsOf(store, "change").pop(), damage);
    const reopened = await restart(store);
    expect([bodies(reopened), reopened.damagedFiles]).toEqual([["two"], 1]);
  },
);

test.each([
  ["unreadable", () => "\0\0\0"],
  ["newer", (text) => text.replace('"formatVersion":1', '"formatVersion":2')],
])("a store that is %s is refused and left alone", async (reason, damage) => {
  const { files } = await openWith(putNotes({ body: "a" }));
  files.contents.forEach((text, path) => files.contents.set(path, damage(text)));
  const before = new Map(files.contents);
  await expect(OpenNotebook.open(files)).rejects.toMatchObject({ reason });
  expect(files.contents).toEqual(before);
});

test("files of a kind that this version does not know are not seeded over", async () => {
  const files = new FaultyFiles(new Map([["notebook/future.db", "?"]]));
  await expect(OpenNotebook.open(files)).rejects.toMatchObject({ reason: "unreadable" });
});

describe("picture files", () => {
  test("go only after the change that removes them is on disk", async () => {
    const store = await openWith();
    const { note, photo } = await addNoteWithPhoto(store);
    store.files.isFull = true;
    await store.commit(deleteNote(note));
    expect(store.files.contents.has(photo.path)).toBe(true);
    store.files.isFull = false;
    await store.flush();
    expect(store.files.contents.has(photo.path)).toBe(false);
  });

  test("are swept when left over, sparing notes, drafts and photos being prepared", async () => {
    const first = await openWith();
    const { photo } = await addNoteWithPhoto(first);
    const drafted = await storePhoto(first.files, "draft");
    await storePhoto(first.files, "nobody");
    const base = blankNoteFields(null);
    await first.commit([
      put("noteDrafts", {
        id: "draft",
        base,
        fields: { ...base, photos: [drafted] },
        createdAt: "",
      }),
    ]);

    const store = await restart(first);
    const preparing = await storePhoto(store.files, "editor");
    await store.tidy();
    expect(await store.files.list("photos")).toEqual(
      [photo, drafted, preparing].map(({ id }) => `${id}.jpg`),
    );
  });

  test("are never swept once the store has fallen back, at later launches either", async () => {
    const first = await openWith([put("notes", aNote())]);
    const { photo } = await addNoteWithPhoto(first);
    first.files.contents.set(pathsOf(first, "change").pop(), "");
    const later = await restart(await restart(first));
    await later.tidy();
    expect(later.files.contents.has(photo.path)).toBe(true);
  });
});
