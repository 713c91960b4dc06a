import { CancelledError, backupFileName } from "@/core/backup/backup_format";
import { readBackup } from "@/core/backup/read_backup";
import { writeBackup } from "@/core/backup/write_backup";
import { labelName } from "@/core/labels/built_ins";

import specBackup from "../fixtures/spec_backup.json";
import {
  aJpeg,
  addNoteWithPhoto,
  contentsOf,
  exported,
  importInto,
  openWith,
  restart,
  sourceOf,
} from "../support/notebooks";
import { newId } from "../support/records";

const CLEAN = JSON.stringify(specBackup);

function changed(change) {
  const backup = JSON.parse(CLEAN);
  change(backup);
  return JSON.stringify(backup);
}

async function imported(text, chunkSize) {
  const store = await openWith();
  await importInto(store, Buffer.from(text), "replace", chunkSize);
  return store;
}

function reversed(value) {
  if (Array.isArray(value)) return value.map(reversed);
  if (typeof value !== "object" || value === null) return value;
  return Object.fromEntries(
    Object.entries(value)
      .map(([key, member]) => [key, reversed(member)])
      .reverse(),
  );
}

test("a file with only the specified fields imports whole", async () => {
  const store = await imported(CLEAN);
  const { notes, photos, categories, rounds, speedEntries } = contentsOf(await restart(store));
  expect([notes.length, rounds[0].total, speedEntries.length]).toEqual([3, 81, 2]);
  expect(photos).toMatchObject([
    { width: 64, height: 48, path: [...Buffer.from(specBackup.photos[0].base64, "base64")] },
  ]);
  expect(notes.find((note) => note.url).preview).toMatchObject({
    thumbnailPath: null,
    thumbnailMissing: true,
  });
  expect(categories.map((label) => labelName(label, "ja"))).toEqual(["Wedges", "パッティング"]);
});

test("an export has every specified field, and is named by the local date", async () => {
  const file = JSON.parse(Buffer.from(await exported(await imported(CLEAN))).toString());
  for (const [list, records] of Object.entries(specBackup).filter(([, value]) =>
    Array.isArray(value),
  )) {
    expect(file[list]).toHaveLength(records.length);
    expect(Object.keys(file[list][0])).toEqual(expect.arrayContaining(Object.keys(records[0])));
  }
  expect(backupFileName(new Date(2027, 0, 9, 0, 30))).toBe("golf-notes-backup-2027-01-09.json");
});

