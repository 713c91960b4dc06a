import { fetch } from "expo/fetch";

import type { StreamingFetch } from "@/core/preview/download";

// YouTube gives iOS's own agent a generic page, and X gives its tags only to a "bot".
const USER_AGENT = "GolfTipNotebookBot/1.0 (link preview)";

export const streamingFetch: StreamingFetch = (url, request) =>
  fetch(url, { ...request, headers: { ...request.headers, "User-Agent": USER_AGENT } });
