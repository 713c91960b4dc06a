import type { Display } from "./display";

export const display: Display = {
  manualTextScale: 1,
  // A phone's screen reader tells the language from the text.
  announceLanguage: () => undefined,
};
