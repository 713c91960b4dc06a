import type { TextInput, TextInputChangeEvent } from "react-native";

import type { TextState } from "@/core/notes/text_commands";

/** The only way that the app reads or writes the note's body field, which owns its text. */
export interface TextFieldAdapter {
  /** Whether the field goes back to its `defaultValue` on a change of theme, text size or frame. */
  reappliesDefault: boolean;
  readChange(event: TextInputChangeEvent): TextState;
  /** The selection now, where the platform can tell without an event. */
  readSelection(field: TextInput): TextState["selection"] | null;
  write(field: TextInput, state: TextState): void;
}

export type CreateTextFieldAdapter = () => TextFieldAdapter;

export const createTextFieldAdapter: CreateTextFieldAdapter;
