import { labelName, seedLabels } from "@/core/labels/built_ins";
import {
  addLabel,
  labelForm,
  moveLabel,
  planLabelRemoval,
  renameLabel,
} from "@/core/labels/label_edits";
import { put } from "@/core/notebook/edits";

import { openWith } from "../support/notebooks";
import { aLabel, aNote, aSpeed } from "../support/records";

const [driver] = seedLabels("categories");

test("a built-in is localized until renamed, and saving its own name is no rename", () => {
  expect([
    labelName(driver, "en"),
    labelName(driver, "ja"),
    labelName(seedLabels("clubs")[7], "ja"),
  ]).toEqual(["Driver", "ドライバー", "7番アイアン"]);
  expect(renameLabel("categories", driver, "ドライバー", "ja")).toEqual([]);
  const [{ record }] = renameLabel("categories", driver, "Driver", "ja");
  expect(labelName(record, "ja")).toBe("Driver");
});

test.each([
  ["　 ", "nameEmpty:0"],
  [" DRIVER ", "nameTaken:0"],
  ["ﾄﾞﾗｲﾊﾞｰ", "nameTaken:0"],
  ["ばんかー", "nameTaken:0"],
  ["x".repeat(32), "tooLong:2"],
  ["Wedges", undefined],
])("the name %j has the problem %s", (name, message) => {
  expect(
    labelForm("categories", seedLabels("categories")).safeParse({ name }).error?.issues[0].message,
  ).toBe(message);
});

test("a new label goes last and can be moved first", async () => {
  const store = await openWith();
  const names = () => store.notebook.categories.list().map((label) => label.name);
  await store.commit(addLabel(store.notebook, "categories", "w", "Wedges"));
  expect(names()[8]).toBe("Wedges");
  await store.commit(moveLabel(store.notebook, "categories", 8, 0));
  expect(names().slice(0, 3)).toEqual(["Wedges", "Driver", "Irons"]);
});

test("deleting a category keeps its notes in their place, uncategorized", async () => {
  const label = aLabel();
  const note = aNote({ categoryId: label.id });
  const store = await openWith([put("categories", label), put("notes", note)]);
  await store.commit(planLabelRemoval(store.notebook, "categories", label).edits);
  expect([store.notebook.categories.get(label.id), store.notebook.notes.list()]).toEqual([
    undefined,
    [{ ...note, categoryId: null }],
  ]);
});

test("a built-in category in use and any club with entries are refused, with the count", async () => {
  const club = aLabel();
  const { notebook } = await openWith([
    put("notes", aNote({ categoryId: driver.id })),
    put("clubs", club),
    put("speedEntries", aSpeed({ clubId: club.id })),
    put("speedEntries", aSpeed({ clubId: club.id })),
  ]);
  expect(planLabelRemoval(notebook, "categories", driver)).toEqual({ uses: 1, edits: null });
  expect(planLabelRemoval(notebook, "clubs", club)).toEqual({ uses: 2, edits: null });
});
