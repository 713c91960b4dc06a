import type { Language, Localized } from "@/core/language";
import type { Label } from "@/core/notebook/records";
import { cleanLine } from "@/core/text/clean";
import { fold } from "@/core/text/fold";
import { EPOCH } from "@/core/time";

export type LabelTable = "categories" | "clubs";

export const PRACTICE_MENU: Localized = { en: "Practice menu", ja: "練習メニュー" };
export const DRIVER: Localized = { en: "Driver", ja: "ドライバー" };

// A built-in's id comes from its place here, so new ones go at the end.
const BUILT_INS: Readonly<Record<LabelTable, readonly Localized[]>> = {
  categories: [
    DRIVER,
    { en: "Irons", ja: "アイアン" },
    { en: "Approach", ja: "アプローチ" },
    { en: "Short game", ja: "ショートゲーム" },
    { en: "Bunker", ja: "バンカー" },
    { en: "Putting", ja: "パッティング" },
    { en: "Course management", ja: "コースマネジメント" },
    PRACTICE_MENU,
  ],
  clubs: [
    DRIVER,
    { en: "3W", ja: "3番ウッド" },
    { en: "5W", ja: "5番ウッド" },
    { en: "Hybrid", ja: "ユーティリティ" },
    ...[4, 5, 6, 7, 8, 9].map((iron) => ({ en: `${iron}i`, ja: `${iron}番アイアン` })),
    { en: "PW", ja: "PW" },
    { en: "SW", ja: "SW" },
  ],
};
const ID_PREFIXES: Readonly<Record<LabelTable, string>> = {
  categories: "601f0000-0000-4000-8000-ca7e00000",
  clubs: "601f0000-0000-4000-8000-c10b00000",
};

/** Names are equal when search would find them equal. */
export function nameKey(name: string): string {
  return cleanLine(fold(name));
}

const BY_NAME = new Map(
  [...BUILT_INS.categories, ...BUILT_INS.clubs].flatMap((names) =>
    Object.values(names).map((name) => [nameKey(name), names] as const),
  ),
);

function builtInId(table: LabelTable, names: Localized): string {
  return ID_PREFIXES[table] + String(BUILT_INS[table].indexOf(names) + 1).padStart(3, "0");
}

export function seedLabels(table: LabelTable): Label[] {
  return BUILT_INS[table].map((names, sortOrder) => ({
    id: builtInId(table, names),
    name: names.en,
    sortOrder,
    builtIn: true,
    renamed: false,
    createdAt: EPOCH,
    updatedAt: EPOCH,
  }));
}

export function isBuiltInName(name: string): boolean {
  return BY_NAME.has(nameKey(name));
}

// By name rather than id, because a backup from another program has ids of its own.
function translationsOf(label: Label): Localized | undefined {
  return label.builtIn && !label.renamed ? BY_NAME.get(nameKey(label.name)) : undefined;
}

export function labelName(label: Label, language: Language): string {
  return translationsOf(label)?.[language] ?? label.name;
}

/** Every name that the label can show under, so that no language shows two alike. */
export function nameKeysOf(label: Label): string[] {
  return Object.values(translationsOf(label) ?? [label.name]).map(nameKey);
}

export function findBuiltIn(
  table: LabelTable,
  labels: readonly Label[],
  names: Localized,
): Label | undefined {
  const id = builtInId(table, names);
  return (
    labels.find((label) => label.id === id) ??
    labels.find((label) => nameKeysOf(label).includes(nameKey(names.en)))
  );
}
