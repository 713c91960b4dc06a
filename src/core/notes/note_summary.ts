import type { Note } from "@/core/notebook/records";
import { isBlank } from "@/core/text/length";

import { plainText } from "./inline_grammar";
import { type Line, parseBody } from "./line_grammar";
import { type Progress, progressOf } from "./practice";
import { roleOf, sectionsOf } from "./sections";

// More than two lines of a row can show, at any width.
export const EXCERPT_LENGTH = 160;

interface NoteSummary {
  /** Empty for a note that has only photos. */
  title: string;
  snippet: string;
  progress: Progress | null;
}

const summaries = new WeakMap<Note, NoteSummary>();

function excerpt(line: Line | undefined): string {
  return line ? plainText(line.text).trim().slice(0, EXCERPT_LENGTH) : "";
}

export function givenTitle(note: Note): string {
  return note.title || note.preview?.title || "";
}

/** The line that names a note without a title. A template's heading says too little for that. */
function titleLine(lines: readonly Line[]): Line | undefined {
  return lines.find((line) => !isBlank(line.text) && roleOf(line) === null);
}

function summarize(note: Note): NoteSummary {
  const all = parseBody(note.body);
  // "Last time" quotes another note, so it says nothing about this one.
  const quoted = note.body.includes("## ")
    ? sectionsOf(all).find(({ role }) => role === "last")
    : undefined;
  const lines = quoted ? [...all.slice(0, quoted.start), ...all.slice(quoted.end)] : all;
  const title = givenTitle(note);
  const first = title ? undefined : titleLine(lines);
  const isSnippet = (line: Line): boolean =>
    line !== first && line.kind !== "heading" && !isBlank(line.text) && line.text !== title;
  const snippet =
    lines.find((line) => line.kind === "key" && isSnippet(line)) ?? lines.find(isSnippet);
  return { title: title || excerpt(first), snippet: excerpt(snippet), progress: progressOf(all) };
}

export function summaryOf(note: Note): NoteSummary {
  const summary = summaries.get(note) ?? summarize(note);
  summaries.set(note, summary);
  return summary;
}
