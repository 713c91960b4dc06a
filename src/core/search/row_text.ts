import type { Note } from "@/core/notebook/records";
import { summaryOf } from "@/core/notes/note_summary";
import type { Progress } from "@/core/notes/practice";

import { type Stretch, matchRanges, stretchesOf } from "./highlight";
import { matchSnippet } from "./snippet";

interface RowText {
  title: Stretch[];
  snippet: Stretch[];
  progress: Progress | null;
}

export function highlighted(text: string, words: readonly string[]): Stretch[] {
  return stretchesOf(text, matchRanges(text, words));
}

/** What a row of the notes list says, given the words being searched for. */
export function rowText(note: Note, words: readonly string[]): RowText {
  const { title, snippet, progress } = summaryOf(note);
  const match = words.length > 0 ? matchSnippet(note, words) : null;
  // A short line that the title already shows needs no second showing.
  const repeatsTitle =
    match
      ?.map((stretch) => stretch.text)
      .join("")
      .trim() === title;
  return {
    title: highlighted(title, words),
    snippet: match && !repeatsTitle ? match : highlighted(snippet, words),
    progress,
  };
}
