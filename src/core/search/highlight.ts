import type { TextSelection } from "@/core/notebook/records";
import { fold } from "@/core/text/fold";

// Marks that fold into the character before them, as in the half-width ﾊﾞ.
const MAY_MERGE = /[\u0300-\u036f]|[\u1160-\u11ff]|\u3099|\u309a|\uff9e|\uff9f/;
const CLUSTER = new RegExp(
  `(?:[\\ud800-\\udbff][\\udc00-\\udfff]|[^])(?:${MAY_MERGE.source})*`,
  "g",
);

export interface Stretch {
  text: string;
  isMatch: boolean;
}

/** For each position in the folded text, the cluster of `text` that it came from. */
function sourcesOf(text: string): TextSelection[] {
  const sources: TextSelection[] = [];
  let start = 0;
  for (const cluster of text.match(CLUSTER) ?? []) {
    const source = { start, end: start + cluster.length };
    for (let left = cluster.normalize("NFKC").toLowerCase().length; left > 0; left--) {
      sources.push(source);
    }
    start = source.end;
  }
  return sources;
}

/** Where the words are in `text`, in order and without overlaps. */
export function matchRanges(
  text: string,
  words: readonly string[],
  folded: string = words.length > 0 ? fold(text) : "",
): TextSelection[] {
  const found: TextSelection[] = [];
  words.forEach((word) => {
    for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + word.length)) {
      found.push({ start: at, end: at + word.length });
    }
  });
  if (found.length === 0) return found;

  const isAligned = folded.length === text.length && !MAY_MERGE.test(text);
  const sources = isAligned ? null : sourcesOf(text);
  const ranges: TextSelection[] = [];
  found
    .sort((a, b) => a.start - b.start)
    .forEach((range) => {
      const start = sources?.[range.start]?.start ?? range.start;
      const end = sources?.[range.end - 1]?.end ?? range.end;
      const previous = ranges[ranges.length - 1];
      if (previous && start <= previous.end) previous.end = Math.max(previous.end, end);
      else ranges.push({ start, end });
    });
  return ranges;
}

/** The text from `from` up to `to`, cut where the ranges begin and end. */
export function stretchesOf(
  text: string,
  ranges: readonly TextSelection[],
  from = 0,
  to: number = text.length,
): Stretch[] {
  const stretches: Stretch[] = [];
  let at = from;
  const takeUpTo = (position: number, isMatch: boolean): void => {
    const end = Math.min(position, to);
    if (end <= at) return;
    stretches.push({ text: text.slice(at, end), isMatch });
    at = end;
  };
  ranges.forEach((range) => {
    takeUpTo(range.start, false);
    takeUpTo(range.end, true);
  });
  takeUpTo(to, false);
  return stretches;
}
