import { z } from "zod";

import { cleanLine, cleanText } from "./clean";
import { overLimit } from "./length";

const PROBLEMS = [
  "tooLong",
  "notWebLink",
  "nameEmpty",
  "nameTaken",
  "strokes",
  "nineScore",
  "mph",
  "date",
] as const;

export interface Problem {
  code: (typeof PROBLEMS)[number];
  count: number;
}

/** A form error is one string, so a problem travels as "code:count" until it is translated. */
export function problem(code: Problem["code"], count = 0): string {
  return `${code}:${count}`;
}

export function readProblem(message: string): Problem | null {
  const [name, count] = message.split(":");
  const code = PROBLEMS.find((known) => known === name);
  return code ? { code, count: Number(count) } : null;
}

export function limitedText(limit: number): z.ZodString {
  return z.string().superRefine((text, context) => {
    const over = overLimit(text, limit);
    if (over > 0) context.addIssue({ code: "custom", message: problem("tooLong", over) });
  });
}

export function typedText(limit: number): z.ZodType<string, string> {
  return z.string().transform(cleanText).pipe(limitedText(limit));
}

export function typedLine(limit: number): z.ZodType<string, string> {
  return z.string().transform(cleanLine).pipe(limitedText(limit));
}

export const calendarDay = z.iso.date(problem("date"));
