import { readFileSync, readdirSync } from "node:fs";

import { OpenNotebook } from "@/core/persistence/open_notebook";

import contents from "../fixtures/format_1/contents.json";
import { FaultyFiles } from "../support/faulty_files";
import { contentsOf, importInto, openWith } from "../support/notebooks";

// These files are what format 1 wrote. They never change: a later format migrates them.
const FOLDER = "tests/fixtures/format_1";

test("a stored notebook of format 1 opens whole", async () => {
  const paths = readdirSync(`${FOLDER}/documents`).flatMap((folder) =>
    readdirSync(`${FOLDER}/documents/${folder}`).map((name) => `${folder}/${name}`),
  );
  const files = new FaultyFiles(
    new Map(paths.map((path) => [path, readFileSync(`${FOLDER}/documents/${path}`)])),
  );
  const store = await OpenNotebook.open(files);
  expect([contentsOf(store), store.damagedFiles]).toEqual([contents, 0]);
});

test("a backup of format 1 imports whole", async () => {
  const store = await openWith();
  await importInto(store, readFileSync(`${FOLDER}/backup.json`), "replace");
  expect(contentsOf(store)).toEqual({ ...contents, shares: [], noteDrafts: [], roundDrafts: [] });
});
