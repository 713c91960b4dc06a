import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateInput } from "./date_input/date_input";
import { type FieldPlace, FieldProblem, Labelled } from "./form_field";

export function DateField<Fields extends FieldValues, Values>({
  testID,
  ...place
}: FieldPlace<Fields, Values> & { testID: string }): ReactElement {
  const label = useTranslation().t("common.date");
  const { field } = useController(place);
  return (
    <Labelled label={label}>
      <DateInput label={label} value={field.value} onChange={field.onChange} testID={testID} />
      <FieldProblem {...place} />
    </Labelled>
  );
}
