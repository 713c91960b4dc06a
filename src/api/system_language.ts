import { getLocales } from "expo-localization";

import { LANGUAGES, type Language } from "@/core/language";

export function systemLanguage(): Language {
  const code = getLocales()[0]?.languageCode;
  return LANGUAGES.find((language) => language === code) ?? "en";
}
