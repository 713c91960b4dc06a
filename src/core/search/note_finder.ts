import type { Note } from "@/core/notebook/records";

export const ALL_CATEGORIES = Symbol("all categories");

/** A category's id, null for Uncategorized, or every category. */
export type CategoryFilter = string | null | typeof ALL_CATEGORIES;

interface Found {
  /** The first matches, up to the limit. */
  notes: readonly Note[];
  /** Matches of the words that the category filter hides. */
  elsewhere: number;
}

/** Every match among the notes before `scanned`. */
interface Scan {
  notes: readonly Note[];
  words: readonly string[];
  matches: Note[];
  scanned: number;
}

// An indexed loop, because on Hermes a callback per note costs as much as the comparison.
function collect(scan: Scan, notes: readonly Note[], from: number, limit: number): number {
  const { matches } = scan;
  const [rarest = "", ...others] = [...scan.words].sort((a, b) => b.length - a.length);
  const hasOthers = (text: string): boolean => others.every((word) => text.includes(word));
  if (matches.length >= limit) return from;
  for (let index = from, count = notes.length; index < count; index++) {
    const note = notes[index] as Note;
    if (!note.searchText.includes(rarest)) continue;
    if (others.length > 0 && !hasOthers(note.searchText)) continue;
    if (matches.push(note) >= limit) return index + 1;
  }
  return notes.length;
}

/**
 * Substring search with no index. It reads only as far as the page needs, and a query that extends
 * the last one goes on from where that stopped, so typing a word scans the notebook once at most.
 */
export class NoteFinder {
  private last: Scan = { notes: [], words: [], matches: [], scanned: 0 };

  find(
    notes: readonly Note[],
    words: readonly string[],
    category: CategoryFilter,
    limit: number,
  ): Found {
    if (category === ALL_CATEGORIES) {
      return { notes: this.matching(notes, words, limit).slice(0, limit), elsewhere: 0 };
    }
    const matches = this.matching(notes, words, Infinity);
    const shown: Note[] = [];
    let elsewhere = 0;
    for (let index = 0, count = matches.length; index < count; index++) {
      const note = matches[index] as Note;
      if (note.categoryId !== category) elsewhere++;
      else if (shown.length < limit) shown.push(note);
      else if (words.length === 0) break;
    }
    return { notes: shown, elsewhere: words.length > 0 ? elsewhere : 0 };
  }

  private matching(
    notes: readonly Note[],
    words: readonly string[],
    limit: number,
  ): readonly Note[] {
    if (words.length === 0) return notes;
    const { last } = this;
    const scan: Scan = { notes, words, matches: [], scanned: 0 };
    if (
      notes === last.notes &&
      last.words.every((old) => words.some((word) => word.includes(old)))
    ) {
      collect(scan, last.matches, 0, Infinity);
      scan.scanned = last.scanned;
    }
    scan.scanned = collect(scan, notes, scan.scanned, limit);
    this.last = scan;
    return scan.matches;
  }
}
