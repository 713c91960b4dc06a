import type { Shares } from "./shares";

export const shares: Shares = {
  listen(receive) {
    const query = new URLSearchParams(location.search);
    if (!["title", "text", "url"].some((name) => query.has(name))) return;
    const part = (name: string): string => query.get(name) ?? "";
    void receive({ title: part("title"), text: part("text"), url: part("url") }).then(() =>
      history.replaceState(null, "", location.pathname),
    );
  },
  // A page cannot switch to another app.
  returnToSource: () => undefined,
};
