import type { TextState } from "./text_commands";

const BURST_PAUSE_MS = 1_000;
const LONGEST_BURST_MS = 5_000;
const MAX_STEPS = 200;

/** Undo and redo, where a step is one command or one burst of typing. */
export class EditHistory<State extends TextState> {
  private readonly past: State[] = [];
  private future: State[] = [];
  private burst: { startedAt: number; lastAt: number } | null = null;

  get canUndo(): boolean {
    return this.past.length > 0;
  }

  get canRedo(): boolean {
    return this.future.length > 0;
  }

  recordTyping(before: State, at: number): void {
    const { burst } = this;
    if (burst && at - burst.lastAt < BURST_PAUSE_MS && at - burst.startedAt < LONGEST_BURST_MS) {
      burst.lastAt = at;
      return;
    }
    this.recordCommand(before);
    this.burst = { startedAt: at, lastAt: at };
  }

  recordCommand(before: State): void {
    if (this.past.push(before) > MAX_STEPS) this.past.shift();
    this.future = [];
    this.burst = null;
  }

  undo(current: State): State | null {
    return this.step(this.past, this.future, current);
  }

  redo(current: State): State | null {
    return this.step(this.future, this.past, current);
  }

  private step(from: State[], to: State[], current: State): State | null {
    const state = from.pop() ?? null;
    if (state) to.push(current);
    this.burst = null;
    return state;
  }
}
