import { siteOf } from "@/core/links/sites";
import { hostOf } from "@/core/links/web_url";
import type { LinkPreview } from "@/core/notebook/records";
import { now } from "@/core/time";

export const MAX_TRIES = 3;

/** Until the page has been read, the host stands in for its title and name. */
export function placeholderPreview(url: string): LinkPreview {
  const host = hostOf(url);
  return {
    title: host,
    siteName: host,
    thumbnailPath: null,
    kind: siteOf(host)?.kind ?? "other",
    fetchedAt: now(),
    status: "pending",
    tries: 0,
    thumbnailMissing: false,
  };
}

/** Whether to fetch unasked, as when the connection returns. */
export function isUnfinished(preview: LinkPreview | null): boolean {
  return preview !== null && preview.status !== "ok" && preview.tries < MAX_TRIES;
}

export function needsFetchOnOpen(preview: LinkPreview | null): boolean {
  return preview?.status !== "ok" || (preview.thumbnailMissing && preview.tries < MAX_TRIES);
}
