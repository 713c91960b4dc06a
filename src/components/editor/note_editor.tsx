import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/buttons";
import { FieldCounter, FieldProblem, FormInput } from "@/components/ui/form_field";
import { Header, Screen } from "@/components/ui/screen";
import { Column } from "@/components/ui/stacks";
import { LIMITS } from "@/core/limits";
import { isEmptyNote } from "@/core/notes/note_form";
import { useNoteEditor } from "@/hooks/editor/use_note_editor";
import { GUTTER } from "@/theme/metrics";

import { AttachmentsRow } from "./attachments_row";
import { BodyCounter, BodyField } from "./body_field";
import { TemplateOffer } from "./template_offer";
import { Toolbar } from "./toolbar";

export function NoteEditor({
  id,
  categoryId = null,
}: {
  id: string;
  categoryId?: string | null;
}): ReactElement {
  const { t } = useTranslation();
  const { control, isNew, startsTyping, body, intake, preparing, onCaretMoved, startFrom, save } =
    useNoteEditor(id, categoryId);
  const isEmpty = useWatch({ control, compute: isEmptyNote });
  return (
    <Screen ground="card" fitsKeyboard>
      <Header
        title={t(isNew ? "editor.newNote" : "editor.editNote")}
        cancel={{ testID: "editor-cancel" }}
      >
        <Button
          inBar
          label={t("common.save")}
          testID="editor-save"
          disabled={isEmpty && preparing === 0}
          onPress={save}
        />
      </Header>
      <Column paddingHorizontal={GUTTER}>
        <FormInput
          bare
          control={control}
          name="title"
          variant="title"
          label={t("editor.title")}
          placeholder={t("editor.titlePlaceholder")}
          testID="editor-title"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => body.resume()}
        />
        <FieldCounter control={control} name="title" limit={LIMITS.title} />
        <FieldProblem control={control} name="title" />
      </Column>
      <AttachmentsRow control={control} intake={intake} preparing={preparing} />
      <Column
        paddingHorizontal={GUTTER}
        paddingBottom={2}
        borderBottomWidth={1}
        borderColor="$separator"
      >
        <FieldProblem control={control} name="url" />
      </Column>
      <BodyField body={body} startsTyping={startsTyping} onCaretMoved={onCaretMoved} />
      <Column paddingHorizontal={GUTTER}>
        <FieldProblem control={control} name="body" />
        <BodyCounter body={body} />
      </Column>
      <TemplateOffer control={control} onChoose={startFrom} />
      <Toolbar body={body} />
    </Screen>
  );
}
