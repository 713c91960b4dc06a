import { Autolinker } from "autolinker";

import { LIMITS } from "@/core/limits";

import { parseWebUrl } from "./web_url";

export interface FoundLink {
  url: string;
  start: number;
  end: number;
}

// A link never runs past a space, a quote, CJK punctuation, a symbol or an emoji.
const CANDIDATE =
  /https?:\/\/[^\s<>"`\u00ab\u00bb\u2000-\u2bff\u3001-\u3004\u3008-\u303f\ud800-\udfff\ufe10-\ufe6f\uff01-\uff0f\uff1a-\uff20\uff3b-\uff40\uff5b-\uff64\ufffc]+/gi;
const CJK = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\uff66-\uff9f]/;
// Japanese has no spaces. It belongs to the link where it starts a path segment or a value, or
// follows a short prefix as in /7番アイアン. After a host, a token or a word it is the sentence.
const ENDS_IN_HOST_OR_TOKEN = /^https?:\/\/[^/?#]+$|[\w-]{4}[a-z\d]$|[\w-]{11}$|==$|=[\w-]+=$/i;
const ENDS_IN_WORD = /[a-z\d)]$/i;
const HIRAGANA = /[ぁ-ん]/;
// Autolinker takes these for punctuation, but share tokens end in them.
const TOKEN_TAIL = /^[-_=]+/;

const linker = new Autolinker({
  urls: { schemeMatches: true, tldMatches: false, ipV4Matches: false },
  email: false,
  phone: false,
});

function beforeSentence(candidate: string): string {
  const at = candidate.search(CJK);
  if (at < 0) return candidate;
  const ascii = candidate.slice(0, at);
  const next = candidate.charAt(at);
  const isSentence =
    next === "を" ||
    ENDS_IN_HOST_OR_TOKEN.test(ascii) ||
    (HIRAGANA.test(next) && ENDS_IN_WORD.test(ascii));
  return isSentence ? ascii : candidate;
}

function linkAtStartOf(candidate: string): string | null {
  if (candidate.length > LIMITS.url) return null;
  const text = beforeSentence(candidate);
  // Autolinker stops at letters that it does not know, such as ー, so it is shown plain ones.
  const [match] = linker.parse(text.replace(/[^!-~]/g, "a"));
  if (match?.getOffset() !== 0) return null;
  const length = match.getMatchedText().length;
  const url = text.slice(0, length) + (TOKEN_TAIL.exec(text.slice(length))?.[0] ?? "");
  return parseWebUrl(url) ? url : null;
}

/** The first http(s) link at or after `from`. */
export function findLink(text: string, from = 0): FoundLink | null {
  CANDIDATE.lastIndex = from;
  for (let found = CANDIDATE.exec(text); found; found = CANDIDATE.exec(text)) {
    const url = linkAtStartOf(found[0]);
    if (url) return { url, start: found.index, end: found.index + url.length };
  }
  return null;
}
