import { createInstance } from "i18next";
import { initReactI18next, useTranslation } from "react-i18next";

import type { Language } from "@/core/language";

import { en } from "./en";
import { ja } from "./ja";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en: { translation: en }, ja: { translation: ja } },
  initAsync: false,
  // React shows strings as text already.
  interpolation: { escapeValue: false },
});

/** The language as a translated string, so that it changes exactly when the others do. */
export function currentLanguage(): Language {
  return i18n.t("languageCode");
}

export function useLanguage(): Language {
  return useTranslation().t("languageCode");
}
