import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/buttons";
import { Row } from "@/components/ui/stacks";
import { TEMPLATE_IDS, type TemplateId, isUnwritten, templateName } from "@/core/notes/templates";
import type { NoteControl } from "@/hooks/editor/use_note_editor";
import { GUTTER } from "@/theme/metrics";

/** Stays until something is written, so that a wrong template is one tap from the right one. */
export function TemplateOffer({
  control,
  onChoose,
}: {
  control: NoteControl;
  onChoose(id: TemplateId): void;
}): ReactElement | null {
  const { t } = useTranslation();
  const isOffered = useWatch({ control, name: "body", compute: isUnwritten });
  if (!isOffered) return null;
  return (
    <Row
      role="group"
      aria-label={t("editor.templates")}
      gap={8}
      paddingHorizontal={GUTTER}
      paddingVertical={8}
    >
      {TEMPLATE_IDS.map((id) => (
        <Button
          key={id}
          inBar
          look="secondary"
          icon={id}
          label={templateName(id, t("languageCode"))}
          testID={`template-${id}`}
          style={{ flex: 1, paddingHorizontal: 8 }}
          onPress={() => onChoose(id)}
        />
      ))}
    </Row>
  );
}
