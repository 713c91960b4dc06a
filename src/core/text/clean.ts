import { clip, isBlank } from "./length";

/** Text as it is stored: what was typed, less dictation's placeholder. Whitespace alone is empty. */
export function cleanText(text: string): string {
  return isBlank(text) ? "" : text.replace(/\ufffc/g, "");
}

export function cleanLine(text: string): string {
  return cleanText(text)
    .replace(/[ \t\r\n\f]+/g, " ")
    .trim();
}

/** Text from a web page, which is cut to its limit rather than refused. */
export function fetchedLine(text: string | null | undefined, limit: number): string {
  return clip(cleanLine(text ?? ""), limit).trim();
}
