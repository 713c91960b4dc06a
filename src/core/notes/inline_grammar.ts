import { findLink } from "@/core/links/find_links";

interface Span {
  text: string;
  bold: boolean;
  /** The span is a link, and its text is the address. */
  link: boolean;
}

// No word-boundary rule, unlike Markdown's, which leaves **「左肩」**を unbolded.
const BOLD = /(?:\*\*|＊＊)([^\s*＊](?:[*＊]?[^*＊])*?)(?:\*\*|＊＊)/g;

function mayBeBold(text: string): boolean {
  return text.includes("**") || text.includes("＊＊");
}

function appendSpans(spans: Span[], text: string, bold: boolean): void {
  let at = 0;
  if (text.includes("://")) {
    for (let link = findLink(text); link; link = findLink(text, at)) {
      if (link.start > at) spans.push({ text: text.slice(at, link.start), bold, link: false });
      spans.push({ text: link.url, bold, link: true });
      at = link.end;
    }
  }
  if (at < text.length) spans.push({ text: text.slice(at), bold, link: false });
}

/** The stretches of a line's text, where every second one is bold. */
export function splitAtBold(text: string): string[] {
  return mayBeBold(text) ? text.split(BOLD) : [text];
}

export function parseInline(text: string): Span[] {
  const spans: Span[] = [];
  splitAtBold(text).forEach((stretch, index) => appendSpans(spans, stretch, index % 2 === 1));
  return spans;
}

/** A line's text as the reader sees it. */
export function plainText(text: string): string {
  return mayBeBold(text) ? splitAtBold(text).join("") : text;
}
