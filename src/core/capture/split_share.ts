import { findLink } from "@/core/links/find_links";
import { parseWebUrl } from "@/core/links/web_url";
import { cleanLine, cleanText } from "@/core/text/clean";

/** What the source app sent. Any part may be empty. */
export interface SharedContent {
  title: string;
  text: string;
  url: string;
}

interface SplitShare {
  url: string | null;
  text: string;
  pageTitle: string;
}

const ENCLOSING_PAIRS = new Set(["()", "[]", "<>", '""', "“”", "（）", "「」", "『』", "【】"]);

function without(text: string, start: number, end: number): string {
  const enclosed = Number(ENCLOSING_PAIRS.has(text.charAt(start - 1) + text.charAt(end)));
  const before = text.slice(0, start - enclosed);
  const after = text.slice(end + enclosed);
  // The link stood between two gaps, and one is enough.
  const gap = /\s/.test(before.slice(-1)) ? /^[ \u3000]+/ : /^$/;
  return before + after.replace(before.endsWith("\n") ? /^[ \u3000]*\r?\n?/ : gap, "");
}

function takeLink(text: string, wanted: string | null): { url: string | null; rest: string } {
  const link = findLink(text);
  if (!link || (wanted !== null && link.url !== wanted)) return { url: wanted, rest: text };
  return { url: link.url, rest: without(text, link.start, link.end) };
}

/** The first link becomes the note's URL, and everything else is kept as text. */
export function splitShare(content: SharedContent): SplitShare {
  const sentUrl = content.url.trim();
  const url = parseWebUrl(sentUrl) ? sentUrl : null;
  const first = takeLink(url ? content.text : `${content.text}\n${sentUrl}`, url);
  // An app can send the link both by itself and inside its words.
  const text = takeLink(first.rest, first.url);
  const title = takeLink(content.title, text.url);
  return { url: title.url, text: cleanText(text.rest).trim(), pageTitle: cleanLine(title.rest) };
}
