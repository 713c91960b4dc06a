import { type LabelTable, labelName } from "@/core/labels/built_ins";
import { useNotebook } from "@/hooks/notebook/use_notebook";
import { useLanguage } from "@/i18n/i18n";
import { categoryName } from "@/stores/notes/category_names";

export function useLabelOptions(table: LabelTable): { value: string; label: string }[] {
  const language = useLanguage();
  const labels = useNotebook((notebook) => notebook[table].list());
  return labels.map((label) => ({ value: label.id, label: labelName(label, language) }));
}

export function useCategoryName(id: string | null): string {
  const language = useLanguage();
  return categoryName(
    useNotebook((notebook) => notebook.categories.get(id)),
    language,
  );
}
