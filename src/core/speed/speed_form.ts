import { z } from "zod";

import { DRIVER, findBuiltIn } from "@/core/labels/built_ins";
import { LIMITS } from "@/core/limits";
import { type Edit, put } from "@/core/notebook/edits";
import { type Notebook, changeSettings, settingsOf } from "@/core/notebook/notebook";
import type { Label } from "@/core/notebook/records";
import { calendarDay, typedLine } from "@/core/text/rules";
import { type NumberRule, optionalTypedNumber, storedNumber } from "@/core/text/typed_number";
import { now } from "@/core/time";

export const MPH: NumberRule = { code: "mph", min: 20, max: 200, decimals: 1 };

// One mph is exactly 0.44704 m/s.
const MICROMETRES_PER_TENTH_MPH = 44_704;

export const speedForm = z.object({
  mph: optionalTypedNumber(MPH).pipe(storedNumber(MPH)),
  date: calendarDay,
  note: typedLine(LIMITS.speedNote),
});

type SpeedValues = z.output<typeof speedForm>;

export function metresPerSecond(mph: number): number {
  return Math.round((Math.round(mph * 10) * MICROMETRES_PER_TENTH_MPH) / 100_000) / 10;
}

export function startingClub(notebook: Notebook): Label | undefined {
  const clubs = notebook.clubs.list();
  return (
    notebook.clubs.get(settingsOf(notebook).lastClubId) ??
    findBuiltIn("clubs", clubs, DRIVER) ??
    clubs[0]
  );
}

export function logSpeed(
  notebook: Notebook,
  id: string,
  clubId: string,
  values: SpeedValues,
): Edit[] {
  return [
    put("speedEntries", { id, clubId, ...values, createdAt: now() }),
    changeSettings(notebook, { lastClubId: clubId }),
  ];
}
