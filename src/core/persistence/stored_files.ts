import type { Edit } from "@/core/notebook/edits";
import { TABLE_NAMES } from "@/core/notebook/notebook";
import type { Tables } from "@/core/notebook/records";

import { StoreError } from "./repository";

const FORMAT_VERSION = 1;
const FILE_NAME = /^(\d+)\.(snapshot|change)\.json$/;

export interface StoredFile {
  sequence: number;
  kind: "snapshot" | "change";
}

export function fileName({ sequence, kind }: StoredFile): string {
  return `${String(sequence).padStart(8, "0")}.${kind}.json`;
}

export function readFileName(name: string): StoredFile | null {
  const parts = FILE_NAME.exec(name);
  return parts && { sequence: Number(parts[1]), kind: parts[2] as StoredFile["kind"] };
}

export function encodeFile(content: { tables: Tables } | { edits: readonly Edit[] }): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...content });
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
function isTables(value: unknown): value is Tables {
  return (
    isObject(value) &&
    TABLE_NAMES.every((name) => Array.isArray(value[name]) && value[name].every(hasId))
  );
}

function decodeFile(text: string): Record<string, unknown> {
  const file: unknown = JSON.parse(text);
  if (!isObject(file) || typeof file.formatVersion !== "number") throw new Error("No version");
  if (file.formatVersion > FORMAT_VERSION) throw new StoreError("newer");
  return file;
}

export function decodeSnapshot(text: string): Tables {
  const { tables } = decodeFile(text);
  if (!isTables(tables)) throw new Error("Not a snapshot");
  return tables;
}

export function decodeChange(text: string): Edit[] {
  const { edits } = decodeFile(text);
  if (!Array.isArray(edits) || !edits.every(isEdit)) throw new Error("Not a change");
  return edits;
}
