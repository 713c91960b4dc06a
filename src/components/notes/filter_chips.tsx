import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type ChipOption, Chips } from "@/components/ui/chips";
import { ALL_CATEGORIES, type CategoryFilter } from "@/core/search/note_finder";
import { useLabelOptions } from "@/hooks/labels/use_labels";

interface FilterChipsProps {
  filter: CategoryFilter;
  hasUncategorized: boolean;
  onChoose(filter: CategoryFilter): void;
}

export function FilterChips({
  filter,
  hasUncategorized,
  onChoose,
}: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const categories = useLabelOptions("categories");
  const options: ChipOption<CategoryFilter>[] = [
    { value: ALL_CATEGORIES, label: t("notes.all") },
    ...categories,
    ...(hasUncategorized ? [{ value: null, label: t("common.uncategorized") }] : []),
  ];
  return (
    <Chips
      label={t("notes.categories")}
      chipTestID="category-chip"
      options={options}
      selected={filter}
      onSelect={onChoose}
    />
  );
}
