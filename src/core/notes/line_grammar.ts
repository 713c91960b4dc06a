export type LineKind = "text" | "heading" | "key" | "bullet" | "number" | "check";

/** `indent + marker + text` is the line exactly as it was typed. */
export interface Line {
  kind: LineKind;
  indent: string;
  marker: string;
  text: string;
}

const GAP = "[ \\t\\u3000]";
// A Japanese keyboard types ー or − for the hyphen.
const DASH = "[-－ー−]";
// ・・・ is an ellipsis.
const DOT = "[・･](?![・･])";
const DIGIT = "[0-9０-９]";
const MARKED_LINE = new RegExp(
  `^(${GAP}*)(?:` +
    [
      `((?:${DASH}${GAP}|${DOT}${GAP}?)[\\[［][ \\u3000xXｘＸ][\\]］](?:${GAP}|$))`,
      `(${DASH}${GAP}|${DOT}${GAP}?)`,
      `([#＃]{1,6}${GAP})`,
      `([>＞]${GAP})`,
      `(${DIGIT}{1,3}(?:[.．]${GAP}|．(?!${DIGIT})))`,
    ].join("|") +
    ")",
);
const TICKED = /[xXｘＸ]/;

export function parseLine(source: string): Line {
  const parts = MARKED_LINE.exec(source);
  if (!parts) return { kind: "text", indent: "", marker: "", text: source };
  const indent = parts[1] ?? "";
  const length = parts[0].length;
  return {
    kind: kindOf(parts),
    indent,
    marker: source.slice(indent.length, length),
    text: source.slice(length),
  };
}

function kindOf(parts: RegExpExecArray): LineKind {
  if (parts[2]) return "check";
  if (parts[3]) return "bullet";
  if (parts[4]) return "heading";
  return parts[5] ? "key" : "number";
}

export function splitLines(body: string): string[] {
  return body.includes("\r") ? body.split(/\r?\n/) : body.split("\n");
}

export function parseBody(body: string): Line[] {
  return splitLines(body).map(parseLine);
}

export function lineEndingOf(body: string): string {
  return body.includes("\r\n") ? "\r\n" : "\n";
}

export function formatLine(line: Line): string {
  return line.indent + line.marker + line.text;
}

export function isTicked(line: Line): boolean {
  return line.kind === "check" && TICKED.test(line.marker);
}

export function withTick(line: Line, ticked: boolean): Line {
  return { ...line, marker: line.marker.replace(/([[［])./, ticked ? "$1x" : "$1 ") };
}

export function isListItem(line: Line): boolean {
  return line.kind === "bullet" || line.kind === "number" || line.kind === "check";
}

/** The start of the list item after this one, in the same style. */
export function nextItemPrefix(line: Line): string {
  if (line.kind !== "number") return line.indent + withTick(line, false).marker;
  const marker = line.marker.replace(/[0-9０-９]+/, (digits) => {
    const plain = digits.normalize("NFKC");
    const next = String(Number(plain) + 1);
    return plain === digits
      ? next
      : next.replace(/\d/g, (digit) => "０１２３４５６７８９".charAt(+digit));
  });
  return line.indent + marker;
}
