import type { Note } from "@/core/notebook/records";

export const ALL_CATEGORIES = Symbol("all categories");

/** A category's id, null for Uncategorized, or every category. */
export type CategoryFilter = string | null | typeof ALL_CATEGORIES;

export interface Found {
  notes: readonly Note[];
  /** Matches that the category filter hides. */
  elsewhere: number;
}

// An indexed loop, because on Hermes a callback per note costs as much as the comparison.
function containing(notes: readonly Note[], word: string): Note[] {
  const matches: Note[] = [];
  for (let index = 0, count = notes.length; index < count; index++) {
    const note = notes[index] as Note;
    if (note.searchText.includes(word)) matches.push(note);
  }
  return matches;
}

/** Substring search with no index. A query that extends the last one rescans only its matches. */
export class NoteFinder {
  private last = {
    notes: [] as readonly Note[],
    words: [] as readonly string[],
    matches: [] as readonly Note[],
  };

  find(notes: readonly Note[], words: readonly string[], category: CategoryFilter): Found {
    const { last } = this;
    const narrows =
      notes === last.notes && last.words.every((old) => words.some((word) => word.includes(old)));
    const matches = words
      .filter((word) => !(narrows && last.words.includes(word)))
      .sort((a, b) => b.length - a.length)
      .reduce(containing, narrows ? last.matches : notes);
    this.last = { notes, words, matches };

    if (category === ALL_CATEGORIES) return { notes: matches, elsewhere: 0 };
    const shown = matches.filter((note) => note.categoryId === category);
    return { notes: shown, elsewhere: matches.length - shown.length };
  }
}
