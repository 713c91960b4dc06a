import { nameKeysOf } from "@/core/labels/built_ins";
import type { Label } from "@/core/notebook/records";

interface MergedLabels {
  /** Labels to add or overwrite. */
  changed: Label[];
  /** For each id in the file, the id that its notes or entries get here. */
  idHere: Map<string, string>;
}

function beats(incoming: Label, local: Label): boolean {
  if (incoming.renamed !== local.renamed) return incoming.renamed;
  return incoming.updatedAt > local.updatedAt;
}

/** Upserts by id, except that a label whose name is taken here joins the one that has it. */
export function mergeLabels(local: readonly Label[], incoming: readonly Label[]): MergedLabels {
  const localById = new Map(local.map((label) => [label.id, label]));
  const idHere = new Map(incoming.map((label) => [label.id, label.id]));
  let winners = incoming.filter((label) => {
    const here = localById.get(label.id);
    return !here || beats(label, here);
  });

  // A refused rename keeps its old name taken, which can refuse another, so repeat until settled.
  for (;;) {
    const holders = new Map<string, string>();
    const hold = (label: Label): void =>
      nameKeysOf(label).forEach((key) => holders.set(key, label.id));
    const overwritten = new Set(winners.map((label) => label.id));
    local.filter((label) => !overwritten.has(label.id)).forEach(hold);

    const accepted = winners.filter((label) => {
      const holder = nameKeysOf(label)
        .map((key) => holders.get(key))
        .find(Boolean);
      if (holder) idHere.set(label.id, holder);
      else hold(label);
      return !holder;
    });
    if (accepted.length === winners.length) return { changed: accepted, idHere };
    winners = accepted;
  }
}
