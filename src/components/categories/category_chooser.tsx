import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chips } from "@/components/ui/chips";
import { useLabelOptions } from "@/hooks/labels/use_labels";

interface CategoryChooserProps {
  selected: string | null;
  onSelect(id: string | null): void;
  chipTestID: string;
}

export function CategoryChooser({ selected, ...props }: CategoryChooserProps): ReactElement {
  const { t } = useTranslation();
  const categories = useLabelOptions("categories");
  const options = [...categories, { value: null, label: t("common.uncategorized") }];
  const existing = categories.some(({ value }) => value === selected) ? selected : null;
  return (
    <Chips wraps label={t("common.category")} options={options} selected={existing} {...props} />
  );
}
