import { type TextInput, codegenNativeCommands } from "react-native";

import type { TextSelection } from "@/core/notebook/records";

import type { CreateTextFieldAdapter } from "./text_field";

interface TextInputCommands {
  setTextAndSelection(
    field: TextInput,
    eventCount: number,
    text: string,
    start: number,
    end: number,
  ): void;
}

// The command behind TextInput's own `clear`. It sets text and caret together, and the native
// side ignores it when the user has typed since `eventCount`.
const commands = codegenNativeCommands<TextInputCommands>({
  supportedCommands: ["setTextAndSelection"],
});

export const createTextFieldAdapter: CreateTextFieldAdapter = () => {
  let eventCount = 0;
  return {
    reappliesDefault: true,
    readChange({ nativeEvent }) {
      eventCount = nativeEvent.eventCount;
      // Both platforms send the selection, which React Native's types leave out.
      const { text, selection } = nativeEvent as typeof nativeEvent & { selection: TextSelection };
      return { text, selection };
    },
    readSelection: () => null,
    write(field, { text, selection }) {
      field.focus();
      commands.setTextAndSelection(field, eventCount, text, selection.start, selection.end);
    },
  };
};
