import { seedLabels } from "@/core/labels/built_ins";

import { Collection } from "./collection";
import { type Edit, put } from "./edits";
import { ORDERS } from "./orders";
import type { Records, Settings, TableName, Tables } from "./records";

export type Notebook = { readonly [Name in TableName]: Collection<Records[Name]> };

export const TABLE_NAMES = Object.keys(ORDERS) as TableName[];

const DEFAULT_SETTINGS: Settings = {
  id: "settings",
  language: "system",
  lastCategoryId: null,
  lastClubId: null,
  lastExportAt: null,
  damageSeen: 0,
};

function mapTables<Result extends Record<TableName, unknown>>(
  build: <Name extends TableName>(name: Name) => unknown,
): Result {
  return Object.fromEntries(TABLE_NAMES.map((name) => [name, build(name)])) as Result;
}

export function notebookOf(tables: Tables): Notebook {
  return mapTables((name) => new Collection(tables[name], ORDERS[name]));
}

export function tablesOf(notebook: Notebook): Tables {
  return mapTables((name) => notebook[name].list());
}

export function newNotebook(): Notebook {
  return notebookOf({
    ...mapTables<Tables>(() => []),
    categories: seedLabels("categories"),
    clubs: seedLabels("clubs"),
  });
}

export function applyEdit<Name extends TableName>(notebook: Notebook, edit: Edit<Name>): void {
  notebook[edit.table].set(edit.id, edit.record);
}

export function settingsOf(notebook: Notebook): Settings {
  return notebook.settings.get(DEFAULT_SETTINGS.id) ?? DEFAULT_SETTINGS;
}

export function changeSettings(notebook: Notebook, changes: Partial<Settings>): Edit {
  return put("settings", { ...settingsOf(notebook), ...changes });
}

/** A category that has been deleted reads as Uncategorized. */
export function existingCategoryId(notebook: Notebook, id: string | null): string | null {
  return notebook.categories.get(id)?.id ?? null;
}
