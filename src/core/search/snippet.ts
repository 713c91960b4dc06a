import type { Note } from "@/core/notebook/records";
import { plainText } from "@/core/notes/inline_grammar";
import { parseLine, splitLines } from "@/core/notes/line_grammar";
import { EXCERPT_LENGTH } from "@/core/notes/note_summary";

import { type Stretch, matchRanges, stretchesOf } from "./highlight";

// Few enough that a match shows on the first line, in full-width text too.
const LEAD_IN = 14;
const ELLIPSIS: Stretch = { text: "…", isMatch: false };

function around(text: string, folded: string, words: readonly string[]): Stretch[] {
  const ranges = matchRanges(text, words, folded);
  const first = ranges[0]?.start ?? 0;
  if (first <= LEAD_IN * 1.5)
    return stretchesOf(text, ranges, 0, Math.min(text.length, EXCERPT_LENGTH));

  const lead = text.slice(first - LEAD_IN, first);
  // Start at a word where there is one, and never in the middle of an emoji.
  const from = first - LEAD_IN + (/^.*? |^[\udc00-\udfff]/.exec(lead)?.[0].length ?? 0);
  return [
    ELLIPSIS,
    ...stretchesOf(text, ranges, from, Math.min(text.length, from + EXCERPT_LENGTH)),
  ];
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
