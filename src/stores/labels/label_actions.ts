import { type LabelTable, labelName } from "@/core/labels/built_ins";
import { planLabelRemoval } from "@/core/labels/label_edits";
import type { Label } from "@/core/notebook/records";
import { currentLanguage, i18n } from "@/i18n/i18n";
import { commit, currentNotebook, whenWhole } from "@/stores/notebook/notebook_store";
import { ask, confirmDelete } from "@/stores/ui/question_store";

export async function askToDeleteLabel(table: LabelTable, label: Label): Promise<void> {
  await whenWhole();
  const { t } = i18n;
  const name = labelName(label, currentLanguage());
  const { uses: count, edits } = planLabelRemoval(currentNotebook(), table, label);
  if (!edits) {
    await ask({
      title: t("labels.refusedTitle", { name }),
      message: t(`labels.${table}.inUse`, { count }),
    });
    return;
  }
  const title = t("labels.deleteTitle", { name });
  const isConfirmed = await (count > 0
    ? confirmDelete(title, t("labels.moveMessage", { count }), t("labels.moveNotes"))
    : confirmDelete(title));
  // Planned again, because a note can get its preview while the question is open.
  if (isConfirmed) void commit(planLabelRemoval(currentNotebook(), table, label).edits ?? []);
}
