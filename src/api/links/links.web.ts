import type { OpenInBrowser } from "./links";

export const openInBrowser: OpenInBrowser = async (url) => {
  window.open(url, "_blank", "noopener,noreferrer");
};
