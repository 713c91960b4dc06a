import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { type FieldValues, type UseFormReturn, useWatch } from "react-hook-form";

import { type Edit, drop } from "@/core/notebook/edits";
import { useAppNavigation } from "@/hooks/navigation/use_app_navigation";
import { commit, currentNotebook } from "@/stores/notebook/notebook_store";
import { confirmDiscard } from "@/stores/ui/question_store";

import { useDraftWriter } from "./use_draft_writer";

interface EditorDraftOptions<Fields extends FieldValues, Values> {
  table: "noteDrafts" | "roundDrafts";
  id: string;
  form: UseFormReturn<Fields, unknown, Values>;
  hasChanged(fields: Fields): boolean;
  toDraft(fields: Fields): Edit;
  /** Work that is not in the form yet, but would be lost all the same. */
  isBusy?: boolean;
}

interface EditorDraft {
  /** For a change outside the form, such as the caret's place. */
  touch(): void;
  /**
   * Commits the edits that end the draft, and lets the screen close without a question. Returns
   * false, and does nothing, when the draft has already ended, as on a double tap.
   */
  finish(edits: readonly Edit[]): boolean;
}

/** Keeps a form's draft on disk, and asks before any way of leaving throws it away. */
export function useEditorDraft<Fields extends FieldValues, Values>(
  options: EditorDraftOptions<Fields, Values>,
): EditorDraft {
  const { table, id, form, hasChanged, toDraft, isBusy = false } = options;
  const navigation = useAppNavigation();
  const writer = useDraftWriter();
  const isFinished = useRef(false);

  const dropDraft = (): Edit[] => (currentNotebook()[table].get(id) ? [drop(table, id)] : []);
  const touch = (): void => {
    if (isFinished.current) return;
    writer.schedule(() =>
      hasChanged(form.getValues()) ? [toDraft(form.getValues())] : dropDraft(),
    );
  };
  const finish = (edits: readonly Edit[]): boolean => {
    if (isFinished.current) return false;
    isFinished.current = true;
    writer.cancel();
    void commit(edits);
    return true;
  };

  const onTyped = useEffectEvent(touch);
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => onTyped() }),
    [form],
  );

  const isChanged = useWatch({ control: form.control, compute: hasChanged });
  usePreventRemove(isChanged || isBusy, async ({ data }) => {
    if (!isFinished.current) {
      if (!(await confirmDiscard())) return;
      finish(dropDraft());
    }
    navigation.dispatch(data.action);
  });
  return { touch, finish };
}
