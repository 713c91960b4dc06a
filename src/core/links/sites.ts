import type { LinkKind } from "@/core/notebook/records";

import { isOnDomain } from "./web_url";

interface Site {
  domains: readonly string[];
  kind?: LinkKind;
  /** Finds the id of the video or post in the host, path and query. */
  contentId?: RegExp;
  /** Query parameters that only say who shared the link. */
  shareParameters?: RegExp;
  /** The titles of pages that have no content of their own. */
  genericTitle: RegExp;
  /** The title names the author, and the post's words are in og:description. */
  tipInDescription?: true;
}

const SITES: readonly Site[] = [
  {
    domains: ["youtube.com", "youtu.be"],
    kind: "video",
    contentId: /(?:^youtu\.be\/|\/(?:shorts|embed|live|v)\/(?!videoseries)|[?&]v=)([\w-]+)/,
    shareParameters: /^(si|is|pp|feature)$/,
    genericTitle: /^[-–\s]*YouTube$|^Before you continue|^YouTube に移動する前に/i,
  },
  {
    domains: ["instagram.com"],
    kind: "social",
    contentId: /\/(?:p|reels?|tv)\/(?!audio\/)([\w-]+)/,
    shareParameters: /^ig/,
    genericTitle: /^Instagram$/i,
  },
  {
    domains: ["x.com", "twitter.com"],
    contentId: /\/status(?:es)?\/(\d+)/,
    shareParameters: /^(s|t|ref_src)$/,
    genericTitle: /^(X|Twitter|X \(formerly Twitter\)|x\.com)$|^X\. It.s what.s happening/i,
    tipInDescription: true,
  },
  {
    domains: ["tiktok.com"],
    contentId: /\/(?:video|photo)\/(\d+)/,
    shareParameters: /^(_r|_t|is_from_webapp|sender_device)$/,
    genericTitle: /^TikTok( [-|] Make Your Day)?$/i,
    tipInDescription: true,
  },
  {
    domains: ["facebook.com", "fb.watch"],
    shareParameters: /^(mibextid|rdid|sfnsn)$/,
    genericTitle: /^Facebook$|^Log in(to| to| or sign up)|^Facebookにログイン/i,
  },
  {
    domains: ["threads.com", "threads.net"],
    contentId: /\/post\/([\w-]+)/,
    genericTitle: /^Threads$/i,
  },
];

export function siteOf(host: string): Site | undefined {
  return SITES.find((site) => site.domains.some((domain) => isOnDomain(host, domain)));
}
