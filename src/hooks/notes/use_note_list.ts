import { useState } from "react";

import { type ListEntry, withPeriods } from "@/core/notes/note_periods";
import { ALL_CATEGORIES, type CategoryFilter, NoteFinder } from "@/core/search/note_finder";
import { queryWords } from "@/core/search/search_text";
import { useNotebook } from "@/hooks/notebook/use_notebook";
import { useToday } from "@/hooks/use_today";

// The list lays out every row it is given, so it is given them a page at a time.
const FIRST_PAGE = 40;
const LATER_PAGES = 120;

interface NoteListState {
  entries: readonly ListEntry[];
  /** False for a moment after launch, while older notes are being read. */
  isWhole: boolean;
  words: readonly string[];
  filter: CategoryFilter;
  hasUncategorized: boolean;
  /** Matches that the chosen chip hides. */
  elsewhere: number;
  search(query: string): void;
  choose(filter: CategoryFilter): void;
  showMore(): void;
}

export function useNoteList(): NoteListState {
  const [finder] = useState(() => new NoteFinder());
  const [words, setWords] = useState<readonly string[]>([]);
  const [chosen, setChosen] = useState<CategoryFilter>(ALL_CATEGORIES);
  const [shown, setShown] = useState(FIRST_PAGE);
  const search = (query: string): void => {
    setWords(queryWords(query));
    setShown(FIRST_PAGE);
  };
  const choose = (next: CategoryFilter): void => {
    setChosen(next);
    setShown(FIRST_PAGE);
  };
  const today = useToday();
  const notes = useNotebook((notebook) => notebook.notes.listSoFar());
  const isWhole = useNotebook((notebook) => notebook.notes.isWhole);
  const isCategory = useNotebook(
    (notebook) => typeof chosen === "string" && Boolean(notebook.categories.get(chosen)),
  );

  const hasUncategorized = notes.some((note) => note.categoryId === null);
  const filter = isCategory || (chosen === null && hasUncategorized) ? chosen : ALL_CATEGORIES;
  const found = finder.find(notes, words, filter, shown);
  const page = found.notes;
  const isSearching = words.length > 0;
  return {
    entries: isSearching ? page : withPeriods(page, today),
    isWhole,
    words,
    filter,
    hasUncategorized,
    elsewhere: isWhole ? found.elsewhere : 0,
    search,
    choose,
    showMore: () => setShown(Math.max(shown, page.length + LATER_PAGES)),
  };
}
