import type { TextSelection } from "@/core/notebook/records";
import { isBlank } from "@/core/text/length";

import { plainText, splitAtBold } from "./inline_grammar";
import { type Line, formatLine, isListItem, nextItemPrefix, parseLine } from "./line_grammar";

export interface TextState {
  text: string;
  selection: TextSelection;
}

const MARKERS = { check: "- [ ] ", bullet: "- ", heading: "# ", key: "> " } as const;
const BOLD_MARK = "**";

type LineCommand = keyof typeof MARKERS;

export function withCaret(text: string, at: number): TextState {
  return { text, selection: { start: at, end: at } };
}

function lineStart(text: string, at: number): number {
  return at === 0 ? 0 : text.lastIndexOf("\n", at - 1) + 1;
}

function lineEnd(text: string, at: number): number {
  const next = text.indexOf("\n", at);
  return next < 0 ? text.length : next;
}

function selectedLines({ text, selection }: TextState): {
  from: number;
  to: number;
  lines: Line[];
} {
  const endsAtLineStart = selection.end > selection.start && text[selection.end - 1] === "\n";
  const from = lineStart(text, selection.start);
  const to = lineEnd(text, selection.end - Number(endsAtLineStart));
  return { from, to, lines: text.slice(from, to).split("\n").map(parseLine) };
}

/** Gives the selected lines this marker, or takes it away when they all have it. */
export function toggleLines(state: TextState, command: LineCommand): TextState {
  const { text, selection } = state;
  const { from, to, lines } = selectedLines(state);
  const written = lines.filter((line) => !isBlank(formatLine(line)));
  const targets = new Set(written.length > 0 ? written : lines);
  const isRemoval = Array.from(targets).every((line) => line.kind === command);

  let { start, end } = selection;
  let markerAt = from;
  const changed = lines.map((line) => {
    const isKept = !targets.has(line) || (!isRemoval && line.kind === command);
    const marker = isKept ? line.marker : isRemoval ? "" : MARKERS[command];
    const at = markerAt + line.indent.length;
    const follow = (offset: number): number =>
      offset < at ? offset : Math.max(offset - line.marker.length, at) + marker.length;
    [start, end] = [follow(start), follow(end)];
    const source = formatLine({ ...line, marker });
    markerAt += source.length + 1;
    return source;
  });
  return {
    text: text.slice(0, from) + changed.join("\n") + text.slice(to),
    selection: { start, end },
  };
}

/** The bold stretch that holds the whole selection, marks included. */
function boldAround({ text, selection }: TextState): TextSelection | null {
  let at = lineStart(text, selection.start);
  const stretches = splitAtBold(text.slice(at, lineEnd(text, at)));
  for (const [index, stretch] of stretches.entries()) {
    const isBold = index % 2 === 1;
    const end = at + stretch.length + (isBold ? 2 * BOLD_MARK.length : 0);
    if (isBold && selection.start >= at && selection.end <= end) {
      if (selection.start < end && selection.end > at) return { start: at, end };
    }
    at = end;
  }
  return null;
}

function toggleBoldAtCaret(text: string, at: number): TextState {
  const mark = BOLD_MARK.length;
  const [before, after] = [text.slice(0, at), text.slice(at)];
  return before.endsWith(BOLD_MARK) && after.startsWith(BOLD_MARK)
    ? withCaret(before.slice(0, -mark) + after.slice(mark), at - mark)
    : withCaret(before + BOLD_MARK + BOLD_MARK + after, at + mark);
}

export function toggleBold(state: TextState): TextState {
  const { text, selection } = state;
  const mark = BOLD_MARK.length;
  const replace = ({ start, end }: TextSelection, content: string): TextState => ({
    text: text.slice(0, start) + content + text.slice(end),
    selection: { start, end: start + content.length },
  });

  const bold = boldAround(state);
  if (bold) {
    // At the end of bold words, the button means "go on in plain".
    if (selection.start === bold.end - mark) return withCaret(text, bold.end);
    const plain = replace(bold, text.slice(bold.start + mark, bold.end - mark));
    if (selection.start < selection.end) return plain;
    return withCaret(plain.text, Math.max(bold.start, selection.start - mark));
  }
  if (selection.start === selection.end) return toggleBoldAtCaret(text, selection.start);

  // Bold neither crosses a line nor takes in its marker.
  const first = parseLine(text.slice(lineStart(text, selection.start), selection.end));
  const start = Math.max(selection.start, selection.end - first.text.length);
  const lines = text
    .slice(start, selection.end)
    .split("\n")
    .map((source, index) =>
      index > 0 ? parseLine(source) : { ...first, indent: "", marker: "", text: source },
    );
  const isAllBold = lines.every((line) =>
    splitAtBold(line.text).every((stretch, index) => index % 2 === 1 || isBlank(stretch)),
  );
  const changed = lines.map((line) => {
    const plain = plainText(line.text);
    return formatLine({ ...line, text: isAllBold ? plain : plain.replace(/\S(.*\S)?/, "**$&**") });
  });
  return replace({ start, end: selection.end }, changed.join("\n"));
}

/**
 * What a list makes of a single inserted newline: the next item, or the list's end. Null for any
 * other change, so pasted and dictated text stays as it is.
 */
export function continueList(before: string, { text, selection }: TextState): TextState | null {
  const at = selection.start - 1;
  if (text.length !== before.length + 1 || text[at] !== "\n") return null;
  const [head, tail] = [text.slice(0, at), text.slice(at + 1)];
  if (head + tail !== before) return null;

  const from = lineStart(before, at);
  const line = parseLine(before.slice(from, lineEnd(before, at)));
  if (!isListItem(line) || at < from + line.indent.length + line.marker.length) return null;
  if (isBlank(line.text)) return withCaret(head.slice(0, from) + tail, from);
  const prefix = nextItemPrefix(line);
  return withCaret(`${head}\n${prefix}${tail}`, at + 1 + prefix.length);
}
