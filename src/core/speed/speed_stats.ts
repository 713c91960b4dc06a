import { averageOfTenths } from "@/core/average";
import type { SpeedEntry } from "@/core/notebook/records";

const TREND_ENTRIES = 30;

export interface ClubStats {
  /** Latest first, as the log is. */
  entries: SpeedEntry[];
  best: number;
  average: number;
  /** The most recent speeds, oldest first. */
  trend: number[];
}

function statsOf(entries: SpeedEntry[]): ClubStats {
  const sumOfTenths = entries.reduce((sum, entry) => sum + Math.round(entry.mph * 10), 0);
  return {
    entries,
    best: entries.reduce((best, entry) => Math.max(best, entry.mph), 0),
    average: averageOfTenths(sumOfTenths, entries.length),
    trend: entries
      .slice(0, TREND_ENTRIES)
      .map((entry) => entry.mph)
      .reverse(),
  };
}

/** By the club's id. A club with no entries is left out. */
export function statsByClub(log: readonly SpeedEntry[]): Map<string, ClubStats> {
  const byClub = new Map<string, SpeedEntry[]>();
  log.forEach((entry) => {
    const entries = byClub.get(entry.clubId);
    if (entries) entries.push(entry);
    else byClub.set(entry.clubId, [entry]);
  });
  return new Map(Array.from(byClub, ([clubId, entries]) => [clubId, statsOf(entries)]));
}
