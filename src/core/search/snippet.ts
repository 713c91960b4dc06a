import type { Note } from "@/core/notebook/records";
import { plainText } from "@/core/notes/inline_grammar";
import { parseLine, splitLines } from "@/core/notes/line_grammar";
import { EXCERPT_LENGTH } from "@/core/notes/note_summary";

import { type Stretch, matchRanges, stretchesOf } from "./highlight";

// Little enough that the match stays in sight. Full-width text takes twice the room.
const LEAD_IN = 26;
const FULL_WIDTH = /[\u3000-\uffff]/;
const ELLIPSIS: Stretch = { text: "…", isMatch: false };

function startBefore(text: string, match: number): number {
  const leadIn = FULL_WIDTH.test(text.slice(Math.max(0, match - LEAD_IN), match))
    ? LEAD_IN / 2
    : LEAD_IN;
  if (match <= leadIn) return 0;
  // At a word where there is one, and never in the middle of an emoji.
  const skipped = /^.*? |^[\udc00-\udfff]/.exec(text.slice(match - leadIn, match));
  return match - leadIn + (skipped?.[0].length ?? 0);
}

function around(text: string, folded: string, words: readonly string[]): Stretch[] {
  const ranges = matchRanges(text, words, folded);
  const from = startBefore(text, ranges[0]?.start ?? 0);
  const stretches = stretchesOf(text, ranges, from, Math.min(text.length, from + EXCERPT_LENGTH));
  if (from > 0) stretches.unshift(ELLIPSIS);
  return stretches;
}

/**
 * The first line below the row's title that holds a word, cut to the match. Null when the words
 * are only in the title or the site's name, which the row shows anyway.
 */
export function matchSnippet(note: Note, words: readonly string[]): Stretch[] | null {
  const { searchText } = note;
  const bodyStart = searchText.indexOf("\n") + 1;
  const at = words.reduce((first, word) => {
    const found = searchText.indexOf(word, bodyStart);
    return found >= 0 && found < first ? found : first;
  }, Infinity);
  const lineEnd = at === Infinity ? -1 : searchText.indexOf("\n", at);
  if (lineEnd < 0) return null;

  const foldedLines = searchText.slice(bodyStart, lineEnd).split("\n");
  const folded = foldedLines[foldedLines.length - 1] ?? "";
  const source = splitLines(note.body)[foldedLines.length - 1];
  if (source !== undefined) return around(plainText(parseLine(source).text), folded, words);
  return note.preview ? around(note.preview.title, folded, words) : null;
}
