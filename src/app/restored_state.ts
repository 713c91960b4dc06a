import type { InitialState } from "@react-navigation/native";

import type { Notebook } from "@/core/notebook/notebook";

/** The screens to start on: every editor that has a draft, with any waiting share on top. */
export function restoredState({ notes, noteDrafts, roundDrafts, shares }: Notebook): InitialState {
  const roundEditors = roundDrafts
    .list()
    .map(({ id }) => ({ name: "RoundEditor", params: { id } }));
  const rounds = { name: "Rounds", state: { routes: [{ name: "RoundList" }, ...roundEditors] } };
  const noteEditors = noteDrafts.list().flatMap(({ id }) =>
    (notes.get(id) ? ["NoteDetail", "NoteEditor"] : ["NoteEditor"]).map((name) => ({
      name,
      params: { id },
    })),
  );
  return {
    routes: [
      { name: "Tabs", state: roundEditors.length > 0 ? { routes: [rounds] } : undefined },
      ...noteEditors,
      ...(shares.list().length > 0 ? [{ name: "Capture" }] : []),
    ],
  };
}
