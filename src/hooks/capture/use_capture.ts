import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { findSavedCopy } from "@/core/capture/share_edits";
import { drop, put } from "@/core/notebook/edits";
import { existingCategoryId, settingsOf } from "@/core/notebook/notebook";
import type { Note, PendingShare } from "@/core/notebook/records";
import { isBlank } from "@/core/text/length";
import { useDraftWriter } from "@/hooks/drafts/use_draft_writer";
import { showsNote, useAppNavigation, useScreenExits } from "@/hooks/navigation/use_app_navigation";
import { useNotebook } from "@/hooks/notebook/use_notebook";
import { discardCapture, forgetSourceApp, saveCapture } from "@/stores/capture/capture_actions";
import { commit, currentNotebook, whenWhole } from "@/stores/notebook/notebook_store";
import { ask, confirmDiscard } from "@/stores/ui/question_store";
import { showToast } from "@/stores/ui/toast_store";

interface CaptureState {
  categoryId: string | null;
  ownWords: string;
  savedCopy: Note | undefined;
  chooseCategory(id: string | null): void;
  type(ownWords: string): void;
  save(): Promise<void>;
  openSavedCopy(): void;
}

function useSavedCopy(share: PendingShare): Note | undefined {
  const notes = useNotebook((notebook) => notebook.notes.listSoFar());
  // The share as it arrived, or every word typed beside it would scan the notebook again.
  const [arrived] = useState(share);
  return findSavedCopy(notes, arrived);
}

export function useCapture(share: PendingShare): CaptureState {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const exits = useScreenExits();
  const writer = useDraftWriter();
  const [ownWords, setOwnWords] = useState(share.ownWords);
  const savedCopy = useSavedCopy(share);
  const [categoryId, setCategoryId] = useState(() => {
    const notebook = currentNotebook();
    return existingCategoryId(
      notebook,
      share.categoryId === undefined ? settingsOf(notebook).lastCategoryId : share.categoryId,
    );
  });

  const keep = (choices: Pick<PendingShare, "ownWords" | "categoryId">): void =>
    writer.schedule(() => {
      // Read afresh, because the preview may have arrived since.
      const waiting = currentNotebook().shares.get(share.id);
      return waiting ? [put("shares", { ...waiting, ...choices })] : [];
    });

  const openNote = (id: string): void => {
    const { shares, noteDrafts } = currentNotebook();
    const { routes } = navigation.getState();
    // The user's own words keep the share waiting underneath.
    const isDone = isBlank(ownWords);
    const closes = isDone && shares.list().length === 1;
    const isUnderneath = routes.slice(-2).some((route) => showsNote(route, id));
    const hasDraft = noteDrafts.get(id) !== undefined;
    const isBeingEdited = routes.some(
      (route) => showsNote(route, id) && (hasDraft || route.name === "NoteEditor"),
    );
    // The open editor would write over whatever was changed in a second view of its note.
    if (isBeingEdited && !(closes && isUnderneath)) return showToast(t("capture.beingEdited"));

    forgetSourceApp();
    if (closes) exits.closeToNote(id);
    else navigation.push("NoteDetail", { id });
    if (isDone) void commit([drop("shares", share.id)]);
  };
  const save = async (): Promise<void> => {
    await whenWhole();
    const { notes, shares } = currentNotebook();
    // A second tap, or Cancel, may have ended the share during the wait.
    if (!shares.get(share.id)) return;
    const copy = findSavedCopy(notes.list(), share);
    const answer = copy
      ? await ask({
          title: t("capture.duplicate"),
          choices: [
            { answer: "save", label: t("capture.saveAgain"), testID: "capture-save-again" },
            { answer: "open", label: t("capture.openSaved"), look: "secondary" },
          ],
        })
      : "save";
    if (copy && answer === "open") openNote(copy.id);
    if (answer === "save") await saveCapture(share.id, categoryId);
  };
  // Cancel and Android's back button end this share. The screen closes once none is left.
  usePreventRemove(true, async ({ data: { action } }) => {
    if (action.type !== "GO_BACK") navigation.dispatch(action);
    else if (isBlank(ownWords) || (await confirmDiscard())) await discardCapture(share.id);
  });
  return {
    categoryId,
    ownWords,
    savedCopy,
    chooseCategory(id) {
      setCategoryId(id);
      keep({ ownWords, categoryId: id });
    },
    type(text) {
      setOwnWords(text);
      keep({ ownWords: text, categoryId });
    },
    save,
    openSavedCopy: () => savedCopy && openNote(savedCopy.id),
  };
}
