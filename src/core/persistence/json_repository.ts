import { type Edit, editKey } from "@/core/notebook/edits";
import { type Notebook, newNotebook, tablesOf } from "@/core/notebook/notebook";

import { type FileStore, removeLeftovers } from "./file_store";
import { type RecentChange, replay } from "./replay";
import type { Extent, LoadedNotebook, NotebookRepository } from "./repository";
import {
  FOLDER,
  type StoredFile,
  encodeChange,
  encodeSnapshot,
  pathOf,
  readFileName,
} from "./stored_files";

const TEMPORARY_NAME = "writing.tmp";
const DAMAGED_SUFFIX = ".damaged";
const SNAPSHOTS_KEPT = 2;
const COMPACT_AT_CHANGES = 50;
const COMPACT_AT_EDITS = 500;

/** Small values let a test reach compaction and parts with a few notes. */
interface Sizes {
  compactAtChanges?: number;
  notesPerFile?: number;
}

function sequenceOf(name: string): number {
  return parseInt(name, 10) || 0;
}

/**
 * Numbered files, each written once under a temporary name and then renamed. The notebook is the
 * newest readable snapshot plus the changes after it. The snapshot before stays, with its
 * changes, so a damaged snapshot loses nothing.
 */
export class JsonRepository implements NotebookRepository {
  private stored: StoredFile[] = [];
  private sinceSnapshot: RecentChange[] = [];
  private sequence = 0;
  private snapshotSequences: number[] = [];
  /** After damage, memory may hold the only copy of a change. */
  private foundDamage = false;

  constructor(
    private readonly files: FileStore,
    private readonly sizes: Sizes = {},
  ) {}

  async load(extent: Extent): Promise<LoadedNotebook> {
    const names = (await this.files.list(FOLDER)).filter((name) => name !== TEMPORARY_NAME);
    if (names.length === 0) {
      return { notebook: newNotebook(), damagedFiles: 0, readOlderNotes: async () => [] };
    }

    const found = names.flatMap((name) => readFileName(name) ?? []);
    found.sort((a, b) => a.sequence - b.sequence);
    const { damaged, sinceSnapshot, ...loaded } = await replay(this.files, found, extent);
    for (const path of damaged.map(pathOf)) {
      await this.files.rename(path, path + DAMAGED_SUFFIX).catch(() => undefined);
    }

    // By number, so that a damaged snapshot's parts are kept with it.
    const keptAside = new Set([
      ...damaged.map(({ sequence }) => sequence),
      ...names.filter((name) => name.endsWith(DAMAGED_SUFFIX)).map(sequenceOf),
    ]);
    this.stored = found.filter(({ sequence }) => !keptAside.has(sequence));
    this.snapshotSequences = this.stored.flatMap(({ kind, sequence }) =>
      kind === "snapshot" ? sequence : [],
    );
    this.sinceSnapshot = sinceSnapshot;
    this.foundDamage = damaged.length > 0;
    this.sequence = names.reduce((highest, name) => Math.max(highest, sequenceOf(name)), 0);
    return { ...loaded, damagedFiles: keptAside.size };
  }

  async save(edits: readonly Edit[]): Promise<void> {
    if (this.snapshotSequences.length === 0) {
      for (let copy = 0; copy < SNAPSHOTS_KEPT; copy++) await this.writeSnapshot(newNotebook());
    }
    const file = { sequence: ++this.sequence, kind: "change" } as const;
    await this.writeFile(file, encodeChange(edits));
    this.sinceSnapshot.push({ file, keys: edits.map(editKey) });
    await this.dropOutdatedChange();
  }

  async compact(notebook: Notebook): Promise<void> {
    const { compactAtChanges = COMPACT_AT_CHANGES } = this.sizes;
    const edits = this.sinceSnapshot.reduce((sum, change) => sum + change.keys.length, 0);
    const lacksCopy = this.foundDamage || this.snapshotSequences.length === 1;
    const hasPiledUp = this.sinceSnapshot.length >= compactAtChanges || edits >= COMPACT_AT_EDITS;
    if (lacksCopy || hasPiledUp) await this.writeSnapshot(notebook);
  }

  private async writeFile(file: StoredFile, text: string): Promise<void> {
    const temporaryPath = `${FOLDER}/${TEMPORARY_NAME}`;
    await this.files.write(temporaryPath, text);
    await this.files.rename(temporaryPath, pathOf(file));
    this.stored.push(file);
  }

  private async writeSnapshot(notebook: Notebook): Promise<void> {
    const sequence = ++this.sequence;
    const isLeftOver = (file: StoredFile): boolean => !this.isNeeded(file);
    // Parts that a kill left without their snapshot.
    await this.removeFiles(isLeftOver);
    try {
      for (const [kind, text] of encodeSnapshot(tablesOf(notebook), this.sizes.notesPerFile)) {
        await this.writeFile({ sequence, kind }, text);
      }
      this.snapshotSequences = [...this.snapshotSequences, sequence].slice(-SNAPSHOTS_KEPT);
      this.sinceSnapshot = [];
      this.foundDamage = false;
    } finally {
      // After a failure too, or half a snapshot would take the room that the next change needs.
      await this.removeFiles(isLeftOver);
    }
  }

  private isNeeded({ kind, sequence }: StoredFile): boolean {
    const [oldest = 0] = this.snapshotSequences;
    return kind === "change" ? sequence > oldest : this.snapshotSequences.includes(sequence);
  }

  /** A draft is rewritten every second. Only its last two versions are worth a file. */
  private async dropOutdatedChange(): Promise<void> {
    const [older, newer, newest] = this.sinceSnapshot.slice(-3);
    if (!older || !newer || !newest) return;
    const rewritten = new Set(newer.keys);
    if (!older.keys.every((key) => rewritten.has(key))) return;
    this.sinceSnapshot.splice(-3, 1);
    await this.removeFiles((file) => file === older.file);
  }

  private async removeFiles(isDone: (file: StoredFile) => boolean): Promise<void> {
    // Snapshots first, so that a kill leaves none without its parts or changes.
    const done = this.stored.filter(isDone);
    done.sort((a, b) => Number(b.kind === "snapshot") - Number(a.kind === "snapshot"));
    this.stored = this.stored.filter((file) => !isDone(file));
    await removeLeftovers(this.files, done.map(pathOf));
  }
}
