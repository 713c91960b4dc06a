import axios, { type AxiosAdapter } from "axios";

const TIMEOUT_MS = 8_000;
const MAX_BYTES = 4 * 1024 * 1024;
// A page can arrive all at once, and taps must get through while it is parsed.
const PAUSE_AFTER_BYTES = MAX_BYTES / 64;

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

export interface Transport {
  fetch: StreamingFetch;
  /** Lets the screen draw between parts of a long body. */
  pause(): Promise<void> | void;
}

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

/** Resolves to whether the body went on past the cap. */
async function readBody(
  body: ReadableStream<Uint8Array>,
  read: (bytes: Uint8Array) => boolean,
  signal: AbortSignal,
  pause: Transport["pause"],
): Promise<boolean> {
  const stream = body.getReader();
  let total = 0;
  for (let chunk = (await stream.read()).value; chunk; chunk = (await stream.read()).value) {
    while (chunk.length > 0) {
      if (total === MAX_BYTES) return true;
      const slice = chunk.subarray(0, PAUSE_AFTER_BYTES - (total % PAUSE_AFTER_BYTES));
      if (read(slice)) return false;
      total += slice.length;
      chunk = chunk.subarray(slice.length);
      if (total % PAUSE_AFTER_BYTES === 0) await pause();
      if (signal.aborted) throw new Error("Timed out");
    }
  }
  return false;
}

/** One GET over https, with no cookies. The deadline covers redirects and the whole body. */
export async function download(
  { fetch, pause }: Transport,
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
    const isCapped = await readBody(response.body, read, controller.signal, pause);
    return { finalUrl: response.url || secureUrl, isCapped };
  } finally {
    clearTimeout(deadline);
    // Also closes the connection when the rest of the body was not needed.
    controller.abort();
  }
}
