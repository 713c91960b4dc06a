import fc from "fast-check";

import { nameKeysOf, seedLabels } from "@/core/labels/built_ins";
import { addLabel, labelForm, moveLabel, renameLabel } from "@/core/labels/label_edits";
import { drop, put } from "@/core/notebook/edits";
import { changeSettings, settingsOf } from "@/core/notebook/notebook";
import { picturesInUse } from "@/core/notebook/picture_files";
import { listPictures } from "@/core/persistence/open_notebook";

import specBackup from "../fixtures/spec_backup.json";
import { anyText } from "../support/arbitraries";
import {
  SEEDED,
  aJpeg,
  addNoteWithPhoto,
  contentsOf,
  exported,
  importInto,
  openWith,
  restart,
  storePhoto,
} from "../support/notebooks";
import {
  aLabel,
  aNote,
  aPreview,
  aRound,
  aSpeed,
  categoryId,
  clubId,
  newId,
  putNotes,
} from "../support/records";

const LATER = "2026-12-01T00:00:00.000Z";

// Few ids and names, so that two notebooks often share and contest them.
const id = fc.constantFrom("a", "b", "c", "d");
const updatedAt = fc.constantFrom("2026-11-03T09:00:00.000Z", LATER);
const byId = (record) => fc.uniqueArray(fc.record(record), { selector: (item) => item.id });
const recipes = fc.record({
  labels: fc.array(
    fc.tuple(
      fc.constantFrom("categories", "clubs"),
      fc.oneof(id, fc.nat(2)),
      fc.constantFrom("Wedges", "ＷＥＤＧＥＳ", "Driver", "ドライバー", "Irons", "Greens", null),
    ),
  ),
  notes: byId({
    id,
    title: anyText(20),
    body: anyText(200),
    pinned: fc.boolean(),
    updatedAt,
    category: fc.nat(12),
    photos: fc.nat(2),
    link: fc.nat(2),
  }),
  rounds: byId({
    id,
    course: anyText(20),
    outManual: fc.option(fc.integer({ min: 9, max: 135 })),
    inManual: fc.constant(40),
    updatedAt,
  }),
  speeds: byId({
    id,
    mph: fc.integer({ min: 200, max: 2_000 }).map((tenths) => tenths / 10),
    note: anyText(20),
    club: fc.nat(),
  }),
  language: fc.constantFrom("system", "en", "ja"),
});

/** Builds a notebook by the app's own rules. A null name deletes the label. */
async function build({ labels, notes, rounds, speeds, language }) {
  const store = await openWith();
  const { notebook, files } = store;
  for (const [table, which, name] of labels) {
    const labelId = typeof which === "number" ? seedLabels(table)[which].id : which;
    const label = notebook[table].get(labelId);
    const others = notebook[table].list().filter((other) => other !== label);
    if (name === null) await store.commit([drop(table, labelId)]);
    else if (!labelForm(table, others).safeParse({ name }).success) continue;
    else if (label) await store.commit(renameLabel(table, label, name, "en"));
    else if (labelId === which) await store.commit(addLabel(notebook, table, labelId, name));
  }
  for (const { category, photos: count, link, ...fields } of notes) {
    const photos = await Promise.all(
      Array.from({ length: count }, (_, mark) => storePhoto(files, fields.id, mark)),
    );
    const thumbnailPath = link === 2 ? `thumbs/${newId()}.jpg` : null;
    if (thumbnailPath) await files.write(thumbnailPath, aJpeg(9));
    const linked = link > 0 && { url: "https://youtu.be/a", preview: aPreview({ thumbnailPath }) };
    const note = aNote({
      ...fields,
      ...linked,
      categoryId: notebook.categories.list()[category]?.id ?? null,
      photoIds: photos.map((photo) => photo.id),
    });
    await store.commit([put("notes", note), ...photos.map((photo) => put("photos", photo))]);
  }
  const clubs = notebook.clubs.list();
  await store.commit([
    ...rounds.map((round) => put("rounds", aRound(round))),
    ...speeds.map(({ club, ...speed }) =>
      put("speedEntries", aSpeed({ ...speed, clubId: clubs[club % clubs.length].id })),
    ),
    changeSettings(notebook, { language }),
  ]);
  return store;
}

async function merged(here, there) {
  const store = await openWith(here);
  const report = await importInto(store, await exported(await openWith(there)), "merge");
  return { ...contentsOf(store), report };
}

test("export then Replace restores any notebook exactly, over any other", async () => {
  await fc.assert(
    fc.asyncProperty(
      recipes,
      recipes,
      fc.integer({ min: 1, max: 500 }),
      async (old, other, chunkSize) => {
        const [from, to] = [await build(old), await build(other)];
        await importInto(to, await exported(from), "replace", chunkSize);
        expect(contentsOf(await restart(to))).toEqual(contentsOf(from));
        expect(new Set(await listPictures(to.files))).toEqual(picturesInUse(to.notebook));
      },
    ),
    { ...SEEDED, numRuns: 100 },
  );
});

