import type { Edit } from "@/core/notebook/edits";
import { commit } from "@/stores/notebook/notebook_store";

const WRITE_AFTER_MS = 600;

const waiting = new Set<DraftWriter>();

/** Writes typing down soon after it starts. Later keys do not put the write off. */
export class DraftWriter {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private makeEdits: (() => Edit[]) | null = null;

  schedule(makeEdits: () => Edit[]): void {
    this.makeEdits = makeEdits;
    if (waiting.has(this)) return;
    waiting.add(this);
    this.timer = setTimeout(() => this.flush(), WRITE_AFTER_MS);
  }

  flush(): void {
    const edits = this.makeEdits?.() ?? [];
    this.cancel();
    if (edits.length > 0) void commit(edits);
  }

  cancel(): void {
    clearTimeout(this.timer);
    this.makeEdits = null;
    waiting.delete(this);
  }
}

export function flushDrafts(): void {
  waiting.forEach((writer) => writer.flush());
}
