import { labelName } from "@/core/labels/built_ins";
import type { Language } from "@/core/language";
import type { Label } from "@/core/notebook/records";
import { currentLanguage, i18n } from "@/i18n/i18n";
import { currentNotebook } from "@/stores/notebook/notebook_store";

export function categoryName(category: Label | undefined, language: Language): string {
  return category
    ? labelName(category, language)
    : i18n.t("common.uncategorized", { lng: language });
}

export function savedToMessage(categoryId: string | null): string {
  const category = categoryName(currentNotebook().categories.get(categoryId), currentLanguage());
  return i18n.t("common.savedTo", { category });
}
