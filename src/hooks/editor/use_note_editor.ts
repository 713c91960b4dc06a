import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { type Control, type UseFormReturn, useForm } from "react-hook-form";

import { lightHaptic } from "@/api/haptics";
import { drop, put } from "@/core/notebook/edits";
import type { NoteDraft, NoteFields } from "@/core/notebook/records";
import { saveNote } from "@/core/notes/note_edits";
import {
  type NoteValues,
  blankNoteFields,
  hasNoteChanged,
  isEmptyNote,
  newNoteDraft,
  noteFieldsOf,
  noteForm,
} from "@/core/notes/note_form";
import { type TemplateId, applyTemplate, firstBlankOf, hasOwnTitle } from "@/core/notes/templates";
import { withCaret } from "@/core/notes/text_commands";
import { useEditorDraft } from "@/hooks/drafts/use_editor_draft";
import { useScreenExits } from "@/hooks/navigation/use_app_navigation";
import { usePhotoIntake } from "@/hooks/photos/use_photo_intake";
import { BodyController, type Revert } from "@/stores/editor/body_controller";
import { currentNotebook } from "@/stores/notebook/notebook_store";
import { savedToMessage } from "@/stores/notes/category_names";
import { templateContext } from "@/stores/notes/note_actions";
import type { PhotoIntake } from "@/stores/photos/photo_intake";
import { previews } from "@/stores/previews/preview_store";
import { toastWhenSaved } from "@/stores/ui/toast_store";

export type NoteControl = Control<NoteFields, unknown, NoteValues>;

interface Opening {
  draft: NoteDraft;
  isNew: boolean;
  /** A new note and a restored draft start with the keyboard up. */
  startsTyping: boolean;
}

interface NoteEditorState extends Omit<Opening, "draft"> {
  control: NoteControl;
  body: BodyController;
  intake: PhotoIntake;
  preparing: number;
  onCaretMoved(): void;
  startFrom(template: TemplateId): void;
  save(): Promise<void>;
}

function open(id: string, categoryId: string | null): Opening {
  const notebook = currentNotebook();
  const note = notebook.notes.get(id);
  const kept = notebook.noteDrafts.get(id);
  const base = note ? noteFieldsOf(notebook, note) : blankNoteFields(categoryId);
  return {
    draft: kept ?? newNoteDraft(id, base, base),
    isNew: !note,
    startsTyping: !note || kept !== undefined,
  };
}

/** Sets what a template sets besides the body. A title of the user's own stays. */
function setTemplateFields(
  form: UseFormReturn<NoteFields, unknown, NoteValues>,
  fields: NoteFields,
): Revert {
  const before = { ...form.getValues() };
  if (!hasOwnTitle(before)) form.setValue("title", fields.title);
  form.setValue("templateTitle", fields.templateTitle);
  form.setValue("categoryId", fields.categoryId);
  return () => setTemplateFields(form, before);
}

export function useNoteEditor(id: string, presetCategoryId: string | null): NoteEditorState {
  const exits = useScreenExits();
  const [opening] = useState(() => open(id, presetCategoryId));
  const { base, fields, selection } = opening.draft;
  const form = useForm({
    defaultValues: fields,
    resolver: zodResolver(noteForm),
    shouldFocusError: false,
  });

  const [body] = useState(
    () =>
      new BodyController({ text: fields.body, selection }, (text) =>
        form.setValue("body", text, { shouldValidate: form.getFieldState("body").invalid }),
      ),
  );
  const { intake, preparing } = usePhotoIntake(id, {
    get: () => form.getValues("photos"),
    set: (photos) => form.setValue("photos", photos),
  });
  const draft = useEditorDraft({
    table: "noteDrafts",
    id,
    form,
    hasChanged: (typed) => hasNoteChanged(base, typed),
    toDraft: (typed) =>
      put("noteDrafts", { ...opening.draft, fields: typed, selection: body.selection }),
    isBusy: preparing > 0,
  });

  const startFrom = (template: TemplateId): void => {
    const filled = applyTemplate(template, form.getValues(), templateContext());
    body.run(
      () => withCaret(filled.body, firstBlankOf(filled.body)),
      setTemplateFields(form, filled),
    );
  };
  const store = (values: NoteValues): void => {
    if (isEmptyNote(form.getValues())) return;
    const notebook = currentNotebook();
    const isUntouched =
      notebook.notes.get(id) !== undefined && !hasNoteChanged(base, form.getValues());
    if (
      !draft.finish(isUntouched ? [drop("noteDrafts", id)] : saveNote(notebook, id, base, values))
    )
      return;
    lightHaptic();
    toastWhenSaved(savedToMessage(values.categoryId));
    void previews().load(id);
    exits.closeToNote(id);
  };
  const save = async (): Promise<void> => {
    await intake.whenReady();
    await form.handleSubmit(store)();
  };
  return {
    isNew: opening.isNew,
    startsTyping: opening.startsTyping,
    control: form.control,
    body,
    intake,
    preparing,
    onCaretMoved: draft.touch,
    startFrom,
    save,
  };
}
