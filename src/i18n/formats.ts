import type { TFunction } from "i18next";

import type { Language } from "@/core/language";
import { readProblem } from "@/core/text/rules";

const DATE_STYLES = {
  day: { year: "numeric", month: "short", day: "numeric" },
  dayInYear: { month: "short", day: "numeric" },
  dayInDigits: { year: "numeric", month: "numeric", day: "numeric" },
  month: { year: "numeric", month: "long" },
  moment: { year: "numeric", month: "short", day: "numeric", hour: "numeric", minute: "2-digit" },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;
const NO_VALUE = "–";

// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatDate(
  date: Date,
  style: keyof typeof DATE_STYLES,
  language: Language,
): string {
  // A formatter keeps the time zone it was made in, and golfers travel.
  const key = `${language} ${style} ${new Date().getTimezoneOffset()}`;
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(language, DATE_STYLES[style]);
  formatters.set(key, formatter);
  return formatter.format(date);
}

/** Leaves out the year when it is this one. */
export function formatShortDate(date: Date, language: Language): string {
  const isThisYear = date.getFullYear() === new Date().getFullYear();
  // Written out, a Japanese date is long and can wrap in the middle.
  const withYear = language === "ja" ? "dayInDigits" : "day";
  return formatDate(date, isThisYear ? "dayInYear" : withYear, language);
}

/** Pads a value that is already rounded to `decimals`. */
export function formatFigure(value: number | null, decimals: 0 | 1 = 0): string {
  return value === null ? NO_VALUE : value.toFixed(decimals);
}

export function formatCount(count: number, language: Language): string {
  return count.toLocaleString(language);
}

export function describeProblem(message: string | undefined, t: TFunction): string | undefined {
  const problem = message === undefined ? null : readProblem(message);
  return problem ? t(`problems.${problem.code}`, { count: problem.count }) : message;
}
