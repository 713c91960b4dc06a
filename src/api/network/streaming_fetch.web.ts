import type { StreamingFetch } from "@/core/preview/download";

export const streamingFetch: StreamingFetch = (url, request) =>
  fetch(url, { ...request, referrerPolicy: "no-referrer" });
