import type { TextInput, TextInputChangeEvent } from "react-native";
import { createStore } from "zustand/vanilla";

import { createTextFieldAdapter } from "@/api/text_field/text_field";
import { LIMITS } from "@/core/limits";
import type { TextSelection } from "@/core/notebook/records";
import { EditHistory } from "@/core/notes/edit_history";
import { type TextState, continueList } from "@/core/notes/text_commands";
import { lengthNearLimit } from "@/core/text/length";

// Redrawing the counter for every key would lay a long note out twice.
const COUNT_EVERY_MS = 600;

/** Takes back a change outside the body, and returns the way to make it again. */
export type Revert = () => Revert;

type Step = TextState & { revert?: Revert };

/** The body field owns its text. This follows it, and writes to it only for a command. */
export class BodyController {
  readonly undoState = createStore(() => ({ canUndo: false, canRedo: false }));
  readonly defaultText = createStore(() => "");
  readonly counter = createStore<{ length: number | null }>(() => ({ length: null }));
  private readonly adapter = createTextFieldAdapter();
  private readonly history = new EditHistory<Step>();
  private field: TextInput | null = null;
  private counting: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private state: TextState,
    private readonly onText: (text: string) => void,
  ) {
    this.defaultText.setState(state.text);
    this.count();
  }

  readonly attach = (field: TextInput | null): void => {
    this.field = field;
  };

  get selection(): TextSelection {
    return (this.field && this.adapter.readSelection(this.field)) ?? this.state.selection;
  }

  /** Focuses the field with the caret where it was left. */
  resume(): void {
    if (this.field) this.adapter.write(this.field, this.state);
  }

  handleChange(event: TextInputChangeEvent): void {
    const before = this.state;
    const typed = this.adapter.readChange(event);
    // iOS moves the caret before it reports the text, so the old caret is worked out from the new.
    const caret = Math.max(0, typed.selection.start - (typed.text.length - before.text.length));
    this.history.recordTyping(
      { text: before.text, selection: { start: caret, end: caret } },
      Date.now(),
    );
    const continued = continueList(before.text, typed);
    if (continued) this.write(continued);
    else this.follow(typed);
  }

  handleSelection({ selection, text }: { selection: TextSelection; text?: string }): void {
    // iOS reports a key's caret late, when a continued list has already moved it on.
    if (text !== undefined && text !== this.state.text) return;
    this.state = { ...this.state, selection };
  }

  run(command: (state: TextState) => TextState, revert?: Revert): void {
    const before = this.current();
    const after = command(before);
    if (after.text !== before.text) this.history.recordCommand({ ...before, revert });
    this.write(after);
  }

  step(direction: "undo" | "redo"): void {
    const current: Step = this.current();
    const step = this.history[direction](current);
    if (!step) return;
    current.revert = step.revert?.();
    this.write({ text: step.text, selection: step.selection });
  }

  private current(): TextState {
    return { text: this.state.text, selection: this.selection };
  }

  private write(state: TextState): void {
    if (this.field) this.adapter.write(this.field, state);
    this.follow(state);
  }

  private follow(state: TextState): void {
    this.state = state;
    this.undoState.setState({ canUndo: this.history.canUndo, canRedo: this.history.canRedo });
    if (this.adapter.reappliesDefault) this.defaultText.setState(state.text);
    this.counting ??= setTimeout(() => this.count(), COUNT_EVERY_MS);
    this.onText(state.text);
  }

  private count(): void {
    this.counting = undefined;
    this.counter.setState({ length: lengthNearLimit(this.state.text, LIMITS.body) });
  }
}
