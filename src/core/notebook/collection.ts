export type Order<Item> = (a: Item, b: Item) => number;

/**
 * Records by id and in order. A write costs the same at any size: the order is mended on the
 * next read, in one pass.
 */
export class Collection<Item extends { id: string }> {
  private readonly byId = new Map<string, Item>();
  private readonly changedIds = new Set<string>();
  /** Set while part of the table is still to be read. */
  private droppedMeanwhile: Set<string> | null = null;

  /** `ordered` must already be in `order`, as stored tables are. */
  constructor(
    private ordered: readonly Item[],
    private readonly order: Order<Item>,
  ) {
    ordered.forEach((item) => this.byId.set(item.id, item));
  }

  get isWhole(): boolean {
    return this.droppedMeanwhile === null;
  }

  /** Marks the records so far as only a part, until `addRest`. */
  expectMore(): void {
    this.droppedMeanwhile = new Set();
  }

  /** `rest` must be in order. What is here already, or was dropped meanwhile, is newer and wins. */
  addRest(rest: readonly Item[]): void {
    const added = rest.filter(({ id }) => !this.byId.has(id) && !this.droppedMeanwhile?.has(id));
    this.byId.forEach((_item, id) => this.changedIds.add(id));
    added.forEach((item) => this.byId.set(item.id, item));
    this.ordered = added;
    this.droppedMeanwhile = null;
  }

  get(id: string | null): Item | undefined {
    return id === null ? undefined : this.byId.get(id);
  }

  set(id: string, item: Item | null): void {
    if (!item) this.droppedMeanwhile?.add(id);
    if (item) this.byId.set(id, item);
    else if (!this.byId.delete(id)) return;
    this.changedIds.add(id);
  }

  /** The same array until something changes, and never mutated, so it can be compared. */
  list(): readonly Item[] {
    // A part taken for the whole would lose notes from a backup, or sweep their pictures.
    if (!this.isWhole) throw new Error("Only part of the table has been read");
    return this.listSoFar();
  }

  /** For a screen that can start with a part. */
  listSoFar(): readonly Item[] {
    if (this.changedIds.size > 0) this.ordered = this.reordered();
    this.changedIds.clear();
    return this.ordered;
  }

  private reordered(): Item[] {
    const changed = Array.from(this.changedIds)
      .flatMap((id) => this.byId.get(id) ?? [])
      .sort((a, b) => this.order(b, a));
    const merged: Item[] = [];
    let next = changed.pop();
    this.ordered.forEach((item) => {
      if (this.changedIds.has(item.id)) return;
      for (; next && this.order(next, item) < 0; next = changed.pop()) merged.push(next);
      merged.push(item);
    });
    return next ? merged.concat(next, changed.reverse()) : merged;
  }
}