test("Merge drops no id, doubles no name, leaves nothing dangling, and changes nothing the second time", async () => {
  await fc.assert(
    fc.asyncProperty(recipes, recipes, async (old, other) => {
      const [from, to] = [await build(old), await build(other)];
      const [theirs, ours, file] = [contentsOf(from), contentsOf(to), await exported(from)];
      await importInto(to, file, "merge");
      const once = contentsOf(to);
      const ids = (records) => records.map((record) => record.id);

      for (const table of ["notes", "rounds", "speedEntries"]) {
        expect(new Set(ids(once[table]))).toEqual(new Set(ids([...ours[table], ...theirs[table]])));
      }
      for (const table of ["categories", "clubs"]) {
        expect(ids(once[table])).toEqual(expect.arrayContaining(ids(ours[table])));
        const names = once[table].flatMap((label) => [...new Set(nameKeysOf(label))]);
        expect(names).toEqual([...new Set(names)]);
      }
      expect([null, ...ids(once.categories)]).toEqual(
        expect.arrayContaining(once.notes.map((note) => note.categoryId)),
      );
      expect(ids(once.clubs)).toEqual(
        expect.arrayContaining(once.speedEntries.map((entry) => entry.clubId)),
      );
      expect(once.notes.flatMap((note) => note.photoIds).sort()).toEqual(ids(once.photos).sort());
      expect(once.settings).toEqual(ours.settings);

      const report = await importInto(to, file, "merge");
      expect(contentsOf(to)).toEqual(once);
      expect(Object.values(report).filter(({ added, updated }) => added + updated > 0)).toEqual([]);
      expect(new Set(await listPictures(to.files))).toEqual(picturesInUse(to.notebook));
    }),
    SEEDED,
  );
});

test("the newer note wins, a tie keeps what is here, and a pin survives the tie", async () => {
  const { notes, report } = await merged(
    putNotes(
      { id: "a", body: "here" },
      { id: "b", body: "here", updatedAt: LATER },
      { id: "c", body: "here" },
      { id: "d", body: "here", pinned: true },
    ),
    putNotes(
      { id: "a", body: "there", updatedAt: LATER },
      { id: "b", body: "there" },
      { id: "c", body: "there", pinned: true },
      { id: "d", body: "there" },
      { id: "e", body: "there" },
    ),
  );
  expect(
    notes.map((note) => `${note.id} ${note.body}${note.pinned ? " pinned" : ""}`).sort(),
  ).toEqual(["a there", "b here", "c here pinned", "d here pinned", "e there"]);
  expect(report.notes).toEqual({ added: 1, updated: 2 });
});

test("photos follow the winning note", async () => {
  const [here, there] = [await openWith(), await openWith()];
  await addNoteWithPhoto(here, { id: "a" }, 1);
  await addNoteWithPhoto(there, { id: "a", updatedAt: LATER }, 2);
  await importInto(here, await exported(there), "merge");
  expect(contentsOf(here).photos).toMatchObject([{ path: [...aJpeg(2)] }]);
});

test("labels of one name become one, under another program's ids too", async () => {
  const wedges = aLabel({ name: "ｗｅｄｇｅｓ" });
  const store = await openWith([put("categories", wedges)]);
  await importInto(store, Buffer.from(JSON.stringify(specBackup)), "merge");
  const { categories, clubs, notes, speedEntries } = contentsOf(store);
  expect([categories.length, clubs.length, speedEntries[0].clubId]).toEqual([
    9,
    12,
    clubId("Driver"),
  ]);
  expect(new Set(notes.map((note) => note.categoryId))).toEqual(
    new Set([wedges.id, categoryId("Putting"), null]),
  );
});

test("a rename beats a seed that was only moved, in either direction", async () => {
  const [driver] = seedLabels("categories");
  const renamed = [
    put("categories", {
      ...driver,
      name: "Big dog",
      renamed: true,
      updatedAt: "2020-01-01T00:00:00.000Z",
    }),
  ];
  const moved = moveLabel((await openWith()).notebook, "categories", 0, 1);
  for (const { categories } of [await merged(renamed, moved), await merged(moved, renamed)]) {
    expect(categories.find((label) => label.id === driver.id).name).toBe("Big dog");
  }
});

test("a full disk at the switch leaves the notebook as it was", async () => {
  const store = await openWith(putNotes({ body: "Mine" }));
  const before = contentsOf(store);
  store.files.failAt(1, "fullDisk");
  await expect(
    importInto(store, Buffer.from(JSON.stringify(specBackup)), "replace"),
  ).rejects.toThrow();
  expect([contentsOf(store), contentsOf(await restart(store))]).toEqual([before, before]);
  expect([await listPictures(store.files), settingsOf(store.notebook).language]).toEqual([
    [],
    "system",
  ]);
});
