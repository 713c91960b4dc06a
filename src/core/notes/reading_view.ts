import { matchRanges } from "@/core/search/highlight";
import { isBlank } from "@/core/text/length";

import { plainText } from "./inline_grammar";
import { parseLine, splitLines } from "./line_grammar";
import { type Progress, progressOf } from "./practice";
import { sectionsOf } from "./sections";

export interface ReadingSection {
  /** Whether its heading offers to add a line. */
  takesLines: boolean;
  lines: { index: number; source: string }[];
}

export interface ReadingView {
  keyPoints: string[];
  sections: ReadingSection[];
  progress: Progress | null;
  /** Where "Add a line" goes in a note that ends in a template's section. Null is the very end. */
  usualHeading: number | null;
}

/** How a body is laid out for reading: the key points on top, then a card for each section. */
export function readingView(body: string): ReadingView {
  const sources = splitLines(body);
  const lines = sources.map(parseLine);
  // Key points that open the note are on top already, and are not shown twice.
  const opening = lines.findIndex((line) => line.kind !== "key" && !isBlank(line.text));
  const isFilled = (index: number): boolean => !isBlank(lines[index]?.text ?? "");

  const parts = sectionsOf(lines);
  const last = parts[parts.length - 1];
  const usual = last?.role ? (parts.find(({ role }) => role === "worked") ?? last) : undefined;
  const sections = parts.flatMap(({ role, start, end }) => {
    const shown: ReadingSection["lines"] = [];
    for (let index = Math.max(start, opening); opening >= 0 && index < end; index++) {
      // Of several blank lines, one makes the gap.
      if (isFilled(index) || (shown.length > 0 && isFilled(index - 1)))
        shown.push({ index, source: sources[index] ?? "" });
    }
    if (!isFilled(shown[shown.length - 1]?.index ?? -1)) shown.pop();
    return shown.length > 0 ? { takesLines: role !== null && role !== "last", lines: shown } : [];
  });
  const keyPoints = lines.filter((line) => line.kind === "key" && !isBlank(line.text));
  return {
    keyPoints: keyPoints.map((line) => line.text),
    sections,
    progress: progressOf(lines),
    usualHeading: usual?.start ?? null,
  };
}

/** The first line with a match, and how far through that line the match is, from 0 to 1. */
export function firstMatch(
  view: ReadingView,
  words: readonly string[],
): { index: number; depth: number } | null {
  if (words.length === 0) return null;
  for (const { index, source } of view.sections.flatMap((section) => section.lines)) {
    const text = plainText(parseLine(source).text);
    const [range] = matchRanges(text, words);
    if (range) return { index, depth: range.start / text.length };
  }
  return null;
}
