import fc from "fast-check";

import { receiveShare, saveShare } from "@/core/capture/share_edits";
import { planLabelRemoval } from "@/core/labels/label_edits";
import { put } from "@/core/notebook/edits";
import { tablesOf } from "@/core/notebook/notebook";
import { picturesInUse } from "@/core/notebook/picture_files";
import { deleteNote, saveNote, tickDrill } from "@/core/notes/note_edits";
import { blankNoteFields, noteFieldsOf, noteForm } from "@/core/notes/note_form";
import { JsonRepository } from "@/core/persistence/json_repository";
import { OpenNotebook, listPictures } from "@/core/persistence/open_notebook";

import { FaultyFiles } from "../support/faulty_files";
import { addNoteWithPhoto, exported, importInto, openWith, storePhoto } from "../support/notebooks";
import { aLabel, newId } from "../support/records";

const SEQUENCES = Number(process.env.SEQUENCES ?? 60);
const SIZES = { compactAtChanges: 2, notesPerFile: 1 };

let backup;

const pick = (collection, choice) => collection.list()[choice % collection.list().length];
const onNote = (makeEdits) => (store, choice) => {
  const note = pick(store.notebook.notes, choice);
  return note ? [() => makeEdits(note, store.notebook, choice)] : [];
};

function edit(notebook, note, changes) {
  const base = noteFieldsOf(notebook, note);
  return saveNote(notebook, note.id, base, noteForm.parse({ ...base, ...changes }));
}

const importing = (mode) => async (store) => {
  await importInto(store, backup, mode);
  return [];
};

/** Each does its own file work, then gives the commits that follow it. */
const ACTIONS = {
  share({ notebook }, choice) {
    const id = newId();
    const content = { title: "", text: `Tip ${choice} https://example.com/${id}`, url: "" };
    return [
      () => receiveShare(notebook, id, content),
      () => saveShare(notebook, id, pick(notebook.categories, choice)?.id ?? null),
    ];
  },
  async photo({ notebook, files }, choice) {
    const note = choice % 2 ? pick(notebook.notes, choice) : undefined;
    const id = note?.id ?? newId();
    const base = note ? noteFieldsOf(notebook, note) : blankNoteFields(null);
    const fields = {
      ...base,
      body: "- [ ] Gate drill",
      photos: [...base.photos, await storePhoto(files, id)],
    };
    const draft = { id, base, fields, selection: { start: 0, end: 0 }, createdAt: "" };
    return [
      () => [put("noteDrafts", draft)],
      () => saveNote(notebook, id, base, noteForm.parse(fields)),
    ];
  },
  edit: onNote((note, notebook, choice) => edit(notebook, note, { body: `- [ ] Drill ${choice}` })),
  removePhotos: onNote((note, notebook) => edit(notebook, note, { photos: [] })),
  tick: onNote((note) => tickDrill(note, 0)),
  delete: onNote(deleteNote),
  recategorize: onNote((note, notebook, choice) =>
    edit(notebook, note, { categoryId: pick(notebook.categories, choice)?.id ?? null }),
  ),
  deleteCategory({ notebook }, choice) {
    const label = pick(notebook.categories, choice);
    return label ? [() => planLabelRemoval(notebook, "categories", label).edits ?? []] : [];
  },
  merge: importing("merge"),
  replace: importing("replace"),
  async background(store) {
    await store.tidy();
    return [];
  },
};

async function open(files) {
  const store = await OpenNotebook.open(files, "newest", new JsonRepository(files, SIZES));
  await store.readRest();
  return store;
}

const stateOf = (store) => JSON.stringify(tablesOf(store.notebook));

/** Returns the states that a restart may find: the last one reported as saved, or a later one. */
async function play(actions, files) {
  const store = await open(files);
  let allowed = [stateOf(store)];
  store.onChange = () => allowed.push(stateOf(store));
  for (const [name, choice] of actions) {
    const wasFull = files.isFull;
    let commits = [];
    try {
      commits = await ACTIONS[name](store, choice);
      if (name === "merge" || name === "replace") allowed = [stateOf(store)];
    } catch (error) {
      if (!files.isDead && !files.isFull) throw error;
    }
    for (const makeEdits of commits) {
      if (await store.commit(makeEdits())) allowed = [stateOf(store)];
    }
    if (files.isDead) break;
    // The user frees some space after the next action has failed too.
    if (wasFull) files.isFull = false;
  }
  return allowed;
}

async function faultsAfterRestart(files, allowed) {
  const store = await open(files.afterRestart());
  const { notes, photos } = store.notebook;
  await store.tidy();
  return [
    !allowed.includes(stateOf(store)) && "a saved change was lost, or half of one was kept",
    store.damagedFiles > 0 && "a file was damaged",
    notes.list().some((note) => note.photoIds.some((id) => !photos.get(id))) &&
      "a note lost a photo",
    (await listPictures(store.files)).sort().join() !==
      [...picturesInUse(store.notebook)].sort().join() && "a picture is missing or left over",
  ].filter(Boolean);
}

beforeAll(async () => {
  const label = aLabel();
  const store = await openWith([put("categories", label)]);
  await addNoteWithPhoto(store, { body: "- [ ] From the old phone", categoryId: label.id });
  backup = await exported(store);
});

test(
  "a kill, a torn write or a full disk at any file operation loses nothing that was saved",
  async () => {
    const action = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(20));
    let restarts = 0;
    await fc.assert(
      fc.asyncProperty(fc.array(action, { minLength: 3, maxLength: 8 }), async (actions) => {
        const dryRun = new FaultyFiles();
        expect(await faultsAfterRestart(dryRun, await play(actions, dryRun))).toEqual([]);
        for (const [step, name] of dryRun.steps.entries()) {
          for (const fault of name === "write"
            ? ["kill", "tornWrite", "fullDisk"]
            : ["kill", "fullDisk"]) {
            const files = new FaultyFiles();
            files.failAt(step, fault);
            const faults = await faultsAfterRestart(files, await play(actions, files));
            if (faults.length > 0) throw new Error(`${fault} at step ${step}: ${faults}`);
            restarts++;
          }
        }
      }),
      { seed: 18, numRuns: SEQUENCES },
    );
    expect(restarts).toBeGreaterThan(SEQUENCES * 10);
    if (process.env.SEQUENCES) console.log(`${SEQUENCES} sequences, ${restarts} restarts`);
  },
  60_000 + SEQUENCES * 1_000,
);
