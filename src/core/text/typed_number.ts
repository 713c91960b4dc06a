import { z } from "zod";

import { isBlank } from "./length";
import { type Problem, problem } from "./rules";

export interface NumberRule {
  code: Problem["code"];
  min: number;
  max: number;
  decimals: 0 | 1;
}

// A Japanese keyboard types 。 and 、 for the point and the comma.
const TYPED_NUMBER = /^(\d+)(?:[.,。、](\d))?$/;
// Only the full-width block: NFKC would also read "9²" as 92.
const FULL_WIDTH = /[！-～]/g;

function fitsRule(value: number, rule: NumberRule): boolean {
  const scale = 10 ** rule.decimals;
  return value >= rule.min && value <= rule.max && Math.round(value * scale) / scale === value;
}

/** A number as people type it, or null when the text is blank or breaks the rule. */
export function readTypedNumber(text: string, rule: NumberRule): number | null {
  const plain = text.replace(FULL_WIDTH, (wide) => wide.normalize("NFKC")).trim();
  const parts = TYPED_NUMBER.exec(plain);
  if (!parts) return null;
  const value = Number(`${parts[1]}.${parts[2] ?? 0}`);
  return fitsRule(value, rule) ? value : null;
}

export function storedNumber(rule: NumberRule): z.ZodNumber {
  const message = problem(rule.code);
  return z.number(message).refine((value) => fitsRule(value, rule), message);
}

export function optionalTypedNumber(rule: NumberRule): z.ZodType<number | null, string> {
  return z
    .string()
    .refine((text) => isBlank(text) || readTypedNumber(text, rule) !== null, problem(rule.code))
    .transform((text) => readTypedNumber(text, rule));
}
