import { z } from "zod";

import { LIMITS } from "@/core/limits";
import { cleanLine } from "@/core/text/clean";
import { problem } from "@/core/text/rules";

const WEB_URL = /^https?:\/\/[^\s/\\]\S*$/i;
const BARE_HOST = /^[^\s/:@?#.]+(\.[^\s/:@?#.]+)*\.[^\s/:@?#.\d][^\s/:@?#.]+(:\d+)?([/?#]|$)/;
const STARTS_FULL_WIDTH = /^[！-～]/;

/** The one rule for what may be saved, fetched or opened as a link. */
export function parseWebUrl(text: string): URL | null {
  if (text.length > LIMITS.url || !WEB_URL.test(text)) return null;
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

export function hostOf(url: string): string {
  return parseWebUrl(url)?.hostname.toLowerCase() ?? url;
}

export function isOnDomain(host: string, domain: string): boolean {
  return host === domain || host.endsWith(`.${domain}`);
}

function completeUrl(typed: string): string {
  const text = cleanLine(STARTS_FULL_WIDTH.test(typed.trim()) ? typed.normalize("NFKC") : typed);
  return BARE_HOST.test(text) ? `https://${text}` : text;
}

/** A URL field: the scheme may be left out, and blank means no link. */
export const typedUrl = z
  .string()
  .transform(completeUrl)
  .refine((url) => url === "" || parseWebUrl(url) !== null, problem("notWebLink"))
  .transform((url) => url || null);
