import { TextDecoder } from "@exodus/bytes/encoding.js";
import sniffEncoding from "html-encoding-sniffer";
import { Parser } from "htmlparser2";

import { joinBytes } from "@/core/bytes";
import { isBlank } from "@/core/text/length";

const OPEN_GRAPH_TAGS = [
  "og:title",
  "og:site_name",
  "og:image",
  "og:type",
  "og:description",
] as const;
// The HTML standard looks this far for a <meta charset>.
const SNIFFED_BYTES = 1024;
const SLICE_BYTES = 4096;
// Open Graph tags stand together. One that is not this close to the others is not coming.
const TAG_GAP_BYTES = 32 * 1024;

type OpenGraphTag = (typeof OPEN_GRAPH_TAGS)[number];

export type PageTags = Partial<Record<OpenGraphTag | "title", string>>;

/** Collects a page's title and Open Graph tags from its bytes as they arrive. */
export class PageTagReader {
  private readonly tags: PageTags = {};
  private readonly parser = new Parser({
    onopentag: (name, attributes) => this.openTag(name, attributes),
    ontext: (text) => {
      if (this.titleSoFar !== null) this.titleSoFar += text;
    },
    onclosetag: (name) => this.closeTag(name),
  });
  private decoder: InstanceType<typeof TextDecoder> | null = null;
  private start: Uint8Array = new Uint8Array();
  private titleSoFar: string | null = null;
  private svgDepth = 0;
  private inBody = false;
  private bytesSinceTag = 0;

  constructor(private readonly contentType: string) {}

  /** Returns true once the rest of the page is not needed. */
  push(bytes: Uint8Array): boolean {
    if (this.decoder) return this.parse(bytes);
    this.start = joinBytes([this.start, bytes]);
    return this.start.length >= SNIFFED_BYTES && this.parse(this.start);
  }

  finish(): PageTags {
    if (!this.decoder) this.parse(this.start);
    return this.tags;
  }

  private parse(bytes: Uint8Array): boolean {
    this.decoder ??= new TextDecoder(
      sniffEncoding(bytes, {
        transportLayerEncodingLabel: /charset\s*=\s*["']?([\w:.-]+)/i.exec(this.contentType)?.[1],
        defaultEncoding: "UTF-8",
      }),
    );
    for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
      const slice = bytes.subarray(at, at + SLICE_BYTES);
      this.bytesSinceTag += slice.length;
      this.parser.write(this.decoder.decode(slice, { stream: true }));
      if (this.hasEnough()) return true;
    }
    return false;
  }

  private hasEnough(): boolean {
    if (!this.tags["og:title"]) return false;
    const othersPassed = this.inBody && this.bytesSinceTag > TAG_GAP_BYTES;
    return othersPassed || OPEN_GRAPH_TAGS.every((tag) => this.tags[tag]);
  }

  private openTag(name: string, attributes: Record<string, string>): void {
    if (name === "body") this.inBody = true;
    else if (name === "svg") this.svgDepth++;
    else if (name === "title" && this.svgDepth === 0) this.titleSoFar = "";
    else if (name === "meta") {
      const keys = [attributes.property, attributes.name].map((key) => key?.trim().toLowerCase());
      const tag = OPEN_GRAPH_TAGS.find((known) => keys.includes(known));
      if (tag) this.keep(tag, attributes.content ?? "");
    }
  }

  private closeTag(name: string): void {
    if (name === "svg") this.svgDepth--;
    if (name !== "title" || this.titleSoFar === null) return;
    this.keep("title", this.titleSoFar);
    this.titleSoFar = null;
  }

  private keep(tag: keyof PageTags, value: string): void {
    if (this.tags[tag] || isBlank(value)) return;
    this.tags[tag] = value;
    this.bytesSinceTag = 0;
  }
}
