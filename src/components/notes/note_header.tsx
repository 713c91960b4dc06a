import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { copyText } from "@/api/clipboard";
import { IconButton } from "@/components/ui/buttons";
import { Header } from "@/components/ui/screen";
import type { Note } from "@/core/notebook/records";
import { deleteNote, togglePin } from "@/core/notes/note_edits";
import { useAppNavigation } from "@/hooks/navigation/use_app_navigation";
import { commit } from "@/stores/notebook/notebook_store";
import { confirmDelete } from "@/stores/ui/question_store";
import { showToast } from "@/stores/ui/toast_store";

export function NoteHeader({ note }: { note: Note }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const remove = async (): Promise<void> => {
    if (await confirmDelete(t("note.deleteTitle"), t("note.deleteMessage")))
      void commit(deleteNote(note));
  };
  const copy = async (): Promise<void> => {
    if (await copyText([note.title, note.body, note.url].filter(Boolean).join("\n\n")))
      showToast(t("note.copied"));
  };
  return (
    <Header>
      <IconButton
        icon="trash"
        color="danger"
        label={t("common.delete")}
        testID="note-delete"
        onPress={remove}
      />
      <IconButton icon="copy" label={t("note.copy")} onPress={copy} />
      <IconButton
        icon={note.pinned ? "unpin" : "pin"}
        label={t(note.pinned ? "note.unpin" : "note.pin")}
        testID="note-pin"
        onPress={() => void commit(togglePin(note))}
      />
      <IconButton
        icon="edit"
        label={t("note.edit")}
        testID="note-edit"
        onPress={() => navigation.navigate("NoteEditor", { id: note.id })}
      />
    </Header>
  );
}
