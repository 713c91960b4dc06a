/** Instants are stored as `toISOString` writes them, so they sort as text. */
export const EPOCH = "1970-01-01T00:00:00.000Z";

export function now(): string {
  return new Date().toISOString();
}

/** The time of an edit: always past the version it replaces, even on a clock that runs behind. */
export function editedAfter(previous: string): string {
  return new Date(Math.max(Date.now(), Date.parse(previous) + 1)).toISOString();
}

/** The calendar day on the phone's own clock, as YYYY-MM-DD. */
export function localDay(date: Date = new Date()): string {
  const pad = (value: number, digits: number): string => String(value).padStart(digits, "0");
  return `${pad(date.getFullYear(), 4)}-${pad(date.getMonth() + 1, 2)}-${pad(date.getDate(), 2)}`;
}

/** Local noon, which no daylight-saving change moves to another day. */
export function noonOf(day: string): Date {
  return new Date(`${day}T12:00:00`);
}

/** Lets the screen draw and take taps in the middle of long work. */
export function pause(): Promise<void> {
  return new Promise((resume) => setTimeout(resume, 0));
}
