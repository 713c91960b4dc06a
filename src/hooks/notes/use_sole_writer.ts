import { useTranslation } from "react-i18next";

import { showsNote, useAppNavigation } from "@/hooks/navigation/use_app_navigation";
import { showToast } from "@/stores/ui/toast_store";

/**
 * Starts writing in a note, unless its editor is open underneath, as it can be after a share. The
 * two would write over each other's draft.
 */
export function useSoleWriter(id: string): (start: () => void) => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (start) => {
    // A second tap comes while the editor of the first is sliding in.
    if (!navigation.isFocused()) return;
    const { routes } = navigation.getState();
    if (routes.some((route) => route.name === "NoteEditor" && showsNote(route, id))) {
      showToast(t("note.beingEdited"));
    } else start();
  };
}
