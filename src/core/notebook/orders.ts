import type { Order } from "./collection";
import type { Label, Note, Records, TableName } from "./records";

interface Created {
  id: string;
  createdAt: string;
}

function ascending(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

function oldestFirst(a: Created, b: Created): number {
  return ascending(a.createdAt, b.createdAt) || ascending(a.id, b.id);
}

function latestDayFirst(a: Created & { date: string }, b: Created & { date: string }): number {
  return ascending(b.date, a.date) || oldestFirst(b, a);
}

function userOrder(a: Label, b: Label): number {
  return a.sortOrder - b.sortOrder || oldestFirst(a, b);
}

function pinnedThenLatest(a: Note, b: Note): number {
  return (
    Number(b.pinned) - Number(a.pinned) || ascending(b.updatedAt, a.updatedAt) || oldestFirst(b, a)
  );
}

/** Snapshots are stored in these orders, so a change here needs a storage migration. */
export const ORDERS: { [Name in TableName]: Order<Records[Name]> } = {
  notes: pinnedThenLatest,
  photos: oldestFirst,
  categories: userOrder,
  clubs: userOrder,
  rounds: latestDayFirst,
  speedEntries: latestDayFirst,
  settings: () => 0,
  shares: oldestFirst,
  noteDrafts: oldestFirst,
  roundDrafts: oldestFirst,
};
