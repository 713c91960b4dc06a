import { openURL } from "expo-linking";

import type { OpenInBrowser } from "./links";

export const openInBrowser: OpenInBrowser = async (url) => {
  // Android matches schemes by case, and a keyboard can capitalise "Https".
  await openURL(url.replace(/^https?/i, (scheme) => scheme.toLowerCase()));
};
