import { Autolinker } from "autolinker";

import { LIMITS } from "@/core/limits";

import { siteOf } from "./sites";
import { parseWebUrl } from "./web_url";

interface FoundLink {
  url: string;
  start: number;
  end: number;
}

// A link never runs past a space, a quote, CJK punctuation, a symbol or an emoji.
const NEVER_IN_LINK =
  '\\s<>"`«»\\u2000-\\u2bff、-〄〈-〿\\ud800-\\udfff\\ufe10-\\ufe6f！-／：-＠［-｀｛-､\\ufffc';
const CJK = "\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af\\uff66-\\uff9f";
const UP_TO_CJK = new RegExp(`https?://[^${NEVER_IN_LINK}${CJK}]+`, "gi");
const FROM_CJK = new RegExp(`[${CJK}][^${NEVER_IN_LINK}]*`, "y");
// Japanese has no spaces. It belongs to the link where it starts a path segment or a value, or
// follows a short prefix as in /7番アイアン. After a host, a token or a word it is the sentence.
const ENDS_IN_HOST_OR_TOKEN = /^https?:\/\/[^/?#]+$|[\w-]{4}[a-z\d]$|[\w-]{11}$|==$|=[\w-]+=$/i;
const ENDS_IN_WORD = /[a-z\d)]$/i;
// On the sites that we know, only a search, a tag or a channel has such a name.
const OPENS_A_NAME = /([=@]|\/(hashtag|tags?|c)\/)[^/?&]{0,4}$/;
const HOST = /\/\/([^/?#]+)/;
const HIRAGANA = /[ぁ-ん]/;
// Autolinker takes these for punctuation, but share tokens end in them.
const TOKEN_TAIL = /^[-_=]+/;

const linker = new Autolinker({
  urls: { schemeMatches: true, tldMatches: false, ipV4Matches: false },
  email: false,
  phone: false,
});

/** The CJK text at `at`, if it carries on the link that begins with `head`. */
function cjkTail(head: string, text: string, at: number): string {
  const next = text.charAt(at);
  const isSentence =
    next === "を" ||
    (!OPENS_A_NAME.test(head) && siteOf(HOST.exec(head)?.[1]?.toLowerCase() ?? "") !== undefined) ||
    ENDS_IN_HOST_OR_TOKEN.test(head) ||
    (HIRAGANA.test(next) && ENDS_IN_WORD.test(head));
  FROM_CJK.lastIndex = at;
  return isSentence ? "" : (FROM_CJK.exec(text)?.[0] ?? "");
}

function linkAtStartOf(text: string): string | null {
  if (text.length > LIMITS.url) return null;
  // Autolinker stops at letters that it does not know, such as ー, so it is shown plain ones.
  const [match] = linker.parse(text.replace(/[^!-~]/g, "a"));
  if (match?.getOffset() !== 0) return null;
  const length = match.getMatchedText().length;
  const url = text.slice(0, length) + (TOKEN_TAIL.exec(text.slice(length))?.[0] ?? "");
  return parseWebUrl(url) ? url : null;
}

/** The first http(s) link at or after `from`. */
export function findLink(text: string, from = 0): FoundLink | null {
  UP_TO_CJK.lastIndex = from;
  for (let found = UP_TO_CJK.exec(text); found; found = UP_TO_CJK.exec(text)) {
    const tail = cjkTail(found[0], text, UP_TO_CJK.lastIndex);
    const url = linkAtStartOf(found[0] + tail);
    if (url) return { url, start: found.index, end: found.index + url.length };
    UP_TO_CJK.lastIndex += tail.length;
  }
  return null;
}
