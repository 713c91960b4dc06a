import type { Note } from "@/core/notebook/records";
import { plainText } from "@/core/notes/inline_grammar";
import { parseBody } from "@/core/notes/line_grammar";
import { fold } from "@/core/text/fold";

/** One line for the title, one for each line of the body without its markers, then the link's. */
export function withSearchText<Source extends Pick<Note, "title" | "body" | "preview">>(
  note: Source,
): Source & { searchText: string } {
  const lines = [
    note.title.replace(/\n/g, " "),
    ...parseBody(note.body).map((line) => plainText(line.text)),
    note.preview?.title ?? "",
    note.preview?.siteName ?? "",
  ];
  return { ...note, searchText: fold(lines.join("\n")) };
}

export function queryWords(query: string): string[] {
  return Array.from(new Set(fold(query).split(/\s+/))).filter(Boolean);
}
