export const LANGUAGES = ["en", "ja"] as const;

export type Language = (typeof LANGUAGES)[number];

/** Words that end up in the user's data, so `core` has to know them in every language. */
export type Localized = Readonly<Record<Language, string>>;
