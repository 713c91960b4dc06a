import { type Edit, editKey } from "@/core/notebook/edits";
import {
  type Notebook,
  applyEdit,
  newNotebook,
  notebookOf,
  tablesOf,
} from "@/core/notebook/notebook";

import { type FileStore, removeLeftovers } from "./file_store";
import { type LoadedNotebook, type NotebookRepository, StoreError } from "./repository";
import {
  type StoredFile,
  decodeChange,
  decodeSnapshot,
  encodeFile,
  fileName,
  readFileName,
} from "./stored_files";

const FOLDER = "notebook";
const TEMPORARY_NAME = "writing.tmp";
const DAMAGED_SUFFIX = ".damaged";
const SNAPSHOTS_KEPT = 2;
const COMPACT_AT_CHANGES = 50;
const COMPACT_AT_EDITS = 500;

interface RecentChange {
  file: StoredFile;
  keys: string[];
}

function pathOf(file: StoredFile): string {
  return `${FOLDER}/${fileName(file)}`;
}

/**
 * Numbered files, each written once under a temporary name and then renamed. The notebook is the
 * newest readable snapshot plus the changes after it. The snapshot before stays, with its
 * changes, so a damaged snapshot loses nothing.
 */
export class JsonRepository implements NotebookRepository {
  private stored: StoredFile[] = [];
  private snapshots: StoredFile[] = [];
  private sinceSnapshot: RecentChange[] = [];
  private sequence = 0;

  constructor(
    private readonly files: FileStore,
    private readonly compactAtChanges = COMPACT_AT_CHANGES,
  ) {}

  async load(): Promise<LoadedNotebook> {
    const names = (await this.files.list(FOLDER)).filter((name) => name !== TEMPORARY_NAME);
    if (names.length === 0) return { notebook: newNotebook(), damagedFiles: 0 };

    const found = names.flatMap((name) => readFileName(name) ?? []);
    found.sort((a, b) => a.sequence - b.sequence);
    const damaged: StoredFile[] = [];
    const notebook = await this.replay(found, damaged);

    this.sequence = names.reduce((highest, name) => Math.max(highest, parseInt(name, 10) || 0), 0);
    this.stored = found.filter((file) => !damaged.includes(file));
    this.snapshots = this.stored.filter((file) => file.kind === "snapshot");
    for (const path of damaged.map(pathOf)) {
      await this.files.rename(path, path + DAMAGED_SUFFIX).catch(() => undefined);
    }
    const damagedEarlier = names.filter((name) => name.endsWith(DAMAGED_SUFFIX));
    return { notebook, damagedFiles: damaged.length + damagedEarlier.length };
  }

  async save(edits: readonly Edit[], notebook: Notebook): Promise<void> {
    while (this.snapshots.length < SNAPSHOTS_KEPT) await this.writeSnapshot(notebook);
    const file = await this.writeFile("change", encodeFile({ edits }));
    this.sinceSnapshot.push({ file, keys: edits.map(editKey) });
    await this.dropOutdatedChange();
  }

  async compact(notebook: Notebook): Promise<void> {
    const edits = this.sinceSnapshot.reduce((sum, change) => sum + change.keys.length, 0);
    if (this.sinceSnapshot.length >= this.compactAtChanges || edits >= COMPACT_AT_EDITS) {
      await this.writeSnapshot(notebook);
    }
  }

  private async replay(found: StoredFile[], damaged: StoredFile[]): Promise<Notebook> {
    const read = async <Content>(
      file: StoredFile,
      decode: (text: string) => Content,
    ): Promise<Content | null> => {
      try {
        return decode(await this.files.readText(pathOf(file)));
      } catch (error) {
        if (error instanceof StoreError) throw error;
        damaged.push(file);
        return null;
      }
    };

    for (const snapshot of found.filter((file) => file.kind === "snapshot").reverse()) {
      const tables = await read(snapshot, decodeSnapshot);
      if (!tables) continue;
      const notebook = notebookOf(tables);
      const later = found.slice(found.indexOf(snapshot)).filter((file) => file.kind === "change");
      const changes = await Promise.all(later.map((file) => read(file, decodeChange)));
      this.sinceSnapshot = later.flatMap((file, index) => {
        const edits = changes[index];
        edits?.forEach((edit) => applyEdit(notebook, edit));
        return edits ? { file, keys: edits.map(editKey) } : [];
      });
      return notebook;
    }
    throw new StoreError("unreadable");
  }

  private async writeFile(kind: StoredFile["kind"], text: string): Promise<StoredFile> {
    const file = { sequence: ++this.sequence, kind };
    const temporaryPath = `${FOLDER}/${TEMPORARY_NAME}`;
    await this.files.write(temporaryPath, text);
    await this.files.rename(temporaryPath, pathOf(file));
    this.stored.push(file);
    return file;
  }

  private async writeSnapshot(notebook: Notebook): Promise<void> {
    const file = await this.writeFile("snapshot", encodeFile({ tables: tablesOf(notebook) }));
    this.snapshots = [...this.snapshots, file].slice(-SNAPSHOTS_KEPT);
    this.sinceSnapshot = [];
    const oldest = this.stored.indexOf(this.snapshots[0] ?? file);
    await removeLeftovers(this.files, this.stored.splice(0, oldest).map(pathOf));
  }

  /** A draft is rewritten every second. Only its last two versions are worth a file. */
  private async dropOutdatedChange(): Promise<void> {
    const [older, newer, newest] = this.sinceSnapshot.slice(-3);
    if (!older || !newer || !newest) return;
    const rewritten = new Set(newer.keys);
    if (!older.keys.every((key) => rewritten.has(key))) return;
    this.sinceSnapshot.splice(-3, 1);
    this.stored.splice(this.stored.lastIndexOf(older.file), 1);
    await removeLeftovers(this.files, [pathOf(older.file)]);
  }
}
