import { readFileSync } from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";

import { type PageDescription, describePage } from "@/core/preview/describe_page";
import { PageTagReader } from "@/core/preview/page_tags";

const CHUNK_BYTES = 16 * 1024;

interface SavedPage {
  file: string;
  url: string;
  contentType: string;
  bytes: Buffer;
  /** A null `siteName` means that the page names none. */
  expected: { title: string; siteName: string | null; image: string | null; kind: string };
}

/** Reads a folder of gzipped pages that an index.json describes. */
export function loadSavedPages(folder: string): SavedPage[] {
  const index = JSON.parse(readFileSync(path.join(folder, "index.json"), "utf8")) as Omit<
    SavedPage,
    "bytes"
  >[];
  return index.map((page) => ({
    ...page,
    bytes: gunzipSync(readFileSync(path.join(folder, page.file))),
  }));
}

/** In chunks, as a network would deliver it. */
export function readSavedPage({ bytes, contentType, url }: SavedPage): PageDescription | null {
  const reader = new PageTagReader(contentType);
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
    if (reader.push(bytes.subarray(at, at + CHUNK_BYTES))) break;
  }
  return describePage(reader.finish(), url);
}
