import type { TFunction } from "i18next";

import { labelName } from "@/core/labels/built_ins";
import type { Label } from "@/core/notebook/records";
import { i18n } from "@/i18n/i18n";
import { currentNotebook } from "@/stores/notebook/notebook_store";

export function categoryName(category: Label | undefined, t: TFunction): string {
  return category ? labelName(category, t("languageCode")) : t("common.uncategorized");
}

export function savedToMessage(categoryId: string | null): string {
  const category = categoryName(currentNotebook().categories.get(categoryId), i18n.t);
  return i18n.t("common.savedTo", { category });
}
