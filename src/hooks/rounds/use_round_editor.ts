import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { type Control, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { lightHaptic } from "@/api/haptics";
import { put } from "@/core/notebook/edits";
import type { RoundDraft, RoundFields } from "@/core/notebook/records";
import {
  type RoundValues,
  deleteRound,
  hasRoundChanged,
  roundFieldsOf,
  roundForm,
  saveRound,
} from "@/core/rounds/round_form";
import { now } from "@/core/time";
import { useEditorDraft } from "@/hooks/drafts/use_editor_draft";
import { useScreenExits } from "@/hooks/navigation/use_app_navigation";
import { currentNotebook } from "@/stores/notebook/notebook_store";
import { confirmDelete } from "@/stores/ui/question_store";
import { toastWhenSaved } from "@/stores/ui/toast_store";

export type RoundControl = Control<RoundFields, unknown, RoundValues>;

interface RoundEditorState {
  control: RoundControl;
  isNew: boolean;
  save(): Promise<void>;
  remove(): Promise<void>;
}

function open(id: string): { opened: RoundDraft; isNew: boolean } {
  const { rounds, roundDrafts } = currentNotebook();
  const base = roundFieldsOf(rounds.get(id));
  return {
    opened: roundDrafts.get(id) ?? { id, base, fields: base, createdAt: now() },
    isNew: !rounds.get(id),
  };
}

export function useRoundEditor(id: string): RoundEditorState {
  const { t } = useTranslation();
  const exits = useScreenExits();
  const [{ opened, isNew }] = useState(() => open(id));
  const form = useForm({
    defaultValues: opened.fields,
    resolver: zodResolver(roundForm),
    mode: "onTouched",
  });
  const draft = useEditorDraft({
    table: "roundDrafts",
    id,
    form,
    hasChanged: (fields) => hasRoundChanged(opened.base, fields),
    toDraft: (fields) => put("roundDrafts", { ...opened, fields }),
  });

  const save = form.handleSubmit((values) => {
    if (!draft.finish(saveRound(currentNotebook(), id, values))) return;
    lightHaptic();
    toastWhenSaved(t("common.saved"));
    exits.close();
  });
  const remove = async (): Promise<void> => {
    if ((await confirmDelete(t("rounds.deleteTitle"))) && draft.finish(deleteRound(id)))
      exits.close();
  };
  return { control: form.control, isNew, save: () => save(), remove };
}