test.each([
  ["a byte-order mark", `\ufeff${CLEAN}`],
  [
    "CRLF and indentation",
    `${JSON.stringify(specBackup, null, "\t").replaceAll("\n", "\r\n")}\r\n\r\n`,
  ],
  ["keys in another order", JSON.stringify(reversed(specBackup))],
  [
    "unknown keys",
    changed(
      (file) => Object.assign(file, { extra: { notes: [1] } }) && (file.notes[0].tags = ["a"]),
    ),
  ],
  ["offsets and no milliseconds", CLEAN.replaceAll("T09:00:00.000Z", "T18:00:00+09:00")],
  [
    "escaped slashes and Unicode",
    CLEAN.replaceAll("/", "\\/").replace(
      /[^ -~]/g,
      (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`,
    ),
  ],
  ["nulls left out", JSON.stringify(specBackup, (_key, value) => value ?? undefined)],
  [
    "wrong derived values",
    changed(
      (file) =>
        Object.assign(file.rounds[0], { out: 1, total: 2 }) && (file.notes[0].searchText = "x"),
    ),
  ],
])("%s changes nothing", async (_variant, text) => {
  expect(contentsOf(await imported(text, 5))).toEqual(contentsOf(await imported(CLEAN)));
});

const record = (list, position, field) => ({ cause: "record", list, position, field });

test.each([
  ["an empty file", "", { cause: "notJson" }],
  ["words", "my golf notes", { cause: "notJson" }],
  ["text after the end", `${CLEAN}{}`, { cause: "notJson" }],
  ["UTF-16", Buffer.from(`\ufeff${CLEAN}`, "utf16le"), { cause: "notJson" }],
  ["Latin-1", Buffer.from(CLEAN, "latin1"), { cause: "notJson" }],
  ["half a file", CLEAN.slice(0, -40), { cause: "cutShort" }],
  ["other JSON", '{"name":"x"}', { cause: "notBackup" }],
  ["a list", "[]", { cause: "notBackup" }],
  [
    "a newer version that says so last",
    '{"notes":[{"new":1}],"formatVersion":2}',
    { cause: "newerVersion" },
  ],
  ["no notes list", changed((file) => delete file.notes), { cause: "missing", field: "notes" }],
  [
    "notes that are no list",
    changed((file) => (file.notes = "none")),
    { cause: "missing", field: "notes" },
  ],
  [
    "a script link",
    changed((file) => (file.notes[0].url = "javascript:alert(1)")),
    record("notes", 1, "url"),
  ],
  [
    "a long title",
    changed((file) => (file.notes[1].title = "x".repeat(121))),
    record("notes", 2, "title"),
  ],
  [
    "a time with no zone",
    changed((file) => (file.notes[2].updatedAt = "2026-11-03T09:00:00")),
    record("notes", 3, "updatedAt"),
  ],
  ["a repeated id", changed((file) => file.notes.push(file.notes[0])), record("notes", 4, "id")],
  ["a missing photo", changed((file) => (file.photos = [])), record("notes", 2, "photoIds")],
  [
    "a photo that is no image",
    changed((file) => (file.photos[0].base64 = "aGVsbG8=")),
    record("photos", 1, "base64"),
  ],
  [
    "16 strokes",
    changed((file) => (file.rounds[0].holes[3].strokes = 16)),
    record("rounds", 1, "holes.3.strokes"),
  ],
  [
    "30 February",
    changed((file) => (file.rounds[0].date = "2026-02-30")),
    record("rounds", 1, "date"),
  ],
  [
    "98.55 mph",
    changed((file) => (file.speedEntries[1].mph = 98.55)),
    record("speedEntries", 2, "mph"),
  ],
  ["a missing club", changed((file) => (file.clubs = [])), record("speedEntries", 1, "clubId")],
  ["deep nesting", `{"extra":${"[".repeat(1_000_000)}`, { cause: "tooLarge", limit: "nesting" }],
  [
    "a huge photo",
    changed((file) => (file.photos[0].base64 = "A".repeat(40_000_000))),
    { cause: "tooLarge", limit: "pictureBytes" },
  ],
])("%s is refused with its cause, and leaves every file as it was", async (_shape, text, fault) => {
  const store = await openWith();
  await addNoteWithPhoto(store);
  const before = new Map(store.files.contents);
  await expect(importInto(store, Buffer.from(text), "replace")).rejects.toMatchObject({ fault });
  expect(store.files.contents).toEqual(before);
});

test("a file past the size limit is refused unread", async () => {
  const source = { size: 4_000_000_001, read: jest.fn() };
  await expect(readBackup(source, {})).rejects.toMatchObject({ fault: { limit: "fileBytes" } });
  expect(source.read).not.toHaveBeenCalled();
});

test("Cancel removes the photos staged so far", async () => {
  const { files } = await openWith();
  const onProgress = async () => {
    if ((await files.list("photos")).length > 0) throw new CancelledError();
  };
  await expect(
    readBackup(sourceOf(Buffer.from(CLEAN), 100), { files, newId, onProgress }),
  ).rejects.toBeInstanceOf(CancelledError);
  expect(files.contents.size).toBe(0);
});

test("ids never become paths, and a missing category becomes Uncategorized", async () => {
  const text = changed((file) => (file.categories = []))
    .replaceAll(specBackup.photos[0].id, "../notebook/x")
    .replaceAll(specBackup.notes[0].id, "__proto__");
  const store = await restart(await imported(text));
  expect(
    [...store.files.contents.keys()].filter(
      (path) => !/^(notebook\/\d+\.\w+\.json|photos\/id-\d+\.jpg)$/.test(path),
    ),
  ).toEqual([]);
  expect(store.notebook.notes.list().map((note) => note.categoryId)).toEqual([null, null, null]);
});

test("a photo whose file is gone is counted, and the export still imports", async () => {
  const store = await openWith();
  const { photo } = await addNoteWithPhoto(store, { body: "Kept" });
  await store.files.remove(photo.path);
  expect(
    await writeBackup(store.notebook, {
      files: store.files,
      append: jest.fn(),
      onProgress: jest.fn(),
    }),
  ).toEqual({ photosLeftOut: 1 });
  expect(contentsOf(await imported(await exported(store))).notes).toMatchObject([
    { body: "Kept", photoIds: [] },
  ]);
});

test("a photo larger than the writer's slices comes back byte for byte", async () => {
  const store = await openWith();
  const { photo } = await addNoteWithPhoto(store);
  await store.files.write(
    photo.path,
    Uint8Array.from({ length: 200_001 }, (_, at) => aJpeg()[at] ?? at % 251),
  );
  expect(contentsOf(await imported(await exported(store))).photos).toEqual(
    contentsOf(store).photos,
  );
});
