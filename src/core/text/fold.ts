const KATAKANA_TO_HIRAGANA = 0x60;
const LOOK_ALIKES: Readonly<Record<string, string>> = {
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
  "〜": "~",
  ς: "σ",
};
const FOLDED_BY_HAND = /[ァ-ヶヽヾ‘’“”〜ς]/g;

function foldCharacter(character: string): string {
  return (
    LOOK_ALIKES[character] ?? String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA)
  );
}

/**
 * Makes case, character width, kana script and curly quotes equal. Notes store their folded
 * text, so a change here needs a storage migration.
 */
export function fold(text: string): string {
  return text.normalize("NFKC").toLowerCase().replace(FOLDED_BY_HAND, foldCharacter);
}
