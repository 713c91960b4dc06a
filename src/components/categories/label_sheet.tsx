import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { newId } from "@/api/ids";
import { Button } from "@/components/ui/buttons";
import { FormField } from "@/components/ui/form_field";
import { ScreenSheet } from "@/components/ui/sheet";
import { type LabelTable, labelName } from "@/core/labels/built_ins";
import { NAME_LIMITS, addLabel, labelForm, renameLabel } from "@/core/labels/label_edits";
import type { Label } from "@/core/notebook/records";
import { useNotebook } from "@/hooks/notebook/use_notebook";
import { askToDeleteLabel } from "@/stores/labels/label_actions";
import { commit, currentNotebook } from "@/stores/notebook/notebook_store";
import { confirmDiscard } from "@/stores/ui/question_store";

interface LabelSheetProps {
  table: LabelTable;
  /** Left out to add a new one. */
  label?: Label;
  onDone(): void;
}

export function LabelSheet({ table, label, onDone }: LabelSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = t("languageCode");
  const others = useNotebook((notebook) => notebook[table].list()).filter(
    ({ id }) => id !== label?.id,
  );
  const oldName = label ? labelName(label, language) : "";
  const { control, handleSubmit, getValues } = useForm({
    defaultValues: { name: oldName },
    resolver: zodResolver(labelForm(table, others)),
  });

  const save = (): Promise<void> =>
    handleSubmit(({ name }) => {
      void commit(
        label
          ? renameLabel(table, label, name, language)
          : addLabel(currentNotebook(), table, newId(), name),
      );
      onDone();
    })();
  const dismiss = async (): Promise<void> => {
    if (getValues("name") === oldName || (await confirmDiscard())) onDone();
  };
  const remove = (existing: Label): void => {
    onDone();
    void askToDeleteLabel(table, existing);
  };
  return (
    <ScreenSheet title={label ? oldName : t(`labels.${table}.add`)} onDismiss={dismiss}>
      <FormField
        control={control}
        name="name"
        label={t("labels.name")}
        limit={NAME_LIMITS[table]}
        testID="label-name"
        autoFocus={!label}
        onSubmitEditing={save}
      />
      <Button label={t("common.save")} testID="label-save" onPress={save} />
      {label && (
        <Button
          look="danger"
          label={t("common.delete")}
          testID="label-delete"
          onPress={() => remove(label)}
        />
      )}
      <Button look="plain" label={t("common.cancel")} onPress={onDone} />
    </ScreenSheet>
  );
}
