import { LIMITS } from "@/core/limits";
import { siteOf } from "@/core/links/sites";
import { hostOf, parseWebUrl } from "@/core/links/web_url";
import type { LinkKind } from "@/core/notebook/records";
import { fetchedLine } from "@/core/text/clean";

import type { PageTags } from "./page_tags";

export interface PageDescription {
  title: string;
  siteName: string;
  thumbnailUrl: string | null;
  kind: LinkKind;
}

const WALL_ADDRESS =
  /^https?:\/\/(consent|login|accounts|guce)\.|^https?:\/\/[^?#]*\/(log-?in|sign[-_]?in|consent)(\.php)?\/?([?#]|$)/i;
// One of these alone, or beside the site's name, is a wall, a robot check or an error page.
const WALL_TITLE =
  /^(log ?in|sign ?(in|up)|ログイン|just a moment|attention required|access denied|are you a robot|redirecting|loading|untitled|(40[34] )?(forbidden|(page )?not found)|ページが見つかりません)[.…!?]*$/i;
const TITLE_SEPARATOR = / [-–—•·/|] |｜/;

function isWallTitle(title: string): boolean {
  const parts = title.split(TITLE_SEPARATOR);
  return parts.length <= 2 && parts.some((part) => WALL_TITLE.test(part));
}

function imageUrl(reference: string | undefined, pageUrl: string): string | null {
  try {
    return reference ? (parseWebUrl(new URL(reference.trim(), pageUrl).href)?.href ?? null) : null;
  } catch {
    return null;
  }
}

/** What a page says of itself, or null when it is a wall or has only a generic title. */
export function describePage(tags: PageTags, finalUrl: string): PageDescription | null {
  const host = hostOf(finalUrl);
  const site = siteOf(host);

  const pageTitle = fetchedLine(tags["og:title"] ?? tags.title, LIMITS.previewTitle);
  const tip = site?.tipInDescription
    ? fetchedLine(tags["og:description"], LIMITS.previewTitle)
    : "";
  const title = tip || pageTitle;
  const isWall = WALL_ADDRESS.test(finalUrl) || isWallTitle(pageTitle);
  if (!title || isWall || site?.genericTitle.test(pageTitle)) return null;

  const isArticle = tags["og:type"]?.trim().toLowerCase() === "article";
  return {
    title,
    siteName: fetchedLine(tags["og:site_name"] ?? host, LIMITS.siteName),
    thumbnailUrl: imageUrl(tags["og:image"], finalUrl),
    kind: site?.kind ?? (isArticle ? "article" : "other"),
  };
}
