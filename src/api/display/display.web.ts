import type { Display } from "./display";

const DEFAULT_FONT_SIZE = 16;

export const display: Display = {
  manualTextScale:
    parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE,
  announceLanguage(language) {
    document.documentElement.lang = language;
  },
};
