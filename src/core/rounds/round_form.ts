import { z } from "zod";

import { LIMITS } from "@/core/limits";
import { type Edit, drop, put } from "@/core/notebook/edits";
import type { Notebook } from "@/core/notebook/notebook";
import type { Round, RoundFields } from "@/core/notebook/records";
import { calendarDay, typedLine, typedText } from "@/core/text/rules";
import { optionalTypedNumber, readTypedNumber } from "@/core/text/typed_number";
import { editedAfter, localDay, now } from "@/core/time";

import {
  HOLES_IN_NINE,
  HOLES_IN_ROUND,
  NINE_SCORE,
  STROKES,
  type Scorecard,
  scoreOf,
  sumOfNine,
} from "./scoring";

const USUAL_PAR = 4;

/** The numbers typed so far. One that breaks its rule counts as blank. */
export function typedScorecard(fields: RoundFields): Scorecard {
  return {
    holes: fields.holes.map((hole) => ({ strokes: readTypedNumber(hole.strokes, STROKES) })),
    outManual: readTypedNumber(fields.outManual, NINE_SCORE),
    inManual: readTypedNumber(fields.inManual, NINE_SCORE),
  };
}

/** One more or one fewer. A blank hole starts from par four, and one below 1 is blank again. */
export function stepStrokes(typed: string, by: -1 | 1): string {
  const strokes = readTypedNumber(typed, STROKES);
  const next =
    strokes === null ? Math.min(USUAL_PAR, USUAL_PAR + by) : Math.min(strokes + by, STROKES.max);
  return next < STROKES.min ? "" : String(next);
}

// A total that nine filled holes hide is kept, but a mistake in it cannot block Save unseen.
function withoutHiddenMistakes(fields: RoundFields): RoundFields {
  const card = typedScorecard(fields);
  const kept = (name: "outManual" | "inManual", firstIndex: number): string =>
    card[name] === null && sumOfNine(card, firstIndex) !== null ? "" : fields[name];
  return { ...fields, outManual: kept("outManual", 0), inManual: kept("inManual", HOLES_IN_NINE) };
}

export const roundForm = z
  .custom<RoundFields>()
  .transform(withoutHiddenMistakes)
  .pipe(
    z.object({
      date: calendarDay,
      course: typedLine(LIMITS.course),
      holes: z.array(
        z.object({ strokes: optionalTypedNumber(STROKES), note: typedText(LIMITS.holeNote) }),
      ),
      outManual: optionalTypedNumber(NINE_SCORE),
      inManual: optionalTypedNumber(NINE_SCORE),
    }),
  );

export type RoundValues = z.output<typeof roundForm>;

export function roundFieldsOf(round: Round | undefined): RoundFields {
  return {
    date: round?.date ?? localDay(),
    course: round?.course ?? "",
    holes: Array.from({ length: HOLES_IN_ROUND }, (_, index) => ({
      strokes: String(round?.holes[index]?.strokes ?? ""),
      note: round?.holes[index]?.note ?? "",
    })),
    outManual: String(round?.outManual ?? ""),
    inManual: String(round?.inManual ?? ""),
  };
}

export function hasRoundChanged(base: RoundFields, fields: RoundFields): boolean {
  const typed = ({ date, course, outManual, inManual, holes }: RoundFields): string =>
    JSON.stringify([
      date,
      course,
      outManual,
      inManual,
      holes.map((hole) => [hole.strokes, hole.note]),
    ]);
  return typed(base) !== typed(fields);
}

export function saveRound(notebook: Notebook, id: string, values: RoundValues): Edit[] {
  const stored = notebook.rounds.get(id);
  const createdAt = stored?.createdAt ?? now();
  const round: Round = {
    id,
    ...values,
    holes: values.holes.map((hole, index) => ({ number: index + 1, ...hole })),
    ...scoreOf(values),
    createdAt,
    updatedAt: stored ? editedAfter(stored.updatedAt) : createdAt,
  };
  return [put("rounds", round), drop("roundDrafts", id)];
}

export function deleteRound(id: string): Edit[] {
  return [drop("rounds", id), drop("roundDrafts", id)];
}
