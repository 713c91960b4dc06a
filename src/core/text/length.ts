const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;
// Dictation leaves U+FFFC behind, and pasted text often carries zero-width spaces.
const VISIBLE = /[^\s\u200b\ufffc]/;
const NEAR_LIMIT = 0.9;

export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

export function overLimit(text: string, limit: number): number {
  return text.length <= limit ? 0 : Math.max(0, countCodePoints(text) - limit);
}

/** The text's length once it nears the limit, and null before. */
export function lengthNearLimit(text: string, limit: number): number | null {
  if (text.length < limit * NEAR_LIMIT) return null;
  const length = countCodePoints(text);
  return length < limit * NEAR_LIMIT ? null : length;
}

export function clip(text: string, limit: number): string {
  if (text.length <= limit) return text;
  return Array.from(text.slice(0, limit * 2))
    .slice(0, limit)
    .join("");
}

export function isBlank(text: string): boolean {
  return !VISIBLE.test(text);
}
