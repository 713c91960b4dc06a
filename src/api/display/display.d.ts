import type { Language } from "@/core/language";

export interface Display {
  /** The user's text size, where the app has to apply it. A phone scales text by itself. */
  manualTextScale: number;
  /** Tells screen readers and font fallback which language the interface is in. */
  announceLanguage(language: Language): void;
}

export const display: Display;
