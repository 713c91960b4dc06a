import axios, { type AxiosAdapter } from "axios";

const TIMEOUT_MS = 8_000;
const MAX_BYTES = 4 * 1024 * 1024;

export interface StreamedResponse {
  url: string;
  status: number;
  headers: { get(name: string): string | null };
  body: ReadableStream<Uint8Array> | null;
}

export interface StreamingRequest {
  headers: Record<string, string>;
  credentials: "omit";
  signal: AbortSignal;
}

/** A `fetch` whose body can be read as it arrives. */
export type StreamingFetch = (url: string, request: StreamingRequest) => Promise<StreamedResponse>;

/** The site answered, and asking again unprompted would get the same answer. */
export class RefusedError extends Error {}

interface Download {
  accept: string;
  /** Gets the content type, and returns a reader that answers true once it has enough. */
  open(contentType: string): (bytes: Uint8Array) => boolean;
}

// axios's own adapters send cookies and cannot stream on a phone.
function streamingAdapter(fetch: StreamingFetch, signal: AbortSignal): AxiosAdapter {
  return async (config) => {
    const headers = { Accept: String(config.headers.Accept) };
    const data = await fetch(config.url ?? "", { headers, credentials: "omit", signal });
    return { data, status: data.status, statusText: "", headers: {}, config };
  };
}

/** One GET over https, with no cookies. The deadline covers redirects and the whole body. */
export async function download(
  fetch: StreamingFetch,
  url: string,
  { accept, open }: Download,
): Promise<{ finalUrl: string; isCapped: boolean }> {
  const controller = new AbortController();
  const deadline = setTimeout(() => controller.abort(), TIMEOUT_MS);
  const secureUrl = url.replace(/^https?:/i, "https:");
  try {
    const { data: response, status } = await axios.get<StreamedResponse>(secureUrl, {
      adapter: streamingAdapter(fetch, controller.signal),
      headers: { Accept: accept },
    });
    if (status === 408 || status === 429 || status >= 500) throw new Error(`Status ${status}`);
    if (status < 200 || status > 299 || !response.body) throw new RefusedError(`Status ${status}`);

    const read = open(response.headers.get("content-type") ?? "");
    const stream = response.body.getReader();
    let room = MAX_BYTES;
    while (room >= 0) {
      const { value } = await stream.read();
      if (!value || read(value.subarray(0, room))) break;
      room -= value.length;
    }
    return { finalUrl: response.url || secureUrl, isCapped: room < 0 };
  } finally {
    clearTimeout(deadline);
    // Also closes the connection when the rest of the body was not needed.
    controller.abort();
  }
}
