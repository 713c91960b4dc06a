import type { Language, Localized } from "@/core/language";
import { fold } from "@/core/text/fold";
import { isBlank } from "@/core/text/length";

import { plainText } from "./inline_grammar";
import type { Line } from "./line_grammar";

const HEADINGS = {
  focus: { en: "Focus", ja: "今日のテーマ" },
  fault: { en: "Fault", ja: "課題" },
  fix: { en: "Fix", ja: "直し方" },
  feel: { en: "Feel", ja: "感覚" },
  drills: { en: "Drills", ja: "ドリル" },
  menu: { en: "Menu", ja: "メニュー" },
  worked: { en: "What worked", ja: "うまくいったこと" },
  next: { en: "Next time", ja: "次回" },
  last: { en: "Last time", ja: "前回" },
} as const satisfies Record<string, Localized>;

export type SectionRole = keyof typeof HEADINGS;

const ROLES_BY_HEADING = new Map(
  (Object.keys(HEADINGS) as SectionRole[]).flatMap((role) =>
    Object.values(HEADINGS[role]).map((heading) => [fold(heading), role] as const),
  ),
);

/** The lines from `start` up to `end`. All but a note's opening lines begin with their heading. */
interface Section {
  role: SectionRole | null;
  start: number;
  end: number;
}

export function headingText(role: SectionRole, language: Language): string {
  return HEADINGS[role][language];
}

export function holdsChecklist(role: SectionRole | null): boolean {
  return role === "drills" || role === "menu";
}

export function roleOf(line: Line): SectionRole | null {
  if (line.kind !== "heading") return null;
  return ROLES_BY_HEADING.get(fold(plainText(line.text)).trim().replace(/:$/, "")) ?? null;
}

export function sectionsOf(lines: readonly Line[]): Section[] {
  let current: Section = { role: null, start: 0, end: lines.length };
  let depth = 0;
  const sections = [current];
  lines.forEach((line, index) => {
    if (line.kind !== "heading") return;
    const role = roleOf(line);
    // "Last time" quotes other sections under their own headings.
    const mayNest = current.role === "last" || (current.role !== null && role === null);
    if (mayNest && line.marker.length > depth) return;
    current.end = index;
    current = { role, start: index, end: lines.length };
    depth = line.marker.length;
    sections.push(current);
  });
  return sections.filter((section) => section.end > section.start);
}

export function filledLines(lines: readonly Line[]): Line[] {
  return lines.filter((line) => !isBlank(line.text));
}
