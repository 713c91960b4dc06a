import { siteOf } from "./sites";
import { parseWebUrl } from "./web_url";

const TRACKING_PARAMETER = /^(utm_.*|fbclid|gclid|yclid|msclkid|igshid|mc_[ce]id|sub_rt)$/i;
// In a single-page site the fragment is the address.
const ROUTE_FRAGMENT = /^#!?\//;

function decoded(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    // Old Japanese sites escape Shift_JIS bytes, which are compared as they are.
    return text;
  }
}

/** What a link points at, as "site address": equal for two shares of one page. */
function targetOf(link: string): string {
  const url = parseWebUrl(link);
  if (!url) return link;
  const host = url.host.toLowerCase().replace(/^(www|m|mobile)\./, "");
  const site = siteOf(host);
  const contentId = site?.contentId?.exec(host + url.pathname + url.search)?.[1];
  if (site && contentId) return `${site.domains[0]} ${contentId}`;

  const query = url.search
    .slice(1)
    .split("&")
    .filter((pair) => {
      const [name = ""] = pair.split("=");
      return pair !== "" && !TRACKING_PARAMETER.test(name) && !site?.shareParameters?.test(name);
    })
    .map(decoded)
    .sort();
  const route = ROUTE_FRAGMENT.test(url.hash) ? url.hash : "";
  return `${host} ${decoded(url.pathname).replace(/\/$/, "")}?${query.join("&")}${route}`;
}

/** A test for links to the same page, quick enough to run over a whole notebook. */
export function sameLinkAs(link: string): (other: string) => boolean {
  const target = targetOf(link);
  // Parsing a URL is slow on the phone, so links that lack the address's words are not parsed.
  const address = target.slice(target.indexOf(" ") + 1).replace(/%[\da-f]{2}/gi, " ");
  const words = (address.match(/[a-z\d]+/gi) ?? []).sort((a, b) => b.length - a.length);
  return (other) => words.every((word) => other.includes(word)) && targetOf(other) === target;
}
