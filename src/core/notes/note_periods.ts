import type { Note } from "@/core/notebook/records";
import { localDay, noonOf } from "@/core/time";

/** A month is written YYYY-MM. */
export type Period = "pinned" | "today" | "week" | `${string}-${string}`;

export type ListEntry = Note | { period: Period };

/** Puts a header before each run of notes from one period. */
export function withPeriods(notes: readonly Note[], today: string): ListEntry[] {
  const weekAgo = noonOf(today);
  weekAgo.setDate(weekAgo.getDate() - 7);
  const weekStart = localDay(weekAgo);
  const periodOf = (note: Note): Period => {
    if (note.pinned) return "pinned";
    const day = localDay(new Date(note.updatedAt));
    if (day >= today) return "today";
    return day >= weekStart ? "week" : (day.slice(0, 7) as Period);
  };

  let current: Period | null = null;
  return notes.flatMap((note) => {
    const period = periodOf(note);
    const entries = period === current ? [note] : [{ period }, note];
    current = period;
    return entries;
  });
}
