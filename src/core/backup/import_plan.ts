import { type Edit, drop, put } from "@/core/notebook/edits";
import { type Notebook, changeSettings } from "@/core/notebook/notebook";
import type { Note, Records } from "@/core/notebook/records";
import type { OpenNotebook } from "@/core/persistence/open_notebook";
import { withSearchText } from "@/core/search/search_text";

import type { Backup } from "./backup_contents";
import { RECORD_LISTS, type RecordList } from "./backup_format";
import { mergeLabels } from "./merge_labels";

export type ImportMode = "replace" | "merge";

export type ImportReport = Record<RecordList, { added: number; updated: number }>;

interface ImportPlan {
  edits: Edit[];
  report: ImportReport;
}

function emptyPlan(): ImportPlan {
  const counts = RECORD_LISTS.map((list) => [list, { added: 0, updated: 0 }]);
  return { edits: [], report: Object.fromEntries(counts) as ImportReport };
}

function write<List extends RecordList>(
  plan: ImportPlan,
  list: List,
  record: Records[List],
  isNew: boolean,
): void {
  plan.edits.push(put(list, record) as Edit);
  plan.report[list][isNew ? "added" : "updated"]++;
}

function planReplace(notebook: Notebook, backup: Backup): ImportPlan {
  const plan = emptyPlan();
  for (const table of [...RECORD_LISTS, "photos"] as const) {
    notebook[table].list().forEach(({ id }) => plan.edits.push(drop(table, id)));
  }
  const categoryIds = new Set<string | null>(backup.categories.map(({ id }) => id));
  const notes = backup.notes.map((note) =>
    categoryIds.has(note.categoryId) ? note : { ...note, categoryId: null },
  );
  for (const list of RECORD_LISTS) {
    (list === "notes" ? notes : backup[list]).forEach((record) => write(plan, list, record, true));
  }
  backup.photos.forEach((photo) => plan.edits.push(put("photos", photo)));
  if (backup.settings) plan.edits.push(changeSettings(notebook, backup.settings));
  return plan;
}

function previewRank({ preview }: Note): number {
  return Number(preview?.status === "ok") + Number(Boolean(preview?.thumbnailPath));
}

/** Pins and previews change without an edit, so they are taken from either side. */
function mergeNote(local: Note, incoming: Note): Note {
  const [winner, loser] =
    incoming.updatedAt > local.updatedAt ? [incoming, local] : [local, incoming];
  const pinned = winner.pinned || (loser.pinned && loser.updatedAt === winner.updatedAt);
  const takesPreview = loser.url === winner.url && previewRank(loser) > previewRank(winner);
  if (takesPreview) return withSearchText({ ...winner, pinned, preview: loser.preview });
  return pinned === winner.pinned ? winner : { ...winner, pinned };
}

function planMerge(notebook: Notebook, backup: Backup, newId: () => string): ImportPlan {
  const plan = emptyPlan();
  const mergeTable = (table: "categories" | "clubs"): Map<string, string> => {
    const { changed, idHere } = mergeLabels(notebook[table].list(), backup[table]);
    changed.forEach((label) => write(plan, table, label, !notebook[table].get(label.id)));
    return idHere;
  };
  const categoryIds = mergeTable("categories");
  const clubIds = mergeTable("clubs");

  const photosById = new Map(backup.photos.map((photo) => [photo.id, photo]));
  const takePhotos = (note: Note): string[] =>
    note.photoIds.flatMap((id) => {
      const photo = photosById.get(id);
      if (!photo) return [];
      const belongsToAnother = (notebook.photos.get(id)?.noteId ?? note.id) !== note.id;
      const freeId = belongsToAnother ? newId() : id;
      plan.edits.push(put("photos", { ...photo, id: freeId }));
      return freeId;
    });

  for (const fromFile of backup.notes) {
    const categoryId =
      categoryIds.get(fromFile.categoryId ?? "") ??
      notebook.categories.get(fromFile.categoryId)?.id ??
      null;
    const incoming = { ...fromFile, categoryId };
    const local = notebook.notes.get(incoming.id);
    if (!local || incoming.updatedAt > local.updatedAt) {
      local?.photoIds.forEach((id) => plan.edits.push(drop("photos", id)));
      incoming.photoIds = takePhotos(incoming);
    }
    const merged = local ? mergeNote(local, incoming) : incoming;
    if (merged !== local) write(plan, "notes", merged, !local);
  }
  for (const round of backup.rounds) {
    const local = notebook.rounds.get(round.id);
    if (!local || round.updatedAt > local.updatedAt) write(plan, "rounds", round, !local);
  }
  for (const entry of backup.speedEntries) {
    const clubId = clubIds.get(entry.clubId) ?? entry.clubId;
    if (!notebook.speedEntries.get(entry.id))
      write(plan, "speedEntries", { ...entry, clubId }, true);
  }
  return plan;
}

/** Switches to the imported notebook in one write, or rejects and leaves it as it was. */
export async function importBackup(
  store: OpenNotebook,
  backup: Backup,
  mode: ImportMode,
  newId: () => string,
): Promise<ImportReport> {
  try {
    const { report } = await store.commitOnceSaved(() =>
      mode === "replace"
        ? planReplace(store.notebook, backup)
        : planMerge(store.notebook, backup, newId),
    );
    return report;
  } finally {
    await discardStaged(store, backup);
  }
}

/** Removes the staged pictures that no note has taken. */
export async function discardStaged(store: OpenNotebook, backup: Backup): Promise<void> {
  store.releasePictures(backup.stagedPictures);
  await store.tidy();
}
