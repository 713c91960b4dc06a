import type { Edit } from "@/core/notebook/edits";
import { TABLE_NAMES } from "@/core/notebook/notebook";
import type { Note, Tables } from "@/core/notebook/records";

import { StoreError } from "./repository";

export const FOLDER = "notebook";

const FORMAT_VERSION = 1;
const FILE_NAME = /^(\d+)\.(snapshot|change|part-\d+)\.json$/;
// Several screens of rows, and little enough to parse between two frames.
const NOTES_PER_FILE = 250;

export interface StoredFile {
  sequence: number;
  /** A snapshot's parts share its number, and hold its older notes. */
  kind: "snapshot" | "change" | `part-${number}`;
}

export function pathOf({ sequence, kind }: StoredFile): string {
  return `${FOLDER}/${String(sequence).padStart(8, "0")}.${kind}.json`;
}

export function readFileName(name: string): StoredFile | null {
  const parts = FILE_NAME.exec(name);
  return parts && { sequence: Number(parts[1]), kind: parts[2] as StoredFile["kind"] };
}

function encodeFile(content: object): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...content });
}

export function encodeChange(edits: readonly Edit[]): string {
  return encodeFile({ edits });
}

/** The files of one snapshot, in the order to write them: the one that counts the parts is last. */
export function* encodeSnapshot(
  tables: Tables,
  notesPerFile = NOTES_PER_FILE,
): Generator<[StoredFile["kind"], string]> {
  const notesOf = (part: number): Note[] =>
    tables.notes.slice(part * notesPerFile, (part + 1) * notesPerFile);
  const parts = Math.max(0, Math.ceil(tables.notes.length / notesPerFile) - 1);
  for (let part = 1; part <= parts; part++) {
    yield [`part-${part}`, encodeFile({ notes: notesOf(part) })];
  }
  yield ["snapshot", encodeFile({ parts, tables: { ...tables, notes: notesOf(0) } })];
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null;
}

function hasId(value: unknown): value is Record<string, unknown> {
  return isObject(value) && typeof value.id === "string";
}

function isEdit(value: unknown): value is Edit {
  return (
    hasId(value) &&
    TABLE_NAMES.some((name) => name === value.table) &&
    (value.record === null || hasId(value.record))
  );
}

// Only the outline is checked. The app wrote these files itself, a torn one is not JSON, and a
// full schema check would double the launch time.
function isTable<Item>(value: unknown): value is Item[] {
  return Array.isArray(value) && value.every(hasId);
}

function isTables(value: unknown): value is Tables {
  return isObject(value) && TABLE_NAMES.every((name) => isTable(value[name]));
}

function decodeFile(text: string): Record<string, unknown> {
  const file: unknown = JSON.parse(text);
  if (!isObject(file) || typeof file.formatVersion !== "number") throw new Error("No version");
  if (file.formatVersion > FORMAT_VERSION) throw new StoreError("newer");
  return file;
}

export function decodeSnapshot(text: string): { parts: number; tables: Tables } {
  const { parts, tables } = decodeFile(text);
  if (typeof parts !== "number" || !isTables(tables)) throw new Error("Not a snapshot");
  return { parts, tables };
}

export function decodePart(text: string): Note[] {
  const { notes } = decodeFile(text);
  if (!isTable<Note>(notes)) throw new Error("Not a part of a snapshot");
  return notes;
}

export function decodeChange(text: string): Edit[] {
  const { edits } = decodeFile(text);
  if (!Array.isArray(edits) || !edits.every(isEdit)) throw new Error("Not a change");
  return edits;
}
