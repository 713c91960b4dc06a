import type { StreamingFetch } from "@/core/preview/download";

export const streamingFetch: StreamingFetch;
