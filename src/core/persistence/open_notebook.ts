import { type Edit, editKey } from "@/core/notebook/edits";
import { type Notebook, applyEdit } from "@/core/notebook/notebook";
import { PICTURE_FOLDERS, picturesInUse, picturesOf } from "@/core/notebook/picture_files";

import { type FileStore, removeLeftovers } from "./file_store";
import { JsonRepository } from "./json_repository";
import type { Extent, LoadedNotebook, NotebookRepository } from "./repository";

/** The notebook in memory, and the one queue through which it reaches the disk. */
export class OpenNotebook {
  readonly notebook: Notebook;
  damagedFiles: number;
  /** True from a failed write until one succeeds. */
  saveFailed = false;
  onChange: () => void = () => undefined;

  private isClosed = false;
  private unsaved = new Map<string, Edit>();
  private waitingForSave: (() => void)[] = [];
  private waitingForWhole: (() => void)[] = [];
  private picturesAtLaunch: Promise<string[]>;
  private readonly releasedPictures = new Set<string>();
  private queue: Promise<unknown> = Promise.resolve();

  private constructor(
    readonly files: FileStore,
    private readonly repository: NotebookRepository,
    private readonly loaded: LoadedNotebook,
  ) {
    this.notebook = loaded.notebook;
    this.damagedFiles = loaded.damagedFiles;
    this.picturesAtLaunch = listPictures(files).catch(() => []);
  }

  /** After opening with "newest", call `readRest`. */
  static async open(
    files: FileStore,
    extent: Extent = "whole",
    repository: NotebookRepository = new JsonRepository(files),
  ): Promise<OpenNotebook> {
    return new OpenNotebook(files, repository, await repository.load(extent));
  }

  /** Adds the older notes. Saving goes on meanwhile. Rejects as `open` does. */
  async readRest(): Promise<void> {
    if (this.notebook.notes.isWhole) return;
    const rest = await this.loaded.readOlderNotes().catch(async () => {
      // A full load falls back to the last good copy.
      const { notebook, damagedFiles } = await this.enqueue(() => this.repository.load("whole"));
      this.damagedFiles = damagedFiles;
      return notebook.notes.list();
    });
    this.notebook.notes.addRest(rest);
    this.onChange();
    this.waitingForWhole.splice(0).forEach((done) => done());
  }

  /** For work that needs every note. */
  async whenWhole(): Promise<void> {
    if (this.notebook.notes.isWhole) return;
    await new Promise<void>((done) => this.waitingForWhole.push(done));
  }

  /** Applies the edits now. Resolves to whether they reached the disk; if not, they are kept. */
  commit(edits: readonly Edit[]): Promise<boolean> {
    for (const edit of edits) {
      this.apply(edit);
      this.unsaved.set(editKey(edit), edit);
    }
    this.onChange();
    return this.flush();
  }

  /** Writes first and applies afterwards, so a failure rejects and changes nothing. */
  async commitOnceSaved<Plan extends { edits: readonly Edit[] }>(
    makePlan: () => Plan,
  ): Promise<Plan> {
    await this.whenWhole();
    return this.enqueue(async () => {
      if (!(await this.writeUnsaved())) throw new Error("Earlier changes are not saved");
      const plan = makePlan();
      await this.repository.save(plan.edits);
      for (const edit of plan.edits) {
        this.apply(edit);
        this.unsaved.delete(editKey(edit));
      }
      this.onChange();
      return plan;
    });
  }

  flush(): Promise<boolean> {
    return this.enqueue(() => this.writeUnsaved());
  }

  /** Resolves once everything committed so far is on disk, however many retries that takes. */
  async whenSaved(): Promise<void> {
    if (!(await this.flush())) await new Promise<void>((done) => this.waitingForSave.push(done));
  }

  /** Offers pictures for removal. They go after the next write, unless a record uses them. */
  releasePictures(paths: readonly string[]): void {
    paths.forEach((path) => this.releasedPictures.add(path));
  }

  /** Housekeeping for a quiet moment: sweeps left-over pictures and compacts the files. */
  async tidy(): Promise<void> {
    await this.whenWhole();
    return this.enqueue(async () => {
      // A damaged file may be the only record of a photo, so nothing counts as left over then.
      if (this.damagedFiles === 0) this.releasePictures(await this.picturesAtLaunch);
      this.picturesAtLaunch = Promise.resolve([]);
      if (!(await this.writeUnsaved())) return;
      // The change files still hold everything, so a failure here costs only launch time.
      await this.repository.compact(this.notebook).catch(() => undefined);
    });
  }

  /** Ends all writing, so that a late preview cannot reach files that another writer now has. */
  close(): void {
    this.isClosed = true;
    this.onChange = () => undefined;
  }

  private apply(edit: Edit): void {
    const kept = picturesOf(edit.table, edit.record);
    const before = picturesOf(edit.table, this.notebook[edit.table].get(edit.id));
    this.releasePictures(before.filter((path) => !kept.includes(path)));
    applyEdit(this.notebook, edit);
  }

  private enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(task);
    this.queue = result.catch(() => undefined);
    return result;
  }

  private async writeUnsaved(): Promise<boolean> {
    if (this.isClosed) return false;
    const batch = this.unsaved;
    this.unsaved = new Map();
    try {
      if (batch.size > 0) await this.repository.save(Array.from(batch.values()));
    } catch {
      this.unsaved = new Map([...batch, ...this.unsaved]);
      this.setSaveFailed(true);
      return false;
    }
    this.setSaveFailed(false);
    this.waitingForSave.splice(0).forEach((done) => done());
    // Only while memory and disk agree does "unused in memory" mean "unused on disk".
    const isAsOnDisk = this.unsaved.size === 0 && this.notebook.notes.isWhole;
    if (isAsOnDisk && this.releasedPictures.size > 0) await this.removeReleased();
    return true;
  }

  private async removeReleased(): Promise<void> {
    const inUse = picturesInUse(this.notebook);
    const unused = Array.from(this.releasedPictures).filter((path) => !inUse.has(path));
    this.releasedPictures.clear();
    await removeLeftovers(this.files, unused);
  }

  private setSaveFailed(failed: boolean): void {
    if (failed === this.saveFailed) return;
    this.saveFailed = failed;
    this.onChange();
  }
}

export async function listPictures(files: FileStore): Promise<string[]> {
  const folders = await Promise.all(
    PICTURE_FOLDERS.map(async (folder) =>
      (await files.list(folder)).map((name) => `${folder}/${name}`),
    ),
  );
  return folders.flat();
}
