import type { Language } from "@/core/language";
import { cleanText } from "@/core/text/clean";
import { isBlank } from "@/core/text/length";

import {
  type Line,
  formatLine,
  isListItem,
  isTicked,
  lineEndingOf,
  nextItemPrefix,
  parseBody,
  parseLine,
  splitLines,
  withTick,
} from "./line_grammar";
import { type SectionRole, filledLines, headingText, holdsChecklist, sectionsOf } from "./sections";
import { templateBody } from "./templates";

const RESULT_ROLES: readonly SectionRole[] = ["worked", "next"];

export interface Progress {
  done: number;
  total: number;
}

function drillsIn(lines: readonly Line[]): Line[] {
  return filledLines(lines.filter((line) => line.kind === "check"));
}

export function progressOf(lines: readonly Line[]): Progress | null {
  const drills = drillsIn(lines);
  return drills.length > 0 ? { done: drills.filter(isTicked).length, total: drills.length } : null;
}

/** Changes the one character between the brackets. */
export function toggleTick(body: string, lineIndex: number): string {
  const pieces = body.split(/(\r?\n)/);
  const line = parseLine(pieces[lineIndex * 2] ?? "");
  if (line.kind !== "check") return body;
  pieces[lineIndex * 2] = formatLine(withTick(line, !isTicked(line)));
  return pieces.join("");
}

/** Adds text to the section whose heading is at `headingIndex`, or with null to the note's end. */
export function addLine(body: string, headingIndex: number | null, typed: string): string {
  const added = splitLines(cleanText(typed).trim());
  if (isBlank(body)) return added.join("\n");
  const lines = parseBody(body);
  const section = sectionsOf(lines).find(({ start }) => start === headingIndex);
  const { role, start, end } = section ?? { role: null, start: 0, end: lines.length };

  const lastFilled = filledLines(lines.slice(start, end)).pop();
  const at = lastFilled ? lines.indexOf(lastFilled) + 1 : start;
  const placeholder = at < end ? lines[at] : undefined;
  let previous = section && lastFilled && isListItem(lastFilled) ? lastFilled : null;
  const items = added.map((text) => {
    if (parseLine(text).kind !== "text" || isBlank(text)) return text;
    const prefix = previous ? nextItemPrefix(previous) : holdsChecklist(role) ? "- [ ] " : "";
    previous &&= parseLine(prefix + text);
    return prefix + text;
  });

  const sources = lines.map(formatLine);
  const fillsPlaceholder =
    placeholder && (isListItem(placeholder) || lastFilled?.kind === "heading");
  sources.splice(at, fillsPlaceholder ? 1 : 0, ...items);
  return sources.join(lineEndingOf(body));
}

function asQuoted(line: Line): string {
  if (line.kind === "check") return `${line.indent}- ${line.text}`;
  return line.kind === "heading" ? `### ${line.text}` : formatLine(line);
}

/** The next practice: the source's results on top, then its drills unticked. */
export function nextPracticeBody(source: string, language: Language): string {
  const lines = parseBody(source);
  const sections = sectionsOf(lines).filter(({ role }) => role !== "last");

  const results = RESULT_ROLES.flatMap((role) => {
    const written = sections
      .filter((section) => section.role === role)
      .flatMap(({ start, end }) => filledLines(lines.slice(start + 1, end)));
    return written.length > 0
      ? [`## ${headingText(role, language)}`, ...written.map(asQuoted)]
      : [];
  });
  const drills = sections
    .flatMap(({ start, end }) => drillsIn(lines.slice(start, end)))
    .map((line) => formatLine(withTick(line, false)));

  const lastTime = results.length > 0 ? [`# ${headingText("last", language)}`, ...results, ""] : [];
  return [...lastTime, templateBody("practice", language, drills.join("\n") || undefined)].join(
    "\n",
  );
}
