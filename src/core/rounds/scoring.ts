import { averageOfTenths } from "@/core/average";
import type { Round } from "@/core/notebook/records";
import type { NumberRule } from "@/core/text/typed_number";

export const HOLES_IN_NINE = 9;
export const HOLES_IN_ROUND = 18;
export const STROKES: NumberRule = { code: "strokes", min: 1, max: 15, decimals: 0 };
export const NINE_SCORE: NumberRule = { code: "nineScore", min: 9, max: 135, decimals: 0 };

type Score = Pick<Round, "out" | "in" | "total">;

export interface Scorecard extends Pick<Round, "outManual" | "inManual"> {
  holes: readonly { strokes: number | null }[];
}

interface RoundStats {
  counted: number;
  best: number | null;
  average: number | null;
}

/** The sum of the nine that starts at `firstIndex`, once every one of its holes is filled. */
export function sumOfNine({ holes }: Scorecard, firstIndex: number): number | null {
  return holes
    .slice(firstIndex, firstIndex + HOLES_IN_NINE)
    .reduce<number | null>(
      (sum, { strokes }) => (sum === null || strokes === null ? null : sum + strokes),
      0,
    );
}

export function scoreOf(card: Scorecard): Score {
  const out = sumOfNine(card, 0) ?? card.outManual;
  const back = sumOfNine(card, HOLES_IN_NINE) ?? card.inManual;
  return { out, in: back, total: out === null || back === null ? null : out + back };
}

export function roundStats(rounds: readonly Round[]): RoundStats {
  const totals = rounds.flatMap((round) => round.total ?? []);
  if (totals.length === 0) return { counted: 0, best: null, average: null };
  return {
    counted: totals.length,
    best: totals.reduce((best, total) => Math.min(best, total)),
    average: averageOfTenths(totals.reduce((sum, total) => sum + total) * 10, totals.length),
  };
}
