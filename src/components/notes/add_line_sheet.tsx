import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/buttons";
import { Input, type InputProps } from "@/components/ui/input";
import { Notice } from "@/components/ui/notice";
import { ScreenSheet } from "@/components/ui/sheet";
import { Row } from "@/components/ui/stacks";
import type { Note } from "@/core/notebook/records";
import { plainText } from "@/core/notes/inline_grammar";
import { parseBody } from "@/core/notes/line_grammar";
import { isBlank } from "@/core/text/length";
import { useAddLine } from "@/hooks/notes/use_add_line";

interface AddLineSheetProps {
  note: Note;
  /** Null adds to the end of the note. */
  headingIndex: number | null;
  onDone(): void;
}

// On a phone a sheet gets new props one render late, and a late value would undo each key.
function LineInput({
  initialText,
  onChangeText,
  ...props
}: InputProps & { initialText: string }): ReactElement {
  const [text, setText] = useState(initialText);
  const change = (typed: string): void => {
    setText(typed);
    onChangeText?.(typed);
  };
  return <Input {...props} value={text} onChangeText={change} />;
}

export function AddLineSheet({ note, headingIndex, onDone }: AddLineSheetProps): ReactElement {
  const { t } = useTranslation();
  const { text, over, type, add, cancel } = useAddLine(note.id, headingIndex, onDone);
  const heading = headingIndex === null ? undefined : parseBody(note.body)[headingIndex];
  const title = heading
    ? t("note.addLineTo", { section: plainText(heading.text) })
    : t("note.addLine");
  return (
    <ScreenSheet title={title} onDismiss={cancel}>
      <LineInput
        autoFocus
        multiline
        label={title}
        placeholder={t("editor.bodyPlaceholder")}
        testID="add-line-text"
        initialText={text}
        onChangeText={type}
        lines={3}
      />
      {over > 0 && <Notice message={t("problems.tooLong", { count: over })} />}
      <Row gap={8} flexWrap="wrap">
        <Button look="plain" label={t("common.cancel")} style={{ flexGrow: 1 }} onPress={cancel} />
        <Button
          label={t("common.add")}
          testID="add-line-save"
          disabled={isBlank(text)}
          style={{ flexGrow: 2 }}
          onPress={add}
        />
      </Row>
    </ScreenSheet>
  );
}
