import type { TextSelection } from "@/core/notebook/records";

import type { CreateTextFieldAdapter } from "./text_field";

function asTextArea(field: unknown): HTMLTextAreaElement {
  return field as HTMLTextAreaElement;
}

function readSelection(field: unknown): TextSelection {
  return { start: asTextArea(field).selectionStart, end: asTextArea(field).selectionEnd };
}

export const createTextFieldAdapter: CreateTextFieldAdapter = () => ({
  reappliesDefault: false,
  readChange: ({ nativeEvent, target }) => ({
    text: nativeEvent.text,
    selection: readSelection(target),
  }),
  readSelection,
  write(field, { text, selection }) {
    const area = asTextArea(field);
    if (area.value !== text) area.value = text;
    area.setSelectionRange(selection.start, selection.end);
    // A text area scrolls to its caret only as it takes the focus.
    area.blur();
    area.focus();
  },
});
