import { z } from "zod";

import type { Language } from "@/core/language";
import { LIMITS } from "@/core/limits";
import { type Edit, drop, put } from "@/core/notebook/edits";
import type { Notebook } from "@/core/notebook/notebook";
import type { Label } from "@/core/notebook/records";
import { problem, typedLine } from "@/core/text/rules";
import { editedAfter, now } from "@/core/time";

import { type LabelTable, labelName, nameKey, nameKeysOf } from "./built_ins";

export const NAME_LIMITS: Readonly<Record<LabelTable, number>> = {
  categories: LIMITS.categoryName,
  clubs: LIMITS.clubName,
};

interface LabelFields {
  name: string;
}

export function labelForm(
  table: LabelTable,
  otherLabels: readonly Label[],
): z.ZodType<LabelFields, LabelFields> {
  const taken = new Set(otherLabels.flatMap(nameKeysOf));
  return z.object({
    name: typedLine(NAME_LIMITS[table])
      .refine((name) => name !== "", problem("nameEmpty"))
      .refine((name) => !taken.has(nameKey(name)), problem("nameTaken")),
  });
}

export function addLabel(notebook: Notebook, table: LabelTable, id: string, name: string): Edit[] {
  const sortOrder = (notebook[table].list().slice(-1)[0]?.sortOrder ?? -1) + 1;
  const createdAt = now();
  const label = { id, name, sortOrder, builtIn: false, renamed: false, createdAt };
  return [put(table, { ...label, updatedAt: createdAt })];
}

export function renameLabel(
  table: LabelTable,
  label: Label,
  name: string,
  language: Language,
): Edit[] {
  if (name === labelName(label, language)) return [];
  const updatedAt = editedAfter(label.updatedAt);
  return [put(table, { ...label, name, renamed: label.builtIn, updatedAt })];
}

export function moveLabel(notebook: Notebook, table: LabelTable, from: number, to: number): Edit[] {
  const labels = [...notebook[table].list()];
  if (to < 0 || to >= labels.length) return [];
  labels.splice(to, 0, ...labels.splice(from, 1));
  return labels.flatMap((label, sortOrder) =>
    label.sortOrder === sortOrder
      ? []
      : put(table, { ...label, sortOrder, updatedAt: editedAfter(label.updatedAt) }),
  );
}

interface LabelRemoval {
  /** The notes or speed entries that carry the label. */
  uses: number;
  /** Null when the label has to stay. */
  edits: Edit[] | null;
}

export function planLabelRemoval(
  notebook: Notebook,
  table: LabelTable,
  label: Label,
): LabelRemoval {
  const removal = drop(table, label.id);
  if (table === "clubs") {
    const uses = notebook.speedEntries.list().filter(({ clubId }) => clubId === label.id).length;
    return { uses, edits: uses > 0 ? null : [removal] };
  }
  const notes = notebook.notes.list().filter(({ categoryId }) => categoryId === label.id);
  const moves = notes.map((note) => put("notes", { ...note, categoryId: null }));
  return {
    uses: notes.length,
    edits: label.builtIn && notes.length > 0 ? null : [removal, ...moves],
  };
}
